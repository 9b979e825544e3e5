import {fileURLToPath} from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {notFound} from '../errors.js';
import {routes} from '../features.js';
import {LIMITS} from '../limits.js';
import {limitBody} from './bodies.js';
import {answerFailure} from './failures.js';
import {mountRoutes} from './mountRoutes.js';
import {createOperatorRouter} from './operatorRouter.js';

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

const limitRates = rates => async (request, _response, next) => {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  await (isRead ? rates.read(request) : rates.write(request));
  next();
};

export const createApp = (context, {currentToken, rates}) => {
  const app = express();
  app.set('etag', false);
  app.use(helmet(HEADERS));
  app.use('/operator', createOperatorRouter(context, {currentToken, rates}));
  app.use(limitRates(rates), limitBody(express.json, {limit: LIMITS.publicBodyBytes}));

  app.get('/', (_request, response) => response.redirect('preview/'));
  app.use('/preview', compression(), express.static(PREVIEW));
  mountRoutes(app, routes, context);
  app.use(() => {
    throw notFound('such route');
  });
  app.use((error, request, response, _next) =>
    answerFailure(error, response, request.route?.path ?? ''),
  );
  return app;
};
