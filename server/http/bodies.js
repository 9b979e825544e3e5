import {Refusal} from '../errors.js';

const tooLarge = limit =>
  new Refusal(`The request body is over the limit of ${limit} bytes`, {
    code: 'too_large',
    status: 413,
  });

/**
 * One of Express's body parsers, which refuses a body as soon as its declared or counted length is
 * over the limit. The parser alone would first read it to its end.
 */
export const limitBody = (parser, {limit, ...options}) => {
  const parse = parser({...options, limit, inflate: false});
  return (request, response, next) => {
    if (Number(request.get('Content-Length')) > limit) throw tooLarge(limit);
    if (!request.get('Transfer-Encoding')) return parse(request, response, next);
    let length = 0;
    return new Promise(settle => {
      request.on('data', chunk => (length += chunk.length) > limit && settle(tooLarge(limit)));
      parse(request, response, settle);
    }).then(next);
  };
};
