import {Sender, WebSocketServer} from 'ws';
import {LIMITS} from '../limits.js';

const BINARY = 2;
const PING_EVERY_MS = 30_000;

const socketFrameOf = bytes =>
  Buffer.concat(Sender.frame(Buffer.from(bytes), {fin: true, opcode: BINARY, mask: false}));

/** The WebSocket at /live. `admit(request)` decides whether a connection is within the limits. */
export const attachSockets = (server, onAir, {admit}) => {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LIMITS.socketMessageBytes,
  });
  const phones = new Set();

  server.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    const refuse = status => stream.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`);
    if (request.url.split('?')[0] !== '/live') return refuse('404 Not Found');
    if (phones.size >= LIMITS.socketsPerBackend) return refuse('503 Service Unavailable');
    if (!(await admit(request))) return refuse('429 Too Many Requests');

    sockets.handleUpgrade(request, stream, head, socket => {
      const phone = {socket, stream, answered: true};
      phones.add(phone);
      socket.on('pong', () => (phone.answered = true));
      socket.on('error', () => socket.terminate());
      socket.on('close', () => phones.delete(phone));
      socket.send(onAir.packet());
    });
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
    for (const phone of phones) {
      if (phone.answered) phone.socket.ping();
      else phone.socket.terminate();
      phone.answered = false;
    }
  }, PING_EVERY_MS).unref();

  return {
    close: () => {
      clearInterval(pings);
      for (const {socket} of phones) socket.terminate();
    },
  };
};
