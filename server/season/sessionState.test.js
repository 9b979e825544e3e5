/* What the clock and the feed do to a session, as the routes show it. */
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertHas, columnsOf, raceRows, startSeasonBackend} from '../../test/support/season.js';
import {markChanged} from '../db/meta.js';
import {attachRecording, cancelFromFeed, noteLiveFrame} from './recordings.js';

const {db, list, session, get, operate, close} = await startSeasonBackend();
after(close);

const NORTH = {place: 'north', day: '03-10'};

/** The feed has its own names for the Grand Prix and the circuit. */
const infoAt = (StartDate, Name = 'Race') => ({
  Meeting: {Name: 'Nordic Grand Prix', Location: 'Fjord City', Country: {Name: 'North'}},
  Name,
  StartDate,
  GmtOffset: '02:00:00',
});
const hear = start => db.transaction(tx => attachRecording(tx, {info: infoAt(start)}));

test('a session is live from its start or first frame, and over after 4 silent hours', async t => {
  const id = '2090-north-race';
  await list(2090, [NORTH]);
  const clock = t.mock.method(Date, 'now');
  const stateAt = async time => {
    clock.mock.mockImplementation(() => Date.parse(`2090-03-10T${time}Z`));
    await db.transaction(markChanged);
    return (await session(id)).state;
  };
  const frame = () => db.transaction(tx => noteLiveFrame(tx, id));

  assert.equal(await stateAt('13:20'), 'scheduled');
  await frame();
  assert.equal(await stateAt('13:21'), 'live');
  assert.equal(await stateAt('13:59'), 'scheduled');
  assert.equal(await stateAt('14:00'), 'live');
  assert.equal(await stateAt('17:59'), 'live');
  assert.equal(await stateAt('18:00'), 'finished');
  await frame();
  assert.equal(await stateAt('18:01'), 'live');
});

test('a recording finds its event by date and place, before or after F1DB', async () => {
  await list(2091, [NORTH]);
  assertHas(await hear('2091-03-10T16:00:00'), {sessionId: '2091-north-race'});

  assertHas(await hear('2097-03-10T16:00:00'), {sessionId: '2097-nordic-race'});
  await list(2097, [NORTH]);
  assert.deepEqual(columnsOf((await get('/seasons/2097')).events, 'id'), [['2097-north']]);
  assertHas(await session('2097-north-race'), {recorded: true});
});

test('a race put off to the Monday still finds its weekend', async () => {
  await list(2086, [NORTH]);
  assertHas(await hear('2086-03-11T11:00:00'), {sessionId: '2086-north-race'});
});

test("the feed moves a session, unless the operator has; an old F1DB time doesn't undo it", async () => {
  const id = '2080-north-race';
  await list(2080, [NORTH]);
  await hear('2080-03-10T17:30:00');
  await list(2080, [NORTH, {place: 'south', day: '04-10'}]);
  assertHas(await session(id), {startUtc: '2080-03-10T15:30:00.000Z'});

  await operate('session.move', {id, start: '16:00Z'});
  await hear('2080-03-10T17:45:00');
  assertHas(await session(id), {startUtc: '2080-03-10T16:00:00.000Z'});
});

test("the feed's cancellation is lifted by a new start, the operator or a result", async () => {
  const lifts = {
    2069: () => hear('2069-03-10T18:00:00'),
    2075: () => operate('session.restore', {id: '2075-north-race'}),
    2058: () => list(2058, [{...NORTH, results: raceRows()}]),
  };
  for (const [year, lift] of Object.entries(lifts)) {
    await list(year, [NORTH]);
    const {sessionId} = await hear(`${year}-03-10T16:00:00`);
    await db.transaction(tx => cancelFromFeed(tx, sessionId));
    await hear(`${year}-03-10T16:00:00`);
    assertHas(await session(sessionId), {state: 'cancelled'});
    await lift();
    assert.notEqual((await session(sessionId)).state, 'cancelled', year);
  }
});

test('a test day belongs to no Grand Prix', async () => {
  const info = infoAt('2090-02-20T10:00:00', 'Day 1');
  await assert.rejects(operate('season.locate', {info}), /name it with --session/);
});
