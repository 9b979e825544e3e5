import {readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {Refusal} from '../errors.js';
import {openDatabase} from './database.js';
import {lockStore} from './lock.js';
import {settleMeta} from './meta.js';

/**
 * A new database is set up beside its place and then moved in, so that a kill cannot leave half of
 * one. Closing it also frees the half gigabyte that setting up takes.
 */
const ensureEmbedded = async directory => {
  const place = join(directory, 'database');
  if (!(await readdir(directory)).includes('database')) {
    const draft = join(directory, 'database.new');
    await rm(draft, {recursive: true, force: true});
    await (await openDatabase({directory: draft})).close();
    await rename(draft, place);
  }
  return place;
};

/**
 * Opens a store folder under its lock, with the embedded database in it unless `url` names a
 * server. A store is for real data or for the demo, and never changes sides.
 */
export const openStore = async (directory, {url, demo = false} = {}) => {
  const unlock = await lockStore(directory);
  let db;
  const close = async () => {
    await db?.close();
    unlock();
  };
  try {
    db = await openDatabase(
      url ? {url} : {directory: await ensureEmbedded(directory), durable: !demo},
    );
    if ((await settleMeta(db, 'demo', demo)) !== demo) {
      throw new Refusal(
        demo
          ? `The store ${directory} holds real data; give the demo a store of its own`
          : `The store ${directory} is the demo's; give real data a store of its own`,
      );
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {directory, db, demo, close};
};
