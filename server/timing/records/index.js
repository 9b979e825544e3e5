import {isRace} from '../../../core/sessions.js';
import {officialBests} from './bestLaps.js';
import {carLaps} from './carLaps.js';
import {LATE_MS} from './carLog.js';
import {classifyByTime, isRankable} from './classification.js';
import {createCourse} from './course.js';
import {settlePositions} from './lapPositions.js';
import {createPitStops} from './pitStops.js';
import {classifyRace} from './raceClassification.js';
import {createRaceControl} from './raceControl.js';
import {rosterOf} from './roster.js';
import {stintsOf} from './stints.js';
import {createTelemetry, spanOfLaps} from './telemetry.js';
import {createTimingLog} from './timingLog.js';

const lapRows = ({number, laps}) =>
  laps.map(({crossedAt, leftPitAt, visit, ...lap}) => ({number, ...lap}));

/**
 * Keeps a session's records: laps, stints, stops, telemetry and its classification. `state` holds
 * the merged topics, and each message is pushed after it was merged. Every reader but
 * `takeTelemetry` may be called at any time and changes nothing.
 */
export const createRecords = ({type, state}) => {
  const race = isRace(type);
  const course = createCourse();
  const control = createRaceControl();
  const timing = createTimingLog({type, state, course});
  const pits = createPitStops({race, state, course});
  const telemetry = createTelemetry(timing.numbers);
  const keepers = [course, control, timing, pits, telemetry];
  let now = 0;

  const push = message => {
    if (!message.data) return;
    now = message.time;
    for (const keeper of keepers) keeper.push(message);
  };

  const carOf = ({number, gridPosition}) => {
    const line = state.TimingData?.Lines?.[number] ?? {};
    const log = timing.logOf(number);
    const bests = officialBests(type, line, log.segmentBests);
    const laps = carLaps(log, {
      type,
      bests,
      rulings: control.rulingsFor(number),
      firstPart: timing.firstPart(),
      startT: course.startT(),
      isOver: course.isOver(),
      settledAt: now - LATE_MS,
    });
    const stints = stintsOf(state.TimingAppData?.Lines?.[number]?.Stints, laps, {race});
    return {number, gridPosition, line, bests, laps, stints};
  };

  const roster = () => rosterOf({state, timing, race});
  const cars = () => (timing.numbers().length > 0 ? roster().map(carOf) : []);
  const hasLaps = () => cars().some(car => car.laps.length > 0);

  const classification = () => {
    if (!course.isFinal()) return null;
    const ranked = cars().filter(isRankable);
    if (!ranked.some(car => car.laps.length > 0)) return null;
    return race ? classifyRace(ranked, course) : classifyByTime(ranked, type);
  };

  const isCancelled = () => {
    if (course.statusAt(now) === 'Cancelled') return true;
    const wasClosed = course.isOver() && timing.numbers().length > 0;
    return (control.isCalledOff() || wasClosed) && course.startT() === null && !hasLaps();
  };

  return {
    push,
    /** Takes car data or positions that were left out while timing was read. */
    pushSamples: telemetry.push,
    finish: () => {
      now = Infinity;
    },
    header: () => ({
      startT: course.startT(),
      roster: roster(),
      messages: control.messages(),
      flags: course.flagPeriods(now),
    }),
    laps: () => settlePositions(cars().flatMap(lapRows)),
    stints: () => cars().flatMap(({number, stints}) => stints.map(stint => ({number, ...stint}))),
    pitStops: () => {
      const messages = control.messages();
      return cars().flatMap(car => pits.stopsOf({...car, messages}));
    },
    telemetrySpan: () => spanOfLaps(cars(), course.startT()),
    takeTelemetry: lengthM =>
      telemetry.take(cars(), {
        lengthM,
        now: course.isOver() ? Infinity : now,
        startT: course.startT(),
      }),
    classification,
    isCancelled,
  };
};
