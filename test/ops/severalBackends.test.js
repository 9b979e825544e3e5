import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {openDatabase} from '../../server/db/database.js';
import {emptyPostgres, eventually, runF1c} from '../support/backend.js';
import {untilCarsMove} from '../support/demo.js';
import {connectPhone} from '../support/feed.js';
import {needs, ROOT} from '../support/needs.js';
import {startCluster} from '../support/postgres.js';
import {
  airFrame,
  castVote,
  countVotes,
  downloadVideo,
  followRace,
  newVote,
  openVoting,
  publishNoise,
  serve,
  untilFramesResume,
} from '../support/raceDay.js';

describe('two backends on one PostgreSQL', needs('postgres'), () => {
  let cluster, databaseUrl, first, second, follower;
  before(async () => {
    cluster = await startCluster();
    databaseUrl = await emptyPostgres(cluster.url);
    [first, second] = await Promise.all([serve({databaseUrl}), serve({databaseUrl})]);
  });
  after(() => Promise.all([follower, first, second].map(each => each?.stop('SIGKILL'))));

  test('eight that open an empty database together apply each migration once', async t => {
    const url = await emptyPostgres(cluster.url);
    const opened = await Promise.all(Array.from({length: 8}, () => openDatabase({url})));
    t.after(() => Promise.all(opened.map(db => db.close())));
    assert.deepEqual(
      (await opened[0].query('select name from migrations order by name')).map(row => row.name),
      readdirSync(join(ROOT, 'server/db/migrations')),
    );
  });

  test('what one imports, the other serves in place of its cached answer', async () => {
    const {revision} = await second.get('/status');
    assert.deepEqual(await second.get('/seasons'), []);
    await openVoting(first);
    await eventually(async () => (await second.get('/status')).revision > revision);
    assert.equal((await second.get('/seasons'))[0].year, 2026);
  });

  test('an episode published through one plays from the other', async () => {
    const video = await publishNoise(first);
    assert.ok(video.equals(await downloadVideo(second)));
    const part = await downloadVideo(second, {Range: 'bytes=131000-131099'});
    assert.deepEqual(part, video.subarray(131_000, 131_100));
  });

  test('a vote sent to both at once counts once', async () => {
    const votes = Array.from({length: 20}, newVote);
    const castOnBoth = vote => Promise.all([castVote(first, vote), castVote(second, vote)]);
    for (const statuses of await Promise.all(votes.map(castOnBoth))) {
      assert.deepEqual(statuses.sort(), [201, 409]);
    }
    assert.equal(await countVotes(second), votes.length);
  });

  test('one address has 50 votes between them', async () => {
    const casting = Array.from({length: 60}, (_, index) => castVote(index % 2 ? first : second));
    assert.equal((await Promise.all(casting)).filter(status => status === 201).length, 30);
    await first.operate('poll.void', {eventId: newVote().eventId});
    await first.operate('poll.open', {eventId: newVote().eventId});
  });

  test('they share a token, and rotating it on one replaces it on both', async () => {
    const old = await first.operate('token.show');
    assert.equal(await second.operate('token.show'), old);
    const fresh = await first.operate('token.rotate');
    const resume = F1C_TOKEN =>
      runF1c(['feed', 'resume', '--server', second.url], {env: {F1C_TOKEN}});
    await eventually(async () => (await resume(fresh)).code === 0);
    assert.match((await resume(old)).stderr, /token is missing or wrong/);
    assert.equal(await second.operate('token.show'), fresh);
  });

  test('frames cross over while every query of the sender waits for a lock', async t => {
    const phone = await connectPhone(second.url);
    const db = await openDatabase({url: databaseUrl});
    t.after(() => Promise.all([phone.close(), db.close()]));
    const writes = [];
    await db.transaction(async tx => {
      await tx.query('lock table sessions');
      for (let i = 0; i < 12; i++) writes.push(first.operate('poll.open', newVote()));
      const waiting = () => tx.query('select 1 from pg_locks where not granted');
      await eventually(async () => (await waiting()).length >= 10);
      await airFrame(first);
      await eventually(() => phone.packets.length === 1);
    });
    await Promise.all(writes);
  });

  test('one takes the feed, and phones on both get the same frames', async t => {
    follower = followRace(['--store', first.store]);
    assert.equal((await untilCarsMove(second)).cars.length, 22);
    const phones = await Promise.all([first.url, second.url].map(url => connectPhone(url)));
    t.after(() => phones.forEach(phone => phone.close()));
    const since = Date.now();
    const framesOf = ({packets}) =>
      packets.filter(each => each.sentAt > since).map(each => each.frame);
    await eventually(() => phones.every(phone => framesOf(phone).length >= 3));
    const [onFirst, onSecond] = phones.map(phone => framesOf(phone).slice(0, 3));
    assert.deepEqual(onSecond, onFirst);

    const {sessionId} = phones[1].packets.at(-1);
    const stored = () => second.get(`/sessions/${sessionId}/frames?from=${onFirst[0].t}`);
    await eventually(async () => (await stored())[0].t === onFirst[0].t);
  });

  test('killing the other does not disturb the one with the feed', async t => {
    const phone = await connectPhone(first.url);
    t.after(phone.close);
    await second.stop('SIGKILL');
    await untilFramesResume(phone);

    second = await serve({databaseUrl, store: second.store});
    const returning = await connectPhone(second.url);
    t.after(returning.close);
    await untilFramesResume(returning);
  });

  test("when the one with the feed is killed and comes back, the other's phones go on", async t => {
    const phone = await connectPhone(second.url);
    t.after(phone.close);
    await first.stop('SIGKILL');
    assert.equal(await castVote(second), 201);
    first = await serve({databaseUrl, store: first.store});
    await untilFramesResume(phone);
    assert.equal(await countVotes(first), 1);
  });
});
