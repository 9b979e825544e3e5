/*
 * A car's way round the track as timing sees it. `passed` counts crossings: laps done times the
 * mini-sectors in a lap, plus the number of the last one completed.
 */
import {wrap} from '../maths.js';

// More crossings than the longest race has, and a power of two.
const KEPT_CROSSINGS = 4096;
// A status for one of the last few mini-sectors, this soon, came late and is no new crossing.
const LATE_MINI_SECTORS = 3;
const LATE_MS = 15_000;
const LONGEST_FILL_MS = 10_000;

export const createCrossings = () => {
  const times = new Float64Array(KEPT_CROSSINGS).fill(NaN);
  const slot = passed => passed & (KEPT_CROSSINGS - 1);
  let fresh = [];

  /** Skipped mini-sectors go into frames at even steps, but are never used for a gap. */
  const fill = (steps, at, count) => {
    const from = Math.max(way.passedAt, at - LONGEST_FILL_MS);
    for (let step = 1; step < steps; step++) {
      times[slot(way.passed + step)] = NaN;
      const miniSector = wrap(way.passed + step, count);
      fresh.push({miniSector, at: Math.round(from + ((at - from) * step) / steps)});
    }
  };

  const way = {
    passed: null,
    passedAt: -Infinity,
    miniSector: null,

    /** When the car made a crossing; NaN if that was not seen. */
    timeAt: passed => (passed <= way.passed ? times[slot(passed)] : NaN),

    /** Returns how many mini-sectors this moved the car on: 0 if it is old news. */
    cross: (miniSector, time, count) => {
      const at = Math.max(Math.round(time), way.passedAt);
      way.passed ??= miniSector - 1;
      const steps = wrap(miniSector - way.passed, count);
      const isLate = steps > 1 && steps >= count - LATE_MINI_SECTORS && at - way.passedAt < LATE_MS;
      if (steps === 0 || isLate) return 0;
      fill(steps, at, count);
      fresh.push({miniSector, at});
      way.passed += steps;
      way.passedAt = at;
      way.miniSector = miniSector;
      times[slot(way.passed)] = at;
      return steps;
    },

    /** Takes back the time of the latest crossing. */
    untime: () => {
      times[slot(way.passed)] = NaN;
    },

    /** Starts again from a mini-sector (or null) that the car completed at an unknown time. */
    restartAt: miniSector => {
      times.fill(NaN);
      way.passed = miniSector;
      way.miniSector = miniSector;
    },

    /** Renumbers the laps, given that the car is near the line with `laps` done. */
    alignTo: (laps, count) => {
      const shift = Math.round((laps * count - 1 - way.passed) / count) * count;
      if (way.passed === null || shift === 0) return;
      const latest = way.timeAt(way.passed);
      times.fill(NaN);
      way.passed += shift;
      times[slot(way.passed)] = latest;
    },

    takeFresh: () => {
      const taken = fresh;
      fresh = [];
      return taken;
    },
  };
  return way;
};
