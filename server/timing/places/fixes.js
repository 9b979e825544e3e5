import {parseUtc} from '../../feed/formats/payloads.js';
import {headingOf} from '../track/projection.js';

const UNITS_PER_METRE = 10;
const FARTHEST_UNITS = 1e7;
const LONGEST_GAP_MS = 3500;
// Samples are stamped at their source. Further than this from their message, that clock is wrong.
const LONGEST_SKEW_MS = 10_000;
const KEPT_SAMPLES = 400;

const isCoordinate = value => typeof value === 'number' && Math.abs(value) < FARTHEST_UNITS;

/** Null for 0,0,0, which means no fix. */
const pointOf = (entry, t) => {
  if (!isCoordinate(entry?.X) || !isCoordinate(entry.Y)) return null;
  if (entry.X === 0 && entry.Y === 0 && !entry.Z) return null;
  return {t, x: entry.X / UNITS_PER_METRE, y: entry.Y / UNITS_PER_METRE};
};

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

/** One car's positions that frames have yet to use. */
export const createFixes = () => {
  const points = [];

  return {
    /** Returns the entry as a point `{t, x, y}` in metres, or null if it holds no fix. */
    add: (entry, t) => {
      const point = pointOf(entry, t);
      if (point && points.push(point) > KEPT_SAMPLES) points.shift();
      return point;
    },

    /** The position and heading at t, between two samples; t may never go back. */
    at: t => {
      while (points.length > 1 && points[1].t < t) points.shift();
      const [before, after] = points;
      if (!after || before.t > t || after.t - before.t > LONGEST_GAP_MS) return null;
      const part = (t - before.t) / (after.t - before.t);
      return {
        x: before.x + (after.x - before.x) * part,
        y: before.y + (after.y - before.y) * part,
        heading: headingOf(before, after),
      };
    },
  };
};
