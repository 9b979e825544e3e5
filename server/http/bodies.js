import {Refusal} from '../errors.js';

/**
 * One of Express's body parsers, behind a check of the declared length. The parser alone would
 * read an oversized body to its end before refusing it.
 */
export const limitBody = (parser, options) => [
  (request, _response, next) => {
    if (Number(request.get('Content-Length') ?? 0) <= options.limit) return next();
    throw new Refusal(`The request body is over the limit of ${options.limit} bytes`, {
      code: 'too_large',
      status: 413,
    });
  },
  parser({...options, inflate: false}),
];
