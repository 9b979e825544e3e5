import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createOrderer, createSessionSplitter, createStrayFilter} from './sequence.js';

const HOUR = 3_600_000;
const NOON = Date.parse('2026-03-14T12:00:00Z');

const timing = (afterMs, data = {}) => ({topic: 'TimingData', data, time: NOON + afterMs});
const info = (afterMs, Name, StartDate) => ({
  topic: 'SessionInfo',
  data: {Name, StartDate, GmtOffset: '00:00:00'},
  time: NOON + afterMs,
});

const withoutStrays = offsets => {
  let skipped = 0;
  const strays = createStrayFilter(() => skipped++);
  const kept = [...offsets.flatMap(offset => strays.push(timing(offset))), ...strays.flush()];
  return {kept: kept.map(({time}) => time - NOON), skipped};
};

const ordered = messages => messages.map(createOrderer()).filter(Boolean);

test('one wild time is skipped, but a silence is believed', () => {
  assert.deepEqual(withoutStrays([0, 1, HOUR, 2]), {kept: [0, 1, 2], skipped: 1});
  assert.deepEqual(withoutStrays([0, 1, -HOUR, 2]), {kept: [0, 1, 2], skipped: 1});
  assert.deepEqual(withoutStrays([HOUR, 0, 1]), {kept: [0, 1], skipped: 1});
  assert.equal(withoutStrays([0, 1, -HOUR, 1 - HOUR]).skipped, 0);
});

test('times that only rise all pass the stray filter', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(HOUR)), offsets => {
      const rising = offsets.toSorted((a, b) => a - b);
      assert.deepEqual(withoutStrays(rising), {kept: rising, skipped: 0});
    }),
    {seed: 1},
  );
});

test('messages a few seconds late are all kept, and time never falls', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(4000)), delays => {
      const messages = delays.map((delay, index) => timing(index * 500 - delay, {index}));
      const times = ordered(messages).map(({time}) => time);
      assert.equal(times.length, messages.length);
      assert.ok(times.every((time, index) => index === 0 || time >= times[index - 1]));
    }),
    {seed: 1},
  );
});

test('what a restarted recorder writes again is passed on once', () => {
  const messages = Array.from({length: 100}, (_, index) => timing(index * 1000, {index}));
  assert.deepEqual(ordered([...messages.slice(0, 60), ...messages]), messages);
});

test('a heartbeat that overtakes timing does not move its time', () => {
  const heartbeat = {...timing(2000), topic: 'Heartbeat'};
  assert.equal(ordered([timing(0), heartbeat, timing(300)]).at(-1).time, NOON + 300);
});

test('a session opens with another name or after a long silence', () => {
  const messages = [
    info(0, 'Sprint'),
    timing(1),
    info(2, 'Sprint'),
    info(3, 'Qualifying'),
    timing(3 * HOUR),
  ];
  assert.deepEqual(messages.map(createSessionSplitter()), [true, false, false, true, true]);
});

test("a feed joined late takes the name that comes at its end, but not the next session's", () => {
  const opens = name => [timing(0), name].map(createSessionSplitter())[1];
  assert.equal(opens(info(HOUR, 'Sprint', '2026-03-14T11:30:00')), false);
  assert.equal(opens(info(HOUR, 'Qualifying', '2026-03-14T15:00:00')), true);
});
