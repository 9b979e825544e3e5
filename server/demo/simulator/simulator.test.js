import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {decodeFrame} from '../../../core/frameCodec.js';
import {readControlText} from '../../../core/momentFinder/controlText.js';
import {isRace} from '../../../core/sessions.js';
import {decodeTelemetry} from '../../timing/records/telemetryCodec.js';
import {FINISHED_SESSIONS, LIVE_RACE} from '../calendar.js';
import {recordSession} from '../finishedSessions.js';
import {HEAD_START_MS} from '../pacing.js';
import {CIRCUITS} from '../reference/index.js';
import {simulateSession} from './index.js';

const numbersOf = cars => cars.map(car => car.number);
const lapFacts = ({lap, timeMs, timeEstimated, deleted}) => {
  return {lap, timeMs: timeEstimated ? null : timeMs, deleted};
};

const assertEngineAgrees = ({recording, truth}, type) => {
  assert.deepEqual(numbersOf(recording.outcome.classification), numbersOf(truth));
  for (const {number, laps, stops} of truth) {
    const read = recording.cars.find(car => car.number === number);
    assert.deepEqual(read.laps.map(lapFacts), laps, `laps of car ${number}`);
    if (isRace(type)) assert.deepEqual(read.pitStops, stops, `stops of car ${number}`);
  }
};

const qualifying = recordSession(FINISHED_SESSIONS.at(-1));

describe('qualifying', () => {
  const {outcome, cars, telemetry} = qualifying.recording;

  test("the engine reads the simulator's own order and laps", () => {
    assertEngineAgrees(qualifying, 'Q');
  });

  test('22, 16 and 10 cars set times, and each part has a deleted lap', () => {
    const timesIn = part => outcome.classification.filter(row => row[part]).length;
    assert.deepEqual(['q1Ms', 'q2Ms', 'q3Ms'].map(timesIn), [22, 16, 10]);
    const deleted = cars.flatMap(car => car.laps).filter(lap => lap.deleted);
    assert.deepEqual(deleted.map(lap => lap.qSegment).sort(), ['Q1', 'Q2', 'Q3']);
  });

  test('a fast lap has the speeds, pedals and gears of a real one, and differs by driver', () => {
    const laps = telemetry.filter(({lap}) => lap === 2).map(({bytes}) => decodeTelemetry(bytes));
    const topSpeeds = laps.map(samples => Math.max(...samples.map(sample => sample.speedKph)));
    assert.ok(topSpeeds.every(kph => kph > 310 && kph < 345));
    assert.ok(new Set(topSpeeds).size > 1);

    const shareWith = isSo => laps[0].filter(isSo).length / laps[0].length;
    const flatOut = shareWith(sample => sample.throttle === 100);
    const braking = shareWith(sample => sample.brake);
    assert.ok(flatOut > 0.55 && flatOut < 0.85, `flat out for ${flatOut}`);
    assert.ok(braking > 0.08 && braking < 0.25, `braking for ${braking}`);
    assert.ok(shareWith(sample => sample.gear <= 2) > 0 && shareWith(sample => sample.gear === 8));
  });
});

describe('the live race', () => {
  const race = recordSession({...LIVE_RACE, grid: numbersOf(qualifying.truth)});
  const frames = race.recording.frames.map(({bytes}) => decodeFrame(bytes));
  const joined = frames.filter(frame => frame.t >= LIVE_RACE.startT + HEAD_START_MS);

  test("the engine reads the simulator's own order, laps and stops", () => {
    assertEngineAgrees(race, 'Race');
  });

  test('one car retires, which brings out the safety car, and the others stop once', () => {
    const {classification} = race.recording.outcome;
    const retired = race.truth.filter(car => car.retired);
    assert.equal(retired.length, 1);
    assert.deepEqual(
      numbersOf(classification.filter(row => row.status !== 'Finished')),
      numbersOf(retired),
    );
    assert.deepEqual([...new Set(frames.map(frame => frame.flag))], ['green', 'yellow', 'sc']);
    assert.ok(race.truth.every(car => car.retired || car.stops.length === 1));
  });

  test('a car is investigated, gets a time penalty, and stands for it at its stop', () => {
    const rulings = race.recording.head.header.messages
      .map(readControlText)
      .filter(said => said?.reason);
    assert.deepEqual(
      rulings.map(({kind, stage, penaltyMs}) => [kind, stage ?? penaltyMs]),
      [
        ['investigation', 'noted'],
        ['investigation', 'investigating'],
        ['penalty', 5000],
        ['served', 5000],
      ],
    );
    const {pitStops} = race.recording.cars.find(car => car.number === rulings[0].numbers[0]);
    assert.ok(pitStops[0].stationaryMs >= 7000);
  });

  test('every frame has the weather, which changes as the race goes on', () => {
    assert.ok(joined.every(({weather}) => weather.trackC > weather.airC && !weather.rain));
    assert.ok(new Set(joined.map(({weather}) => weather.trackC)).size > 3);
  });

  test('in every frame, the order matches the gaps', () => {
    for (const {t, cars} of joined) {
      const gaps = cars.map(car => car.gapToLeaderMs).filter(gap => gap !== null);
      assert.deepEqual(
        gaps,
        gaps.toSorted((a, b) => a - b),
        `at ${t - LIVE_RACE.startT} ms`,
      );
    }
  });

  test('cars overtake before the first stop, and a fight is always on offer', () => {
    const firstStop = joined.findIndex(frame => frame.cars.some(car => car.path === 'pit'));
    const orders = new Set(joined.slice(0, firstStop).map(frame => numbersOf(frame.cars).join()));
    assert.ok(orders.size > 5, `${orders.size} running orders`);
    const hasFight = frame => frame.cars.some(car => car.gapToAheadMs && car.gapToAheadMs < 1000);
    assert.ok(joined.every(hasFight));
  });

  test('the fight for the lead breaks up: over 1.5 s for two laps, before either car stops', () => {
    const pair = joined[0].cars.slice(0, 2);
    assert.ok(pair[1].gapToAheadMs < 1000);
    const apart = joined
      .map(frame => frame.cars.filter(car => numbersOf(pair).includes(car.number)))
      .filter(cars => cars.every(car => car.stops === 0 && car.path === 'track'))
      .filter(([ahead, behind]) => behind.gapToLeaderMs - ahead.gapToLeaderMs > 1500);
    assert.ok(apart.length * 1000 > 2.2 * pair[0].lastLapMs, `apart for ${apart.length} s`);
  });
});

test('the engine agrees with the simulator on any circuit, session type and seed', () => {
  const plans = fc.record({
    circuit: fc.constantFrom(...CIRCUITS),
    type: fc.constantFrom('FP1', 'SQ', 'Sprint', 'Race'),
    seed: fc.nat(),
  });
  const agrees = plan =>
    assertEngineAgrees(recordSession({...LIVE_RACE, laps: 10, ...plan}), plan.type);
  fc.assert(fc.property(plans, agrees), {seed: 2026, numRuns: 8, endOnFailure: true});
});

test('a seed always gives the same messages, in time order, and another seed gives others', () => {
  const messagesFor = seed => [...simulateSession({...FINISHED_SESSIONS[0], seed}).messages];
  const digestFor = seed => hash('sha1', JSON.stringify(messagesFor(seed)));
  assert.equal(digestFor('a'), digestFor('a'));
  assert.notEqual(digestFor('a'), digestFor('b'));
  assert.ok(messagesFor('a').every(({time}, index, all) => time >= (all[index - 1]?.time ?? 0)));
});
