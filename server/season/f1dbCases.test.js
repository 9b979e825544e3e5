/* Real results that trip other F1 software. */
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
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

  test('R1: lapped, unclassified, retired and non-starting cars', async () => {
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

  test('R2: gaps count from the winner, not from a disqualified first car home', async () => {
    const results = await backend.results('2024-belgium-race');
    assertHas(results[0], {driverId: 'lewis-hamilton', gapMs: null});
    assertHas(results[1], {driverId: 'oscar-piastri', gapMs: 647});
    assertHas(await resultOf('2024-belgium-race', 'george-russell'), {status: 'DSQ', points: 0});
  });

  test('R3: a disqualified qualifier is last whatever his time', async () => {
    const results = await backend.results('2026-miami-q');
    assertHas(results.at(-1), {driverId: 'isack-hadjar', status: 'DSQ', q3Ms: 88_789, gapMs: null});
    const places = results.map(result => result.position).filter(Boolean);
    assert.equal(new Set(places).size, places.length);
  });

  test('R6: a car number belongs to its season', async () => {
    assertHas(await resultOf('2025-china-race', 'max-verstappen'), {number: 1});
    assertHas(await resultOf('2026-china-race', 'lando-norris'), {number: 1});
    assertHas(await driverOf(2025, 'lando-norris'), {number: 4});
    assertHas(await driverOf(2026, 'lando-norris'), {number: 1});
  });

  test('R7: a reserve has his practice result and no standing', async () => {
    assertHas(await resultOf('2025-bahrain-fp1', 'ayumu-iwasa'), {number: 37, teamId: 'red-bull'});
    assertHas(await driverOf(2025, 'ayumu-iwasa'), {reserve: true});
    const standings = await backend.get('/seasons/2025/standings');
    assert.ok(!standings.some(row => row.refId === 'ayumu-iwasa'));
  });

  test('R8: a driver changes team, and his points stay with the old one', async () => {
    assertHas(await resultOf('2025-china-race', 'liam-lawson'), {teamId: 'red-bull'});
    assertHas(await resultOf('2025-japan-race', 'liam-lawson'), {teamId: 'racing-bulls'});
    assertHas(await driverOf(2025, 'liam-lawson'), {teamId: 'racing-bulls'});
    const standings = await backend.get('/seasons/2025/standings?after=2025-japan');
    // Three of these are Tsunoda's, from before he took Lawson's seat.
    assert.equal(standings.find(row => row.refId === 'racing-bulls').points, 7);
  });

  test("R10: the 2026 Bahrain Grand Prix has Sepang's outline", async () => {
    assertHas(await backend.event('2026-bahrain'), {circuitId: 'sepang', layoutId: 'sepang-1'});
    assertHas(await backend.get('/circuits/sepang'), {layoutId: 'sepang-1', lengthM: 5543});
    assertHas(await backend.event('2025-bahrain'), {circuitId: 'bahrain'});
  });

  test('R12: rounds long past without results are finished, and the standings remain', async t => {
    t.mock.method(Date, 'now', () => Date.parse('2027-01-15'));
    await backend.db.transaction(markChanged);
    const sessions = (await backend.get('/seasons/2026')).events.flatMap(event => event.sessions);
    assert.deepEqual([...new Set(sessions.map(session => session.state))], ['finished']);
    assertHas(sessions.at(-1), {id: '2026-abu-dhabi-race', resultSource: null, resultsAt: null});
    assert.deepEqual(await backend.results('2026-abu-dhabi-race'), []);
    const [leader] = await backend.get('/seasons/2026/standings');
    assert.equal(leader.history.at(-1).eventId, '2026-hungary');
  });

  test('R13: a driver listed twice appears once, as the later row', async () => {
    const results = await backend.results('2023-great-britain-q');
    const own = results.filter(result => result.driverId === 'valtteri-bottas');
    assert.deepEqual(columnsOf(own, 'status', 'position'), [['DSQ', null]]);
  });
});
