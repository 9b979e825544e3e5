import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {countVotes, pollAt, sharesOf, verdictOf} from './polls.js';

const talliesOf = counts => Object.fromEntries(counts.map((votes, n) => [`driver-${n}`, votes]));
const percentagesOf = counts => sharesOf(talliesOf(counts)).map(share => share.percentage);

test('percentages are rounded to one decimal, and may total 99.9 or 100.1', () => {
  assert.deepEqual(percentagesOf([1, 1, 1]), [33.3, 33.3, 33.3]);
  assert.deepEqual(percentagesOf([1, 4, 1]), [66.7, 16.7, 16.7]);
  assert.deepEqual(percentagesOf([]), []);
});

test('drivers with equal votes show the same figure when another call is as close', () => {
  assert.deepEqual(
    percentagesOf([58, 37, 21, 19, 12, 6, 3, 2, 2]),
    [36.2, 23.1, 13.1, 11.9, 7.5, 3.8, 1.9, 1.3, 1.3],
  );
});

test('equal votes show as equal, even where the total then misses 99.9 to 100.1', () => {
  assert.deepEqual(percentagesOf(Array(6).fill(1)), Array(6).fill(16.7));
  assert.deepEqual(percentagesOf(Array(22).fill(1)), Array(22).fill(4.5));
});

test('on any grid, percentages keep their order and their ties, and unequal ones total 99.9 to 100.1', () => {
  const grids = fc
    .constantFrom(4, 40, 5000)
    .chain(max => fc.array(fc.integer({min: 1, max}), {minLength: 1, maxLength: 22, size: 'max'}));
  const addsUp = counts => {
    const tallies = talliesOf(counts);
    const shares = sharesOf(tallies);
    const tenths = shares.reduce((sum, {percentage}) => sum + Math.round(10 * percentage), 0);
    const hasTies = new Set(counts).size < counts.length;
    assert.ok(hasTies || Math.abs(tenths - 1000) <= 1, `${tenths}`);
    const pairs = shares.map(({driverId, percentage}) => `${tallies[driverId]} ${percentage}`);
    assert.equal(new Set(pairs).size, new Set(counts).size);
    shares.forEach(({driverId, percentage}, rank) => {
      assert.ok(Math.abs(percentage - (100 * tallies[driverId]) / countVotes(tallies)) < 0.1);
      assert.ok(rank === 0 || percentage <= shares[rank - 1].percentage);
    });
  };
  fc.assert(fc.property(grids, addsUp), {
    seed: 6,
    numRuns: 500,
  });
});

test('an open poll is closed from its closing time, and a published one stays published', () => {
  const closesAt = '2026-03-16T09:00:00Z';
  const stateAt = (state, ms) => pollAt({state, closesAt}, Date.parse(closesAt) + ms).state;
  assert.deepEqual(
    [stateAt('open', -1), stateAt('open', 0), stateAt('published', 1)],
    ['open', 'closed', 'published'],
  );
});

test('our poll decides if anyone voted, then the official vote; drivers level at the top all win', () => {
  const official = [{driverId: 'driver-9', percentage: 30}];
  const ours = verdictOf({tallies: talliesOf([2, 1, 2])}, official);
  assert.deepEqual([ours.source, ours.total], ['poll', 5]);
  assert.deepEqual(
    ours.shares.filter(share => share.leads).map(share => share.driverId),
    ['driver-0', 'driver-2'],
  );
  assert.equal(verdictOf({tallies: {}}, official).source, 'official');
  assert.equal(verdictOf(undefined, []), null);
});
