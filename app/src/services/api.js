import {BACKEND_URL} from '../constants/backendUrl';

const TIMEOUT_MS = 10000;

/** `status` is the HTTP status, or 0 when no answer came. */
class RequestError extends Error {
  constructor(status, {code = 'unknown', message = code} = {}) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The full address of a path on our backend, which is the only host the app talks to. */
export const addressOf = path => `${BACKEND_URL}/${path.replace(/^\//, '')}`;

const exchange = async (path, read, {method = 'GET', body, timeoutMs = TIMEOUT_MS} = {}) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(addressOf(path), {
      method,
      signal: controller.signal,
      credentials: 'omit',
      ...(body && {headers: {'Content-Type': 'application/json'}, body: JSON.stringify(body)}),
    });
    if (response.ok) return await read(response);
    throw new RequestError(response.status, await response.json().catch(() => undefined));
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError(0, {code: 'unreachable', message: error.message});
  } finally {
    clearTimeout(timer);
  }
};

/** JSON from the backend, checked against a zod schema. Options: `method`, `body`, `timeoutMs`. */
export const requestJson = async (path, schema, options) => {
  const read = response => (response.status === 204 ? undefined : response.json());
  return schema.parse(await exchange(path, read, options));
};

export const requestText = path => exchange(path, response => response.text());

export const requestBytes = async (path, options) =>
  new Uint8Array(await exchange(path, response => response.arrayBuffer(), options));
