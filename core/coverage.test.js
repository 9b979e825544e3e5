import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {lapOf} from '../test/support/laps.js';
import {raceCoverage, timedCoverage} from './coverage.js';

const EVEN = [30_000, 30_000, 30_000];
const seen = (driverId, numbers) =>
  numbers.map(lap => lapOf(driverId, lap, EVEN, {endedAt: lap * 90_000}));
const bestOnly = (driverId, lap) => lapOf(driverId, lap, [null, null, null], {timeMs: 88_000});

test('a race with a retirement is all there', () => {
  assert.equal(raceCoverage([...seen('a', [1, 2, 3]), ...seen('b', [1])], [{laps: 3}]), null);
});

test('a best lap from before the recording, or a retired car’s last, is not a lap on record', () => {
  const laps = [...seen('a', [53]), ...seen('b', [53]), ...seen('c', [30]), bestOnly('a', 49)];
  assert.deepEqual(raceCoverage(laps, []), {ranges: [[53, 53]], total: 53});
});

test('the ranges of a race hold exactly the laps that were seen', () => {
  const numbers = fc.uniqueArray(fc.integer({min: 1, max: 30}), {minLength: 1});
  fc.assert(
    fc.property(numbers, laps => {
      const {ranges, total} = raceCoverage([...seen('a', laps), ...seen('b', laps)], [{laps: 31}]);
      const listed = ranges.flatMap(([from, to]) =>
        Array.from({length: to - from + 1}, (_, index) => from + index),
      );
      assert.deepEqual([listed, total], [laps.toSorted((a, b) => a - b), 31]);
    }),
    {seed: 2026},
  );
});

test('practice that was joined late, or left early, counts the laps seen', () => {
  assert.equal(timedCoverage(seen('a', [1, 2, 3]), [{laps: 3}]), null);
  assert.deepEqual(timedCoverage([bestOnly('a', 2), ...seen('a', [5, 6])], []), {
    count: 2,
    total: 6,
    between: [450_000, 540_000],
  });
  assert.equal(timedCoverage(seen('a', [1, 2, 3]), [{laps: 20}]).total, 20);
});
