import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {figuresOf, isKeptOut, judged, lapsOf, readRaces} from '../test/support/forecastScore.js';
import {needs} from '../test/support/needs.js';
import {forecastRace} from './forecast.js';

const LAP_MS = 90_000;

/** A car that starts `behindMs` back and laps `slowerMs` off the pace. A stop costs `lossMs`. */
const carOf = (
  driverId,
  {laps = 20, behindMs = 0, slowerMs = 0, stopLap, lossMs = 0, ...more},
) => ({
  driverId,
  crossedMs: Array.from(
    {length: laps},
    (_, at) => behindMs + (at + 1) * (LAP_MS + slowerMs) + (at >= stopLap ? lossMs : 0),
  ),
  stops: stopLap ? [{lap: stopLap, pitLaneMs: stopLap < laps ? 23_000 : null}] : [],
  ...more,
});
const others = (changes = () => {}) =>
  Array.from({length: 8}, (_, at) =>
    carOf(`other-${at}`, {behindMs: 60_000 + 6000 * at, ...changes(at)}),
  );

const forecastOf = (cars, more) => {
  const forecast = forecastRace({neutralLaps: [], earlierPitLaneMs: null, cars, ...more});
  return {...forecast, ...Object.fromEntries(forecast.cars.map(car => [car.driverId, car]))};
};
const gapsOf = ({a, b}) => b.stayOutMs.map((ms, at) => ms - a.stayOutMs[at]);
const assertNear = (value, wanted, within) =>
  assert.ok(Math.abs(value - wanted) <= within, `${value} is not within ${within} of ${wanted}`);

test('a quicker car closes on the one ahead, and equal cars keep their gap', () => {
  const chase = slowerMs =>
    gapsOf(
      forecastOf([
        carOf('a', {}),
        carOf('b', {behindMs: 9000 - 20 * slowerMs, slowerMs}),
        ...others(),
      ]),
    );
  assertNear(chase(-600).at(-1), 6200, 300);
  assertNear(chase(0).at(-1), 9000, 10);
});

test('a car that is only a little quicker stays behind', () => {
  const cars = [carOf('a', {}), carOf('b', {behindMs: 8800, slowerMs: -400}), ...others()];
  assert.ok(gapsOf(forecastOf(cars)).every(ms => ms >= 500 && ms < 1000));
});

test("the cost of a stop is learned from this race's stops", () => {
  const lossAfter = lossMs =>
    forecastOf([carOf('a', {}), ...others(at => ({stopLap: 8 + at, lossMs}))]).a.lossMs;
  assertNear(lossAfter(16_000), 16_000, 1200);
  assertNear(lossAfter(28_000), 28_000, 2000);
});

test('a stop costs less under a safety car or VSC, and more with a penalty to serve', () => {
  const lossOf = (flag, penaltyMs) =>
    forecastOf([carOf('a', {penaltyMs}), ...others()], {flag}).a.lossMs;
  assert.ok(lossOf('sc') < lossOf('vsc') && lossOf('vsc') < 0.75 * lossOf('green'));
  assert.equal(lossOf('green', 5000) - lossOf('green'), 5000);
});

test('a car that has just come in still has its stop to pay for', () => {
  const {a, b} = forecastOf([carOf('a', {}), carOf('b', {stopLap: 20}), ...others()]);
  assertNear(b.stayOutMs[0] - a.stayOutMs[0], 21_000, 2000);
});

test('neutralised laps and laps with no time say nothing of pace', () => {
  const cars = [carOf('a', {}), ...others()];
  const slowed = cars.map(car => ({
    ...car,
    crossedMs: car.crossedMs.map((ms, at) =>
      at === 9 ? null : ms + 40_000 * Math.max(0, at - 16),
    ),
  }));
  assert.equal(forecastOf(slowed, {neutralLaps: [18, 19, 20]}).a.paceMs, forecastOf(cars).a.paceMs);
});

test('any race, from before its first lap, gives every car whole times that rise', () => {
  const car = fc.record({
    laps: fc.nat(30),
    behindMs: fc.nat(100_000),
    slowerMs: fc.integer({min: -3000, max: 3000}),
    stopLap: fc.option(fc.integer({min: 1, max: 30}), {nil: undefined}),
    lossMs: fc.nat(60_000),
  });
  const neutral = fc.uniqueArray(fc.integer({min: 1, max: 30}));
  const property = fc.property(fc.array(car, {maxLength: 8}), neutral, (plans, neutralLaps) => {
    const cars = plans.map((plan, at) => carOf(`car-${at}`, plan));
    const forecast = forecastOf(cars, {neutralLaps});
    assert.ok(forecast.pitLossMs > 0);
    for (const {driverId, crossedMs} of cars) {
      const {stayOutMs, afterStopMs} = forecast[driverId];
      assert.ok(stayOutMs.length === 5 && [...stayOutMs, afterStopMs].every(Number.isInteger));
      if (crossedMs.length === 0) continue;
      assert.ok(stayOutMs.every((ms, at) => ms > (stayOutMs[at - 1] ?? crossedMs.at(-1))));
    }
  });
  fc.assert(property, {seed: 13, numRuns: 300});
});

test('on real races that it was not fitted on, it beats the rules of thumb', needs('data'), () => {
  const cases = judged(lapsOf(readRaces(isKeptOut)), ({known}) => forecastRace(known));
  const [ours, rule] = ['saidMs', 'ruleMs'].map(field => figuresOf(cases, field));
  assert.ok(ours.wrongPlaces <= 0.5 * rule.wrongPlaces);
  assert.ok(ours.gapErrorMs <= 0.78 * rule.gapErrorMs);
  assert.ok(ours.calledThatCame >= 0.6 && ours.cameThatWereCalled >= 0.5);
});
