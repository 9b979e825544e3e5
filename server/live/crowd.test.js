import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCrowd} from './crowd.js';

const paceOf = ({pollMs, spreadMs}) => [pollMs(), spreadMs()];

test('a few phones are not held back, and a crowd is, within bounds', () => {
  const paceWith = sockets => paceOf(createCrowd(() => sockets));
  assert.deepEqual(paceWith(400), [5000, 0]);
  assert.deepEqual(paceWith(10_000), [10_000, 30_000]);
  assert.deepEqual(paceWith(50_000), [15_000, 60_000]);
});

test('phones with no socket count by their polls, until those stop', t => {
  t.mock.timers.enable({apis: ['setInterval']});
  const crowd = createCrowd(() => 0);
  for (let i = 0; i < 1000; i++) crowd.countPoll();
  t.mock.timers.tick(5000);
  assert.deepEqual(paceOf(crowd), [5000, 3000]);
  t.mock.timers.tick(5000);
  assert.deepEqual(paceOf(crowd), [5000, 0]);
});
