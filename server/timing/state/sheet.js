import {officialBests, withReinstated} from './bestLaps.js';
import {createLapList} from './carLaps.js';
import {stopsOf, unlistedStopsOf} from './pitStops.js';
import {stintsOf} from './stints.js';

/**
 * What follows from one car's log. It is read for every frame, so it is worked out again only once
 * the log has changed or it is told to `expire`. Callers must not change what it returns.
 */
export const createSheet = (car, {type, topics, course, control, session, reports}) => {
  const {number, log} = car;
  const {isRace} = session;
  const lapList = createLapList(log, type);
  let kept = null;

  const workOut = laps => {
    const currentLap = log.currentLap ?? 1;
    const lastLap = Math.max(laps.at(-1)?.lap ?? 0, currentLap - 1);
    const {outLaps, unseenLaps, hasGaps} = log.lapStarts();
    const runs = topics.TimingAppData?.Lines?.[number]?.Stints;
    const stints = stintsOf(runs, {outLaps, unseenLaps, lastLap, currentLap}, session);
    const stops = stopsOf({laps, stints, reports: reports.of(number)}, {isRace, course, control});
    const mayLackStops = isRace && hasGaps;
    const timed = officialBests(type, car.line, log.segmentBests);
    return {
      laps,
      lastLap,
      bests: withReinstated(timed, laps, {type, rulings: control.rulingsFor(number)}),
      stints,
      stops,
      stopCount: stops.length + (mayLackStops ? unlistedStopsOf(car, {laps, stops}, course) : 0),
    };
  };

  return {
    expire: () => {
      kept = null;
    },

    /** `{laps, lastLap, bests, stints, stops, stopCount}`. Counts include what was not seen. */
    read: () => {
      const laps = lapList(session.parts.first, course.signalT(), course.isOver());
      if (kept?.laps !== laps) kept = workOut(laps);
      return kept;
    },
  };
};
