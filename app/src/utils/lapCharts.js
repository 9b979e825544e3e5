/* Laps and flag periods as the points and bands of the charts on the Laps tab. */
import {inSegment, lapTimeSeries, perDriver, positionSeries, Q_SEGMENTS} from '../../../core/laps';
import {quantile} from '../../../core/maths';
import {describeLaps, gapsToLeader, greenLaps} from '../../../core/pace';
import {longRuns, pushedLaps} from '../../../core/practice';
import {formatDuration} from '../../../core/times';
import {MINUTE_MS, SECOND_MS} from '../constants/time';
import {brokenAtMissingLaps, roundTicks} from './chartScale';

const BANDED_FLAGS = ['sc', 'vsc', 'red'];
// Anything slower in qualifying is a warm-up or cool-down lap.
const QUALIFYING_PACE = 1.07;
// The pace chart is scaled to this share of the green laps, so that one spin does not flatten it.
const SCALED_SHARE = 0.96;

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

/** Each driver's `{x: lap, y: ms behind the leader}`. */
export const gapLines = (laps, flags) =>
  gapsToLeader(laps, flags).map(({driverId, points}) => ({
    driverId,
    points: brokenAtMissingLaps(points.map(({lap, gapMs}) => ({x: lap, y: gapMs}))),
  }));

/**
 * Drivers with described `laps` as `{lines, fastestMs, slowestMs}`. A line has `points`,
 * `{x: lap, y: time, lap}`, for every timed lap, and those at racing speed again as `joined`. Laps
 * too slow for the scale lie on its edge, and are not joined.
 */
export const paceLines = drivers => {
  const times = drivers.flatMap(({laps}) => greenLaps(laps).map(lap => lap.timeMs));
  if (times.length === 0) return {lines: []};
  const fastestMs = Math.floor(Math.min(...times) / SECOND_MS) * SECOND_MS;
  const slowestMs = Math.ceil(quantile(times, SCALED_SHARE) / SECOND_MS + 1) * SECOND_MS;
  const pointOf = lap => ({
    x: lap.lap,
    y: Math.max(fastestMs, Math.min(slowestMs, lap.timeMs)),
    lap,
  });
  const lines = drivers.map(({laps, ...driver}) => ({
    ...driver,
    points: laps.filter(lap => lap.timeMs).map(pointOf),
    joined: brokenAtMissingLaps(
      greenLaps(laps)
        .filter(lap => lap.timeMs < slowestMs)
        .map(pointOf),
    ),
  }));
  return {lines: lines.filter(({points}) => points.length > 0), fastestMs, slowestMs};
};

/** A Chart's y axis over the whole seconds that hold two lap times, with the fastest on top. */
export const lapTimeAxis = (fastestMs, slowestMs) => {
  const fastest = Math.floor(fastestMs / SECOND_MS);
  const slowest = Math.max(fastest + 1, Math.ceil(slowestMs / SECOND_MS));
  return {
    from: slowest * SECOND_MS,
    to: fastest * SECOND_MS,
    ticks: roundTicks(fastest, slowest, 6).map(second => second * SECOND_MS),
    format: ms => formatDuration(ms, 0),
  };
};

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

/** Each qualifying segment has its own pace, since rain can fall between them. */
export const qualifyingPace = laps =>
  Q_SEGMENTS.flatMap(segment => lapTimeSeries(inSegment(laps, segment), QUALIFYING_PACE)).flatMap(
    ({points}) => points,
  );

/** The laps that were pushed or part of a long run. All but a long run's later laps stand `alone`. */
export const practicePace = (laps, flags) => {
  const described = describeLaps(laps, [], flags);
  const runs = longRuns(described);
  const joined = new Set(runs.flatMap(run => run.laps.slice(1)));
  const shown = new Set([...pushedLaps(described), ...runs.flatMap(run => run.laps)]);
  return [...shown].map(lap => ({...lap, alone: !joined.has(lap)}));
};

/** Each driver's `{x: minutes since startT, y: lap time}`, not joined to a lap that stands `alone`. */
export const lapTimeLines = (laps, startT) =>
  perDriver(laps, own => ({
    points: own.map(({endedAt, timeMs, alone}) => ({
      x: (endedAt - startT) / MINUTE_MS,
      y: timeMs,
      afterGap: alone,
    })),
  }));

/** Lines in their drivers' looks. While any driver is `picked`, the others' are faint. */
export const styledLines = (lines, drivers) => {
  const anyPicked = drivers.some(driver => driver.picked);
  return lines.map(({driverId, points}) => {
    const driver = drivers.find(({id}) => id === driverId);
    return {...driver, points, faint: anyPicked && !driver.picked, plain: !anyPicked};
  });
};
