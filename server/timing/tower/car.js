import {countOf} from '../values.js';
import {createCrossings} from './crossings.js';
import {applySegments, GRID_MINI_SECTORS, isInPitLane} from './segments.js';

const NO_GAP = {ms: null, laps: 0, at: -Infinity};

/**
 * What the tower knows of a car. `marks` is the queue that places are made from: each says when the
 * car was at a known spot, as `{at, kind, miniSector, inPit, laps}`. The kinds are `crossing`,
 * `line`, `pitIn` and `pitOut`; `laps` is roughly its place, where laps are counted.
 */
export const createCar = number => ({
  number,
  position: null,
  gainedPlaceAt: -Infinity,
  lostPlaceAt: -Infinity,
  state: 'running',
  laps: null,
  lastLapMs: null,
  bestLapMs: null,
  bestLapPart: null,
  stops: 0,
  compound: null,
  tyreAge: null,
  inPit: false,
  pitAt: -Infinity,
  stopped: false,
  retired: false,
  knockedOut: false,
  fedGap: NO_GAP,
  fedInterval: NO_GAP,
  lineAt: -Infinity,
  linePassed: null,
  finishedOn: null,
  countsLaps: false,
  statuses: [],
  way: createCrossings(),
  marks: [],
});

/** Whether a car's crossings are counted from the start of the race, and so compare with others'. */
export const isTimed = car => car.countsLaps && car.way.passed !== null;

const mark = (car, kind, time, {layout, onMark}) => {
  const {passed, miniSector} = car.way;
  const laps = passed === null ? (car.laps ?? 0) : (passed + 1) / layout.count;
  const at = Math.max(time, car.marks.at(-1)?.at ?? time);
  car.marks.push({at, kind, miniSector, inPit: car.inPit, laps: car.countsLaps ? laps : null});
  onMark(car.number, car.marks.at(-1));
};

/** When a car made the crossing `ago` before its latest; NaN if that was in the pits or before. */
const crossedOnTrackAt = ({way, pitAt, statuses}, ago) => {
  const at = way.timeAt(way.passed - ago);
  return at > pitAt && !isInPitLane(statuses[way.miniSector - ago]) ? at : NaN;
};

const cross = (car, miniSector, at, context) => {
  const {layout, pace, session} = context;
  const {way} = car;
  if (way.cross(miniSector, at, layout.count) === 0) return;
  const isLine = miniSector === layout.count - 1;
  mark(car, isLine ? 'line' : 'crossing', at, context);
  if (car.inPit) return;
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
  const laps = car.laps ?? 0;
  if (!hasMoved && car.countsLaps && Math.floor((car.way.passed + 1) / count) === laps) return;
  car.way.restartAt(reached < 0 ? null : reached);
  const {isRace, phase} = context.session;
  const isPastGrid = laps > 0 || (phase === 'running' && reached < count - GRID_MINI_SECTORS);
  car.countsLaps = isRace && isPastGrid && reached >= 0 && !car.inPit;
  if (car.countsLaps) car.way.alignTo(laps + (((reached + 1) / count) % 1), count);
  if (reached >= 0 && !car.inPit) mark(car, 'crossing', at, context);
};

const readSegments = (car, sectors, {time, snapshot}, context) => {
  if (snapshot) car.statuses = [];
  const reached = applySegments(car.statuses, sectors, context.layout);
  if (snapshot) return restart(car, time, context);
  // On entering the pit lane a car is given all the rest of the lap at once.
  const isPitEntry = isInPitLane(car.statuses[reached]) && reached >= context.layout.count / 2;
  if (reached >= 0 && !isPitEntry) cross(car, reached, time, context);
};

/** The lap count may rise before the last mini-sector is set, and is all there is in the pit lane. */
const completeLap = (car, at, context) => {
  const {layout, session} = context;
  // Outside races the count rises as a car leaves the pits, which is not at the line.
  if (!session.isRace && car.inPit) return;
  car.lineAt = at;
  if (layout.count === 0) mark(car, 'line', at, context);
  else if (car.way.miniSector >= layout.count / 4) cross(car, layout.count - 1, at, context);
  if (!session.isRace) return;
  car.way.alignTo(car.laps, layout.count);
  car.linePassed = car.laps * layout.count - 1;
  car.countsLaps = layout.count === 0 || car.way.passed !== null;
};

/** Follows a car's movements through one update of its timing line. */
export const moveCar = (car, update, message, context) => {
  const {time, snapshot} = message;
  const laps = countOf(update.NumberOfLaps);
  const isNewLap = !snapshot && laps > (car.laps ?? 0);
  const changesLane = typeof update.InPit === 'boolean' && update.InPit !== car.inPit;
  car.laps = laps ?? car.laps;

  if (isNewLap) completeLap(car, time, context);
  if (changesLane) {
    car.inPit = update.InPit;
    car.pitAt = time;
    mark(car, car.inPit ? 'pitIn' : 'pitOut', time, context);
  }
  if (update.Sectors && context.layout.count > 0)
    readSegments(car, update.Sectors, message, context);
};

/** Laps count from lights out, and nothing timed on the way to the grid makes a gap. */
export const startRace = (car, {layout}) => {
  if (car.laps > 0) return;
  car.way.restartAt(car.way.miniSector);
  car.way.alignTo(0, layout.count);
  car.countsLaps = true;
};
