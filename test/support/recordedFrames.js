import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {encodeFrame} from '../../core/frameCodec.js';
import {Frame} from '../../core/schemas/live.js';
import {isRace} from '../../core/sessions.js';
import {assertDotsRise, frameAt, playRecording} from './frames.js';
import {needs} from './needs.js';

/** The values that something took, each once for as long as it lasted. */
export const changesOf = (frames, read) =>
  frames.map(read).filter((value, index, all) => value && value !== all[index - 1]);

const assertTowerHolds = ({t, cars}) => {
  const gaps = cars.map(car => car.gapToLeaderMs).filter(ms => ms !== null);
  assert.ok(
    gaps.every((ms, index) => ms >= (gaps[index - 1] ?? 0)),
    `gaps at ${t}`,
  );
  const absent = cars.filter(car => car.state === 'notStarted');
  assert.deepEqual(cars.slice(cars.length - absent.length), absent);
  assert.ok(absent.every(car => car.place === null));
};

/** Tests what holds for any session, then `more`. `run.at` takes a UTC time of day. */
export const recording = (path, type, more) =>
  describe(path, needs('data'), () => {
    const run = {};
    before(async () => {
      Object.assign(run, await playRecording(path, type));
      run.last = run.frames.at(-1);
      const day = new Date(run.last.t).toISOString().slice(0, 11);
      run.at = time => frameAt(run.frames, Date.parse(`${day}${time}Z`));
    });
    after(() => Object.assign(run, {frames: null, messages: null}));

    test('each second has a frame, which fits its schema and 800 bytes', () => {
      assert.ok(run.frames.length > 60);
      run.frames.forEach((frame, index) => {
        assert.equal(frame.t, run.frames[0].t + index * 1000);
        assert.ok(encodeFrame(index % 10 ? frame : Frame.parse(frame)).length <= 800);
      });
    });

    test('no dot runs backwards or jumps', () => assertDotsRise(run.frames, 0.04));

    if (isRace(type)) {
      test('gaps rise down the tower, and non-starters are last, with no dot', () => {
        run.frames.forEach(assertTowerHolds);
      });
    }
    more?.(run);
  });
