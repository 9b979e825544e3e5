// Slow repairs in races take about 95 s.
const LONGEST_RACE_STOP_MS = 180_000;
const LONGEST_PRACTICE_STOP_MS = 60_000;

/**
 * Whether a time in the pit lane can be a pit stop, whatever its source. Any longer, and the car
 * stood in its garage or waited under a red flag.
 */
export const isStopLength = (durationMs, {race = true} = {}) =>
  durationMs <= (race ? LONGEST_RACE_STOP_MS : LONGEST_PRACTICE_STOP_MS);
