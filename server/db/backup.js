import {existsSync} from 'node:fs';
import {cp, mkdir, rename, rm} from 'node:fs/promises';
import {dirname, isAbsolute, join} from 'node:path';
import {z} from 'zod';
import {parseOrRefuse, Refusal} from '../errors.js';
import {syncFolder, syncTree} from './disk.js';

const Backup = z.object({to: z.string().refine(isAbsolute, 'Must be an absolute path')});

/** Copies the embedded database into a new store folder, which appears whole or not at all. */
const backUp = async ({db, demo}, input) => {
  const {to} = parseOrRefuse(Backup, input);
  if (!db.whileStill) throw new Refusal('The data is in a PostgreSQL server: use pg_dump');
  if (demo) throw new Refusal('The demo makes its store afresh, so it has no backup');
  if (existsSync(to)) throw new Refusal(`${to} exists already; name a new folder`);
  const draft = `${to}.${Date.now()}.part`;
  try {
    await mkdir(draft, {recursive: true, mode: 0o700});
    await db.whileStill(directory => cp(directory, join(draft, 'database'), {recursive: true}));
    await syncTree(draft);
    await rename(draft, to);
    syncFolder(dirname(to));
  } catch (cause) {
    await rm(draft, {recursive: true, force: true}).catch(() => {});
    throw new Refusal(`Cannot back up to ${to}: ${cause.message}`, {cause});
  }
};

export const backupOperations = {'store.backup': backUp};
