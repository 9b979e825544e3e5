import {STATUS_CODES} from 'node:http';
import {Sender, WebSocketServer} from 'ws';
import {notFound, Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const BINARY = 2;
// Each phone is pinged every 30 s, a share of them each second, so that no frame waits for all.
const PING_TURNS = 30;
const MESSAGES_BETWEEN_PINGS = LIMITS.socketMessagesPerMinute * (PING_TURNS / 60);

const socketFrameOf = bytes =>
  Buffer.concat(Sender.frame(Buffer.from(bytes), {fin: true, opcode: BINARY, mask: false}));

const refuse = (stream, {status = 400}) =>
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    stream.destroy(),
  );

/** A phone has nothing to say but pongs, so one that chatters is cut off. */
const listenTo = phone => {
  const {socket} = phone;
  const count = () => ++phone.heard > MESSAGES_BETWEEN_PINGS && socket.terminate();
  for (const event of ['message', 'ping', 'pong']) socket.on(event, count);
  socket.on('error', () => socket.terminate());
};

const pingOrDrop = phone => {
  if (phone.heard > 0) phone.socket.ping();
  else phone.socket.terminate();
  phone.heard = 0;
};

/** The WebSocket at /live. `admit(request)` throws for a connection that is over the rate limit. */
export const attachSockets = (server, onAir, {admit}) => {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LIMITS.socketMessageBytes,
  });
  const phones = new Set();
  let joined = 0;
  let seconds = 0;

  const check = async request => {
    admit(request);
    if (request.url.split('?')[0] !== '/live') throw notFound('such socket');
    if (phones.size >= LIMITS.socketsPerBackend) throw new Refusal('Full', {status: 503});
  };

  const welcome = (socket, stream) => {
    const phone = {socket, stream, heard: 1, turn: joined++ % PING_TURNS};
    phones.add(phone);
    listenTo(phone);
    socket.on('close', () => phones.delete(phone));
    socket.send(onAir.packet());
  };

  server.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    check(request).then(
      () => sockets.handleUpgrade(request, stream, head, socket => welcome(socket, stream)),
      refusal => refuse(stream, refusal),
    );
  });

  // The packet is framed once and the same bytes go to every stream. A phone that has not taken
  // the last one skips this one, so no queue grows.
  onAir.events.on('packet', bytes => {
    const framed = socketFrameOf(bytes);
    for (const {socket, stream} of phones) {
      if (socket.readyState === socket.OPEN && stream.writableLength === 0) stream.write(framed);
    }
  });

  const pings = setInterval(() => {
    const turn = seconds++ % PING_TURNS;
    for (const phone of phones) if (phone.turn === turn) pingOrDrop(phone);
  }, 1000).unref();

  return {
    count: () => phones.size,
    close: () => {
      clearInterval(pings);
      sockets.close();
      for (const {socket} of phones) socket.terminate();
    },
  };
};
