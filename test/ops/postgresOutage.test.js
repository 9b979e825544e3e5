import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {openDatabase} from '../../server/db/database.js';
import {markChanged} from '../../server/db/meta.js';
import {emptyPostgres, eventually, runF1c, scratchFolder} from '../support/backend.js';
import {untilCarsMove} from '../support/demo.js';
import {connectPhone} from '../support/feed.js';
import {needs, postgresProgram} from '../support/needs.js';
import {startCluster} from '../support/postgres.js';
import {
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

/** A way to a database whose open connections can be made to swallow all that they are sent. */
const startRelay = async url => {
  const streams = [];
  const relay = createServer(near => {
    const far = connect(new URL(url).port, '127.0.0.1');
    near.pipe(far).pipe(near);
    streams.push(near);
    for (const end of [near, far]) end.unref().on('error', () => near.destroy());
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: Object.assign(new URL(url), {port: relay.address().port}).href,
    fallSilent: () => streams.forEach(near => near.unpipe().resume()),
  };
};

describe('PostgreSQL goes away during a race', needs('postgres'), () => {
  const vote = newVote();
  let cluster, databaseUrl, feeding, other, follower;
  let phones = [];
  before(async () => {
    cluster = await startCluster();
    databaseUrl = await emptyPostgres(cluster.url);
    [feeding, other] = await Promise.all([serve({databaseUrl}), serve({databaseUrl})]);
    await openVoting(feeding);
    assert.equal(await castVote(other, vote), 201);
    follower = followRace(['--store', feeding.store]);
    await untilCarsMove(other);
    phones = await Promise.all([feeding.url, other.url].map(url => connectPhone(url)));
  });
  after(() => Promise.all([follower, feeding, other].map(each => each?.stop('SIGKILL'))));

  test('while it is down, a vote gets 503 and the status is still served', async () => {
    await feeding.operate('poll.open', {eventId: vote.eventId});
    await cluster.crash();
    assert.equal(await castVote(other), 503);
    assert.deepEqual(await (await other.request('/episodes')).json(), {
      code: 'database_unavailable',
      message: 'The database is not answering',
    });
    assert.equal((await feeding.get('/status')).live.kind, 'live');
  });

  test('phones on the backend with the feed keep getting frames', async () => {
    const before = phones[0].packets.length;
    await eventually(() => phones[0].packets.length >= before + 4);
  });

  test('a backend that starts meanwhile says so in one line, without the password', async () => {
    const args = ['serve', '--port', '0', '--store', scratchFolder()];
    const {code, stderr} = await runF1c(args, {databaseUrl});
    assert.equal(code, 1);
    assert.match(stderr, /^f1c: Cannot reach the database: .*ECONNREFUSED.*\n$/);
    assert.ok(!stderr.includes(new URL(databaseUrl).password));
  });

  test('once it is back, all phones get frames, and no vote is lost or doubled', async () => {
    await cluster.start();
    await Promise.all(phones.map(untilFramesResume));
    assert.equal(await castVote(feeding, vote), 409);
    assert.equal(await castVote(other), 201);
    assert.equal(await countVotes(feeding), 2);
    await eventually(() => /Lost the database[^]*The database is back/.test(other.output.stderr));
  });

  test('after an orderly restart too, and every second of the race is stored', async () => {
    await cluster.restart();
    await Promise.all(phones.map(untilFramesResume));
    const {sessionId, frame} = phones[1].packets.at(-1);
    assert.equal((await follower.stop()).code, 0);
    const from = phones[0].packets[0].frame.t;
    const stored = await other.get(`/sessions/${sessionId}/frames?from=${from}&to=${frame.t}`);
    assert.equal(stored.length, (frame.t - from) / 1000 + 1);
  });

  test('a change announced while a backend could not listen is not missed', async t => {
    const [admin, db] = await Promise.all(
      [cluster.url, databaseUrl].map(url => openDatabase({url})),
    );
    t.after(() => Promise.all([admin.close(), db.close()]));
    const name = new URL(databaseUrl).pathname.slice(1);
    const {revision} = await other.get('/status');
    assert.equal((await other.get('/polls'))[0].state, 'open');

    await db.transaction(async tx => {
      await admin.query(`alter database ${name} allow_connections false`);
      await tx.query(
        `select pg_terminate_backend(pid, 30000) from pg_stat_activity
         where datname = current_database() and pid <> pg_backend_pid()`,
      );
      await tx.query('update polls set published = true');
      await markChanged(tx);
    });
    await admin.query(`alter database ${name} allow_connections true`);
    await eventually(async () => (await other.get('/status')).revision > revision, {
      timeoutMs: 30_000,
    });
    assert.equal((await other.get('/polls'))[0].state, 'published');
  });

  test('a connection that falls silent is given up, and the next notice gets through', async t => {
    const relay = await startRelay(databaseUrl);
    const [sender, hearer] = await Promise.all(
      [relay.url, databaseUrl].map(url => openDatabase({url})),
    );
    t.after(() => Promise.all([sender.close(), hearer.close()]));
    const heard = [];
    hearer.listen('test', word => heard.push(word));
    await sender.notify('test', 'before');
    relay.fallSilent();
    await assert.rejects(sender.notify('test', 'lost'), {status: 503});
    await sender.notify('test', 'after');
    await eventually(() => heard.length === 2);
    assert.deepEqual(heard, ['before', 'after']);
  });

  test('a dump taken while serving restores votes, media and the token', async t => {
    await feeding.operate('poll.open', {eventId: vote.eventId});
    const video = await publishNoise(feeding);
    const [dump, copyUrl] = [join(scratchFolder(), 'f1c.dump'), await emptyPostgres(cluster.url)];
    execFileSync(postgresProgram('pg_dump'), ['--format=custom', '--file', dump, databaseUrl]);
    execFileSync(postgresProgram('pg_restore'), ['--no-owner', '--dbname', copyUrl, dump]);

    const restored = await serve({databaseUrl: copyUrl});
    t.after(() => restored.stop());
    assert.equal(await countVotes(restored), 2);
    assert.equal(await castVote(restored, vote), 409);
    assert.ok(video.equals(await downloadVideo(restored)));
    assert.equal(await restored.operate('token.show'), await other.operate('token.show'));
  });

  test('a backend still stops cleanly while it is down', async () => {
    await cluster.crash();
    assert.equal(await castVote(other), 503);
    assert.equal((await other.stop()).code, 0);
  });
});
