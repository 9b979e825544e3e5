import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  columns,
  driven,
  instant,
  played,
  said,
  sent,
  status,
  timing,
} from '../../../test/support/records.js';

const flag = (seconds, Status) => sent(seconds, 'TrackStatus', {Status});
const leaderOn = (seconds, CurrentLap) => sent(seconds, 'LapCount', {CurrentLap});

/** A car that starts from the grid at 0 s and drives `laps` laps of `lapS` seconds. */
const racing = (number, {laps, lapS = 90}) => [
  timing(-60, {Position: String(number)}, number),
  Array.from({length: laps}, (_, index) =>
    driven({start: index * lapS, sectors: [30, 30, lapS - 60], count: index + 1, number}),
  ),
];

const START = [status(-900, 'Inactive'), status(0, 'Started')];

describe('pit stops', () => {
  const visit = (from, to) => [timing(from, {InPit: true}), timing(to, {InPit: false})];
  const stopsWith = (...messages) =>
    columns(played('Race', START, racing(1, {laps: 6}), messages).pitStops(), 'lap', 'durationMs');

  test('a drive through the lane on the way to the grid is no stop', () => {
    assert.deepEqual(stopsWith(visit(-800, -780), visit(175, 197)), [[2, 22000]]);
  });

  test('a wait under a red flag is no stop, also once the track is clear', () => {
    const suspension = [
      flag(150, '5'),
      status(150, 'Aborted'),
      flag(250, '1'),
      status(285, 'Started'),
    ];
    assert.deepEqual(stopsWith(suspension, visit(175, 200), visit(265, 290), visit(445, 466)), [
      [5, 21000],
    ]);
  });

  test('following the safety car through the lane is a stop only with a change of tyres', () => {
    const Stints = [
      {Compound: 'SOFT', StartLaps: 0, TotalLaps: 3},
      {Compound: 'HARD', StartLaps: 0, TotalLaps: 3},
    ];
    const stops = stopsWith(
      [flag(120, '4'), said(130, 'SAFETY CAR THROUGH THE PIT LANE')],
      [visit(175, 195), visit(265, 289)],
      [said(320, 'SAFETY CAR WILL USE START/FINISH STRAIGHT'), visit(445, 470)],
      sent(540, 'TimingAppData', {Lines: {1: {Stints}}}),
    );
    assert.deepEqual(stops, [
      [3, 24000],
      [5, 25000],
    ]);
  });
});

describe('the provisional result of a race', () => {
  const rows = played('Race', START, status(900, 'Finished'), status(1200, 'Finalised'), [
    racing(1, {laps: 10}),
    [racing(2, {laps: 10, lapS: 91}), timing(910, {GapToLeader: '+15.000'}, 2)],
    [racing(3, {laps: 9, lapS: 105}), timing(-300, {InPit: true}, 3), timing(9, {InPit: false}, 3)],
    racing(4, {laps: 9}),
    racing(5, {laps: 8, lapS: 115}),
    racing(6, {laps: 8}),
    racing(7, {laps: 0}),
    [racing(8, {laps: 0}), timing(8, {Sectors: {0: {Segments: {1: {Status: 2049}}}}}, 8)],
  ]).classification();

  test('90% of the laps classify a car, whether or not it took the flag', () => {
    assert.deepEqual(columns(rows, 'number', 'position', 'status', 'lapsDown').slice(2, 6), [
      [3, 3, 'Finished', 1],
      [4, 4, 'Finished', 1],
      [5, null, 'NC', 2],
      [6, null, 'DNF', 0],
    ]);
  });

  test('a car out on lap 1 did not finish, and ranks above one that did not start', () => {
    assert.deepEqual(columns(rows, 'number', 'status').slice(6), [
      [8, 'DNF'],
      [7, 'DNS'],
    ]);
  });

  test("times follow from timing's gaps, which hold penalties", () => {
    assert.deepEqual(columns(rows, 'time', 'gapMs').slice(0, 3), [
      [899770, null],
      [914770, 15000],
      [null, null],
    ]);
  });

  test('the grid is the order before the start, and a pit-lane start has no place on it', () => {
    assert.deepEqual(columns(rows, 'gridPosition').flat().slice(0, 4), [1, 2, null, 4]);
  });
});

describe('the header', () => {
  test('flag periods have laps only after the start, and no end while they last', () => {
    const {flags} = played('Race', START, [
      [leaderOn(-800, 1), flag(-100, '2'), flag(-90, '1')],
      [leaderOn(90, 2), flag(100, '6'), leaderOn(180, 3), flag(200, '4')],
    ]).header();
    assert.deepEqual(columns(flags, 'flag', 'from', 'to', 'fromLap', 'toLap'), [
      ['yellow', instant(-100), instant(-90), null, null],
      ['vsc', instant(100), instant(200), 2, 3],
      ['sc', instant(200), null, 3, null],
    ]);
  });

  test('a message is dated by its arrival, or by its own time in a snapshot, and kept once', () => {
    const later = message => ({...message, time: instant(500), snapshot: true});
    const live = said(100.7, 'SAFETY CAR DEPLOYED');
    const {messages} = played('Race', live, later(said(50.7, 'DRS ENABLED')), later(live)).header();
    assert.deepEqual(columns(messages, 't', 'text'), [
      [instant(50), 'DRS ENABLED'],
      [instant(100.7), 'SAFETY CAR DEPLOYED'],
    ]);
  });

  test('the roster holds the cars in timing, named or not, but no course car or withdrawn one', () => {
    const {roster} = played('FP1', [
      sent(0, 'DriverList', {1: {Tla: 'NOR'}, 9: {Tla: 'OUT'}}),
      [1, 2, 44, 241].map(number => timing(0, {InPit: true}, number)),
      sent(5, 'TimingData', {Lines: {_deleted: ['2']}}),
    ]).header();
    assert.deepEqual(columns(roster, 'number', 'code'), [
      [1, 'NOR'],
      [44, null],
    ]);
  });
});

test('a session is cancelled when it is called off or closed before any running', () => {
  const isCancelled = (...messages) =>
    played('FP2', status(0, 'Inactive'), timing(0, {InPit: true}), messages).isCancelled();
  assert.equal(isCancelled(), false);
  assert.equal(isCancelled(said(60, 'SESSION CANCELLED')), true);
  assert.equal(isCancelled(status(60, 'Finalised')), true);
  assert.equal(isCancelled(said(60, 'PRACTICE STARTS CANCELLED')), false);
  assert.equal(isCancelled(said(60, 'F2 RACE CANCELLED')), false);
  assert.equal(isCancelled(status(10, 'Started'), status(60, 'Finalised')), false);
});
