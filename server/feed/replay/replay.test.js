import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {decodeFrames} from '../../../core/frameCodec.js';
import {Timeline} from '../../../core/schemas/live.js';
import {eventually, runF1c, spawnF1c, startTestBackend} from '../../../test/support/backend.js';
import {connectPhone, recorderPath} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {replayPath} from './replayer.js';

const MONACO = recorderPath('signalr-2023-monaco-practice-2.txt');
const JAPAN_END = recorderPath('fastf1-2026-japan-race-end.txt');

describe('f1c replay', needs('data'), () => {
  let backend;
  let phone;
  before(async () => {
    backend = await startTestBackend();
    phone = await connectPhone(backend.url);
  });
  after(() => backend.close());

  const withStore = (...args) => [...args, '--store', backend.store];

  test('it airs from --from with the frames before stored, and can be paused', async () => {
    const replay = spawnF1c(withStore('replay', MONACO, '--from', '00:01:00', '--speed', '2'));
    const {timelineId, sessionId, kind, speed, frame} = await eventually(() => phone.packets[0]);
    assert.deepEqual([sessionId, kind, speed], ['2023-monaco-fp2', 'replay', 2]);
    assert.equal(frame.t, Date.parse('2023-05-26T15:32:43Z'));

    const earlier = await backend.request(`/timelines/${timelineId}/frames?to=${frame.t - 1000}`);
    assert.equal(decodeFrames(new Uint8Array(await earlier.arrayBuffer())).length, 60);
    assert.equal(Timeline.parse(await backend.get(`/timelines/${timelineId}`)).roster.length, 20);
    assert.ok((await backend.get('/live')).cars.some(car => car.driverId === 'max-verstappen'));

    await runF1c(withStore('feed', 'pause'));
    const pausedAt = (await backend.get('/live')).t;
    await eventually(async () => (await backend.get(`/timelines/${timelineId}`)).toT > pausedAt);
    assert.equal((await backend.get('/live')).t, pausedAt);
    await runF1c(withStore('feed', 'resume'));
    await eventually(() => phone.packets.at(-1).frame.t > pausedAt);

    assert.equal((await replay.stop()).code, 0);
    await eventually(() => phone.packets.at(-1).ended);
  });

  test('it posts no result, and old replays are cleared away', async () => {
    for (let count = 0; count < 5; count++) {
      await replayPath(JAPAN_END, {operate: backend.operate, speed: 1000});
    }
    assert.equal((await backend.get('/live')).phase, 'final');
    assert.deepEqual(await backend.get('/seasons'), []);
    assert.equal((await backend.db.query('select id from timelines')).length, 3);
  });

  test('bad options give one line', async () => {
    for (const [option, value, cause] of [
      ['--from', '09:00:00', /ends at 1:\d\d, before 9:00:00/],
      ['--from', 'soon', /HH:MM:SS/],
      ['--speed', '0', /must be a number from/],
    ]) {
      const {code, stderr} = await runF1c(withStore('replay', JAPAN_END, option, value));
      assert.equal(code, 1);
      assert.match(stderr, cause);
    }
  });
});
