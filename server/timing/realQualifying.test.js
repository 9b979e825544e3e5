import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseDuration} from '../../core/times.js';
import {carIn} from '../../test/support/frames.js';
import {changesOf, recording} from '../../test/support/recordedFrames.js';
import {columns, officialRows} from '../../test/support/records.js';

const qualifying = (path, type, official, more) =>
  recording(path, type, run => {
    test('each part has its cut, and its clock runs out as it ends', () => {
      const isRunning = frame => frame?.phase === 'running';
      const parts = changesOf(
        run.frames.filter(isRunning),
        ({part, cutoff}) => `${part}:${cutoff}`,
      );
      assert.deepEqual(parts, ['1:15', '2:10', '3:null']);
      const ends = run.frames.filter(
        (frame, index) => isRunning(frame) && /break|finished/.test(run.frames[index + 1].phase),
      );
      assert.deepEqual(
        ends.map(frame => frame.remainingMs <= 2000),
        [true, true, true],
      );
    });

    test("the order and best laps are F1DB's, with the laps that ended after a flag", () => {
      const expected = officialRows(...official).map((row, index) => [
        Number(row.driverNumber),
        parseDuration(row[index < 10 ? 'q3' : index < 15 ? 'q2' : 'q1']),
        index >= 10,
      ]);
      assert.deepEqual(
        run.last.cars.map(car => [car.number, car.bestLapMs, car.state === 'knockedOut']),
        expected,
      );
    });
    more?.(run);
  });

qualifying('recordings/2025-mexico-qualifying', 'Q', ['2025-mexico', 'qualifying-results'], run => {
  test('the pit lane is learned across the line, and cars go through it to the garage', () => {
    assert.ok(run.track.pitLane.entry > 0.85 && run.track.pitLane.exit < 0.2);
    const paths = changesOf(run.frames, frame => carIn(frame, 4)?.path);
    assert.deepEqual(paths.slice(0, 5), ['garage', 'pit', 'track', 'pit', 'garage']);
  });

  test('each best lap of Q3 showed as a fast lap', () => {
    for (const {number, bestLapMs} of run.last.cars.slice(0, 10)) {
      const end = run.frames.findLastIndex(frame => carIn(frame, number).bestLapMs !== bestLapMs);
      assert.ok(run.frames.slice(end - 60, end - 5).every(frame => carIn(frame, number).onFastLap));
    }
  });
});

qualifying(
  'recordings/2023-azerbaijan-qualifying',
  'Q',
  ['2023-azerbaijan', 'qualifying-results'],
  run => {
    test('under both red flags the clock stands, and nobody is on a fast lap', () => {
      const suspended = run.frames.filter(frame => frame.phase === 'suspended');
      assert.deepEqual(
        changesOf(suspended, frame => frame.remainingMs),
        [617_000, 451_000],
      );
      assert.ok(suspended.every(frame => frame.cars.every(car => !car.onFastLap)));
    });
  },
);

qualifying('recordings/2024-china-sprint-qualifying', 'SQ', [
  '2024-china',
  'sprint-qualifying-results',
]);
qualifying('recorder-formats/undercut-2024-emilia-romagna-qualifying', 'Q', [
  '2024-emilia-romagna',
  'qualifying-results',
]);

for (const folder of ['recordings/', 'recorder-formats/undercut-']) {
  recording(`${folder}2024-great-britain-practice-1`, 'FP1', run => {
    test("the order, best laps and lap counts are F1DB's", () => {
      const official = officialRows('2024-great-britain', 'free-practice-1-results');
      assert.deepEqual(
        columns(run.last.cars, 'number', 'bestLapMs', 'lap'),
        official.map(row => [Number(row.driverNumber), parseDuration(row.time), Number(row.laps)]),
      );
    });
  });
}

recording('recorder-formats/signalr-2023-monaco-practice-2.txt', 'FP2');
