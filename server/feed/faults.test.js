import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {after, before, describe, test} from 'node:test';
import {eventually, runF1c, spawnBackend, spawnF1c, testStore} from '../../test/support/backend.js';
import {
  connectPhone,
  fileWith,
  linesOf,
  messagesAt,
  recorderPath,
  recordingPath,
} from '../../test/support/feed.js';
import {needs} from '../../test/support/needs.js';
import {countLaps} from './cars.js';
import {processRecording} from './process.js';

describe('kill -9 of the backend', needs('data'), () => {
  let place;
  let backend;
  const serve = async () => {
    backend = await spawnBackend(['serve', '--store', place.store], place);
  };
  before(async () => {
    place = await testStore();
    await serve();
  });
  after(() => backend.stop());

  const readCounts = async id => {
    const laps = await backend.request(`/sessions/${id}/laps`);
    if (laps.status === 404) return null;
    const {fromT, toT} = await backend.get(`/timelines/${id}`);
    return {laps: (await laps.json()).length, frames: (toT - fromT) / 1000 + 1};
  };
  const wholeCounts = (messages, type) => {
    const {cars, frames} = processRecording({messages, located: {type, track: null}});
    return {laps: countLaps(cars), frames: frames.length};
  };

  test('during an import keeps what was acknowledged, and no half of a recording', async () => {
    const paths = [
      recorderPath('fastf1-2026-japan-race-end.txt'),
      recordingPath('2023-azerbaijan-qualifying'),
    ];
    const args = ['import', ...paths, '--store', place.store];
    const importer = spawnF1c(args);
    await eventually(() => importer.output.stdout.includes('Imported 2026-japan-race'));
    await backend.stop('SIGKILL');
    await importer.done;
    await serve();

    const whole = wholeCounts(await messagesAt(paths[1]), 'Q');
    const left = await readCounts('2023-azerbaijan-q');
    assert.deepEqual(left, left === null ? null : whole);
    assert.equal((await backend.get('/sessions/2026-japan-race/results')).length, 22);

    await backend.stop('SIGKILL');
    assert.equal((await runF1c(args, place)).code, 0);
    await serve();
    assert.deepEqual(await readCounts('2023-azerbaijan-q'), whole);
  });

  test('during follow loses no lap, and phones get frames again', async () => {
    const messages = await messagesAt(recordingPath('2024-china-sprint-qualifying'));
    const file = fileWith(linesOf(messages.slice(0, 1000)));
    const follower = spawnF1c(['follow', file, '--store', place.store]);
    await eventually(async () => (await backend.get('/live')).sessionId);

    await backend.stop('SIGKILL');
    appendFileSync(file, linesOf(messages.slice(1000, 2000)));
    await eventually(() => follower.output.stdout.includes('trying until it answers'));
    await serve();
    const phone = await connectPhone(backend.url);
    appendFileSync(file, linesOf(messages.slice(2000)));

    await eventually(() => phone.packets.at(-1)?.ended);
    assert.equal((await follower.stop()).code, 0);
    assert.deepEqual(await readCounts('2024-china-sq'), wholeCounts(messages, 'SQ'));
  });
});
