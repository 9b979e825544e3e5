/* A made-up race of five cars, A to E, told as their order in each second. */
import {createMomentFinder} from '../../core/momentFinder/index.js';

export const LETTERS = 'ABCDE';
export const LAP_S = 40;
const START_T = 1e12;

export const numberOf = letter => LETTERS.indexOf(letter) + 1;
export const timeAt = second => START_T + second * 1000;

/** `pitting` names a car in the pit lane, and `cars` has other changes to cars, by letter. */
export const frameOf = ({order, pitting, cars: changes = {}, ...head}, second) => {
  const lap = Math.floor(Math.max(0, second) / LAP_S) + 1;
  const cars = [...order].map((letter, rank) => ({
    number: numberOf(letter),
    place: second / LAP_S - rank / 100,
    path: letter === pitting ? 'pit' : 'track',
    state: head.phase === 'finished' ? 'finished' : 'running',
    lap,
    gapToLeaderMs: rank * 500,
    bestLapMs: null,
    crossings: changes[letter] ? [] : [{miniSector: 0, at: timeAt(second)}],
    ...changes[letter],
  }));
  return {t: timeAt(second), phase: 'running', flag: 'green', lap, part: null, cars, ...head};
};

/** The moments of these frames, with a flag period for each change of flag. */
export const momentsOf = (frames, {messages = [], cars = []} = {}) => {
  const finder = createMomentFinder('Race');
  const grid = {...frames[0], t: frames[0].t - 1000, phase: 'notStarted'};
  [grid, ...frames].forEach(finder.addFrame);
  const changes = frames.filter(({flag}, index) => flag !== (frames[index - 1]?.flag ?? 'green'));
  const flags = changes
    .map(({flag, t, lap}, index) => {
      const {t: to = null, lap: toLap = null} = changes[index + 1] ?? {};
      return {flag, from: t, to, fromLap: lap, toLap};
    })
    .filter(({flag}) => flag !== 'green');
  return finder.moments({startT: frames[0].t, messages, flags}, cars);
};
