import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {decode, encode} from '@msgpack/msgpack';
import {Option} from 'commander';
import {readAddress} from '../db/address.js';
import {isStoreLocked} from '../db/lock.js';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const defaultStore = name => join(homedir(), '.f1c', name);

export const storeOption = (name = 'store') =>
  new Option('--store <dir>', 'the store folder')
    .default(defaultStore(name), `~/.f1c/${name}`)
    .argParser(path => resolve(path));

/** A subcommand with the options that `withOperator` reads. */
export const storeCommand = (parent, name, description) =>
  parent
    .command(name)
    .description(description)
    .addOption(storeOption())
    .option('--server <url>', "a backend's address, with its token in F1C_TOKEN");

const unreachable = (message, cause) =>
  new Refusal(message, {code: 'backend_unreachable', status: 503, cause});

/** A stopped store may hold an old address; only one that is locked has a backend behind it. */
const findBackend = async ({store, server}) => {
  if (server) {
    if (!/^https?:/.test(URL.parse(server)?.protocol)) {
      throw new Refusal(`--server ${server} is not an http:// or https:// address`);
    }
    if (!process.env.F1C_TOKEN) throw new Refusal('--server needs the token in F1C_TOKEN');
    return {url: server.replace(/\/$/, ''), token: process.env.F1C_TOKEN};
  }
  return isStoreLocked(store) ? readAddress(store) : null;
};

const post = async ({url, token}, name, body) => {
  try {
    const response = await fetch(`${url}/operator/${name}`, {
      method: 'POST',
      redirect: 'manual',
      headers: {Authorization: `Bearer ${token}`, 'Content-Type': 'application/msgpack'},
      body,
    });
    if (response.ok) return {result: decode(await response.arrayBuffer())};
    // A proxy's own error page is not JSON.
    const {status, statusText} = response;
    const said = await response.json().catch(() => null);
    return {failure: {message: `${url} answered ${status} ${statusText}`, ...said, status}};
  } catch (cause) {
    const reason = cause.cause?.code ? ` (${cause.cause.code})` : '';
    throw unreachable(`No answer from a backend at ${url}${reason}`, cause);
  }
};

const callBackend = async (options, name, input) => {
  const backend = await findBackend(options);
  if (!backend) throw unreachable(`No backend is running on the store ${options.store}`);
  const body = encode(input, {ignoreUndefined: true});
  if (body.length > LIMITS.operatorBodyBytes) {
    throw new Refusal(`Too much to send at once: the limit is ${LIMITS.operatorBodyBytes} bytes`);
  }
  const {result, failure} = await post(backend, name, body);
  if (!failure) return result;
  const wasRotated =
    failure.status === 401 && (await findBackend(options))?.token !== backend.token;
  if (wasRotated) return callBackend(options, name, input);
  throw new Refusal(failure.message, failure);
};

/**
 * Calls `work(operate)`, where `operate(name, input)` runs an operation on the running backend.
 * The backend is looked up for each call, so a long command outlives its restart; a failure worth
 * retrying has a `status` of 500 or more. With `offline`, a store with no backend is opened here.
 */
export const withOperator = async (options, work, {offline = false} = {}) => {
  if (!offline || (await findBackend(options))) {
    return work((name, input) => callBackend(options, name, input));
  }
  const [{openStore}, {createContext, runOperation}] = await Promise.all([
    import('../db/store.js'),
    import('../features.js'),
  ]);
  let opening;
  const open = async () => {
    const store = await openStore(options.store, {url: process.env.DATABASE_URL});
    return {store, context: await createContext(store)};
  };
  try {
    return await work(async (name, input) =>
      runOperation((await (opening ??= open())).context, name, input),
    );
  } finally {
    await opening?.then(
      ({store}) => store.close(),
      () => {},
    );
  }
};
