import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {countVotes} from '../../core/polls.js';
import {DotdPoll} from '../../core/schemas/content.js';
import {spawnBackend, startTestBackend, testStore} from '../../test/support/backend.js';
import {
  NON_STARTER,
  pollOf,
  postResult,
  postVote,
  seasonWithResults,
} from '../../test/support/content.js';
import {withOperator} from '../cli/operator.js';
import {deletePoll} from './polls.js';

const [CHINA, JAPAN] = ['2026-china', '2026-japan'];

let backend;
const atOnce = (count, work) => Promise.all(Array.from({length: count}, (_, i) => work(i)));
const countOf = (answers, status) => answers.filter(answer => answer?.status === status).length;
const talliesOf = async (eventId, client = backend) => (await pollOf(client, eventId)).tallies;

before(async () => (backend = await startTestBackend({proxies: 1})));
after(() => backend.close());
beforeEach(async () => {
  await backend.operate('season.import', seasonWithResults(CHINA, JAPAN));
  for (const eventId of [CHINA, JAPAN]) {
    await backend.db.transaction(tx => deletePoll(tx, eventId));
    await backend.operate('poll.open', {eventId});
  }
});

test('a vote gets 201 with its poll, and shows in the next read', async () => {
  assert.deepEqual(await talliesOf(CHINA), {});
  const {status, body} = await postVote(backend, CHINA);
  assert.equal(status, 201);
  assert.deepEqual(DotdPoll.parse(body).tallies, {'lando-norris': 1});
  assert.deepEqual(await pollOf(backend, CHINA), body);
});

test('a second vote in a race gets 409, for any driver and in any letter case', async () => {
  const installId = randomUUID();
  await postVote(backend, CHINA, {installId});
  for (const again of [{driverId: 'lewis-hamilton'}, {installId: installId.toUpperCase()}]) {
    const {status, body} = await postVote(backend, CHINA, {installId, ...again});
    assert.deepEqual([status, body.code], [409, 'already_voted']);
  }
  assert.deepEqual(await talliesOf(CHINA), {'lando-norris': 1});
  assert.equal((await postVote(backend, JAPAN, {installId})).status, 201);
});

test('a refused vote names its cause, counts nothing and leaves the install its vote', async () => {
  const installId = randomUUID();
  for (const [vote, ...refusal] of [
    [{driverId: NON_STARTER}, 400, 'did_not_race'],
    [{driverId: 'ayrton-senna'}, 400, 'did_not_race'],
    [{driverId: undefined}, 400, 'bad_input'],
    [{driverId: "x'; drop table votes; --"}, 400, 'bad_input'],
    [{installId: 'me'}, 400, 'bad_input'],
    [{eventId: '2026-monaco'}, 403, 'voting_closed'],
    [{eventId: '2026-atlantis'}, 404, 'not_found'],
  ]) {
    const {status, body} = await postVote(backend, CHINA, {installId, ...vote});
    assert.deepEqual([status, body.code], refusal);
  }
  assert.deepEqual(await talliesOf(CHINA), {});
  assert.equal((await postVote(backend, CHINA, {installId})).status, 201);
});

test('200 votes at once from one install count once', async () => {
  const installId = randomUUID();
  const drivers = ['lando-norris', 'lewis-hamilton'];
  const answers = await atOnce(200, index =>
    postVote(backend, CHINA, {installId, driverId: drivers[index % 2]}),
  );
  assert.deepEqual([countOf(answers, 201), countOf(answers, 409)], [1, 199]);
  const counted = drivers[answers.findIndex(({status}) => status === 201) % 2];
  assert.deepEqual(await talliesOf(CHINA), {[counted]: 1});
});

test('200 votes at once from as many installs all count', async () => {
  const answers = await atOnce(200, index => postVote(backend, index % 4 ? CHINA : JAPAN));
  assert.equal(countOf(answers, 201), 200);
  assert.deepEqual(await talliesOf(CHINA), {'lando-norris': 150});
  assert.deepEqual(await talliesOf(JAPAN), {'lando-norris': 50});
});

test('the database itself refuses a second row for an install and event', async () => {
  await postVote(backend, CHINA);
  await assert.rejects(
    backend.db.query('insert into votes select event_id, voter, 44 from votes'),
    /duplicate key/,
  );
});

test('a poll published amid a flood of votes is final at the count it was published with', async () => {
  let counted = 0;
  let publishing;
  await atOnce(20, async () => {
    while ((await postVote(backend, CHINA)).status === 201) {
      if (++counted === 50)
        publishing = backend.operate('poll.close', {eventId: CHINA, publish: true});
    }
  });
  assert.equal((await publishing).votes, counted);
  assert.equal(countVotes(await talliesOf(CHINA)), counted);
});

test("no table holds an installId, and nothing links one install's votes", async () => {
  const installId = randomUUID();
  for (const eventId of [CHINA, JAPAN]) await postVote(backend, eventId, {installId});
  const {query} = backend.db;
  for (const {tablename} of await query(`select * from pg_tables where schemaname = 'public'`)) {
    const text = JSON.stringify(await query(`select * from ${tablename}`)).replaceAll('-', '');
    assert.ok(!text.includes(installId.replaceAll('-', '')), tablename);
  }
  const [first, second] = await query('select * from votes');
  assert.deepEqual(Object.keys(first), ['eventId', 'voter', 'number']);
  assert.notEqual(first.voter, second.voter);
});

test('votes stay with their event when a race is cancelled and later rounds renumber', async () => {
  const installId = randomUUID();
  await postVote(backend, JAPAN, {installId});
  const dataset = seasonWithResults(CHINA, JAPAN);
  const [season] = dataset.seasons;
  season.events = season.events.slice(1).map(event => ({...event, round: event.round - 1}));
  await backend.operate('season.import', dataset);

  assert.equal((await backend.get('/seasons/2026')).events.find(({id}) => id === JAPAN).round, 2);
  assert.deepEqual([await talliesOf(CHINA), await talliesOf(JAPAN)], [{}, {'lando-norris': 1}]);
  assert.equal((await postVote(backend, JAPAN, {installId})).status, 409);
});

test('votes follow a moved race that the feed knew by another name', async () => {
  const info = {
    Meeting: {Name: 'Lombardy Grand Prix', Country: {Name: 'Italy'}},
    Type: 'Race',
    Name: 'Race',
    StartDate: '2026-12-20T15:00:00',
    GmtOffset: '01:00:00',
  };
  await postResult(backend, '2026-lombardy-race', {info});
  const installId = randomUUID();
  assert.equal((await postVote(backend, '2026-lombardy', {installId})).status, 201);

  const dataset = seasonWithResults(CHINA, JAPAN);
  const italy = dataset.seasons[0].events.find(event => event.grandPrixId === 'italy');
  Object.assign(italy, {startDate: '2026-12-18', raceDate: '2026-12-20'});
  await backend.operate('season.import', dataset);

  assert.deepEqual(await talliesOf('2026-italy'), {'lando-norris': 1});
  assert.equal((await postVote(backend, '2026-italy', {installId})).status, 409);
});

test('a vote that got its 2xx survives kill -9', async t => {
  const {store, databaseUrl} = await testStore();
  const serve = async () => {
    const started = await spawnBackend(['serve', '--store', store, '--proxies', '1'], {
      databaseUrl,
    });
    t.after(() => started.stop());
    return started;
  };
  const first = await serve();
  await withOperator({store}, async operate => {
    await operate('season.import', seasonWithResults(CHINA));
    await operate('poll.open', {eventId: CHINA});
  });

  const sent = [];
  const acknowledged = [];
  await atOnce(20, async () => {
    for (;;) {
      const installId = randomUUID();
      sent.push(installId);
      const answer = await postVote(first, CHINA, {installId}).catch(() => null);
      if (answer?.status !== 201) return;
      if (acknowledged.push(installId) === 100) first.stop('SIGKILL');
    }
  });
  assert.ok(acknowledged.length >= 100);
  await first.done;

  const second = await serve();
  const again = ids => atOnce(ids.length, i => postVote(second, CHINA, {installId: ids[i]}));
  assert.equal(countOf(await again(acknowledged), 409), acknowledged.length);
  await again(sent);
  assert.equal(countVotes(await talliesOf(CHINA, second)), sent.length);
});
