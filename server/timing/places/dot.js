/* A dot turns a car's spots on the lap, one a second, into a place that only ever rises. */
import {clamp, shareBetween} from '../maths.js';

// A spot further than this from the dot is not driven to: the dot goes out for a frame and returns there.
const JUMP = 0.12;
const LONGEST_STEP = 0.05;
// About 10 m. Less than this is noise in the positions of a standing car.
const MOVED = 0.002;
// Grids lie within this of the line, on either side.
const GRID = 0.12;

const INTO_GARAGE_MS = 10_000;
const RACE_STOP_MS = 75_000;
const QUEUE_MS = 180_000;
const RECOVERED_MS = 300_000;

export const createDot = () => ({
  place: null,
  isShown: false,
  restingAt: null,
  movedAt: -Infinity,
  leftGarage: false,
});

const noteMovement = (dot, share, t) => {
  const moved = dot.restingAt === null ? 0 : shareBetween(dot.restingAt, share);
  if (dot.restingAt === null || Math.abs(moved) > MOVED) dot.restingAt = share;
  if (moved > MOVED && moved < JUMP) dot.movedAt = t;
};

/** How long a car may stand before it is taken to be in its garage, or on a lorry. */
const patienceMs = (dot, spot, {state, phase, isRace}) => {
  if (state === 'finished') return spot.path === 'pit' ? INTO_GARAGE_MS : RACE_STOP_MS;
  if (isRace && phase === 'suspended' && state === 'running') return Infinity;
  if (spot.path === 'track') {
    const isOnGrid = isRace && Math.abs(shareBetween(0, spot.share)) < GRID;
    return isOnGrid ? Infinity : RECOVERED_MS;
  }
  if (dot.leftGarage) return QUEUE_MS;
  return isRace && phase !== 'notStarted' ? RACE_STOP_MS : INTO_GARAGE_MS;
};

/**
 * Laps before the start count up to 0: one from the pits to the grid, then the formation lap. A
 * place cannot be below -2, so a car leaving the pits has no dot until it is past the line.
 */
const placeBeforeStart = (dot, {share, path}) => {
  if (path === 'pit' && share > 0.5) return null;
  if (path === 'pit' || dot.leftGarage) return share - 2;
  return share < GRID ? share : share - 1;
};

const firstPlace = (dot, spot, {laps, beforeStart}) => {
  if (laps !== null) return laps + shareBetween(laps, spot.share);
  if (beforeStart) return placeBeforeStart(dot, spot);
  if (dot.place === null) return spot.share;
  const ahead = shareBetween(dot.place, spot.share);
  return dot.place + (ahead < -JUMP ? ahead + 1 : Math.max(0, ahead));
};

/** Null if the dot cannot get there by driving on. */
const nextPlace = (dot, spot, {laps, beforeStart}) => {
  const step = shareBetween(dot.place, spot.share);
  const place = dot.place + clamp(step, 0, LONGEST_STEP);
  const isOnWrongLap = beforeStart ? place > GRID : laps !== null && Math.abs(laps - place) > 0.5;
  return Math.abs(step) > JUMP || isOnWrongLap ? null : place;
};

/**
 * Sets a row's `place` and `path` from the car's spot (or null) at time t. `laps` is roughly the
 * place that timing gives the car, or null where it gives none.
 */
export const moveDot = (dot, row, spot, {t, phase, isRace, laps}) => {
  if (spot) {
    if (dot.restingAt === null && spot.path === 'track') dot.movedAt = t;
    noteMovement(dot, spot.share, t);
    row.path = spot.path;
  }
  const isOut = row.state === 'retired' || row.state === 'notStarted';
  const waitMs = spot && !isOut ? patienceMs(dot, spot, {state: row.state, phase, isRace}) : -1;
  // A wait on the grid or under a red flag is not held against the car afterwards.
  if (waitMs === Infinity && (dot.isShown || spot.path === 'track')) dot.movedAt = t;
  const isParked = t - dot.movedAt > Math.min(waitMs, RECOVERED_MS);

  if (!isParked) {
    const course = {laps, beforeStart: isRace && phase === 'notStarted'};
    row.place = dot.isShown ? nextPlace(dot, spot, course) : firstPlace(dot, spot, course);
  } else if (row.path === 'pit') {
    row.path = 'garage';
  }
  dot.isShown = row.place !== null;
  dot.place = row.place ?? dot.place;
  dot.leftGarage = row.path === 'garage' || (row.path === 'pit' && dot.leftGarage);
};
