import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {lapOf} from '../test/support/laps.js';
import {bestLap, bestsOf, driverBests, lapTimeSeries, positionSeries, withLapGaps} from './laps.js';

const EVEN = [30_000, 30_000, 30_000];
const UNTIMED = [null, 30_000, 30_000];

test('a deleted lap gives neither a best lap nor a best sector', () => {
  const laps = [
    lapOf('a', 1, [30_000, 31_000, 32_000]),
    lapOf('a', 2, [29_000, 29_000, 29_000], {deleted: true}),
    lapOf('a', 3, [31_000, 30_500, 33_000]),
  ];
  assert.deepEqual(bestsOf(laps), {
    best: laps[0],
    sectorsMs: [30_000, 30_500, 32_000],
    idealMs: 92_500,
  });
});

test('a sector through the pit lane is no best sector', () => {
  const laps = [lapOf('a', 1, EVEN), lapOf('a', 2, [29_000, 40_000, 25_000], {pitIn: true})];
  assert.deepEqual(bestsOf(laps).sectorsMs, [29_000, 30_000, 30_000]);
});

test('there is no ideal lap when the best lap is quicker than the sectors on record', () => {
  const laps = [lapOf('a', 49, [null, null, null], {timeMs: 89_000}), lapOf('a', 53, EVEN)];
  assert.deepEqual(bestsOf(laps), {best: laps[0], sectorsMs: EVEN, idealMs: null});
});

test('a time that was worked out is no best lap', () => {
  assert.equal(bestLap([lapOf('a', 1, UNTIMED, {timeMs: 95_000, timeEstimated: true})]), null);
});

test('without a timed lap there is no best and no ideal', () => {
  assert.deepEqual(bestsOf([lapOf('a', 1, UNTIMED)]), {
    best: null,
    sectorsMs: UNTIMED,
    idealMs: null,
  });
});

test('of equal times the one set first ranks ahead, and no time ranks last', () => {
  const laps = [
    lapOf('c', 1, UNTIMED),
    lapOf('a', 2, EVEN, {endedAt: 9}),
    lapOf('b', 7, EVEN, {endedAt: 5}),
  ];
  assert.equal(bestLap(laps).driverId, 'b');
  assert.deepEqual(
    driverBests(laps).map(({driverId}) => driverId),
    ['b', 'a', 'c'],
  );
});

test('the ideal lap is never slower than the best, and deleted laps change neither', () => {
  const sector = fc.integer({min: 15_000, max: 60_000});
  const marks = fc.record({deleted: fc.boolean(), pitIn: fc.boolean(), pitOut: fc.boolean()});
  const lap = fc
    .tuple(fc.tuple(sector, sector, sector), marks)
    .map(parts => lapOf('a', 1, ...parts));
  fc.assert(
    fc.property(fc.array(lap), laps => {
      const bests = bestsOf(laps);
      assert.deepEqual(bests, bestsOf(laps.filter(({deleted}) => !deleted)));
      assert.ok(!bests.best || bests.idealMs <= bests.best.timeMs);
    }),
    {seed: 2026},
  );
});

test('the lap chart begins on the grid, and skips unknown positions', () => {
  const laps = [
    lapOf('a', 2, EVEN, {position: 1}),
    lapOf('a', 1, EVEN),
    lapOf('b', 1, EVEN, {position: 2}),
  ];
  const grid = [
    {driverId: 'a', gridPosition: 3},
    {driverId: 'b', gridPosition: null},
  ];
  assert.deepEqual(positionSeries(laps, grid), [
    {
      driverId: 'a',
      points: [
        {lap: 0, position: 3},
        {lap: 2, position: 1},
      ],
    },
    {driverId: 'b', points: [{lap: 1, position: 2}]},
  ]);
});

test('lap times over a session leave out slow and deleted laps', () => {
  const laps = [
    lapOf('a', 1, EVEN),
    lapOf('a', 2, [40_000, 40_000, 40_000]),
    lapOf('b', 1, EVEN, {deleted: true}),
  ];
  assert.deepEqual(lapTimeSeries(laps), [{driverId: 'a', points: [laps[0]]}]);
  assert.deepEqual(lapTimeSeries([]), []);
});

test('a gap needs a position and a lap no quicker than pole', () => {
  const results = [90_000, 90_250, 88_000, null].map((time, index) => ({
    position: index + 1,
    time,
  }));
  const gaps = withLapGaps([...results, {position: null, time: 99_000}]).map(({gapMs}) => gapMs);
  assert.deepEqual(gaps, [null, 250, null, null, null]);
});
