import {median} from '../maths.js';
import {createCarData} from './carData.js';
import {LATE_MS} from '../state/carLog.js';
import {MAX_SILENCE_MS, placeOnLap, traceOf} from './lapTrace.js';
import {encodeTelemetry} from './telemetryCodec.js';

// Speeds that add up to a lap this much longer or shorter than the others cannot be placed on it.
const MAX_DRIFT = 0.25;

/** The stretch of time that a lap's telemetry covers; `from` is null when that is not known. */
const windowOf = (lap, before, startT) => {
  const end = {to: lap.endedAt, endsOnLine: lap.crossedAt !== null};
  if (lap.timeMs && !lap.timeEstimated && lap.crossedAt) {
    return {...end, from: lap.crossedAt - lap.timeMs, startsOnLine: lap.lap > 1};
  }
  if (lap.pitOut) return {...end, from: lap.leftPitAt, startsOnLine: false};
  if (lap.lap === 1) return {...end, from: startT, startsOnLine: false};
  return {...end, from: before?.lap === lap.lap - 1 ? before.crossedAt : null, startsOnLine: true};
};

/** The stretch of the feed whose car data these laps need, with room for a silence at each end. */
export const spanOfLaps = (cars, startT) => {
  const span = {from: Infinity, to: -Infinity};
  for (const {laps} of cars) {
    laps.forEach((lap, index) => {
      const {from, to} = windowOf(lap, laps[index - 1], startT);
      if (!from || !to) return;
      span.from = Math.min(span.from, from - 2 * MAX_SILENCE_MS);
      span.to = Math.max(span.to, to + 2 * MAX_SILENCE_MS);
    });
  }
  return span;
};

/** Whether all of a lap is in. A car in the pit lane may yet reach the line and be timed. */
const isSettled = (lap, {readings}, now) => {
  const isCovered = lap.crossedAt !== null && readings.at(-1)?.at >= lap.crossedAt;
  return lap.endedAt !== null && now - lap.endedAt > (isCovered ? LATE_MS : MAX_SILENCE_MS);
};

/** Cuts car data into laps, handing each lap out once and then letting go of its readings. */
export const createTelemetry = numbers => {
  const carData = createCarData(numbers);
  const lastTaken = new Map();
  const wholeLapsM = [];

  const takeTraces = ({number, laps}, {now, startT}) => {
    const car = carData.of(number);
    const traces = [];
    let takenUntil = null;
    laps.forEach((lap, index) => {
      if (lap.lap <= lastTaken.get(number) || !isSettled(lap, car, now)) return;
      const window = windowOf(lap, laps[index - 1], startT);
      const trace = window.from && traceOf(car, window);
      if (trace) traces.push({number, lap: lap.lap, window, trace});
      lastTaken.set(number, lap.lap);
      takenUntil = lap.endedAt;
    });
    if (takenUntil) carData.dropBefore(number, takenUntil - LATE_MS);
    return traces;
  };

  const take = (cars, {lengthM, ...session}) => {
    const traces = cars.flatMap(car => takeTraces(car, session));
    const isWhole = ({window}) => window.startsOnLine && window.endsOnLine;
    const drivenM = ({trace}) => trace.at(-1).distanceM;
    wholeLapsM.push(...traces.filter(isWhole).map(drivenM));
    const usualM = median(wholeLapsM);
    return traces
      .filter(each => !isWhole(each) || Math.abs(drivenM(each) / usualM - 1) < MAX_DRIFT)
      .map(each => {
        const samples = placeOnLap(each.trace, each.window, lengthM ?? usualM ?? drivenM(each));
        return {number: each.number, lap: each.lap, bytes: encodeTelemetry(samples)};
      });
  };

  return {push: carData.push, take};
};
