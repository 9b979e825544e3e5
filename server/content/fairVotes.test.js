import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {pollOf, postResult, postVote, seasonWithResults} from '../../test/support/content.js';
import {postJson} from '../../test/support/raceDay.js';
import {deletePoll} from './polls.js';
import {forgetVoteSources} from './votes.js';

const CHINA = '2026-china';
const FLOODER = '192.0.2.1';

let backend;
const countedOf = async (count, addressOf) => {
  const vote = (_, index) => postVote(backend, CHINA, {from: addressOf(index)});
  const answers = await Promise.all(Array.from({length: count}, vote));
  return answers.filter(({status}) => status === 201).length;
};
const warnings = () => backend.context.health.describe().warnings.map(({part}) => part);

before(async () => {
  backend = await startTestBackend({proxies: 1});
  await backend.operate('season.import', seasonWithResults(CHINA));
});
after(() => backend.close());
beforeEach(async () => {
  await backend.db.transaction(tx => deletePoll(tx, CHINA));
  await backend.operate('poll.open', {eventId: CHINA});
});

test('one address adds 50 votes, also across a restart, and keeps its other requests', async () => {
  const installId = randomUUID();
  await postVote(backend, CHINA, {from: FLOODER, installId});
  assert.equal(await countedOf(70, () => FLOODER), 49);

  const {store, databaseUrl} = backend;
  await backend.close();
  backend = await startTestBackend({store, databaseUrl, proxies: 1});
  const fan = {installId: randomUUID()};
  const {status, body} = await postVote(backend, CHINA, {...fan, from: FLOODER});
  assert.deepEqual([status, body.code], [429, 'too_many_votes']);
  assert.equal((await postVote(backend, CHINA, {from: FLOODER, installId})).status, 409);
  assert.equal((await postVote(backend, CHINA, fan)).status, 201);

  const headers = {'X-Forwarded-For': FLOODER};
  assert.equal((await backend.request('/polls', {headers})).status, 200);
  const registering = postJson(backend, '/push/register', {installId, token: 'a'}, headers);
  assert.equal((await registering).status, 204);
  assert.ok(!warnings().includes('proxies'));
});

test('in a large poll, one address adds 5% of it', async () => {
  await backend.db.query('insert into tallies values ($1, 44, 1900)', [CHINA]);
  assert.equal(await countedOf(120, () => FLOODER), 100);
});

test('all the networks of an IPv6 /48 are one address', async () => {
  assert.equal(await countedOf(60, index => `2001:db8:ffff:${index}00::1`), 50);
});

test('the operator is warned when the address is that of a proxy which was not counted', async () => {
  await postVote(backend, CHINA, {from: `${FLOODER}, 10.0.0.2`});
  assert.ok(warnings().includes('proxies'));
});

test('the counts by source hold 16 bits of an address, and go when the poll has closed', async () => {
  const sources = () =>
    forgetVoteSources(backend.db).then(() => backend.db.query('table vote_sources'));
  await postVote(backend, CHINA, {from: FLOODER});
  const [{source, ...rest}] = await sources();
  assert.ok(source < 2 ** 16);
  assert.deepEqual(rest, {eventId: CHINA, votes: 1});
  await backend.operate('poll.close', {eventId: CHINA});
  assert.deepEqual(await sources(), []);
});

test('a void poll is hidden and takes no votes, until the operator opens it afresh', async () => {
  const installId = randomUUID();
  const {body: first} = await postVote(backend, CHINA, {installId});
  assert.deepEqual(await backend.operate('poll.void', {eventId: CHINA}), {votes: 1});
  await postResult(backend, `${CHINA}-race`);
  assert.equal(await pollOf(backend, CHINA), undefined);
  assert.equal((await postVote(backend, CHINA)).status, 403);

  await backend.operate('poll.open', {eventId: CHINA});
  const {body: second} = await postVote(backend, CHINA, {installId});
  assert.deepEqual(second.tallies, {'lando-norris': 1});
  assert.notEqual(second.opensAt, first.opensAt);
});
