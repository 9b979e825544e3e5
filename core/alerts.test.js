import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {planAlerts, unannouncedResults} from './alerts.js';
import {SESSION_TYPES} from './sessions.js';

const at = Date.parse;
const ON = {alertSessions: true};
const race = changes => ({
  id: '2026-japan-race',
  type: 'Race',
  startUtc: '2026-03-29T05:00:00Z',
  state: 'scheduled',
  ...changes,
});
const plan = (session, now = '2026-03-22T05:00:00Z', settings = ON) =>
  planAlerts({sessions: [session], now: at(now), settings});

test('the alert is five minutes before the start, whatever clocks change in between', () => {
  assert.deepEqual(plan(race()), [{sessionId: '2026-japan-race', at: at('2026-03-29T04:55:00Z')}]);
});

test('an alert whose time has come is not planned', () => {
  assert.equal(plan(race(), '2026-03-29T04:54:59.999Z').length, 1);
  assert.deepEqual(plan(race(), '2026-03-29T04:55:00Z'), []);
  assert.deepEqual(plan(race(), '2026-03-29T04:57:00Z'), []);
});

test('only a cancellation or a finish takes an alert away, not an early feed', () => {
  assert.equal(plan(race({state: 'live'})).length, 1);
  assert.deepEqual(plan(race({state: 'cancelled'})), []);
  assert.deepEqual(plan(race({state: 'finished'})), []);
});

test('there is none without a start, with alerts off, or for a type that the fan left out', () => {
  assert.deepEqual(plan(race({startUtc: null})), []);
  assert.deepEqual(plan(race({startUtc: 'soon'})), []);
  assert.deepEqual(plan(race(), undefined, {alertSessions: false}), []);
  assert.deepEqual(plan(race(), undefined, {...ON, alertTypes: ['Q']}), []);
});

test('of any calendar, the plan is the soonest 48 alerts still to come, each once', () => {
  const session = fc.record({
    id: fc.nat(300).map(String),
    type: fc.constantFrom(...SESSION_TYPES),
    minute: fc.nat(5000),
    state: fc.constantFrom('scheduled', 'scheduled', 'live', 'finished', 'cancelled'),
  });
  const calendar = fc.uniqueArray(session, {selector: ({id}) => id, maxLength: 200, size: 'max'});
  const holds = (made, nowMinute) => {
    const sessions = made.map(each => ({
      ...each,
      startUtc: new Date(each.minute * 60_000).toISOString(),
    }));
    const alerts = planAlerts({
      sessions: [...sessions, ...sessions],
      now: nowMinute * 60_000,
      settings: ON,
    });
    const due = made
      .filter(({state, minute}) => ['scheduled', 'live'].includes(state) && minute - 5 > nowMinute)
      .map(({minute}) => (minute - 5) * 60_000)
      .sort((a, b) => a - b);
    assert.deepEqual(
      alerts.map(alert => alert.at),
      due.slice(0, 48),
    );
    assert.equal(new Set(alerts.map(alert => alert.sessionId)).size, alerts.length);
  };
  fc.assert(fc.property(calendar, fc.nat(2000), holds), {seed: 4});
});

test('a result is news once, if it came after the registration and within a day', () => {
  const news = changes =>
    unannouncedResults({
      sessions: [race({resultsAt: '2026-03-29T07:00:00Z'}), race({id: 'next', resultsAt: null})],
      now: at('2026-03-29T07:20:00Z'),
      since: at('2026-03-01T00:00:00Z'),
      announced: [],
      ...changes,
    }).map(({id}) => id);
  assert.deepEqual(news(), ['2026-japan-race']);
  assert.deepEqual(news({announced: ['2026-japan-race']}), []);
  assert.deepEqual(news({since: at('2026-03-29T07:10:00Z')}), []);
  assert.deepEqual(news({now: at('2026-04-02T00:00:00Z')}), []);
});
