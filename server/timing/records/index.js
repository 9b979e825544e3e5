import {LATE_MS} from '../state/carLog.js';
import {classifyByTime} from './classification.js';
import {settlePositions} from './lapPositions.js';
import {lapsOf, pitStopsOf, stintsOf} from './laps.js';
import {classifyRace} from './raceClassification.js';
import {rosterOf} from './roster.js';
import {createTelemetry, spanOfLaps} from './telemetry.js';

const lapRows = ({number, laps}) =>
  laps.map(({wasCounted, crossedAt, leftPitAt, visit, ...lap}) => ({number, ...lap}));

/** False for a car that was already out when a recording without a snapshot began. */
const isRankable = car => Boolean(car.position || car.laps);

/**
 * A session's records, read from its state: laps, stints, stops, telemetry and its classification.
 * Every reader but `takeTelemetry` may be called at any time and changes nothing.
 */
export const createRecords = state => {
  const {type, course, control, session, cars} = state;
  const telemetry = createTelemetry(cars.numbers);
  let now = 0;

  const lapsByCar = () =>
    cars.all().map(car => ({number: car.number, laps: lapsOf(car, state, now - LATE_MS)}));
  const hasLaps = () => lapsByCar().some(({laps}) => laps.length > 0);

  const classification = () => {
    if (!course.isFinal() || !hasLaps()) return null;
    const order = cars.inOrder().filter(isRankable);
    if (order.length === 0) return null;
    return session.isRace ? classifyRace(order, state) : classifyByTime(order, type);
  };

  const isCancelled = () => {
    if (course.statusAt(now) === 'Cancelled') return true;
    const wasClosed = course.isOver() && cars.all().length > 0;
    return (control.isCalledOff() || wasClosed) && course.startT() === null && !hasLaps();
  };

  return {
    push: message => {
      now = message.time;
      telemetry.push(message);
    },
    /** Takes car data or positions that were left out while timing was read. */
    pushSamples: telemetry.push,
    finish: () => {
      now = Infinity;
    },
    header: () => ({
      startT: course.startT(),
      roster: rosterOf(state),
      messages: control.messages(),
      flags: course.flagPeriods(now),
    }),
    laps: () => {
      const byCar = lapsByCar();
      settlePositions(
        byCar.flatMap(({laps}) => laps),
        cars.all(),
      );
      return byCar.flatMap(lapRows);
    },
    stints: () => cars.all().flatMap(stintsOf),
    pitStops: () => cars.all().flatMap(pitStopsOf),
    telemetrySpan: () => spanOfLaps(lapsByCar(), course.startT()),
    takeTelemetry: lengthM =>
      telemetry.take(lapsByCar(), {
        lengthM,
        now: course.isOver() ? Infinity : now,
        startT: course.startT(),
      }),
    classification,
    isCancelled,
  };
};
