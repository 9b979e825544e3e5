import {firstIndexAtLeast, thinSamples} from '../../../core/telemetry.js';

// More samples than this would pass 6 KB as compressed JSON. A lap at racing speed has fewer.
const MAX_SAMPLES = 450;
// Over a longer silence, the distance that a moving car covered is a guess.
const MAX_SILENCE_MS = 5000;
const KPH_MS_PER_METRE = 3600;

const isHole = (from, to) => to.at - from.at > MAX_SILENCE_MS && from.speedKph + to.speedKph > 0;

const readingAt = (from, to, at) => {
  const share = (at - from.at) / (to.at - from.at);
  return {...from, at, speedKph: from.speedKph + (to.speedKph - from.speedKph) * share};
};

/** The readings from one instant to another, with one at each end; null unless they cover it. */
const readingsBetween = (readings, from, to) => {
  const first = firstIndexAtLeast(readings, 'at', from + 1) - 1;
  const last = firstIndexAtLeast(readings, 'at', to);
  if (first < 0 || last <= first || last === readings.length) return null;
  const span = readings.slice(first, last + 1);
  if (span.some((reading, index) => index > 0 && isHole(span[index - 1], reading))) return null;
  return [
    readingAt(span[0], span[1], from),
    ...span.slice(1, -1),
    readingAt(span.at(-2), span.at(-1), to),
  ];
};

/** Samples between two instants, with the distance that the speeds add up to, or null. */
export const traceOf = (readings, {from, to}) => {
  const span = readingsBetween(readings, from, to);
  let distanceM = 0;
  const samples = span?.map(({at, speedKph, throttle, brake, gear}, index) => {
    const before = span[Math.max(0, index - 1)];
    distanceM += (((before.speedKph + speedKph) / 2) * (at - before.at)) / KPH_MS_PER_METRE;
    return {distanceM, timeMs: at - from, speedKph, throttle, brake, gear};
  });
  return distanceM > 0 ? samples : null;
};

/**
 * Lays a trace on the lap. One from line to line is scaled to the lap's length. Any other keeps
 * its own length and is held at the end that is on the line, or centred if neither is.
 */
export const placeOnLap = (trace, {startsOnLine, endsOnLine}, lengthM) => {
  const drivenM = trace.at(-1).distanceM;
  const scale = startsOnLine && endsOnLine ? lengthM / drivenM : 1;
  const spareM = startsOnLine ? 0 : lengthM - drivenM;
  const offsetM = endsOnLine ? spareM : spareM / 2;
  const placed = trace
    .map(sample => ({...sample, distanceM: offsetM + sample.distanceM * scale}))
    .filter(({distanceM}) => distanceM >= 0 && distanceM < lengthM + 0.01);
  return thinSamples(placed, MAX_SAMPLES);
};
