import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {LIMITS} from '../limits.js';
import {createTurns} from './turns.js';

/** Turns on a clock that only jobs move. `ask` gives a job's outcome, and `done` their order. */
const openTurns = (t, isCrowded) => {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const turns = createTurns(isCrowded);
  const done = [];
  const ask = (client, route, costMs, key) =>
    turns
      .take({client, route, key}, () => {
        now += costMs;
        done.push(`${client} ${route}`);
        return 'done';
      })
      .catch(error => error.code);
  return {turns, ask, done};
};

const times = (count, work) => Promise.all(Array.from({length: count}, work));

test('cheap requests pass costly ones, from the same address too', async t => {
  const {ask, done} = openTurns(t);
  await Promise.all([
    times(20, () => ask('flooder', 'frames', 100)),
    times(3, () => ask('flooder', 'results', 1)),
    times(3, () => ask('fan', 'frames', 1)),
  ]);
  assert.deepEqual(new Set(done.slice(10)), new Set(['flooder frames']));
});

test('the event loop turns between costly jobs', async t => {
  const {ask, done} = openTurns(t);
  const flood = times(20, () => ask('flooder', 'frames', 100));
  await nextTurn();
  assert.ok(done.length <= 2, `${done.length} ran`);
  await flood;
});

test('in a crowd, a client rests between costly jobs, but not between cheap ones', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const {ask, done} = openTurns(t, () => true);
  const flood = times(2, () => ask('flooder', 'frames', 100));
  await nextTurn();
  await times(50, () => ask('flooder', 'results', 1));
  assert.equal(done.length, 51);
  t.mock.timers.tick(400);
  assert.deepEqual(await flood, ['done', 'done']);
});

test('a line is full by what its jobs cost, and one request at a time is never refused', async t => {
  const {ask} = openTurns(t);
  for (let i = 0; i < 200; i++) assert.equal(await ask('script', 'frames', 200), 'done');
  const costly = await times(200, () => ask('flooder', 'frames', 200));
  const served = costly.filter(outcome => outcome === 'done').length;
  assert.ok(Math.abs(served - LIMITS.waitingWorkMs / 200) <= 2, `${served} served`);
  assert.ok(costly.includes('busy'));
  assert.ok(!(await times(1000, () => ask('carrier', 'results', 1))).includes('busy'));
});

test('a crowd behind one address that wants one answer is one job', async t => {
  const {ask, done} = openTurns(t);
  const outcomes = await times(5000, () => ask('carrier', 'standings', 50, 'same'));
  assert.deepEqual([...new Set(outcomes)], ['done']);
  assert.ok(done.length <= 2);
});

test('when all the lines together are full, a newcomer is still served', async t => {
  const {ask, turns} = openTurns(t);
  const flood = times(LIMITS.waitingJobs + 10, () => ask('flooder', 'laps', 0));
  assert.equal(turns.waiting(), LIMITS.waitingJobs);
  assert.equal(await ask('fan', 'laps', 0), 'done');
  await flood;
});

test('a job that fails frees its line', async t => {
  const {ask, turns} = openTurns(t);
  const failing = turns.take({client: 'fan', route: 'laps'}, () => assert.fail('broken'));
  await assert.rejects(failing, /broken/);
  assert.equal(await ask('fan', 'laps', 1), 'done');
});
