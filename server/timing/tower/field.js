import {COMPOUNDS} from '../../../core/schemas/live.js';
import {countOf, durationOf, itemsOf, textOf} from '../values.js';
import {createCar, moveCar, startRace} from './car.js';
import {createPace} from './pace.js';
import {createLayout} from './segments.js';

const MOST_CARS = 40;
// A bit of a timing line's `Status`.
const TOOK_FLAG = 1024;

/** The feed's own gap reads "+1.234", "1L", "LAP 12" for the leader, or nothing. */
const fedGapOf = (value, at) => ({
  ms: durationOf(textOf(value)?.replace('+', '')),
  laps: countOf(/^\+?(\d+) ?L/.exec(textOf(value))?.[1]) ?? 0,
  at,
});

const readBestLap = (car, line, part) => {
  const times = line.BestLapTimes;
  const ranIn = [1, 2, 3].findLast(each => times?.[each - 1]?.Value !== undefined) ?? null;
  car.bestLapPart = car.knockedOut ? ranIn : part;
  const best = times && car.bestLapPart ? times[car.bestLapPart - 1] : line.BestLapTime;
  car.bestLapMs = durationOf(best?.Value);
};

const readPosition = (car, line, time) => {
  const position = countOf(line.Position) || countOf(line.Line);
  if (position < (car.position ?? Infinity)) car.gainedPlaceAt = time;
  if (position > car.position) car.lostPlaceAt = time;
  car.position = position;
};

/** Values are parsed when they arrive, and not again for every frame. */
const readLine = (car, line, update, {time, snapshot}, session) => {
  if (snapshot || update.Position !== undefined || update.Line !== undefined) {
    readPosition(car, line, time);
  }
  if (snapshot || update.NumberOfPitStops !== undefined) {
    car.stops = countOf(line.NumberOfPitStops) ?? 0;
  }
  if (snapshot && session.isRace && Number.isInteger(line.Status) && line.Status & TOOK_FLAG) {
    car.finishedOn ??= {at: time, passed: null};
  }
  car.stopped = line.Stopped === true;
  car.retired = line.Retired === true;
  car.knockedOut = line.KnockedOut === true;
  if (snapshot || update.LastLapTime) car.lastLapMs = durationOf(line.LastLapTime?.Value);
  if (snapshot || update.BestLapTime || update.BestLapTimes || update.KnockedOut !== undefined) {
    readBestLap(car, line, session.part());
  }
  const interval = update.IntervalToPositionAhead?.Value;
  if (interval !== undefined) car.fedInterval = fedGapOf(interval, time);
  if (update.GapToLeader !== undefined) car.fedGap = fedGapOf(update.GapToLeader, time);
};

const readTyres = (car, line) => {
  const stint = itemsOf(line?.Stints).at(-1);
  car.compound = COMPOUNDS.find(name => name.toUpperCase() === stint?.Compound) ?? null;
  car.tyreAge = car.compound && countOf(stint.TotalLaps);
};

/**
 * Every car that timing has named, with the lap's mini-sectors and the pace through them.
 * `onMark(number, mark)` hears of each timing mark.
 */
export const createField = ({session, state, onMark}) => {
  const cars = new Map();
  const field = {cars, session, onMark, layout: createLayout(), pace: createPace(0)};
  const lineOf = (topic, number) => state[topic]?.Lines?.[number];
  // A car's key is text, and is looked up far too often to be parsed each time.
  const carsByKey = new Map();
  let hasStarted = false;

  const carNumbered = key => {
    const number = countOf(key);
    if (number !== null && !cars.has(number) && cars.size < MOST_CARS) {
      const car = createCar(number);
      cars.set(number, car);
      carsByKey.set(key, car);
      readTyres(car, lineOf('TimingAppData', number));
      if (hasStarted) startRace(car, field);
    }
    return cars.get(number);
  };

  const changeLayout = () => {
    field.pace = createPace(field.layout.count);
    for (const car of cars.values()) {
      car.countsLaps &&= car.way.passed === null && !car.laps;
      car.statuses = [];
      car.way.restartAt(null);
    }
  };

  const pushTiming = message => {
    const {Lines: updates, SessionPart: newPart} = message.data;
    for (const key in updates) {
      const update = updates[key];
      const line = lineOf('TimingData', key);
      const car = update && line && (carsByKey.get(key) ?? carNumbered(key));
      if (!car) continue;
      if (update.Sectors && field.layout.observe(update.Sectors)) changeLayout();
      readLine(car, line, update, message, session);
      moveCar(car, update, message, field);
    }
    if (newPart === undefined) return;
    for (const car of cars.values()) {
      readBestLap(car, lineOf('TimingData', car.number) ?? {}, session.part());
    }
  };

  const pushTyres = ({data}) => {
    for (const key in data.Lines) {
      const car = cars.get(countOf(key));
      if (car) readTyres(car, lineOf('TimingAppData', key));
    }
  };

  field.push = message => {
    if (!hasStarted && session.lightsOutAt !== null) {
      hasStarted = true;
      for (const car of cars.values()) startRace(car, field);
    }
    if (message.topic === 'TimingData') pushTiming(message);
    if (message.topic === 'TimingAppData') pushTyres(message);
  };
  return field;
};
