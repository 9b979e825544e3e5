/*
 * How fast a car would go at each point of an outline, from its corners alone. That turns a share
 * of the lap's time into a share of its length. The figures are round ones for an F1 car, in metres
 * and seconds; only their proportions matter.
 */
import {lapShare, resampleLoop} from '../../../core/track.js';
import {lastWhere} from '../maths.js';

const STEP_M = 8;
// A racing line rounds corners off, so a bend is measured over 40 m either way.
const BEND_STEPS = 5;
const TOP_SPEED = 90;
const CORNER_GRIP = 20;
const BRAKING_GRIP = 15;
const TRACTION = 11;
// Grip from the wings, and drag, for each unit of speed squared.
const DOWNFORCE = 0.0035;
const POWER_PER_KG = 800;
const DRAG = POWER_PER_KG / TOP_SPEED ** 3;

/** One over the radius of the circle through three points. */
const curvatureOf = (a, b, c) => {
  const area = Math.abs((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
  const sides = [
    [a, b],
    [b, c],
    [a, c],
  ].map(([from, to]) => Math.hypot(to.x - from.x, to.y - from.y));
  return (2 * area) / (sides[0] * sides[1] * sides[2] || 1);
};

const cornerSpeeds = points =>
  points.map((point, index) => {
    const after = points[(index + BEND_STEPS) % points.length];
    const unaided = curvatureOf(points.at(index - BEND_STEPS), point, after) - DOWNFORCE;
    return unaided > 0 ? Math.min(TOP_SPEED, Math.sqrt(CORNER_GRIP / unaided)) : TOP_SPEED;
  });

const accelerationAt = speed => Math.min(TRACTION, POWER_PER_KG / speed) - DRAG * speed ** 2;
const brakingAt = speed => BRAKING_GRIP + DOWNFORCE * speed ** 2;

/** Lowers each speed to what can be reached from the one before. Twice round closes the loop. */
const limitGain = (speeds, gainAt) => {
  for (let step = 1; step < 2 * speeds.length; step++) {
    const before = speeds[(step - 1) % speeds.length];
    const reachable = Math.sqrt(before ** 2 + 2 * gainAt(before) * STEP_M);
    speeds[step % speeds.length] = Math.min(speeds[step % speeds.length], reachable);
  }
  return speeds;
};

/** Metres a second at even steps round the track, from its first point. */
const speedsOf = ({outline, lengthM}) => {
  const points = resampleLoop(outline, Math.max(4 * BEND_STEPS, Math.round(lengthM / STEP_M)));
  const driven = limitGain(cornerSpeeds(points), accelerationAt);
  return limitGain(driven.reverse(), brakingAt).reverse();
};

/** Converts between shares of the lap's length and of its time. With no track they are the same. */
export const createSpeedProfile = track => {
  const speeds = track ? speedsOf(track) : [1];
  const elapsed = [0];
  for (const speed of speeds) elapsed.push(elapsed.at(-1) + 1 / speed);
  const times = elapsed.map(time => time / elapsed.at(-1));

  const timeAt = place => {
    const position = lapShare(place) * speeds.length;
    const index = Math.min(speeds.length - 1, Math.floor(position));
    return times[index] + (times[index + 1] - times[index]) * (position - index);
  };

  const shareAt = lapTime => {
    const time = lapShare(lapTime);
    const step = lastWhere(0, speeds.length, each => times[each] <= time);
    return (step + (time - times[step]) / (times[step + 1] - times[step])) / speeds.length;
  };

  return {timeAt, shareAt};
};
