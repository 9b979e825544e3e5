/* Each runner resolves with outcomes, `{state: 'passed' | 'failed' | 'skipped', name}`. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {ROOT} from '../../test/support/needs.js';

const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);

const killGroup = pid => {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
};

/** Whether a program succeeded. It has a process group of its own, which does not outlive it. */
const succeeds = async ([program, ...args], {signal, cwd = ROOT, env}) => {
  const child = spawn(program, args, {
    cwd,
    env: {...process.env, PATH, ...env},
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  await once(child, 'spawn');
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

/** Runs a program that writes a JSON report, and counts a crash that the report does not show. */
const runReporting = async (commandFor, outcomesOf, options) => {
  const folder = mkdtempSync(join(tmpdir(), 'f1c-report-'));
  const report = join(folder, 'report.json');
  try {
    const succeeded = await succeeds(commandFor(report), options);
    const outcomes = outcomesOf(JSON.parse(readFileSync(report, 'utf8')));
    if (succeeded || outcomes.some(({state}) => state === 'failed')) return outcomes;
    return [...outcomes, {state: 'failed', name: 'The run failed outside any test'}];
  } finally {
    rmSync(folder, {recursive: true});
  }
};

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
  testResults
    .flatMap(file => file.assertionResults)
    .map(({status, fullName}) => ({
      state: status === 'passed' || status === 'failed' ? status : 'skipped',
      name: fullName,
    }));

export const runJest = ({concurrency, ...options}) =>
  runReporting(
    report => ['jest', '--ci', `--maxWorkers=${concurrency}`, '--json', `--outputFile=${report}`],
    jestOutcomes,
    {...options, cwd: join(ROOT, 'app'), env: {NODE_ENV: 'test'}},
  );
