/* What one car's line of TimingData says of it now. */
import {countOf, durationOf, itemsOf, textOf} from '../values.js';
import {positionIn} from './shownTimes.js';

// A bit of a line's `Status`.
const TOOK_FLAG = 1024;
// A crossing's position and gap come within this of its lap count.
const AT_LINE_MS = 1000;
// Green and purple. On the way to the grid every mini-sector is yellow.
const RACED_SEGMENTS = [2049, 2051];

export const NO_GAP = {ms: null, laps: 0, at: -Infinity};

export const hasTakenFlag = line => Number.isInteger(line?.Status) && (line.Status & TOOK_FLAG) > 0;

/** The feed's own gap reads "+1.234", "1L", "LAP 12" for the leader, or nothing. */
const gapOf = (value, at) => {
  const text = textOf(value) ?? '';
  const laps = text.endsWith('L') || text.includes(' L') ? countOf(parseInt(text, 10)) : null;
  return {ms: durationOf(text.startsWith('+') ? text.slice(1) : text), laps: laps ?? 0, at};
};

export const showsGap = line => gapOf(line?.GapToLeader).ms !== null;

/** Whether a line, or an update to it, shows anything that only a car in the race sets. */
export const showsRacing = line =>
  countOf(line.NumberOfLaps) > 0 ||
  showsGap(line) ||
  itemsOf(line.Speeds).some(speed => speed?.Value) ||
  itemsOf(line.Sectors).some(sector =>
    itemsOf(sector?.Segments).some(segment => RACED_SEGMENTS.includes(segment?.Status)),
  );

/**
 * Sets a car's position and gaps. After the flag timing changes them for penalties. But where it has
 * missed that a car finished, it times the cool-down lap too, and what it said at the line stands.
 */
export const settleStanding = car => {
  const {line} = car;
  const isTimedOn = car.finishedAt !== null && Number.isInteger(line.Status) && !hasTakenFlag(line);
  const {position, gap, interval} = (isTimedOn && car.atLine) || car.latest;
  car.position = position;
  car.gap = gap;
  car.interval = interval;
};

const hasKeyBeside = (object, ...keys) => {
  for (const key in object) if (!keys.includes(key)) return true;
  return false;
};

export const hasOnlyGaps = update =>
  !hasKeyBeside(update, 'GapToLeader', 'IntervalToPositionAhead');

export const hasOnlySegments = update => {
  if (hasKeyBeside(update, 'Sectors')) return false;
  for (const sector in update.Sectors)
    if (hasKeyBeside(update.Sectors[sector], 'Segments')) return false;
  return true;
};

export const readGaps = (car, update, time) => {
  const {latest} = car;
  const interval = update.IntervalToPositionAhead?.Value;
  if (interval !== undefined) latest.interval = gapOf(interval, time);
  if (update.GapToLeader !== undefined) latest.gap = gapOf(update.GapToLeader, time);
  if (time - car.lineAt <= AT_LINE_MS) car.atLine = {...latest};
  settleStanding(car);
};

const readPosition = (car, time) => {
  const position = positionIn(car.line);
  if (position < (car.latest.position ?? Infinity)) car.gainedPlaceAt = time;
  if (position > car.latest.position) car.lostPlaceAt = time;
  car.latest.position = position;
};

/** Takes an update that is already merged into `car.line`, and returns what it did to the car. */
export const readLine = (car, update, message, {isRace}) => {
  const {time, snapshot} = message;
  const laps = countOf(update.NumberOfLaps);
  // Outside races the count also rises as a car leaves the pits, which is not at the line.
  const isNewLap = !snapshot && laps > (car.laps ?? 0) && (isRace || !car.inPit);
  const changesLane = typeof update.InPit === 'boolean' && update.InPit !== car.inPit;
  car.laps = laps ?? car.laps;
  if (isNewLap) car.lineAt = time;
  if (changesLane) {
    car.inPit = update.InPit;
    car.pitAt = time;
  }
  car.isCalledOut = car.line.Stopped === true || car.line.Retired === true;
  car.knockedOut = car.line.KnockedOut === true;
  readPosition(car, time);
  readGaps(car, update, time);
  return {car, update, isNewLap, changesLane};
};
