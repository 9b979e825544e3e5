/* The course of a session, from its frames: its start, parts, best laps, rain and finish. */

const RACE_LAPS_BEFORE_BESTS = 2;
// The gauge is read once a minute, and flickers in a drizzle.
const DRY_FOR_MS = 3 * 60_000;
const PODIUM = 3;
// Nobody reads "gained most" of a car that gained less.
const LEAST_GAINED = 2;
const START_CALLED = /^(STANDING|ROLLING) START$/;
// A start that is called any later is a restart.
const MOST_FORMATION_LAPS = 8;

const numbersOf = cars => cars.map(car => car.number);
const isInPart = car => car.state !== 'knockedOut';

/** In a race joined with no snapshot, a car with no best lap may have set a quicker one. */
const isRaceBest = (holder, {cars}) =>
  holder.lap > RACE_LAPS_BEFORE_BESTS + 1 &&
  cars.filter(car => car.state === 'running' && car.bestLapMs === null).length <= 1;

const watchBestLap = (race, tell) => {
  let bestMs = null;
  let part = null;
  return frame => {
    let holder = null;
    for (const car of frame.cars) {
      if (isInPart(car) && car.bestLapMs !== null && !(holder?.bestLapMs <= car.bestLapMs))
        holder = car;
    }
    const timeMs = holder?.bestLapMs ?? Infinity;
    const isNews = bestMs !== null && frame.part === part && timeMs < bestMs;
    if (isNews && (!race || isRaceBest(holder, frame))) {
      tell(frame, {
        kind: 'fastestLap',
        numbers: [holder.number],
        timeMs,
        part,
        lap: holder.lap - 1,
      });
    }
    [bestMs, part] = [timeMs, frame.part];
  };
};

const watchRain = tell => {
  let raining = null;
  let wetAt = -Infinity;
  return frame => {
    if (!frame.weather) return;
    if (frame.weather.rain) wetAt = frame.t;
    const now = frame.t - wetAt < DRY_FOR_MS;
    if (raining !== null && now !== raining) tell(frame, {kind: 'rain', raining: now});
    raining = now;
  };
};

export const watchCourse = ({race}) => {
  const moments = [];
  // These are told again, in place of the last telling, if a late lap or a ruling changes them.
  const endings = new Map();
  // The frames at the start, and once the front cars have done each of the first laps.
  const openingLaps = [];
  const startedParts = new Set();
  let before = null;

  const momentAt = ({t, lap}, facts) => ({t, lap, numbers: [], ...facts});
  const tell = (frame, facts) => moments.push(momentAt(frame, facts));
  const watchers = [watchBestLap(race, tell), watchRain(tell)];

  const end = (frame, kind, cars) => {
    const {part} = frame;
    const [key, numbers] = [`${kind} ${part}`, numbersOf(cars)];
    if (endings.get(key)?.numbers.join() === numbers.join()) return;
    endings.set(key, momentAt(frame, {kind, numbers, ...(part && {part})}));
  };

  const noteStart = frame => {
    const {part, phase} = frame;
    const wasHeld = before?.phase === 'suspended' || before?.ledOut;
    if (wasHeld && phase === 'running' && frame.flag === 'green' && !frame.ledOut) {
      tell(frame, {kind: 'flag', flag: 'green', cause: null});
    }
    if (phase !== 'running' || startedParts.has(part)) return;
    startedParts.add(part);
    // A recording that begins in mid-session, or under a red flag, has missed the start.
    if (before?.phase !== 'notStarted' && before?.phase !== 'break') return;
    if (race && frame.lap !== 1) return;
    tell(frame, part ? {kind: 'partStart', part} : {kind: 'start'});
    if (race) openingLaps.push(frame);
  };

  const noteEnd = frame => {
    const {phase, cutoff, cars} = frame;
    if (!startedParts.has(frame.part)) return;
    if (phase === 'break' && cutoff) end(frame, 'partEnd', cars.slice(cutoff).filter(isInPart));
    if (phase !== 'finished' && phase !== 'final') return;
    if (!race) end(frame, 'finish', cars.slice(0, PODIUM));
    else if (cars[0].state === 'finished' && !endings.size) end(frame, 'finish', cars.slice(0, 1));
  };

  const noteOpeningLap = frame => {
    const lap = openingLaps.length;
    if (lap === 0 || lap > MOST_FORMATION_LAPS + 1) return;
    if (frame.cars.slice(0, PODIUM).every(car => car.lap > lap)) openingLaps.push(frame);
  };

  /** Laps behind the safety car count, so a wet race's start may come on a later lap than the first. */
  const firstLap = messages => {
    const [grid] = openingLaps;
    if (!grid) return [];
    const called = messages.find(({t, text}) => t > grid.t && START_CALLED.test(text));
    const isRolling = grid.cars[0].path !== 'track' && called?.lap <= MOST_FORMATION_LAPS;
    const lap = isRolling ? called.lap + 1 : 1;
    const frame = openingLaps[lap];
    if (!frame) return [];
    const gains = frame.cars.map(({number}, rank) => numbersOf(grid.cars).indexOf(number) - rank);
    // A recording with no snapshot does not know the grid.
    const gained = grid.cars[0].lap > 0 ? Math.max(...gains) : 0;
    const numbers = [frame.cars[0].number];
    if (gained >= LEAST_GAINED) numbers.push(frame.cars[gains.indexOf(gained)].number);
    const fromT = openingLaps[lap - 1].t;
    return [
      {kind: 'firstLap', t: frame.t, fromT, lap, numbers, gained: numbers[1] ? gained : null},
    ];
  };

  return {
    add: frame => {
      noteStart(frame);
      if (frame.phase !== 'notStarted') for (const watch of watchers) watch(frame);
      noteOpeningLap(frame);
      noteEnd(frame);
      before = frame;
    },
    moments: messages => [...moments, ...firstLap(messages), ...endings.values()],
  };
};
