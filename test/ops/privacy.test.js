import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {before, describe, test} from 'node:test';
import {openDatabase} from '../../server/db/database.js';
import {needs, postgresProgram} from '../support/needs.js';
import {startCluster} from '../support/postgres.js';
import {newVote, openVoting, postJson, serve} from '../support/raceDay.js';

const ADDRESS = '203.0.113.77';
const PHONE_MODEL = 'PhoneModel/1.0';

describe('what a phone leaves behind', needs('postgres'), () => {
  const vote = newVote();
  const {installId} = vote;
  let backend, cluster;

  const assertAnonymous = text => {
    for (const mark of [ADDRESS, PHONE_MODEL, installId, installId.replaceAll('-', '')]) {
      assert.ok(!text.includes(mark), mark);
    }
  };

  before(async () => {
    cluster = await startCluster();
    const db = await openDatabase({url: cluster.url});
    await db.query(`alter database postgres set log_statement = 'all'`);
    backend = await serve({databaseUrl: cluster.url, args: ['--proxies', '1']});
    const headers = {'X-Forwarded-For': ADDRESS, 'User-Agent': PHONE_MODEL};
    const post = async (path, body) => (await postJson(backend, path, body, headers)).status;
    try {
      await openVoting(backend);
      assert.equal(await post('/votes', vote), 201);
      assert.equal(await post('/votes', vote), 409);
      assert.equal(await post('/votes', `{"installId": ${installId}`), 400);
      assert.equal(await post(`/votes/${installId}`, {}), 404);
      assert.equal(await post('/push/register', {installId, token: 'a-push-token'}), 204);
      await db.query('alter table push_registrations add check (false) not valid');
      assert.equal(await post(`/push/register?${installId}`, {installId, token: 'another'}), 500);
    } finally {
      await Promise.all([backend.stop(), db.close()]);
    }
  });

  test("nothing in the backend's log, even when a request fails", () => {
    const {stdout, stderr} = backend.output;
    assert.match(stdout, /^Serving [^\n]*\n$/);
    assert.match(stderr, /check constraint.*POST \/push\/register failed/);
    assertAnonymous(stderr);
  });

  test('nothing in the database but its push token and keyed hashes', () => {
    const dump = execFileSync(postgresProgram('pg_dump'), [cluster.url], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    assert.match(dump, /\ta-push-token\t/);
    assertAnonymous(dump);
  });

  test('nothing in the log of a database that logs every statement', () => {
    const log = readFileSync(cluster.log, 'utf8');
    assert.match(log, /a-push-token/);
    assertAnonymous(log);
  });

  test('nothing in the store folder', () => {
    assert.deepEqual(readdirSync(backend.store), ['f1c.lock']);
    assert.equal(readFileSync(join(backend.store, 'f1c.lock'), 'utf8'), '');
  });
});
