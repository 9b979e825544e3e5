import {hash, timingSafeEqual} from 'node:crypto';
import {decode, encode} from '@msgpack/msgpack';
import express from 'express';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';
import {runOperation} from '../features.js';
import {limitRate} from './rates.js';

const MSGPACK = 'application/msgpack';
const digest = text => hash('sha256', text, 'buffer');

const decodeBody = body => {
  try {
    return decode(body);
  } catch (cause) {
    throw new Refusal(`The body is not ${MSGPACK}`, {cause});
  }
};

/** `POST /operator/:operation`, in MessagePack. The token is checked before the body is read. */
export const createOperatorRouter = (context, token) => {
  const expected = digest(`Bearer ${token}`);
  const hasToken = request => timingSafeEqual(digest(request.get('Authorization') ?? ''), expected);

  return express
    .Router()
    .use(limitRate(LIMITS.wrongTokensPerMinute, {skip: hasToken}), (request, _response, next) => {
      if (hasToken(request)) return next();
      throw new Refusal('The operator token is missing or wrong', {code: 'bad_token', status: 401});
    })
    .post(
      '/:operation',
      express.raw({type: MSGPACK, limit: LIMITS.operatorBodyBytes, inflate: false}),
      async (request, response) => {
        const result = await runOperation(
          context,
          request.params.operation,
          decodeBody(request.body),
        );
        response.type(MSGPACK).end(encode(result, {ignoreUndefined: true}));
      },
    );
};
