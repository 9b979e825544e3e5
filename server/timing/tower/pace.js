import {quantile} from '../maths.js';

const SAMPLES = 80;
// Quick enough to leave out cool-down laps, but not the one time that a late message shortened.
const FAST_QUANTILE = 0.12;

/** How long each mini-sector takes at speed, from the latest runs through it. */
export const createPace = count => {
  const samples = Array.from({length: count}, () => []);
  const fast = new Array(count).fill(null);
  const noted = new Array(count).fill(0);

  return {
    note: (miniSector, ms) => {
      const runs = noted[miniSector]++;
      samples[miniSector][runs % SAMPLES] = ms;
      if (runs < SAMPLES || runs % 10 === 0) {
        fast[miniSector] = quantile(samples[miniSector], FAST_QUANTILE);
      }
    },
    /** Milliseconds for each mini-sector; null for one that nobody has run yet. */
    fast,
  };
};
