/* How much of a session its laps cover. Each rule gives null for a session that is all there. */
import {sum} from './maths.js';

// The official count of laps outside races differs from timing's by a lap or so for each driver.
const WHOLE_SHARE = 0.9;

/** A recording that begins late still has each car's best lap, but only as a number and a time. */
const wasSeen = lap => lap.endedAt !== null || lap.s3Ms !== null;

const lastLaps = laps => {
  const lasts = new Map();
  for (const {driverId, lap} of laps) if (!(lasts.get(driverId) > lap)) lasts.set(driverId, lap);
  return [...lasts.values()];
};

/**
 * `{ranges: [[from, to]], total}`: the laps of a race that were seen for most of the cars that
 * drove them, out of the race's. `results` may be empty.
 */
export const raceCoverage = (laps, results) => {
  const lasts = lastLaps(laps);
  const total = Math.max(0, ...lasts, ...results.map(result => result.laps));
  const seenBy = Array(total + 1).fill(0);
  for (const lap of laps) if (wasSeen(lap)) seenBy[lap.lap]++;

  const ranges = [];
  for (let lap = 1; lap <= total; lap++) {
    if (2 * seenBy[lap] <= lasts.filter(last => last >= lap).length) continue;
    if (ranges.at(-1)?.[1] === lap - 1) ranges.at(-1)[1] = lap;
    else ranges.push([lap, lap]);
  }
  return sum(ranges.map(([from, to]) => to - from + 1)) === total ? null : {ranges, total};
};

/**
 * `{count, total, between: [from, to] | null}` for practice or qualifying, where each car has its
 * own lap numbers: how many of all the laps were seen, and when the first and last of them ended.
 */
export const timedCoverage = (laps, results) => {
  const count = laps.filter(wasSeen).length;
  const numbered = sum(lastLaps(laps));
  const official = sum(results.map(result => result.laps));
  if (laps.length === numbered && count >= WHOLE_SHARE * Math.max(numbered, official)) return null;
  const ends = laps.map(lap => lap.endedAt).filter(Boolean);
  const between = ends.length > 0 ? [Math.min(...ends), Math.max(...ends)] : null;
  return {count, total: Math.max(numbered, official), between};
};
