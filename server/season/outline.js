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

/** By the sign of the loop's area, with y pointing up. A figure of eight goes by its larger half. */
export const runsClockwise = points =>
  points.reduce((area, point, index) => {
    const before = points.at(index - 1);
    return area + before.x * point.y - point.x * before.y;
  }, 0) < 0;
