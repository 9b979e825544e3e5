import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import {constants, gzip, gzipSync} from 'node:zlib';
import {parseOrRefuse} from '../errors.js';

const gzipInPool = promisify(gzip);
const WORTH_COMPRESSING_BYTES = 1024;
// Under this, handing the bytes to another thread and back takes longer than compressing them.
const WORTH_A_THREAD_BYTES = 128 * 1024;
const SENT_ONCE = {level: constants.Z_BEST_SPEED};

const prepare = async (route, value) => {
  const isEncoded = route.contentType || value instanceof Uint8Array;
  const plain = Buffer.from(isEncoded ? value : JSON.stringify(value));
  const compress = plain.length < WORTH_A_THREAD_BYTES ? gzipSync : gzipInPool;
  const options = route.cacheMs === 0 ? SENT_ONCE : {};
  const zipped = plain.length >= WORTH_COMPRESSING_BYTES ? await compress(plain, options) : null;
  return {
    plain,
    zipped,
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    size: plain.length + (zipped?.length ?? 0),
  };
};

/** Returns how many bytes the answer has. */
const send = (request, response, route, {plain, zipped, etag}) => {
  const useZipped = zipped && request.acceptsEncodings('gzip');
  response.status(route.status ?? 200).type(route.contentType ?? 'json');
  response.set({ETag: etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding'});
  if (useZipped) response.set('Content-Encoding', 'gzip');
  response.send(useZipped ? zipped : plain);
  return Number(response.get('Content-Length') ?? 0);
};

const inputOf = (route, request) => ({
  params:
    route.params && parseOrRefuse(route.params, request.params, {code: 'not_found', status: 404}),
  query: route.query && parseOrRefuse(route.query, request.query),
  body: route.body && parseOrRefuse(route.body, request.body),
});

const cacheKeyOf = (route, input, context) => {
  const subject = `${route.path} ${JSON.stringify(input)}`;
  return () => `${subject} ${route.versionOf?.(context) ?? ''}`;
};

const callerOf = (request, response, route, {addresses, rates, turns, watchUnsent}) => ({
  network: () => addresses.networkOf(request),
  noteLimitMet: () => addresses.suspect(request),
  inTurn: (work, key) =>
    turns.take({client: addresses.clientOf(request), route: route.path, key}, work),
  noteSent: bytes => {
    rates.sent(request, bytes);
    watchUnsent(response);
  },
});

/**
 * Serves route descriptions, from which the OpenAPI document is also made:
 *
 *   {method = 'get', path, summary, params, query, body, response, contentType, status, handler,
 *    cacheMs, versionOf, atOnce}
 *
 * `params`, `query`, `body` and `response` are zod schemas. The handler gets the backend's context
 * with the parsed input and the `caller`, and returns the answer: a value for JSON, or bytes. One
 * that returns nothing gets 204, unless it has answered through `response` itself.
 *
 * A GET's answer is kept for `cacheMs` (a minute by default; 0 for not at all), or until the data
 * or `versionOf(context)` changes. Making an answer waits for its turn (turns.js), unless the route
 * is `atOnce` because it bounds its own work. `onKept` is told of each answer that the cache holds.
 */
export const mountRoutes = (app, routes, context, {gate, onKept}) => {
  for (const route of routes) {
    const {method = 'get', cacheMs} = route;
    const isKept = method === 'get' && cacheMs !== 0;
    app[method](route.path, async (request, response) => {
      const input = inputOf(route, request);
      const caller = callerOf(request, response, route, gate);
      const inTurn = route.atOnce ? work => work() : caller.inTurn;
      const answer = async () => {
        const value = await route.handler({...context, ...input, request, response, caller});
        return value === undefined ? undefined : prepare(route, value);
      };
      const unlessGone = () => (request.socket.destroyed ? undefined : answer());
      const keyOf = isKept && cacheKeyOf(route, input, context);
      const cached = key =>
        context.recall(key) ?? inTurn(() => context.remember(key, answer, cacheMs), key);

      const prepared = await (isKept ? cached(keyOf()) : inTurn(unlessGone));
      if (!prepared) return void (response.headersSent || response.status(204).end());
      caller.noteSent(send(request, response, route, prepared));
      if (isKept) onKept?.(request, response, keyOf);
    });
  }
};
