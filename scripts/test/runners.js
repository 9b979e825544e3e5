/*
 * Each runner resolves with outcomes, `{state: 'passed' | 'failed' | 'skipped', name}`, and tests'
 * also have their `file` and `ms`. Its program writes to `output`, and gives way if it `yields`.
 */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {getPriority, setPriority, tmpdir} from 'node:os';
import {delimiter, join, relative} from 'node:path';
import {ROOT} from '../../test/support/needs.js';

const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
const YIELDING_NICENESS = 5;

const killGroup = pid => {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
};

/** Whether a program succeeded. It has a process group of its own, which does not outlive it. */
const succeeds = async ([program, ...args], {signal, output, yields, cwd = ROOT, env}) => {
  const child = spawn(program, args, {
    cwd,
    env: {...process.env, PATH, ...env},
    stdio: ['ignore', output, output],
    detached: true,
  });
  await once(child, 'spawn');
  if (yields) setPriority(child.pid, Math.max(getPriority(), YIELDING_NICENESS));
  const stop = () => killGroup(child.pid);
  process.on('exit', stop);
  try {
    const [code] = await once(child, 'exit', {signal});
    return code === 0;
  } catch (error) {
    throw signal.reason ?? error;
  } finally {
    process.off('exit', stop);
    stop();
  }
};

/** Calls `work` with the path of an empty file, which is removed afterwards. */
export const withScratchFile = async work => {
  const folder = mkdtempSync(join(tmpdir(), 'f1c-report-'));
  try {
    writeFileSync(join(folder, 'file'), '');
    return await work(join(folder, 'file'));
  } finally {
    rmSync(folder, {recursive: true});
  }
};

/** Runs a program that writes a JSON report, and counts a crash that the report does not show. */
const runReporting = (commandFor, outcomesOf, options) =>
  withScratchFile(async report => {
    const succeeded = await succeeds(commandFor(report), options);
    const outcomes = outcomesOf(JSON.parse(readFileSync(report, 'utf8')));
    if (succeeded || outcomes.some(({state}) => state === 'failed')) return outcomes;
    return [...outcomes, {state: 'failed', name: 'The run failed outside any test'}];
  });

export const runCheck = async (command, options) => ({
  state: (await succeeds(command, options)) ? 'passed' : 'failed',
  name: command.join(' '),
});

export const runNodeTests = async (files, {concurrency, ...options}) => {
  if (files.length === 0) throw new Error('No test files were found');
  const commandFor = report => [
    process.execPath,
    '--test',
    `--test-concurrency=${concurrency}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=./scripts/test/reporter.js', `--test-reporter-destination=${report}`],
    ...files,
  ];
  return runReporting(commandFor, outcomes => outcomes, options);
};

const jestOutcomes = ({testResults}) =>
  testResults.flatMap(({name, assertionResults}) =>
    assertionResults.map(({status, fullName, duration}) => ({
      state: status === 'passed' || status === 'failed' ? status : 'skipped',
      name: fullName,
      file: relative(ROOT, name),
      ms: duration ?? 0,
    })),
  );

export const runJest = ({concurrency, ...options}) =>
  runReporting(
    report => ['jest', '--ci', `--maxWorkers=${concurrency}`, '--json', `--outputFile=${report}`],
    jestOutcomes,
    {...options, cwd: join(ROOT, 'app'), env: {NODE_ENV: 'test'}},
  );
