import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatClock, formatDelta, formatDuration, parseDuration} from './times.js';

const assertGives = (convert, cases) =>
  cases.forEach(([input, expected]) => assert.equal(convert(input), expected));

test('durations parse to whole milliseconds', () => {
  assertGives(parseDuration, [
    ['1:33:15.607', 5595607],
    ['1:32.064', 92064],
    ['23.1', 23100],
    ['1081.5', 1081500],
    ['00:59:59', 3599000],
  ]);
});

test('anything else parses to null', () => {
  for (const text of ['', '1L', 'LAP 12', '+1.234', '-1', '1.2345', '1:2:3:4', null, undefined]) {
    assert.equal(parseDuration(text), null);
  }
});

test('any duration survives formatting', () => {
  fc.assert(
    fc.property(fc.nat(36_000_000), ms => parseDuration(formatDuration(ms)) === ms),
    {seed: 2026},
  );
});

test('rounding carries into minutes and hours', () => {
  assert.equal(formatDuration(59_960, 1), '1:00.0');
  assert.equal(formatDuration(3_599_600, 0), '1:00:00');
  assert.equal(formatDuration(62_005), '1:02.005');
});

test('a delta has a sign unless it rounds to nothing', () => {
  assertGives(formatDelta, [
    [647, '+0.647'],
    [-61_200, '−1:01.200'],
    [0, '0.000'],
  ]);
  assert.equal(formatDelta(-40, 1), '0.0');
});

test('a clock shows whole seconds and stops at zero', () => {
  assertGives(formatClock, [
    [7900, '0:07'],
    [1_079_999, '17:59'],
    [3_739_000, '1:02:19'],
    [-5, '0:00'],
  ]);
});
