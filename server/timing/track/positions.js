import {lastWhere} from '../maths.js';
import {isFix, readSamples} from '../places/fixes.js';
import {headingOf} from './projection.js';
import {distanceBetween} from './trail.js';

const UNITS_PER_METRE = 10;
const LONGEST_GAP_MS = 3500;
const CLOCK_RESET_MS = 30_000;
// A quarter of an hour: a lap, or a visit to the garage.
const KEPT_SAMPLES = 4096;
const TRAIL_STEP_M = 3;

/** The safety and medical cars. Which is which differs from race to race. */
export const COURSE_CARS = [241, 242, 243];

/** The recent positions of `cars` and course cars, in metres, in rings that make no garbage. */
export const createPositions = cars => {
  const times = new Float64Array(KEPT_SAMPLES);
  const rings = [];
  const timeOf = sample => times[sample % KEPT_SAMPLES];
  let count = 0;

  const newestAt = () => (count > 0 ? timeOf(count - 1) : -Infinity);

  const keep = (number, slot, entry) => {
    const ring = (rings[number] ??= new Float32Array(2 * KEPT_SAMPLES).fill(NaN));
    const hasFix = isFix(entry);
    ring[2 * slot] = hasFix ? entry.X / UNITS_PER_METRE : NaN;
    ring[2 * slot + 1] = hasFix ? entry.Y / UNITS_PER_METRE : NaN;
  };

  const addSample = (t, entries) => {
    // An older sample is a repeat, unless the feed's clock was put back.
    if (t < newestAt() - CLOCK_RESET_MS) count = 0;
    if (t <= newestAt()) return;
    const slot = count++ % KEPT_SAMPLES;
    times[slot] = t;
    for (const number of cars.keys()) keep(number, slot, entries?.[number]);
    for (const number of COURSE_CARS) keep(number, slot, entries?.[number]);
  };

  /** The sample that begins the step holding t, or -1. */
  const sampleBefore = t => {
    const oldest = Math.max(0, count - KEPT_SAMPLES);
    if (count - oldest < 2 || t < timeOf(oldest) || t > newestAt()) return -1;
    return lastWhere(oldest, count - 1, sample => timeOf(sample) <= t);
  };

  const pointOf = (ring, sample) => {
    const slot = sample % KEPT_SAMPLES;
    return {t: times[slot], x: ring[2 * slot], y: ring[2 * slot + 1]};
  };

  /** A reader of each car's position and heading at t; it gives null where there is no fix. */
  const at = t => {
    const sample = sampleBefore(t);
    const stepMs = timeOf(sample + 1) - timeOf(sample);
    if (!(stepMs <= LONGEST_GAP_MS)) return () => null;
    const part = (t - timeOf(sample)) / stepMs;
    const [from, to] = [sample, sample + 1].map(each => 2 * (each % KEPT_SAMPLES));
    return number => {
      const ring = rings[number];
      if (!ring || Number.isNaN(ring[from] + ring[to])) return null;
      const x = ring[to] - ring[from];
      const y = ring[to + 1] - ring[from + 1];
      return {x: ring[from] + x * part, y: ring[from + 1] + y * part, heading: headingOf(x, y)};
    };
  };

  return {
    newestAt,
    at,

    add: message => readSamples(message, addSample),

    /** A car's `trail` between two instants, and whether it `hasGaps`. Null without both ends. */
    trailOf: (number, from, to) => {
      const [first, last] = [from, to].map(t => at(t)(number));
      if (!first || !last) return null;
      const trail = [{t: from, x: first.x, y: first.y}];
      let hasGaps = false;
      for (let sample = sampleBefore(from) + 1; sample < count && timeOf(sample) < to; sample++) {
        const point = pointOf(rings[number], sample);
        hasGaps ||= Number.isNaN(point.x);
        if (distanceBetween(trail.at(-1), point) >= TRAIL_STEP_M) trail.push(point);
      }
      return {trail: [...trail, {t: to, x: last.x, y: last.y}], hasGaps};
    },
  };
};
