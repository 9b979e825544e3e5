import {InvalidArgumentError, Option} from 'commander';
import {parseDuration} from '../../../core/times.js';
import {storeCommand, withOperator} from '../operator.js';
import {untilStopped} from './serve.js';

const SLOWEST = 0.1;
const FASTEST = 10_000;

const sessionOption = () =>
  new Option(
    '--session <id>',
    'the session, such as 2026-china-sprint, for a recording that does not say what it is',
  ).argParser(id => id.toLowerCase());

const parseSpeed = text => {
  const speed = Number(text.replace(/x$/i, ''));
  if (speed >= SLOWEST && speed <= FASTEST) return speed;
  throw new InvalidArgumentError(`It must be a number from ${SLOWEST} to ${FASTEST}.`);
};

const parseOffset = text => {
  if (/^\d+:[0-5]\d:[0-5]\d(\.\d{1,3})?$/.test(text)) return parseDuration(text);
  throw new InvalidArgumentError('It must be HH:MM:SS, such as 00:46:41.');
};

const stopSignal = () => {
  const controller = new AbortController();
  untilStopped().then(() => controller.abort());
  return controller.signal;
};

const runImport = async (paths, options) => {
  const {importPaths} = await import('../../feed/import/importer.js');
  const settings = {sessionId: options.session, force: options.force, progress: console.log};
  const work = operate => importPaths(paths, {...settings, operate});
  await withOperator(options, work, {offline: true});
};

const runReplay = async (path, options) => {
  const {replayPath} = await import('../../feed/replay/replayer.js');
  const {session: sessionId, speed, from: fromMs} = options;
  const settings = {sessionId, speed, fromMs, signal: stopSignal(), notify: console.log};
  await withOperator(options, operate => replayPath(path, {...settings, operate}));
};

const runFollow = async (path, options) => {
  const {followPath} = await import('../../feed/follow/follower.js');
  const settings = {sessionId: options.session, signal: stopSignal(), notify: console.log};
  await withOperator(options, operate => followPath(path, {...settings, operate}));
};

const runDelete = async (id, options) => {
  const input = {id: id.toLowerCase()};
  const gone = await withOperator(options, operate => operate('recording.delete', input), {
    offline: true,
  });
  const parts = [
    `Deleted the recording of ${input.id}`,
    gone.result && 'its provisional result',
    gone.poll && 'its poll',
    gone.session && 'its place in the calendar',
  ];
  console.log(parts.filter(Boolean).join(', '));
};

export const addFeedCommands = program => {
  storeCommand(program, 'import', 'store an F1DB checkout, a recording, or a folder of them')
    .argument('<paths...>')
    .addOption(sessionOption())
    .option('--force', 'take an F1DB checkout that lacks results which are stored')
    .action(runImport);

  storeCommand(program, 'replay', 'play a recording to the running backend as if it were live')
    .argument('<path>')
    .addOption(sessionOption())
    .option('--speed <n>', 'how many times faster than life', parseSpeed, 1)
    .option('--from <HH:MM:SS>', 'the offset in the recording to start at', parseOffset)
    .action(runReplay);

  storeCommand(program, 'follow', 'follow a recording as it grows: the live feed')
    .argument('<path>', "a recorder's file or folder, or - for a pipe")
    .addOption(sessionOption())
    .action(runFollow);

  const recording = program.command('recording').description('manage stored recordings');
  storeCommand(recording, 'delete', "delete a session's recording, and all that came of it")
    .argument('<sessionId>', 'such as 2026-china-race')
    .action(runDelete);
};
