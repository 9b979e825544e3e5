import {closeSync, existsSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import locks from 'fs-native-extensions';
import {Refusal} from '../errors.js';

// `isStoreLocked` holds the lock for an instant, so one refusal does not mean that it is taken.
const TRIES = 5;
const RETRY_MS = 20;

const lockFileOf = directory => join(directory, 'f1c.lock');

/** Returns the way to unlock. The system holds the lock, and lets go however the process ends. */
export const lockStore = async directory => {
  let file;
  try {
    mkdirSync(directory, {recursive: true, mode: 0o700});
    file = openSync(lockFileOf(directory), 'a');
  } catch (cause) {
    throw new Refusal(`Cannot use ${directory} as a store: ${cause.code}`, {cause});
  }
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
