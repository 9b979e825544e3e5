import {closeSync, fsyncSync, openSync} from 'node:fs';
import {open, readdir} from 'node:fs/promises';
import {join} from 'node:path';

const SYNCS_AT_ONCE = 32;

const syncFile = async path => {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
};

/** Puts the names in a folder on the disk, which syncing its files does not do. */
export const syncFolder = path => {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const folder = openSync(path, 'r');
  try {
    fsyncSync(folder);
  } finally {
    closeSync(folder);
  }
};

/** Puts a folder and all that it holds on the disk. */
export const syncTree = async root => {
  const entries = await readdir(root, {recursive: true, withFileTypes: true});
  const pathsOf = isWanted =>
    entries.filter(isWanted).map(each => join(each.parentPath, each.name));
  const files = pathsOf(each => each.isFile());
  while (files.length > 0) await Promise.all(files.splice(0, SYNCS_AT_ONCE).map(syncFile));
  for (const folder of [root, ...pathsOf(each => each.isDirectory())]) syncFolder(folder);
};
