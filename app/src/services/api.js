import {BACKEND_URL} from '../constants/backendUrl';

const TIMEOUT_MS = 10000;

/** `status` is the HTTP status, or 0 when no answer of the backend's came. */
class RequestError extends Error {
  constructor(status, {code = 'unknown', message = code} = {}) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

const unreachable = message => new RequestError(0, {code: 'unreachable', message});

/** The full address of a path on our backend, which is the only host the app talks to. */
export const addressOf = path => `${BACKEND_URL}/${path.replace(/^\//, '')}`;

const jsonIn = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/*
 * Not `fetch`, which React Native resolves through a timer: Android stops timers once the fan has
 * left the app, and background work would hang. This request's timeout is kept by the system.
 */
const exchange = (path, responseType, {method = 'GET', body, timeoutMs = TIMEOUT_MS} = {}) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, addressOf(path));
    request.responseType = responseType;
    request.timeout = timeoutMs;
    request.withCredentials = false;
    request.onload = () => {
      const {status, response} = request;
      if (status >= 200 && status < 300) resolve(response);
      else reject(new RequestError(status, jsonIn(response) ?? {}));
    };
    request.onerror = request.onabort = () => reject(unreachable('The request failed'));
    request.ontimeout = () => reject(unreachable('The request timed out'));
    if (body) request.setRequestHeader('Content-Type', 'application/json');
    request.send(body && JSON.stringify(body));
  });

/** JSON from the backend, checked against a zod schema. Options: `method`, `body`, `timeoutMs`. */
export const requestJson = async (path, schema, options) => {
  const text = await exchange(path, 'text', options);
  const json = jsonIn(text);
  // As from a public network's sign-in page.
  if (text && json === undefined) throw unreachable('The answer is not JSON');
  return schema.parse(json);
};

export const requestText = path => exchange(path, 'text');

export const requestBytes = async (path, options) =>
  new Uint8Array(await exchange(path, 'arraybuffer', options));
