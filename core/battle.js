/* The rules of Battle Mode, on the frames of a race or sprint (see schemas/live.js). */

export const BATTLE_WITHIN_MS = 1000;
export const BATTLE_OVER_MS = 1500;
const BATTLE_OVER_LAPS = 2;

// More cars than this do not fit a zoomed map; on lap 1 the whole field is one train.
const MOST_CARS = 4;
const RACING_FLAGS = ['green', 'yellow'];
// Well under half of any lap, so two crossings this close belong to the same one.
const SAME_LAP_WITHIN_MS = 25_000;
const FRAME_MS = 1000;

const isRacing = car => car.state === 'running' && car.path === 'track';
// A car's interval is to the nearest of these ahead of it.
const hasInterval = car => car.state === 'running' || car.state === 'finished';

/** Cuts a list before each item that `isCut(item, previous)`, and keeps the parts of two or more. */
const groupsOf = (items, isCut) => {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || isCut(item, items[index - 1])) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups.filter(group => group.length > 1);
};

const numbersOf = cars => cars.map(car => car.number);

const isFighting = (car, ahead) =>
  isRacing(car) && isRacing(ahead) && (car.gapToAheadMs ?? Infinity) <= BATTLE_WITHIN_MS;

export const isRacingAllowed = ({phase, flag, ledOut}) =>
  (phase === 'running' || phase === 'finished') && RACING_FLAGS.includes(flag) && !ledOut;

/** The trains of cars that are fighting for position, each as car numbers in running order. */
export const findBattles = frame => {
  if (!isRacingAllowed(frame)) return [];
  const cars = frame.cars.filter(hasInterval);
  return groupsOf(cars, (car, ahead) => !isFighting(car, ahead)).map(numbersOf);
};

/** A long train as several fights, each of which shares its last car with the next. */
const fightsIn = train =>
  train.length <= MOST_CARS
    ? [train]
    : [train.slice(0, MOST_CARS), ...fightsIn(train.slice(MOST_CARS - 1))];

/**
 * Every battle, best first: the one furthest up, then those of the `preferred` cars, then the rest
 * by position. A battle's `numbers` are in running order, and if they split up it stays with the
 * car that is its `focus`.
 */
export const listBattles = (frame, preferred = []) => {
  const battles = findBattles(frame)
    .flatMap(fightsIn)
    .map(numbers => {
      const focus = preferred.find(number => numbers.includes(number)) ?? numbers[0];
      return {numbers, focus, adrift: {}, end: null};
    });
  const ours = preferred.flatMap(number => battles.filter(({focus}) => focus === number));
  return [...new Set([...battles.slice(0, 1), ...ours, ...battles])];
};

/** The gap from a car to one further down the order; null if an interval between is unknown. */
export const gapBetween = (frame, aheadNumber, behindNumber) => {
  const order = numbersOf(frame.cars);
  const intervals = frame.cars
    .slice(order.indexOf(aheadNumber) + 1, order.indexOf(behindNumber) + 1)
    .filter(hasInterval)
    .map(car => car.gapToAheadMs);
  return intervals.includes(null) ? null : intervals.reduce((sum, ms) => sum + ms, 0);
};

const reasonToLeave = car => {
  if (car.state === 'finished') return 'finished';
  if (car.state !== 'running') return car.state === 'stopped' ? 'stopped' : 'retired';
  return car.path === 'track' ? null : 'pit';
};

/** Without places, only the laps that were certainly run in full count. */
const lapsBetween = (then, now) =>
  then.place === null || now.place === null ? now.lap - then.lap - 1 : now.place - then.place;

const pairOf = (ahead, behind) => `${ahead.number} ${behind.number}`;

/**
 * For each two cars that are out of touch: the one behind as it was when it lost touch. Every pair is
 * counted, not only neighbours, so that a swap among the chasers starts no count again.
 */
const noteAdrift = (adrift, cars, frame) => {
  const noted = {};
  cars.forEach((car, index) => {
    for (const ahead of cars.slice(0, index)) {
      const pair = pairOf(ahead, car);
      const gapMs = gapBetween(frame, ahead.number, car.number);
      const isAdrift = gapMs === null ? pair in adrift : gapMs > BATTLE_OVER_MS;
      if (isAdrift) noted[pair] = adrift[pair] ?? car;
    }
  });
  return noted;
};

/**
 * A battle one frame on. Cars leave it one by one, and when no two are left it has an `end`:
 * `{reason, number?}`, where the reason is gap, pit, stopped, retired or finished.
 */
export const advanceBattle = (battle, frame) => {
  if (battle.end) return battle;
  const cars = frame.cars.filter(car => battle.numbers.includes(car.number));
  const racing = cars.filter(isRacing);
  const adrift = noteAdrift(battle.adrift, racing, frame);
  const hasLost = (car, ahead) => {
    const then = adrift[pairOf(ahead, car)];
    return Boolean(then) && lapsBetween(then, car) >= BATTLE_OVER_LAPS;
  };
  const isDropped = car => {
    const cut = racing.indexOf(car);
    const front = racing.slice(0, cut);
    return racing.slice(cut).every(chaser => front.every(ahead => hasLost(chaser, ahead)));
  };
  const groups = groupsOf(racing, isDropped).map(numbersOf);
  const group = groups.find(numbers => numbers.includes(battle.focus)) ?? groups[0];
  // The same list is kept while it holds, so that the map has nothing to redo.
  const numbers = group?.join() === battle.numbers.join() ? battle.numbers : group;
  if (numbers) return {...battle, numbers, adrift};

  const leaver = cars.find(reasonToLeave);
  const end = leaver ? {reason: reasonToLeave(leaver), number: leaver.number} : {reason: 'gap'};
  return {...battle, end};
};

/** Only racing counts: not the laps to the grid, nor those under a red flag or on to a restart. */
const crossingsOf = (frames, number) => {
  const idleAt = frames.findLast(
    ({phase, ledOut}) => ledOut || phase === 'notStarted' || phase === 'suspended',
  )?.t;
  return frames
    .flatMap(frame => frame.cars.find(car => car.number === number)?.crossings ?? [])
    .filter(({at}) => idleAt === undefined || at > idleAt + FRAME_MS);
};

/**
 * The mini-sectors that both cars completed in `frames`, oldest first: `{miniSector, at, gapMs,
 * deltaMs}`. The delta is the chaser's time there minus the other's, so negative means it gained.
 */
export const miniSectorDeltas = (frames, aheadNumber, chaserNumber) => {
  const ahead = crossingsOf(frames, aheadNumber);
  const gaps = crossingsOf(frames, chaserNumber).map(({miniSector, at}) => {
    const same = ahead.find(
      other => other.miniSector === miniSector && Math.abs(at - other.at) < SAME_LAP_WITHIN_MS,
    );
    return same && {miniSector, at, gapMs: at - same.at};
  });
  const count = Math.max(...ahead.map(crossing => crossing.miniSector)) + 1;

  return gaps.flatMap((gap, index) => {
    const before = gaps[index - 1];
    const follows = gap && before && (before.miniSector + 1) % count === gap.miniSector;
    return follows ? {...gap, deltaMs: gap.gapMs - before.gapMs} : [];
  });
};

/** How much the gap grew over the last lap of those deltas; null if they do not go back so far. */
export const changeOverLap = deltas => {
  const now = deltas.at(-1);
  const lapAgo = deltas.findLast(delta => delta !== now && delta.miniSector === now.miniSector);
  return lapAgo ? now.gapMs - lapAgo.gapMs : null;
};
