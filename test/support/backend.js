import {spawn} from 'node:child_process';
import {hash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {rename} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {setFlagsFromString} from 'node:v8';
import pg from 'pg';
import {startBackend} from '../../server/backend.js';
import {openDatabase} from '../../server/db/database.js';
import {ROOT} from './needs.js';

// Optimising the embedded database's WebAssembly costs each test backend seconds that its short
// life never wins back. Benchmarks, which `node --test` does not start, run as users do.
const V8_FLAGS = process.env.NODE_TEST_CONTEXT
  ? ['--no-wasm-dynamic-tiering', '--no-wasm-tier-up']
  : [];
for (const flag of V8_FLAGS) setFlagsFromString(flag);

export const F1C = [process.execPath, ...V8_FLAGS, join(ROOT, 'server/cli/f1c.js')];
const MIGRATIONS = join(ROOT, 'server/db/migrations');

const folders = [];
const children = new Set();
process.on('exit', () => {
  for (const child of children) child.kill('SIGKILL');
  for (const folder of folders) rmSync(folder, {recursive: true, force: true, maxRetries: 3});
});

/** A folder that is removed when the process ends. */
export const scratchFolder = () => {
  folders.push(mkdtempSync(join(tmpdir(), 'f1c-test-')));
  return folders.at(-1);
};

/** A store with an empty embedded database, copied from a kept one because making it takes 3 s. */
export const emptyStore = async () => {
  const files = [
    'package-lock.json',
    ...readdirSync(MIGRATIONS).map(name => join(MIGRATIONS, name)),
  ];
  const schema = files.map(file => readFileSync(file.startsWith(ROOT) ? file : join(ROOT, file)));
  const kept = join(tmpdir(), `f1c-empty-${hash('sha1', schema.join())}`);
  if (!existsSync(kept)) {
    const directory = join(scratchFolder(), 'database');
    await (await openDatabase({directory})).close();
    // Another test file may have got there first, with the same thing.
    await rename(directory, kept).catch(() => {});
  }
  const store = scratchFolder();
  cpSync(kept, join(store, 'database'), {recursive: true});
  return store;
};

/** The address of a new database on the PostgreSQL server that the tests were given. */
export const emptyPostgres = async (server = process.env.F1C_TEST_POSTGRES) => {
  const name = `f1c_test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(server);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(server), {pathname: `/${name}`}).href;
};

/**
 * An empty store of the kind under test: embedded, unless F1C_TEST_DATABASE is `postgres`. The test
 * file signs the list in F1C_TEST_STORE_USERS, by which `npm test` knows what to run on both kinds.
 */
export const testStore = async () => {
  const {F1C_TEST_DATABASE: kind, F1C_TEST_STORE_USERS: list} = process.env;
  if (list) appendFileSync(list, `${process.argv[1]}\n`);
  return kind === 'postgres'
    ? {store: scratchFolder(), databaseUrl: await emptyPostgres()}
    : {store: await emptyStore()};
};

/** `get(path)` gives the JSON of a 2xx and throws otherwise; `request` is fetch. */
export const clientOf = url => {
  const request = (path, options) => fetch(url + path, options);
  const get = async path => {
    const response = await request(path);
    if (!response.ok) throw new Error(`GET ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  };
  return {request, get};
};

/** A backend in this process, on a free loopback port. Close it when done. */
export const startTestBackend = async (options = {}) => {
  const place = options.store ? {} : await testStore();
  const backend = await startBackend({port: 0, ...place, ...options});
  return {...place, ...options, ...backend, db: backend.context.db, ...clientOf(backend.url)};
};

/** Starts `f1c`. `done` resolves with `{code, stdout, stderr}`; `output` holds them so far. */
export const spawnF1c = (args, {env, cwd, databaseUrl = '', program = F1C} = {}) => {
  const [command, ...rest] = [...program, ...args];
  const child = spawn(command, rest, {
    cwd,
    env: {...process.env, DATABASE_URL: databaseUrl, ...env},
  });
  children.add(child);
  const output = {stdout: '', stderr: ''};
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  const done = once(child, 'close').then(([code]) => {
    children.delete(child);
    return {code, ...output};
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return done;
  };
  return {child, output, done, stop};
};

export const runF1c = (args, options) => spawnF1c(args, options).done;

/** Resolves with the first truthy value of `check`, which is tried again if it throws. */
export const eventually = async (check, {timeoutMs = 60_000, everyMs = 50} = {}) => {
  const deadline = Date.now() + timeoutMs;
  let cause;
  while (Date.now() < deadline) {
    try {
      const value = await check();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
    await sleep(everyMs);
  }
  throw new Error(`Still not true after ${timeoutMs} ms: ${check}`, {cause});
};

/** `f1c serve` or `f1c demo` as a process of its own, once it has printed its address. */
export const spawnBackend = async (args, options) => {
  const run = spawnF1c(args.includes('--port') ? args : [...args, '--port', '0'], options);
  const address = () => /http:\/\/[\d.]+:\d+/.exec(run.output.stdout)?.[0];
  await eventually(() => address() || run.child.exitCode !== null, {timeoutMs: 240_000});
  if (!address()) throw new Error(`The backend did not start: ${(await run.done).stderr}`);
  return {...run, url: address(), ...clientOf(address())};
};
