import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {existsSync, symlinkSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {
  emptyStore,
  eventually,
  runF1c,
  scratchFolder,
  spawnBackend,
} from '../../test/support/backend.js';
import {seededDemoStore, startDemo, untilCarsMove} from '../../test/support/demo.js';
import {DATA, needs} from '../../test/support/needs.js';

const assertRefused = async (args, cause) => {
  const {code, stderr} = await runF1c(args);
  assert.equal(code, 1);
  assert.match(stderr, /^f1c: [^\n]+\n$/);
  assert.match(stderr, cause);
};

const sessionsOf = async ({get}) =>
  (await get('/seasons/2026')).events.flatMap(event => event.sessions);

describe('the simulated demo', () => {
  let demo;
  before(async () => (demo = await startDemo()));
  after(() => demo.stop());

  test('Acceptance 3: 22 cars move in the order of their gaps, badged as a demo', async () => {
    const {cars, sessionId, t} = await untilCarsMove(demo);
    const gaps = cars.map(car => car.gapToLeaderMs);
    assert.equal(cars.filter(car => car.driverId && car.place > 0).length, 22);
    assert.deepEqual(
      gaps,
      gaps.toSorted((a, b) => a - b),
    );
    assert.ok((await demo.get(`/timelines/${sessionId}`)).fromT <= t - 180_000);

    const status = await demo.get('/status');
    assert.equal(status.demo, true);
    assert.deepEqual(status.live, {sessionId: '2026-japan-race', kind: 'live'});
  });

  test('14 sessions are settled, one is live, and nine events are to come', async () => {
    const sessions = await sessionsOf(demo);
    const [live, ...ahead] = sessions.splice(14);
    for (const {id, state, resultSource, recorded, startUtc} of sessions) {
      assert.deepEqual([state, resultSource, recorded], ['finished', 'official', true], id);
      assert.ok(startUtc < live.startUtc, id);
    }
    assert.equal(new Set(sessions.map(session => session.type)).size, 7);
    assert.equal(live.state, 'live');
    assert.ok(ahead.every(session => session.state === 'scheduled'));
    assert.equal(new Set(ahead.map(session => session.eventId)).size, 9);
    assert.deepEqual(await demo.get('/seasons'), [{year: 2026, rounds: 12}]);
  });

  test('the commands that it prints pause and resume its frames', () => {
    const commands = demo.output.stdout.split('\n').filter(line => line.includes(' feed '));
    const answers = commands.map(command => execSync(command, {encoding: 'utf8'}));
    assert.deepEqual(answers, ['Frames paused\n', 'Frames resumed\n']);
  });

  test('a port in use or a locked store is refused in one line', async () => {
    const store = join(scratchFolder(), 'store');
    await assertRefused(['demo', '--store', store, '--port', new URL(demo.url).port], /in use/);
    assert.ok(!existsSync(store));
    await assertRefused(['demo', '--store', demo.store, '--port', '0'], /is locked/);
  });

  test('real data is not let into it', needs('data'), async () => {
    const recording = join(DATA, 'recordings/2025-miami-sprint');
    await assertRefused(['import', recording, '--store', demo.store], /store of its own/);
    assert.equal((await demo.get('/seasons')).length, 1);
  });

  test('a demo seeded afresh gives the same answers', async t => {
    const other = await spawnBackend(['demo', '--store', await emptyStore()]);
    t.after(() => other.stop());
    for (const path of [
      '/seasons/2026/standings',
      '/circuits/suzuka',
      '/sessions/2026-china-sq/results',
      '/sessions/2026-china-race/laps',
      '/sessions/2026-china-race/pit-stops',
      '/sessions/2026-china-sprint/frames',
      '/sessions/2026-japan-q/telemetry/lando-norris/2',
    ]) {
      assert.deepEqual(await other.get(path), await demo.get(path), path);
    }
  });
});

test('a wrong path, or an empty or foreign file, is refused before a store is made', async () => {
  const folder = scratchFolder();
  const store = join(folder, 'store');
  writeFileSync(join(folder, 'empty.txt'), '');
  writeFileSync(join(folder, 'letter.txt'), 'Dear stewards,\n');
  for (const name of ['missing', 'empty.txt', 'letter.txt']) {
    await assertRefused(
      ['demo', join(folder, name), '--store', store, '--port', '0'],
      RegExp(name),
    );
  }
  assert.ok(!existsSync(store));
});

describe('the demo of real data', needs('data'), () => {
  const paths = scratchFolder();
  let store;
  before(async () => {
    store = await seededDemoStore();
    symlinkSync(join(DATA, 'recordings/2026-china-sprint'), join(paths, 'whole'));
    symlinkSync(join(DATA, 'recorder-formats/fastf1-2026-japan-race-end.txt'), join(paths, 'end'));
  });
  const start = async (t, ...args) => {
    const demo = await spawnBackend(['demo', ...args, '--store', store]);
    t.after(() => demo.stop());
    return demo;
  };
  const untilImported = ({output}) => eventually(() => output.stdout.includes('Every recording'));

  test('it replays the sprint from lights out, with nothing simulated in sight', async t => {
    const demo = await start(t, paths);
    const {sessionId, kind, lap, cars} = await untilCarsMove(demo);
    assert.deepEqual([sessionId, kind, lap, cars.length], ['2026-china-sprint', 'replay', 1, 22]);
    assert.equal((await demo.get('/status')).demo, false);
    await untilImported(demo);
    const ids = (await sessionsOf(demo)).map(session => session.id);
    assert.deepEqual(ids, ['2026-china-sprint', '2026-japan-race']);
  });

  test('unchanged paths are not imported again', async t => {
    const demo = await start(t, paths);
    assert.equal((await untilCarsMove(demo)).sessionId, '2026-china-sprint');
    assert.doesNotMatch(demo.output.stdout, /Reading|Imported/);
  });

  test('a recording added to them is', async t => {
    symlinkSync(join(DATA, 'recordings/2025-miami-sprint'), join(paths, 'added'));
    const demo = await start(t, paths);
    await untilImported(demo);
    assert.equal((await demo.get('/sessions/2025-miami-sprint/results')).length, 20);
  });

  test('the same store then shows the simulated season, with nothing real in it', async t => {
    const demo = await start(t);
    const [winner] = await demo.get('/sessions/2026-china-sprint/results');
    assert.equal(winner.laps, 5);
    assert.equal((await demo.get('/seasons')).length, 1);
    assert.equal((await demo.get('/status')).demo, true);
  });

  test('a real store and a demo store do not take each other', async () => {
    const real = await emptyStore();
    await (await spawnBackend(['serve', '--store', real])).stop();
    for (const args of [[], [paths]]) {
      await assertRefused(['demo', ...args, '--store', real, '--port', '0'], /holds real data/);
    }
    await assertRefused(['serve', '--store', store, '--port', '0'], /is the demo's/);
  });
});
