import {Refusal} from '../errors.js';
import {log} from '../log.js';

// What Express and its body parsers throw, by status.
const REQUEST_FAULTS = {
  400: {code: 'bad_input', message: 'The request is malformed'},
  412: {code: 'bad_input', message: "The request's condition does not hold"},
  415: {code: 'bad_input', message: 'The request body has an unsupported encoding'},
  416: {code: 'bad_input', message: 'The range is outside the file'},
};
const RETRY_AFTER_S = {rate_limited: 60, busy: 5};
const OUR_FAULT = {code: 'internal', message: 'The backend failed; its log has the cause'};

/** Answers with `{code, message}`. Only the route's pattern and our own stack are ever logged. */
export const answerFailure = (error, response, pattern) => {
  const known = error instanceof Refusal ? error : REQUEST_FAULTS[error.status];
  if (!known) log.error({stack: error.stack}, `${response.req.method} ${pattern} failed`);
  if (response.headersSent) return void response.destroy();
  const {code, message} = known ?? OUR_FAULT;
  const body = JSON.stringify({code, message});
  response.writeHead(known ? error.status : 500, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
    ...(code in RETRY_AFTER_S && {'Retry-After': RETRY_AFTER_S[code]}),
  });
  response.end(body);
};
