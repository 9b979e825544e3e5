import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {findBattles} from '../../../core/battle.js';
import {entered, lapping, raced, watched} from '../../../test/support/drive.js';
import {carIn, orderIn} from '../../../test/support/frames.js';
import {columns, sent, status, timing} from '../../../test/support/records.js';

const reordered = (seconds, numbers) =>
  numbers.map((number, index) => timing(seconds, {Position: `${index + 1}`}, number));

const trackStatus = (seconds, code) => sent(seconds, 'TrackStatus', {Status: `${code}`});

test('a gap is the time between two cars at their latest common crossing', () => {
  const {at} = watched(
    'Race',
    raced([
      {number: 1, laps: 2},
      {number: 2, lapS: 70, laps: 2},
    ]),
  );
  // Car 2 makes the crossing at 0.4 laps after 28 s, and the one at 0.52 after 36.4 s.
  assert.deepEqual(
    [28, 36, 37].map(seconds => at(seconds).cars[1].gapToAheadMs),
    [4000, 4000, 5200],
  );
});

test("the feed's own gap is used while it is fresh and agrees with the crossings", () => {
  const interval = (seconds, Value) => timing(seconds, {IntervalToPositionAhead: {Value}}, 2);
  const cars = [
    {number: 1, laps: 2},
    {number: 2, start: 1, laps: 2},
  ];
  const {at} = watched('Race', [raced(cars), interval(25, '+1.042'), interval(37, '+9.000')]);
  assert.deepEqual(
    [25, 33, 37].map(seconds => at(seconds).cars[1].gapToAheadMs),
    [1042, 1000, 1000],
  );
});

test('two lapped cars 0.6 s apart have that gap, and are a battle', () => {
  const cars = [
    {number: 1, laps: 8},
    {number: 2, lapS: 80, laps: 6},
    {number: 3, lapS: 80, start: 0.6, laps: 6},
  ];
  const lapped = {GapToLeader: '1L', IntervalToPositionAhead: {Value: '1L'}};
  const frame = watched('Race', [raced(cars), timing(320, lapped, 2), timing(320.6, lapped, 3)]).at(
    321,
  );
  assert.deepEqual(columns(frame.cars, 'lapsDown', 'gapToAheadMs'), [
    [0, null],
    [1, 80_000],
    [1, 600],
  ]);
  assert.deepEqual(findBattles(frame), [[2, 3]]);
});

test('the leader 0.6 s behind a backmarker is no battle, and has not lapped it', () => {
  const cars = [
    {number: 1, laps: 4},
    {number: 2, start: 59.4, laps: 3},
  ];
  const frame = watched('Race', raced(cars)).at(200);
  assert.deepEqual(columns(frame.cars, 'lapsDown', 'gapToAheadMs')[1], [0, 59_400]);
  assert.deepEqual(findBattles(frame), []);
});

test('a car that never started is behind every running car, and has no dot', () => {
  const cars = [
    {number: 1, laps: 0},
    {number: 2, laps: 4},
    {number: 3, start: 1, laps: 4},
  ];
  for (const sign of [{InPit: true}, {Stopped: true}, {}]) {
    const {at} = watched('Race', [raced(cars), timing(-5, sign, 1)]);
    for (let seconds = 11; seconds < 240; seconds++) {
      assert.deepEqual(orderIn(at(seconds)), [2, 3, 1], `at ${seconds} s`);
      assert.equal(carIn(at(seconds), 1).place, null);
    }
    assert.deepEqual(columns(at(200).cars, 'state', 'lap', 'gapToLeaderMs')[2], [
      'notStarted',
      0,
      null,
    ]);
  }
});

test('cars reordered in the pit lane under a red flag stay as the feed has them', () => {
  const cars = [1, 2, 3].map(number => ({number, start: number, laps: 1.95}));
  const {at} = watched('Race', [
    raced(cars),
    [trackStatus(100, 5), status(100, 'Aborted')],
    cars.map(({number}) => timing(119 + number, {InPit: true}, number)),
    reordered(300, [3, 1, 2]),
    [trackStatus(500, 1), status(600, 'Started'), sent(610, 'Heartbeat', {})],
  ]);
  assert.deepEqual(
    [at(299).phase, at(299).flag, orderIn(at(299))],
    ['suspended', 'red', [1, 2, 3]],
  );
  assert.deepEqual(orderIn(at(300)), [3, 1, 2]);
  assert.deepEqual([at(605).phase, orderIn(at(605))], ['running', [3, 1, 2]]);
  assert.deepEqual(columns(at(590).cars, 'state', 'path'), new Array(3).fill(['running', 'pit']));
});

test('a delayed start has a frame every second, and each says that it has not started', () => {
  const beats = Array.from({length: 80}, (_, beat) => sent(beat * 15, 'Heartbeat', {}));
  const {frames} = watched('Race', [entered([1, 2]), status(-10, 'Inactive'), beats]);
  assert.equal(frames.length, 1196);
  frames.forEach(({t, phase, lap, cars}, index) => {
    assert.deepEqual(
      [t - frames[0].t, phase, lap, cars[0].state],
      [index * 1000, 'notStarted', null, 'running'],
    );
  });
});

test('an overtake shows after two crossings where the feed reorders only at the line', () => {
  const cars = [
    {number: 1, lapS: 62, laps: 3},
    {number: 2, start: 2.4, laps: 3},
  ];
  const {at} = watched('Race', [raced(cars), reordered(122.4, [2, 1])]);
  // Car 2 is first to 1.25 laps after 77.4 s, and to 1.33 laps after 82.2 s.
  assert.deepEqual(orderIn(at(82)), [1, 2]);
  for (let seconds = 83; seconds < 180; seconds++) assert.deepEqual(orderIn(at(seconds)), [2, 1]);
  assert.equal(at(83).cars[1].gapToAheadMs, 260);
});

test('a car that timing calls stopped is running while it makes crossings, and out once silent', () => {
  const cars = [
    {number: 1, laps: 6},
    {number: 2, start: 1, laps: 2},
  ];
  const {at} = watched('Race', [raced(cars), timing(50, {Stopped: true}, 2)]);
  const states = [100, 150, 310].map(seconds => carIn(at(seconds), 2).state);
  assert.deepEqual(states, ['running', 'stopped', 'retired']);
  assert.equal(carIn(at(310), 2).place, null);
});

test('each car finishes at the line after the winner, and its gap and lap then stand', () => {
  const cars = [
    {number: 1, laps: 2.9},
    {number: 2, lapS: 65, laps: 2.9},
  ];
  const {at} = watched('Race', [raced(cars), status(120.5, 'Finished')]);
  assert.deepEqual(columns(at(125).cars, 'state').flat(), ['finished', 'running']);
  assert.deepEqual(columns(at(170).cars, 'state', 'lap', 'gapToLeaderMs')[1], [
    'finished',
    2,
    10_000,
  ]);
});

test('a feed joined on lap 1 has gaps and places from the next crossing', () => {
  const cars = [1, 2].map(number => ({number, start: number - 20, laps: 1}));
  const joined = entered([1, 2]);
  for (const line of Object.values(joined.data.Lines)) line.Sectors[0].Segments[0].Status = 2048;
  const later = cars.flatMap(lapping).filter(({time}) => time > joined.time);
  const {at} = watched('Race', [{...status(-10, 'Started'), snapshot: true}, joined, later]);
  assert.deepEqual([at(6).cars[1].gapToAheadMs, at(6).cars[1].place.toFixed(1)], [1000, '0.4']);
});

test('the lap counter goes on while the feed has it at 0', () => {
  const count = sent(-5, 'LapCount', {CurrentLap: 0, TotalLaps: 0});
  const frame = watched('Race', [
    entered([1]),
    count,
    status(0, 'Started'),
    lapping({number: 1, laps: 2}),
  ]).at(70);
  assert.deepEqual([frame.lap, frame.totalLaps], [2, null]);
});

test('at any speeds, and in any order that the feed claims, gaps rise down the tower', () => {
  const paces = fc.array(fc.integer({min: 55, max: 90}), {minLength: 4, maxLength: 4});
  const order = fc.shuffledSubarray([1, 2, 3, 4], {minLength: 4});
  const claims = fc.array(fc.tuple(fc.nat(200), order), {maxLength: 4});
  const holds = (lapTimes, orders) => {
    const cars = lapTimes.map((lapS, index) => ({number: index + 1, start: index, lapS, laps: 3}));
    for (const frame of watched('Race', [raced(cars), orders.map(each => reordered(...each))])
      .frames) {
      const gaps = frame.cars.map(car => car.gapToLeaderMs).filter(ms => ms !== null);
      assert.deepEqual(
        gaps,
        gaps.toSorted((a, b) => a - b),
      );
      assert.ok(frame.cars.every(car => car.gapToAheadMs >= 0 && car.gapToLeaderMs >= 0));
    }
  };
  fc.assert(fc.property(paces, claims, holds), {seed: 2026, numRuns: 50});
});
