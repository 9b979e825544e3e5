import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  lapsUntil,
  stintsWithin,
  stopsUntil,
  timelineUntil,
  withRulingsUntil,
} from './horizonCuts.js';
import {Timeline} from './schemas/live.js';

const time = fc.nat(1000);
const events = fc.array(fc.record({t: time}));
const flags = fc
  .array(fc.tuple(time, time))
  .map(pairs => pairs.map(([from, ms]) => ({flag: 'sc', from, to: from + ms, toLap: 9})));
const timelines = fc.record({
  startT: time,
  toT: time,
  flags,
  messages: events,
  moments: events,
  lapLog: events,
});

const timesIn = value =>
  Object.entries(value ?? {}).flatMap(([key, field]) => {
    if (typeof field === 'object') return timesIn(field);
    return /^(t|from|to|startT|toT)$/.test(key) ? field : [];
  });

test('a timeline keeps all that came before any playhead, and no time after it', () => {
  const property = fc.property(timelines, time, (timeline, until) => {
    const {toT, ...happened} = timeline;
    assert.deepEqual(
      timesIn(timelineUntil(timeline, until)).sort(),
      timesIn(happened)
        .filter(t => t <= until)
        .sort(),
    );
  });
  fc.assert(property, {seed: 1});
});

test('every field of a timeline is either cut, or known to tell nothing of how it goes', () => {
  const cut = ['revision', 'toT', 'startT', 'messages', 'flags', 'moments', 'lapLog'];
  const timeless = ['id', 'sessionId', 'type', 'eventName', 'trackRevision', 'fromT', 'roster'];
  const undecided = Object.keys(Timeline.shape).filter(key => ![...cut, ...timeless].includes(key));
  assert.deepEqual(undecided, []);
});

test('for any playhead, laps, stops and stints go no further than the laps that have ended', () => {
  const lapTimes = fc.array(fc.integer({min: 50, max: 150}), {maxLength: 9});
  const property = fc.property(lapTimes, time, (times, until) => {
    let endedAt = 0;
    const laps = times.map((ms, index) => ({
      driverId: 'a',
      lap: index + 1,
      endedAt: (endedAt += ms),
    }));
    const done = laps.filter(lap => lap.endedAt <= until).length;
    const stops = laps.map(({lap}) => ({driverId: 'a', lap, durationMs: 20}));
    const stints = [1, 4, 7].map(fromLap => ({driverId: 'a', fromLap, toLap: fromLap + 2}));

    const seen = lapsUntil(laps, until);
    assert.deepEqual(seen, laps.slice(0, done));
    const left = stops.filter((_, index) => laps[index].endedAt + 20 <= until);
    assert.deepEqual(stopsUntil(stops, seen, until), left);
    assert.equal(stintsWithin(stints, seen).at(-1)?.toLap ?? 0, done);
  });
  fc.assert(property, {seed: 1});
});

test('a lap is struck out only between its deletion and its reinstatement', () => {
  const laps = [
    {driverId: 'a', timeMs: 90_000, deleted: false},
    {driverId: 'a', timeMs: 91_000, deleted: true},
    {driverId: 'a', timeMs: 92_000, deleted: true},
  ];
  const moments = [
    {t: 10, kind: 'lapDeleted', numbers: [4], timeMs: 90_000},
    {t: 20, kind: 'lapDeleted', numbers: [4], timeMs: 91_000},
    {t: 30, kind: 'lapReinstated', numbers: [4], timeMs: 90_000},
  ];
  const header = {roster: [{number: 4, driverId: 'a'}], moments};
  const struck = until => withRulingsUntil(laps, header, until).map(lap => lap.deleted);
  assert.deepEqual([9, 10, 20, 30].map(struck), [
    [false, false, true],
    [true, false, true],
    [true, true, true],
    [false, true, true],
  ]);
});
