import {once} from 'node:events';
import {rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {isIPv6} from 'node:net';
import {addressFileOf} from './cli/operator.js';
import {secretNamed} from './db/meta.js';
import {openStore} from './db/store.js';
import {Refusal} from './errors.js';
import {createContext, runOperation} from './features.js';
import {createApp} from './http/app.js';
import {limitUpgrades} from './http/rates.js';
import {LIMITS} from './limits.js';
import {attachSockets} from './live/sockets.js';

// Room for a crowd of phones that reconnect together.
const BACKLOG = 16_384;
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

const answerStarting = (_request, response) => {
  response.writeHead(503, {'Content-Type': 'application/json', 'Retry-After': '1'});
  response.end(JSON.stringify({code: 'starting', message: 'The backend is starting'}));
};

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
  const server = createServer((request, response) => handle(request, response));
  const url = await listen(server, {host, port});
  let store;
  let sockets;

  const close = async () => {
    sockets?.close();
    server.close();
    server.closeAllConnections();
    if (!store) return;
    await rm(addressFileOf(directory), {force: true});
    await store.close();
  };

  try {
    store = await openStore(directory, {url: databaseUrl, demo, simulated});
    const context = createContext(store);
    const token = await secretNamed(store.db, 'operator');
    const operate = (name, input) => runOperation(context, name, input);
    const backend = {url, token, context, operate, close};
    await prepare?.(backend);

    const app = createApp(context, {token, proxies});
    sockets = attachSockets(server, context.onAir, {
      admit: limitUpgrades(app, LIMITS.socketsPerMinute),
    });
    await writeFile(addressFileOf(directory), JSON.stringify({url, token}), {mode: 0o600});
    handle = app;
    return backend;
  } catch (error) {
    await close();
    throw error;
  }
};
