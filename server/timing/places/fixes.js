import {parseUtc} from '../values.js';

const FARTHEST_UNITS = 1e7;
// Samples are stamped at their source. Further than this from their message, that clock is wrong.
const LONGEST_SKEW_MS = 10_000;

const isCoordinate = value => typeof value === 'number' && Math.abs(value) < FARTHEST_UNITS;

/** 0,0,0 means no fix. */
export const isFix = entry =>
  isCoordinate(entry?.X) && isCoordinate(entry.Y) && Boolean(entry.X || entry.Y || entry.Z);

/** Calls `onSample(t, entries)` for each sample of a Position message, on the feed's clock. */
export const readSamples = ({data, time}, onSample) => {
  const samples = Array.isArray(data.Position) ? data.Position : [];
  const times = samples.map(sample => parseUtc(sample?.Timestamp));
  const skewMs = time - times.at(-1);
  samples.forEach((sample, index) => {
    const t = times[index] + (Math.abs(skewMs) > LONGEST_SKEW_MS ? skewMs : 0);
    if (Math.abs(time - t) <= 2 * LONGEST_SKEW_MS) onSample(t, sample.Entries);
  });
};
