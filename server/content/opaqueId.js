import {createHash} from 'node:crypto';

const LENGTH = 20;

/** A short id that follows from its parts (text or bytes) and does not show them. */
export const opaqueId = (...parts) =>
  parts
    .reduce((digest, part) => digest.update(part).update('\0'), createHash('sha256'))
    .digest('hex')
    .slice(0, LENGTH);
