import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readRecording, recorderPath} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {startRun} from '../processing/engineRun.js';
import {watchSilence} from './silence.js';

const STEP_MS = 250;
// How long a phone waits for a frame before it shows "Reconnecting".
const PHONE_PATIENCE_MS = 5000;

/** The frames that a follower makes as messages come on time, each with the time it was `madeAt`. */
const framesOf = (messages, type) => {
  const run = startRun({type, track: null});
  const silence = watchSilence(run);
  const frames = [];
  const collect = madeAt => {
    const real = run.takeFrames().filter(({t}) => !silence.isInvented(t));
    frames.push(...real.map(({t}) => ({t, madeAt})));
  };
  let now = Infinity;
  for (const message of messages) {
    for (now += STEP_MS; now < message.time; now += STEP_MS) {
      silence.wait(now);
      collect(now);
    }
    now = message.time;
    silence.hear(now, now);
    run.push(message);
    collect(now);
  }
  return frames;
};

for (const [name, type] of [
  ['fastf1-2025-sao-paulo-sprint-joined-late.txt', 'Sprint'],
  ['undercut-2024-emilia-romagna-qualifying', 'Q'],
  ['undercut-2024-great-britain-practice-1', 'FP1'],
]) {
  test(`no silence in ${name} is taken for a stall`, needs('data'), async () => {
    const frames = framesOf((await readRecording(recorderPath(name))).messages, type);
    const isLate = (frame, index) => frame.madeAt - frames[index - 1]?.madeAt > PHONE_PATIENCE_MS;
    assert.ok(frames.length > 1000);
    assert.deepEqual(frames.filter(isLate), []);
  });
}

for (const positions of [true, false]) {
  test(
    `a stall ${positions ? 'with' : 'without'} positions makes no frames`,
    needs('data'),
    async () => {
      const {messages} = await readRecording(recorderPath('signalr-2023-monaco-practice-2.txt'));
      const from = Date.parse('2023-05-26T15:35:30Z');
      const to = from + 60_000;
      const heard = [...messages].filter(
        ({topic, time}) => (time < from || time > to) && (positions || topic !== 'Position'),
      );
      const frames = framesOf(heard, 'FP2');
      const isInStall = time => time > from + PHONE_PATIENCE_MS && time < to;
      assert.deepEqual(
        frames.filter(({t, madeAt}) => isInStall(t) || isInStall(madeAt)),
        [],
      );
      assert.ok(frames.at(-1).t > to);
    },
  );
}
