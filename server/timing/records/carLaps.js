import {Q_SEGMENTS} from '../../../core/laps.js';
import {isRace} from '../../../core/sessions.js';
import {deletedLaps} from './bestLaps.js';
import {completeTimes, crossingOf} from './lapTimes.js';

const LONGEST_LAP_MS = 300_000;

const UNSEEN_LAP = {
  s1Ms: null,
  s2Ms: null,
  s3Ms: null,
  position: null,
  pitIn: false,
  pitOut: false,
  endedAt: null,
  crossedAt: null,
  leftPitAt: null,
  visit: null,
};

const wasSeen = ({times, countedAt, leftPitAt, visit}) =>
  Boolean(countedAt || leftPitAt || visit?.inAt || Object.values(times).some(Boolean));

const beganInPit = (entry, before, {type, startT}) => {
  if (entry.lap > 1) return entry.leftPitAt !== null || Boolean(before?.pitIn);
  return !isRace(type) || (startT !== null && entry.leftPitAt > startT);
};

const lapOf = (entry, before, session) => {
  const race = isRace(session.type);
  const pitIn = entry.visit !== null;
  const pitOut = beganInPit(entry, before, session);
  const mayIncludeGarage = !race && (pitIn || pitOut || entry.times.timeMs > LONGEST_LAP_MS);
  const times = completeTimes(entry.times, {before, mayIncludeGarage});
  // Outside races, the count after an in-lap rises only when the car goes out again.
  const countedAt = pitIn && !race ? null : entry.countedAt;
  const crossedAt = crossingOf({arrivals: entry.arrivals, countedAt}, times, before);
  return {
    lap: entry.lap,
    ...times,
    qSegment: Q_SEGMENTS[(entry.part ?? session.firstPart) - 1] ?? null,
    position: race ? entry.position : null,
    pitIn,
    pitOut,
    endedAt: crossedAt ?? entry.visit?.inAt ?? null,
    crossedAt,
    leftPitAt: pitOut ? (entry.leftPitAt ?? before?.visit?.outAt ?? null) : null,
    visit: entry.visit,
  };
};

/** A best lap set before the recording began, or in a gap in it, is known by time and number. */
const withUnseenBests = (laps, bests) => {
  const byNumber = new Map(laps.map(lap => [lap.lap, lap]));
  // A segment's best carries the number of an earlier, quicker lap, so the quickest goes first.
  for (const best of bests.toSorted((a, b) => a.timeMs - b.timeMs)) {
    const isListed = laps.some(lap => lap.timeMs === best.timeMs && lap.qSegment === best.qSegment);
    const known = byNumber.get(best.lap);
    if (best.timeMs && best.lap && !isListed && !known?.timeMs) {
      byNumber.set(best.lap, {...UNSEEN_LAP, ...known, ...best});
    }
  }
  return [...byNumber.values()].sort((a, b) => a.lap - b.lap);
};

/**
 * One car's laps so far. Beside a Lap's fields, each has `crossedAt`, `leftPitAt` and its pit
 * `visit`. As in official lap counts, an unfinished lap is left out of a race and kept elsewhere.
 */
export const carLaps = (log, session) => {
  const isEnded = entry =>
    entry.lap < log.currentLap || (!isRace(session.type) && (entry.visit || session.isOver));
  const seen = [];
  for (const entry of log.entries().filter(isEnded)) {
    const before = seen.at(-1)?.lap === entry.lap - 1 ? seen.at(-1) : null;
    if (wasSeen(entry) || before?.endedAt) seen.push(lapOf(entry, before, session));
  }
  const laps = withUnseenBests(seen, session.bests);
  const deleted = deletedLaps(laps, session);
  for (const lap of laps) lap.deleted = deleted.has(lap);
  return laps;
};
