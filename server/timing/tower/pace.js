import {median, quantile, sum} from '../maths.js';
import {GRID_MINI_SECTORS} from './segments.js';

const KEPT_LAPS = 15;
const FAST_WITHIN = 1.1;
// Longer than this, the car stood still somewhere.
const LONGEST_MINI_SECTOR_MS = 30_000;
// An out-lap, or the first lap of a race, lacks its first few mini-sectors.
const MOST_MISSING = 1 / 3;

const KEPT_WARM_UPS = 100;
// On the way to the grid most cars crawl somewhere, and few do so everywhere.
const BRISK_SHARE = 0.1;

const isRun = ms => ms > 0 && ms < LONGEST_MINI_SECTOR_MS;

const endsOf = durations => {
  const lapMs = sum(durations);
  let elapsedMs = 0;
  return durations.map(ms => (elapsedMs += ms) / lapMs);
};

/** A mini-sector's even part of the time between the nearest crossings that were seen. */
const sharedOut = (crossedAt, miniSector) => {
  const from = crossedAt.findLastIndex((at, index) => at && index <= miniSector);
  const to = crossedAt.findIndex((at, index) => at && index > miniSector);
  return (crossedAt[to] - crossedAt[from]) / (to - from);
};

/** The usual time stands in for one that is missing, and limits those of the grid, where all crawl. */
const briskDurations = warmUps => {
  const brisk = warmUps.map(times => quantile(times, BRISK_SHARE));
  const usualMs = median(brisk.filter(isRun)) ?? 1;
  const gridFrom = brisk.length - GRID_MINI_SECTORS;
  // The front of a grid may lie past the line, in the first mini-sector.
  return brisk.map((ms = usualMs, index) =>
    index > 0 && index < gridFrom ? ms : Math.min(ms, usualMs),
  );
};

/** How long each mini-sector takes at speed, from the quickest laps so far. */
export const createPace = count => {
  const warmUps = Array.from({length: count}, () => []);
  let laps = [];
  let ends = null;

  const pace = {
    /** Milliseconds for each mini-sector, and their sum. Null until a car has been round. */
    durations: null,
    lapMs: null,
    /** The time taken by the start of each mini-sector, and by the end of the last. */
    elapsed: null,

    /** Where each mini-sector ends, as a share of the lap's time. */
    ends: () => (ends ??= endsOf(pace.durations ?? briskDurations(warmUps))),

    /** Takes a time through one mini-sector before a race, which is all there is to go by on lap 1. */
    noteWarmUp: (miniSector, ms) => {
      if (!isRun(ms) || warmUps[miniSector].length === KEPT_WARM_UPS) return;
      warmUps[miniSector].push(ms);
      ends = null;
    },

    /** Takes a lap's crossing times from line to line, with NaN for those that were not seen. */
    noteLap: crossedAt => {
      if (laps.length === KEPT_LAPS && crossedAt.at(-1) - crossedAt[0] >= laps.at(-1).ms) return;
      const seen = crossedAt.slice(1).map((at, index) => at - crossedAt[index]);
      const runs = seen.filter(isRun);
      if (runs.length < count * (1 - MOST_MISSING)) return;
      const standIn = index =>
        [sharedOut(crossedAt, index), pace.durations?.[index]].find(isRun) ?? median(runs);
      const durations = seen.map((ms, index) => (isRun(ms) ? ms : standIn(index)));
      const lap = {seen, durations, ms: sum(durations)};
      if (laps.length === KEPT_LAPS && lap.ms >= laps.at(-1).ms) return;
      laps = [...laps, lap].sort((a, b) => a.ms - b.ms).slice(0, KEPT_LAPS);

      const fast = laps.filter(({ms}) => ms <= laps[0].ms * FAST_WITHIN);
      const usualMs = (kind, index) => median(fast.map(each => each[kind][index]).filter(isRun));
      pace.durations = seen.map(
        (_, index) => usualMs('seen', index) ?? usualMs('durations', index),
      );
      pace.lapMs = 0;
      pace.elapsed = [0, ...pace.durations.map(ms => (pace.lapMs += ms))];
      ends = null;
    },
  };
  return pace;
};
