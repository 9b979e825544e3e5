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
  const lapList = createLapList(log, type);
  let kept = null;

  const workOut = laps => {
    const stints = stintsOf(topics.TimingAppData?.Lines?.[number]?.Stints, {
      ...log.lapStarts(),
      lastLap: laps.at(-1)?.lap ?? 0,
      currentLap: log.currentLap ?? 1,
    });
    const {isRace} = session;
    const stops = stopsOf({laps, stints, reports: reports.of(number)}, {isRace, course, control});
    const timed = officialBests(type, car.line, log.segmentBests);
    return {
      laps,
      bests: withReinstated(timed, laps, {type, rulings: control.rulingsFor(number)}),
      stints,
      stops,
      stopCount: stops.length + (isRace ? unlistedStopsOf({laps, stops, log}, course) : 0),
    };
  };

  return {
    expire: () => {
      kept = null;
    },

    /** `{laps, bests, stints, stops, stopCount}`. The count includes stops that were not seen. */
    read: () => {
      const laps = lapList(session.parts.first, course.signalT(), course.isOver());
      if (kept?.laps !== laps) kept = workOut(laps);
      return kept;
    },
  };
};
