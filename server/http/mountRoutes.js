import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {parseOrRefuse} from '../errors.js';

const compress = promisify(gzip);
const WORTH_COMPRESSING_BYTES = 1024;

const prepare = async (route, value) => {
  const plain = route.contentType ? Buffer.from(value) : Buffer.from(JSON.stringify(value));
  const zipped = plain.length >= WORTH_COMPRESSING_BYTES ? await compress(plain) : null;
  return {
    plain,
    zipped,
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    size: plain.length + (zipped?.length ?? 0),
  };
};

const send = (request, response, route, {plain, zipped, etag}) => {
  const useZipped = zipped && request.acceptsEncodings('gzip');
  response.status(route.status ?? 200).type(route.contentType ?? 'json');
  response.set({ETag: etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding'});
  if (useZipped) response.set('Content-Encoding', 'gzip');
  response.send(useZipped ? zipped : plain);
};

/**
 * Serves route descriptions, from which the OpenAPI document is also made:
 *
 *   {method = 'get', path, summary, params, query, body, response, contentType, status, cacheMs, handler}
 *
 * `params`, `query`, `body` and `response` are zod schemas. The handler gets the backend's context
 * with the parsed input, and returns the answer: JSON, or bytes if there is a `contentType`. One
 * that returns nothing gets 204, unless it has answered through `response` itself. A GET's answer
 * is kept for `cacheMs` (a minute by default; 0 for not at all) or until the data changes.
 */
export const mountRoutes = (app, routes, context) => {
  for (const route of routes) {
    const {method = 'get', cacheMs} = route;
    app[method](route.path, async (request, response) => {
      const input = {
        params:
          route.params &&
          parseOrRefuse(route.params, request.params, {code: 'not_found', status: 404}),
        query: route.query && parseOrRefuse(route.query, request.query),
        body: route.body && parseOrRefuse(route.body, request.body),
      };
      const answer = async () => {
        const value = await route.handler({...context, ...input, request, response});
        return value === undefined ? undefined : prepare(route, value);
      };
      const prepared = await (method === 'get' && cacheMs !== 0
        ? context.remember(`${route.path} ${JSON.stringify(input)}`, answer, cacheMs)
        : answer());
      if (prepared) send(request, response, route, prepared);
      else if (!response.headersSent) response.status(204).end();
    });
  }
};
