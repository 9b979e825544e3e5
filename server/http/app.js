import {fileURLToPath} from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {notFound, Refusal} from '../errors.js';
import {routes} from '../features.js';
import {LIMITS} from '../limits.js';
import {mountRoutes} from './mountRoutes.js';
import {createOperatorRouter} from './operatorRouter.js';
import {limitRate} from './rates.js';

const PREVIEW = fileURLToPath(new URL('../../app/preview/dist', import.meta.url));

const HEADERS = {
  // The episode player is a page of its own inside the phone app, and loads our media from there.
  crossOriginResourcePolicy: {policy: 'cross-origin'},
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    directives: {
      upgradeInsecureRequests: null,
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
    },
  },
};

const BODY_FAULTS = {
  400: ['bad_input', 'The request is malformed'],
  413: ['too_large', 'The request body is too large'],
  415: ['bad_input', 'The request body has an unsupported encoding'],
};

// Only the route's pattern and our own stack are logged: a request's parts could identify a phone.
const answerError = (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const known = error instanceof Refusal ? [error.code, error.message] : BODY_FAULTS[error.status];
  if (!known) console.error(`${request.method} ${request.route?.path ?? ''}: ${error.stack}`);
  const [code, message] = known ?? ['internal', 'The backend failed; its log has the cause'];
  response.status(known ? error.status : 500).json({code, message});
};

/** `proxies` is the number of proxies in front whose X-Forwarded-For can be believed. */
export const createApp = (context, {token, proxies}) => {
  const app = express();
  app.set('trust proxy', proxies);
  app.set('etag', false);
  app.use(helmet(HEADERS));
  app.use('/operator', createOperatorRouter(context, token));

  const isRead = request => request.method === 'GET' || request.method === 'HEAD';
  app.use(limitRate(LIMITS.readsPerMinute, {skip: request => !isRead(request)}));
  app.use(limitRate(LIMITS.writesPerMinute, {skip: isRead}));
  app.use(express.json({limit: LIMITS.publicBodyBytes}));

  app.get('/', (_request, response) => response.redirect('preview/'));
  app.use('/preview', compression(), express.static(PREVIEW));
  mountRoutes(app, routes, context);
  app.use(() => {
    throw notFound('such route');
  });
  app.use(answerError);
  return app;
};
