import assert from 'node:assert/strict';
import {cpSync, existsSync, readdirSync, statSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {emptyStore, runF1c, scratchFolder} from '../support/backend.js';
import {fileWith} from '../support/feed.js';
import {
  castVote,
  countVotes,
  downloadVideo,
  newVote,
  openVoting,
  publishNoise,
  serve,
} from '../support/raceDay.js';

const assertRefuses = async (args, line, options) =>
  assert.deepEqual(await runF1c(args, options), {code: 1, stdout: '', stderr: `f1c: ${line}\n`});

describe('f1c serve', () => {
  const vote = newVote();
  let backend;
  before(async () => {
    backend = await serve({store: await emptyStore()});
    await openVoting(backend);
    assert.equal(await castVote(backend, vote), 201);
  });
  after(() => backend.stop());

  for (const command of ['serve', 'demo']) {
    test(`a port in use gives ${command} one line, and no store is made`, async () => {
      const {port} = new URL(backend.url);
      const store = join(scratchFolder(), 'new');
      const line = `Port ${port} is in use; choose another with --port`;
      await assertRefuses([command, '--port', port, '--store', store], line);
      assert.ok(!existsSync(store));
    });

    test(`a locked store gives ${command} one line, and its backend goes on`, async () => {
      const line = `The store ${backend.store} is locked: another f1c is using it`;
      await assertRefuses([command, '--port', '0', '--store', backend.store], line);
      assert.equal(await backend.operate('live.check'), null);
    });
  }

  test('a file, or a folder of other files, is not taken for a store', async () => {
    const file = fileWith('Notes', 'notes.txt');
    for (const [store, reason] of [
      [file, 'it is a file'],
      [dirname(file), 'it holds other files'],
    ]) {
      const line = `Cannot use ${store} as a store: ${reason}`;
      await assertRefuses(['serve', '--port', '0', '--store', store], line);
    }
    assert.deepEqual(readdirSync(dirname(file)), ['notes.txt']);
  });

  test('a DATABASE_URL that is no PostgreSQL address is named, and not printed', async () => {
    const args = ['serve', '--port', '0', '--store', scratchFolder()];
    const line = 'DATABASE_URL must begin with postgres:// or postgresql://';
    await assertRefuses(args, line, {databaseUrl: backend.url});
  });

  test('only its owner can read the token, which --server takes from F1C_TOKEN', async () => {
    assert.equal(statSync(join(backend.store, 'backend.json')).mode & 0o777, 0o600);
    const F1C_TOKEN = (await runF1c(['token', 'show', '--store', backend.store])).stdout.trim();
    const args = ['feed', 'resume', '--server', backend.url];
    assert.equal((await runF1c(args, {env: {F1C_TOKEN}})).code, 0);
    await assertRefuses(args, '--server needs the token in F1C_TOKEN', {env: {F1C_TOKEN: ''}});
  });

  test('a kill leaves no lock stuck, and commands say that no backend runs', async () => {
    const {store} = backend;
    await backend.stop('SIGKILL');
    await assertRefuses(
      ['feed', 'pause', '--store', store],
      `No backend is running on the store ${store}`,
    );
    backend = await serve({store});
    assert.equal(await countVotes(backend), 1);
  });

  test('a copy of a stopped store restores votes, media and the token', async () => {
    const video = await publishNoise(backend);
    const token = await backend.operate('token.show');
    assert.equal((await backend.stop()).code, 0);
    const store = scratchFolder();
    cpSync(backend.store, store, {recursive: true});

    backend = await serve({store});
    assert.equal(await castVote(backend, vote), 409);
    assert.ok(video.equals(await downloadVideo(backend)));
    assert.equal(await backend.operate('token.show'), token);
  });
});
