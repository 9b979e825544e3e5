import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {pointsFor} from './points.js';
import {computeStandings} from './standings.js';
import {withTitleRace} from './title.js';

const RACE = {eventId: '2026-last', type: 'Race'};
const SPRINT = {eventId: '2026-last', type: 'Sprint'};

const titlesOf = (rows, toCome, {season = 2026, kind = 'driver'} = {}) =>
  withTitleRace(
    rows.map(([points, ...finishes]) => ({season, kind, points, finishes})),
    toCome,
  );
const states = (...args) => titlesOf(...args).map(row => row.title);

test("the points left are those of that year's races and sprints", () => {
  const left = (toCome, options) => titlesOf([[0]], toCome, options)[0].pointsLeft;
  assert.equal(left([SPRINT, RACE]), 33);
  assert.equal(left([SPRINT, RACE], {kind: 'team'}), 58);
  assert.equal(left([SPRINT, RACE], {season: 2024}), 34);
  assert.equal(left([SPRINT, RACE], {season: 2024, kind: 'team'}), 59);
  assert.equal(left([SPRINT, RACE], {season: 2021}), 29);
  assert.equal(left([RACE], {season: 2008}), 10);
  assert.equal(left([{eventId: '2014-abu-dhabi', type: 'Race'}], {season: 2014}), 50);
});

test('a rival who can only draw level needs the countback, which a sprint does not help', () => {
  assert.deepEqual(
    states(
      [
        [125, 3],
        [100, 3],
      ],
      [RACE],
    ),
    ['open', 'open'],
  );
  assert.deepEqual(
    states(
      [
        [125, 5],
        [100, 3],
      ],
      [RACE],
    ),
    ['won', 'lost'],
  );
  assert.deepEqual(
    states(
      [
        [125, 4, 1],
        [100, 3, 0],
      ],
      [RACE],
    ),
    ['won', 'lost'],
  );
  assert.deepEqual(
    states(
      [
        [108, 4],
        [100, 3, 1],
      ],
      [SPRINT],
    ),
    ['won', 'lost'],
  );
});

test('with nothing to come the leader is champion, however close it was', () => {
  assert.deepEqual(
    states(
      [
        [100, 2],
        [100, 2],
      ],
      [],
    ),
    ['won', 'lost'],
  );
});

test('the eventual champion is never ruled out, and nobody else is ever crowned', () => {
  const cars = [...'abcd'].map((driverId, index) => ({driverId, teamId: `team-${index % 2}`}));
  const sessions = fc.record({
    type: fc.constantFrom('Race', 'Sprint'),
    order: fc.shuffledSubarray(cars, {minLength: 1}),
  });
  const roundOf = ({type, order}, index) => {
    const results = order
      .map((car, place) => ({...car, position: place + 1}))
      .map(result => ({...result, points: pointsFor(result, {year: 2026, type})}));
    return {eventId: `2026-${index}`, type, sessions: [{type, results}]};
  };
  fc.assert(
    fc.property(fc.array(sessions, {minLength: 1, maxLength: 7}), season => {
      const rounds = [{type: 'Race', order: cars}, ...season].map(roundOf);
      const champions = computeStandings(2026, rounds).filter(row => row.position === 1);
      for (let run = 1; run <= rounds.length; run++) {
        const table = withTitleRace(
          computeStandings(2026, rounds.slice(0, run)),
          rounds.slice(run),
        );
        for (const {refId, title} of table) {
          assert.notEqual(title, champions.some(row => row.refId === refId) ? 'lost' : 'won');
        }
      }
    }),
    {seed: 7, numRuns: 300},
  );
});
