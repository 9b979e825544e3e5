import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {get as httpGet} from 'node:http';
import {test} from 'node:test';
import express from 'express';
import {z} from 'zod';
import {clientOf, eventually} from '../../test/support/backend.js';
import {CHANGED} from '../db/meta.js';
import {notFound} from '../errors.js';
import {LIMITS} from '../limits.js';
import {createCache} from '../db/cache.js';
import {answerFailure} from './failures.js';
import {createGate} from './gate.js';
import {mountRoutes} from './mountRoutes.js';

/** Serves `/laps/:id` from `handler`. `change(notice)` says that data has changed. */
const serveLaps = async (t, handler) => {
  const notices = new EventEmitter();
  const cache = createCache({listen: (topic, listener) => notices.on(topic, listener)});
  const app = express();
  mountRoutes(app, [{path: '/laps/:id', params: z.object({id: z.string()}), handler}], cache, {
    gate: createGate(),
  });
  app.use((error, _request, response, _next) => answerFailure(error, response));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    ...clientOf(`http://127.0.0.1:${server.address().port}`),
    change: notice => notices.emit(CHANGED, notice),
  };
};

test('an answer is made once for a crowd, and again when its data changes', async t => {
  let made = 0;
  const {get, change} = await serveLaps(t, () => ++made);
  assert.deepEqual(await Promise.all([get('/laps/china'), get('/laps/china')]), [1, 1]);
  assert.equal(await get('/laps/japan'), 2);
  change({id: 'china'});
  assert.deepEqual([await get('/laps/china'), await get('/laps/japan')], [3, 2]);
  change({revision: 2});
  assert.equal(await get('/laps/japan'), 4);
});

test('an answer whose data changed while it was being made is not kept', async t => {
  let finish;
  const {get, change} = await serveLaps(t, () =>
    finish ? 'new' : new Promise(resolve => (finish = resolve)),
  );
  const first = get('/laps/china');
  await eventually(() => finish);
  change({revision: 2});
  finish('old');
  assert.deepEqual([await first, await get('/laps/china')], ['old', 'new']);
});

test('a failure is not kept', async t => {
  let asked = 0;
  const {get, request} = await serveLaps(t, () =>
    asked++ ? [] : Promise.reject(notFound('laps')),
  );
  assert.equal((await request('/laps/china')).status, 404);
  assert.deepEqual(await get('/laps/china'), []);
});

test('a long answer is gzipped for those who take it, and a known one gets 304', async t => {
  const {request} = await serveLaps(t, () => 'lap '.repeat(500));
  const ask = headers => request('/laps/china', {headers, cache: 'force-cache'});
  const [zipped, plain] = [await ask(), await ask({'Accept-Encoding': 'identity'})];
  assert.deepEqual(
    [zipped, plain].map(each => each.headers.get('Content-Encoding')),
    ['gzip', null],
  );
  assert.equal(await zipped.json(), await plain.json());
  assert.equal((await ask({'If-None-Match': plain.headers.get('ETag')})).status, 304);
});

test('answers that nobody reads are cut off, oldest first, once they pass the limit', async t => {
  const answers = [];
  const {url} = await serveLaps(t, ({response}) => {
    answers.push(response);
    return Buffer.alloc(LIMITS.unsentBytes * 0.4);
  });
  for (const id of ['first', 'second', 'third']) {
    const [unread] = await once(httpGet(`${url}/laps/${id}`), 'response');
    unread.on('error', () => {});
  }
  assert.deepEqual(
    answers.map(answer => answer.req.socket.destroyed),
    [true, false, false],
  );
});
