import {Q_SEGMENTS} from '../../../core/laps.js';
import {isRace} from '../../../core/sessions.js';
import {completeTimes, crossingOf} from './lapTimes.js';

/** A lap that takes longer than this holds a wait. */
export const LONGEST_LAP_MS = 300_000;
// By this much `Started` to a car's first crossing is longer than its official first lap.
const SIGNAL_LEAD_MS = 370;

const wasSeen = ({times, countedAt, leftPitAt, visit}) =>
  Boolean(countedAt || leftPitAt || visit?.inAt || Object.values(times).some(Boolean));

const beganInPit = (entry, before, {race, startT}) => {
  if (entry.lap > 1) return entry.leftPitAt !== null || Boolean(before?.pitIn);
  return !race || (startT !== null && entry.leftPitAt > startT);
};

/** The feed sends only changes, and two of its traps are not cleared between one lap and the next. */
const speedsOf = ({speeds}, before, isWholeLap) => {
  if (!speeds) return null;
  const shown = isWholeLap ? before?.speedsKph : null;
  const {i1 = shown?.i1 ?? null, i2 = null, fl = null, st = shown?.st ?? null} = speeds;
  return {i1, i2, fl, st};
};

/** Timing has no time for a race's first lap, so it is measured from the start signal. */
const firstLapTime = (crossedAt, startT) => {
  const timeMs = Math.round(crossedAt - startT - SIGNAL_LEAD_MS);
  return crossedAt && startT && timeMs > 0 ? {timeMs, timeEstimated: true} : null;
};

const lapOf = (entry, before, session) => {
  const {race, startT} = session;
  const pitIn = entry.visit !== null;
  const pitOut = beganInPit(entry, before, session);
  const mayIncludeGarage = !race && (pitIn || pitOut || entry.times.timeMs > LONGEST_LAP_MS);
  const times = completeTimes(entry.times, {before, mayIncludeGarage});
  // Outside races, the count after an in-lap rises only when the car goes out again.
  const countedAt = pitIn && !race ? null : entry.countedAt;
  const wasCounted = entry.countedAt !== null;
  const crossedAt = crossingOf({arrivals: entry.arrivals, countedAt}, times, before);
  return {
    lap: entry.lap,
    ...times,
    ...(race && entry.lap === 1 && times.timeMs === null && firstLapTime(crossedAt, startT)),
    speedsKph: speedsOf(entry, before, !pitIn && !pitOut && before?.wasCounted && wasCounted),
    qSegment: Q_SEGMENTS[(entry.part ?? session.firstPart) - 1] ?? null,
    position: race ? entry.position : null,
    pitIn,
    pitOut,
    endedAt: crossedAt ?? entry.visit?.inAt ?? null,
    wasCounted,
    crossedAt,
    leftPitAt: pitOut ? (entry.leftPitAt ?? before?.visit?.outAt ?? null) : null,
    visit: entry.visit,
  };
};

/**
 * Returns `laps(firstPart, startT, isOver)`: one car's laps so far, as the same list until one of
 * them changes. Beside a Lap's fields, each has `crossedAt`, `leftPitAt`, its pit `visit` and whether
 * it `wasCounted` as it ended. As in official lap counts, an unfinished lap is left out of a race and kept elsewhere.
 */
export const createLapList = (log, type) => {
  const race = isRace(type);
  let session = {};
  let laps = [];

  const isEnded = entry => entry.lap < log.currentLap || (!race && (entry.visit || session.isOver));

  return (firstPart, startT, isOver) => {
    let from = log.takeChangedFrom();
    if (firstPart !== session.firstPart || startT !== session.startT || isOver !== session.isOver) {
      session = {race, firstPart, startT, isOver};
      from = 1;
    }
    if (from > (race ? log.currentLap - 1 : log.currentLap) && from > 1) return laps;
    laps = laps.filter(({lap}) => lap < from);
    for (const entry of log.entries(from).filter(isEnded)) {
      const before = laps.at(-1)?.lap === entry.lap - 1 ? laps.at(-1) : null;
      if (wasSeen(entry) || before?.endedAt) laps.push(lapOf(entry, before, session));
    }
    return laps;
  };
};
