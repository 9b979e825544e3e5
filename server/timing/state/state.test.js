import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Frame} from '../../../core/schemas/live.js';
import {entered, heartbeats, watched} from '../../../test/support/drive.js';
import {orderIn} from '../../../test/support/frames.js';
import {columns, driven, said, sent, shown, status, timing} from '../../../test/support/records.js';
import {stintsOf} from './stints.js';
import {weatherOf} from './weather.js';

const SEEDED = {seed: 2026};

test('weather is in degrees and km/h, and a station that is off changes nothing', () => {
  const reading = {AirTemp: '17.4', TrackTemp: '24.0', WindSpeed: '2.5', WindDirection: '210'};
  const {at} = watched('FP1', [
    [entered([1]), heartbeats(30), sent(5, 'WeatherData', {...reading, Rainfall: '1'})],
    sent(20, 'WeatherData', {AirTemp: '0.0', TrackTemp: '0.0', Rainfall: '0'}),
  ]);
  const wet = {airC: 17.4, trackC: 24, windKph: 9, windFromDeg: 210, rain: true};
  assert.deepEqual(columns([4, 5, 25].map(at), 'weather').flat(), [null, wet, wet]);
});

test('any reading of the weather fits a frame', () => {
  const value = fc.oneof(fc.jsonValue({maxDepth: 1}), fc.double({min: -99, max: 400}).map(String));
  const fields = ['AirTemp', 'TrackTemp', 'WindSpeed', 'WindDirection', 'Rainfall'];
  const readings = fc.record(Object.fromEntries(fields.map(field => [field, value])));
  const fits = reading => Frame.shape.weather.safeParse(weatherOf(reading)).success;
  fc.assert(fc.property(readings, fits), SEEDED);
});

test('a reinstated lap that timing misses also moves its car up the order', () => {
  const best = seconds => ({BestLapTimes: {0: shown(seconds)}});
  const {at} = watched('Q', [
    [entered([1, 2], {SessionPart: 1}), status(0, 'Started'), heartbeats(250)],
    [timing(1, best(91), 1), timing(1, {NumberOfLaps: 2, ...best(92)}, 2)],
    driven({start: 1, count: 3, number: 2}),
    said(100, 'CAR 2 (SAR) TIME 1:30.000 DELETED - TRACK LIMITS AT TURN 4'),
    said(200, 'CAR 2 (SAR) TIME 1:30.000 WILL BE REINSTATED'),
  ]);
  assert.deepEqual([150, 200].map(at).map(orderIn), [
    [1, 2],
    [2, 1],
  ]);
});

test('a part that is not resumed after a red flag ends when the next is announced', () => {
  const {at} = watched('Q', [
    [entered([1], {SessionPart: 1}), status(0, 'Started'), status(20, 'Aborted')],
    [sent(40, 'TimingData', {SessionPart: 2}), heartbeats(50)],
  ]);
  assert.deepEqual(columns([30, 45].map(at), 'phase').flat(), ['suspended', 'break']);
});

const run = (Compound, TotalLaps) => ({Compound, StartLaps: 0, TotalLaps});
const setsOf = (runs, outLaps, unseenLaps = []) =>
  columns(
    stintsOf(runs, {outLaps, unseenLaps, lastLap: 59, currentLap: 60}),
    'compound',
    'fromLap',
  );

test('a run that is listed between two stops, or after the last, was never driven', () => {
  const real = [
    ['hard', 1],
    ['medium', 14],
  ];
  assert.deepEqual(setsOf([run('HARD', 3), run('SOFT', 10), run('MEDIUM', 46)], [14]), real);
  assert.deepEqual(setsOf([run('HARD', 13), run('MEDIUM', 46), run('SOFT', 0)], [14]), real);
});

test('true lengths give the true stints, whichever stops were seen', () => {
  const stint = fc.record({length: fc.integer({min: 4, max: 14}), wasSeen: fc.boolean()});
  const holds = stints => {
    const compoundOf = index => (index % 2 ? 'soft' : 'hard');
    const starts = stints.map((_, index) =>
      stints.slice(0, index).reduce((lap, {length}) => lap + length, 1),
    );
    const where = wasSeen =>
      starts.filter((_, index) => index && stints[index].wasSeen === wasSeen);
    const runs = stints.map(({length}, index) => run(compoundOf(index).toUpperCase(), length));
    assert.deepEqual(
      setsOf(
        runs,
        where(true),
        where(false).flatMap(lap => [lap - 1, lap, lap + 1]),
      ),
      starts.map((lap, index) => [compoundOf(index), lap]),
    );
  };
  fc.assert(fc.property(fc.array(stint, {minLength: 1, maxLength: 4}), holds), SEEDED);
});
