/* Runs the stages named on the command line, or all of them, and counts their tests. */
import {closeSync, openSync, readFileSync} from 'node:fs';
import {withScratchFile} from './test/runners.js';
import {LANES, STAGES} from './test/stages.js';

const MINUTE_MS = 60_000;
const SLOWEST_SHOWN = 10;

const printHeading = name => console.log(`\n=== ${name}: ${STAGES[name].title}\n`);

const runStage = async (name, options) => {
  const {minutes, run} = STAGES[name];
  const signal = AbortSignal.timeout(minutes * MINUTE_MS);
  const startedAt = Date.now();
  const outcomes = await run({...options, signal}).catch(error => [
    {
      state: 'failed',
      name: error.name === 'TimeoutError' ? `Stopped after ${minutes} minutes` : error.message,
    },
  ]);
  return {name, outcomes, seconds: Math.round((Date.now() - startedAt) / 1000)};
};

const runAlone = name => {
  printHeading(name);
  return runStage(name, {output: 'inherit'});
};

/** What a stage prints is held until it ends, so that two stages' lines do not mix. */
const runBesideOthers = (name, {yields}) =>
  withScratchFile(async log => {
    console.log(`Started ${name}`);
    const output = openSync(log, 'a');
    const stage = await runStage(name, {output, yields});
    closeSync(output);
    printHeading(name);
    process.stdout.write(readFileSync(log));
    return stage;
  });

const runLanes = async names => {
  const lanes = LANES.map(lane => ({
    ...lane,
    stages: lane.stages.filter(name => names.includes(name)),
  })).filter(lane => lane.stages.length > 0);
  const run = lanes.length > 1 ? runBesideOthers : runAlone;
  const runLane = async lane => {
    const done = [];
    for (const name of lane.stages) done.push(await run(name, lane));
    return done;
  };
  return (await Promise.all(lanes.map(runLane))).flat();
};

const printSlowest = outcomes => {
  const totals = new Map();
  for (const {file, ms} of outcomes) if (file) totals.set(file, (totals.get(file) ?? 0) + ms);
  const slowest = [...totals].sort((a, b) => b[1] - a[1]).slice(0, SLOWEST_SHOWN);
  for (const [file, ms] of slowest)
    console.log(`${String(Math.round(ms / 1000)).padStart(5)} s in the tests of ${file}`);
};

const tallyOf = outcomes =>
  ['passed', 'failed', 'skipped']
    .map(state => `${outcomes.filter(outcome => outcome.state === state).length} ${state}`)
    .join(', ');

const printStage = ({name, outcomes, seconds}) => {
  const notPassed = outcomes.filter(({state}) => state !== 'passed');
  const verdict = notPassed.some(({state}) => state === 'failed') ? 'FAILED' : 'ok';
  console.log(`${name.padEnd(10)}${verdict.padEnd(8)}${outcomes.length} in ${seconds} s`);
  for (const outcome of notPassed) console.log(`  ${outcome.state}: ${outcome.name}`);
};

const asked = process.argv.slice(2);
const known = Object.keys(STAGES);
const unknown = asked.find(name => !known.includes(name));
if (unknown) {
  console.error(`There is no stage "${unknown}"; choose from ${known.join(', ')}`);
  process.exit(1);
}

// Exiting, unlike dying of the signal, stops the running stages and their PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const stages = await runLanes(asked.length ? asked : known);
const outcomes = stages.flatMap(stage => stage.outcomes);
console.log();
printSlowest(outcomes);
console.log();
stages.forEach(printStage);
console.log(`\n${tallyOf(outcomes)}`);
process.exitCode = outcomes.some(({state}) => state === 'failed') ? 1 : 0;
