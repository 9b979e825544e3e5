import {clamp, wrap} from '../maths.js';
import {distanceBetween} from './trail.js';

// More than the room between two straights that run side by side in opposite directions.
const WRONG_WAY_M = 40;
// Below this a car's movement is noise, and gives no heading.
const MOVING_M = 2;
const FIRST_POINT_WITHIN = 0.15;
const SLACK_M = 10;

/** The direction of a movement as a unit vector, or null if it is too short to tell. */
export const headingOf = (x, y) => {
  const length = Math.sqrt(x * x + y * y);
  return length < MOVING_M ? null : {x: x / length, y: y / length};
};

/**
 * The nearest spot to `point` on the edges `from` to `to` of a line, as a fractional index and the
 * distance off it. Searching only near where the car was, and preferring edges that run the way it
 * heads, keeps it on its own road at a crossover or beside another straight.
 */
export const nearestOn = (points, point, {from, to, heading}) => {
  let index = from;
  let offM = Infinity;
  let leastCost = Infinity;
  let a = points[wrap(from, points.length)];
  for (let edge = from, next = wrap(from, points.length); edge <= to; edge++) {
    next = next + 1 === points.length ? 0 : next + 1;
    const b = points[next];
    const x = b.x - a.x;
    const y = b.y - a.y;
    const squared = x * x + y * y || 1;
    const part = clamp(((point.x - a.x) * x + (point.y - a.y) * y) / squared, 0, 1);
    const distance = Math.sqrt((a.x + x * part - point.x) ** 2 + (a.y + y * part - point.y) ** 2);
    a = b;
    if (distance >= leastCost) continue;
    const agreement = heading ? (heading.x * x + heading.y * y) / Math.sqrt(squared) : 1;
    const cost = distance + (agreement < 0.5 ? (0.5 - agreement) * WRONG_WAY_M : 0);
    if (cost >= leastCost) continue;
    leastCost = cost;
    offM = distance;
    index = edge + part;
  }
  return {index, offM};
};

/** The same on a closed outline, between two places. The place returned lies between them too. */
export const nearestPlace = (outline, point, {from, to, heading}) => {
  const {length} = outline;
  const edges = {from: Math.floor(from * length), to: Math.floor(to * length), heading};
  const {index, offM} = nearestOn(outline, point, edges);
  return {place: index / length, offM};
};

/** Projects the points of a car's trail in turn, each near the one before, from about `place`. */
export const followTrail = ({outline, lengthM}, trail, place) => {
  let reached = place;
  return trail.map((point, index) => {
    const before = trail[Math.max(0, index - 1)];
    const after = trail[Math.min(trail.length - 1, index + 1)];
    const slack = index === 0 ? FIRST_POINT_WITHIN : SLACK_M / lengthM;
    const nearest = nearestPlace(outline, point, {
      from: reached - slack,
      // Round a hairpin the road is longer than the straight line.
      to: reached + slack + Math.min(0.5, (2 * distanceBetween(before, point)) / lengthM),
      heading: headingOf(after.x - before.x, after.y - before.y),
    });
    reached = nearest.place;
    return {t: point.t, x: point.x, y: point.y, place: reached, offM: nearest.offM};
  });
};
