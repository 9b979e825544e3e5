/* A feed as it is being written, as an async iterable of messages. */
import {constants, existsSync, openSync, readdirSync} from 'node:fs';
import {Socket} from 'node:net';
import {addAbortSignal} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  ARCHIVE_SUFFIX,
  archiveOrigin,
  openArchive,
  timingTopicOf,
  TOO_EARLY,
} from '../formats/archive.js';
import {createLineSplitter, drain, RESTARTED} from '../formats/lines.js';
import {unpackAll} from '../formats/payloads.js';
import {
  createLineDecoder,
  notARecording,
  openRecorderLines,
  undercutFileIn,
} from '../formats/recorder.js';
import {isRecordingFolder, statRecording} from './readRecordings.js';
import {LATEST_MS} from '../formats/sequence.js';

// Files are polled, since change notices do not cross network mounts or containers.
const POLL_MS = 50;
const CATCH_UP_MS = 2000;
// A living feed sends a heartbeat within this. A snapshot with none after it may still be the result.
const LONE_SNAPSHOT_MS = 20_000;
// A recorder may log a few lines before its first record.
const MOST_GREETING_LINES = 10;

// Read as a file, a named pipe blocks a thread, and the process cannot stop until it is written to.
const openNamedPipe = path =>
  new Socket({fd: openSync(path, constants.O_RDONLY | constants.O_NONBLOCK), writable: false});

async function* pipeMessages(stream, {name, onSkip, signal}) {
  addAbortSignal(signal, stream);
  const splitter = createLineSplitter();
  const decoder = createLineDecoder(name, onSkip);
  let isEmpty = true;
  for await (const bytes of stream) {
    isEmpty = false;
    yield* unpackAll(splitter.push(bytes).flatMap(decoder.push), onSkip);
  }
  yield* unpackAll([...splitter.flush().flatMap(decoder.push), ...decoder.flush()], onSkip);
  if (isEmpty) throw notARecording(name, 'is empty');
  if (decoder.foreignLines() > 0) throw notARecording(name);
}

/** Each message has a `bookmark`, of the end of the last line before its own that gave any. */
async function* fileMessages(file, {start, onSkip, signal}) {
  const nextLine = openRecorderLines(file, {growing: true, start});
  const decoder = createLineDecoder(file, onSkip);
  let [bookmark, readAt] = [null, performance.now()];
  while (!signal.aborted) {
    for (const line of drain(nextLine)) {
      const messages = decoder.push(line);
      for (const message of unpackAll(messages, onSkip)) yield {...message, bookmark};
      if (messages.length > 0) bookmark = nextLine.bookmarkOf(line);
      readAt = performance.now();
    }
    if (decoder.foreignLines() > MOST_GREETING_LINES) throw notARecording(file);
    if (performance.now() - readAt > LONE_SNAPSHOT_MS) yield* unpackAll(decoder.flush(), onSkip);
    await sleep(POLL_MS);
  }
}

/**
 * Until a file begins again. Topics are written one file after another, so when one runs ahead of
 * real time the others get a moment to catch up. What still comes late is taken as happening now.
 */
async function* archiveMessages(folder, {onSkip, signal}) {
  const next = openArchive(folder, {origin: archiveOrigin(folder), growing: true, onSkip});
  let [clock, heardAt, until] = [-Infinity, 0, -Infinity];
  while (!signal.aborted) {
    const message = next(until);
    if (message === RESTARTED) return;
    if (message === TOO_EARLY) {
      await sleep(CATCH_UP_MS);
      until = Infinity;
    } else if (message) {
      [clock, heardAt] = [Math.max(clock, message.time), performance.now()];
      yield message.time < clock - LATEST_MS ? {...message, time: clock} : message;
    } else {
      await sleep(POLL_MS);
      until = clock + performance.now() - heardAt + LATEST_MS;
    }
  }
}

async function* folderMessages(folder, options) {
  // An archive's new files may hold another session, with another origin.
  while (!options.signal.aborted) {
    const file = undercutFileIn(folder);
    if (file) yield* fileMessages(file, options);
    else if (timingTopicOf(folder)) yield* archiveMessages(folder, options);
    else await sleep(POLL_MS);
  }
}

const mayBecomeRecording = folder => {
  const names = readdirSync(folder).filter(name => !name.startsWith('.'));
  const isEarlyFile = name => name.endsWith(ARCHIVE_SUFFIX) || name.startsWith('subscribe.');
  return names.length === 0 || names.some(isEarlyFile) || isRecordingFolder(folder);
};

export const untilItExists = async (path, {signal, onWait}) => {
  if (!existsSync(path)) onWait();
  while (!existsSync(path)) await sleep(POLL_MS, null, {signal});
};

/**
 * The messages in a file, a folder, a named pipe or (for `-`) standard input, from the start
 * (in a file, from the offset `start`) and then as they come.
 * Only a pipe ends by itself; `signal` ends the others.
 */
export const growingMessages = (path, options) => {
  if (path === '-') return pipeMessages(process.stdin, options);
  const stats = statRecording(path);
  if (stats.isFIFO()) return pipeMessages(openNamedPipe(path), options);
  if (!stats.isDirectory()) return fileMessages(path, options);
  if (!mayBecomeRecording(path)) throw notARecording(path, 'is not the folder of one recording');
  return folderMessages(path, options);
};
