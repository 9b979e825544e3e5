/*
 * Passes and changes of leader, from a race's frames. A swap of two cars is judged some seconds
 * after it, when it is clear that it held and that neither car was making a stop.
 */
import {isRacingAllowed} from '../battle.js';

// In frames, which are a second apart.
const HELD = 10;
const BEFORE = 20;
// Timing reports a pass at its next loop, so the move itself was made a little earlier.
const MOVE_MS = 5000;
const CLOSE_MS = 3000;
// A car that loses more places than this at once, or drops this far back, has spun or broken.
const MOST_PLACES_LOST = 2;
const LEFT_BEHIND_MS = 4000;

const rankIn = (frame, number) => frame.cars.findIndex(car => car.number === number);
const carIn = (frame, number) => frame.cars[rankIn(frame, number)];
const isAhead = (frame, first, second) => rankIn(frame, first) < rankIn(frame, second);

const isOnTrack = (frames, number) =>
  frames.every(frame => {
    const car = carIn(frame, number);
    return car?.path === 'track' && (car.state === 'running' || car.state === 'finished');
  });

/** The pairs `[now ahead, now behind]` that were the other way round in the frame before. */
const swapsBetween = (before, {cars}) => {
  if (cars.every((car, rank) => car.number === before.cars[rank]?.number)) return [];
  const ranks = cars.map(car => rankIn(before, car.number));
  return cars.flatMap((car, rank) =>
    cars
      .filter((_, other) => other > rank && ranks[other] >= 0 && ranks[other] < ranks[rank])
      .map(other => [car.number, other.number]),
  );
};

/** `earlier` are the frames before the swap, and `later` those from it on. */
const isPass = (earlier, later, [passer, passed]) => {
  const [justBefore, [frame]] = [earlier.slice(-HELD), later];
  const gapIn = at => carIn(at, passed).gapToLeaderMs - carIn(at, passer).gapToLeaderMs;
  return (
    isRacingAllowed(frame) &&
    carIn(frame, passed).state === 'running' &&
    gapIn(frame) <= CLOSE_MS &&
    isOnTrack([...earlier, ...later], passed) &&
    isOnTrack([...justBefore, ...later], passer) &&
    gapIn(later.at(-1)) <= LEFT_BEHIND_MS &&
    rankIn(later.at(-1), passed) - rankIn(justBefore[0], passed) <= MOST_PLACES_LOST
  );
};

/** A car that passes several at once takes their places one by one. */
const placeWon = (before, frame, [passer, passed]) => {
  const between = frame.cars.slice(rankIn(frame, passer) + 1, rankIn(frame, passed));
  const alsoPassed = between.filter(({number}) => isAhead(before, number, passer));
  return rankIn(frame, passer) + 1 + alsoPassed.length;
};

export const watchOrder = () => {
  const moments = [];
  const frames = [];
  // For each pair that has swapped, the one that was last ahead for long enough to count.
  const settled = new Map();
  let leader = null;

  /** Whether this swap lasts, and is more than the end of one that did not. */
  const settles = (later, [first, second]) => {
    const pair = first < second ? `${first} ${second}` : `${second} ${first}`;
    if (!settled.has(pair)) settled.set(pair, second);
    if (settled.get(pair) === first) return false;
    if (!later.every(frame => isAhead(frame, first, second))) return false;
    settled.set(pair, first);
    return true;
  };

  const judge = (earlier, later) => {
    const [frame] = later;
    const at = numbers => ({
      t: frame.t,
      fromT: frame.t - MOVE_MS,
      lap: carIn(earlier.at(-3) ?? frame, numbers[0])?.lap ?? frame.lap,
      numbers,
    });
    const passes = swapsBetween(earlier.at(-1), frame)
      .filter(swap => settles(later, swap))
      .filter(swap => isPass(earlier, later, swap));

    const front = frame.cars[0].number;
    leader ??= earlier.at(-1).cars[0].number;
    if (front !== leader && later.every(({cars}) => cars[0].number === front)) {
      const index = passes.findIndex(([passer, passed]) => passer === front && passed === leader);
      const hasPitted = [...earlier, ...later].some(each => carIn(each, leader)?.path === 'pit');
      const cause =
        index >= 0
          ? 'pass'
          : hasPitted && frame.phase !== 'suspended' && !frame.ledOut
            ? 'pit'
            : 'other';
      if (index >= 0) passes.splice(index, 1);
      moments.push({kind: 'leadChange', ...at([front, leader]), cause});
      leader = front;
    }
    for (const numbers of passes) {
      moments.push({
        kind: 'pass',
        ...at(numbers),
        position: placeWon(earlier.at(-1), frame, numbers),
      });
    }
  };

  return {
    moments: () => moments,
    add: frame => {
      // In a race joined with no snapshot, the order is a guess until the leader's lap is known.
      if (frame.phase === 'notStarted' || frame.cars[0].lap === 0) {
        leader = null;
        frames.length = 0;
        return;
      }
      // Across a hole in the feed, nobody saw how the order changed.
      if (frame.t - frames.at(-1)?.t > HELD * 1000) {
        frames.length = 0;
        settled.clear();
      }
      if (frames.push(frame) > BEFORE + HELD) frames.shift();
      if (frames.length > HELD) judge(frames.slice(0, -HELD), frames.slice(-HELD));
    },
  };
};
