import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {connectPhone} from '../../test/support/feed.js';
import {LIMITS} from '../limits.js';
import {createAddresses} from './addresses.js';
import {createRates} from './rates.js';

const PROXY = '10.0.0.1';

const requestFrom = (remoteAddress, forwarded) => ({
  socket: {remoteAddress},
  headers: {'x-forwarded-for': forwarded},
});

const shareACount = (proxies, ...requests) =>
  new Set(requests.map(createAddresses(proxies).clientOf)).size === 1;

const shareBehind = (proxies, ...headers) =>
  shareACount(proxies, ...headers.map(forwarded => requestFrom(PROXY, forwarded)));

test('with no proxy, addresses count apart and X-Forwarded-For is ignored', () => {
  assert.ok(!shareACount(0, requestFrom('192.0.2.1'), requestFrom('192.0.2.2')));
  assert.ok(shareBehind(0, '192.0.2.1', '192.0.2.2'));
});

test('behind proxies, phones count apart, whatever they claim to be', () => {
  assert.ok(!shareBehind(1, '192.0.2.1', '192.0.2.2'));
  assert.ok(shareBehind(1, '192.0.2.1', '198.51.100.7, 192.0.2.1'));
  assert.ok(!shareBehind(2, '192.0.2.1, 10.0.0.2', '192.0.2.2, 10.0.0.2'));
});

test('an IPv6 network counts as one address, and IPv4 seen through IPv6 does not', () => {
  assert.ok(shareBehind(1, '2001:db8::1', '2001:db8::2'));
  assert.ok(!shareBehind(1, '2001:db8:1::1', '2001:db8:2::1'));
  assert.ok(!shareBehind(1, '::ffff:192.0.2.1', '::ffff:192.0.2.2'));
});

test('a refused address is let in again after a minute', t => {
  t.mock.timers.enable({apis: ['setInterval']});
  const {write} = createRates(createAddresses(0));
  const request = requestFrom('192.0.2.1');
  for (let i = 0; i < LIMITS.writesPerMinute; i++) write(request);
  assert.throws(() => write(request), {code: 'rate_limited'});
  t.mock.timers.tick(60_000);
  assert.doesNotThrow(() => write(request));
});

test('a long answer counts as many reads', () => {
  const {read, sent} = createRates(createAddresses(0));
  const request = requestFrom('192.0.2.1');
  sent(request, (LIMITS.readsPerMinute - 1) * LIMITS.bytesPerRead);
  read(request);
  assert.throws(() => read(request), {code: 'rate_limited'});
});

test('reads, polls, writes and sockets are each counted, and the operator is not', async t => {
  const stated = {...LIMITS};
  Object.assign(LIMITS, {readsPerMinute: 2, writesPerMinute: 1, socketsPerMinute: 1});
  const {url, request, token, close} = await startTestBackend();
  Object.assign(LIMITS, stated);
  t.after(close);
  const statusesOf = async (paths, options) => {
    const statuses = [];
    for (const path of paths) statuses.push((await request(path, options)).status);
    return statuses;
  };

  const reads = ['/status', '/seasons', '/status', '/live/packet', '/seasons'];
  assert.deepEqual(await statusesOf(reads), [200, 200, 429, 429, 429]);
  assert.equal((await request('/seasons')).headers.get('Retry-After'), '60');
  assert.deepEqual(await statusesOf(['/votes', '/votes'], {method: 'POST'}), [400, 429]);
  assert.deepEqual(await statusesOf(['/push/register'], {method: 'POST'}), [400]);
  await connectPhone(url);
  await assert.rejects(connectPhone(url), /429/);

  const headers = {Authorization: `Bearer ${token}`, 'Content-Type': 'application/msgpack'};
  const emptyMap = Uint8Array.of(0x80);
  const operating = {method: 'POST', headers, body: emptyMap};
  assert.deepEqual(await statusesOf(['/operator/live.check'], operating), [200]);
});
