import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request as httpRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {encode} from '@msgpack/msgpack';
import {operations} from '../../server/features.js';
import {LIMITS} from '../../server/limits.js';
import {startTestBackend} from '../support/backend.js';
import {airFrame, castVote, newVote, openVoting, postJson} from '../support/raceDay.js';

describe('what a backend refuses', () => {
  let backend;
  before(async () => {
    backend = await startTestBackend({proxies: 1});
    await openVoting(backend);
  });
  after(() => backend.close());

  const verdictOf = async response => [response.status, (await response.json()).code];

  /** The answer to a request whose body has begun and never ends. */
  const verdictOnUnfinished = async (path, headers, start = '{') => {
    const request = httpRequest(backend.url + path, {method: 'POST', headers});
    request.write(start);
    const [response] = await once(request, 'response');
    const {code} = await json(response);
    request.destroy();
    return [response.statusCode, code];
  };

  const operatorHeaders = (token = backend.token) => ({
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/msgpack',
  });
  const postOperation = (name, body, headers = operatorHeaders()) =>
    backend.request(`/operator/${name}`, {method: 'POST', headers, body});

  test('a body over the limit, but not one at it', async () => {
    const padded = length => JSON.stringify(newVote()).padEnd(length);
    assert.equal(await castVote(backend, padded(LIMITS.publicBodyBytes)), 201);
    assert.equal(await castVote(backend, padded(LIMITS.publicBodyBytes + 1)), 413);
  });

  test('a body declared too long, before it has arrived', async () => {
    const headers = {...operatorHeaders(), 'Content-Length': LIMITS.operatorBodyBytes + 1};
    for (const path of ['/votes', '/operator/quiz.import']) {
      assert.deepEqual(await verdictOnUnfinished(path, headers), [413, 'too_large']);
    }
  });

  test('a body in chunks as soon as it is too long, but not a short one', async () => {
    const headers = {'Content-Type': 'application/json'};
    const spaces = ' '.repeat(LIMITS.publicBodyBytes + 1);
    assert.deepEqual(await verdictOnUnfinished('/votes', headers, spaces), [413, 'too_large']);
    const body = new Blob([JSON.stringify(newVote())]).stream();
    const response = await backend.request('/votes', {
      method: 'POST',
      headers,
      body,
      duplex: 'half',
    });
    assert.equal(response.status, 201);
  });

  test('a compressed body, which could inflate past the limit', async () => {
    const headers = {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'};
    const body = gzipSync(JSON.stringify(newVote()));
    const response = await backend.request('/votes', {method: 'POST', headers, body});
    assert.deepEqual(await verdictOf(response), [415, 'bad_input']);
  });

  test('broken, empty and deeply nested JSON', async () => {
    for (const body of ['{"eventId":', '', 'null', '['.repeat(2000) + ']'.repeat(2000)]) {
      assert.deepEqual(await verdictOf(await postJson(backend, '/votes', body)), [
        400,
        'bad_input',
      ]);
    }
  });

  test('headers over the limit, a malformed address and an unknown one', async () => {
    const headers = {Cookie: 'a'.repeat(LIMITS.headerBytes)};
    assert.equal((await backend.request('/health', {headers})).status, 431);
    assert.deepEqual(await verdictOf(await backend.request('/seasons/%E0')), [400, 'bad_input']);
    for (const path of ['/nothing', '/circuits/%00', '/seasons/99999999999']) {
      assert.deepEqual(await verdictOf(await backend.request(path)), [404, 'not_found']);
    }
  });

  test('a frame over the limit', () =>
    assert.rejects(airFrame(backend, new Uint8Array(LIMITS.frameBytes + 1)), {status: 400}));

  test('every operation, with a missing or wrong token', async () => {
    for (const [index, name] of Object.keys(operations).entries()) {
      const wrong = ['', 'wrong', backend.token.slice(0, -1), `${backend.token}a`];
      for (const headers of [{}, ...wrong.map(operatorHeaders)]) {
        const from = {'X-Forwarded-For': `192.0.2.${index}`};
        const response = await postOperation(name, encode({}), {...headers, ...from});
        assert.deepEqual(await verdictOf(response), [401, 'bad_token'], name);
      }
    }
    assert.equal((await postOperation('live.check', encode({}))).status, 200);
  });

  test("a stranger's upload, before it has arrived", async () => {
    const verdict = await verdictOnUnfinished(
      '/operator/episode.publish',
      operatorHeaders('wrong'),
    );
    assert.deepEqual(verdict, [401, 'bad_token']);
  });

  test('an operation that is unknown, or not in MessagePack', async () => {
    for (const name of ['nothing', 'constructor']) {
      assert.deepEqual(await verdictOf(await postOperation(name, encode({}))), [404, 'not_found']);
    }
    assert.deepEqual(await verdictOf(await postOperation('live.check', '{}')), [400, 'bad_input']);
  });

  test('input of the wrong shape, in any operation, without failing itself', async () => {
    const failed = [];
    for (const name of Object.keys(operations).filter(each => each !== 'token.rotate')) {
      for (const input of [{}, [], 'text', {id: 7, eventId: {}, sessionId: [], frames: 1}]) {
        const {status} = await postOperation(name, encode(input));
        if (status >= 500) failed.push(`${name} ${JSON.stringify(input)}`);
      }
    }
    assert.deepEqual(failed, []);
  });
});
