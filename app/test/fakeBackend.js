import {BACKEND_URL} from '../src/constants/backendUrl';
import {fakeRequestFor} from './fakeRequest';
import {fakeSocketFor} from './fakeSocket';

/** An answer with a status of its own, for `routes`. */
export const reply = (status, body) =>
  new Response(body === undefined ? null : JSON.stringify(body), {status});

/**
 * Answers the app's requests from `routes`, keyed by path (with or without its query) or by
 * "METHOD path". A value is JSON, bytes, or a function of the request that gives either or a `reply`.
 * Tests change `routes`, `status`, `offline` and `clockOffsetMs` as they go, and read `requests`.
 */
export const fakeBackend = routes => {
  const backend = {
    routes: {
      '/status': () => ({
        serverTime: new Date(Date.now() + backend.clockOffsetMs).toISOString(),
        ...backend.status,
      }),
      '/live/packet': () => new Uint8Array(0),
      ...routes,
    },
    status: {demo: false, revision: 1, live: null},
    offline: false,
    clockOffsetMs: 0,
    requests: [],
    sockets: [],
    socketsBlocked: false,
  };

  global.WebSocket = fakeSocketFor(backend);
  global.XMLHttpRequest = fakeRequestFor(async ({url, method, body}) => {
    if (backend.offline) throw new TypeError('Network request failed');
    const path = url.slice(BACKEND_URL.length);
    const request = {url, method, path, body: body && JSON.parse(body)};
    backend.requests.push(request);

    const key = method === 'GET' ? path : `${method} ${path}`;
    const route = backend.routes[key] ?? backend.routes[key.split('?')[0]];
    if (route === undefined) return reply(404, {code: 'not_found', message: `No ${path}`});
    const answer = typeof route === 'function' ? await route(request) : route;
    if (answer instanceof Response) return answer;
    return ArrayBuffer.isView(answer) ? new Response(answer) : reply(200, answer);
  });
  return backend;
};
