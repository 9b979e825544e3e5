/* Rules on a lap's TelemetrySample[], which is ordered by distance and by time. */

// What an error of one unit in each trace is worth in km/h, so braking points are kept first.
const WEIGHTS = {throttle: 0.3, brake: 500, gear: 8};

// Cars report about four times a second, so a longer and wider step than this is a lost signal.
const SILENCE = {timeMs: 2000, distanceM: 75};

const isSilence = (from, to) =>
  to.timeMs - from.timeMs > SILENCE.timeMs && to.distanceM - from.distanceM > SILENCE.distanceM;

/** The samples in pieces, cut wherever the car's signal was lost. */
export const splitAtSilences = samples => {
  const pieces = [];
  samples.forEach((sample, index) => {
    if (index === 0 || isSilence(samples[index - 1], sample)) pieces.push([]);
    pieces.at(-1).push(sample);
  });
  return pieces;
};

/** Whether the car's signal held all the way from one distance to another. */
export const isHeardBetween = (samples, fromM, toM) =>
  splitAtSilences(samples).some(
    // A standing start, or a reading that has just missed the line, begins a little way in.
    piece => piece[0].distanceM <= fromM + SILENCE.distanceM && piece.at(-1).distanceM >= toM,
  );

/** The index of the first item whose rising `field` is at least `value`, or the list's length. */
export const firstIndexAtLeast = (items, field, value) => {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle][field] < value) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const mix = (from, to, share) => from + (to - from) * share;

/** The items on either side of a value of `field`, and how far between them it lies. */
const locate = (items, field, value) => {
  const index = firstIndexAtLeast(items, field, value);
  const from = items[Math.max(0, index - 1)];
  const to = items[Math.min(index, items.length - 1)];
  return {from, to, share: from === to ? 0 : (value - from[field]) / (to[field] - from[field])};
};

/** The value of `wanted` where the rising `field` is `value`; beyond the ends, that of the end. */
export const interpolate = (items, field, value, wanted) => {
  const {from, to, share} = locate(items, field, value);
  return mix(from[wanted], to[wanted], share);
};

const isSilentAt = (samples, distanceM) => {
  const {from, to, share} = locate(samples, 'distanceM', distanceM);
  return share < 1 && isSilence(from, to);
};

/** The car's state at a distance, or null without data: before a pit exit, or in a lost signal. */
export const sampleAt = (samples, distanceM) => {
  const last = samples[samples.length - 1];
  if (!last || distanceM < samples[0].distanceM || distanceM > last.distanceM) return null;
  if (isSilentAt(samples, distanceM)) return null;
  const {from, to, share} = locate(samples, 'distanceM', distanceM);
  const {brake, gear} = share < 1 ? from : to;
  const between = field => Math.round(mix(from[field], to[field], share));
  return {
    distanceM,
    timeMs: between('timeMs'),
    speedKph: between('speedKph'),
    throttle: between('throttle'),
    brake,
    gear,
  };
};

/** The stretch between two kept samples, with the sample that a straight line misses most. */
const stretchOf = (samples, first, last) => {
  const [from, to] = [samples[first], samples[last]];
  const stretch = {first, last, worst: null, error: -1};
  for (let index = first + 1; index < last; index++) {
    const sample = samples[index];
    const share = (sample.distanceM - from.distanceM) / (to.distanceM - from.distanceM || 1);
    const error =
      Math.abs(sample.speedKph - mix(from.speedKph, to.speedKph, share)) +
      Math.abs(sample.throttle - mix(from.throttle, to.throttle, share)) * WEIGHTS.throttle +
      Math.abs(sample.brake - mix(Number(from.brake), Number(to.brake), share)) * WEIGHTS.brake +
      Math.abs(sample.gear - mix(from.gear, to.gear, share)) * WEIGHTS.gear;
    if (error > stretch.error) {
      stretch.worst = index;
      stretch.error = error;
    }
  }
  return stretch;
};

/**
 * At most `count` (4 or more) of the samples: the ends, the top and lowest speeds, and then
 * whichever a line through those kept so far misses most.
 */
export const thinSamples = (samples, count = 200) => {
  if (samples.length <= count) return samples;
  const speeds = samples.map(sample => sample.speedKph);
  const extremes = [Math.max(...speeds), Math.min(...speeds)].map(speed => speeds.indexOf(speed));
  const kept = new Set([0, ...extremes.sort((a, b) => a - b), samples.length - 1]);
  const seeds = [...kept];
  const stretches = [];
  const queue = (first, last) => {
    const stretch = stretchOf(samples, first, last);
    stretches.splice(firstIndexAtLeast(stretches, 'error', stretch.error), 0, stretch);
  };
  seeds.slice(1).forEach((last, index) => queue(seeds[index], last));
  while (kept.size < count) {
    const {first, worst, last} = stretches.pop();
    kept.add(worst);
    queue(first, worst);
    queue(worst, last);
  }
  return samples.filter((_, index) => kept.has(index));
};

/** A lap's official times at the ends of its first two sectors; null where one is unknown. */
export const splitsOf = ({s1Ms, s2Ms}) => [s1Ms, s1Ms && s2Ms ? s1Ms + s2Ms : null];

/** Where on the lap its first two sectors end, in metres; null where that is unknown. */
export const sectorDistances = ({lap, samples}) =>
  splitsOf(lap).map(split => (split ? interpolate(samples, 'timeMs', split, 'distanceM') : null));

/** The mean of some runs' `sectorDistances`, leaving out any that fell in a lost signal. */
export const sectorLines = runs =>
  [0, 1].map(sector => {
    const known = runs.flatMap(run => {
      const distanceM = run.samples.length > 0 ? sectorDistances(run)[sector] : null;
      return distanceM === null || isSilentAt(run.samples, distanceM) ? [] : [distanceM];
    });
    return known.length > 0 ? known.reduce((sum, each) => sum + each) / known.length : null;
  });
