import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertHas, columnsOf, raceRows, startSeasonBackend} from '../../../test/support/season.js';

const {f1c, refusalOf, list, session, event, get, close} = await startSeasonBackend();
after(close);

const NORTH = {place: 'north', day: '03-10'};
const SOUTH = {place: 'south', day: '04-14'};

test('a move outlasts a later import, until it is taken back', async () => {
  await list(2090, [NORTH]);
  const printed = await f1c('session', 'move', '2090-North-Race', '10 March', '4am', '-05:00');
  assert.match(printed, /2090-03-10 09:00 UTC +scheduled +moved from 2090-03-10 14:00 UTC/);

  await list(2090, [{...NORTH, time: '15:00'}]);
  assertHas(await session('2090-north-race'), {startUtc: '2090-03-10T09:00:00.000Z'});

  await f1c('session', 'restore', '2090-north-race', '--time');
  assertHas(await session('2090-north-race'), {startUtc: '2090-03-10T15:00:00.000Z'});
});

test("an event's cancellation outlasts a later import, until it is restored", async () => {
  const states = async () => (await event('2091-north')).sessions.map(each => each.state);
  await list(2091, [NORTH]);
  await f1c('session', 'cancel', '2091-north');
  await list(2091, [NORTH, SOUTH]);
  assert.deepEqual(await states(), ['cancelled', 'cancelled']);

  await f1c('session', 'restore', '2091-north-race');
  assert.deepEqual(await states(), ['cancelled', 'scheduled']);
});

test('a race with a result is cancelled only by name, and then does not score', async () => {
  await list(2092, [{...NORTH, results: raceRows()}]);
  await f1c('session', 'cancel', '2092-north');
  assertHas((await get('/seasons/2092/standings'))[0], {points: 25});

  assert.match(await f1c('session', 'cancel', '2092-north-race'), /does not count/);
  assert.deepEqual(await get('/seasons/2092/standings'), []);
});

test('a race that F1DB dropped can be restored, and stays so', async () => {
  await list(2093, [NORTH, SOUTH]);
  await list(2093, [NORTH]);
  await f1c('session', 'restore', '2093-south');
  await list(2093, [{...NORTH, time: '15:00'}]);
  assertHas(await session('2093-south-race'), {state: 'scheduled'});
});

test('an added session takes its place in the weekend, and outlasts a later import', async () => {
  await list(2094, [NORTH]);
  await f1c('session', 'add', '2094-north-sprint', '2094-03-10T10:00Z');
  await list(2094, [NORTH, SOUTH]);
  assert.equal(
    await f1c('session', 'list', '2094-north'),
    `2094-north-q       2094-03-10 08:00 UTC  scheduled
2094-north-sprint  2094-03-10 10:00 UTC  scheduled
2094-north-race    2094-03-10 14:00 UTC  scheduled
`,
  );
});

test('an added event is held where it last was, and opens a new season', async () => {
  await list(2095, [NORTH]);
  await f1c('session', 'add', '2096-north-race', '2096-03-11T14:00Z', '--round', '1');
  assertHas(await event('2096-north'), {
    round: 1,
    layoutId: 'north-ring-1',
    raceDate: '2096-03-11',
  });
  assertHas(await get('/seasons/2096'), {rounds: 1});
});

test('an added event that F1DB then lists under another name is not doubled', async () => {
  await f1c('session', 'add', '2097-arctic-race', '2097-03-10T12:00Z', '--circuit', 'north-ring');
  await list(2097, [NORTH]);
  assert.deepEqual(columnsOf((await get('/seasons/2097')).events, 'id'), [['2097-north']]);
  assertHas(await session('2097-north-race'), {startUtc: '2097-03-10T12:00:00.000Z'});
});

test('a wrong id or an unsure time gives one line and changes nothing', async () => {
  await list(2098, [NORTH]);
  for (const [args, cause] of [
    ['move 2098-north-race 2098-03-10 15:00', /circuit's time, yours or UTC/],
    ['move 2098-north 15:00Z', /not a session id/],
    ['move 2098-north-fp1 15:00Z', /No session 2098-north-fp1/],
    ['move 2098-north-race 15:00Z --stor x', /holds "stor"/],
    ['cancel 2098', /not a whole season/],
    ['add 2098-north-race 2098-03-10T15:00Z', /on the calendar already/],
    ['add 2098-nroth-race 2098-03-10T15:00Z', /--circuit/],
  ]) {
    assert.match(await refusalOf('session', ...args.split(' ')), cause);
  }
});
