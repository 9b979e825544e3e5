import {SECTOR_FIELDS} from '../../../core/laps.js';

// An earlier crossing than this, worked out from the lap before, means a wrong time, not a delay.
const MAX_DELAY_MS = 1500;

const sumOf = times => times.s1Ms + times.s2Ms + times.s3Ms;

/** The feed sends only changes, so a first sector or lap time equal to the last is left out. */
const withRepeats = (times, before) => {
  if (!before?.s1Ms || times.s1Ms || !times.s2Ms || !times.s3Ms) return times;
  const repeated = {...times, s1Ms: before.s1Ms};
  return sumOf(repeated) === (times.timeMs ?? before.timeMs) ? repeated : times;
};

/** For a car in its garage, timing sometimes shows the third sector of the lap before again. */
const withoutEcho = (times, before) =>
  times.s3Ms === before?.s3Ms ? {...times, s3Ms: null} : times;

/**
 * A lap's time and sectors, with any one that is missing worked out from the other three.
 * With `mayIncludeGarage`, the time sent may hold minutes of standing, so only sectors are trusted.
 */
export const completeTimes = (sent, {before, mayIncludeGarage}) => {
  const times = withRepeats(mayIncludeGarage ? withoutEcho(sent, before) : sent, before);
  const missing = SECTOR_FIELDS.filter(field => times[field] === null);
  const summed = missing.length === 0 ? sumOf(times) : null;
  if (mayIncludeGarage || times.timeMs === null) return {...times, timeMs: summed};
  const rest = times.timeMs - sumOf(times);
  return missing.length === 1 && rest > 0 ? {...times, [missing[0]]: rest} : times;
};

/**
 * When the car crossed the line, or null. Each time arrives after a delay that varies, and each
 * implies a crossing, so the earliest of those is the nearest to the truth.
 */
export const crossingOf = ({arrivals, countedAt}, times, before) => {
  const {s2Ms, s3Ms, timeMs} = times;
  const implied = [
    s2Ms && s3Ms && arrivals.s1Ms + s2Ms + s3Ms,
    s3Ms && arrivals.s2Ms + s3Ms,
    s3Ms && arrivals.s3Ms,
    timeMs && arrivals.timeMs,
    countedAt,
  ].filter(Boolean);
  if (implied.length === 0) return null;
  const earliest = Math.round(Math.min(...implied));
  const carried = timeMs && before?.crossedAt ? before.crossedAt + timeMs : earliest;
  return earliest - carried < MAX_DELAY_MS ? Math.min(earliest, carried) : earliest;
};
