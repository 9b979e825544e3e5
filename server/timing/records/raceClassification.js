import {inTimingOrder, lapCountOf, withPositions} from './classification.js';
import {durationOf, itemsOf, textOf} from '../values.js';

const CLASSIFIED_SHARE = 0.9;
// `Finished` and the first car's crossing come within this of each other, in either order.
const FLAG_SLACK_MS = 1000;
// By this much `Started` to `Finished` is longer than the official time of a race.
const SIGNAL_DELAY_MS = 230;
// Green and purple. On the way to the grid every mini-sector is yellow.
const RACED_SEGMENTS = [2049, 2051];

const gapOf = ({line}) => durationOf(/^\+(.+)/.exec(textOf(line.GapToLeader))?.[1]);

const byLaps = (a, b) => lapCountOf(b) - lapCountOf(a);

const lastCrossing = ({laps}) => laps.at(-1)?.endedAt ?? null;

const beganInPit = ({laps}) => laps[0]?.lap === 1 && laps[0].pitOut;

const tookStart = car =>
  lapCountOf(car) > 0 ||
  itemsOf(car.line.Speeds).some(speed => speed?.Value) ||
  itemsOf(car.line.Sectors).some(sector =>
    itemsOf(sector?.Segments).some(segment => RACED_SEGMENTS.includes(segment?.Status)),
  );

const tookFlag = (car, finishT) => {
  if (lastCrossing(car) && finishT) return lastCrossing(car) > finishT - FLAG_SLACK_MS;
  return car.line.Retired !== true && car.line.Stopped !== true;
};

/** As in official results, a car that stopped but is classified counts as a finisher. */
const statusOf = (car, {classified, finishT}) => {
  if (classified) return 'Finished';
  if (!tookStart(car)) return 'DNS';
  return lapCountOf(car) > 0 && tookFlag(car, finishT) ? 'NC' : 'DNF';
};

/** The feed has no race time. Its clock gives one, unless the start was from the pit lane. */
const winningTime = (winner, {startT, finishT}) => {
  if (!startT || !finishT || beganInPit(winner)) return null;
  const behindFirstHome = (lastCrossing(winner) ?? finishT) - finishT;
  const finishedAt = behindFirstHome > FLAG_SLACK_MS ? finishT + behindFirstHome : finishT;
  return Math.round(finishedAt - startT - SIGNAL_DELAY_MS);
};

/** The classification of a race or sprint as timing has it, with the penalties that it applied. */
export const classifyRace = (cars, course) => {
  const order = inTimingOrder(cars, (a, b) => byLaps(a, b) || lastCrossing(a) - lastCrossing(b));
  order.sort((a, b) => byLaps(a, b) || tookStart(b) - tookStart(a));
  const [winner] = order;
  // A race that is stopped and not resumed ends with no car taking the flag.
  const finishT = tookFlag(winner, course.finishT()) ? course.finishT() : null;
  const winningMs = winningTime(winner, {startT: course.startT(), finishT});
  const bestOf = car => car.bests[0]?.timeMs ?? null;
  const [fastest] = order.filter(bestOf).sort((a, b) => bestOf(a) - bestOf(b));
  const isGridStart = order.filter(beganInPit).length < order.length / 2;

  const rowOf = car => {
    const laps = lapCountOf(car);
    const lapsDown = lapCountOf(winner) - laps;
    const classified = laps > 0 && laps >= Math.floor(lapCountOf(winner) * CLASSIFIED_SHARE);
    const status = statusOf(car, {classified, finishT});
    const gapMs = car !== winner && lapsDown === 0 ? gapOf(car) : null;
    return {
      number: car.number,
      classified,
      time: winningMs && (car === winner || gapMs) ? winningMs + gapMs : null,
      gapMs,
      lapsDown: status === 'Finished' || status === 'NC' ? lapsDown : 0,
      status,
      reason: null,
      laps,
      gridPosition: isGridStart && beganInPit(car) ? null : car.gridPosition,
      bestLapMs: bestOf(car),
      fastestLap: car === fastest,
    };
  };
  return withPositions(order.map(rowOf));
};
