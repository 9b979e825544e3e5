/** Slow repairs in races take about 95 s, and the shortest wait under a red flag over ten minutes. */
export const LONGEST_RACE_STOP_MS = 180_000;

/**
 * Whether a visit to the pit lane in a race was short enough to be a stop. Any longer and the car
 * was in its garage or waiting out a red flag. It holds for every source of stops.
 */
export const isRaceStop = ({durationMs}) => durationMs <= LONGEST_RACE_STOP_MS;
