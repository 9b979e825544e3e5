/* Real recordings and F1DB, imported in both orders. */
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {recordingPath} from '../../test/support/feed.js';
import {DATA, needs} from '../../test/support/needs.js';
import {assertHas, columnsOf, startSeasonBackend} from '../../test/support/season.js';

const F1DB = join(DATA, 'f1db');
const SESSIONS = {
  '2025-miami-sprint': '2025-miami-sprint',
  '2026-australia-race': '2026-australia-race',
  '2024-great-britain-fp1': '2024-great-britain-practice-1',
  '2024-china-sq': '2024-china-sprint-qualifying',
  '2023-azerbaijan-q': '2023-azerbaijan-qualifying',
};
const RECORDINGS = Object.values(SESSIONS).map(recordingPath);

describe('recordings beside F1DB', needs('data'), () => {
  let feedFirst;
  let f1dbFirst;
  const albonIn = async backend =>
    (await backend.results('2025-miami-sprint')).find(row => row.driverId === 'alexander-albon');

  before(async () => {
    feedFirst = await startSeasonBackend();
    f1dbFirst = await startSeasonBackend();
    await f1dbFirst.f1c('import', F1DB);
    await Promise.all([feedFirst, f1dbFirst].map(backend => backend.f1c('import', ...RECORDINGS)));
  });
  after(() => Promise.all([feedFirst.close(), f1dbFirst.close()]));

  test("with no F1DB, a recording gets F1DB's ids for its session, layout and cars", async () => {
    for (const id of Object.keys(SESSIONS)) {
      const session = await feedFirst.session(id);
      assertHas(session, {state: 'finished', resultSource: 'provisional', recorded: true});
      const {circuitId, layoutId, raceDate} = await f1dbFirst.event(session.eventId);
      assertHas(await feedFirst.event(session.eventId), {circuitId, layoutId, raceDate});
      const carsIn = async backend =>
        columnsOf(await backend.results(id), 'driverId', 'number', 'teamId').sort();
      assert.deepEqual(await carsIn(feedFirst), await carsIn(f1dbFirst));
    }
  });

  test('alone, the recording gives a provisional result that scores', async () => {
    assertHas(await albonIn(feedFirst), {position: 4, points: 5, provisional: true});
    const standings = await feedFirst.get('/seasons/2025/standings');
    assertHas(standings[3], {refId: 'alexander-albon', points: 5});
  });

  test('long stays in the garage are no pit stops, from either source', async () => {
    for (const backend of [feedFirst, f1dbFirst]) {
      const stops = await backend.get('/sessions/2026-australia-race/pit-stops');
      assert.equal(stops.length, 30);
      assert.ok(stops.every(stop => stop.durationMs < 120_000));
    }
  });

  test('a recording gives the start that F1DB lacks', async () => {
    assertHas(await f1dbFirst.session('2023-azerbaijan-q'), {startUtc: '2023-04-28T13:00:00.000Z'});
  });

  test('official replaces provisional, and both orders give the same answers', async () => {
    await feedFirst.f1c('import', F1DB);
    assertHas(await albonIn(feedFirst), {position: 11, points: 0, provisional: false});
    const paths = Object.keys(SESSIONS).flatMap(id => [
      `/seasons/${id.slice(0, 4)}`,
      `/seasons/${id.slice(0, 4)}/standings`,
      ...['results', 'laps', 'pit-stops'].map(name => `/sessions/${id}/${name}`),
    ]);
    for (const path of paths)
      assert.deepEqual(await feedFirst.get(path), await f1dbFirst.get(path));
  });

  test('importing a recording again changes no answer', async () => {
    const own = ['results', 'laps', 'pit-stops'].map(name => `/sessions/2025-miami-sprint/${name}`);
    const answers = () => Promise.all(['/seasons/2025', ...own].map(feedFirst.get));
    const first = await answers();
    await feedFirst.f1c('import', recordingPath('2025-miami-sprint'));
    assert.deepEqual(await answers(), first);
  });
});
