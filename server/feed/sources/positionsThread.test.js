import assert from 'node:assert/strict';
import {appendFileSync} from 'node:fs';
import {test} from 'node:test';
import fc from 'fast-check';
import {scratchFolder} from '../../../test/support/backend.js';
import {entryOf, fileWith, readRecording} from '../../../test/support/feed.js';
import {isFix, readSamples} from '../../timing/places/fixes.js';
import {flattenPositions, positionsIn} from './flatPositions.js';
import {receivePositions, startPositionsThread} from './positionsThread.js';

const NOON = Date.parse('2026-03-14T12:00:00Z');
const CARS = [0, 1, 44, 241];

/** All that the engine takes from a message. */
const fixesIn = message => {
  const found = [];
  const fixOf = entry => (isFix(entry) ? [entry.X, entry.Y] : null);
  readSamples(message, (t, entries) => found.push([t, CARS.map(car => fixOf(entries?.[car]))]));
  return found;
};

test('flattened positions give the engine the same fixes, however odd they are', () => {
  const odd = arbitrary => fc.oneof({weight: 5, arbitrary}, fc.constantFrom(null, 7, true, []));
  const entry = odd(fc.record({X: odd(fc.integer()), Y: odd(fc.nat(9)), Z: fc.nat(1)}));
  const Entries = odd(fc.dictionary(fc.constantFrom(...CARS.map(String), '01', 'x'), entry));
  const sample = odd(
    fc.record({Timestamp: odd(fc.constant(new Date(NOON).toISOString())), Entries}),
  );
  const message = fc.record({
    time: fc.constant(NOON),
    data: fc.record({Position: odd(fc.array(sample))}),
  });
  fc.assert(
    fc.property(fc.array(message), messages => {
      assert.deepEqual(
        [...positionsIn(flattenPositions(messages))].map(fixesIn),
        messages.map(fixesIn),
      );
    }),
    {seed: 3},
  );
});

test("an archive read with the thread's positions gives the same, again and again", async t => {
  const folder = scratchFolder();
  fileWith('00:00:01.000{}\n00:01:40.000{}\n00:09:00.000{}\n', 'TimingData.jsonStream', folder);
  const file = fileWith('corrupt\n', 'Position.z.jsonStream', folder);
  for (let second = 1; second <= 250; second++) {
    const Timestamp = new Date(NOON + second * 1000).toISOString();
    const data = {Position: [{Timestamp, Entries: {44: {X: second, Y: 1, Z: 0}}}]};
    const offset = new Date(second * 1000).toISOString().slice(11, 23);
    appendFileSync(file, `${offset}"${entryOf({topic: 'Position', data, time: 0})[1]}"\n`);
  }
  const recording = await readRecording(folder);
  const {worker, channels} = startPositionsThread(recording.source, 1);
  t.after(() => worker.terminate());

  const read = messages => [
    [...messages].map(each => [each.topic, each.time, fixesIn(each)]),
    recording.skipped(),
  ];
  const plain = read(recording.withoutCarData);
  const threaded = recording.withPositionsFrom(receivePositions(channels[0]));
  assert.deepEqual([plain[0].length, plain[1]], [253, 1]);
  assert.deepEqual([read(threaded), read(threaded)], [plain, plain]);
});
