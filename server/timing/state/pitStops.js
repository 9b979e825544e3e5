import {countOf} from '../values.js';
import {isStopLength} from './stopLength.js';

const SLACK_MS = 2000;
const INTO_LANE = /(THROUGH|USE) (THE )?PIT ?LANE/;
const BACK_ON_TRACK = /USE (THE )?START\/FINISH STRAIGHT|SAFETY CAR DEPLOYED/;

/** One car's times in the pit lane. Each report, in order, replaces what was known of its visit. */
const visitsOf = (laps, reports) => {
  const seen = [];
  for (const {lap, visit} of laps) {
    if (!visit?.inAt || !visit.outAt) continue;
    const durationMs = Math.round(visit.outAt - visit.inAt);
    seen.push({lap, inAt: visit.inAt, durationMs, stationaryMs: null});
  }
  const visits = new Map(seen.map(visit => [visit.lap, visit]));
  for (const {at, durationMs, stationaryMs, ...report} of reports) {
    // A report can come minutes late and without its lap.
    const isSame = visit =>
      visit.inAt < at &&
      !visits.get(visit.lap).stationaryMs &&
      Math.abs(visit.durationMs - durationMs) < SLACK_MS;
    const lap = visits.has(report.lap) ? report.lap : (seen.findLast(isSame)?.lap ?? report.lap);
    if (!lap || !durationMs) continue;
    const inAt = visits.get(lap)?.inAt ?? at - durationMs;
    visits.set(lap, {lap, inAt, durationMs, stationaryMs});
  }
  return [...visits.values()].sort((a, b) => a.lap - b.lap);
};

const isLedThroughLane = (time, {course, control}) => {
  if (course.flagAt(time) !== 'sc') return false;
  const lastSaid = pattern =>
    control.messages().findLastIndex(({t, text}) => t <= time && pattern.test(text));
  return lastSaid(INTO_LANE) > lastSaid(BACK_ON_TRACK);
};

/**
 * Tells a car's pit stops from its other visits to the pit lane. A stop is known once the car has
 * left the lane, since until then it may be retiring.
 */
export const stopsOf = ({laps, stints, reports}, session) => {
  const {isRace, course} = session;
  const changedTyres = lap => stints.some(set => set.fromLap === lap + 1 && !set.isPending);
  return visitsOf(laps, reports).filter(
    visit =>
      isStopLength(visit.durationMs, {race: isRace}) &&
      !course.isSuspendedAt(visit.inAt) &&
      (changedTyres(visit.lap) || !isLedThroughLane(visit.inAt, session)),
  );
};

/**
 * How many stops a car made that have no record, because the feed was not there to see them. Timing
 * counts every entry to the lane, and each red flag accounts for one.
 */
export const unlistedStopsOf = ({line, inPit}, {laps, stops}, course) => {
  const seen = laps.filter(({visit}) => visit?.inAt && visit.outAt);
  const reported = stops.filter(stop => !seen.some(({lap}) => lap === stop.lap));
  const seenWaits = seen.filter(({visit}) => course.isSuspendedAt(visit.inAt));
  const unseenWaits = Math.max(0, course.suspensions() - seenWaits.length);
  const explained = seen.length + reported.length + unseenWaits + Number(inPit);
  return Math.max(0, countOf(line.NumberOfPitStops) - explained);
};
