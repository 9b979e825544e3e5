import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {messagesAt, readRecording, recorderPath} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {LIMITS} from '../../limits.js';
import {RecordingInput} from '../../recordings/inputs.js';
import {processInParallel} from './inParallel.js';
import {processRecording} from './processRecording.js';

const MONACO = recorderPath('signalr-2023-monaco-practice-2.txt');
const ODD_VALUES = [null, true, '', 'x', -1, 0.5, 1e300, '9'.repeat(30), [], {}, [null], {0: null}];

const locatedAs = type => ({sessionId: '2023-monaco-fp2', type, track: null});

/** A copy in which every nth value, at any depth, is `odd`. */
const spoil = (messages, {every, odd}) => {
  let count = 0;
  const replace = (key, value) => (key !== '' && ++count % every === 0 ? odd : value);
  return messages.map(each => ({...each, data: JSON.parse(JSON.stringify(each.data, replace))}));
};

for (const [name, type] of [
  ['fastf1-2026-japan-race-end.txt', 'Race'],
  ['signalr-2023-monaco-practice-2.txt', 'FP2'],
]) {
  test(`odd values in ${name} still give what the backend accepts`, needs('data'), async () => {
    const all = await messagesAt(recorderPath(name));
    const timing = all.filter(({topic}) => topic !== 'Position' && topic !== 'CarData');
    const damage = fc.record({
      every: fc.integer({min: 7, max: 200}),
      odd: fc.constantFrom(...ODD_VALUES),
    });
    fc.assert(
      fc.property(damage, how => {
        const input = processRecording({
          info: null,
          messages: spoil(timing, how),
          located: locatedAs(type),
        });
        assert.equal(RecordingInput.safeParse(input).error?.issues[0], undefined);
      }),
      {seed: 1, numRuns: 30},
    );
  });
}

test('telemetry cut on another thread is for the same laps', needs('data'), async () => {
  const recording = await readRecording(MONACO);
  const settings = {info: recording.info, located: locatedAs('FP2')};
  const lapsOf = ({telemetry}) => telemetry.map(({number, lap}) => `${number}/${lap}`).sort();
  const {input, skipped} = await processInParallel(recording, settings);
  const alone = processRecording({...settings, messages: recording.messages});
  assert.ok(input.telemetry.length > 20);
  assert.deepEqual([lapsOf(input), input.cars, skipped], [lapsOf(alone), alone.cars, 3]);
});

test('reading ahead for the track loses no message, however far it goes', () => {
  for (const length of [10, 25_000]) {
    const messages = Array.from({length}, (_, time) => ({topic: 'LapCount', data: {}, time}));
    const {journal} = processRecording({messages, located: locatedAs('Race')});
    assert.deepEqual(JSON.parse(journal.messages), messages);
  }
});

test('a session past the limit of length is refused by name', () => {
  const messages = [0, LIMITS.recordingMs + 1].map(time => ({topic: 'TimingData', data: {}, time}));
  assert.throws(() => processRecording({name: 'long.txt', messages, located: locatedAs('Race')}), {
    message: 'long.txt has a session of over 30 hours',
  });
});
