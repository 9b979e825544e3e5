import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {appendFileSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, afterEach, before, beforeEach, describe, test} from 'node:test';
import {
  eventually,
  scratchFolder,
  spawnF1c,
  startTestBackend,
} from '../../../test/support/backend.js';
import {
  connectPhone,
  fileWith,
  linesOf,
  messagesAt,
  recorderPath,
  recordingPath,
  snapshotAfter,
} from '../../../test/support/feed.js';
import {needs} from '../../../test/support/needs.js';
import {importPaths} from '../import/importer.js';
import {deleteRecording} from '../../recordings/deletion.js';

const ID = '2024-china-sq';
const RECORDING = recordingPath('2024-china-sprint-qualifying');

describe('f1c follow', needs('data'), () => {
  let backend, phone, imported, firstHalf, secondHalf;

  const readStored = async () => {
    const {messages, flags, toT} = await backend.get(`/timelines/${ID}`);
    const lists = ['laps', 'stints', 'results'].map(list => backend.get(`/sessions/${ID}/${list}`));
    return {messages, flags, toT, lists: await Promise.all(lists)};
  };
  const sessionNamed = async id => {
    const {events} = await backend.get(`/seasons/${id.slice(0, 4)}`);
    return events.flatMap(event => event.sessions).find(session => session.id === id);
  };
  const followers = [];
  const follow = (...args) => {
    followers.push(spawnF1c(['follow', ...args, '--store', backend.store]));
    return followers.at(-1);
  };
  const pipe = (text, ...args) => {
    const follower = follow('-', ...args);
    follower.child.stdin.end(text);
    return follower.done;
  };
  const untilHalfIsAired = () =>
    eventually(() => phone.packets.at(-1)?.frame.t > firstHalf.at(-1).time - 15_000);
  const assertEndsAsImported = async follower => {
    await eventually(() => phone.packets.at(-1).ended);
    assert.equal(phone.packets.at(-1).frame.phase, 'final');
    assert.equal((await follower.stop()).code, 0);
    assert.deepEqual(await readStored(), imported);
  };

  before(async () => {
    backend = await startTestBackend();
    phone = await connectPhone(backend.url);
    await importPaths([RECORDING], backend);
    imported = await readStored();
    secondHalf = await messagesAt(RECORDING);
    firstHalf = secondHalf.splice(0, 5000);
  });
  beforeEach(async () => {
    await backend.db.transaction(tx => deleteRecording(tx, ID));
    phone.packets.length = 0;
  });
  afterEach(() => Promise.all(followers.splice(0).map(follower => follower.stop('SIGKILL'))));
  after(() => backend.close());

  test('a backlog is stored and not aired, and a half-written line waits', async () => {
    const rest = linesOf(secondHalf);
    const file = fileWith(linesOf(firstHalf) + rest.slice(0, 30));
    const follower = follow(file);
    await untilHalfIsAired();
    assert.ok(phone.packets[0].frame.t > firstHalf.at(-1).time - 15_000);
    assert.equal(phone.packets[0].kind, 'live');
    assert.ok((await backend.get(`/sessions/${ID}/laps`)).length > 100);

    appendFileSync(file, rest.slice(30));
    await assertEndsAsImported(follower);
    assert.doesNotMatch(follower.output.stdout, /skipped/);
  });

  test("the recorder's restart, with a new file and a second snapshot, loses nothing", async () => {
    const file = fileWith(linesOf(firstHalf));
    const follower = follow(file);
    await untilHalfIsAired();
    writeFileSync(file, snapshotAfter(firstHalf) + linesOf(secondHalf));
    await assertEndsAsImported(follower);
  });

  test('a pipe that starts again with no history carries on from what is stored', async () => {
    assert.equal((await pipe(linesOf(firstHalf))).code, 0);
    assert.ok(phone.packets.every(packet => !packet.ended));
    assert.equal((await pipe(linesOf(secondHalf), '--session', ID)).code, 0);
    assert.deepEqual(await readStored(), imported);
  });

  test('following a part of a stored session leaves it whole', async () => {
    await importPaths([RECORDING], backend);
    assert.equal((await pipe(linesOf(secondHalf), '--session', ID)).code, 0);
    assert.deepEqual(await readStored(), imported);
  });

  test('an archive folder is followed as it grows', async () => {
    const folder = scratchFolder();
    const copyLines = wanted => {
      for (const name of readdirSync(RECORDING)) {
        const lines = readFileSync(join(RECORDING, name), 'utf8').trim().split('\n');
        appendFileSync(join(folder, name), `${lines.filter(wanted).join('\n')}\n`);
      }
    };
    follow(folder);
    copyLines(line => line < '00:20:00');
    await eventually(() => phone.packets.length > 0);
    copyLines(line => line >= '00:20:00');
    await eventually(() => phone.packets.at(-1).ended);

    // Its clock was anchored on fewer stamps than the import had.
    const timesOf = laps => laps.map(({endedAt, ...lap}) => lap);
    assert.deepEqual(
      timesOf(await backend.get(`/sessions/${ID}/laps`)),
      timesOf(imported.lists[0]),
    );
  });

  test('a named pipe gives one session after another', async () => {
    const fifo = join(scratchFolder(), 'feed');
    execFileSync('mkfifo', [fifo]);
    const follower = follow(fifo);
    const files = ['fastf1-2026-japan-race-end.txt', 'signalr-2023-monaco-practice-2.txt'];
    await writeFile(fifo, files.map(name => readFileSync(recorderPath(name))).join('\n'));
    assert.match((await follower.done).stdout, /Unreadable lines skipped: 3\n$/);

    const [winner] = await backend.get('/sessions/2026-japan-race/results');
    assert.deepEqual([winner.number, winner.points, winner.provisional], [12, 25, true]);
    assert.equal((await sessionNamed('2026-japan-race')).state, 'finished');
    assert.equal((await sessionNamed('2023-monaco-fp2')).state, 'live');
  });

  test('a feed that never says what it is asks for --session', async () => {
    const {code, stderr} = await pipe(linesOf(secondHalf.slice(0, 100)));
    assert.equal(code, 1);
    assert.match(stderr, /^f1c: Standard input does not say which session it is.*\n$/);
  });

  test('an empty pipe is refused', async () => {
    const {code, stderr} = await pipe('');
    assert.deepEqual([code, stderr], [1, 'f1c: Standard input is empty\n']);
  });

  test('frames go on through a delayed start, which the feed can move or cancel', async () => {
    const id = '2024-china-fp1';
    const opening = firstHalf.slice(
      0,
      firstHalf.findIndex(({topic}) => topic === 'SessionStatus'),
    );
    const {time} = opening.at(-1);
    const info = {...opening[0].data, Key: 1, Name: 'Practice 1'};
    const file = fileWith(linesOf([{...opening[0], data: info}, ...opening.slice(1)]));
    follow(file);
    const say = (topic, data) =>
      appendFileSync(file, linesOf([{topic, data, time: time + 15_000}]));

    say('Heartbeat', {});
    await eventually(() => phone.packets.length >= 5);
    assert.ok(phone.packets.every(({frame}) => frame.phase === 'notStarted'));
    assert.equal((await sessionNamed(id)).state, 'live');

    say('SessionInfo', {StartDate: '2024-04-19T16:30:00'});
    await eventually(async () => (await sessionNamed(id)).startUtc.startsWith('2024-04-19T08:30'));
    say('SessionStatus', {Status: 'Cancelled'});
    await eventually(() => phone.packets.at(-1).ended);
    assert.equal((await sessionNamed(id)).state, 'cancelled');
  });
});
