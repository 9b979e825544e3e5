import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {test} from 'node:test';
import WebSocket from 'ws';
import {eventually} from '../../test/support/backend.js';
import {LIMITS} from '../limits.js';
import {attachSockets} from './sockets.js';

/** A socket server whose packets are told apart by their first byte; the one on air is 0. */
const startSockets = async t => {
  const server = createServer();
  const events = new EventEmitter();
  const streams = [];
  server.on('connection', stream => streams.push(stream));
  const sockets = attachSockets(
    server,
    {events, packet: () => Uint8Array.of(0)},
    {admit: () => {}},
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    sockets.close();
    server.close();
  });

  const connect = async ({path = '/live', ...options} = {}) => {
    const socket = new WebSocket(`ws://127.0.0.1:${server.address().port}${path}`, options);
    const heard = [];
    socket.on('message', bytes => heard.push(bytes[0]));
    await once(socket, 'message');
    return {socket, heard, stream: streams.at(-1)};
  };
  return {connect, air: (id, length = 700) => events.emit('packet', Buffer.alloc(length, id))};
};

test('a phone gets the packet on air at once, then each new one in order', async t => {
  const {connect, air} = await startSockets(t);
  const phones = [await connect(), await connect({path: '/live?again=1'})];
  [1, 125, 126, 70_000].forEach((length, index) => air(index + 1, length));
  await eventually(() => phones.every(({heard}) => heard.length === 5));
  for (const {heard} of phones) assert.deepEqual(heard, [0, 1, 2, 3, 4]);
});

test('a slow phone skips packets, grows no queue and holds up no other', async t => {
  const {connect, air} = await startSockets(t);
  const [slow, quick] = [await connect(), await connect()];
  // Enough to fill the system's own buffers many times over.
  const [count, length] = [200, 256 * 1024];
  slow.socket.pause();
  for (let id = 1; id <= count; id++) {
    air(id, length);
    await once(quick.socket, 'message');
    assert.ok(slow.stream.writableLength < 2 * length);
  }
  slow.socket.resume();
  await eventually(() => slow.stream.writableLength === 0);
  air(255);
  await eventually(() => [slow, quick].every(({heard}) => heard.at(-1) === 255));
  assert.equal(quick.heard.length, count + 2);
  assert.ok(slow.heard.length < count / 2, `It got ${slow.heard.length}`);
});

test('a phone that answers no ping is dropped within a minute, and the others stay', async t => {
  t.mock.timers.enable({apis: ['setInterval']});
  const {connect} = await startSockets(t);
  const [gone, present] = [await connect({autoPong: false}), await connect()];
  t.mock.timers.tick(30_000);
  await once(present.stream, 'data');
  t.mock.timers.tick(30_000);
  assert.deepEqual([gone.stream.destroyed, present.stream.destroyed], [true, false]);
});

test('a phone that says too much or too often is cut off, and one within the limits is not', async t => {
  const {connect, air} = await startSockets(t);
  const [long, chatty, polite] = [await connect(), await connect(), await connect()];
  polite.socket.send(Buffer.alloc(LIMITS.socketMessageBytes));
  await once(polite.stream, 'data');
  long.socket.send(Buffer.alloc(LIMITS.socketMessageBytes + 1));
  for (let i = 0; i <= LIMITS.socketMessagesPerMinute; i++) chatty.socket.send('hello');
  await Promise.all([long, chatty].map(({socket}) => once(socket, 'close')));
  air(1);
  await once(polite.socket, 'message');
  assert.deepEqual(polite.heard, [0, 1]);
});

test('a socket at another path gets 404, and one too many gets 503', async t => {
  const {connect} = await startSockets(t);
  await assert.rejects(connect({path: '/other'}), /404/);
  const {socketsPerBackend} = LIMITS;
  t.after(() => Object.assign(LIMITS, {socketsPerBackend}));
  LIMITS.socketsPerBackend = 1;
  await connect();
  await assert.rejects(connect(), /503/);
});
