/*
 * A race's gaps. Each car is timed against one just ahead, where the times are freshest, and its gap
 * to the leader is the sum of those. An interval is the difference of two gaps, so the two agree.
 */
import {sum} from '../maths.js';
import {LONGEST_LAP_MS} from '../state/carLaps.js';
import {isTimed} from './car.js';
import {keepInOrder} from './inOrder.js';

// The feed's gap is to the millisecond, but may be a lap old or belong to another pair of cars.
const FEED_ARRIVES_WITHIN_MS = 500;
const FEED_AGREES_WITHIN_MS = 500;
const LONGEST_MINI_SECTOR_MS = 10_000;
const JUST_PASSED_MS = 1000;
const STEADY_WITHIN_MS = 500;
const VOTES = 3;
const VOTES_AGREE_WITHIN_MS = 1500;

const hasFinished = car => car.state === 'finished';

/** The last crossing that counts: gaps stay as they were at the flag. */
const lastOf = car => (hasFinished(car) ? car.linePassed : car.way.passed);

const differenceAt = (passed, car, ahead) => car.way.timeAt(passed) - ahead.way.timeAt(passed);

/** The latest crossing, within a lap, that both cars were seen to make. */
const commonCrossing = (car, ahead, count) => {
  if (!isTimed(car) || !isTimed(ahead) || lastOf(car) === null || lastOf(ahead) === null) {
    return null;
  }
  const latest = Math.min(lastOf(car), lastOf(ahead));
  for (let passed = latest; passed >= latest - count; passed--) {
    if (!Number.isNaN(differenceAt(passed, car, ahead))) return passed;
  }
  return null;
};

/** The interval at a crossing, which is negative if the car was in front there. */
const intervalAt = (passed, car, ahead) => {
  const timedMs = differenceAt(passed, car, ahead);
  const fed = car.facts.interval;
  const isFresh = fed.ms !== null && fed.at >= car.way.timeAt(passed) - FEED_ARRIVES_WITHIN_MS;
  const agrees = timedMs >= 0 && Math.abs(fed.ms - timedMs) < FEED_AGREES_WITHIN_MS;
  return isFresh && agrees ? fed.ms : timedMs;
};

/** How long ago the car ahead made the crossing that an overtaken car has yet to make. */
const overdueMs = (car, ahead, t) => {
  const until = Math.min(t, ahead.way.passedAt + LONGEST_MINI_SECTOR_MS);
  return Math.max(0, until - ahead.way.timeAt(lastOf(car) + 1) || 0);
};

/** Whether a car's gap may have grown by a stop since it made a crossing. */
const hasPittedSince = (car, passed) =>
  lastOf(car) > passed && (car.facts.inPit || car.facts.pitAt > car.way.timeAt(passed));

/**
 * A car's gap to the leader at its last crossing, by way of the nearest cars ahead that were there
 * first and have lost no time since. Where the nearest makes the gap jump, the others may outvote
 * it, so that one misreported crossing does not move every car behind. Null if nothing says.
 */
const gapByWayOf = (car, fronts) => {
  const passed = isTimed(car) ? lastOf(car) : null;
  if (passed === null) return null;
  const votes = [];
  for (let index = fronts.length - 1; index >= 0 && votes.length < VOTES; index--) {
    const {car: front, gapMs, isSound} = fronts[index];
    const isLastResort = index === 0 && votes.length === 0;
    if (!isSound || !isTimed(front) || (hasPittedSince(front, passed) && !isLastResort)) continue;
    const isNext = index === fronts.length - 1;
    const behindMs = (isNext ? intervalAt : differenceAt)(passed, car, front);
    if (!(behindMs >= 0)) continue;
    votes.push(gapMs + behindMs);
    if (Math.abs(votes[0] - car.gapMs) < STEADY_WITHIN_MS) break;
  }
  if (votes.length < VOTES) return votes[0] ?? null;
  const middle = sum(votes) - Math.min(...votes) - Math.max(...votes);
  return Math.abs(votes[0] - middle) < VOTES_AGREE_WITHIN_MS ? votes[0] : middle;
};

const plus = (a, b) => (a === null || b === null ? null : a + b);

/**
 * `{intervalMs, gapMs, isSound}` for a car on the road, given the same of the cars ahead. Only a gap
 * that was timed is sound enough to time others by.
 */
const measure = (car, fronts, {t, count}) => {
  const {car: ahead, gapMs: aheadMs} = fronts.at(-1);
  const {gap, interval} = car.facts;
  const passed = commonCrossing(car, ahead, count);
  const timedMs = passed === null ? interval.ms : intervalAt(passed, car, ahead);
  // It was in front there and has been passed since, so it is as far behind as it is overdue.
  if (timedMs < 0 && lastOf(ahead) > lastOf(car)) {
    // Out of the pit lane it loses no more, though the mini-sectors that it passed there come late.
    const hasRejoined = !car.facts.inPit && car.facts.pitAt > car.way.passedAt;
    const heldMs = hasRejoined ? Math.max(JUST_PASSED_MS, car.gapMs - aheadMs || 0) : Infinity;
    const intervalMs = Math.min(heldMs, overdueMs(car, ahead, t));
    return {intervalMs, gapMs: plus(aheadMs, intervalMs), isSound: false};
  }
  const intervalMs = timedMs < 0 ? Math.min(-timedMs, JUST_PASSED_MS) : timedMs;
  const gapMs = gapByWayOf(car, fronts);
  if (gapMs !== null) return {intervalMs, gapMs, isSound: true};
  const summedMs = plus(aheadMs, intervalMs);
  return {
    intervalMs,
    gapMs: (passed === null ? gap.ms : null) ?? summedMs ?? gap.ms,
    isSound: false,
  };
};

/** After the flag the feed's figures are official, and may hold a penalty as its order does. */
const officialGapOf = ({facts}, above) => {
  const isFinal = ({ms, at}) => ms !== null && at >= facts.lineAt - FEED_ARRIVES_WITHIN_MS;
  if (isFinal(facts.gap)) return facts.gap.ms;
  return isFinal(facts.interval) ? plus(above.gapToLeaderMs, facts.interval.ms) : null;
};

const lapsDown = (car, leader, count) => {
  if (!isTimed(car) || !isTimed(leader)) {
    return Math.max(
      car.facts.gap.laps,
      car.facts.laps ? leader.facts.laps - car.facts.laps - 1 : 0,
    );
  }
  if (hasFinished(car)) return Math.max(0, leader.facts.laps - car.facts.laps);
  const leaderWasFirst = hasFinished(leader) || leader.way.passedAt <= car.way.passedAt;
  const behind = leader.way.passed - car.way.passed - (leaderWasFirst ? 0 : 1);
  const laps = Math.max(0, Math.floor(behind / count));
  return hasFinished(leader) ? Math.min(laps, leader.facts.laps - car.facts.laps) : laps;
};

/** Fills in the gaps of a race, given its cars and their rows in order. Cars that are out have none. */
export const addRaceGaps = (cars, rows, now) => {
  const fronts = [];
  const running = [];
  rows.forEach((row, index) => {
    const car = cars[index];
    if (row.state !== 'notStarted') row.lapsDown = Math.max(0, lapsDown(car, cars[0], now.count));
    if (row.state !== 'running' && row.state !== 'finished') return;
    const above = running.at(-1);
    const {intervalMs, gapMs, isSound} = above
      ? measure(car, fronts, now)
      : {intervalMs: null, gapMs: 0, isSound: true};
    row.gapToAheadMs = intervalMs;
    row.gapToLeaderMs = (above && hasFinished(car) ? officialGapOf(car, above) : null) ?? gapMs;
    // A car that unlapped itself under a red flag made its crossings the whole wait later.
    if (row.lapsDown === 0 && gapMs > LONGEST_LAP_MS) row.gapToLeaderMs = row.gapToAheadMs = null;
    car.gapMs = gapMs ?? NaN;
    fronts.push({car, gapMs, isSound});
    running.push(row);
  });
  keepInOrder(running.filter(row => row.gapToLeaderMs !== null));
  running.forEach((row, index) => {
    const aheadMs = running[index - 1]?.gapToLeaderMs ?? null;
    if (aheadMs !== null && row.gapToLeaderMs !== null)
      row.gapToAheadMs = row.gapToLeaderMs - aheadMs;
  });
};

const bestLapGap = (best, other) => {
  const isComparable = best?.timeMs && other?.timeMs && best.qSegment === other.qSegment;
  return isComparable ? Math.max(0, best.timeMs - other.timeMs) : null;
};

/** Outside races, gaps are between best laps of the same part. */
export const addBestLapGaps = (bests, rows) =>
  rows.forEach((row, index) => {
    row.gapToAheadMs = bestLapGap(bests[index], bests[index - 1]);
    row.gapToLeaderMs = bestLapGap(bests[index], bests[0]);
  });
