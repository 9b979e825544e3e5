/*
 * A dot turns a car's spots, one a second, into a place that only ever rises. A spot is
 * `{share, path, isMeasured}`: where on the lap the car is, and whether a position says so.
 */
import {clamp, shareBetween} from '../maths.js';

// A dot is not driven to a spot further off than this. It goes out for a frame and returns there.
const JUMP = 0.12;
// An estimate may be well behind the last position, and the dot then waits for it.
const ESTIMATE_BEHIND = 0.3;
// A dot that has fallen behind its car catches up at this many times the car's speed.
const CATCH_UP = 1.3;
// About 5 m in a second. A car that is wheeled into its garage moves less.
const DRIVING = 0.001;
// Grids lie within this of the line, on either side.
const GRID = 0.12;

// With the lag, longer than a drive through the pit lane, of which timing says nothing.
const INTO_GARAGE_MS = 20_000;
const LONG_STOP_MS = 75_000;
const QUEUE_MS = 180_000;
const RECOVERED_MS = 300_000;

export const createDot = () => ({
  place: null,
  isShown: false,
  spot: null,
  movedAt: -Infinity,
  leftGarage: false,
});

/** How long a car may stand before it is taken to be in its garage, or on a lorry. */
const patienceMs = (dot, {state, path}, {isRace, phase}) => {
  if (state === 'finished') return path === 'pit' ? INTO_GARAGE_MS : LONG_STOP_MS;
  if (path === 'track') return RECOVERED_MS;
  if (dot.leftGarage) return QUEUE_MS;
  return isRace && phase !== 'notStarted' ? LONG_STOP_MS : INTO_GARAGE_MS;
};

/** On the grid, or lined up in the pit lane under a red flag, a car may stand for any time. */
const awaitsStart = ({spot, isShown}, {state}, {isRace, phase}) => {
  if (!isRace || state !== 'running') return false;
  if (spot.path === 'pit') return phase === 'suspended' && isShown;
  return Math.abs(shareBetween(0, spot.share)) < GRID;
};

/**
 * Laps before the start count up to 0: one from the pits to the grid, then the formation lap. A
 * place cannot be below -2, so a car leaving the pits has no dot until it is past the line.
 */
const placeBeforeStart = ({spot: {share, path}, leftGarage}) => {
  if (path === 'pit' && share > 0.5) return null;
  if (path === 'pit' || leftGarage) return share - 2;
  return share < GRID ? share : share - 1;
};

const firstPlace = (dot, {laps, beforeStart}) => {
  const {share} = dot.spot;
  if (laps !== null) return laps + shareBetween(laps, share);
  if (beforeStart) return placeBeforeStart(dot);
  if (dot.place === null) return share;
  const ahead = shareBetween(dot.place, share);
  return dot.place + (ahead < -JUMP ? ahead + 1 : Math.max(0, ahead));
};

/** Null if the dot cannot get to its spot by driving on. */
const nextPlace = ({place, spot}, {laps, beforeStart, longestStep}) => {
  const step = shareBetween(place, spot.share);
  if (step > JUMP || step < -(spot.isMeasured ? JUMP : ESTIMATE_BEHIND)) return null;
  const next = place + clamp(step, 0, longestStep);
  // A further lap before the start is counted again: in the pit lane, if the car goes through it.
  if (beforeStart) return next > (spot.path === 'pit' ? -1 : GRID) ? null : next;
  return laps !== null && Math.abs(laps - next) > 0.5 ? null : next;
};

/** Returns how far the car's own positions say that it moved. */
const takeSpot = (dot, spot, t) => {
  const before = dot.spot;
  dot.spot = spot;
  if (!spot) return 0;
  const moved = before ? shareBetween(before.share, spot.share) : 0;
  const isSameSource = before?.isMeasured === spot.isMeasured;
  const joinsTrack = spot.path === 'track' && before?.path !== 'track';
  if (joinsTrack || (isSameSource && moved > DRIVING)) dot.movedAt = t;
  return isSameSource && spot.isMeasured ? moved : 0;
};

/**
 * Sets a row's `place` and `path` from the car's spot (or null). `scene` holds the frame's `t` and
 * `phase`, `isRace`, and `topStep`: the share of a lap that a second at top speed covers. `laps` is
 * roughly the place that timing gives the car, or null where it gives none.
 */
export const moveDot = (dot, row, {spot, laps}, scene) => {
  const moved = takeSpot(dot, spot, scene.t);
  const isOut = row.state === 'retired' || row.state === 'notStarted' || row.path === 'garage';
  const isPresent = spot !== null && !isOut;
  if (spot && row.path !== 'garage') row.path = spot.path;
  if (isPresent && awaitsStart(dot, row, scene)) dot.movedAt = scene.t;

  if (isPresent && scene.t - dot.movedAt <= patienceMs(dot, row, scene)) {
    const beforeStart = scene.isRace && scene.phase === 'notStarted';
    const aim = {laps, beforeStart, longestStep: Math.max(scene.topStep, moved * CATCH_UP)};
    row.place = dot.isShown ? nextPlace(dot, aim) : firstPlace(dot, aim);
  } else if (row.path === 'pit') {
    row.path = 'garage';
    dot.movedAt = -Infinity;
  }
  dot.isShown = row.place !== null;
  dot.place = row.place ?? dot.place;
  dot.leftGarage = row.path === 'garage' || (row.path === 'pit' && dot.leftGarage);
};
