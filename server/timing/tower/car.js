import {createCrossings} from './crossings.js';
import {applySegments, GRID_MINI_SECTORS, isInPitLane} from './segments.js';

const BURST_MS = 300;

/**
 * A car's way round the track, beside the `facts` that the session's state has of it.
 * `marks` is the queue that places are made from: each says when the
 * car was at a known spot, as `{at, kind, miniSector, inPit, laps}`. The kinds are `crossing`,
 * `line`, `pitIn` and `pitOut`; `laps` is roughly its place, where laps are counted.
 */
export const createCar = facts => ({
  number: facts.number,
  facts,
  state: 'running',
  listedAt: null,
  /** The leader's lap when it went into its garage; null while it is not there. */
  garagedOnLap: null,
  /** For how many seconds the field has gone on since this car was last seen to move. */
  stillS: 0,
  /** Its gap to the leader on the road, a second ago. */
  gapMs: NaN,
  linePassed: null,
  countsLaps: false,
  statuses: [],
  way: createCrossings(),
  marks: [],
  fastLap: null,
  shown: null,
});

/** Whether a car's crossings are counted from the start of the race, and so compare with others'. */
export const isTimed = car => car.countsLaps && car.way.passed !== null;

const mark = (car, kind, time, {layout, onMark}) => {
  const {passed, miniSector} = car.way;
  const laps = passed === null ? (car.facts.laps ?? 0) : (passed + 1) / layout.count;
  const at = Math.max(time, car.marks.at(-1)?.at ?? time);
  car.stillS = 0;
  car.marks.push({
    at,
    kind,
    miniSector,
    inPit: car.facts.inPit,
    laps: car.countsLaps ? laps : null,
  });
  onMark(car.number, car.marks.at(-1));
};

/** When a car made the crossing `ago` before its latest; NaN if that was in the pits or before. */
const crossedOnTrackAt = ({way, facts, statuses}, ago) => {
  const at = way.timeAt(way.passed - ago);
  return at > facts.pitAt && !isInPitLane(statuses[way.miniSector - ago]) ? at : NaN;
};

const cross = (car, miniSector, at, context) => {
  const {layout, pace, session} = context;
  const {way} = car;
  if (way.cross(miniSector, at, layout.count) === 0) return;
  const isLine = miniSector === layout.count - 1;
  mark(car, isLine ? 'line' : 'crossing', at, context);
  if (car.facts.inPit) return;
  if (!isLine) context.movedAt = at;
  if (session.isRace && session.phase === 'notStarted') {
    pace.noteWarmUp(miniSector, crossedOnTrackAt(car, 0) - crossedOnTrackAt(car, 1));
  } else if (isLine) {
    const crossingOfLap = (_, index) => crossedOnTrackAt(car, layout.count - index);
    pace.noteLap(Array.from({length: layout.count + 1}, crossingOfLap));
  }
};

/** A snapshot says where the car is, and not when it got there. */
const restart = (car, at, context) => {
  const {count} = context.layout;
  const reached = car.statuses.findLastIndex(status => status && !isInPitLane(status));
  const hasMoved = reached !== (car.way.miniSector ?? -1);
  const laps = car.facts.laps ?? 0;
  if (!hasMoved && car.countsLaps && Math.floor((car.way.passed + 1) / count) === laps) return;
  car.way.restartAt(reached < 0 ? null : reached);
  const {isRace, phase} = context.session;
  const isPastGrid = laps > 0 || (phase === 'running' && reached < count - GRID_MINI_SECTORS);
  car.countsLaps = isRace && isPastGrid && reached >= 0 && !car.facts.inPit;
  if (car.countsLaps) car.way.alignTo(laps + (((reached + 1) / count) % 1), count);
  if (reached >= 0 && !car.facts.inPit) mark(car, 'crossing', at, context);
};

const readSegments = (car, sectors, {time, snapshot}, context) => {
  if (snapshot) car.statuses = [];
  const reached = applySegments(car.statuses, sectors, context.layout);
  if (snapshot) return restart(car, time, context);
  // On entering the pit lane a car is given all the rest of the lap at once.
  const isPitEntry = isInPitLane(car.statuses[reached]) && reached >= context.layout.count / 2;
  if (reached < 0 || isPitEntry) return;
  // On leaving it, those that it passed in the lane come together, and only the last is on time.
  const {way, statuses} = car;
  const isBurst = time - way.passedAt < BURST_MS && reached === way.miniSector + 1;
  if (isBurst && isInPitLane(statuses[way.miniSector])) way.untime();
  cross(car, reached, time, context);
};

/** The lap count may rise before the last mini-sector is set, and is all there is in the pit lane. */
const completeLap = (car, at, context) => {
  const {layout, session} = context;
  car.stillS = 0;
  if (layout.count === 0) mark(car, 'line', at, context);
  else if (car.way.miniSector >= layout.count / 4) cross(car, layout.count - 1, at, context);
  if (!session.isRace) return;
  car.way.alignTo(car.facts.laps, layout.count);
  car.linePassed = car.facts.laps * layout.count - 1;
  car.countsLaps = layout.count === 0 || car.way.passed !== null;
};

/** Follows a car's movements through one change to its timing line. */
export const moveCar = (car, {update, isNewLap, changesLane}, message, context) => {
  if (isNewLap) completeLap(car, message.time, context);
  if (changesLane) mark(car, car.facts.inPit ? 'pitIn' : 'pitOut', message.time, context);
  if (update.Sectors && context.layout.count > 0) {
    readSegments(car, update.Sectors, message, context);
  }
};

/** Laps count from lights out, and nothing timed on the way to the grid makes a gap. */
export const startRace = (car, {layout}) => {
  if (car.facts.laps > 0) return;
  car.way.restartAt(car.way.miniSector);
  car.way.alignTo(0, layout.count);
  car.countsLaps = true;
};
