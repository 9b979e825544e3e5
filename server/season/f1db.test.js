/* The real F1DB, imported by the command and read back through the routes. */
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import yaml from 'js-yaml';
import {pointsFor} from '../../core/points.js';
import {Circuit, Result, SeasonDetail, Standing} from '../../core/schemas/season.js';
import {lineLength, runsClockwise} from '../../core/track.js';
import {DATA, needs, ROOT} from '../../test/support/needs.js';
import {assertHas, columnsOf, startSeasonBackend} from '../../test/support/season.js';

const F1DB = join(DATA, 'f1db');
const YEARS = [2023, 2024, 2025, 2026];
const FILES = {
  fp1: 'free-practice-1',
  fp2: 'free-practice-2',
  fp3: 'free-practice-3',
  sq: 'sprint-qualifying',
  sprint: 'sprint-race',
  q: 'qualifying',
  race: 'race',
};
// The lap on which lapped cars, sent round under a red flag, came back to wait again.
const UNLAPPING = {
  '2023-australia': 55,
  '2023-netherlands': 64,
  '2023-sao-paulo': 2,
  '2024-sao-paulo': 32,
};

/** `{year, eventId, rows}` for each race that has this file, read apart from the importer. */
const published = name =>
  YEARS.flatMap(year => {
    const races = join(F1DB, `src/data/seasons/${year}/races`);
    return readdirSync(races)
      .filter(race => existsSync(join(races, race, name)))
      .map(race => ({
        year,
        eventId: `${year}-${race.slice(3)}`,
        rows: yaml.load(readFileSync(join(races, race, name), 'utf8')),
      }));
  });

describe('F1DB, 2023 to 2026', needs('data'), () => {
  let backend;

  before(async () => {
    backend = await startSeasonBackend();
    await backend.f1c('import', F1DB);
  });
  after(() => backend.close());

  test("all 407 classifications have F1DB's order, numbers, teams and points", async () => {
    let count = 0;
    for (const [suffix, file] of Object.entries(FILES)) {
      for (const {eventId, rows} of published(`${file}-results.yml`)) {
        const id = `${eventId}-${suffix}`;
        const expected = rows
          .filter(row => row === rows.findLast(other => other.driverId === row.driverId))
          .map(row => ({...row, position: Number(row.position) || null, points: row.points ?? 0}));
        const results = Result.array().parse(await backend.results(id));
        assert.deepEqual(
          columnsOf(results, 'position', 'driverId', 'number', 'teamId', 'points'),
          columnsOf(expected, 'position', 'driverId', 'driverNumber', 'constructorId', 'points'),
          id,
        );
        assert.ok(!results.some(result => result.provisional || result.gapMs < 0), id);
        count++;
      }
    }
    assert.equal(count, 407);
  });

  for (const [kind, name] of Object.entries({driver: 'driver', team: 'constructor'})) {
    test(`${kind} standings equal the published ones after each of 81 rounds`, async () => {
      const rounds = published(`${name}-standings.yml`);
      assert.equal(rounds.length, 81);
      for (const {year, eventId, rows} of rounds) {
        const all = await backend.get(`/seasons/${year}/standings?after=${eventId}`);
        const ours = Standing.array()
          .parse(all)
          .filter(row => row.kind === kind);
        // F1DB leaves out some of those who have not been classified yet, and we list them last.
        assert.deepEqual(
          columnsOf(ours.slice(0, rows.length), 'position', 'refId', 'points'),
          columnsOf(rows, 'position', `${name}Id`, 'points'),
          eventId,
        );
        assert.ok(
          ours.slice(rows.length).every(row => row.finishes.length === 0),
          eventId,
        );
      }
    });
  }

  test('each title is won in the round that F1DB marks as its decider', async () => {
    const deciders = {
      driver: 'driversChampionshipDecider',
      team: 'constructorsChampionshipDecider',
    };
    const settled = new Set();
    for (const {year, eventId, rows: race} of published('race.yml')) {
      const standings = await backend.get(`/seasons/${year}/standings?after=${eventId}`);
      for (const [kind, decider] of Object.entries(deciders)) {
        if (race[decider]) settled.add(`${year} ${kind}`);
        const [leader] = standings.filter(row => row.kind === kind);
        const expected = settled.has(`${year} ${kind}`) ? 'won' : 'open';
        assert.equal(leader.title, expected, `${eventId} ${kind}`);
      }
    }
    assert.equal(settled.size, 6);
  });

  test('the standings without a session are those from before it began', async () => {
    const standings = query => backend.get(`/seasons/2026/standings?${query}`);
    assert.deepEqual(
      await standings('without=2026-china-sprint'),
      await standings('after=2026-australia'),
    );
    assertHas((await standings('without=2026-china-race'))[0], {points: 25 + 8});
  });

  test('the rules that score a provisional result give every published point', async () => {
    for (const type of ['Race', 'Sprint']) {
      for (const {year, eventId} of published(`${FILES[type.toLowerCase()]}-results.yml`)) {
        for (const result of await backend.results(`${eventId}-${type.toLowerCase()}`)) {
          assert.equal(pointsFor(result, {year, type}), result.points, result.sessionId);
        }
      }
    }
  });

  test('every timed pit stop comes back, but for waits under a red flag or in the garage', async () => {
    for (const {eventId, rows} of published('pit-stops.yml')) {
      const stops = await backend.get(`/sessions/${eventId}-race/pit-stops`);
      const waited = row => /^\d\d:/.test(row.time) || UNLAPPING[eventId] === row.lap;
      const timed = rows.filter(row => row.time && !waited(row));
      assert.deepEqual(
        columnsOf(stops, 'driverId', 'lap').sort(),
        columnsOf(timed, 'driverId', 'lap').sort(),
        eventId,
      );
    }
  });

  test('the app has a translation of every reason for a retirement', () => {
    const {reason: known} = JSON.parse(readFileSync(join(ROOT, 'app/src/i18n/en.json'), 'utf8'));
    const reasons = Object.values(FILES)
      .flatMap(file => published(`${file}-results.yml`))
      .flatMap(({rows}) => rows.map(row => row.reasonRetired).filter(Boolean));
    const texts = Object.values(known);
    assert.ok(new Set(reasons).size >= 45);
    assert.deepEqual(
      reasons.filter(reason => !texts.includes(reason)),
      [],
    );
  });

  test('every event has its round, and an outline of the right length and direction', async () => {
    assert.deepEqual(columnsOf(await backend.get('/seasons'), 'year', 'rounds'), [
      [2026, 23],
      [2025, 24],
      [2024, 24],
      [2023, 22],
    ]);
    for (const year of YEARS) SeasonDetail.parse(await backend.get(`/seasons/${year}`));
    for (const {eventId, rows: race} of published('race.yml')) {
      const {round, circuitId, layoutId} = await backend.event(eventId);
      const circuit = await backend.get(`/circuits/${circuitId}?layout=${layoutId}`);
      const {outline} = Circuit.parse(circuit);
      assert.deepEqual([round, layoutId], [race.round, race.circuitLayoutId]);
      assert.equal(runsClockwise(outline), race.direction === 'CLOCKWISE', eventId);
      assert.ok(Math.abs(lineLength(outline, {closed: true}) - race.courseLength * 1000) < 20);
    }
  });

  test("Spa's outline starts just before the La Source hairpin, not on its longest straight", async () => {
    const {outline, lengthM} = await backend.get('/circuits/spa-francorchamps');
    const heights = outline.map(point => point.y);
    const toHairpinM = (heights.indexOf(Math.max(...heights)) / outline.length) * lengthM;
    assert.ok(toHairpinM > 200 && toHairpinM < 500, `${toHairpinM} m`);
  });

  test('sessions without start times keep the order of their weekend', async () => {
    assert.deepEqual(
      columnsOf((await backend.event('2023-azerbaijan')).sessions, 'type', 'startUtc'),
      ['FP1', 'Q', 'SQ', 'Sprint', 'Race'].map(type => [type, null]),
    );
  });

  test('an unknown season, event, session or circuit is 404', async () => {
    for (const path of [
      '/seasons/2027',
      '/seasons/soon',
      '/seasons/2026/standings?after=2025-china',
      '/sessions/2026-china-fp2/results',
      '/circuits/nowhere',
      '/circuits/monza?layout=baku-1',
    ]) {
      const response = await backend.request(path);
      assert.deepEqual([response.status, (await response.json()).code], [404, 'not_found'], path);
    }
  });

  test('importing twice changes nothing', async () => {
    const first = await backend.digest();
    assert.match(await backend.f1c('import', join(F1DB, 'src/data')), /nothing new/);
    assert.deepEqual(await backend.digest(), first);
  });
});
