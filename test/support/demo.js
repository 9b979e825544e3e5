import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {fingerprintOf} from '../../server/demo/fingerprint.js';
import {eventually, runF1c, scratchFolder, spawnBackend, spawnF1c} from './backend.js';
import {recordingPath} from './feed.js';
import {withKept} from './kept.js';
import {DATA, ROOT} from './needs.js';

// A kept store is made again when the backend's code changes. With F1C_TEST_KEEP_STORES, which
// saves that wait while the backend is being edited, only when its tables do.
const SOURCES = process.env.F1C_TEST_KEEP_STORES ? ['server/db/migrations'] : ['core', 'server'];

/** A copy of a store that `seed(store)` fills once for all test files. */
const copyOfKeptStore = (name, seed) =>
  withKept(name, {
    stamp: fingerprintOf(SOURCES.map(path => join(ROOT, path))),
    make: seed,
    use: async kept => {
      const store = scratchFolder();
      await cp(kept, store, {recursive: true});
      return store;
    },
  });

/** A store with the simulated season. */
export const seededDemoStore = () =>
  copyOfKeptStore('demo', async store => (await spawnBackend(['demo', '--store', store])).stop());

const importedStore = () =>
  copyOfKeptStore('imported', async store => {
    const {code, stderr} = await runF1c(['import', DATA, '--store', store]);
    if (code !== 0) throw new Error(stderr);
  });

/** Resolves with a frame of GET /live in which the leader is further on than in the one before. */
export const untilCarsMove = async ({get}) => {
  let before;
  return eventually(async () => {
    const frame = await get('/live');
    const place = frame.cars[0]?.place ?? undefined;
    const moved = place > before;
    before = place;
    return moved && frame;
  });
};

/** A running `f1c demo` with its race on air: `{url, get, request, store, output, stop}`. */
export const startDemo = async () => {
  const store = await seededDemoStore();
  const demo = await spawnBackend(['demo', '--store', store]);
  await untilCarsMove(demo);
  return {...demo, store};
};

/**
 * A running `f1c serve` with F1DB and every real recording imported, and nothing on air. It is as
 * `startDemo`'s, with `replay(name, {from, speed})`, which resolves with the `f1c replay` process
 * once its first frame is on air. A test that uses it `needs('data')`.
 */
export const startWithRealData = async () => {
  const store = await importedStore();
  const backend = await spawnBackend(['serve', '--store', store]);
  const onAir = async () => (await backend.get('/live')).timelineId;

  const replay = async (name, {from = '00:00:00', speed = 1} = {}) => {
    const before = await onAir();
    const options = ['--from', from, '--speed', String(speed), '--store', store];
    const run = spawnF1c(['replay', recordingPath(name), ...options]);
    await eventually(async () => run.child.exitCode || (await onAir()) !== before);
    if (run.child.exitCode) throw new Error((await run.done).stderr);
    return run;
  };
  return {...backend, store, replay};
};
