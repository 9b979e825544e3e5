import {byCar, carNumberOf} from '../values.js';
import {CarLog} from './carLog.js';
import {noteFinishers} from './finish.js';
import {inTimingOrder} from './order.js';
import {createPitReports} from './pitReports.js';
import {createSheet} from './sheet.js';
import {
  hasOnlyGaps,
  hasOnlySegments,
  NO_GAP,
  readGaps,
  readLine,
  showsRacing,
} from './timingLine.js';

const MOST_CARS = 40;
const NO_LINES = [];

const createCar = (number, context) => {
  const car = {
    number,
    /** Its TimingData as merged, and the same filed by lap. */
    line: {},
    log: new CarLog({race: context.session.isRace}),
    /** What follows from the log: its laps, bests, tyres and stops. */
    sheet: null,
    position: null,
    gap: NO_GAP,
    interval: NO_GAP,
    latest: {position: null, gap: NO_GAP, interval: NO_GAP},
    atLine: null,
    gainedPlaceAt: -Infinity,
    lostPlaceAt: -Infinity,
    positionAtStart: null,
    /** The feed's count: laps done in a race, and otherwise laps begun. */
    laps: null,
    lineAt: -Infinity,
    inPit: false,
    pitAt: -Infinity,
    /** Timing has it as stopped or retired, which it also says of cars that go on. */
    isCalledOut: false,
    knockedOut: false,
    tookStart: false,
    finishedAt: null,
  };
  car.sheet = createSheet(car, context);
  return car;
};

/** Every car that timing lists. Course cars, which have three digits, are left out. */
export const createCars = sources => {
  const {topics, course, control, session} = sources;
  const context = {...sources, reports: createPitReports(topics)};
  const byNumber = new Map();
  let all = [];
  let numbers = [];
  let order = null;
  let hasStarted = false;
  let saidBefore = 0;

  const relist = () => {
    all = [...byNumber.values()].sort((a, b) => a.number - b.number);
    numbers = all.map(car => car.number);
    order = null;
  };

  const carNumbered = number => {
    if (!byNumber.has(number) && byNumber.size < MOST_CARS) {
      byNumber.set(number, createCar(number, context));
      relist();
    }
    return byNumber.get(number);
  };

  /** A car that timing stops listing before it has run was withdrawn, or given to a reserve. */
  const dropWithdrawn = () => {
    for (const {number, laps} of all) {
      if (laps === null && !topics.TimingData.Lines?.[number]) byNumber.delete(number);
    }
    relist();
  };

  const followStart = (car, update, time) => {
    if (car.tookStart) return;
    if (!course.isBeforeStart(time)) car.tookStart = car.laps > 0 || showsRacing(update);
    else if (update.Position) car.positionAtStart = car.position;
  };

  const pushLine = (car, update, message) => {
    const {time, snapshot} = message;
    // Nine updates in ten are only these, and have nothing for the log.
    const isRoutine = !snapshot && (car.tookStart || !session.isRace) && car.laps !== null;
    if (isRoutine && hasOnlySegments(update)) return {car, update};
    if (isRoutine && car.position && hasOnlyGaps(update)) {
      readGaps(car, update, time);
      return {car, update};
    }
    const part = session.parts.current;
    car.line = topics.TimingData.Lines?.[car.number] ?? update;
    if (snapshot) car.log.restore({line: car.line, part});
    else car.log.update(update, {line: car.line, time, part});
    const {position} = car;
    const change = readLine(car, update, message, session);
    if (car.position !== position || !position || change.isNewLap || update.BestLapTimes)
      order = null;
    if (session.isRace) followStart(car, update, time);
    if (snapshot || update.BestLapTime || update.BestLapTimes) car.sheet.expire();
    return change;
  };

  const pushTiming = message => {
    const {Lines} = message.data;
    if (message.snapshot || Lines?._deleted) dropWithdrawn();
    const changes = [];
    for (const key in Lines) {
      const number = carNumberOf(key);
      const car = number !== null && Lines[key] && carNumbered(number);
      if (car) changes.push(pushLine(car, Lines[key], message));
    }
    return changes;
  };

  const pushOther = message => {
    const {data, snapshot} = message;
    context.reports.push(message);
    // Whether a visit to the pits was a stop, and whether a lap counts, can depend on these.
    const said = course.changes() + control.decisions();
    const named = byCar(data.Lines ?? data.PitTimes).map(([number]) => byNumber.get(number));
    for (const car of snapshot || said !== saidBefore ? all : named) car?.sheet.expire();
    if (said !== saidBefore) order = null;
    saidBefore = said;
    return NO_LINES;
  };

  return {
    /** The cars, and their numbers, in order of number. Each is a new list when a car comes or goes. */
    all: () => all,
    numbers: () => numbers,
    /** In timing's order, which is kept until something may have changed it. */
    inOrder: () => (order ??= inTimingOrder(all, session)),

    push: message => {
      if (!hasStarted && session.isRace && course.startT() !== null) {
        hasStarted = true;
        for (const car of all) car.log.startRace();
      }
      const changes = (message.topic === 'TimingData' ? pushTiming : pushOther)(message);
      if (session.isRace && (session.chequeredAt !== null || session.wasCutShort)) {
        noteFinishers(all, session, message);
        order = null;
      }
      return changes;
    },
  };
};
