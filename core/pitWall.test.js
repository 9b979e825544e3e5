import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {crossingsOf, lapLogOf} from './lapLog.js';
import {stopOutcomes} from './momentFinder/stopOutcomes.js';
import {canForecast, chaseOf, fightsToCome, forecastField, rejoinOf} from './pitWall.js';

const START_T = 1e12;
const LAP_MS = 90_000;

/** The record of a car that starts `behindMs` back, laps `slowerMs` off the pace, and may stop. */
const recordOf = ({behindMs, slowerMs = 0, stopLap = Infinity, lossMs = 0}, index, laps = 20) => ({
  number: index + 1,
  laps: Array.from({length: laps}, (_, at) => ({
    lap: at + 1,
    position: index + 1,
    endedAt: START_T + behindMs + (at + 1) * (LAP_MS + slowerMs) + (at >= stopLap ? lossMs : 0),
  })),
  pitStops: stopLap < laps ? [{lap: stopLap}] : [],
});

/** On lap 21 of 40, with cars that are `gapMs` behind the leader by then. */
const wallOf = (plans, {moments = [], ...head} = {}) => {
  const records = plans.map(({gapMs, slowerMs = 0}, index) =>
    recordOf({behindMs: gapMs - 20 * slowerMs + 60_000, slowerMs}, index),
  );
  const cars = plans.map(({gapMs, ...car}, index) => ({
    ...{number: index + 1, state: 'running', path: 'track', compound: 'hard', gapToLeaderMs: gapMs},
    ...car,
  }));
  const frame = {
    t: START_T + 2e6,
    phase: 'running',
    flag: 'green',
    lap: 21,
    totalLaps: 40,
    cars,
    ...head,
  };
  const timeline = {moments, flags: [], lapLog: lapLogOf(records, START_T, Infinity)};
  return {frame, timeline, field: forecastField(timeline, frame)};
};
const SPREAD = [0, 8000, 16_000, 23_000, 40_000].map(gapMs => ({gapMs}));

test('a stop puts a car between the two that its cost reaches, and a penalty further back', () => {
  const rejoin = more => {
    const {frame, field} = wallOf(SPREAD, more);
    return rejoinOf(frame, field, 1);
  };
  const {lossMs, ...place} = rejoin();
  assert.deepEqual(place, {
    position: 3,
    ahead: {number: 3, gapMs: lossMs - 16_000},
    behind: {number: 4, gapMs: 23_000 - lossMs},
  });
  assert.equal(rejoin({flag: 'vsc'}).position, 2);
  const given = {kind: 'penalty', numbers: [1], penalty: 'time', penaltyMs: 5000};
  assert.equal(rejoin({moments: [given]}).position, 4);
  assert.equal(rejoin({moments: [given, {...given, kind: 'served'}]}).position, 3);
});

test('a chase names the lap on which it becomes a fight, or none if the flag comes first', () => {
  const plans = SPREAD.with(1, {gapMs: 8000, slowerMs: -800});
  const {frame, field} = wallOf(plans);
  const [leader, second] = frame.cars;
  const chase = chaseOf(frame, field, second, leader);
  assert.deepEqual(chase, chaseOf(frame, field, leader, second));
  assert.deepEqual(chase.numbers, [2, 1]);
  assert.ok(Math.abs(chase.gainMs - 800) < 100 && chase.lap >= 30 && chase.lap <= 32);
  assert.deepEqual(fightsToCome(frame, field), [{...chase, position: 1}]);
  assert.equal(chaseOf({...frame, totalLaps: 26}, field, leader, second).lap, null);
  assert.equal(chaseOf({...frame, flag: 'sc'}, field, leader, second), null);
});

test('nothing is forecast on the first lap or the last, under a red flag or in changing rain', () => {
  const {frame, timeline} = wallOf(SPREAD);
  assert.equal(canForecast(frame, timeline), true);
  const split = frame.cars.map((car, at) => (at < 2 ? {...car, compound: 'intermediate'} : car));
  for (const change of [{lap: 1}, {lap: 40}, {flag: 'red'}, {phase: 'finished'}, {cars: split}]) {
    assert.equal(canForecast({...frame, ...change}, timeline), false);
  }
  assert.equal(canForecast(frame, {moments: [{kind: 'rain', t: frame.t - 60_000}]}), false);
});

test('once two rivals have both stopped, the one that gained is told, with how much', () => {
  const cars = [
    {behindMs: 0, stopLap: 12, lossMs: 23_000},
    {behindMs: 1000, stopLap: 10, lossMs: 20_000},
  ].map((plan, index) => recordOf(plan, index));
  const told = flags => stopOutcomes(cars, flags).map(({t: _, position: __, ...facts}) => facts);
  const facts = {kind: 'stopOutcome', lap: 13, numbers: [2, 1], cause: 'earlier', swapped: true};
  assert.deepEqual(told([]), [{...facts, gainedMs: 3000}]);
  assert.deepEqual(told([{flag: 'sc', from: START_T + 1e6, to: null}]), [
    {...facts, gainedMs: null},
  ]);
});

test('the lap log gives back every lap that ended by then, and only ever grows at its end', () => {
  const plan = fc.record({behindMs: fc.nat(60_000), slowerMs: fc.nat(5000)});
  const property = fc.property(fc.array(plan, {maxLength: 5}), fc.nat(2e6), (plans, ms) => {
    const records = plans.map((each, index) => recordOf(each, index));
    const [sofar, whole] = [START_T + ms, Infinity].map(t => lapLogOf(records, START_T, t));
    assert.deepEqual(
      sofar,
      whole.filter(({t}) => t <= START_T + ms),
    );
    for (const {number, laps} of records) {
      assert.deepEqual(
        crossingsOf(whole).get(number),
        laps.map(lap => lap.endedAt - START_T),
      );
    }
  });
  fc.assert(property, {seed: 13});
});
