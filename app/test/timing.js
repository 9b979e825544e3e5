/* Made-up laps, stops and car data for the test season's sessions. */
import {lapOf} from '../../test/support/laps';
import {DRIVERS} from './season';

export const [NORRIS, LECLERC, PIASTRI, HAMILTON] = DRIVERS.map(driver => driver.id);

/** Laps from `[driverId, lap, [s1Ms, s2Ms, s3Ms], changes]`. */
export const makeLaps = (sessionId, rows) =>
  rows.map(([driverId, lap, sectors, changes]) =>
    lapOf(driverId, lap, sectors, {
      sessionId,
      endedAt: lap * 100_000,
      hasTelemetry: true,
      ...changes,
    }),
  );

/** Norris's quickest lap is deleted, and Piastri is out in Q1. */
export const QUALIFYING_LAPS = makeLaps('2026-china-q', [
  [NORRIS, 1, [30_300, 30_400, 30_500], {qSegment: 'Q1'}],
  [NORRIS, 2, [29_000, 29_100, 29_200], {qSegment: 'Q3', deleted: true}],
  [NORRIS, 3, [29_900, 30_000, 30_100], {qSegment: 'Q3'}],
  [LECLERC, 1, [30_200, 30_250, 30_600], {qSegment: 'Q1'}],
  [LECLERC, 2, [29_800, 30_350, 30_350], {qSegment: 'Q3'}],
  [PIASTRI, 1, [31_000, 31_100, 31_200], {qSegment: 'Q1'}],
]);

/** A lap of 5 km in `timeMs`, flat out at `topKph` but for one corner in the middle. */
export const makeSamples = (timeMs, topKph = 320) =>
  Array.from({length: 201}, (_, index) => {
    const brake = index >= 90 && index < 110;
    return {
      distanceM: index * 25,
      timeMs: Math.round((timeMs * index) / 200),
      speedKph: brake ? 80 : topKph,
      throttle: brake ? 0 : 100,
      brake,
      gear: brake ? 2 : 8,
    };
  });

/** What a backend answers for a recorded session. Each lap's top speed is 320 plus its number. */
export const timingRoutes = (sessionId, {laps = [], stops = [], stints = [], flags = []} = {}) => ({
  [`/sessions/${sessionId}/laps`]: laps,
  [`/sessions/${sessionId}/pit-stops`]: stops.map(stop => ({sessionId, ...stop})),
  [`/sessions/${sessionId}/stints`]: stints.map(stint => ({sessionId, startAge: 0, ...stint})),
  [`/timelines/${sessionId}`]: {startT: null, roster: [], flags},
  ...Object.fromEntries(
    laps.map(({driverId, lap, timeMs}) => [
      `/sessions/${sessionId}/telemetry/${driverId}/${lap}`,
      makeSamples(timeMs, 320 + lap),
    ]),
  ),
});
