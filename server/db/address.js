/* A running backend leaves its `{url, token}` in its store, for the operator's commands. */
import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

const fileOf = store => join(store, 'backend.json');

export const writeAddress = (store, address) =>
  writeFile(fileOf(store), JSON.stringify(address), {mode: 0o600});

/** Null when there is none, or while it is being written. */
export const readAddress = store =>
  readFile(fileOf(store), 'utf8')
    .then(JSON.parse)
    .catch(() => null);

export const removeAddress = store => rm(fileOf(store), {force: true});
