// The feed's interval is to the millisecond, but may be a lap old or belong to another pair of cars.
const FEED_ARRIVES_WITHIN_MS = 500;
const FEED_AGREES_WITHIN_MS = 1000;
const LONGEST_MINI_SECTOR_MS = 10_000;

/** The last crossing that counts: gaps stay as they were at the flag. */
const lastOf = car => car.finishedOn?.passed ?? car.way.passed;

const isTimed = car => car.countsLaps && car.way.passed !== null;

/** The latest crossing at which both cars were seen, within a lap of the slower one. */
const commonCrossing = (car, ahead, count) => {
  if (!isTimed(car) || !isTimed(ahead)) return null;
  const latest = Math.min(lastOf(car), lastOf(ahead));
  for (let passed = latest; passed >= latest - count; passed--) {
    if (!Number.isNaN(car.way.timeAt(passed) - ahead.way.timeAt(passed))) return passed;
  }
  return null;
};

/** Negative for a car that has been overtaken since its last crossing. */
const intervalOf = (car, ahead, count) => {
  const feedMs = car.feedIntervalMs;
  const passed = commonCrossing(car, ahead, count);
  if (passed === null) return feedMs;
  const at = car.way.timeAt(passed);
  const timedMs = at - ahead.way.timeAt(passed);
  const isCurrent = feedMs !== null && car.feedIntervalAt >= at - FEED_ARRIVES_WITHIN_MS;
  // After the flag the feed's figure may hold a penalty, as its order does.
  const agrees = car.finishedOn || Math.abs(feedMs - timedMs) < FEED_AGREES_WITHIN_MS;
  return isCurrent && agrees && (timedMs >= 0 || car.finishedOn) ? feedMs : timedMs;
};

/** How long ago the car ahead made the crossing that an overtaken car has yet to make. */
const overdueMs = (car, ahead, t) => {
  const until = Math.min(t, ahead.way.passedAt + LONGEST_MINI_SECTOR_MS);
  return car.finishedOn ? 0 : Math.max(0, until - ahead.way.timeAt(car.way.passed + 1) || 0);
};

const lapsDown = (car, leader, count) => {
  if (!isTimed(car) || !isTimed(leader)) return car.feedLapsDown;
  if (car.finishedOn) return Math.max(0, leader.laps - car.laps);
  const leaderWasFirst = leader.way.passedAt <= car.way.passedAt;
  const behind = leader.way.passed - car.way.passed - (leaderWasFirst ? 0 : 1);
  return Math.max(0, Math.floor(behind / count));
};

/**
 * Fills in the gaps of a race, given its cars and their rows in order. The gap to the leader is the
 * sum of the intervals, so the two agree with each other and with the order.
 */
export const addRaceGaps = (cars, rows, {t, count}) => {
  let ahead = null;
  let timedMs = 0;
  let shownMs = 0;
  rows.forEach((row, index) => {
    const car = cars[index];
    if (row.state !== 'notStarted') row.lapsDown = lapsDown(car, cars[0], count);
    if (row.state !== 'running' && row.state !== 'finished') return;
    if (ahead) {
      const intervalMs = intervalOf(car, ahead, count);
      const isChained = intervalMs !== null && timedMs !== null;
      timedMs = isChained ? timedMs + intervalMs : car.feedGapMs;
      if (intervalMs < 0) row.gapToAheadMs = overdueMs(car, ahead, t);
      else row.gapToAheadMs = timedMs === null ? intervalMs : Math.max(0, timedMs - shownMs);
      shownMs += row.gapToAheadMs ?? 0;
    }
    row.gapToLeaderMs = timedMs === null ? null : shownMs;
    ahead = car;
  });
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
