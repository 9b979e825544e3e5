/* The backend runs on a small tmpfs that only it has, and that goes with it. */
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {withOperator} from '../../server/cli/operator.js';
import {freeBytesAt} from '../../server/db/room.js';
import {emptyStore, eventually, F1C, runF1c, scratchFolder} from '../support/backend.js';
import {connectPhone} from '../support/feed.js';
import {needs} from '../support/needs.js';
import {
  castVote,
  followRace,
  openVoting,
  publishNoise,
  serve,
  untilFramesResume,
} from '../support/raceDay.js';

const MB = 2 ** 20;
const ON_TMPFS =
  'mount -t tmpfs -o size=200m none "$1" && cp -a "$2"/. "$1" && shift 2 && exec "$@"';

/** The command that runs `program` with an empty store on a tmpfs at `store`. */
const onTmpfs = async (store, program) => [
  ...['unshare', '-rm', 'sh', '-c', ON_TMPFS, 'sh', store, await emptyStore()],
  ...program,
];

describe('a backend whose disk fills up', needs('mounts'), () => {
  let backend, disk, phone;
  const filler = () => join(disk, 'filler');
  const makeRoom = () => rmSync(filler(), {force: true});
  const leaveFree = bytes => {
    makeRoom();
    writeFileSync(filler(), Buffer.alloc(freeBytesAt(disk) - bytes));
  };

  before(async () => {
    const store = scratchFolder();
    backend = await serve({store, program: await onTmpfs(store, F1C)});
    disk = `/proc/${backend.child.pid}/root${store}`;
    process.env.F1C_TOKEN = JSON.parse(readFileSync(join(disk, 'backend.json'))).token;
    backend.operate = (...call) => withOperator({server: backend.url}, operate => operate(...call));
    phone = await connectPhone(backend.url);
    await openVoting(backend);
  });
  after(() => backend.stop('SIGKILL'));

  test('refuses what does not fit, keeps the frames flowing, and stores them later', async t => {
    leaveFree(15 * MB);
    const follower = followRace(['--server', backend.url]);
    t.after(() => follower.stop());
    await untilFramesResume(phone);
    const ready = await backend.request('/ready');
    assert.deepEqual([ready.status, (await ready.json()).message], [503, 'Not well: disk']);
    await assert.rejects(publishNoise(backend, randomBytes(20 * MB)), /disk is full \(\d+ MB free/);

    leaveFree(2 * MB);
    await eventually(() => /disk is full/.test(follower.output.stdout));
    await untilFramesResume(phone);
    const {timelineId, frame} = phone.packets.at(-1);
    const storedUntil = async () => (await backend.get(`/timelines/${timelineId}`)).toT;
    assert.ok((await storedUntil()) < frame.t);
    assert.equal(await castVote(backend), 507);

    makeRoom();
    await eventually(async () => (await storedUntil()) >= frame.t);
    assert.equal(await castVote(backend), 201);
    assert.match(backend.output.stderr, /disk has only/);
  });

  test('stops on SIGTERM with no room at all', async () => {
    leaveFree(0);
    phone.close();
    assert.equal((await backend.stop()).code, 0);
  });
});

// A statement too short for the check on room to stop it, as when the disk fills during a write.
const OVERFLOW = `
  import {rmSync, writeFileSync} from 'node:fs';
  import {freeBytesAt} from '${new URL('../../server/db/room.js', import.meta.url)}';
  import {openDatabase} from '${new URL('../../server/db/database.js', import.meta.url)}';
  const db = await openDatabase({directory: process.argv[2] + '/database', durable: true});
  await db.query("insert into meta values ('kept', '1')");
  writeFileSync(process.argv[2] + '/filler', Buffer.alloc(freeBytesAt(process.argv[2]) - 2 ** 20));
  const bulk = 'create table bulk as select md5(n::text) from generate_series(1, 999999) n';
  for (const sql of [bulk, 'select 1']) console.log((await db.query(sql).catch(e => e)).code);
  rmSync(process.argv[2] + '/filler');
  console.log((await db.query("select value from meta where key = 'kept'"))[0].value);
  await db.close();`;

test('a database whose write fails recovers once there is room', needs('mounts'), async () => {
  const [store, script] = [scratchFolder(), join(scratchFolder(), 'overflow.mjs')];
  writeFileSync(script, OVERFLOW);
  const program = await onTmpfs(store, [...F1C.slice(0, -1), script]);
  const {stdout, stderr} = await runF1c([store], {program});
  assert.equal(stdout, 'disk_full\ndisk_full\n1\n', stderr);
});
