import {mkdir, readdir, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Refusal} from '../errors.js';
import {removeAddress} from './address.js';
import {openDatabase} from './database.js';
import {syncFolder, syncTree} from './disk.js';
import {lockStore} from './lock.js';
import {settleMeta} from './meta.js';

const MAIN = 'database';
const DEMO_REPLAYS = 'database-replays';
const DEMO_MARK = 'demo-store';

/**
 * A new database is set up beside its place and then moved in, so that a kill cannot leave half of
 * one. Closing it also frees the half gigabyte that setting up takes.
 */
const createEmbedded = async (place, durable) => {
  const draft = `${place}.new`;
  await rm(draft, {recursive: true, force: true});
  await mkdir(draft, {mode: 0o700});
  await (await openDatabase({directory: draft})).close();
  if (durable) await syncTree(draft);
  await rename(draft, place);
  if (durable) syncFolder(dirname(place));
};

const wrongSide = (directory, demo) =>
  new Refusal(
    demo
      ? `The store ${directory} holds real data; give the demo a store of its own`
      : `The store ${directory} is the demo's; give real data a store of its own`,
  );

/**
 * Opens a store folder under its lock, with the embedded database in it unless `url` names a
 * server. A store is for real data or for the demo, and never changes sides. A demo that is not
 * `simulated` replays real recordings, and keeps them in a database apart from the simulated one.
 */
export const openStore = async (directory, {url, demo = false, simulated = demo} = {}) => {
  const unlock = await lockStore(directory);
  let db;
  const close = async () => {
    await db?.close();
    await removeAddress(directory);
    unlock();
  };
  try {
    // A killed backend's address would send the token to whatever has its port now.
    await removeAddress(directory);
    const name = demo && !simulated ? DEMO_REPLAYS : MAIN;
    const found = await readdir(directory);
    // A database knows its own side. The mark speaks for one that is not being opened.
    const clashes = found.includes(DEMO_MARK) ? !demo : name !== MAIN && found.includes(MAIN);
    if (clashes) throw wrongSide(directory, demo);
    const embedded = {directory: join(directory, name), durable: !demo};
    if (!url && !found.includes(name)) await createEmbedded(embedded.directory, embedded.durable);
    db = await openDatabase(url ? {url} : embedded);
    if ((await settleMeta(db, 'demo', demo)) !== demo) throw wrongSide(directory, demo);
    if (demo) await writeFile(join(directory, DEMO_MARK), '');
  } catch (error) {
    await close();
    throw error;
  }
  return {directory, db, demo: simulated, close};
};
