import {readdirSync, readFileSync} from 'node:fs';
import {availableParallelism, totalmem} from 'node:os';
import {join} from 'node:path';
import {needs, ROOT} from '../../test/support/needs.js';
import {startCluster} from '../../test/support/postgres.js';
import {runCheck, runJest, runNodeTests, withScratchFile} from './runners.js';

// An embedded database or a browser takes a good part of a gigabyte, and more than one core.
const CORES = Math.min(availableParallelism(), 4);
const HALF_THE_CORES = Math.ceil(CORES / 2);
const OWN_STAGE = /^test\/(e2e|native|ops)\//;

const allTests = ['core', 'server', 'scripts', 'test']
  .flatMap(folder =>
    readdirSync(join(ROOT, folder), {recursive: true}).map(name => join(folder, name)),
  )
  .filter(file => file.endsWith('.test.js'))
  .sort();
const backendTests = allTests.filter(file => !OWN_STAGE.test(file));
const testsIn = folder => allTests.filter(file => file.startsWith(`${folder}/`));

/** Those that asked for a store in the backend stage; until that has run, any might. */
let storeTests = backendTests;

const runOnEmbedded = options =>
  withScratchFile(async list => {
    const env = {F1C_TEST_STORE_USERS: list};
    const outcomes = await runNodeTests(backendTests, {...options, env, concurrency: CORES});
    const users = readFileSync(list, 'utf8').split('\n');
    storeTests = backendTests.filter(file => users.includes(join(ROOT, file)));
    return outcomes;
  });

/** Uses the server in F1C_TEST_POSTGRES, or else a throw-away one. */
const runOnPostgres = async options => {
  const given = process.env.F1C_TEST_POSTGRES;
  const {skip} = given ? {} : needs('postgres');
  if (skip) return [{state: 'skipped', name: `the whole stage (${skip})`}];
  const cluster = given ? null : await startCluster();
  const env = {F1C_TEST_DATABASE: 'postgres', F1C_TEST_POSTGRES: given || cluster.url};
  try {
    return await runNodeTests(storeTests, {...options, env, concurrency: CORES});
  } finally {
    cluster?.remove();
  }
};

/** `run(options)` resolves with outcomes, and `options.signal` aborts after `minutes`. */
export const STAGES = {
  lint: {
    title: 'ESLint and Prettier',
    minutes: 10,
    run: async options => [
      await runCheck(['eslint', '--max-warnings=0', '.'], options),
      await runCheck(['prettier', '--check', '.'], options),
    ],
  },
  backend: {
    title: 'the shared rules and the backend, on the embedded database',
    minutes: 20,
    run: runOnEmbedded,
  },
  postgres: {
    title: 'the backend again, on a PostgreSQL server',
    minutes: 15,
    run: runOnPostgres,
  },
  ops: {
    title: 'limits, faults, several backends and the installed package',
    minutes: 15,
    run: options => runNodeTests(testsIn('test/ops'), {...options, concurrency: CORES}),
  },
  app: {
    title: "the app's screens and services, in Jest",
    minutes: 15,
    run: options => runJest({...options, concurrency: CORES}),
  },
  e2e: {
    title: 'the preview in Chromium',
    minutes: 25,
    run: options => runNodeTests(testsIn('test/e2e'), {...options, concurrency: HALF_THE_CORES}),
  },
  native: {
    title: 'the release bundles and native projects',
    minutes: 20,
    run: options => runNodeTests(testsIn('test/native'), {...options, concurrency: HALF_THE_CORES}),
  },
};

/*
 * Stages in a lane run in turn, and lanes side by side. The first lane's tests spend much of their
 * time waiting on the real clock, so the second, at a lower priority, has the cores meanwhile.
 */
const WAITING = ['e2e', 'ops'];
const BUSY = ['lint', 'native', 'app', 'backend', 'postgres'];
const HAS_ROOM = CORES === 4 && totalmem() > 7e9;

export const LANES = HAS_ROOM
  ? [
      {stages: WAITING, yields: false},
      {stages: BUSY, yields: true},
    ]
  : [{stages: Object.keys(STAGES), yields: false}];
