import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {circuitQuestions, driverQuestions} from './seasonQuestions.js';

const carOf = ([driver, team, races]) => ({
  driverId: `driver-${driver}`,
  name: `Driver ${driver}`,
  teamId: `team-${team}`,
  teamName: `Team ${team}`,
  races,
});

test('however drivers swap seats, a question has exactly one right answer', () => {
  const seats = fc.array(fc.tuple(fc.nat(25), fc.nat(10), fc.boolean()), {size: 'medium'});
  let asked = 0;
  const hasOneAnswer = cars => {
    for (const {values, correct, wrong} of driverQuestions(2025, cars)) {
      const sat = name => cars.some(car => car.name === name && car.teamName === values.team);
      assert.equal(new Set(wrong).size, 3);
      assert.deepEqual([correct, ...wrong].filter(sat), [correct]);
      asked++;
    }
  };
  fc.assert(
    fc.property(seats, list => hasOneAnswer(list.map(carOf))),
    {seed: 6},
  );
  assert.ok(asked > 100);
});

test("a circuit is asked in its newest layout, and older seasons' only to fill a round", () => {
  const seasonOf = (season, numbers) =>
    numbers.map(n => ({
      season,
      circuitId: `c${n}`,
      circuitName: `C${n}`,
      layoutId: `c${n}-${season}`,
    }));
  const questions = circuitQuestions([
    ...seasonOf(2027, [1, 2]),
    ...seasonOf(2026, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]),
    ...seasonOf(2025, [12]),
  ]);
  assert.equal(questions.length, 11);
  assert.deepEqual(
    questions.slice(1, 3).map(({correct, layoutId}) => [correct, layoutId]),
    [
      ['C2', 'c2-2027'],
      ['C3', 'c3-2026'],
    ],
  );
});
