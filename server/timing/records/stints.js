import {COMPOUNDS} from '../../../core/schemas/live.js';
import {countOf, entriesOf, textOf} from './values.js';

// The feed's tyre ages skip laps that were not timed, so they put a change a lap or two out.
const MAX_SLIP_LAPS = 2;

const runsOf = sent =>
  entriesOf(sent)
    .filter(([, run]) => textOf(run?.Compound))
    .map(([key, run]) => ({
      isFirst: key === '0',
      compound: COMPOUNDS.find(compound => compound === run.Compound.toLowerCase()) ?? null,
      startAge: countOf(run.StartLaps) ?? 0,
      length: Math.max(0, countOf(run.TotalLaps) - countOf(run.StartLaps)),
      notChanged: countOf(run.TyresNotChanged) === 1,
    }));

/** The feed marks every new run as unchanged at first, and does not always take that back. */
const isSameSet = (run, before) =>
  run.notChanged &&
  (run.compound === null || (run.compound === before.compound && run.startAge > before.startAge));

const nearestOutLap = (laps, expected, after) => {
  const slip = lap => Math.abs(lap - expected);
  const near = laps.filter(({lap, pitOut}) => pitOut && lap > after && slip(lap) <= MAX_SLIP_LAPS);
  return near.map(({lap}) => lap).sort((a, b) => slip(a) - slip(b) || b - a)[0] ?? expected;
};

/**
 * One car's stints, a set of tyres each, from the feed's list as it now stands: the feed rewrites
 * that list as it corrects itself. It gives lengths, and the car's out-laps pin them to laps.
 */
export const stintsOf = (sent, laps, {race}) => {
  const lastLap = laps.at(-1)?.lap ?? 0;
  const runs = runsOf(sent);
  const total = runs.reduce((sum, run) => sum + run.length, 0);
  // In a race, a set with no laps was changed again on the grid or under a red flag.
  const driven = runs.filter(run => !race || run.length > 0 || run === runs.at(-1));

  const stints = [];
  let expected = runs[0]?.isFirst ? 1 : lastLap + 1 - total;
  let fromLap = 0;
  for (const run of driven) {
    fromLap =
      expected === 1 && !fromLap
        ? 1
        : Math.max(fromLap + 1, nearestOutLap(laps, expected, fromLap));
    expected = fromLap + run.length;
    const before = stints.at(-1);
    if (fromLap > lastLap || (before && isSameSet(run, before))) continue;
    if (before) before.toLap = fromLap - 1;
    stints.push({compound: run.compound, fromLap, toLap: lastLap, startAge: run.startAge});
  }
  return stints;
};
