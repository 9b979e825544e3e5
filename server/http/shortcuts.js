/* What a crowd asks for is answered here, since Express would take most of such a request's time. */
import {LRUCache} from 'lru-cache';
import {routes} from '../features.js';
import {answerFailure} from './failures.js';

// Every phone asks for these every few seconds. They take no input and answer from memory.
const POLLED_PATHS = ['/status', '/live/packet'];
const POLLED = new Map(POLLED_PATHS.map(path => [path, routes.find(route => route.path === path)]));

const REPEATS_BYTES = 4 * 1024 * 1024;
const HEADERS_BYTES = 2048;

// Without the usual headers, which would be most of the bytes.
const answerPoll = ({handler, contentType}, context, response) => {
  const value = handler(context);
  response.sendDate = false;
  response.setHeader('Content-Type', contentType ?? 'application/json');
  response.setHeader('Cache-Control', 'no-store');
  response.end(contentType ? value : JSON.stringify(value));
};

const wordingOf = ({url, headers}) => `${url} ${headers['accept-encoding']}`;

/** A request just like one that Express has answered gets the same, while the cache holds that. */
export const createShortcuts = (context, {rates, watchUnsent}) => {
  const repeats = new LRUCache({
    maxSize: REPEATS_BYTES,
    sizeCalculation: (_repeat, wording) => wording.length + HEADERS_BYTES,
  });

  /** Returns whether it has answered. */
  const answer = async (request, response) => {
    const polled = POLLED.get(request.url);
    if (polled) {
      rates.read(request);
      answerPoll(polled, context, response);
      return true;
    }
    const repeat = repeats.get(wordingOf(request));
    const kept = repeat && (await context.recall(repeat.keyOf()));
    if (!kept || kept.etag !== repeat.headers.etag) return false;
    const known = request.headers['if-none-match'];
    if (known && (known !== kept.etag || request.headers['cache-control'])) return false;
    rates.read(request);
    if (known) {
      response.writeHead(304, {ETag: known, 'Cache-Control': 'no-cache'}).end();
    } else {
      const body = repeat.headers['content-encoding'] ? kept.zipped : kept.plain;
      response.writeHead(200, repeat.headers).end(body);
      rates.sent(request, body.length);
      watchUnsent(response);
    }
    return true;
  };

  return {
    /** Call it when a request has been answered from the cache's entry at `keyOf()`. */
    note: (request, response, keyOf) => {
      if (request.method !== 'GET' || response.statusCode !== 200) return;
      repeats.set(wordingOf(request), {keyOf, headers: {...response.getHeaders()}});
    },

    /** A request listener that hands to `app` what it cannot answer itself. */
    before: app => async (request, response) => {
      try {
        if (request.method === 'GET' && (await answer(request, response))) return;
      } catch (error) {
        return answerFailure(error, response, 'a repeated read');
      }
      app(request, response);
    },
  };
};
