import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {Lap, PitStop, Stint, TelemetrySample} from '../../../core/schemas/timing.js';
import {runF1c, scratchFolder, startTestBackend} from '../../../test/support/backend.js';
import {
  fileWith,
  linesOf,
  messagesAt,
  recorderPath,
  recordingPath,
} from '../../../test/support/feed.js';
import {DATA, needs} from '../../../test/support/needs.js';
import {lockStore} from '../../db/lock.js';
import {importPaths} from './importer.js';
import {batchesOf} from './storeImport.js';

const MIAMI = recordingPath('2025-miami-sprint');
const QATAR = recorderPath('fastf1-2023-qatar-sprint-start.txt');
const MONACO = recorderPath('signalr-2023-monaco-practice-2.txt');

const bestLapsOf = laps => {
  const best = {};
  for (const {driverId, timeMs} of laps.filter(lap => lap.timeMs && !lap.deleted)) {
    best[driverId] = Math.min(timeMs, best[driverId] ?? Infinity);
  }
  return best;
};

test('recordings go in as few requests as hold them', () => {
  const sized = size => ({size, input: {frames: [{bytes: new Uint8Array(size)}], telemetry: []}});
  const split = sizes => batchesOf(sizes.map(sized), 10).map(batch => batch.map(({size}) => size));
  assert.deepEqual(split([12, 4, 6, 1]), [[12], [4, 6], [1]]);
  assert.deepEqual(split([]), [[]]);
});

describe('f1c import', needs('data'), () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.close());

  const tryImport = (...args) => runF1c(['import', ...args, '--store', backend.store]);
  const runImport = async (...args) => {
    const {code, stdout, stderr} = await tryImport(...args);
    assert.deepEqual({code, stderr}, {code: 0, stderr: ''});
    return stdout;
  };

  test('the official result replaces the provisional one, and stays', async t => {
    const albon = async () => {
      const results = await backend.get('/sessions/2025-miami-sprint/results');
      const {position, provisional} = results.find(row => row.driverId === 'alexander-albon');
      return {position, provisional};
    };
    await runImport(MIAMI);
    assert.deepEqual(await albon(), {position: 4, provisional: true});
    await runImport(recordingPath('2026-australia-race'));
    const stopsFromFeed = await backend.get('/sessions/2026-australia-race/pit-stops');

    await runImport(join(DATA, 'f1db'));
    assert.deepEqual(await albon(), {position: 11, provisional: false});
    const laps = await backend.get('/sessions/2025-miami-sprint/laps');
    await runImport(MIAMI);
    assert.deepEqual(await albon(), {position: 11, provisional: false});
    assert.deepEqual(await backend.get('/sessions/2025-miami-sprint/laps'), laps);

    await t.test('long stays in the garage are no pit stops, with or without F1DB', async () => {
      const official = await backend.get('/sessions/2026-australia-race/pit-stops');
      const named = stops => stops.map(({driverId, lap}) => `${driverId} ${lap}`).sort();
      assert.equal(PitStop.array().parse(stopsFromFeed).length, 30);
      assert.deepEqual(named(stopsFromFeed), named(official));
      const stood = stops => named(stops.filter(({stationaryMs}) => stationaryMs > 1500));
      assert.deepEqual([stood(official).length, stood(official)], [28, stood(stopsFromFeed)]);
    });
  });

  test('a folder gives every recording in it, and reports the one without a name', async () => {
    const printed = await runImport(recorderPath(''));
    assert.match(printed, /Skipped: .*qatar-sprint-start.txt does not say which session/);
    assert.equal(printed.match(/^Imported/gm).length, readdirSync(recorderPath('')).length - 1);
  });

  test('--session names a recording, whose corrupt lines are counted', async () => {
    const printed = await runImport(QATAR, '--session', '2023-qatar-sprint');
    assert.match(printed, /Imported 2023-qatar-sprint: .* 2 unreadable lines skipped/);
  });

  test('two recordings of one session give the same best laps, and the fuller stays', async () => {
    const readLaps = () => backend.get('/sessions/2024-great-britain-fp1/laps');
    const joinedLate = await readLaps();
    await runImport(recordingPath('2024-great-britain-practice-1'));
    const whole = await readLaps();
    assert.ok(whole.length > joinedLate.length);
    assert.deepEqual(bestLapsOf(joinedLate), bestLapsOf(whole));

    assert.match(await runImport(recorderPath('undercut-2024-great-britain-practice-1')), /Kept/);
    assert.deepEqual(await readLaps(), whole);
  });

  test('laps, stints, telemetry and frames are served', async () => {
    const session = '/sessions/2023-monaco-fp2';
    const laps = Lap.array().parse(await backend.get(`${session}/laps`));
    const {driverId, lap} = laps.find(each => each.hasTelemetry && each.timeMs);
    const samples = await backend.get(`${session}/telemetry/${driverId}/${lap}`);
    assert.ok(TelemetrySample.array().parse(samples).at(-1).distanceM > 3000);
    assert.ok(Stint.array().parse(await backend.get(`${session}/stints`)).length > 0);
    assert.equal((await backend.get(`${session}/frames`)).length, 60);
  });

  test('an unknown session or lap is 404, and an unrecorded session has no laps', async () => {
    for (const path of [
      '2023-nowhere-race/laps',
      '2023-nowhere-race/pit-stops',
      '2023-nowhere-race/stints',
      '2023-monaco-fp2/telemetry/max-verstappen/999',
      '2023-monaco-fp2/telemetry/max-verstappen/first',
      '2023-monaco-fp2/telemetry/nobody/1',
    ]) {
      assert.equal((await backend.request(`/sessions/${path}`)).status, 404, path);
    }
    for (const list of ['laps', 'pit-stops', 'stints', 'frames']) {
      assert.deepEqual(await backend.get(`/sessions/2023-monaco-fp1/${list}`), []);
    }
  });

  test('one bad path gives one line, and the good one beside it is not stored', async () => {
    const good = recordingPath('2024-china-sprint-qualifying');
    const start = fileWith(linesOf((await messagesAt(good)).slice(0, 100)));
    const {revision} = await backend.get('/status');
    for (const bad of [join(DATA, 'missing'), fileWith(''), join(DATA, 'truth'), QATAR]) {
      const {code, stderr} = await tryImport(start, bad);
      assert.equal(code, 1);
      assert.match(stderr, /^f1c: .*\n$/);
      assert.ok(stderr.includes(bad), stderr);
    }
    const misnamed = await tryImport(start, '--session', '2024-china-race');
    assert.match(misnamed.stderr, /holds 2024-china-sq, not 2024-china-race/);
    assert.equal((await backend.get('/status')).revision, revision);
    assert.deepEqual(await backend.get('/sessions/2024-china-sq/frames'), []);
  });

  test('a recording that the backend refuses takes the one before it with it', async () => {
    const operate = (name, input) =>
      backend.operate(
        name,
        name === 'recording.import' ? {...input, recordings: [...input.recordings, {}]} : input,
      );
    const paths = [recordingPath('2024-china-sprint-qualifying')];
    await assert.rejects(importPaths(paths, {operate}), {status: 400});
    assert.deepEqual(await backend.get('/sessions/2024-china-sq/laps'), []);
  });

  test('a locked store is refused, and a bad path makes no store', async () => {
    const store = scratchFolder();
    const unlock = await lockStore(store);
    assert.match((await runF1c(['import', MONACO, '--store', store])).stderr, /is locked/);
    unlock();
    await runF1c(['import', fileWith(''), '--store', join(store, 'new')]);
    assert.equal(existsSync(join(store, 'new')), false);
  });
});
