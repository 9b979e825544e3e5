import assert from 'node:assert/strict';
import {test} from 'node:test';
import {heartbeats, raced, watched} from '../../../test/support/drive.js';
import {carIn} from '../../../test/support/frames.js';
import {columns, sent, status, timing} from '../../../test/support/records.js';

const field = laps => [1, 2, 3, 4].map(number => ({number, start: number * 1.2, laps}));

const shownAt = (at, number, times) =>
  times.map(seconds => columns([carIn(at(seconds), number)], 'state', 'path', 'stops').join());

test('a car in its garage is out only at the flag, or 30 laps on, whatever timing calls it', () => {
  const race = (laps, ...more) =>
    watched('Race', [
      raced([
        {number: 1, laps},
        {number: 2, start: 1, laps: 1.9},
      ]),
      [timing(112, {InPit: true, NumberOfPitStops: 1}, 2), timing(240, {Retired: true}, 2), more],
    ]).at;
  assert.deepEqual(shownAt(race(10.5, status(600, 'Finished')), 2, [120, 200, 590, 610]), [
    'running,pit,0',
    'stopped,garage,0',
    'stopped,garage,0',
    'retired,garage,0',
  ]);
  assert.deepEqual(shownAt(race(35), 2, [1950, 2000]), ['stopped,garage,0', 'retired,garage,0']);
});

test('a car that stands while the field goes on has stopped, and intervals pass it by', () => {
  const cars = field(4).with(1, {number: 2, start: 2.4, laps: 1.5});
  const frame = watched('Race', raced(cars)).at(170);
  assert.deepEqual(columns(frame.cars, 'number', 'state', 'gapToAheadMs'), [
    [1, 'running', null],
    [3, 'running', 2400],
    [4, 'running', 1200],
    [2, 'stopped', null],
  ]);
});

test('no car has stopped because the whole feed is silent', () => {
  const {at} = watched('Race', [raced(field(1.5)), heartbeats(300)]);
  assert.deepEqual(columns(at(290).cars, 'state').flat(), Array(4).fill('running'));
});

test('when a suspended race is not resumed, the cars waiting in the lane have finished it', () => {
  const {at} = watched('Race', [
    [raced(field(1.95)), heartbeats(900), sent(100, 'TrackStatus', {Status: '5'})],
    [status(100, 'Aborted'), status(800, 'Finished'), timing(90, {Stopped: true}, 4)],
    [1, 2, 3].map(number => timing(120 + number, {InPit: true}, number)),
  ]);
  assert.deepEqual(shownAt(at, 1, [790]), ['running,pit,0']);
  assert.deepEqual(columns(at(890).cars, 'state').flat(), [
    'finished',
    'finished',
    'finished',
    'retired',
  ]);
});

test('cars that wait in the lane through a red flag are still running, and make no stop', () => {
  const cars = field(1.95);
  const waits = cars.map(({number}) => [
    timing(120 + number, {InPit: true, NumberOfPitStops: 1}, number),
    timing(128 + number, {NumberOfLaps: 2}, number),
    timing(200, {Stopped: true}, number),
    timing(700 + number, {InPit: false, Stopped: false}, number),
  ]);
  const flags = [
    [100, '5'],
    [400, '1'],
  ].map(([seconds, Status]) => sent(seconds, 'TrackStatus', {Status}));
  for (const statuses of [[], [status(100, 'Aborted'), status(690, 'Started')]]) {
    const {at} = watched('Race', [raced(cars), waits, flags, statuses, heartbeats(710)]);
    const shown = [390, 680, 700, 710].map(seconds => carIn(at(seconds), 2));
    assert.deepEqual(columns(shown, 'state', 'stops'), Array(4).fill(['running', 0]));
  }
});
