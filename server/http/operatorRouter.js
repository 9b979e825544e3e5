import {hash, timingSafeEqual} from 'node:crypto';
import {decode, encode} from '@msgpack/msgpack';
import express from 'express';
import {Refusal} from '../errors.js';
import {runOperation} from '../features.js';
import {readMetrics} from '../health/metrics.js';
import {LIMITS} from '../limits.js';
import {limitBody} from './bodies.js';

const MSGPACK = 'application/msgpack';
// The simulator uses these too, but from inside the process.
const BRINGS_REAL_DATA = /^(season\.(import|locate)$|recording\.|replay\.)/;

const digest = text => hash('sha256', text, 'buffer');

const decodeBody = body => {
  try {
    return decode(body);
  } catch (cause) {
    throw new Refusal(`The body is not ${MSGPACK}`, {cause});
  }
};

export const requireToken = (currentToken, rates) => async (request, _response, next) => {
  const expected = digest(`Bearer ${await currentToken()}`);
  if (timingSafeEqual(digest(request.get('Authorization') ?? ''), expected)) return next();
  rates.wrongToken(request);
  throw new Refusal('The operator token is missing or wrong', {code: 'bad_token', status: 401});
};

const keepDemoSimulated = context => (request, _response, next) => {
  if (!context.demo || !BRINGS_REAL_DATA.test(request.params.operation)) return next();
  throw new Refusal('This is the simulated demo; give real data a store of its own', {
    code: 'demo_store',
    status: 409,
  });
};

export const serveMetrics = context => async (_request, response) => {
  const {contentType, text} = await readMetrics(context);
  response.set({'Content-Type': contentType, 'Cache-Control': 'no-store'}).end(text);
};

/** `POST /operator/:operation`, in MessagePack. The token is checked before the body is read. */
export const createOperatorRouter = (context, {currentToken, rates}) =>
  express
    .Router()
    .use(requireToken(currentToken, rates))
    .post(
      '/:operation',
      keepDemoSimulated(context),
      limitBody(express.raw, {type: MSGPACK, limit: LIMITS.operatorBodyBytes}),
      async ({params, body}, response) => {
        // Only a known name can fail unexpectedly, so no outside text reaches the log.
        response.locals.operation = `/operator/${params.operation}`;
        const result = await runOperation(context, params.operation, decodeBody(body));
        response.type(MSGPACK).end(encode(result, {ignoreUndefined: true}));
      },
    );
