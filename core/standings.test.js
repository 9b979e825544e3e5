import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {pointsFor} from './points.js';
import {computeStandings, projectStandings} from './standings.js';

const CARS = [...'abcdef'].map((driverId, index) => ({driverId, teamId: `team-${index % 3}`}));
const [A, B, C] = CARS;
const SEEDED = {seed: 7, numRuns: 300};

const sessionOf = (type, order, score = result => pointsFor(result, {year: 2026, type})) => ({
  type,
  results: order
    .map((car, index) => ({...car, position: index + 1}))
    .map(result => ({...result, points: score(result)})),
});
const roundsOf = (...weekends) =>
  weekends.map((sessions, index) => ({eventId: `2026-round-${index + 1}`, sessions}));
const driversAfter = (...weekends) =>
  computeStandings(2026, roundsOf(...weekends)).filter(row => row.kind === 'driver');

const orders = fc.shuffledSubarray(CARS, {minLength: 1});

test('a sprint gives points, but no win and no place in the countback', () => {
  const table = driversAfter([sessionOf('Sprint', [A], () => 18), sessionOf('Race', [C, B])]);
  assert.deepEqual(
    table.map(row => [row.refId, row.points, row.wins]),
    [
      ['c', 25, 1],
      ['b', 18, 0],
      ['a', 18, 0],
    ],
  );
});

test('of two level on every finish, the one who got there first stays ahead', () => {
  const [leader] = driversAfter([sessionOf('Race', [B, A])], [sessionOf('Race', [A, B])]);
  assert.equal(leader.refId, 'b');
});

test('from 2025, qualifying parts those who are level on every finish', () => {
  const rounds = roundsOf(
    [sessionOf('Q', [A, B]), sessionOf('Race', [B, A])],
    [sessionOf('Q', [A, B]), sessionOf('Race', [A, B])],
  );
  assert.equal(computeStandings(2025, rounds)[0].refId, 'a');
  assert.equal(computeStandings(2024, rounds)[0].refId, 'b');
});

test('a row has its position before the round, and its total after each', () => {
  const [leader] = driversAfter([sessionOf('Race', [A, B])], [sessionOf('Race', [B])]);
  assert.deepEqual([leader.refId, leader.previousPosition], ['b', 2]);
  assert.deepEqual(
    leader.history.map(step => step.points),
    [18, 43],
  );
});

test("a deduction takes a team's points and leaves its drivers'", () => {
  const [round] = roundsOf([sessionOf('Race', [A])]);
  const table = computeStandings(2026, [{...round, deductions: [{teamId: A.teamId, points: 15}]}]);
  assert.deepEqual(
    table.map(row => row.points),
    [25, 10],
  );
});

test('any season ranks by points, then wins, then second places and so on', () => {
  // One point each for the first three makes ties common.
  const score = ({position}) => Number(position <= 3);
  fc.assert(
    fc.property(fc.array(orders, {minLength: 1, maxLength: 8}), races => {
      const sessions = races.map(order => sessionOf('Race', order, score));
      const table = computeStandings(2026, roundsOf(...sessions.map(session => [session])));
      const meritOf = ({kind, refId, points}) => {
        const own = sessions.flatMap(s => s.results).filter(row => row[`${kind}Id`] === refId);
        assert.equal(points, own.filter(score).length);
        const finishes = CARS.map((_, place) => own.filter(r => r.position === place + 1).length);
        return [points, ...finishes].map(count => count.toString(36)).join('');
      };
      for (const kind of ['driver', 'team']) {
        const rows = table.filter(row => row.kind === kind);
        assert.deepEqual(rows.map(meritOf), rows.map(meritOf).sort().reverse());
        assert.ok(rows.every((row, index) => row.position === index + 1));
      }
    }),
    SEEDED,
  );
});

test('the standings if a race ends now are those after it has ended so', () => {
  const comparable = table => table.map(({previousPosition, ...row}) => row);
  fc.assert(
    fc.property(orders, orders, orders, (first, sprint, race) => {
      const opener = [sessionOf('Race', first)];
      const soFar = [sessionOf('Sprint', sprint)];
      const now = computeStandings(2026, roundsOf(opener, soFar));
      const running = {season: 2026, eventId: '2026-round-2', type: 'Race'};
      assert.deepEqual(
        comparable(projectStandings(now, race, running)),
        comparable(computeStandings(2026, roundsOf(opener, [...soFar, sessionOf('Race', race)]))),
      );
    }),
    SEEDED,
  );
});
