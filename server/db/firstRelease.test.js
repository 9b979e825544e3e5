import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {decodeFrames} from '../../core/frameCodec.js';
import {spawnBackend, startTestBackend} from '../../test/support/backend.js';
import {
  firstReleaseModule,
  firstReleaseProgram,
  firstReleaseStore,
} from '../../test/support/firstRelease.js';
import {needs} from '../../test/support/needs.js';
import {recordingNamed} from '../../test/support/recordings.js';
import {importPaths} from '../feed/import/importer.js';

const RECORDINGS = ['2025-miami-sprint', '2024-china-sprint-qualifying'].map(recordingNamed);
const PAGE_MS = 600_000;

/** Every frame of a session, as a phone loads them. */
const framesOf = async ({get, request}, id, decode) => {
  const {fromT, toT} = await get(`/timelines/${id}`);
  const frames = [];
  for (let from = fromT; from <= toT; from += PAGE_MS) {
    const response = await request(`/timelines/${id}/frames?from=${from}&to=${from + PAGE_MS - 1}`);
    frames.push(...decode(Buffer.from(await response.arrayBuffer())));
  }
  return frames;
};

describe('a store that the first release wrote', needs('data', 'history'), () => {
  const old = {};
  let backend;

  before(async () => {
    const {store, databaseUrl} = await firstReleaseStore([
      'import',
      ...RECORDINGS.map(({path}) => path),
    ]);
    const program = await firstReleaseProgram();
    const codec = await firstReleaseModule('core/frameCodec.js');
    const first = await spawnBackend(['serve', '--store', store], {program, databaseUrl});
    for (const {sessionId} of RECORDINGS) {
      old[sessionId] = await framesOf(first, sessionId, codec.decodeFrames);
    }
    await first.stop();
    backend = await startTestBackend({store, databaseUrl});
  });
  after(() => backend?.close());

  for (const {sessionId} of RECORDINGS) {
    test(`has every frame of ${sessionId}, with defaults for what it lacked`, async () => {
      const frames = await framesOf(backend, sessionId, decodeFrames);
      assert.ok(frames.length > 3000);
      assert.deepEqual(
        frames,
        old[sessionId].map(frame => ({
          ...frame,
          weather: null,
          safetyCarPlace: null,
          ledOut: false,
          cars: frame.cars.map(car => ({...car, sectorsMs: [], heading: null})),
        })),
      );
    });
  }

  test('has the moments that can be worked out from what it held', async () => {
    const moments = await backend.get('/sessions/2025-miami-sprint/moments');
    const ofKind = name => moments.filter(({kind}) => kind === name);
    assert.deepEqual(
      ofKind('penalty').map(({numbers, penalty, penaltyMs}) => [numbers, penalty, penaltyMs]),
      [[[1], 'time', 10_000]],
    );
    assert.deepEqual(
      ofKind('retired').flatMap(({numbers}) => numbers),
      [55, 14],
    );
    const stops = await backend.get('/sessions/2025-miami-sprint/pit-stops');
    assert.equal(ofKind('pitStop').length, stops.length);
    assert.deepEqual(ofKind('flag').find(({flag}) => flag === 'sc').numbers, [14]);
    assert.deepEqual((await backend.get('/timelines/2025-miami-sprint')).moments, moments);
  });

  test('has its finished recordings closed to a follower, and open to the same import', async () => {
    const {sessionId: id, path} = RECORDINGS[1];
    assert.notEqual((await backend.operate('recording.progress', {id})).importedAt, null);
    assert.equal((await importPaths([path], backend)).recordings[0].stored, true);
  });
});
