import {sum} from '../maths.js';
import {isTimed} from './car.js';

// The feed's gap is to the millisecond, but may be a lap old or belong to another pair of cars.
const FEED_ARRIVES_WITHIN_MS = 500;
const FEED_AGREES_WITHIN_MS = 1000;
const LONGEST_MINI_SECTOR_MS = 10_000;
const JUST_PASSED_MS = 1000;

/** The last crossing that counts: gaps stay as they were at the flag. */
const lastOf = car => (car.finishedOn ?? car.way).passed;

const differenceAt = (passed, car, ahead) => car.way.timeAt(passed) - ahead.way.timeAt(passed);

/** The latest crossing, within a lap, that a car made at least `leastMs` after the one ahead. */
const commonCrossing = (car, ahead, count, leastMs) => {
  if (!isTimed(car) || !isTimed(ahead) || lastOf(car) === null || lastOf(ahead) === null)
    return null;
  const latest = Math.min(lastOf(car), lastOf(ahead));
  for (let passed = latest; passed >= latest - count; passed--) {
    if (differenceAt(passed, car, ahead) >= leastMs) return passed;
  }
  return null;
};

/** The gap at the latest common crossing, which is negative if the car was in front there. */
const gapOf = (car, ahead, fed, count) => {
  const passed = commonCrossing(car, ahead, count, -Infinity);
  if (passed === null) return fed.ms;
  const timedMs = differenceAt(passed, car, ahead);
  if (fed.ms === null || fed.at < car.way.timeAt(passed) - FEED_ARRIVES_WITHIN_MS) return timedMs;
  // After the flag the feed's figure may hold a penalty, as its order does.
  if (car.finishedOn) return fed.ms;
  return timedMs >= 0 && Math.abs(fed.ms - timedMs) < FEED_AGREES_WITHIN_MS ? fed.ms : timedMs;
};

/** How long ago the car ahead made the crossing that an overtaken car has yet to make. */
const overdueMs = (car, ahead, t) => {
  const until = Math.min(t, ahead.way.passedAt + LONGEST_MINI_SECTOR_MS);
  return Math.max(0, until - ahead.way.timeAt(lastOf(car) + 1) || 0);
};

/**
 * A car that was in front at the latest common crossing has since been overtaken, in the pits or on
 * the track. It is then as far behind as it is overdue.
 */
const gapsOf = (car, {leader, ahead, aheadMs}, {t, count}) => {
  const intervalMs = gapOf(car, ahead, car.fedInterval, count);
  if (!(intervalMs < 0)) return [intervalMs, gapOf(car, leader, car.fedGap, count)];
  const behindMs =
    lastOf(ahead) > lastOf(car) ? overdueMs(car, ahead, t) : Math.min(-intervalMs, JUST_PASSED_MS);
  return [behindMs, aheadMs === null ? null : aheadMs + behindMs];
};

const lapsDown = (car, leader, count) => {
  if (!isTimed(car) || !isTimed(leader)) return car.fedGap.laps;
  if (car.finishedOn) return Math.max(0, leader.laps - car.laps);
  const leaderWasFirst = leader.way.passedAt <= car.way.passedAt;
  const behind = leader.way.passed - car.way.passed - (leaderWasFirst ? 0 : 1);
  return Math.max(0, Math.floor(behind / count));
};

/** The most rows that can be picked, in order, with gaps to the leader that never fall. */
const longestRising = rows => {
  const chains = [];
  for (const row of rows) {
    const length =
      chains.findLastIndex(chain => chain.at(-1).gapToLeaderMs <= row.gapToLeaderMs) + 1;
    if (row.gapToLeaderMs >= 0) chains[length] = [...(chains[length - 1] ?? []), row];
  }
  return chains.at(-1);
};

/** Puts rows between the gaps of their neighbours, in proportion to their intervals. */
const spread = (rows, fromMs, next) => {
  const intervals = [...rows, next].map(row => Math.max(1, row?.gapToAheadMs ?? 0));
  const scale = next ? Math.min(1, (next.gapToLeaderMs - fromMs) / sum(intervals)) : 1;
  rows.forEach((row, index) => {
    row.gapToLeaderMs = fromMs + Math.round(sum(intervals.slice(0, index + 1)) * scale);
  });
};

/** Gaps taken at different crossings run against the order for a moment, as around a stop. */
const keepInOrder = rows => {
  if (!rows.some((row, index) => row.gapToLeaderMs < rows[index - 1]?.gapToLeaderMs)) return;
  let from = 0;
  for (const next of [...longestRising(rows).slice(1), null]) {
    const to = next ? rows.indexOf(next) : rows.length;
    if (to > from + 1) spread(rows.slice(from + 1, to), rows[from].gapToLeaderMs, next);
    from = to;
  }
};

/** Fills in the gaps of a race, given its cars and their rows in order. Cars that are out have none. */
export const addRaceGaps = (cars, rows, now) => {
  let front = null;
  rows.forEach((row, index) => {
    const car = cars[index];
    if (row.state !== 'notStarted') row.lapsDown = lapsDown(car, cars[0], now.count);
    if (row.state !== 'running' && row.state !== 'finished') return;
    [row.gapToAheadMs, row.gapToLeaderMs] = front ? gapsOf(car, front, now) : [null, 0];
    front = {leader: front?.leader ?? car, ahead: car, aheadMs: row.gapToLeaderMs};
  });
  keepInOrder(rows.filter(row => row.gapToLeaderMs !== null));
};

const bestLapGap = (car, other) => {
  const isComparable = car.bestLapMs && other?.bestLapMs && car.bestLapPart === other.bestLapPart;
  return isComparable ? Math.max(0, car.bestLapMs - other.bestLapMs) : null;
};

/** Outside races, gaps are between best laps of the same part. */
export const addBestLapGaps = (cars, rows) =>
  rows.forEach((row, index) => {
    row.gapToAheadMs = bestLapGap(cars[index], cars[index - 1]);
    row.gapToLeaderMs = bestLapGap(cars[index], cars[0]);
  });
