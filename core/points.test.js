import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {pointsFor} from './points.js';
import {isRace, SESSION_TYPES} from './sessions.js';

const scaleOf = race =>
  Array.from({length: 22}, (_, index) => pointsFor({position: index + 1}, race)).filter(Boolean);

test('a shortened Grand Prix scores by the quarter of its distance that was run', () => {
  const after = leaderLaps => scaleOf({year: 2026, type: 'Race', leaderLaps, totalLaps: 60});
  assert.deepEqual(after(1), []);
  assert.deepEqual(after(14), [6, 4, 3, 2, 1]);
  assert.deepEqual(after(15), [13, 10, 8, 6, 5, 4, 3, 2, 1]);
  assert.deepEqual(after(44), [19, 14, 12, 10, 8, 6, 4, 3, 2, 1]);
  assert.deepEqual(after(45), [25, 18, 15, 12, 10, 8, 6, 4, 2, 1]);
});

test('until 2021, a shortened Grand Prix gave half points', () => {
  assert.equal(scaleOf({year: 2021, type: 'Race', leaderLaps: 3, totalLaps: 44})[0], 12.5);
  assert.equal(scaleOf({year: 2009, type: 'Race', leaderLaps: 31, totalLaps: 56})[0], 5);
});

test('a sprint scores in full or not at all', () => {
  const after = leaderLaps => scaleOf({year: 2026, type: 'Sprint', leaderLaps, totalLaps: 20});
  assert.deepEqual(after(9), []);
  assert.deepEqual(after(10), [8, 7, 6, 5, 4, 3, 2, 1]);
  assert.deepEqual(scaleOf({year: 2021, type: 'Sprint'}), [3, 2, 1]);
});

test('the fastest lap scored from 2019 to 2024, in the top ten of a Grand Prix', () => {
  const withFastestLap = (position, year) =>
    pointsFor({position, fastestLap: true}, {year, type: 'Race'});
  assert.deepEqual(
    [2018, 2019, 2024, 2025].map(year => withFastestLap(10, year)),
    [1, 2, 2, 1],
  );
  assert.equal(withFastestLap(11, 2024), 0);
});

test('a better place or a longer race never scores less, and only classified racers score', () => {
  const races = fc.record({
    year: fc.integer({min: 2008, max: 2030}),
    type: fc.constantFrom('Race', 'Sprint', ...SESSION_TYPES),
    leaderLaps: fc.integer({min: 1, max: 59}),
    totalLaps: fc.constant(60),
  });
  fc.assert(
    fc.property(races, fc.integer({min: 1, max: 12}), fc.boolean(), (race, place, fastestLap) => {
      const score = (position, change) => pointsFor({position, fastestLap}, {...race, ...change});
      assert.ok(score(place) >= score(place + 1));
      assert.ok(score(place, {leaderLaps: race.leaderLaps + 1}) >= score(place));
      assert.equal(score(isRace(race.type) ? null : place), 0);
    }),
    {seed: 1, numRuns: 1000},
  );
});
