/* Which of a car's lap and sector times the tower shows. */
import {Q_SEGMENTS} from '../../../core/laps.js';
import {LONGEST_LAP_MS} from '../state/carLaps.js';
import {isStopLength} from '../state/stopLength.js';

// A long run is under 10% off the pace, and a lap to cool the tyres is about 20% off or more.
const AT_SPEED_WITHIN = 1.15;
// The pace is that of these last minutes, since rain changes it.
const RECENT_MS = 300_000;

const segmentOf = ({parts}) => Q_SEGMENTS[parts.current - 1] ?? null;

/** The best that counts now: that of this part, or of the last one that a knocked-out car ran in. */
export const bestOf = ({sheet, knockedOut}, session) => {
  const {bests} = sheet.read();
  const segment = segmentOf(session);
  return (knockedOut ? bests.at(-1) : bests.find(best => best.qSegment === segment)) ?? null;
};

const isWait = visit => Boolean(visit?.inAt) && !isStopLength(visit.outAt - visit.inAt);

/** None for a lap that was spent partly in the garage or under a red flag, or that was not timed. */
const lastRaceLapMs = laps => {
  const [before, last] = [laps.at(-2), laps.at(-1)];
  if (!last || last.timeEstimated || last.timeMs > LONGEST_LAP_MS) return null;
  return isWait(before?.visit) || isWait(last.visit) ? null : last.timeMs;
};

const isFlying = lap => lap.timeMs !== null && !lap.pitIn && !lap.pitOut;

/** Whether a lap was near the quickest of the minutes before it. A snapshot's lap has no date. */
const isAtSpeed = ({timeMs, endedAt}, own, cars) => {
  const isMuchQuicker = other => other.timeMs && other.timeMs * AT_SPEED_WITHIN < timeMs;
  if (endedAt === null) return !own.bests.some(isMuchQuicker);
  const isRecent = lap => lap.endedAt < endedAt && lap.endedAt > endedAt - RECENT_MS;
  const outdoes = lap => isRecent(lap) && isFlying(lap) && isMuchQuicker(lap);
  return !cars.some(car => car.sheet.read().laps.some(outdoes));
};

const verdicts = new WeakMap();

/** A car's last lap: outside races, its last at speed in this part. */
export const lastLapMsOf = (car, {session, cars}) => {
  const own = car.sheet.read();
  if (session.isRace) return lastRaceLapMs(own.laps);
  const segment = segmentOf(session);
  const counts = lap => {
    if (!verdicts.has(lap)) verdicts.set(lap, isFlying(lap) && isAtSpeed(lap, own, cars.all()));
    return lap.qSegment === segment && verdicts.get(lap);
  };
  return own.laps.findLast(counts)?.timeMs ?? null;
};

/** The sector times of the lap that a car is on or, until it has one, of the lap just ended. */
export const sectorsOf = ({inPit, log, sheet}) => {
  if (inPit) return [];
  const {s1Ms, s2Ms, s3Ms} = log.openTimes();
  if (s1Ms) return s2Ms ? [s1Ms, s2Ms, ...(s3Ms ? [s3Ms] : [])] : [s1Ms];
  const last = sheet.read().laps.at(-1);
  const hasJustEnded = !s2Ms && last?.lap === log.currentLap - 1 && isFlying(last);
  return hasJustEnded && last.s1Ms && last.s2Ms && last.s3Ms
    ? [last.s1Ms, last.s2Ms, last.s3Ms]
    : [];
};
