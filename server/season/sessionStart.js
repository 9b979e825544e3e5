/* When the feed's SessionInfo says that a session starts. Threads that only read files load no more. */
import {parseDuration} from '../../core/times.js';

export const textOf = value => (typeof value === 'string' && value.trim()) || null;

/** A day that is not on the calendar parses as one in the next month, and so reads back otherwise. */
const localStartOf = info => {
  const local = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d)?/.exec(textOf(info?.StartDate))?.[0];
  return local && new Date(`${local}Z`).toJSON()?.startsWith(local) ? local : null;
};

/** The session's date at the circuit, or null. */
export const localDateOf = info => localStartOf(info)?.slice(0, 10) ?? null;

/** The scheduled start as an instant, or null. The feed gives local time and its offset. */
export const startUtcOf = info => {
  const offset = textOf(info?.GmtOffset) ?? '';
  const offsetMs = parseDuration(offset.replace(/^[+-]/, ''));
  if (!localStartOf(info) || offsetMs === null) return null;
  const sign = offset.startsWith('-') ? -1 : 1;
  return new Date(Date.parse(`${localStartOf(info)}Z`) - sign * offsetMs).toISOString();
};
