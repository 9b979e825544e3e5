import {lapShare} from '../../core/track.js';

/** The same loop from the point nearest to `startShare`, the other way round if `reversed`. */
export const restartLoop = (points, {startShare, reversed}) => {
  const first = Math.round(lapShare(startShare) * points.length);
  const step = reversed ? -1 : 1;
  return points.map((_, index) => points.at((first + step * index) % points.length));
};

/** The share of the loop at which it comes nearest to a point. */
export const nearestShare = (points, {x, y}) => {
  const distances = points.map(point => Math.hypot(point.x - x, point.y - y));
  return distances.indexOf(Math.min(...distances)) / points.length;
};
