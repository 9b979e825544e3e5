import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  columns,
  driven,
  instant,
  played,
  recordsOf,
  said,
  sent,
  shown,
  status,
  timing,
} from '../../../test/support/records.js';

const TIMES = ['lap', 'timeMs', 's1Ms', 's2Ms', 's3Ms'];
const CLEARED = {Value: ''};

const lapsOf = (records, ...fields) => columns(records.laps(), ...fields);
const part = (seconds, SessionPart) => sent(seconds, 'TimingData', {SessionPart});
const bestInQ1 = seconds => ({BestLapTimes: {0: shown(seconds)}});

/** A race's first two laps, which end at 90 s and 180 s. */
const opening = [
  status(0, 'Started'),
  timing(60, {Sectors: {1: shown(30)}}),
  timing(90, {NumberOfLaps: 1, Position: '1', Sectors: {2: shown(30)}}),
  driven({start: 90, sectors: [29, 30, 31], count: 2}),
];

/** Q1 and an out-lap, which ends at 100 s. */
const outInQ1 = [
  part(0, 1),
  status(0, 'Started'),
  timing(0, {InPit: true, BestLapTimes: [CLEARED, {}, {}]}),
  timing(1, {InPit: false, NumberOfLaps: 1}),
  timing(100, {NumberOfLaps: 2}),
];

test('lap 1 of a race has a position, and a time from the start signal that is marked', () => {
  assert.deepEqual(lapsOf(played('Race', opening), 'timeEstimated').flat(), [true, undefined]);
  assert.equal(played('Race', opening.slice(1)).laps()[0].timeMs, null);
  assert.deepEqual(lapsOf(played('Race', opening), ...TIMES, 'position', 'endedAt'), [
    [1, 89630, null, 30000, 30000, 1, instant(90)],
    [2, 90000, 29000, 30000, 31000, 1, instant(180)],
  ]);
});

test('a first sector and lap time that equal the last, and so are not sent, are filled in', () => {
  const records = played('Race', opening, [
    timing(209, {Sectors: {1: CLEARED, 2: CLEARED}}),
    timing(240, {Sectors: {1: shown(31)}}),
    timing(270, {NumberOfLaps: 3, Sectors: {2: shown(30)}}),
  ]);
  assert.deepEqual(lapsOf(records, ...TIMES)[2], [3, 90000, 29000, 31000, 30000]);
});

test('sectors and a lap time that come after the count go to the lap that ended', () => {
  const records = played('Race', opening, [
    timing(208, {Sectors: {0: shown(28)}}),
    timing(270, {NumberOfLaps: 3}),
    timing(272, {Sectors: {2: shown(30)}}),
    timing(273, {Sectors: {1: shown(32)}}),
    timing(275, {LastLapTime: shown(90)}),
  ]);
  assert.deepEqual(lapsOf(records, ...TIMES).slice(2), [[3, 90000, 28000, 32000, 30000]]);
});

test('after a lost count the next lap keeps its own number and times', () => {
  const lost = driven({start: 180, count: 3}).slice(0, 2);
  const records = played(
    'Race',
    opening,
    lost,
    driven({start: 270, sectors: [31, 32, 33], count: 4}),
  );
  assert.deepEqual(lapsOf(records, ...TIMES).slice(2), [
    [3, null, 30000, 30000, null],
    [4, 96000, 31000, 32000, 33000],
  ]);
});

test('a lap ends at the earliest instant that any of its times implies', () => {
  const [first, ...rest] = driven({start: 180, count: 3});
  const delayed = rest.map(message => ({...message, time: message.time + 2000}));
  assert.equal(played('Race', first, delayed).laps()[0].endedAt, instant(270));
});

test('an unfinished lap is left out of a race and counted in practice', () => {
  const stops = [
    timing(0, {NumberOfLaps: 1}),
    driven({start: 0, count: 2}),
    status(500, 'Finalised'),
  ];
  assert.deepEqual(lapsOf(played('Race', stops), 'lap', 'timeMs').at(-1), [2, 90000]);
  assert.deepEqual(lapsOf(played('FP1', stops), 'lap', 'timeMs').at(-1), [2, null]);
});

test('an out-lap whose time includes the garage has none', () => {
  const records = played('Q', outInQ1, driven({start: 100}), [
    timing(185, {InPit: true}),
    timing(400, {InPit: false, NumberOfLaps: 3}),
    timing(470, {Sectors: {1: shown(40)}}),
    timing(500, {NumberOfLaps: 4, Sectors: {2: shown(30)}, LastLapTime: shown(310)}),
  ]);
  assert.deepEqual(lapsOf(records, 'lap', 'timeMs', 'pitOut', 'pitIn').slice(1), [
    [2, 90000, false, true],
    [3, null, true, false],
  ]);
});

test('a lap that ends 70 s after Finished counts in its own segment, with no result yet', () => {
  const records = played('Q', outInQ1, [
    status(120, 'Finished'),
    part(150, 2),
    driven({start: 100, count: 3, atLine: bestInQ1(90)}),
    status(600, 'Started'),
    status(900, 'Finished'),
  ]);
  assert.deepEqual(lapsOf(records, 'timeMs', 'qSegment', 'deleted')[1], [90000, 'Q1', false]);
  assert.equal(records.classification(), null);
  records.feed([status(999, 'Finalised')]);
  assert.deepEqual(columns(records.classification(), 'position', 'q1Ms', 'q2Ms'), [
    [1, 90000, null],
  ]);
});

const twoAttempts = [
  outInQ1,
  driven({start: 100, count: 3, atLine: bestInQ1(90)}),
  driven({start: 190, sectors: [31, 31, 31], count: 4}),
];
const deletedAfter = (...more) =>
  lapsOf(played('Q', twoAttempts, more), 'deleted')
    .slice(1)
    .flat();

test('race control deletes a lap by its time or its number, and reinstates it', () => {
  const deletion = said(300, 'CAR 1 (NOR) TIME 1:33.000 DELETED - TRACK LIMITS AT TURN 4');
  assert.deepEqual(deletedAfter(deletion), [false, true]);
  assert.deepEqual(
    deletedAfter(said(300, 'CAR 1 (NOR) LAP DELETED - TRACK LIMITS LAP 4 15:16:30')),
    [false, true],
  );
  assert.deepEqual(
    deletedAfter(deletion, said(310, 'CAR 1 (NOR) TIME 1:33.000 WILL BE REINSTATED')),
    [false, false],
  );
  assert.deepEqual(deletedAfter(said(300, 'CAR 11 (PER) TIME 1:33.000 DELETED')), [false, false]);
});

test("timing's best lap has the last word", () => {
  assert.deepEqual(deletedAfter(said(300, 'CAR 1 (NOR) TIME 1:30.000 DELETED')), [false, false]);
  assert.deepEqual(deletedAfter(timing(300, bestInQ1(93))), [true, false]);
  assert.deepEqual(deletedAfter(timing(300, {BestLapTimes: {0: CLEARED}})), [true, true]);
});

test('a best lap wiped with the rest of the screen between parts still counts', () => {
  const wipe = timing(900, {BestLapTimes: {0: CLEARED}, LastLapTime: CLEARED});
  assert.deepEqual(deletedAfter(wipe), [false, false]);
});

test('a new best is not shown as deleted in the moment before timing confirms it', () => {
  const records = recordsOf('Q', [...outInQ1, ...driven({start: 100, count: 3})]);
  assert.deepEqual(lapsOf(records, 'timeMs', 'deleted')[1], [90000, false]);
});

test('without a snapshot, the segment comes from where best laps are filed', () => {
  const records = played('Q', [
    driven({start: 0, count: 8}),
    driven({start: 90, sectors: [29, 29, 29], count: 9, atLine: {BestLapTimes: {1: shown(87)}}}),
  ]);
  assert.deepEqual(lapsOf(records, 'lap', 'qSegment'), [
    [7, 'Q2'],
    [8, 'Q2'],
  ]);
});
