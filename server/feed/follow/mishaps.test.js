import assert from 'node:assert/strict';
import {appendFileSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, afterEach, before, describe, test} from 'node:test';
import {
  eventually,
  runF1c,
  scratchFolder,
  spawnF1c,
  startTestBackend,
  testStore,
} from '../../../test/support/backend.js';
import {
  fileWith,
  linesOf,
  messagesAt,
  recorderPath,
  recordingPath,
  snapshotAfter,
} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {importPaths} from '../import/importer.js';

const ID = '2024-china-sq';
const ARCHIVE = recordingPath('2024-china-sprint-qualifying');
const JAPAN = recorderPath('fastf1-2026-japan-race-end.txt');
const SAO_PAULO = recorderPath('fastf1-2025-sao-paulo-sprint-joined-late.txt');

const followers = [];
const follow = ({store}, ...args) => {
  const follower = spawnF1c(['follow', ...args, '--store', store]);
  followers.push(follower);
  return {...follower, says: text => eventually(() => follower.output.stdout.includes(text))};
};
afterEach(() => Promise.all(followers.splice(0).map(follower => follower.stop('SIGKILL'))));

describe('f1c follow, after a mishap', needs('data'), () => {
  let backend, messages, holed, whole;
  const f1c = (...args) => runF1c([...args, '--store', backend.store]);
  const forget = id => backend.operate('recording.delete', {id});
  const years = async () => (await backend.get('/seasons')).map(({year}) => year);
  const readStored = async () => {
    const {revision, trackRevision, ...timeline} = await backend.get(`/timelines/${ID}`);
    const lists = ['laps', 'stints', 'pit-stops', 'results'];
    return [
      timeline,
      ...(await Promise.all(lists.map(list => backend.get(`/sessions/${ID}/${list}`)))),
    ];
  };

  before(async () => {
    backend = await startTestBackend();
    messages = await messagesAt(ARCHIVE);
    holed =
      linesOf(messages.slice(0, 3000)) +
      snapshotAfter(messages.slice(0, 3400)) +
      linesOf(messages.slice(3400));
    await importPaths([ARCHIVE], backend);
    whole = await readStored();
    await forget(ID);
  });
  after(() => backend.close());

  test('a feed with a hole never replaces the archive, however it comes again', async () => {
    const file = fileWith(holed);
    const running = follow(backend, file);
    await running.says('finished');
    assert.notDeepEqual(await readStored(), whole);
    await importPaths([ARCHIVE], backend);

    const late = {Messages: {999: {Utc: '2024-04-19T08:20:00', Message: 'LATE WORD'}}};
    const time = messages.findLast(({data}) => data.Status === 'Finalised').time + 60_000;
    const lateLines = linesOf([{topic: 'RaceControlMessages', data: late, time}]);
    appendFileSync(file, lateLines);
    await running.says('an imported recording');
    await running.stop();
    assert.deepEqual(await readStored(), whole);

    await follow(backend, file).says('finished');
    assert.deepEqual(await readStored(), whole);

    const {recordings} = await importPaths([file], backend);
    assert.equal(recordings[0].stored, false);
    assert.deepEqual(await readStored(), whole);
    await forget(ID);
  });

  test('a restart passes over the sessions that it has left behind', async () => {
    const file = fileWith(`${readFileSync(JAPAN)}\n${linesOf(messages.slice(0, 500))}`);
    const first = follow(backend, file, '--session', '2026-japan-race');
    await first.says(`${ID}: on air`);
    await first.stop('SIGKILL');
    await forget('2026-japan-race');

    const second = follow(backend, file, '--session', '2026-japan-race');
    await second.says(`${ID}: on air`);
    await second.stop();
    assert.deepEqual(await years(), [2024]);

    writeFileSync(file, `\n${readFileSync(file)}`.replaceAll('2026-03-29T', '2026-03-28T'));
    await follow(backend, file).says('2026-japan-race: finished');
  });

  test('deleting a recording takes its result, poll and event with it', async () => {
    await forget(ID);
    assert.equal((await backend.get('/polls')).length, 1);
    const {stdout} = await f1c('recording', 'delete', '2026-Japan-race');
    assert.match(stdout, /^Deleted the recording of 2026-japan-race, .*result.*poll/);
    assert.deepEqual([await backend.get('/polls'), await years()], [[], []]);
    assert.equal((await backend.request('/timelines/2026-japan-race')).status, 404);
    assert.match((await f1c('recording', 'delete', ID)).stderr, /No recording of 2024-china-sq/);
  });

  test('a NUL in an id is bad input', async () => {
    for (const name of ['result.show', 'circuit.show', 'recording.delete']) {
      await assert.rejects(backend.operate(name, {id: 'a\0'}), {status: 400});
    }
  });

  for (const [id, cause] of [
    ['2026-sao-paulo-race', /is from 2025-11-08, but 2026-sao-paulo-race is in 2026/],
    ['2025-sao-paulo-race', /holds 2025-sao-paulo-sprint, not 2025-sao-paulo-race/],
  ]) {
    test(`a sprint followed as ${id} is refused, and leaves nothing`, async () => {
      const {code, stderr} = await follow(backend, SAO_PAULO, '--session', id).done;
      assert.equal(code, 1);
      assert.match(stderr, cause);
      assert.deepEqual([await backend.get('/polls'), await years()], [[], []]);
    });
  }
});

test(
  'f1c follow waits for the backend and its file, and says how it is',
  needs('data'),
  async t => {
    const place = await testStore();
    const file = join(scratchFolder(), 'feed.txt');
    const [follower, stopped] = [follow(place, file), follow(place, file)];
    await Promise.all([follower, stopped].map(each => each.says('trying until it answers')));
    assert.equal((await stopped.stop()).code, 0);

    const backend = await startTestBackend(place);
    t.after(backend.close);
    const reportWith = state =>
      eventually(() => backend.context.followers.list().find(each => each.state === state));
    await follower.says(`Waiting for ${file}`);
    assert.equal((await reportWith('waiting')).silentMs, null);

    const messages = (await messagesAt(ARCHIVE)).slice(0, 500);
    writeFileSync(file, `{"cut\n${linesOf(messages)}`);
    const {sessionId, skipped, lagMs} = await reportWith('on air');
    assert.deepEqual([sessionId, skipped], [ID, 1]);
    assert.ok(Math.abs(Date.now() - messages.at(-1).time - lagMs) < 120_000);
    await eventually(() => backend.context.followers.list()[0].silentMs > 2000);
    await follower.stop();
    await reportWith('stopped');
  },
);
