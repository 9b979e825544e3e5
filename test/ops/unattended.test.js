import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {emptyStore, eventually, runF1c, scratchFolder} from '../support/backend.js';
import {castVote, countVotes, followRace, newVote, openVoting, serve} from '../support/raceDay.js';

describe('a backend that nobody watches', () => {
  let backend, token;
  const f1c = (...args) => runF1c([...args, '--store', backend.store]);
  const untilReady = status =>
    eventually(async () => (await backend.request('/ready')).status === status);
  const metrics = async () =>
    (await backend.request('/metrics', {headers: {Authorization: `Bearer ${token}`}})).text();
  const untilLogged = pattern =>
    eventually(() =>
      backend.output.stderr
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line))
        .find(({msg}) => pattern.test(msg)),
    );

  before(async () => {
    backend = await serve({store: await emptyStore(), env: {F1C_LIMIT_FEED_SILENCE_MS: '2000'}});
    token = await backend.operate('token.show');
    await openVoting(backend);
  });
  after(() => backend.stop());

  test('is ready, and gives its metrics only for the token', async () => {
    assert.deepEqual(await backend.get('/ready'), {ok: true});
    assert.equal((await backend.request('/metrics')).status, 401);
    const text = await metrics();
    assert.match(text, /^f1c_ready 1$[^]*^f1c_sockets 0$[^]*^f1c_database_up 1$/m);
    assert.match(text, /^f1c_disk_free_bytes \d+$[^]*^process_resident_memory_bytes/m);
  });

  test('is backed up amid votes, and the copy serves all that were counted before', async t => {
    const vote = newVote();
    assert.equal(await castVote(backend, vote), 201);
    const folder = join(scratchFolder(), 'sunday');
    const backingUp = f1c('backup', folder);
    await eventually(async () => (await castVote(backend)) && existsSync(folder), {everyMs: 200});
    assert.equal((await backingUp).code, 0);
    await assert.rejects(backend.operate('store.backup', {to: folder}), /exists already/);

    const restored = await serve({store: folder});
    t.after(() => restored.stop());
    assert.ok((await countVotes(restored)) >= 1);
    assert.equal(await castVote(restored, vote), 409);
    assert.equal(await restored.operate('token.show'), token);
  });

  test('shows everywhere that a recorder has died in mid-race, and that it is back', async t => {
    const follower = followRace(['--store', backend.store]);
    t.after(() => follower.stop());
    const {time} = await untilLogged(/^The feed of 2026-\S+ has started/);
    assert.ok(Math.abs(Date.parse(time) - Date.now()) < 60_000);

    follower.child.stdin.cork();
    await untilReady(503);
    assert.match((await (await backend.request('/ready')).json()).message, /feed \(2026-/);
    assert.equal((await untilLogged(/has stalled/)).level, 'error');
    const text = await metrics();
    assert.match(text, /^f1c_problems{part="feed"} 1$/m);
    for (const name of ['feed_lag_seconds', 'feed_skipped_lines', 'last_frame_age_seconds']) {
      assert.match(text, new RegExp(`^f1c_${name}({.*})? -?\\d`, 'm'));
    }
    const {code, stdout} = await f1c('status');
    assert.equal(code, 1);
    assert.match(stdout, /^Follower +standard input: stalled[^]*^Problem +The feed of/m);

    follower.child.stdin.uncork();
    await untilReady(200);
    await untilLogged(/has resumed/);
  });
});

test('a limit that is misspelt or not a number is refused, and one that is set is listed', async () => {
  const limits = env => runF1c(['limits'], {env});
  assert.match((await limits({F1C_LIMIT_READS: '5'})).stderr, /F1C_LIMIT_READS is not a limit/);
  assert.match((await limits({F1C_LIMIT_CSV_BYTES: '5MB'})).stderr, /must be a whole number/);
  assert.match((await limits({F1C_LIMIT_CSV_BYTES: '5'})).stdout, /^F1C_LIMIT_CSV_BYTES=5$/m);
});
