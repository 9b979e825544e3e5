/* Overtakes, from a race's frames. A change of order counts only if it was surely won on the track. */

// Frames are a second apart.
export const HELD_FRAMES = 15;
// Timing reports a pass at its next loop, which may be the line that begins a new lap.
export const REPORT_DELAY_FRAMES = 3;
const CLOSE_MS = 2000;
// A car that loses more places than this at once has spun or broken.
const MOST_PLACES_LOST = 2;
const MOST_OF_ONE_PAIR = 2;
// A pass that was later answered matters like one made this many places further back.
const ANSWERED_PLACES = 2.5;

const isRacing = ({phase, flag}) => phase === 'running' && (flag === 'green' || flag === 'yellow');
const rankIn = (frame, number) => frame.cars.findIndex(car => car.number === number);
const carIn = (frame, number) => frame.cars[rankIn(frame, number)];
const lapKey = ({number, lap}) => `${number} ${lap}`;
const pairOf = ({numbers}) => numbers.toSorted().join();

const lapsInPitLane = frames =>
  new Set(frames.flatMap(({cars}) => cars.filter(car => car.path !== 'track').map(lapKey)));

/** Neighbours in the order of a frame that were the other way round in the one before. */
const swapsBetween = (before, {cars}) =>
  cars
    .slice(1)
    .map((passed, rank) => ({passer: cars[rank], passed, position: rank + 1}))
    .filter(({passer, passed}) => rankIn(before, passer.number) > rankIn(before, passed.number));

const wasHeld = (around, {passer, passed}) =>
  around.every((frame, step) => {
    const [passerRank, passedRank] = [passer, passed].map(car => rankIn(frame, car.number));
    return (
      isRacing(frame) &&
      frame.cars[passerRank]?.state === 'running' &&
      frame.cars[passedRank]?.state === 'running' &&
      passedRank - rankIn(around[0], passed.number) <= MOST_PLACES_LOST &&
      (step < HELD_FRAMES ? passedRank < passerRank : passerRank < passedRank)
    );
  });

/**
 * Every pass, as `{t, lap, position, numbers, place}`, the passer's number
 * first. `place` is null if the recording has no positions to say where it happened.
 */
export const findPasses = frames => {
  const pitLaps = lapsInPitLane(frames);
  return frames.flatMap((frame, index) => {
    if (index < HELD_FRAMES) return [];
    return swapsBetween(frames[index - 1], frame).flatMap(swap => {
      if (!wasHeld(frames.slice(index - HELD_FRAMES, index + HELD_FRAMES), swap)) return [];
      const numbers = [swap.passer.number, swap.passed.number];
      const cars = numbers.map(number => carIn(frames[index - REPORT_DELAY_FRAMES], number));
      const [{lap, place}] = cars;
      const pitted = [...cars, swap.passed].some(car => pitLaps.has(lapKey(car)));
      if (pitted || (swap.passed.gapToAheadMs ?? Infinity) > CLOSE_MS) return [];
      const {position} = swap;
      return {t: frame.t, lap, position, numbers, place: frame.estimated ? null : place};
    });
  });
};

/** The `count` passes that mattered most: near the front, and the last word between two cars. */
export const mainPasses = (passes, count) => {
  const lastOfPair = new Map(passes.map(pass => [pairOf(pass), pass]));
  const rankOf = pass =>
    pass.position + (lastOfPair.get(pairOf(pass)) === pass ? 0 : ANSWERED_PLACES);
  const ranked = passes.toSorted((a, b) => rankOf(a) - rankOf(b) || b.t - a.t);
  const isFresh = (pass, index) =>
    ranked.slice(0, index).filter(other => pairOf(other) === pairOf(pass)).length <
    MOST_OF_ONE_PAIR;
  return ranked.filter(isFresh).slice(0, count);
};
