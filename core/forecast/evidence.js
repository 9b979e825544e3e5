/*
 * What a race's laps so far say of each car's pace and of the cost of a stop. Nothing here depends
 * on the fitted weights. It runs on phones once a lap or so, hence the plain loops.
 */
import {clamp, median} from '../maths.js';

// So many clean laps make a lap's median the pace of the field.
const LEAST_CARS = 4;
const STINT_LAPS = 12;
const TYPICAL_OF_LAPS = 5;
// Each older lap of a stint counts this much of the one after it.
const PACE_FADE = 0.85;
const TRAFFIC_FADE = 0.7;
// A lap further than this from a car's typical one was a mistake or a fight, not its pace.
const MOST_QUICKER_MS = 1000;
const MOST_SLOWER_MS = 800;
const MOST_OFF_FIELD_MS = 2500;
// A field whose pace changes by more than this over a stop is in rain, or on a drying track.
const STEADY_WITHIN_MS = 2000;
const CLEAR_AIR_MS = 2200;
const RIGHT_BEHIND_MS = 800;

const lapMsOf = ({crossedMs}, lap) => crossedMs[lap - 1] - crossedMs[lap - 2];

/** By lap number, a car's times on green laps that it neither began nor ended in the pit lane. */
const cleanLapsOf = ({crossedMs, stops}, neutralLaps) => {
  const times = [0, 0];
  // A time that is not known is null, and spoils the laps on both sides of it.
  for (let at = 1; at < crossedMs.length; at++) {
    times.push(crossedMs[at] && crossedMs[at - 1] ? crossedMs[at] - crossedMs[at - 1] : 0);
  }
  for (const lap of neutralLaps) times[lap] = 0;
  for (const {lap} of stops) times[lap] = times[lap + 1] = 0;
  return times;
};

/** By lap number, the field's median clean lap, or 0. */
const fieldLapsOf = (cleanLaps, lastLap) => {
  const least = clamp(cleanLaps.length, 1, LEAST_CARS);
  const field = [0, 0];
  for (let lap = 2; lap <= lastLap; lap++) {
    const times = [];
    for (let at = 0; at < cleanLaps.length; at++) {
      if (cleanLaps[at][lap]) times.push(cleanLaps[at][lap]);
    }
    field.push(times.length >= least ? median(times) : 0);
  }
  return field;
};

/** From 0 in clear air to 1 right behind the car ahead. */
const closenessOf = (car, ahead, lap) => {
  const gapMs = ahead ? car.crossedMs[lap - 1] - ahead.crossedMs[lap - 1] : NaN;
  return gapMs > 0 ? clamp((CLEAR_AIR_MS - gapMs) / (CLEAR_AIR_MS - RIGHT_BEHIND_MS), 0, 1) : 0;
};

const fadingMean = (values, fade) => {
  let [sum, total] = [0, 0];
  for (let at = 0, weight = 1; at < values.length; at++, weight *= fade) {
    sum += values[at] * weight;
    total += weight;
  }
  return total && sum / total;
};

const lastStopBy = ({stops}, lap) =>
  stops.reduce((last, stop) => (stop.lap <= lap && stop.lap > last ? stop.lap : last), 0);

/** Paces are in milliseconds a lap slower than the field. */
const paceEvidence = (car, ahead, clean, field) => {
  const laps = car.crossedMs.length;
  const stopLap = lastStopBy(car, laps);
  const [stint, closeness] = [[], []];
  // Two laps at the field's pace stand in for all that is not known yet.
  let [raceSum, raceLaps] = [0, 2];
  for (let lap = laps; lap > 1; lap--) {
    if (!clean[lap] || !field[lap]) continue;
    const offMs = clean[lap] - field[lap];
    raceSum += clamp(offMs, -MOST_OFF_FIELD_MS, MOST_OFF_FIELD_MS);
    raceLaps++;
    if (lap <= stopLap || stint.length === STINT_LAPS) continue;
    stint.push(offMs);
    if (closeness.length < TYPICAL_OF_LAPS) closeness.push(closenessOf(car, ahead, lap));
  }
  const typicalMs = median(stint.slice(0, TYPICAL_OF_LAPS));
  const tamed = stint.map(ms => clamp(ms, typicalMs - MOST_QUICKER_MS, typicalMs + MOST_SLOWER_MS));
  return {
    cleanLaps: stint.length,
    tyreAge: laps - stopLap,
    lastMs: tamed[0] ?? 0,
    stintMs: fadingMean(tamed, PACE_FADE),
    raceMs: raceSum / raceLaps,
    traffic: fadingMean(closeness, TRAFFIC_FADE),
  };
};

/** The time of the in-lap and out-lap beyond two of the car's laps before them, while the field ran at a steady pace. */
const stopEvidence = (car, {lap, pitLaneMs}, clean, field) => {
  const beforeMs = Math.min(clean[lap - 1] || Infinity, clean[lap - 2] || Infinity);
  const lostMs = lapMsOf(car, lap) + lapMsOf(car, lap + 1) - 2 * beforeMs;
  const [fieldBeforeMs, fieldAfterMs] = [field[lap - 2] || field[lap - 1], field[lap + 1]];
  const isSteady = field[lap] && Math.abs(fieldAfterMs - fieldBeforeMs) < STEADY_WITHIN_MS;
  const isUsual =
    isSteady && car.crossedMs[lap - 1] && lostMs > 0 && lastStopBy(car, lap + 1) === lap;
  return {pitLaneMs, lostMs: isUsual ? lostMs : null, tyreAge: lap - lastStopBy(car, lap - 1)};
};

const inRunningOrder = (a, b) =>
  b.crossedMs.length - a.crossedMs.length || a.crossedMs.at(-1) - b.crossedMs.at(-1);

/** `cars` come out in running order. `fieldMs` is the field's lap, from its last green ones. */
export const evidenceOf = ({neutralLaps = [], earlierPitLaneMs = null, cars}) => {
  const order = [...cars].sort(inRunningOrder);
  const cleanLaps = order.map(car => cleanLapsOf(car, neutralLaps));
  const field = fieldLapsOf(cleanLaps, order[0]?.crossedMs.length ?? 0);
  const anyLapMs = () => median(order.flatMap(({crossedMs}) => crossedMs[0] ?? [])) ?? 0;
  return {
    earlierPitLaneMs,
    fieldMs: median(field.filter(Boolean).slice(-3)) ?? anyLapMs(),
    stops: order.flatMap((car, rank) =>
      car.stops.map(stop => stopEvidence(car, stop, cleanLaps[rank], field)),
    ),
    cars: order.map((car, rank) => {
      const pace = paceEvidence(car, order[rank - 1], cleanLaps[rank], field);
      const laps = car.crossedMs.length;
      return {car, ...pace, inLapMs: pace.tyreAge === 0 ? lapMsOf(car, laps) : NaN};
    }),
  };
};
