/* Laps and flag periods as the points and bands of the two charts on the Laps tab. */
import {inSegment, lapTimeSeries, positionSeries, Q_SEGMENTS} from '../../../core/laps';
import {MINUTE_MS} from '../constants/time';
import {brokenAtMissingLaps} from './chartScale';

const BANDED_FLAGS = ['sc', 'vsc', 'red'];
// Anything slower in qualifying is a warm-up or cool-down lap.
const QUALIFYING_PACE = 1.07;

/** Each driver's `{x: lap, y: position}`, in running order at the end. */
export const positionLines = (laps, grid) =>
  positionSeries(laps, grid)
    .filter(({points}) => points.length > 0)
    .map(({driverId, points}) => ({
      driverId,
      points: brokenAtMissingLaps(points.map(({lap, position}) => ({x: lap, y: position}))),
    }))
    .sort((a, b) => {
      const [endA, endB] = [a.points.at(-1), b.points.at(-1)];
      return endB.x - endA.x || endA.y - endB.y;
    });

/** Lap N is the stretch from N − 1 to N. */
export const bandsByLap = flags =>
  flags
    .filter(({flag, fromLap}) => BANDED_FLAGS.includes(flag) && fromLap !== null)
    .map(({flag, fromLap, toLap}) => ({flag, from: fromLap - 1, to: toLap ?? Infinity}));

export const bandsByMinute = (flags, startT) =>
  flags
    .filter(({flag}) => BANDED_FLAGS.includes(flag))
    .map(({flag, from, to}) => ({
      flag,
      from: (from - startT) / MINUTE_MS,
      to: ((to ?? Infinity) - startT) / MINUTE_MS,
    }));

/** The laps at pace. Each qualifying segment has its own, since rain can fall between them. */
export const lapsAtPace = laps => {
  const series = laps.some(lap => lap.qSegment)
    ? Q_SEGMENTS.flatMap(segment => lapTimeSeries(inSegment(laps, segment), QUALIFYING_PACE))
    : lapTimeSeries(laps);
  return series.flatMap(({points}) => points).filter(lap => lap.endedAt !== null);
};

/** Each driver's `{x: minutes since startT, y: lap time}`. */
export const lapTimeLines = (laps, startT) =>
  lapTimeSeries(laps, Infinity).map(({driverId, points}) => ({
    driverId,
    points: points.map(lap => ({x: (lap.endedAt - startT) / MINUTE_MS, y: lap.timeMs})),
  }));

/** Lines in their drivers' looks. While any driver is `picked`, the others' are faint. */
export const styledLines = (lines, drivers) => {
  const anyPicked = drivers.some(driver => driver.picked);
  return lines.map(({driverId, points}) => {
    const driver = drivers.find(({id}) => id === driverId);
    return {...driver, points, faint: anyPicked && !driver.picked, plain: !anyPicked};
  });
};
