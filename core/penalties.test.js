import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withPenaltiesUndone} from './penalties.js';

const placesOf = (...cars) =>
  withPenaltiesUndone(cars.map((car, index) => ({position: index + 1, laps: 50, ...car}))).map(
    result => result.positionWithoutPenalties,
  );

test('a penalty is taken off the time, and moves a car only among those on its lap', () => {
  assert.deepEqual(
    placesOf(
      {time: 1000},
      {time: 3000},
      {time: 5500, timePenaltyMs: 5000},
      {time: 100, laps: 49, timePenaltyMs: 5000},
      {position: null, time: null},
    ),
    [2, 3, 1, 4, null],
  );
});

test('without their times, the places on a penalised lap are unknown', () => {
  const lapped = {time: null, laps: 49};
  assert.deepEqual(placesOf({time: 1000}, lapped, {...lapped, timePenaltyMs: 5000}), [
    1,
    null,
    null,
  ]);
});
