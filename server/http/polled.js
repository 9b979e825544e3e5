import {routes} from '../features.js';
import {answerFailure} from './failures.js';

// Every phone asks for these every few seconds. They take no input and answer from memory.
const POLLED_PATHS = ['/status', '/live/packet'];
const POLLED = new Map(POLLED_PATHS.map(path => [path, routes.find(route => route.path === path)]));

const answer = async ({handler, contentType}, context, response) => {
  const value = await handler(context);
  response.sendDate = false;
  response.setHeader('Content-Type', contentType ?? 'application/json');
  response.setHeader('Cache-Control', 'no-store');
  response.end(contentType ? value : JSON.stringify(value));
};

/**
 * A request listener that answers the polled routes itself and hands the rest to `app`. Express
 * would take most of such a request's time, and its headers would be most of the bytes.
 */
export const withPolledRoutes = (app, context, rates) => async (request, response) => {
  const route = request.method === 'GET' && POLLED.get(request.url);
  if (!route) return app(request, response);
  try {
    rates.read(request);
    await answer(route, context, response);
  } catch (error) {
    answerFailure(error, response, route.path);
  }
};
