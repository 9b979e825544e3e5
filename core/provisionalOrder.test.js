import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {orderWithPenalties} from './provisionalOrder.js';

const FLAG_T = 100;
const time = (penaltyMs, t = 0) => ({t, penalty: 'time', penaltyMs});

/** Cars are numbered from 1 in running order. `given` and `cars` are by number. */
const orderOf = (gapsMs, given, cars = {}) =>
  orderWithPenalties(
    {
      cars: gapsMs.map((gapToLeaderMs, index) => ({
        number: index + 1,
        state: 'running',
        lapsDown: 0,
        gapToLeaderMs,
        ...cars[index + 1],
      })),
    },
    new Map(Object.entries(given).map(([number, penalties]) => [Number(number), {penalties}])),
    FLAG_T,
  );

test('penalties add up, and an unserved drive-through is 20 s and a stop-and-go 30 s', () => {
  const gaps = [0, 9000, 19_000, 29_000, 31_000];
  assert.deepEqual(orderOf(gaps, {1: [time(5000)]}), [1, 2, 3, 4, 5]);
  assert.deepEqual(orderOf(gaps, {1: [time(5000), time(5000)]}), [2, 1, 3, 4, 5]);
  assert.deepEqual(orderOf(gaps, {1: [{penalty: 'driveThrough'}]}), [2, 3, 1, 4, 5]);
  assert.deepEqual(orderOf(gaps, {1: [{penalty: 'stopGo', penaltyMs: 10_000}]}), [2, 3, 4, 1, 5]);
});

test('a finisher stays ahead of a lapped car, and a car that is out has no place', () => {
  const cars = {2: {state: 'finished'}, 3: {state: 'finished', lapsDown: 1}, 4: {state: 'retired'}};
  assert.deepEqual(
    orderOf([0, 70_000, 72_000, null], {2: [time(10_000, FLAG_T + 1)]}, cars),
    [1, 2, 3],
  );
});

test("a finisher's gap already holds the penalties given before the flag, but not those after", () => {
  const cars = {1: {state: 'finished'}, 2: {state: 'finished'}, 3: {state: 'finished'}};
  assert.deepEqual(orderOf([0, 12_059, 13_000], {2: [time(10_000)]}, cars), [1, 2, 3]);
  assert.deepEqual(orderOf([0, 12_059, 13_000], {2: [time(5000, FLAG_T + 1)]}, cars), [1, 3, 2]);
});

test('no place changes hands on an unknown gap', () => {
  assert.deepEqual(orderOf([0, null, null], {1: [time(5000)], 2: [time(5000)]}), [1, 2, 3]);
});

test('with every gap known, the order is that of gap plus penalty', () => {
  const car = fc.tuple(fc.integer({min: 1, max: 6000}), fc.constantFrom(0, 0, 5000, 10_000));
  const holds = field => {
    let gapMs = 0;
    const gaps = field.map(([intervalMs]) => (gapMs += intervalMs));
    const given = Object.fromEntries(field.map(([, ms], index) => [index + 1, [time(ms)]]));
    const times = orderOf(gaps, given).map(number => gaps[number - 1] + field[number - 1][1]);
    assert.deepEqual(
      times,
      gaps.map((ms, index) => ms + field[index][1]).sort((a, b) => a - b),
    );
  };
  fc.assert(fc.property(fc.array(car, {maxLength: 22}), holds), {seed: 1});
});
