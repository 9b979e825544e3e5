import {firstIndexAtLeast, thinSamples} from '../../../core/telemetry.js';
import {TOP_SPEED_KPH} from './carData.js';

// More samples than this would pass 6 KB as compressed JSON. A lap at racing speed has fewer.
const MAX_SAMPLES = 450;
// Across a longer gap between readings, positions tell the distance better than speeds do.
const LONGEST_STEP_MS = 1500;
/** A lap in which a moving car is silent for longer than this has no telemetry. */
export const MAX_SILENCE_MS = 45_000;
const KPH_MS_PER_METRE = 3600;
const ROUNDING_M = 0.01;

const isHole = (from, to) => to.at - from.at > MAX_SILENCE_MS && from.speedKph + to.speedKph > 0;

/** The readings from one instant to another, with one at each end; null unless they cover it. */
const readingsBetween = (readings, from, to) => {
  const first = firstIndexAtLeast(readings, 'at', from + 1) - 1;
  const last = firstIndexAtLeast(readings, 'at', to);
  if (first < 0 || last <= first || last === readings.length) return null;
  const span = readings.slice(first, last + 1);
  if (span.some((reading, index) => index > 0 && isHole(span[index - 1], reading))) return null;
  // The ends repeat a reading: a speed interpolated from the next lap could pass this one's top.
  // The line is on a straight, so across a gap the quicker reading is the nearer one.
  const isHeld = span[1].at - span[0].at > LONGEST_STEP_MS && span[0].speedKph > span[1].speedKph;
  const opening = isHeld ? span[0] : span[1];
  return [{...opening, at: from}, ...span.slice(1, -1), {...span.at(-2), at: to}];
};

const metresBetween = (from, to, odometer) => {
  const stepMs = to.at - from.at;
  const bySpeed = (((from.speedKph + to.speedKph) / 2) * stepMs) / KPH_MS_PER_METRE;
  if (stepMs <= LONGEST_STEP_MS || bySpeed === 0) return bySpeed;
  // Positions can stick too, or leap to a spot far away.
  const byPosition = odometer.metresBetween(from.at, to.at);
  const isDrivable = byPosition > 0 && byPosition < (TOP_SPEED_KPH * stepMs) / KPH_MS_PER_METRE;
  return isDrivable ? byPosition : bySpeed;
};

/** A car's samples between two instants, with the distance driven so far, or null. */
export const traceOf = ({readings, odometer}, {from, to}) => {
  const span = readingsBetween(readings, from, to);
  let distanceM = 0;
  const samples = span?.map(({at, speedKph, throttle, brake, gear}, index) => {
    if (index > 0) distanceM += metresBetween(span[index - 1], span[index], odometer);
    return {distanceM, timeMs: at - from, speedKph, throttle, brake, gear};
  });
  return distanceM > 0 ? samples : null;
};

/**
 * Moves a trace onto the lap. One from line to line is scaled to the lap's length. Any other keeps
 * its own length and is held at the end that is on the line, or centred if neither is.
 */
export const placeOnLap = (trace, {startsOnLine, endsOnLine}, lengthM) => {
  const drivenM = trace.at(-1).distanceM;
  const scale = startsOnLine && endsOnLine ? lengthM / drivenM : 1;
  const spareM = startsOnLine ? 0 : lengthM - drivenM;
  const offsetM = endsOnLine ? spareM : spareM / 2;
  for (const sample of trace) sample.distanceM = offsetM + sample.distanceM * scale;
  const onLap = trace.filter(({distanceM}) => distanceM >= 0 && distanceM < lengthM + ROUNDING_M);
  return thinSamples(onLap, MAX_SAMPLES);
};
