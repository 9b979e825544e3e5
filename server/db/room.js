/* PostgreSQL cannot go on once a write fails, so writes are refused while there is still room. */
import {statfsSync} from 'node:fs';
import {Refusal} from '../errors.js';

const MB = 1024 * 1024;
// For commits, checkpoints, and whatever else writes to this disk meanwhile.
const RESERVE_BYTES = 8 * MB;
// What is stored goes to the write-ahead log, the table and its indexes.
const DISK_BYTES_PER_BYTE = 3;
const WRITES = /\b(insert into|delete from|update \w+\s+set|vacuum)\b/;

export const freeBytesAt = path => {
  const {bavail, bsize} = statfsSync(path);
  return bavail * bsize;
};

export const inMb = bytes => `${Math.round(bytes / MB)} MB`;

export const diskFull = (detail, cause) =>
  new Refusal(`The database's disk is full (${detail}); make room, and nothing needs a restart`, {
    code: 'disk_full',
    status: 507,
    cause,
  });

export const requireRoom = (path, bytes = 0) => {
  const [free, needed] = [freeBytesAt(path), RESERVE_BYTES + bytes];
  if (free < needed) throw diskFull(`${inMb(free)} free, and at least ${inMb(needed)} needed`);
};

export const requireRoomForStatement = (path, sql, params = []) => {
  if (!WRITES.test(sql)) return;
  const bytes = params.reduce((sum, param) => sum + (param?.length ?? 0), 0);
  requireRoom(path, bytes * DISK_BYTES_PER_BYTE);
};
