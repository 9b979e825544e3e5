import {closeSync, existsSync, mkdirSync, openSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import locks from 'fs-native-extensions';
import {Refusal} from '../errors.js';

// `isStoreLocked` holds the lock for an instant, so one refusal does not mean that it is taken.
const TRIES = 5;
const RETRY_MS = 20;

const lockFileOf = directory => join(directory, 'f1c.lock');

// What an empty folder may come to hold without anyone keeping files in it.
const LITTER = /^(\.DS_Store|\.gitkeep|lost\+found|.*\.(log|out|err|pid))$/;

const isForeign = directory =>
  !existsSync(lockFileOf(directory)) &&
  !existsSync(join(directory, 'database/PG_VERSION')) &&
  readdirSync(directory).some(name => !LITTER.test(name));

const openLockFile = directory => {
  try {
    mkdirSync(directory, {recursive: true, mode: 0o700});
    if (!isForeign(directory)) return openSync(lockFileOf(directory), 'a');
  } catch (cause) {
    const reason = cause.code === 'EEXIST' ? 'it is a file' : cause.message;
    throw new Refusal(`Cannot use ${directory} as a store: ${reason}`, {cause});
  }
  throw new Refusal(`Cannot use ${directory} as a store: it holds other files`);
};

/** Returns the way to unlock. The system holds the lock, and lets go however the process ends. */
export const lockStore = async directory => {
  const file = openLockFile(directory);
  for (let tries = 0; tries < TRIES; tries++) {
    if (locks.tryLock(file)) return () => closeSync(file);
    await sleep(RETRY_MS);
  }
  closeSync(file);
  throw new Refusal(`The store ${directory} is locked: another f1c is using it`, {
    code: 'store_locked',
  });
};

export const isStoreLocked = directory => {
  if (!existsSync(lockFileOf(directory))) return false;
  const file = openSync(lockFileOf(directory), 'r');
  const free = locks.tryLock(file, {shared: true});
  closeSync(file);
  return !free;
};
