import {createCarData} from './carData.js';
import {LATE_MS} from './carLog.js';
import {placeOnLap, traceOf} from './lapTrace.js';
import {encodeTelemetry} from './telemetryCodec.js';

// A car that enters the pit lane reaches the line within this, if its garage lies beyond it.
const PIT_LANE_MS = 30_000;
// Speeds that add up to a lap this much longer or shorter than the others were stuck or missing.
const MAX_DRIFT = 0.1;

const median = values => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

/** The stretch of time that a lap's telemetry covers; `from` is null when that is not known. */
const windowOf = (lap, before, startT) => {
  const end = {to: lap.endedAt, endsOnLine: lap.crossedAt !== null};
  if (lap.timeMs && lap.crossedAt) {
    return {...end, from: lap.crossedAt - lap.timeMs, startsOnLine: lap.lap > 1};
  }
  if (lap.pitOut) return {...end, from: lap.leftPitAt, startsOnLine: false};
  if (lap.lap === 1) return {...end, from: startT, startsOnLine: false};
  return {...end, from: before?.lap === lap.lap - 1 ? before.crossedAt : null, startsOnLine: true};
};

const isSettled = (lap, now) => now - lap.endedAt > (lap.crossedAt ? LATE_MS : PIT_LANE_MS);

/** Cuts car data into laps, handing each lap out once and then letting go of its readings. */
export const createTelemetry = () => {
  const carData = createCarData();
  const lastTaken = new Map();
  const wholeLapsM = [];

  const takeTraces = ({number, laps}, {now, startT}) => {
    const traces = [];
    let takenUntil = null;
    laps.forEach((lap, index) => {
      if (lap.lap <= lastTaken.get(number) || !lap.endedAt || !isSettled(lap, now)) return;
      const window = windowOf(lap, laps[index - 1], startT);
      const trace = window.from && traceOf(carData.readingsOf(number), window);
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
