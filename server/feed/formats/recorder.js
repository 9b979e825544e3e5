/* What live recorders write: every topic in one stream of lines. */
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {parseUtc} from '../../timing/values.js';
import {createIndentJoiner} from './indented.js';
import {drain, oneByOne, openLines, RESTARTED} from './lines.js';
import {FEED_TOPICS, SPARE_TIMING} from './payloads.js';
import {entriesOfLine, SNAPSHOT} from './recorderLine.js';

const UNDERCUT_LIVE = ['live.jsonl', 'live.txt'];
const UNDERCUT_SNAPSHOT = ['subscribe.json', 'subscribe.txt'];

export const NOT_A_RECORDING = 'not_a_recording';
const FOREIGN = 'is not a timing recording in any known format, as plain UTF-8 text';
export const notARecording = (name, why = FOREIGN) =>
  new Refusal(`${name} ${why}`, {code: NOT_A_RECORDING});

const fileAmong = (folder, names) => names.map(name => join(folder, name)).find(existsSync);

/** The file of messages in a folder that undercut-f1 wrote, or undefined. */
export const undercutFileIn = folder => fileAmong(folder, UNDERCUT_LIVE);

const snapshotLinesFor = path => {
  const file =
    UNDERCUT_LIVE.includes(basename(path)) && fileAmong(dirname(path), UNDERCUT_SNAPSHOT);
  return file ? drain(openLines(file)) : [];
};

/** As `openLines`, but with undercut-f1's snapshot first, and reading on through a restart. */
export const openRecorderLines = (path, options) => {
  const nextLine = openLines(path, options);
  let atStart = !options?.start;
  const next = oneByOne(() => {
    const line = nextLine();
    if (line === null) return null;
    const before = atStart ? snapshotLinesFor(path) : [];
    atStart = line === RESTARTED;
    return atStart ? [] : [...before, line];
  });
  return Object.assign(next, {bookmarkOf: nextLine.bookmarkOf});
};

/**
 * Turns a recorder's lines into messages, still packed. A snapshot has no time of its own, so it
 * waits for the message after it; `flush` gives one that nothing followed.
 */
export const createLineDecoder = (name, onSkip) => {
  const joinIndented = createIndentJoiner();
  const snapshot = new Map();
  const inSnapshot = new Set();
  let hasFullTiming = false;
  let understood = false;
  let foreignLines = 0;

  const releaseSnapshot = time => {
    // SessionInfo goes first, since it says which session the rest belongs to.
    const topics = FEED_TOPICS.filter(topic => snapshot.has(topic));
    const messages = topics.map(topic => ({
      topic,
      data: snapshot.get(topic),
      time,
      snapshot: true,
    }));
    snapshot.clear();
    inSnapshot.clear();
    return messages;
  };

  const flush = () => {
    const time = parseUtc(snapshot.get('Heartbeat')?.Utc);
    return time > 0 ? releaseSnapshot(time) : [];
  };

  const decodeEntry = ([feedTopic, data, utc]) => {
    hasFullTiming ||= feedTopic === 'TimingData';
    const topic = feedTopic === SPARE_TIMING && !hasFullTiming ? 'TimingData' : feedTopic;
    if (!FEED_TOPICS.includes(topic)) return [];
    if (utc === SNAPSHOT) {
      // The recorder has started again, and may now be told of another session.
      const earlier = inSnapshot.has(feedTopic) && snapshot.has('SessionInfo') ? flush() : [];
      inSnapshot.add(feedTopic);
      snapshot.set(topic, data);
      return earlier;
    }
    const time = parseUtc(utc);
    if (time > 0) return [...releaseSnapshot(time), {topic, data, time}];
    onSkip();
    return [];
  };

  const decodeLine = line => {
    try {
      const entries = entriesOfLine(line, onSkip);
      understood = true;
      return entries.flatMap(decodeEntry);
    } catch {
      if (!understood && ++foreignLines >= LIMITS.foreignLines) throw notARecording(name);
      onSkip();
      return [];
    }
  };

  return {
    push: line => joinIndented(line).flatMap(decodeLine),
    flush,
    foreignLines: () => (understood ? 0 : foreignLines),
  };
};
