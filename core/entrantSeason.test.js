import assert from 'node:assert/strict';
import {test} from 'node:test';
import {entrantSeason} from './entrantSeason.js';

/** `places` maps each driver of one team to a position, or to a status without one. */
const sessionOf = (type, places) => ({
  type,
  results: Object.entries(places).map(([driverId, place]) => ({
    driverId,
    teamId: 'amber',
    position: Number(place) || null,
    status: Number(place) ? 'Finished' : place,
    points: type !== 'Q' && place === 1 ? 10 : 0,
  })),
});
const seasonOf = (entrant, ...weekends) =>
  entrantSeason(
    2026,
    weekends.map((sessions, index) => ({eventId: `2026-${index + 1}`, sessions})),
    entrant,
  );
const ANA = {kind: 'driver', refId: 'ana'};

test('a head-to-head counts when both took part and one was classified, and never in a sprint', () => {
  const {duels} = seasonOf(
    ANA,
    [sessionOf('Q', {ana: 'DSQ', bo: 9}), sessionOf('Race', {ana: 12, bo: 'DNF'})],
    [sessionOf('Race', {ana: 'DNF', bo: 'DNF'})],
    [sessionOf('Race', {ana: 'DNS', bo: 5})],
    [sessionOf('Sprint', {ana: 2, bo: 1})],
  );
  assert.deepEqual(duels, [
    {
      teamId: 'amber',
      driverIds: ['ana', 'bo'],
      rounds: 4,
      qualifying: [0, 1],
      race: [1, 0],
      points: [0, 10],
    },
  ]);
});

test("a stand-in's season starts at her first round, and has no car where she sat out", () => {
  const races = [{bo: 1}, {ana: 1}, {bo: 1}].map(places => [sessionOf('Race', places)]);
  assert.deepEqual(
    seasonOf(ANA, ...races).rounds.map(({eventId, position, cars}) => [
      eventId,
      position,
      cars.length,
    ]),
    [
      ['2026-2', 2, 1],
      ['2026-3', 2, 0],
    ],
  );
});
