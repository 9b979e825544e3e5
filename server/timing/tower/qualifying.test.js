import assert from 'node:assert/strict';
import {test} from 'node:test';
import {entered, heartbeats, lapping, watched} from '../../../test/support/drive.js';
import {carIn} from '../../../test/support/frames.js';
import {columns, instant, sent, shown, status, timing} from '../../../test/support/records.js';

const best = (seconds, number, lapS, more) =>
  timing(seconds, {BestLapTimes: {0: shown(lapS)}, ...more}, number);

test('the cut is read from the feed, so P16 is safe among 22 cars and out among 20', () => {
  const cutsOf = NoEntries => {
    const parts = [2, 3].map(SessionPart => sent(SessionPart, 'TimingData', {SessionPart}));
    const {at} = watched('Q', [entered([1], {SessionPart: 1, NoEntries}), parts]);
    return [1, 2, 3].map(seconds => at(seconds).cutoff);
  };
  assert.deepEqual(cutsOf([22, 16, 10]), [16, 10, null]);
  assert.deepEqual(cutsOf([20, 15, 10]), [15, 10, null]);
});

test('a lap that ends 70 s after the flag counts, and the end of Q1 is only a break', () => {
  const {at} = watched('Q', [
    [entered([1, 2], {SessionPart: 1}), heartbeats(1200)],
    [status(0, 'Started'), best(500, 1, 80), best(510, 2, 81), status(1080, 'Finished')],
    [best(1150, 2, 79.5, {Position: '1'}), timing(1150, {Position: '2'}, 1)],
  ]);
  assert.deepEqual([at(1150).phase, at(1150).part, at(1150).remainingMs], ['break', 1, 0]);
  assert.deepEqual(columns(at(1150).cars, 'number', 'bestLapMs', 'gapToLeaderMs'), [
    [2, 79_500, 0],
    [1, 80_000, 500],
  ]);
});

test('a new part clears the times of the cars still in, and a knocked-out car keeps its own', () => {
  const {at} = watched('Q', [
    [entered([1, 2], {SessionPart: 1}), status(0, 'Started'), best(5, 1, 80), best(6, 2, 81)],
    sent(20, 'TimingData', {SessionPart: 2, Lines: {2: {KnockedOut: true}}}),
  ]);
  assert.deepEqual(columns(at(20).cars, 'state', 'bestLapMs'), [
    ['running', null],
    ['knockedOut', 81_000],
  ]);
});

test('a red flag stops the clock in qualifying, and not in practice', () => {
  const course = [status(0, 'Started'), status(100, 'Aborted'), status(300, 'Started')];
  const secondsLeft = type => {
    const {at} = watched(type, [entered([1], {SessionPart: 1}), heartbeats(400), course]);
    return [-5, 100, 299, 400].map(seconds => at(seconds).remainingMs / 1000);
  };
  assert.deepEqual(secondsLeft('Q'), [1080, 980, 980, 880]);
  assert.deepEqual(secondsLeft('SQ'), [720, 620, 620, 520]);
  assert.deepEqual(secondsLeft('FP2'), [3600, 3500, 3301, 3200]);
});

test("the feed's clock comes before the regulation length", () => {
  const clock = {
    Utc: new Date(instant(0)).toISOString(),
    Remaining: '01:30:00',
    Extrapolating: true,
  };
  const {at} = watched('FP2', [
    entered([1]),
    status(0, 'Started'),
    sent(0, 'ExtrapolatedClock', clock),
    heartbeats(60),
  ]);
  assert.equal(at(60).remainingMs, 89 * 60_000);
});

test('a car is on a fast lap while it keeps up with the pace, and never under a red flag', () => {
  const {at} = watched('FP1', [
    [entered([1, 2], {SessionPart: 1}), status(0, 'Started'), status(210, 'Aborted')],
    [lapping({number: 1, laps: 4}), lapping({number: 2, lapS: 80, laps: 3})],
  ]);
  assert.deepEqual(columns(at(200).cars, 'onFastLap').flat(), [true, false]);
  assert.deepEqual(carIn(at(200), 1).segments, [
    ...Array(4).fill('yellow'),
    ...Array(8).fill('none'),
  ]);
  assert.equal(carIn(at(211), 1).onFastLap, false);
});

test('in qualifying, the lap after a fast one has to keep up for longer to show as one', () => {
  const {at} = watched('Q', [
    entered([1], {SessionPart: 1}),
    status(0, 'Started'),
    lapping({number: 1, laps: 4}),
  ]);
  assert.deepEqual(
    [170, 195, 210].map(seconds => carIn(at(seconds), 1).onFastLap),
    [true, false, true],
  );
});
