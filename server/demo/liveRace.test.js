import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {eventually, startTestBackend} from '../../test/support/backend.js';
import {seededDemoStore} from '../../test/support/demo.js';
import {playRace, stageRace} from './liveRace.js';

const RACE = '2026-japan-race';
const PAST_THE_END_MS = 30 * 60_000;

test('the race starts over with its laps, frames, result, poll and votes gone', async t => {
  const backend = await startTestBackend({store: await seededDemoStore(), demo: true});
  const stopping = new AbortController();
  const {get} = backend;
  const session = async () => (await get('/seasons/2026')).events[2].sessions.at(-1);
  const poll = async () => (await get('/polls')).find(({eventId}) => eventId === '2026-japan');
  const ballot = {eventId: '2026-japan', driverId: 'lando-norris', installId: randomUUID()};
  const vote = () =>
    backend.request('/votes', {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(ballot),
    });
  const play = async elapsedMs =>
    playRace(backend, await stageRace(backend.db, elapsedMs), stopping.signal);
  t.after(() => {
    stopping.abort();
    return backend.close();
  });

  const standings = await get('/seasons/2026/standings');
  await play(PAST_THE_END_MS);
  const results = await get(`/sessions/${RACE}/results`);
  assert.equal(results.length, 22);
  assert.equal((await session()).state, 'finished');
  assert.equal((await poll()).state, 'open');
  assert.ok((await vote()).ok);

  await play(PAST_THE_END_MS);
  assert.deepEqual(await get(`/sessions/${RACE}/results`), results);
  assert.ok((await vote()).ok);

  const playing = play(0);
  const frame = await eventually(async () => {
    const newest = await get('/live');
    return !newest.ended && newest.phase === 'running' && newest;
  });
  assert.equal(frame.lap, 1);
  assert.equal((await session()).state, 'live');
  assert.equal(await poll(), undefined);
  assert.deepEqual(await get(`/sessions/${RACE}/results`), []);
  assert.deepEqual(await get(`/sessions/${RACE}/laps`), []);
  assert.deepEqual(await get('/seasons/2026/standings'), standings);

  const {fromT} = await get(`/timelines/${RACE}`);
  assert.ok(fromT <= frame.t - 180_000, 'the longest TV delay has frames to show');
  const stored = await get(`/sessions/${RACE}/frames?from=${fromT}&to=${frame.t}`);
  assert.ok(stored.every(({lap}) => lap <= 1));
  stopping.abort();
  await playing;
});
