import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DotdPoll} from '../../core/schemas/content.js';
import {eventually, runF1c, startTestBackend} from '../../test/support/backend.js';
import {pollOf, postResult, postVote, seasonWithResults} from '../../test/support/content.js';
import {assertHas} from '../../test/support/season.js';

const HOUR_MS = 3_600_000;

let backend;
const f1c = (...args) => runF1c(['poll', ...args, '--store', backend.store]);
const hoursOpen = poll => (Date.parse(poll.closesAt) - Date.parse(poll.opensAt)) / HOUR_MS;

before(async () => {
  backend = await startTestBackend();
  const dataset = seasonWithResults('2026-australia', '2026-china', '2026-italy');
  dataset.seasons[0].events[0].fanVotes = [
    {driverId: 'max-verstappen', percentage: 30.5},
    {driverId: 'lando-norris', percentage: 12},
  ];
  await backend.operate('season.import', dataset);
});
after(() => backend.close());

test('a race result posted live opens its poll for 24 hours', async () => {
  await postResult(backend, '2026-japan-race');
  const poll = DotdPoll.parse(await pollOf(backend, '2026-japan'));
  assert.equal(poll.state, 'open');
  assert.deepEqual(poll.tallies, {});
  assert.equal(hoursOpen(poll).toFixed(2), '24.00');
});

test('a sprint, an imported recording and a dataset open no poll', async () => {
  await postResult(backend, '2026-canada-sprint');
  await postResult(backend, '2026-monaco-race', {operation: 'recording.save'});
  assert.equal((await backend.get('/sessions/2026-monaco-race/results')).length, 22);
  for (const eventId of ['2026-canada', '2026-monaco', '2026-italy']) {
    assert.equal(await pollOf(backend, eventId), undefined);
  }
});

test('a result that is posted again does not reopen a closed poll', async () => {
  await postResult(backend, '2026-austria-race');
  await backend.operate('poll.close', {eventId: '2026-austria'});
  await postResult(backend, '2026-austria-race');
  assert.equal((await pollOf(backend, '2026-austria')).state, 'closed');
});

test('a cancelled race has no result to announce and no poll, until it is restored', async () => {
  const [eventId, id] = ['2026-belgium', '2026-belgium-race'];
  const race = async () =>
    (await backend.get('/seasons/2026')).events
      .flatMap(event => event.sessions)
      .find(each => each.id === id);
  await postResult(backend, id);
  await backend.operate('session.cancel', {id});
  assertHas(await race(), {state: 'cancelled', resultSource: null, resultsAt: null});
  assert.equal(await pollOf(backend, eventId), undefined);
  assert.equal((await postVote(backend, eventId)).status, 403);
  await assert.rejects(backend.operate('poll.open', {eventId}), /is cancelled/);

  await backend.operate('session.restore', {id});
  assertHas(await race(), {resultSource: 'provisional'});
  assert.equal((await postVote(backend, eventId)).status, 201);
});

test('a poll closes by the clock', async () => {
  const {closesAt} = await backend.operate('poll.open', {eventId: '2026-china', hours: 1 / 3600});
  await eventually(async () => (await pollOf(backend, '2026-china')).state === 'closed');
  assert.ok(Date.now() >= Date.parse(closesAt));
  assert.equal((await postVote(backend, '2026-china')).status, 403);
});

test('f1c poll opens, closes, reopens and publishes, and the votes stay', async () => {
  const id = '2026-australia';
  const stateAndAnswer = async () => [
    (await pollOf(backend, id)).state,
    (await postVote(backend, id)).status,
  ];

  assert.match((await f1c('open', id, '--hours', '1.5')).stdout, /is open until \d{4}-/);
  assert.equal(hoursOpen(await pollOf(backend, id)).toFixed(2), '1.50');
  assert.deepEqual(await stateAndAnswer(), ['open', 201]);

  assert.match((await f1c('close', id)).stdout, /is closed, with 1 vote\n/);
  assert.deepEqual(await stateAndAnswer(), ['closed', 403]);

  await f1c('open', id);
  assert.deepEqual(await stateAndAnswer(), ['open', 201]);

  assert.match((await f1c('publish', id)).stdout, /is published, with 2 votes\n/);
  assert.deepEqual(await stateAndAnswer(), ['published', 403]);
  assert.match((await f1c('close', id)).stdout, /is published/);
  assert.deepEqual((await pollOf(backend, id)).tallies, {'lando-norris': 2});
});

test('f1c poll names the cause of a refusal in one line', async () => {
  for (const [args, cause] of [
    [['open', '2026-hungary'], /2026-hungary has no result yet/],
    [['open', '2026-china-race'], /No event 2026-china-race/],
    [['open', '2026-italy', '--hours', 'soon'], /a number above 0/],
    [['open', '2026-italy', '--hours', '1e9'], /hours/],
    [['publish', '2026-italy'], /No poll has been opened for 2026-italy/],
  ]) {
    const {code, stderr} = await f1c(...args);
    assert.notEqual(code, 0);
    assert.match(stderr, cause);
    assert.equal(stderr.trim().split('\n').length, 1);
  }
});

test('polls are listed newest race first', async () => {
  for (const id of ['2026-belgium', '2026-united-states']) await postResult(backend, `${id}-race`);
  const [first, second] = await backend.get('/polls');
  assert.deepEqual([first.eventId, second.eventId], ['2026-united-states', '2026-belgium']);
});

test("the official fan vote is served by season, apart from our polls' tallies", async () => {
  assert.deepEqual(await backend.get('/fan-votes?season=2026'), [
    {eventId: '2026-australia', driverId: 'max-verstappen', percentage: 30.5},
    {eventId: '2026-australia', driverId: 'lando-norris', percentage: 12},
  ]);
  assert.deepEqual(await backend.get('/fan-votes?season=2025'), []);
});
