/* What a car's log holds of one lap. */

const SHORTEST_LAP_MS = 50_000;

export const blankEntry = lap => ({
  lap,
  times: {s1Ms: null, s2Ms: null, s3Ms: null, timeMs: null},
  arrivals: {},
  speeds: null,
  part: null,
  position: null,
  countedAt: null,
  leftPitAt: null,
  visit: null,
});

export const fillIn = (target, source) => {
  for (const key in source) target[key] ??= source[key];
};

/** Adds what arrived while a lap had no number, which outranks what a snapshot showed of it. */
export const adopt = (entry, unnumbered) => {
  for (const field in unnumbered.arrivals) {
    if (!entry.arrivals[field]) entry.times[field] = unnumbered.times[field];
  }
  fillIn(entry.arrivals, unnumbered.arrivals);
  fillIn(entry, unnumbered);
};

/** A lap that goes on after the pit lane began there: on the way to the grid, say. */
export const beginInPit = entry =>
  Object.assign(entry, {visit: null, leftPitAt: entry.visit.outAt});

/** When the stretch that a time measures began, as nearly as the lap so far tells. */
const stretchBeganAt = (field, arrivals, lapBeganAt) => {
  const s2Ms = arrivals.s1Ms ?? lapBeganAt + SHORTEST_LAP_MS;
  const s3Ms = arrivals.s2Ms ?? s2Ms + SHORTEST_LAP_MS;
  return {s2Ms, s3Ms}[field] ?? lapBeganAt;
};

/** Whether a time comes a lap too late for an entry, or for a sector that the car is past. */
export const isOfLaterLap = ({times, arrivals}, {field, ms, time, lapBeganAt}) => {
  if (times[field] === ms) return false;
  if (field !== 'timeMs' && times[field] !== null && times.s2Ms !== null) return true;
  if (lapBeganAt === null) return false;
  return time - (stretchBeganAt(field, arrivals, lapBeganAt) + ms) > SHORTEST_LAP_MS;
};
