/* From evidence to lap times: each car's pace, what following another does to it, and a stop's cost. */
import {median} from '../maths.js';

export const LAPS_AHEAD = 5;
const USUAL_PIT_LANE_MS = 23_000;
// No stop beats the usual one by more. A quicker visit was a drive through the lane.
const QUICK_STOP_MS = 1000;
// As close as one car crosses the line behind another that it cannot pass.
const HELD_AT_MS = 500;
// Of a stop's cost under green, what is left when the field has to drive slowly. On such laps of
// 2022 and 2023, the median car that stopped lost 12.5 s to its neighbours, or 0.6 of the usual.
const NEUTRAL_SHARES = {sc: 0.55, vsc: 0.65, red: 0};

/** A car's lap in clear air, in milliseconds slower than the field. */
const paceOf = ({lastMs, stintMs, raceMs, cleanLaps, tyreAge, traffic}, weights) => {
  // Early in a stint its few laps say less, and the car's whole race more.
  const doubt = 1 / (1 + cleanLaps / 2);
  return (
    weights.last * lastMs +
    weights.stint * stintMs +
    weights.race * raceMs +
    doubt * (weights.raceInDoubt * (raceMs - stintMs) - weights.freshTyresMs) +
    weights.wearMs * Math.sqrt(tyreAge) -
    weights.heldUpMs * traffic
  );
};

/** The gap after one more lap, for a car whose pace is `gainMs` a lap better than the one ahead. */
export const gapAfterLap = (gapMs, gainMs, weights) => {
  if (gapMs <= 0) return gapMs - gainMs;
  const inWake = Math.max(0, 1 - gapMs / weights.wakeMs);
  const nextMs = gapMs - gainMs + inWake * weights.dirtyAirMs;
  return gainMs < weights.passingMs ? Math.max(nextMs, Math.min(gapMs, HELD_AT_MS)) : nextMs;
};

/** `values` drawn towards `prior`, which counts as `priorCount` of them. */
const drawnTo = (prior, priorCount, values) =>
  values.length === 0
    ? prior
    : (prior * priorCount + median(values) * values.length) / (priorCount + values.length);

/** Old tyres are left behind in a stop, which wins some of its time back at once. */
const newTyreGainMs = (tyreAge, weights) => weights.newTyreMs * Math.sqrt(tyreAge);

/** From the pit lane's time at first, and more and more from what this race's stops have cost. */
const greenLossOf = ({earlierPitLaneMs, stops}, weights) => {
  const laneTimes = stops.flatMap(({pitLaneMs}) =>
    pitLaneMs > 0 && pitLaneMs < 2 * USUAL_PIT_LANE_MS ? pitLaneMs : [],
  );
  const laneMs = drawnTo(earlierPitLaneMs ?? median(laneTimes) ?? USUAL_PIT_LANE_MS, 2, laneTimes);
  const expectedMs = weights.lossMs + weights.lane * (laneMs - USUAL_PIT_LANE_MS);
  const losses = stops
    .filter(stop => stop.lostMs !== null)
    .map(({lostMs, pitLaneMs, tyreAge}) => {
      const slowStopMs = Math.max(-QUICK_STOP_MS, (pitLaneMs ?? laneMs) - laneMs);
      return lostMs - slowStopMs + newTyreGainMs(tyreAge, weights) + weights.offsetMs;
    });
  return drawnTo(expectedMs, weights.priorStops, losses);
};

/** A car's lap-end times so far, and then its next few. `ahead` is the same of the car ahead. */
const timesOf = ({crossedMs}, {paceMs, owedMs, ahead}, weights) => {
  const times = crossedMs.slice();
  for (let at = crossedMs.length; at < crossedMs.length + LAPS_AHEAD; at++) {
    const beforeMs = times[at - 1] ?? 0;
    if (owedMs > 0 && at === crossedMs.length) times.push(beforeMs + paceMs + owedMs);
    else if (ahead[at] && ahead[at - 1]) {
      const gainMs = ahead[at] - ahead[at - 1] - paceMs;
      times.push(ahead[at] + gapAfterLap(beforeMs - ahead[at - 1], gainMs, weights));
    } else times.push(beforeMs + paceMs);
  }
  return times;
};

/** The forecast itself. `flag` is the one that is out. */
export const project = (evidence, weights, flag) => {
  const share = NEUTRAL_SHARES[flag] ?? 1;
  const greenLossMs = greenLossOf(evidence, weights);
  const lossAt = tyreAge => share * (greenLossMs - newTyreGainMs(tyreAge + 1, weights));
  let ahead = [];

  const cars = evidence.cars.map(each => {
    const {car, cleanLaps, tyreAge, inLapMs, stintMs, raceMs} = each;
    const paceMs = evidence.fieldMs + paceOf(each, weights);
    // A car that has just come in has yet to pay for the rest of its stop, and holds nobody up.
    const owedMs =
      inLapMs > 0 ? Math.max(0, share * greenLossMs - Math.max(0, inLapMs - paceMs)) : 0;
    const times = timesOf(car, {paceMs, owedMs, ahead}, weights);
    if (owedMs === 0) ahead = times;

    const lossMs = lossAt(tyreAge) + (car.penaltyMs ?? 0);
    const twoLapsMs = 2 * paceMs + weights.revived * (raceMs - stintMs);
    return {
      driverId: car.driverId,
      stayOutMs: times.slice(-LAPS_AHEAD).map(Math.round),
      afterStopMs: Math.round((car.crossedMs.at(-1) ?? 0) + owedMs + twoLapsMs + lossMs),
      lossMs: Math.round(lossMs),
      paceMs: Math.round(paceMs),
      cleanLaps,
    };
  });
  const usualAge = median(evidence.cars.map(({tyreAge}) => tyreAge)) ?? 0;
  return {pitLossMs: Math.round(lossAt(usualAge)), cars};
};
