import {COMPOUNDS} from '../../../core/schemas/live.js';
import {sum} from '../maths.js';
import {countOf, entriesOf, textOf} from '../values.js';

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
  (run.compound === null ||
    (run.compound === before.compound && run.startAge >= before.startAge + before.length));

/** The laps on which new tyres can have begun, the one now being driven included. */
const outLapsOf = laps => {
  const done = laps.filter(({lap, pitOut}) => pitOut && lap > 1).map(({lap}) => lap);
  return laps.at(-1).pitIn ? [...done, laps.at(-1).lap + 1] : done;
};

const nearest = (laps, lap) =>
  laps.toSorted((a, b) => Math.abs(a - lap) - Math.abs(b - lap) || b - a)[0];

/**
 * The lap on which each run began. Their lengths skip untimed laps and are sometimes far out, so
 * they only choose among the car's out-laps, and stand alone for laps that were not seen.
 */
const firstLapsOf = (runs, laps, outLaps) => {
  const seenFrom = laps.find(({endedAt}) => endedAt)?.lap ?? Infinity;
  const lastLap = laps.at(-1).lap;
  const total = sum(runs.map(run => run.length));
  const firstLaps = [runs[0].isFirst ? 1 : Math.max(1, lastLap + 1 - total)];
  for (let index = 1; index < runs.length; index++) {
    const expected = firstLaps.at(-1) + Math.max(1, runs[index - 1].length);
    const later = outLaps.filter(lap => lap > firstLaps.at(-1));
    const runsLeft = runs.length - index;
    const wasUnseen = expected <= seenFrom && later.filter(lap => lap <= lastLap).length < runsLeft;
    // Each of the runs still to come needs an out-lap of its own.
    const choices = wasUnseen ? [] : later.slice(0, Math.max(0, later.length - runsLeft) + 1);
    firstLaps.push(nearest(choices, expected) ?? expected);
  }
  return firstLaps;
};

/** In a race, a set with no laps and no stop of its own was changed again before it was driven. */
const withoutUndriven = (runs, outLaps) => {
  if (runs.length <= outLaps.length + 1) return runs;
  const [first, ...rest] = runs.filter(run => run.length > 0 || run === runs.at(-1));
  return [{...first, isFirst: runs[0].isFirst}, ...rest];
};

/**
 * One car's stints, a set of tyres each, from the feed's list of runs as it now stands: the feed
 * rewrites that list as it corrects itself.
 */
export const stintsOf = (sent, laps, {race}) => {
  const listed = runsOf(sent);
  if (listed.length === 0 || laps.length === 0) return [];
  const outLaps = outLapsOf(laps);
  const runs = race ? withoutUndriven(listed, outLaps) : listed;
  const lastLap = laps.at(-1).lap;
  return firstLapsOf(runs, laps, outLaps)
    .map((fromLap, index) => ({...runs[index], fromLap}))
    .filter((run, index) => run.fromLap <= lastLap && !(index && isSameSet(run, runs[index - 1])))
    .map(({compound, fromLap, startAge}, index, sets) => {
      const toLap = index + 1 < sets.length ? sets[index + 1].fromLap - 1 : lastLap;
      return {compound, fromLap, toLap, startAge};
    });
};
