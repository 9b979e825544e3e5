/* What one line from a live recorder holds, as entries of `[topic, payload, utc]`. */
import {FEED_TOPICS} from './payloads.js';
import {parsePythonLiteral} from './pythonLiteral.js';

/** In place of an entry's time when it is part of a snapshot, as FastF1 writes it. */
export const SNAPSHOT = '';

const CORE_INVOCATION = 1;
const CLASSIC_ENVELOPE = ['C', 'G', 'I', 'S'];

const snapshotOf = topics => Object.entries(topics).map(entry => [...entry, SNAPSHOT]);

// FastF1's snapshot holds JSON text. Base64, the only other text that comes, never begins so.
const withParsedPayload = ([topic, payload, utc]) => {
  if (typeof topic !== 'string') throw new TypeError('An entry has no topic');
  const isJsonText = typeof payload === 'string' && /^["{]/.test(payload);
  return [topic, isJsonText ? JSON.parse(payload) : payload, utc];
};

const entriesOfRecord = record => {
  if (Array.isArray(record)) return [record];
  // undercut-f1
  if (record.A) return [record.A];
  if (record.Type) return [[record.Type, record.Json, record.DateTime]];
  if (record.json) return [[record.type, record.json, record.dateTime]];
  // Classic SignalR
  if (record.R) return snapshotOf(record.R);
  if (record.M) return record.M.map(call => call.A);
  if (Object.keys(record).every(key => CLASSIC_ENVELOPE.includes(key))) return [];
  // SignalR Core, whose other types are pings and the answer to subscribing
  if (record.type === CORE_INVOCATION) return [record.arguments];
  if (Number.isInteger(record.type)) return snapshotOf(record.result ?? {});
  // The bare snapshot with which undercut-f1 and f1-dash begin
  if (FEED_TOPICS.some(topic => topic in record)) return snapshotOf(record);
  throw new TypeError('Not a record of the feed');
};

/** Throws if the line is corrupt or is from no known recorder. */
export const entriesOfLine = line => {
  if (!/^[[{]/.test(line)) throw new SyntaxError('Not a record of the feed');
  const record = line.startsWith('[') ? parsePythonLiteral(line) : JSON.parse(line);
  return entriesOfRecord(record).map(withParsedPayload);
};
