import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SESSION_TYPES} from './sessions.js';
import {MOST_WAKE_UPS, nextWakeUp} from './wakeUps.js';

const MINUTE_MS = 60_000;
const START = Date.parse('2026-03-29T05:00:00Z');
const BOTH = {alertSessions: true, alertResults: true};

const sessionAt = (start, changes) => ({
  id: '2026-japan-race',
  type: 'Race',
  startUtc: new Date(start).toISOString(),
  state: 'scheduled',
  resultsAt: null,
  ...changes,
});

/** Each wake-up in minutes from START, when each one finds the session as `find(count)` gives it. */
const wakeUpsOf = (find, options) => {
  const [minutes, spent] = [[], []];
  for (let after = 0; ;) {
    const sessions = [find(spent.length)];
    const next = nextWakeUp({sessions, after, spent, settings: BOTH, ...options});
    if (!next) return minutes;
    after = next.at;
    spent.push(next.sessionId);
    minutes.push((next.at - START) / MINUTE_MS);
  }
};

test('a race is looked at just before its alert, and from its expected end until its result', () => {
  const result = {state: 'finished', resultsAt: '2026-03-29T06:33:00Z'};
  const race = count => sessionAt(START, count > 3 && result);
  assert.deepEqual(wakeUpsOf(race), [-6, 85, 90, 95]);
  assert.deepEqual(wakeUpsOf(race, {rationed: true}), [-15, 85, 90, 95]);
  assert.deepEqual(wakeUpsOf(race, {exact: false}), [-15, 45, 70, 85]);
  assert.deepEqual(wakeUpsOf(race, {settings: {alertSessions: true}}), [-6]);
  assert.deepEqual(wakeUpsOf(race, {settings: {alertResults: true}}), [85, 90, 95, 100]);
});

test('a session that is cancelled, or has no start, wakes nobody', () => {
  for (const changes of [{state: 'cancelled'}, {startUtc: null}]) {
    const minutes = wakeUpsOf(() => sessionAt(START, changes));
    assert.deepEqual(minutes, []);
  }
});

test('however often it is put off, a session with no result has at most 15 wake-ups', () => {
  const delays = fc.array(fc.nat(90), {maxLength: 30, size: 'max'});
  fc.assert(
    fc.property(fc.constantFrom(...SESSION_TYPES), delays, (type, minutes) => {
      const lateBy = count => minutes.slice(0, count).reduce((sum, each) => sum + each, 0);
      const {length} = wakeUpsOf(count => sessionAt(START + lateBy(count) * MINUTE_MS, {type}));
      assert.ok(length >= 13 && length <= MOST_WAKE_UPS);
    }),
    {seed: 1},
  );
});
