import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../../test/support/backend.js';
import {growingMessages} from './growingMessages.js';

test("an archive's files that grow one after another lose no message", async t => {
  const folder = scratchFolder();
  const write = (topic, offset) =>
    appendFileSync(join(folder, `${topic}.jsonStream`), `00:${offset}.000{}\n`);
  const stopping = new AbortController();
  t.after(() => stopping.abort());
  write('TimingData', '00:01');
  const messages = growingMessages(folder, {signal: stopping.signal});
  const next = async () => {
    const {topic, time} = (await messages.next()).value;
    return [topic, time / 1000];
  };
  assert.deepEqual(await next(), ['TimingData', 1]);

  const waiting = next();
  write('SessionStatus', '30:00');
  setTimeout(write, 200, 'TimingData', '20:00');
  assert.deepEqual(await waiting, ['TimingData', 1200]);
  assert.deepEqual(await next(), ['SessionStatus', 1800]);

  write('TrackStatus', '25:00');
  assert.deepEqual(await next(), ['TrackStatus', 1800]);
});
