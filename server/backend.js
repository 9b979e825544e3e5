import {once} from 'node:events';
import {createServer} from 'node:http';
import {isIPv6} from 'node:net';
import {writeAddress} from './db/address.js';
import {openStore} from './db/store.js';
import {watchToken} from './db/token.js';
import {Refusal} from './errors.js';
import {createContext, runOperation} from './features.js';
import {startUpkeep} from './health/upkeep.js';
import {startWatchdog} from './health/watchdog.js';
import {createApp} from './http/app.js';
import {answerFailure} from './http/failures.js';
import {createGate} from './http/gate.js';
import {LIMITS} from './limits.js';
import {attachSockets} from './live/sockets.js';

// Room for a crowd of phones that reconnect together.
const BACKLOG = 16_384;
// Node's 5 s would close a phone's connection just as its next poll is due. This also outlasts
// the usual proxy's 60 s, so the proxy is the one that closes.
const KEEP_ALIVE_MS = 75_000;
const ANY_HOST = {'0.0.0.0': '127.0.0.1', '::': '::1'};

const listen = async (server, {host, port}) => {
  try {
    await once(server.listen({host, port, backlog: BACKLOG}), 'listening');
  } catch (cause) {
    throw new Refusal(
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is in use; choose another with --port`
        : `Cannot listen on ${host}:${port}: ${cause.code}`,
      {cause},
    );
  }
  const reachable = ANY_HOST[host] ?? host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${server.address().port}`;
};

const answerStarting = (_request, response) =>
  answerFailure(new Refusal('The backend is starting', {code: 'starting', status: 503}), response);

/**
 * Starts a backend on a store. The port is taken first, so that a clash changes nothing stored.
 * `prepare(backend)` runs before the first request is served. `operate(name, input)` runs an
 * operation in this process.
 */
export const startBackend = async ({
  store: directory,
  databaseUrl,
  demo = false,
  simulated,
  host = '127.0.0.1',
  port,
  proxies = 0,
  prepare,
}) => {
  let handle = answerStarting;
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_MS, maxHeaderSize: LIMITS.headerBytes},
    (request, response) => handle(request, response),
  );
  const url = await listen(server, {host, port});
  let store;
  let sockets;

  const stops = [];
  const close = async () => {
    for (const stop of stops) stop();
    sockets?.close();
    server.close();
    server.closeAllConnections();
    await store?.close();
  };

  try {
    store = await openStore(directory, {url: databaseUrl, demo, simulated});
    const gate = createGate({
      proxies,
      onSharedAddress: () => context.health.noteSharedAddress(),
      isCrowded: () => context.crowd.isLarge(),
    });
    const traffic = () => ({sockets: sockets.count(), waiting: gate.turns.waiting()});
    const context = await createContext(store, traffic);
    const operate = (name, input) => runOperation(context, name, input);
    const backend = {url, context, operate, close};
    await prepare?.(backend);

    stops.push(await startUpkeep(store.db), await startWatchdog(context));
    const currentToken = await watchToken(store.db, token => writeAddress(directory, {url, token}));
    sockets = attachSockets(server, context.onAir, {admit: gate.rates.socket});
    handle = createApp(context, {currentToken, gate});
    return {...backend, token: await currentToken()};
  } catch (error) {
    await close();
    throw error;
  }
};
