/* Real results that trip other F1 software. */
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {EntrantSeason} from '../../core/schemas/season.js';
import {DATA, needs} from '../../test/support/needs.js';
import {assertHas, columnsOf, startSeasonBackend} from '../../test/support/season.js';
import {markChanged} from '../db/meta.js';

describe('hard cases in F1DB', needs('data'), () => {
  let backend;
  const resultOf = async (sessionId, driverId) =>
    (await backend.results(sessionId)).find(result => result.driverId === driverId);
  const driverOf = async (year, id) =>
    (await backend.get(`/seasons/${year}`)).drivers.find(driver => driver.id === id);

  before(async () => {
    backend = await startSeasonBackend();
    await backend.f1c('import', join(DATA, 'f1db'));
  });
  after(() => backend.close());

  test('lapped, unclassified, retired and non-starting cars', async () => {
    const expected = {
      'oliver-bearman': {status: 'Finished', lapsDown: 1, gapMs: null},
      'sergio-perez': {status: 'Finished', lapsDown: 3},
      'lance-stroll': {status: 'NC', position: null, laps: 43},
      'fernando-alonso': {status: 'DNF', position: null},
      'oscar-piastri': {status: 'DNS', gridPosition: 5},
      'nico-hulkenberg': {status: 'DNS'},
    };
    for (const [driverId, fields] of Object.entries(expected)) {
      assertHas(await resultOf('2026-australia-race', driverId), fields);
    }
  });

  test('gaps count from the winner, not from a disqualified first car home', async () => {
    const results = await backend.results('2024-belgium-race');
    assertHas(results[0], {driverId: 'lewis-hamilton', gapMs: null});
    assertHas(results[1], {driverId: 'oscar-piastri', gapMs: 647});
    assertHas(await resultOf('2024-belgium-race', 'george-russell'), {status: 'DSQ', points: 0});
  });

  test('a disqualified qualifier is last whatever his time', async () => {
    const results = await backend.results('2026-miami-q');
    assertHas(results.at(-1), {driverId: 'isack-hadjar', status: 'DSQ', q3Ms: 88_789, gapMs: null});
    const places = results.map(result => result.position).filter(Boolean);
    assert.equal(new Set(places).size, places.length);
  });

  test('a car number belongs to its season', async () => {
    assertHas(await resultOf('2025-china-race', 'max-verstappen'), {number: 1});
    assertHas(await resultOf('2026-china-race', 'lando-norris'), {number: 1});
    assertHas(await driverOf(2025, 'lando-norris'), {number: 4});
    assertHas(await driverOf(2026, 'lando-norris'), {number: 1});
  });

  test('a reserve has his practice result and no standing', async () => {
    assertHas(await resultOf('2025-bahrain-fp1', 'ayumu-iwasa'), {number: 37, teamId: 'red-bull'});
    assertHas(await driverOf(2025, 'ayumu-iwasa'), {reserve: true});
    const standings = await backend.get('/seasons/2025/standings');
    assert.ok(!standings.some(row => row.refId === 'ayumu-iwasa'));
  });

  test('a driver changes team, and his points stay with the old one', async () => {
    assertHas(await resultOf('2025-china-race', 'liam-lawson'), {teamId: 'red-bull'});
    assertHas(await resultOf('2025-japan-race', 'liam-lawson'), {teamId: 'racing-bulls'});
    assertHas(await driverOf(2025, 'liam-lawson'), {teamId: 'racing-bulls'});
    const standings = await backend.get('/seasons/2025/standings?after=2025-japan');
    // Three of these are Tsunoda's, from before he took Lawson's seat.
    assert.equal(standings.find(row => row.refId === 'racing-bulls').points, 7);
  });

  test("the 2026 Bahrain Grand Prix has Sepang's outline", async () => {
    assertHas(await backend.event('2026-bahrain'), {circuitId: 'sepang', layoutId: 'sepang-1'});
    assertHas(await backend.get('/circuits/sepang'), {layoutId: 'sepang-1', lengthM: 5543});
    assertHas(await backend.event('2025-bahrain'), {circuitId: 'bahrain'});
  });

  test('rounds long past without results are finished, and the standings remain', async t => {
    t.mock.method(Date, 'now', () => Date.parse('2027-01-15'));
    await backend.db.transaction(markChanged);
    const sessions = (await backend.get('/seasons/2026')).events.flatMap(event => event.sessions);
    assert.deepEqual([...new Set(sessions.map(session => session.state))], ['finished']);
    assertHas(sessions.at(-1), {id: '2026-abu-dhabi-race', resultSource: null, resultsAt: null});
    assert.deepEqual(await backend.results('2026-abu-dhabi-race'), []);
    const [leader] = await backend.get('/seasons/2026/standings');
    assert.equal(leader.history.at(-1).eventId, '2026-hungary');
  });

  test('standings give the team as of their round, and when a driver last raced', async () => {
    const rowOf = async (query, id) =>
      (await backend.get(`/seasons/${query}`)).find(row => row.refId === id);
    const afterJeddah = '2024/standings?after=2024-saudi-arabia';
    assertHas(await rowOf(afterJeddah, 'oliver-bearman'), {teamId: 'ferrari'});
    assertHas(await rowOf(afterJeddah, 'carlos-sainz-jr'), {lastEventId: '2024-bahrain'});
    assertHas(await rowOf('2024/standings', 'oliver-bearman'), {teamId: 'haas'});
    const redBull = (await backend.get('/seasons/2026/standings')).filter(
      row => row.kind === 'driver' && row.teamId === 'red-bull',
    );
    assert.deepEqual(columnsOf(redBull, 'refId').flat(), ['max-verstappen', 'isack-hadjar']);
  });

  test('a title can be settled in a sprint, or stay open to three until the last race', async () => {
    const contenders = async query =>
      (await backend.get(`/seasons/${query}`))
        .filter(row => row.kind === 'driver' && row.title !== 'lost')
        .map(row => `${row.refId} ${row.title} ${row.pointsLeft}`);
    assert.deepEqual(await contenders('2023/standings?without=2023-qatar-sprint'), [
      'max-verstappen open 180',
      'sergio-perez open 180',
    ]);
    assert.deepEqual(await contenders('2023/standings?without=2023-qatar-race'), [
      'max-verstappen won 172',
    ]);
    assert.deepEqual(await contenders('2025/standings?after=2025-qatar'), [
      'lando-norris open 25',
      'max-verstappen open 25',
      'oscar-piastri open 25',
    ]);
  });

  test("a driver's season follows him between teams, as far as the standings asked for", async () => {
    const path = '/seasons/2025/standings/driver/liam-lawson?after=2025-japan';
    const {rounds, duels} = EntrantSeason.parse(await backend.get(path));
    assert.deepEqual(
      rounds.map(({cars: [car]}) => [
        car.teamId,
        car.qualifying.position,
        car.sprint?.position,
        car.race.position,
      ]),
      [
        ['red-bull', 18, undefined, null],
        ['red-bull', 20, 14, 12],
        ['racing-bulls', 14, undefined, 17],
      ],
    );
    assert.deepEqual(columnsOf(duels, 'driverIds', 'qualifying', 'race', 'points'), [
      [
        ['liam-lawson', 'max-verstappen'],
        [0, 2],
        [0, 2],
        [0, 36],
      ],
      [
        ['liam-lawson', 'isack-hadjar'],
        [0, 1],
        [0, 1],
        [0, 4],
      ],
    ]);
  });

  test("a team's season has its drivers' head-to-head", async () => {
    const {rounds, duels} = await backend.get('/seasons/2024/standings/team/mclaren');
    assertHas(rounds.at(-1), {eventId: '2024-abu-dhabi', position: 1, points: 666});
    assert.deepEqual(columnsOf(duels, 'driverIds', 'qualifying', 'race', 'points'), [
      [
        ['lando-norris', 'oscar-piastri'],
        [20, 4],
        [16, 8],
        [374, 292],
      ],
    ]);
  });

  test('waits under a red flag are not stops, nor part of the time in the pit lane', async () => {
    const stops = await backend.get('/sessions/2024-monaco-race/pit-stops');
    assert.equal(stops.length, 7);
    assert.ok(stops.every(stop => stop.lap > 1 && stop.durationMs < 60_000));
    const times = stops.map(stop => stop.durationMs).sort((a, b) => a - b);
    assertHas(await backend.event('2025-monaco'), {earlierPitLaneMs: times[3]});
    assertHas(await backend.event('2023-monaco'), {earlierPitLaneMs: null});
    assertHas(await backend.event('2026-bahrain'), {earlierPitLaneMs: null});
  });

  test("Las Vegas runs from Thursday to Saturday, with or without its sessions' times", async () => {
    assertHas(await backend.event('2026-las-vegas'), {
      startDate: '2026-11-19',
      raceDate: '2026-11-21',
    });
    assertHas(await backend.event('2023-las-vegas'), {
      startDate: '2023-11-16',
      raceDate: '2023-11-18',
    });
    assertHas(await backend.event('2026-australia'), {
      startDate: '2026-03-06',
      raceDate: '2026-03-08',
    });
  });

  test('a time penalty comes with the place that it cost', async () => {
    assertHas(await resultOf('2026-miami-race', 'charles-leclerc'), {
      position: 8,
      timePenaltyMs: 20_000,
      positionWithoutPenalties: 6,
    });
    assertHas(await resultOf('2025-miami-sprint', 'alexander-albon'), {
      position: 11,
      positionWithoutPenalties: 5,
    });
  });

  test('the grid has its penalties and pit-lane starts', async () => {
    const expected = {
      'max-verstappen': {qualifyingPosition: 1, gridPenalty: 10, gridPosition: 11},
      'yuki-tsunoda': {gridPenalty: 'back', gridPosition: 20, pitLaneStart: false},
    };
    for (const [driverId, fields] of Object.entries(expected)) {
      assertHas(await resultOf('2024-belgium-race', driverId), fields);
    }
    assertHas(await resultOf('2024-sao-paulo-race', 'carlos-sainz-jr'), {
      gridPosition: null,
      pitLaneStart: true,
    });
  });

  test('an event has its length, turns and scheduled laps', async () => {
    assertHas(await backend.event('2025-miami'), {
      lengthM: 5412,
      turns: 19,
      laps: 57,
      sprintLaps: 19,
    });
    assertHas(await backend.event('2024-sao-paulo'), {laps: 71});
  });

  test('a driver listed twice appears once, as the later row', async () => {
    const results = await backend.results('2023-great-britain-q');
    const own = results.filter(result => result.driverId === 'valtteri-bottas');
    assert.deepEqual(columnsOf(own, 'status', 'position'), [['DSQ', null]]);
  });
});
