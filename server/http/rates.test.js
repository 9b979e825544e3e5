import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {connectPhone} from '../../test/support/feed.js';
import {LIMITS} from '../limits.js';
import {createRates} from './rates.js';

const PROXY = '10.0.0.1';

const requestFrom = (remoteAddress, forwarded) => ({
  socket: {remoteAddress},
  headers: {'x-forwarded-for': forwarded},
});

/** Whether, once `first` has used up its rate, `second` is refused too. */
const shareACount = async (proxies, first, second) => {
  const {wrongToken} = createRates(proxies);
  for (let i = 0; i < LIMITS.wrongTokensPerMinute; i++) await wrongToken(first);
  await assert.rejects(wrongToken(first), {status: 429});
  return wrongToken(second).then(
    () => false,
    () => true,
  );
};

const shareBehind = (proxies, ...headers) =>
  shareACount(proxies, ...headers.map(forwarded => requestFrom(PROXY, forwarded)));

test('with no proxy, addresses count apart and X-Forwarded-For is ignored', async () => {
  assert.ok(!(await shareACount(0, requestFrom('192.0.2.1'), requestFrom('192.0.2.2'))));
  assert.ok(await shareBehind(0, '192.0.2.1', '192.0.2.2'));
});

test('behind proxies, phones count apart, whatever they claim to be', async () => {
  assert.ok(!(await shareBehind(1, '192.0.2.1', '192.0.2.2')));
  assert.ok(await shareBehind(1, '192.0.2.1', '198.51.100.7, 192.0.2.1'));
  assert.ok(!(await shareBehind(2, '192.0.2.1, 10.0.0.2', '192.0.2.2, 10.0.0.2')));
});

test('an IPv6 network counts as one address, and IPv4 seen through IPv6 does not', async () => {
  assert.ok(await shareBehind(1, '2001:db8::1', '2001:db8::2'));
  assert.ok(!(await shareBehind(1, '2001:db8:1::1', '2001:db8:2::1')));
  assert.ok(!(await shareBehind(1, '::ffff:192.0.2.1', '::ffff:192.0.2.2')));
});

test('a refused address is let in again after a minute', async t => {
  t.mock.timers.enable({apis: ['Date']});
  const {write} = createRates(0);
  const request = requestFrom('192.0.2.1');
  for (let i = 0; i < LIMITS.writesPerMinute; i++) await write(request);
  await assert.rejects(write(request), {code: 'rate_limited'});
  t.mock.timers.tick(60_000);
  await assert.doesNotReject(write(request));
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
  await connectPhone(url);
  await assert.rejects(connectPhone(url), /429/);

  const headers = {Authorization: `Bearer ${token}`, 'Content-Type': 'application/msgpack'};
  const emptyMap = Uint8Array.of(0x80);
  const operating = {method: 'POST', headers, body: emptyMap};
  assert.deepEqual(await statusesOf(['/operator/live.check'], operating), [200]);
});
