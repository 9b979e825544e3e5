import {lapShare, lineLength} from '../../../core/track.js';
import {roundShare} from './ends.js';
import {followTrail} from './projection.js';
import {distanceBetween, isUnbroken, roundPoint, valueAt} from './trail.js';

const POINT_EVERY_M = 10;
const ON_TRACK_M = 3;
const LONGEST_LANE = 0.4;

/** Drops the points where a car stood, or was pushed into its garage and out again. */
const forwardOnly = points => {
  let reached = -Infinity;
  return points.filter(({place}) => {
    if (place < reached) return false;
    reached = place;
    return true;
  });
};

/** Of points that lead away from the pit lane, the first on the track, or else the nearest to it. */
const junctionOf = points =>
  points.find(point => point.offM < ON_TRACK_M) ?? points.toSorted((a, b) => a.offM - b.offM)[0];

/**
 * The pit lane, from where it leaves the track to where it joins it, given the trail of a car that
 * timing had in the pits from `inAt` to `outAt` and that began at about `place`. Null if the trail
 * does not show it whole.
 */
export const pitLaneOf = (track, {trail, inAt, outAt, place}) => {
  const fitted = followTrail(track, trail, place);
  const entry = junctionOf(fitted.filter(point => point.t <= inAt).reverse());
  const exit = junctionOf(fitted.filter(point => point.t >= outAt));
  const span = exit?.place - entry?.place;
  if (!(span > 0 && span < LONGEST_LANE)) return null;
  const lane = forwardOnly(fitted.filter(point => point.t >= entry.t && point.t <= exit.t));
  if (!isUnbroken(lane)) return null;

  let metres = 0;
  lane.forEach((point, index) => {
    metres += index ? distanceBetween(lane[index - 1], point) : 0;
    point.metres = metres;
  });
  const byDistance = lane.map(({metres: t, x, y}) => ({t, x, y}));
  const steps = Math.ceil(lineLength(lane) / POINT_EVERY_M);
  const pointAtStep = (_, step) => {
    const along = metres * (step / steps);
    return roundPoint({x: valueAt(byDistance, 'x', along), y: valueAt(byDistance, 'y', along)});
  };
  const shareAt = along => roundShare(lapShare(entry.place + (span * along) / metres));
  return {
    entry: shareAt(0),
    exit: shareAt(metres),
    timedFrom: shareAt(valueAt(lane, 'metres', inAt) ?? 0),
    timedTo: shareAt(valueAt(lane, 'metres', outAt) ?? metres),
    points: Array.from({length: steps + 1}, pointAtStep),
  };
};
