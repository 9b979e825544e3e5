/* The qualifying duel. Every delta is A − B, so a negative one means that A gains. */
import {bestLap, inSegment, lapsOf, Q_SEGMENTS, SECTOR_FIELDS} from './laps.js';

const deltaOf = (a, b, field) => (a?.[field] && b?.[field] ? a[field] - b[field] : null);

const fasterOf = (a, b, deltaMs) => {
  if (!deltaMs) return null;
  const [side, lap] = deltaMs < 0 ? ['a', a] : ['b', b];
  return lap.deleted ? null : side;
};

/**
 * Two laps side by side; either may be null. `faster` is 'a', 'b' or null, and never the side of a
 * deleted lap. `cumulativeMs` is the gap at the start and after each sector.
 */
export const compareLaps = (a, b) => {
  const [first, second, third] = SECTOR_FIELDS.map(field => deltaOf(a, b, field));
  const gapMs = deltaOf(a, b, 'timeMs');
  return {
    a,
    b,
    sectors: [first, second, third].map(deltaMs => ({deltaMs, faster: fasterOf(a, b, deltaMs)})),
    cumulativeMs: [0, first, first === null || second === null ? null : first + second, gapMs],
    gapMs,
    faster: fasterOf(a, b, gapMs),
  };
};

// Warm-up and cool-down laps are far slower than this share of a driver's best in the segment.
const ATTEMPT_SHARE = 1.07;

/** A driver's laps of one segment: attempts at a time, and the other laps that have a time. */
const splitByEffort = laps => {
  const best = bestLap(laps);
  const timed = laps.filter(lap => lap.timeMs !== null);
  const limitMs = (best?.timeMs ?? Math.min(...timed.map(lap => lap.timeMs))) * ATTEMPT_SHARE;
  const isAttempt = lap => lap === best || (lap.timeMs <= limitMs && !lap.pitIn && !lap.pitOut);
  return {attempts: timed.filter(isAttempt), others: timed.filter(lap => !isAttempt(lap))};
};

const sideBySide = (lapsA, lapsB, labels) =>
  Array.from({length: Math.max(lapsA.length, lapsB.length)}, (_, index) => ({
    ...labels,
    ...compareLaps(lapsA[index] ?? null, lapsB[index] ?? null),
  }));

const pairsIn = (segment, lapsA, lapsB) => {
  const [a, b] = [lapsA, lapsB].map(laps => splitByEffort(inSegment(laps, segment)));
  return [
    ...sideBySide(a.attempts, b.attempts, {segment, attempt: true}),
    ...sideBySide(a.others, b.others, {segment, attempt: false}),
  ];
};

/**
 * Two drivers over 'Q1', 'Q2', 'Q3' or, for null, all laps. `best` compares their best counting
 * laps, and its `gapMs` is the total gap. `pairs` holds every timed lap, segment by segment: first
 * attempt against first attempt and so on, then the slow laps with `attempt` false.
 */
export const duelOf = (laps, {driverA, driverB, segment = null}) => {
  const [lapsA, lapsB] = [driverA, driverB].map(id => lapsOf(inSegment(laps, segment), id));
  return {
    best: compareLaps(bestLap(lapsA), bestLap(lapsB)),
    pairs: Q_SEGMENTS.flatMap(each => pairsIn(each, lapsA, lapsB)),
  };
};

/** Whether two drivers have set a time. */
export const canDuel = laps =>
  new Set(laps.filter(lap => lap.timeMs !== null).map(lap => lap.driverId)).size >= 2;
