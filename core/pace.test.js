import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {lapOf} from '../test/support/laps.js';
import {describeLaps, gapsToLeader, stintPaces} from './pace.js';
import {longRuns, pushedLaps} from './practice.js';
import {trapRanking} from './speedTraps.js';

/** A driver's laps from their times, one after another. 'pit' is a lap through the pit lane. */
const driven = (times, driverId = 'a', more = {}) => {
  let endedAt = 0;
  return times.map((time, index) => {
    const timeMs = time === 'pit' ? 110_000 : time;
    endedAt += timeMs;
    const sectors = [timeMs - 60_000, 30_000, 30_000];
    return lapOf(driverId, index + 1, sectors, {endedAt, pitIn: time === 'pit', ...more});
  });
};
const stintOf = (fromLap, toLap, compound = 'soft') => ({driverId: 'a', compound, fromLap, toLap});
const inSeconds = times => times.map(time => (time === 'pit' ? time : time * 1000));
const practice = (times, stints = []) => describeLaps(driven(inSeconds(times)), stints, []);
const numbersOf = laps => laps.map(({lap}) => lap);

test('a lap is neutralised by when it was driven, not by the leader’s lap number', () => {
  const flags = [
    {flag: 'vsc', from: 100_000, to: 170_000, fromLap: 3, toLap: 3},
    {flag: 'yellow', from: 0, to: 400_000, fromLap: 1, toLap: 5},
  ];
  const [{laps}] = describeLaps(driven([90_000, 90_000, 90_000, 'pit']), [], flags);
  assert.deepEqual(
    laps.map(lap => lap.kind),
    ['green', 'neutralised', 'green', 'pit'],
  );
});

test('a stint’s fall-off is found whatever its slope, with a spin in it', () => {
  const stint = fc.record({
    slopeMs: fc.integer({min: -80, max: 150}),
    length: fc.integer({min: 8, max: 25}),
    spinAt: fc.integer({min: 1, max: 7}),
  });
  fc.assert(
    fc.property(stint, ({slopeMs, length, spinAt}) => {
      const times = Array.from({length}, (_, index) => 90_000 + slopeMs * index);
      const laps = driven(times.with(spinAt, 105_000));
      const [{paceMs, fallOffMs, count}] = stintPaces(
        describeLaps(laps, [stintOf(1, length)], [])[0].laps,
      );
      assert.deepEqual([fallOffMs, count], [slopeMs, length - 2]);
      assert.ok(paceMs >= Math.min(...times) && paceMs <= Math.max(...times));
    }),
    {seed: 2026},
  );
});

test('a short stint has no fall-off, and a very short one no pace', () => {
  const [{laps}] = practice([95, 90, 91, 92, 'pit', 90, 90], [stintOf(1, 5), stintOf(6, 7)]);
  assert.deepEqual(
    stintPaces(laps).map(({paceMs, fallOffMs}) => [paceMs, fallOffMs]),
    [
      [91_000, null],
      [null, null],
    ],
  );
});

test('the gap to the leader is the difference of the lap times so far', () => {
  const losses = fc.array(fc.nat(30_000), {minLength: 1, maxLength: 20});
  fc.assert(
    fc.property(losses, lossesMs => {
      const leader = driven(
        lossesMs.map(() => 90_000),
        'a',
        {position: 1},
      );
      const chaser = driven(
        lossesMs.map(ms => 90_000 + ms),
        'b',
        {position: 2},
      );
      let behindMs = 0;
      assert.deepEqual(
        gapsToLeader([...leader, ...chaser], [])[1].points.map(point => point.gapMs),
        lossesMs.map(ms => (behindMs += ms)),
      );
    }),
    {seed: 2026},
  );
});

test('there is no gap across a red flag, or on a lap whose leader is not on record', () => {
  const leader = driven([90_000, 90_000, 990_000, 90_000], 'a', {position: 1}).slice(1);
  const chaser = driven([91_000, 990_000, 91_000, 90_000], 'b', {position: 2});
  const red = {flag: 'red', from: 175_000, to: 1_000_000};
  assert.deepEqual(numbersOf(gapsToLeader([...leader, ...chaser], [red])[1].points), [3, 4]);
});

test('a long run leaves out a lap in traffic, and the flying laps before it', () => {
  const [run, ...others] = longRuns(
    practice(['pit', 87, 140, 87, 120, 92, 92, 99, 93, 92, 91, 130]),
  );
  assert.deepEqual([numbersOf(run.laps), run.meanMs, others], [[6, 7, 9, 10, 11], 92_000, []]);
});

test('flying laps between cool-down laps are pushed, and never a long run', () => {
  const pairs = fc.array(fc.tuple(fc.integer({min: 87, max: 89}), fc.integer({min: 95, max: 150})));
  fc.assert(
    fc.property(pairs, times => {
      const drivers = practice(['pit', ...times.flat()]);
      assert.deepEqual(longRuns(drivers), []);
      assert.deepEqual(
        numbersOf(pushedLaps(drivers)),
        times.map((_, index) => 2 * index + 2),
      );
    }),
    {seed: 2026},
  );
});

test('a pit stop ends a long run, and slow steady laps are one only on wet tyres', () => {
  assert.deepEqual(longRuns(practice(['pit', 92, 92, 92, 'pit', 92, 92, 92])), []);
  const times = ['pit', 88, 'pit', 108, 108, 108, 108, 108];
  assert.equal(longRuns(practice(times, [stintOf(4, 8, 'hard')])).length, 0);
  assert.equal(longRuns(practice(times, [stintOf(4, 8, 'intermediate')])).length, 1);
});

test('speed traps rank each driver’s best, and leave out those with none', () => {
  const lapAt = (driverId, st, i1 = null) =>
    lapOf(driverId, 1, [], {speedsKph: {i1, i2: null, fl: null, st}});
  const laps = [
    lapAt('a', 320),
    lapAt('a', 310, 290),
    lapAt('b', null, 300),
    lapAt('c', 330),
    lapOf('d', 1, []),
  ];
  assert.deepEqual(
    trapRanking(laps).map(({driverId, speedsKph}) => [driverId, speedsKph.st, speedsKph.i1]),
    [
      ['c', 330, null],
      ['a', 320, 290],
      ['b', null, 300],
    ],
  );
});
