import {median, sum} from '../maths.js';

const KEPT_LAPS = 15;
const FAST_WITHIN = 1.1;
// Longer than this, the car stood still somewhere.
const LONGEST_MINI_SECTOR_MS = 30_000;
// An out-lap, or the first lap of a race, lacks its first few mini-sectors.
const MOST_MISSING = 1 / 3;

const isRun = ms => ms > 0 && ms < LONGEST_MINI_SECTOR_MS;

const endsOf = durations =>
  durations.map((_, index) => sum(durations.slice(0, index + 1)) / sum(durations));

/** How long each mini-sector takes at speed, from the quickest laps so far. */
export const createPace = count => {
  let laps = [];

  const pace = {
    /** Milliseconds for each mini-sector, and their sum. Null until a car has been round. */
    durations: null,
    lapMs: null,
    /** Where each ends, as a share of the lap's time. They are equal until then. */
    ends: endsOf(new Array(count).fill(1)),

    /** Takes a lap's time through each mini-sector, with NaN where that was not seen. */
    noteLap: times => {
      const seen = times.filter(isRun);
      if (seen.length < count * (1 - MOST_MISSING)) return;
      const standIn = index => pace.durations?.[index] ?? median(seen);
      const durations = times.map((ms, index) => (isRun(ms) ? ms : standIn(index)));
      const lap = {durations, ms: sum(durations)};
      if (laps.length === KEPT_LAPS && lap.ms >= laps.at(-1).ms) return;
      laps = [...laps, lap].sort((a, b) => a.ms - b.ms).slice(0, KEPT_LAPS);

      const fast = laps.filter(({ms}) => ms <= laps[0].ms * FAST_WITHIN);
      pace.durations = times.map((_, index) => median(fast.map(each => each.durations[index])));
      pace.lapMs = sum(pace.durations);
      pace.ends = endsOf(pace.durations);
    },
  };
  return pace;
};
