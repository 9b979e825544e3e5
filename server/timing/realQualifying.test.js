import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isRace} from '../../core/sessions.js';
import {parseDuration} from '../../core/times.js';
import {carIn, frameAt, play, withoutPositions} from '../../test/support/frames.js';
import {headingErrors} from '../../test/support/headings.js';
import {changesOf, otherRecordings, recording} from '../../test/support/recordedFrames.js';
import {columns, officialRows} from '../../test/support/records.js';
import {median} from './maths.js';

const qualifying = (name, official, more) =>
  recording(name, run => {
    const firstCut = name.startsWith('2026') ? 16 : 15;
    test('each part has its cut, and its clock runs out as it ends', () => {
      const isRunning = frame => frame?.phase === 'running';
      const parts = changesOf(
        run.frames.filter(isRunning),
        ({part, cutoff}) => `${part}:${cutoff}`,
      );
      assert.deepEqual(parts, [`1:${firstCut}`, '2:10', '3:null']);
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
        parseDuration(row[index < 10 ? 'q3' : index < firstCut ? 'q2' : 'q1']),
        index >= 10,
      ]);
      assert.deepEqual(
        run.last.cars.map(car => [car.number, car.bestLapMs, car.state === 'knockedOut']),
        expected,
      );
    });
    test('no lap is being driven at speed in a break', () => {
      const breaks = run.frames.filter(({phase, flag}) => phase === 'break' && flag !== 'red');
      assert.ok(breaks.length > 0 && breaks.every(({cars}) => cars.every(car => !car.onFastLap)));
    });

    test('in its last sector, a fast lap is heading for a time near the one that it sets', () => {
      assert.ok(median(headingErrors(run)[2]) < (name.includes('china') ? 600 : 200));
    });
    more?.(run);
  });

qualifying('2025-mexico-qualifying', ['2025-mexico', 'qualifying-results'], run => {
  test('the pit lane is learned across the line, and cars go through it to the garage', () => {
    assert.ok(run.track.pitLane.entry > 0.85 && run.track.pitLane.exit < 0.2);
    const paths = changesOf(run.frames, frame => carIn(frame, 4)?.path);
    assert.deepEqual(paths.slice(0, 5), ['garage', 'pit', 'track', 'pit', 'garage']);
  });

  test("with 24 s left of Q2, Piastri's last lap is his last at speed, and this one is on the cut", () => {
    const car = carIn(run.at('21:39:36'), 81);
    assert.deepEqual([car.lastLapMs, car.sectorsMs], [77_286, [27_285]]);
    assert.ok(Math.abs(car.heading.lapMs - 76_737) < 300 && Math.abs(car.heading.toCutMs) < 100);
    assert.deepEqual(carIn(run.at('21:40:10'), 81).sectorsMs, [27_285, 29_610, 19_842]);
  });

  test('joined in Q2 with no snapshot, it is Q2, and runs on until the last lap is done', () => {
    const [from, to] = ['21:33:00', '21:47:00'].map(time => run.at(time).t);
    const messages = withoutPositions(run.messages).filter(({time}) => time > from && time < to);
    const {frames} = play({type: 'Q', messages});
    const heads = ['21:39:55', '21:40:05', '21:43:00'].map(time => frameAt(frames, run.at(time).t));
    assert.deepEqual(columns(heads, 'part', 'cutoff', 'phase'), [
      [2, 10, 'running'],
      [2, 10, 'running'],
      [2, 10, 'break'],
    ]);
    assert.equal(heads[1].remainingMs, 0);
  });

  test('a lap has the speeds of its four traps, also one that repeats and so is not sent', () => {
    const laps = run.records.laps().filter(lap => lap.timeMs && !lap.pitIn && !lap.pitOut);
    const lap = laps.find(each => each.number === 81 && each.lap === 13);
    assert.deepEqual(lap.speedsKph, {i1: 316, i2: 297, fl: 253, st: 347});
    assert.ok(laps.every(({speedsKph}) => speedsKph.i1 && speedsKph.st));
  });

  test('each best lap of Q3 showed as a fast lap', () => {
    for (const {number, bestLapMs} of run.last.cars.slice(0, 10)) {
      const end = run.frames.findLastIndex(frame => carIn(frame, number).bestLapMs !== bestLapMs);
      assert.ok(run.frames.slice(end - 60, end - 5).every(frame => carIn(frame, number).onFastLap));
    }
  });

  test('each part ends with those knocked out, and the last with pole', () => {
    assert.deepEqual(
      [...run.ofKind('partEnd'), ...run.ofKind('finish')].map(({numbers}) => numbers),
      [
        [5, 23, 10, 18, 43],
        [22, 31, 27, 14, 30],
        [4, 16, 44],
      ],
    );
  });
});

qualifying('2023-azerbaijan-qualifying', ['2023-azerbaijan', 'qualifying-results'], run => {
  test('under both red flags the clock stands, and nobody is on a fast lap', () => {
    const suspended = run.frames.filter(frame => frame.phase === 'suspended');
    assert.deepEqual(
      changesOf(suspended, frame => frame.remainingMs),
      [617_000, 451_000],
    );
    assert.ok(suspended.every(frame => frame.cars.every(car => !car.onFastLap)));
  });
});

qualifying('2024-china-sprint-qualifying', ['2024-china', 'sprint-qualifying-results'], run => {
  test('cars that are held at the pit entry after the flag have not stopped', () => {
    assert.deepEqual(run.ofKind('stopped'), []);
  });
});
qualifying('undercut-2024-emilia-romagna-qualifying', [
  '2024-emilia-romagna',
  'qualifying-results',
]);

for (const prefix of ['', 'undercut-']) {
  recording(`${prefix}2024-great-britain-practice-1`, run => {
    test("the order, best laps and lap counts are F1DB's", () => {
      const official = officialRows('2024-great-britain', 'free-practice-1-results');
      assert.deepEqual(
        columns(run.last.cars, 'number', 'bestLapMs', 'lap'),
        official.map(row => [Number(row.driverNumber), parseDuration(row.time), Number(row.laps)]),
      );
    });
  });
}

qualifying('2026-austria-qualifying.ndjson', ['2026-austria', 'qualifying-results']);

recording('reinstated-lap', run => {
  test('a lap that race control reinstates counts, though timing never says so', () => {
    assert.equal(carIn(run.last, 87).bestLapMs, 75_197);
    assert.equal(run.records.classification().find(row => row.number === 87).q2Ms, 75_197);
    const lap = run.records.laps().find(each => each.number === 87 && each.timeMs === 75_197);
    assert.equal(lap.deleted, false);
  });
});

recording('red-flag-after-q1.txt', run => {
  test('a red flag after the chequered flag suspends nothing', () => {
    assert.deepEqual(columns(['12:36:00', '12:47:00', '12:48:10'].map(run.at), 'phase', 'flag'), [
      ['break', 'red'],
      ['break', 'green'],
      ['running', 'green'],
    ]);
  });
});

otherRecordings(type => !isRace(type));
