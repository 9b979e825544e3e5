import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {lapOf} from '../test/support/laps.js';
import {compareLaps, duelOf} from './duel.js';

const Q1 = {qSegment: 'Q1'};
const LAPS = [
  lapOf('a', 1, [null, 40_000, 25_000], {...Q1, pitOut: true}),
  lapOf('a', 2, [27_200, 29_800, 20_100], Q1),
  lapOf('a', 3, [42_000, 39_000, 27_000], Q1),
  lapOf('a', 4, [27_000, 29_000, 20_000], {...Q1, deleted: true}),
  lapOf('a', 6, [27_000, 29_500, 19_700], {qSegment: 'Q2'}),
  lapOf('b', 2, [40_000, 40_000, 25_000], Q1),
  lapOf('b', 3, [27_300, 29_750, 20_100], Q1),
];
const duelIn = segment => duelOf(LAPS, {driverA: 'a', driverB: 'b', segment});

test('Acceptance 5: the faster sector is marked, and the total gap is the best-lap difference', () => {
  const {best} = duelIn('Q1');
  assert.deepEqual(best.sectors, [
    {deltaMs: -100, faster: 'a'},
    {deltaMs: 50, faster: 'b'},
    {deltaMs: 0, faster: null},
  ]);
  assert.deepEqual(best.cumulativeMs, [0, -100, -50, -50]);
  assert.equal(best.gapMs, 77_100 - 77_150);
  assert.equal(duelIn(null).best.gapMs, 76_200 - 77_150);
});

test('attempts pair with attempts within a segment, and slow laps with slow laps', () => {
  const pairs = duelIn(null).pairs.map(({segment, attempt, a, b}) => [
    segment,
    attempt,
    a?.lap,
    b?.lap,
  ]);
  assert.deepEqual(pairs, [
    ['Q1', true, 2, 3],
    ['Q1', true, 4, undefined],
    ['Q1', false, 3, 2],
    ['Q2', true, 6, undefined],
  ]);
});

test('a driver with no lap in the segment leaves no gap', () => {
  const {best} = duelIn('Q2');
  assert.deepEqual([best.b, best.gapMs, best.faster], [null, null, null]);
  assert.deepEqual(duelIn('Q3').pairs, []);
});

test('a deleted lap shows its deltas but is never the faster', () => {
  const {sectors, gapMs, faster} = compareLaps(LAPS[3], LAPS[6]);
  assert.deepEqual([sectors[0], gapMs, faster], [{deltaMs: -300, faster: null}, -1150, null]);
});

test('for any laps, every timed one is shown once and sector deltas add up to the gap', () => {
  const sector = fc.integer({min: 25_000, max: 30_000});
  const marks = fc.record({qSegment: fc.constantFrom('Q1', 'Q2', 'Q3'), deleted: fc.boolean()});
  const lap = fc
    .tuple(fc.constantFrom('a', 'b'), fc.nat(30), fc.tuple(sector, sector, sector), marks)
    .map(parts => lapOf(...parts));
  fc.assert(
    fc.property(fc.array(lap), laps => {
      const {pairs} = duelOf(laps, {driverA: 'a', driverB: 'b'});
      const shown = pairs.flatMap(({a, b}) => [a, b]).filter(Boolean);
      assert.ok(shown.length === laps.length && laps.every(each => shown.includes(each)));
      for (const {sectors, gapMs} of pairs.filter(({a, b}) => a && b)) {
        assert.equal(sectors[0].deltaMs + sectors[1].deltaMs + sectors[2].deltaMs, gapMs);
      }
    }),
    {seed: 2026},
  );
});
