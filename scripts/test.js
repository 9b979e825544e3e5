/* Runs the stages named on the command line, or all of them, and counts their tests. */
import {STAGES} from './test/stages.js';

const MINUTE_MS = 60_000;

const runStage = async name => {
  const {title, minutes, run} = STAGES[name];
  console.log(`\n=== ${name}: ${title}\n`);
  const startedAt = Date.now();
  const outcomes = await run(AbortSignal.timeout(minutes * MINUTE_MS)).catch(error => [
    {
      state: 'failed',
      name: error.name === 'TimeoutError' ? `Stopped after ${minutes} minutes` : error.message,
    },
  ]);
  return {name, outcomes, seconds: Math.round((Date.now() - startedAt) / 1000)};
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

// Exiting, unlike dying of the signal, stops the running stage and its PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const stages = [];
for (const name of asked.length ? asked : known) stages.push(await runStage(name));

const outcomes = stages.flatMap(stage => stage.outcomes);
console.log();
stages.forEach(printStage);
console.log(`\n${tallyOf(outcomes)}`);
process.exitCode = outcomes.some(({state}) => state === 'failed') ? 1 : 0;
