/*
 * How fast a car would go at each point of an outline, from its corners alone. That turns a share
 * of the lap's time into a share of its length. The figures are in metres and seconds;
 * docs/live-accuracy.md says which laps they were fitted on.
 */
import {lapShare, resampleLoop} from '../../../core/track.js';
import {clamp, lastWhere, sum} from '../maths.js';

const STEP_M = 8;
const TOP_SPEED = 90;

/*
 * A racing line rounds corners off, so a bend is measured over `bendSteps` either way and averaged
 * over `smoothSteps`. `downforce` is the grip from the wings for each unit of speed squared, and
 * `power` is for each kilogram. One car is best at where the time goes over a lap, and the other at
 * how a car slows and speeds up within a corner.
 */
const OVER_A_LAP = {
  bendSteps: 3,
  smoothSteps: 4,
  cornering: 11,
  braking: 14.5,
  traction: 13,
  downforce: 0.0093,
  power: 850,
};
const WITHIN_A_CORNER = {
  bendSteps: 5,
  smoothSteps: 0,
  cornering: 20,
  braking: 15,
  traction: 11,
  downforce: 0.0035,
  power: 800,
};

// All grip is scaled within these limits until the lap takes as long as the real one.
const GRIP_SCALES = [0.5, 1.4];
const SCALING_ROUNDS = 4;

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

const bendsOf = ({outline, lengthM}, {bendSteps, smoothSteps}) => {
  const points = resampleLoop(outline, Math.max(4 * bendSteps, Math.round(lengthM / STEP_M)));
  const around = (values, index) => values.at(index % values.length);
  const bends = points.map((point, index) =>
    curvatureOf(around(points, index - bendSteps), point, around(points, index + bendSteps)),
  );
  const steps = Array.from({length: 2 * smoothSteps + 1}, (_, index) => index - smoothSteps);
  return bends.map(
    (_, index) => sum(steps.map(step => around(bends, index + step))) / steps.length,
  );
};

/** Lowers each speed to what can be reached from the one before. Twice round closes the loop. */
const limitGain = (speeds, gainAt) => {
  for (let step = 1; step < 2 * speeds.length; step++) {
    const before = speeds[(step - 1) % speeds.length];
    const reachable = Math.sqrt(before ** 2 + 2 * gainAt(before) * STEP_M);
    speeds[step % speeds.length] = Math.min(speeds[step % speeds.length], reachable);
  }
  return speeds;
};

/** Metres a second at each bend, for a car with `grip` times its usual. */
const speedsAt = (bends, car, grip = 1) => {
  const cornering = bend => {
    const unaided = bend / grip - car.downforce;
    return unaided > 0 ? Math.min(TOP_SPEED, Math.sqrt(car.cornering / unaided)) : TOP_SPEED;
  };
  const drag = speed => (car.power * speed ** 2) / TOP_SPEED ** 3;
  const accelerating = speed => Math.min(grip * car.traction, car.power / speed) - drag(speed);
  const braking = speed => grip * (car.braking + car.downforce * speed ** 2);
  return limitGain(limitGain(bends.map(cornering), accelerating).reverse(), braking).reverse();
};

/** Thin air, rain and fuel slow the corners far more than the straights, and show in the lap time. */
const speedsFor = (track, lapMs) => {
  const bends = bendsOf(track, OVER_A_LAP);
  let grip = 1;
  for (let round = 0; lapMs && round < SCALING_ROUNDS; round++) {
    const modelMs = 1000 * sum(speedsAt(bends, OVER_A_LAP, grip).map(speed => STEP_M / speed));
    grip = clamp(grip * (modelMs / lapMs) ** 1.5, ...GRIP_SCALES);
  }
  return speedsAt(bends, OVER_A_LAP, grip);
};

/** Converts between shares of the lap's length and of its time. */
const profileOf = speeds => {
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

/** For a whole lap, which takes `lapMs` if that is known. With no track, the speed is even. */
export const lapProfileOf = (track, lapMs) => profileOf(track ? speedsFor(track, lapMs) : [1]);

/** For the way between two known spots near each other. */
export const cornerProfileOf = track =>
  profileOf(track ? speedsAt(bendsOf(track, WITHIN_A_CORNER), WITHIN_A_CORNER) : [1]);
