import {readdirSync, readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {needs, ROOT} from '../../test/support/needs.js';
import {startCluster} from '../../test/support/postgres.js';
import {runCheck, runJest, runNodeTests} from './runners.js';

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

/** Whether a file opens the kind of store under test, itself or through a helper that it imports. */
const opensTestStore = file => {
  const source = readFileSync(join(ROOT, file), 'utf8');
  const helpers = source.match(/(?<=\/)support\/(?!backend)\w+\.js/g) ?? [];
  return (
    /\b(startTestBackend|testStore)\b/.test(source) ||
    helpers.some(helper => opensTestStore(join('test', helper)))
  );
};

/** Uses the server in F1C_TEST_POSTGRES, or else a throw-away one. */
const runOnPostgres = async signal => {
  const given = process.env.F1C_TEST_POSTGRES;
  const {skip} = given ? {} : needs('postgres');
  if (skip) return [{state: 'skipped', name: `the whole stage (${skip})`}];
  const cluster = given ? null : await startCluster();
  const env = {F1C_TEST_DATABASE: 'postgres', F1C_TEST_POSTGRES: given || cluster.url};
  try {
    const files = backendTests.filter(opensTestStore);
    return await runNodeTests(files, {signal, env, concurrency: CORES});
  } finally {
    cluster?.remove();
  }
};

/** `run(signal)` resolves with outcomes, and the signal aborts after `minutes`. */
export const STAGES = {
  lint: {
    title: 'ESLint and Prettier',
    minutes: 5,
    run: async signal => [
      await runCheck(['eslint', '--max-warnings=0', '.'], {signal}),
      await runCheck(['prettier', '--check', '.'], {signal}),
    ],
  },
  backend: {
    title: 'the shared rules and the backend, on the embedded database',
    minutes: 20,
    run: signal => runNodeTests(backendTests, {signal, concurrency: CORES}),
  },
  postgres: {
    title: 'the backend again, on a PostgreSQL server',
    minutes: 15,
    run: runOnPostgres,
  },
  ops: {
    title: 'limits, faults, several backends and the installed package',
    minutes: 15,
    run: signal => runNodeTests(testsIn('test/ops'), {signal, concurrency: CORES}),
  },
  app: {
    title: "the app's screens and services, in Jest",
    minutes: 15,
    run: signal => runJest({signal, concurrency: CORES}),
  },
  e2e: {
    title: 'the preview in Chromium',
    minutes: 25,
    run: signal => runNodeTests(testsIn('test/e2e'), {signal, concurrency: HALF_THE_CORES}),
  },
  native: {
    title: 'the release bundles and native projects',
    minutes: 20,
    run: signal => runNodeTests(testsIn('test/native'), {signal, concurrency: HALF_THE_CORES}),
  },
};
