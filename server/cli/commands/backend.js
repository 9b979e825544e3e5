import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {Refusal} from '../../errors.js';
import {limitSettings} from '../../limits.js';
import {storeCommand, withOperator} from '../operator.js';

const seconds = ms => `${(ms / 1000).toFixed(1)} s`;
const listed = (...facts) => facts.filter(Boolean).join(', ');

const describeFollower = ({source, condition, sessionId, silentMs, lagMs, skipped}) =>
  listed(
    `${source}: ${condition}`,
    sessionId,
    silentMs !== null && `last message ${seconds(silentMs)} ago and ${seconds(lagMs)} old then`,
    `${skipped} lines skipped`,
  );

const describeStatus = status => {
  const {database, onAir, lastFrameAgeMs, followers, traffic} = status;
  const rowsOf = (label, findings) => findings.map(({message}) => [label, message]);
  const {ok, freeBytes} = database;
  const rows = [
    ['Ready', status.problems.length === 0 ? 'yes' : 'no'],
    ['Database', ok ? 'answers' : 'does not answer'],
    ...(freeBytes === null ? [] : [['Disk', `${Math.round(freeBytes / 2 ** 20)} MB free`]]),
    ['On air', onAir ? `${onAir.sessionId} (${onAir.kind})` : 'nothing'],
    ['Last frame', lastFrameAgeMs === null ? 'none yet' : `${seconds(lastFrameAgeMs)} ago`],
    ['Phones', `about ${traffic.phones}, ${traffic.sockets} on sockets`],
    ...(followers.length > 0 ? followers.map(describeFollower) : ['none']).map(text => [
      'Follower',
      text,
    ]),
    ...rowsOf('Problem', status.problems),
    ...rowsOf('Warning', [...status.warnings, ...status.disagreements]),
  ];
  return rows.map(([label, text]) => label.padEnd(12) + text.replace(/\p{Cc}/gu, ' ')).join('\n');
};

const showStatus = async options => {
  const status = await withOperator(options, operate => operate('backend.status'));
  console.log(options.json ? JSON.stringify(status, null, 2) : describeStatus(status));
  if (status.problems.length > 0) throw new Refusal(status.problems[0].message);
};

const backUp = async (folder, options) => {
  if (!options.server && !existsSync(options.store)) {
    throw new Refusal(`There is no store at ${options.store}`);
  }
  const to = options.server ? folder : resolve(folder);
  await withOperator(options, operate => operate('store.backup', {to}), {offline: true});
  console.log(`Backed up. To restore: f1c serve --store ${to}`);
};

export const addBackendCommands = program => {
  storeCommand(program, 'status', 'say how the backend and its feeds are; fails unless it is ready')
    .option('--json', 'print it as JSON')
    .action(showStatus);
  storeCommand(program, 'backup', 'copy the embedded store, even while it serves')
    .argument('<folder>', "a new folder on the backend's machine")
    .action(backUp);
  storeCommand(
    program,
    'limits',
    'list the variables that set limits, with their values here',
  ).action(() => limitSettings().forEach(setting => console.log(setting.join('='))));
};
