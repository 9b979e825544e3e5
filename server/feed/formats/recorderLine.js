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

const entriesOfText = text => {
  const record = text.startsWith('[') ? parsePythonLiteral(text) : JSON.parse(text);
  return entriesOfRecord(record).map(withParsedPayload);
};

const isEscaped = (line, index) => {
  let first = index;
  while (line[first - 1] === '\\') first--;
  return (index - first) % 2 === 1;
};

/** Where the bracket opens that the line's last character closes, or -1. */
const lastRecordStart = line => {
  let depth = 0;
  let quote = null;
  for (let index = line.length - 1; index >= 0; index--) {
    const char = line[index];
    if (quote) quote = char === quote && !isEscaped(line, index) ? null : quote;
    else if (char === '"' || char === "'") quote = char;
    else if (char === ']' || char === '}') depth++;
    else if ((char === '[' || char === '{') && --depth === 0) return index;
  }
  return -1;
};

/**
 * Throws if the line is corrupt or is from no known recorder. A recorder that was killed in
 * mid-line goes on there when it is back: its new record is read, and `onCut` told of the old.
 */
export const entriesOfLine = (line, onCut) => {
  if (!/^[[{]/.test(line)) throw new SyntaxError('Not a record of the feed');
  try {
    return entriesOfText(line);
  } catch (error) {
    const start = lastRecordStart(line);
    const entries = start > 0 ? entriesOfText(line.slice(start)) : [];
    if (entries.length === 0) throw error;
    onCut?.();
    return entries;
  }
};
