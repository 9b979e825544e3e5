import {sum} from '../maths.js';
import {lapCountOf, withPositions} from './classification.js';
import {gridPositionOf} from './roster.js';

const CLASSIFIED_SHARE = 0.9;
// By this much `Started` to `Finished` is longer than the official time of a race.
const SIGNAL_DELAY_MS = 230;
const AGREES_WITHIN_MS = 250;

const beganInPit = car => {
  const [first] = car.sheet.read().laps;
  return first?.lap === 1 && first.pitOut;
};

const bestOf = car => car.sheet.read().bests[0]?.timeMs ?? null;

/** As in official results, a car that stopped but is classified counts as a finisher. */
const statusOf = (car, classified) => {
  if (classified) return 'Finished';
  if (!car.tookStart) return 'DNS';
  return lapCountOf(car) > 0 && car.finishedAt !== null ? 'NC' : 'DNF';
};

/** The winner's laps added up, of which the first is worked out. Null if the feed missed the start. */
const drivenTime = winner => {
  const {laps} = winner.sheet.read();
  const [first, last] = [laps[0], laps.at(-1)];
  if (first?.lap !== 1 || !first.timeMs || last.lap !== winner.laps) return null;
  if (laps.length === last.lap && laps.every(lap => lap.timeMs)) {
    return sum(laps.map(lap => lap.timeMs));
  }
  return first.crossedAt && last.crossedAt && first.timeMs + last.crossedAt - first.crossedAt;
};

/**
 * The feed has no race time. The signals for the start and the flag give it best, unless the laps
 * show that the flag was signalled late or for another car. A start from the pit lane gives none.
 */
const winningTime = (winner, {course, session}) => {
  if (beganInPit(winner) || winner.finishedAt === null || session.wasCutShort) return null;
  const [startT, finishT] = [course.signalT(), course.finishT()];
  const signalledMs = startT && finishT && Math.round(finishT - startT - SIGNAL_DELAY_MS);
  const drivenMs = drivenTime(winner);
  return !drivenMs || Math.abs(signalledMs - drivenMs) < AGREES_WITHIN_MS ? signalledMs : drivenMs;
};

/** The classification of a race or sprint from timing's order, with the penalties that it applied. */
export const classifyRace = (cars, state) => {
  const order = cars.toSorted((a, b) => lapCountOf(b) - lapCountOf(a) || b.tookStart - a.tookStart);
  const [winner] = order;
  const winningMs = winningTime(winner, state);
  const [fastest] = order.filter(bestOf).sort((a, b) => bestOf(a) - bestOf(b));
  const isGridStart = order.filter(beganInPit).length < order.length / 2;

  const rowOf = car => {
    const laps = lapCountOf(car);
    const lapsDown = lapCountOf(winner) - laps;
    const classified = laps > 0 && laps >= Math.floor(lapCountOf(winner) * CLASSIFIED_SHARE);
    const status = statusOf(car, classified);
    const gapMs = car !== winner && lapsDown === 0 ? car.gap.ms : null;
    return {
      number: car.number,
      classified,
      time: winningMs && (car === winner || gapMs) ? winningMs + gapMs : null,
      gapMs,
      lapsDown: status === 'Finished' || status === 'NC' ? lapsDown : 0,
      status,
      reason: null,
      laps,
      gridPosition: isGridStart && beganInPit(car) ? null : gridPositionOf(car, state),
      bestLapMs: bestOf(car),
      fastestLap: car === fastest,
    };
  };
  return withPositions(order.map(rowOf));
};
