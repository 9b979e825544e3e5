import {cp, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {lockStore} from '../../server/db/lock.js';
import {fingerprintOf} from '../../server/demo/fingerprint.js';
import {eventually, scratchFolder, spawnBackend} from './backend.js';
import {ROOT} from './needs.js';

const KEPT = join(ROOT, '.cache/demo');
const STORE = join(KEPT, 'store');
const STAMP = join(KEPT, 'sources');

const seedIfStale = async () => {
  const sources = fingerprintOf([join(ROOT, 'core'), join(ROOT, 'server')]);
  if ((await readFile(STAMP, 'utf8').catch(() => null)) === sources) return;
  for (const path of [STAMP, STORE]) await rm(path, {recursive: true, force: true});
  await (await spawnBackend(['demo', '--store', STORE])).stop();
  await writeFile(STAMP, sources);
};

/** A copy of a store with the simulated season, which is seeded once for all test files. */
export const seededDemoStore = async () => {
  const unlock = await eventually(() => lockStore(KEPT), {timeoutMs: 300_000});
  try {
    await seedIfStale();
    const store = scratchFolder();
    await cp(STORE, store, {recursive: true});
    return store;
  } finally {
    unlock();
  }
};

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
