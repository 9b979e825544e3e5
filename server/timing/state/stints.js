import {COMPOUNDS} from '../../../core/schemas/live.js';
import {sum} from '../maths.js';
import {countOf, entriesOf, textOf} from '../values.js';

// The lengths of runs are seldom further out than this.
const NEAR_LAPS = 2;

/** A run whose first message was missed has a length and no compound. */
const runsOf = sent =>
  entriesOf(sent)
    .filter(([, run]) => textOf(run?.Compound) || countOf(run?.TotalLaps))
    .map(([key, run]) => ({
      isFirst: key === '0',
      compound: COMPOUNDS.find(name => name === textOf(run.Compound)?.toLowerCase()) ?? null,
      startAge: countOf(run.StartLaps) ?? 0,
      length: Math.max(0, countOf(run.TotalLaps) - countOf(run.StartLaps)),
      notChanged: countOf(run.TyresNotChanged) === 1,
    }));

/** The feed marks every new run as unchanged at first, and does not always take that back. */
const isSameSet = (run, before) =>
  run.notChanged &&
  (run.compound === null ||
    (run.compound === before.compound && run.startAge >= before.startAge + before.length));

const nearest = (laps, lap) =>
  laps.toSorted((a, b) => Math.abs(a - lap) - Math.abs(b - lap) || b - a)[0];

const distance = (laps, lap) => Math.abs(nearest(laps, lap) - lap);

/** A set with no laps and no stop of its own was changed again before the car set off. */
const withoutUnused = (runs, {outLaps, unseenLaps}) => {
  // The feed has been known to wipe every length, and a stop that was not seen may then explain it.
  if (unseenLaps.length > 0 && runs[1]?.length === 0) return runs;
  const spare = runs.length - 1 - outLaps.length;
  const from = runs.findIndex((run, index) => run.length > 0 || index >= spare);
  return [{...runs[from], isFirst: runs[0].isFirst}, ...runs.slice(from + 1)];
};

/** Where the list begins with a later run, its lengths are counted back from now. */
const firstLapOf = (runs, {outLaps, lastLap}) => {
  if (runs[0].isFirst) return 1;
  const expected = Math.max(1, lastLap + 1 - sum(runs.map(run => run.length)));
  const choices = outLaps.slice(0, Math.max(0, outLaps.length - runs.length + 1));
  return distance(choices, expected) <= NEAR_LAPS ? nearest(choices, expected) : expected;
};

/**
 * The lap on which a run began, which can only be an out-lap or a lap whose start was not seen.
 * Undefined for a run that was never driven: the feed lists some that have no stop.
 */
const lapOfRun = (run, {expected, isSure, runsLeft, outLaps, unseenLaps}) => {
  const spare = outLaps.length - runsLeft;
  if (spare >= 0) {
    // Each of the runs still to come needs an out-lap of its own.
    const seen = outLaps.slice(0, spare + 1);
    const wasUnseen = distance(unseenLaps, expected) + NEAR_LAPS < distance(seen, expected);
    return nearest(isSure && wasUnseen ? unseenLaps : seen, expected);
  }
  const choices = [...outLaps, ...unseenLaps];
  const nextFitsBetter =
    runsLeft > 1 &&
    ((isSure && run.length === 0) || unseenLaps.length === 0) &&
    distance(choices, expected + run.length) <= distance(choices, expected);
  return nextFitsBetter ? undefined : nearest(choices, expected);
};

/** Gives each run its `fromLap`. Their lengths skip untimed laps, so they only choose among laps. */
const placeRuns = (runs, laps) => {
  const placed = [{...runs[0], fromLap: firstLapOf(runs, laps)}];
  let length = runs[0].length;
  runs.slice(1).forEach((run, index, rest) => {
    const after = placed.at(-1).fromLap;
    const fromLap = lapOfRun(run, {
      expected: after + Math.max(1, length),
      isSure: length > 0,
      runsLeft: rest.length - index,
      outLaps: laps.outLaps.filter(lap => lap > after),
      unseenLaps: laps.unseenLaps.filter(lap => lap > after),
    });
    if (fromLap) placed.push({...run, fromLap});
    length = run.length + (fromLap ? 0 : length);
  });
  return placed;
};

/**
 * One car's sets of tyres, the one it is on included, from the feed's list of runs as it now stands:
 * the feed rewrites that list as it corrects itself. A set `isPending` while the feed has yet to
 * name it, which in a race can take several laps. `laps` is `{outLaps, unseenLaps, lastLap, currentLap}`.
 */
export const stintsOf = (sent, laps, {isRace} = {}) => {
  const listed = runsOf(sent);
  if (listed.length === 0) return [];
  const placed = placeRuns(withoutUnused(listed, laps), laps);
  const isPending = run =>
    run.compound === null && (run.fromLap > laps.lastLap || (isRace && run === placed.at(-1)));
  return placed
    .filter(run => run.fromLap <= laps.currentLap)
    .filter((run, index, runs) => index === 0 || isPending(run) || !isSameSet(run, runs[index - 1]))
    .map(run => {
      const {compound, fromLap, startAge} = run;
      return {compound, fromLap, startAge, isPending: isPending(run)};
    });
};
