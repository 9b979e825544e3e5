import {statSync} from 'node:fs';
import {mergeUpdate} from '../../timing/merge.js';
import {
  ARCHIVE_SUFFIX,
  archiveOrigin,
  hasTopic,
  messagesOf,
  timingTopicOf,
} from '../formats/archive.js';
import {drain, unreadable} from '../formats/lines.js';
import {FEED_TOPICS, MERGED_TOPICS, unpackAll} from '../formats/payloads.js';
import {
  createLineDecoder,
  notARecording,
  openRecorderLines,
  undercutFileIn,
} from '../formats/recorder.js';
import {createSessionSplitter, createStrayFilter} from '../formats/sequence.js';
import {messagesFrom} from './messagesFrom.js';

const WITHOUT_CAR_DATA = [...MERGED_TOPICS, 'Position.z'];

/** The path's `fs.Stats`, or a refusal if it cannot be a recording. */
export const statRecording = path => {
  let stats;
  try {
    stats = statSync(path);
  } catch (cause) {
    throw unreadable(path, cause);
  }
  if (path.endsWith(ARCHIVE_SUFFIX)) {
    throw notARecording(path, 'is one topic of a recording; give its folder');
  }
  return stats;
};

/** What is known of the session after one more message. */
export const infoAfter = (info, {topic, data, snapshot}) =>
  topic === 'SessionInfo' ? mergeUpdate(snapshot ? null : info, data) : info;

const recordingOf = (source, {infos, has, skippedLines = 0}) => {
  let skipped = 0;
  const messagesIn = (topics, positions) => ({
    [Symbol.iterator]: () => {
      skipped = 0;
      return messagesFrom(source, {topics, positions, onSkip: () => skipped++});
    },
  });
  return {
    source,
    origin: source.origin,
    info: [...infos].reduce(infoAfter, null),
    hasPositions: has('Position.z'),
    hasCarData: has('CarData.z'),
    messages: messagesIn(FEED_TOPICS),
    withoutCarData: messagesIn(WITHOUT_CAR_DATA),
    withPositionsFrom: positions => messagesIn(WITHOUT_CAR_DATA, positions),
    skipped: () => skippedLines + skipped,
  };
};

const readArchive = folder =>
  recordingOf(
    {folder, origin: archiveOrigin(folder)},
    {infos: messagesOf(folder, 'SessionInfo'), has: topic => hasTopic(folder, topic)},
  );

function* packedMessagesIn(file, onSkip) {
  const decoder = createLineDecoder(file, onSkip);
  const strays = createStrayFilter(onSkip);
  for (const line of drain(openRecorderLines(file))) yield* decoder.push(line).flatMap(strays.push);
  yield* decoder.flush().flatMap(strays.push);
  yield* strays.flush();
}

/** A recorder that starts early gets a snapshot of the session before, which is of no use. */
const worthKeeping = sessions => {
  const isTiming = message => message.topic === 'TimingData';
  const timed = sessions.filter(messages => messages.some(isTiming));
  const running = timed.filter(messages => messages.some(one => isTiming(one) && !one.snapshot));
  return running.length > 0 ? running : timed;
};

// Positions and car data stay packed until they are used: unpacked, they are 20 times the size.
const readRecorderFile = file => {
  let skippedLines = 0;
  const opensSession = createSessionSplitter();
  const sessions = [];
  for (const message of packedMessagesIn(file, () => skippedLines++)) {
    if (opensSession(message)) sessions.push([]);
    sessions.at(-1).push(message);
  }
  if (sessions.length === 0) {
    throw statSync(file).size === 0 ? notARecording(file, 'is empty') : notARecording(file);
  }
  const kept = worthKeeping(sessions);
  if (kept.length === 0) throw notARecording(file, 'holds no timing data');

  return kept.map((packed, index) => {
    const withTopic = topic => packed.filter(message => message.topic === topic);
    return recordingOf(
      {packed, origin: packed[0].time},
      {
        infos: unpackAll(withTopic('SessionInfo'), () => {}),
        has: topic => withTopic(topic).length > 0,
        skippedLines: index === 0 ? skippedLines : 0,
      },
    );
  });
};

export const isRecordingFolder = folder => Boolean(timingTopicOf(folder) ?? undercutFileIn(folder));

/**
 * The sessions in a recording of any format. Each has `info`, which is null if it does not say what
 * it is; `origin`, the instant of offset 0; and `messages`, which can be iterated again and again.
 * `skipped()` counts the corrupt lines, once the messages have been read.
 */
export const readRecordings = async path => {
  const stats = statRecording(path);
  if (stats.isFIFO()) throw notARecording(path, 'is a pipe, which only f1c follow reads');
  if (!stats.isDirectory()) return readRecorderFile(path);
  if (!isRecordingFolder(path)) throw notARecording(path, 'holds no timing data');
  return timingTopicOf(path) ? [readArchive(path)] : readRecorderFile(undercutFileIn(path));
};
