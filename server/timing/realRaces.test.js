import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseDuration} from '../../core/times.js';
import {
  assertDotsRise,
  carIn,
  frameAt,
  orderIn,
  play,
  withoutPositions,
} from '../../test/support/frames.js';
import {changesOf, recording} from '../../test/support/recordedFrames.js';
import {columns, officialRows} from '../../test/support/records.js';
import {median, shareBetween} from './maths.js';

const numbersOf = rows => rows.map(row => Number(row.driverNumber));

const statesOf = ({frames}, number) => changesOf(frames, frame => carIn(frame, number)?.state);

recording('recordings/2026-china-sprint', 'Sprint', run => {
  test("the final order and gaps are F1DB's", () => {
    const official = officialRows('2026-china', 'sprint-race-results');
    assert.deepEqual(orderIn(run.last), numbersOf(official));
    const gaps = run.last.cars.map(car => car.gapToLeaderMs);
    assert.deepEqual(
      gaps.slice(1),
      official.slice(1).map(row => parseDuration(row.gap?.slice(1))),
    );
  });

  test('all 22 dots move, in the order of the tower', () => {
    const [frame, next] = ['03:15:00', '03:15:01'].map(run.at);
    assert.equal(frame.estimated, false);
    assert.equal(frame.cars.filter(car => carIn(next, car.number).place > car.place).length, 22);
    assert.deepEqual(
      frame.cars,
      frame.cars.toSorted((a, b) => b.place - a.place),
    );
  });

  test('the safety car, the stops under it and the retirements show', () => {
    const frame = run.at('03:25:30');
    assert.deepEqual([frame.flag, frame.lap, frame.totalLaps], ['sc', 14, 19]);
    assert.deepEqual(columns([carIn(frame, 12)], 'path', 'stops'), [['pit', 0]]);
    assert.equal(carIn(run.at('03:26:00'), 12).stops, 1);
    assert.deepEqual(statesOf(run, 27), ['running', 'stopped', 'retired']);
    assert.deepEqual(statesOf(run, 41), ['running', 'stopped', 'retired']);
  });

  test("the learned outline is within 2% of the circuit's 5,451 m", () => {
    assert.ok(Math.abs(run.track.lengthM / 5451 - 1) < 0.02);
    assert.equal(run.track.miniSectorEnds.length, 24);
  });

  test('with no positions and no ends, every car has a dot near it from lap 1', () => {
    const track = {...run.track, miniSectorEnds: null};
    const {frames} = play({type: 'Sprint', track, messages: withoutPositions(run.messages)});
    assertDotsRise(frames, 0.03);
    const errors = frames
      .filter(frame => frame.lap === 1)
      .flatMap(({t, cars}) =>
        cars
          .filter(car => car.path === 'track')
          .map(({number, place}) => {
            assert.notEqual(place, null);
            return Math.abs(shareBetween(place, carIn(frameAt(run.frames, t), number).place));
          }),
      );
    assert.ok(median(errors) * track.lengthM < 80);
  });
});

recording('recordings/2026-australia-race', 'Race', run => {
  test("the finishers, their laps down and the cars that are out are F1DB's", () => {
    assert.deepEqual(orderIn(run.last), numbersOf(officialRows('2026-australia', 'race-results')));
    assert.deepEqual(
      [87, 11, 18].map(number => carIn(run.last, number).lapsDown),
      [1, 3, 15],
    );
    assert.deepEqual(
      [6, 81, 27].map(number => carIn(run.last, number).state),
      ['retired', 'notStarted', 'notStarted'],
    );
  });

  test('a car that is in its garage at lights out is behind the field at once', () => {
    assert.deepEqual(orderIn(run.at('04:03:27')).slice(-2), [27, 81]);
  });

  test('a car that rejoins from its garage is running again', () => {
    assert.deepEqual(statesOf(run, 18), ['running', 'stopped', 'running', 'finished']);
  });

  test('Antonelli is ahead of Lindblad a minute before this feed says so', () => {
    const order = orderIn(run.at('04:09:45'));
    assert.equal(order.indexOf(41), order.indexOf(12) + 1);
  });

  test('every car that is racing has a dot, from lights out to the flag', () => {
    const racing = run.frames
      .filter(frame => frame.phase === 'running')
      .flatMap(frame => frame.cars)
      .filter(car => car.state === 'running' && car.path === 'track');
    assert.ok(racing.length > 80_000);
    assert.equal(racing.filter(car => car.place === null).length, 0);
  });
});

recording('recordings/2025-miami-sprint', 'Sprint', run => {
  test('through the red flag and the wait for the rain, the sprint has not started', () => {
    const heads = columns(['16:05:00', '16:28:00', '16:28:10'].map(run.at), 'phase', 'flag', 'lap');
    assert.deepEqual(heads, [
      ['notStarted', 'red', null],
      ['notStarted', 'green', null],
      ['running', 'green', 1],
    ]);
  });

  test('of 20 cars all move but Leclerc, who crashed on the way to the grid', () => {
    const [frame, next] = ['16:40:00', '16:40:01'].map(run.at);
    const still = frame.cars.filter(car => !(carIn(next, car.number).place > car.place));
    assert.deepEqual([frame.cars.length, frame.estimated], [20, true]);
    assert.deepEqual(columns(still, 'number', 'state'), [[16, 'notStarted']]);
  });
});

recording('recorder-formats/fastf1-2026-japan-race-end.txt', 'Race', run => {
  test('joined after the flag, cars have finished, on the last lap and with their final gaps', () => {
    const secondPlace = ({lap, totalLaps, cars: [, car]}) =>
      `${lap}/${totalLaps} ${car.state} ${car.gapToLeaderMs}`;
    assert.deepEqual(changesOf(run.frames, secondPlace), ['53/53 finished 13722']);
  });
});

recording('recorder-formats/fastf1-2025-sao-paulo-sprint-joined-late.txt', 'Sprint', run => {
  test("joined with no snapshot, the top ten are F1DB's, and cars that crashed before are out", () => {
    const official = numbersOf(officialRows('2025-sao-paulo', 'sprint-race-results'));
    assert.deepEqual(orderIn(run.last).slice(0, 10), official.slice(0, 10));
    assert.deepEqual(
      [81, 43].map(number => carIn(run.last, number).state),
      ['retired', 'retired'],
    );
  });
});

recording('recorder-formats/fastf1-2023-qatar-sprint-start.txt', 'Sprint');
