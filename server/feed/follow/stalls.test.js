import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {after, before, describe, test} from 'node:test';
import {eventually, spawnF1c, startTestBackend} from '../../../test/support/backend.js';
import {connectPhone, fileWith, linesOf} from '../../../test/support/feed.js';
import {demoDataset, LIVE_RACE} from '../../demo/calendar.js';
import {simulateSession} from '../../demo/simulator/index.js';

const START_T = Date.parse('2026-03-29T05:00:00Z');

describe('a followed race', () => {
  let backend, phone, follower, file;
  const messages = [];
  const secondOf = t => (t - START_T) / 1000;
  const aired = () => phone.packets.map(({frame}) => secondOf(frame.t));

  /** Writes the feed of these seconds of the race, and waits until phones have nearly all of it. */
  const air = (from, to) => {
    const part = messages.filter(({time}) => secondOf(time) >= from && secondOf(time) < to);
    appendFileSync(file, linesOf(part));
    return eventually(() => aired().at(-1) >= to - 3);
  };
  const stored = async (from, to) => {
    const span = `from=${START_T + from * 1000}&to=${START_T + to * 1000}`;
    const frames = await backend.get(`/sessions/${LIVE_RACE.sessionId}/frames?${span}`);
    return frames.map(({t}) => secondOf(t));
  };

  before(async () => {
    for (const message of simulateSession({...LIVE_RACE, startT: START_T}).messages) {
      if (secondOf(message.time) > 150) break;
      messages.push(message);
    }
    backend = await startTestBackend();
    await backend.operate('season.import', demoDataset());
    phone = await connectPhone(backend.url);
    file = fileWith('');
    follower = spawnF1c(['follow', file, '--store', backend.store]);
    await air(-Infinity, 40);
  });
  after(async () => {
    await follower.stop();
    await backend.close();
  });

  test('stays on air while an import holds the database, and is stored afterwards', async () => {
    await eventually(async () => (await stored(37, 37)).length);
    await backend.db.transaction(async tx => {
      await tx.query('lock table frames');
      await air(40, 50);
      await air(50, 60);
    });
    await air(60, 70);
    await eventually(async () => (await stored(31, 60)).length === 30);
    assert.ok(phone.packets.every(({kind, ended}) => kind === 'live' && !ended));
  });

  test('makes up no frame for a stalled feed, and goes on when it does', async () => {
    await air(130, 150);
    assert.deepEqual(
      aired().filter(second => second > 71 && second < 129),
      [],
    );
    await eventually(async () => (await stored(140, 140)).length);
    assert.deepEqual(await stored(72, 128), []);
  });

  test('ends on its final frame, though the feed falls silent with cars still moving', async () => {
    const status = (Status, second) => ({
      topic: 'SessionStatus',
      data: {Status},
      time: START_T + second * 1000,
    });
    appendFileSync(
      file,
      linesOf([status('Finalised', 150.5), status('Ends', 300), status('Ends', 301)]),
    );
    const {frame} = await eventually(() => phone.packets.find(({ended}) => ended));
    assert.deepEqual([frame.phase, await stored(151, 300)], ['final', [151]]);
  });
});
