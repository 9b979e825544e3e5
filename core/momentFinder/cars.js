/* What frames show of each car: its visits to the pit lane, and whether it has stopped or is out. */

// The order takes a moment to settle after a car rejoins.
const REJOINED_MS = 8000;
// A car that limps on and stops again is one piece of news.
const STOPS_AGAIN_MS = 5 * 60_000;
const OUT = ['retired', 'notStarted'];

const newLog = () => ({state: null, visits: [], halts: [], out: null, moved: null});

const noteVisit = ({visits}, {t}, {path, lap}, position) => {
  const last = visits.at(-1);
  if (path !== 'track') {
    if (!last || last.settled) visits.push({fromT: t, lap, outT: null, settled: null});
    else last.outT = null;
  } else if (last && !last.settled) {
    last.outT ??= t;
    if (t - last.outT >= REJOINED_MS) last.settled = {t, position};
  }
};

const noteState = (log, {t}, {number, state, path, lap}, position) => {
  // What was so when the recording began is no news.
  if (log.state !== null && state !== log.state) {
    const moved = log.moved ?? {t, position};
    const facts = {t, fromT: moved.t, lap, numbers: [number], position: moved.position};
    const wasOutBefore = state === 'retired' && lap === 0 && !log.moved;
    log.out = OUT.includes(state) && !wasOutBefore ? {kind: state, ...facts} : null;
    const isNews = log.state === 'running' && !(t - log.halts.at(-1)?.t < STOPS_AGAIN_MS);
    if (state === 'stopped' && isNews) {
      log.halts.push({kind: 'stopped', ...facts, cause: path === 'track' ? null : 'garage'});
    }
  }
  log.state = state;
};

export const watchCars = () => {
  const logs = new Map();
  return {
    add: frame => {
      if (frame.phase === 'final') return;
      frame.cars.forEach((car, rank) => {
        if (!logs.has(car.number)) logs.set(car.number, newLog());
        const log = logs.get(car.number);
        if (frame.phase === 'notStarted') return void (log.state = 'running');
        noteVisit(log, frame, car, rank + 1);
        noteState(log, frame, car, rank + 1);
        const isMoving = car.path === 'track' && car.crossings.length > 0;
        if (isMoving && car.state === 'running') log.moved = {t: frame.t, position: rank + 1};
      });
    },

    /** A car that was thought to be out and then ran again has no moment for it. */
    moments: () => [...logs.values()].flatMap(({halts, out}) => (out ? [...halts, out] : halts)),

    /** Each `{fromT, lap, outT, settled}`, where `settled` is the `{t, position}` it rejoined at. */
    visitsOf: number => logs.get(number)?.visits ?? [],
  };
};
