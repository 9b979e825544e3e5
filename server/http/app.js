import express from 'express';
import helmet from 'helmet';
import {notFound} from '../errors.js';
import {routes} from '../features.js';
import {LIMITS} from '../limits.js';
import {limitBody} from './bodies.js';
import {answerFailure} from './failures.js';
import {mountRoutes} from './mountRoutes.js';
import {createOperatorRouter, requireToken, serveMetrics} from './operatorRouter.js';
import {PREVIEW, previewRoutes} from './preview.js';
import {createShortcuts} from './shortcuts.js';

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

// Votes are counted apart, so that a flood of them leaves an address its other requests.
const limitRates = rates => (request, _response, next) => {
  if (request.method === 'GET' || request.method === 'HEAD') rates.read(request);
  else if (request.path === '/votes') rates.vote(request);
  else rates.write(request);
  next();
};

/** The request listener. */
export const createApp = (context, {currentToken, gate}) => {
  const {rates} = gate;
  const shortcuts = createShortcuts(context, gate);
  const app = express();
  app.set('etag', false);
  app.use(helmet(HEADERS));
  app.use('/operator', createOperatorRouter(context, {currentToken, rates}));
  app.get('/metrics', requireToken(currentToken, rates), serveMetrics(context));
  app.use(limitRates(rates), limitBody(express.json, {limit: LIMITS.publicBodyBytes}));

  app.get('/', (_request, response) => response.redirect('preview/'));
  mountRoutes(app, [...routes, ...previewRoutes], context, {gate, onKept: shortcuts.note});
  app.use('/preview', express.static(PREVIEW));
  app.use(() => {
    throw notFound('such route');
  });
  app.use((error, request, response, _next) =>
    answerFailure(error, response, response.locals.operation ?? request.route?.path ?? ''),
  );
  return shortcuts.before(app);
};
