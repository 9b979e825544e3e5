import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {after, before, describe, test} from 'node:test';
import {decodeFrames} from '../../../core/frameCodec.js';
import {
  eventually,
  runF1c,
  spawnBackend,
  spawnF1c,
  testStore,
} from '../../../test/support/backend.js';
import {
  connectPhone,
  fileWith,
  linesOf,
  messagesAt,
  recorderPath,
  recordingPath,
} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {countLaps} from '../../recordings/cars.js';
import {processRecording} from '../processing/processRecording.js';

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

  const countFrames = async id => {
    const {fromT, toT} = await backend.get(`/timelines/${id}`);
    let count = 0;
    for (let from = fromT; from <= toT; from += 600_000) {
      const page = await backend.request(
        `/timelines/${id}/frames?from=${from}&to=${from + 599_000}`,
      );
      count += decodeFrames(new Uint8Array(await page.arrayBuffer())).length;
    }
    return count;
  };
  const readCounts = async id => {
    const laps = await backend.request(`/sessions/${id}/laps`);
    if (laps.status === 404) return null;
    return {laps: (await laps.json()).length, frames: await countFrames(id)};
  };
  const wholeCounts = (messages, type) => {
    const {cars, frames} = processRecording({messages, located: {type, track: null}});
    return {laps: countLaps(cars), frames: frames.length};
  };

  test('during an import leaves all of it or none, and one that was acknowledged stays', async () => {
    const japan = recorderPath('fastf1-2026-japan-race-end.txt');
    const baku = recordingPath('2023-azerbaijan-qualifying');
    const readBoth = () => Promise.all(['2026-japan-race', '2023-azerbaijan-q'].map(readCounts));
    const args = ['import', japan, baku, '--store', place.store];
    const importer = spawnF1c(args);
    await eventually(() => importer.output.stdout.includes('Storing'), {everyMs: 200});
    await backend.stop('SIGKILL');
    const {code, stderr} = await importer.done;
    assert.match(stderr, code === 0 ? /^$/ : /^f1c: No (answer from a )?backend .*\n$/);
    await serve();

    const whole = [
      wholeCounts(await messagesAt(japan), 'Race'),
      wholeCounts(await messagesAt(baku), 'Q'),
    ];
    const left = await readBoth();
    assert.deepEqual(left, code === 0 || left[0] ? whole : [null, null]);

    assert.equal((await runF1c(args)).code, 0);
    await backend.stop('SIGKILL');
    await serve();
    assert.deepEqual(await readBoth(), whole);
  });

  test('during a race loses no lap or frame, and phones get frames again', async () => {
    const id = '2025-miami-sprint';
    const messages = await messagesAt(recordingPath(id));
    const third = Math.floor(messages.length / 3);
    const file = fileWith(linesOf(messages.slice(0, third)));
    const follower = spawnF1c(['follow', file, '--store', place.store]);
    await eventually(async () => (await backend.get('/live')).lap > 1);

    await backend.stop('SIGKILL');
    appendFileSync(file, linesOf(messages.slice(third, -third)));
    await eventually(() => follower.output.stdout.includes('trying until it answers'));
    await serve();
    const phone = await connectPhone(backend.url);
    appendFileSync(file, linesOf(messages.slice(-third)));

    await eventually(() => phone.packets.at(-1)?.ended);
    assert.equal((await follower.stop()).code, 0);
    assert.deepEqual(await readCounts(id), wholeCounts(messages, 'Sprint'));
    assert.equal((await backend.get(`/sessions/${id}/results`)).length, 20);
  });
});
