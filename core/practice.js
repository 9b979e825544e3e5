/* What a practice session's laps were for, from `describeLaps` in pace.js. */
import {bestLap} from './laps.js';
import {greenLaps, meanTime} from './pace.js';

export const FEWEST_IN_LONG_RUN = 5;
// A long run's laps lie within this share of its quickest, though a few may be spoiled by traffic.
const STEADY_SHARE = 1.04;
const MOST_SPOILED_SHARE = 0.25;
// Slower laps than this, against the session's best, are for cooling down or measuring.
const AT_PACE_SHARE = 1.15;
const WET_TYRES = ['intermediate', 'wet'];

/** A driver's green laps in unbroken rows, from the pit exit or a flag to the next. */
const outingsOf = laps => {
  const outings = [];
  for (const lap of greenLaps(laps)) {
    const before = outings.at(-1)?.at(-1);
    if (before?.lap !== lap.lap - 1 || before.stint !== lap.stint) outings.push([]);
    outings.at(-1).push(lap);
  }
  return outings;
};

/** The laps at the pace of `base`, in rows that no more than one lap at a time interrupts. */
const steadyRows = (outing, base) => {
  const rows = [];
  for (const lap of outing) {
    if (lap.timeMs < base.timeMs || lap.timeMs > base.timeMs * STEADY_SHARE) continue;
    if (!(lap.lap - rows.at(-1)?.at(-1).lap <= 2)) rows.push([]);
    rows.at(-1).push(lap);
  }
  return rows;
};

// Flying laps with a cool-down lap after each are as steady, but far more of their row is spoiled.
const isLongRun = row =>
  row.length >= FEWEST_IN_LONG_RUN &&
  1 - row.length / (row.at(-1).lap - row[0].lap + 1) <= MOST_SPOILED_SHARE;

const longRunIn = outing =>
  outing
    .flatMap(base => steadyRows(outing, base))
    .filter(isLongRun)
    .sort((a, b) => b.length - a.length || meanTime(a) - meanTime(b))[0];

const paceLimitOf = drivers => bestLap(drivers.flatMap(({laps}) => laps))?.timeMs * AT_PACE_SHARE;

/** Race simulations, quickest first: `[{driverId, stint, laps, meanMs}]`, without spoiled laps. */
export const longRuns = drivers => {
  const limitMs = paceLimitOf(drivers);
  return drivers
    .flatMap(({driverId, laps: own}) =>
      outingsOf(own)
        .map(longRunIn)
        .filter(Boolean)
        .map(laps => ({driverId, stint: laps[0].stint, laps, meanMs: meanTime(laps)})),
    )
    .filter(({stint, meanMs}) => meanMs <= limitMs || WET_TYRES.includes(stint?.compound))
    .sort((a, b) => a.meanMs - b.meanMs);
};

/** The laps that were pushed: those near the best of their outing, and at the session's pace. */
export const pushedLaps = drivers => {
  const limitMs = paceLimitOf(drivers);
  return drivers
    .flatMap(({laps}) => outingsOf(laps))
    .flatMap(outing => {
      const nearMs = Math.min(...outing.map(lap => lap.timeMs)) * STEADY_SHARE;
      return outing.filter(lap => !lap.deleted && lap.timeMs <= Math.min(limitMs, nearMs));
    });
};
