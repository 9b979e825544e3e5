import {statSync} from 'node:fs';
import {mergeUpdate} from '../timing/merge.js';
import {
  ARCHIVE_SUFFIX,
  archiveOrigin,
  messagesOf,
  openArchive,
  timingTopicOf,
} from './formats/archive.js';
import {drain, unreadable} from './formats/lines.js';
import {unpackAll} from './formats/payloads.js';
import {
  createLineDecoder,
  notARecording,
  openRecorderLines,
  undercutFileIn,
} from './formats/recorder.js';
import {createOrderer, createSessionSplitter, createStrayFilter} from './sequence.js';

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

/** `read` gives the messages afresh. The count of skips is whole once they were read. */
const recordingOf = ({infos, read, skippedLines = 0, ...facts}) => {
  let skipped = 0;
  function* ordered(leftOut) {
    skipped = 0;
    const inOrder = createOrderer();
    for (const each of read({leftOut, onSkip: () => skipped++})) {
      const message = inOrder(each);
      if (message) yield message;
    }
  }
  return {
    ...facts,
    info: [...infos].reduce(infoAfter, null),
    messages: {
      [Symbol.iterator]: ordered,
      // Learning the track needs no car data, which takes the longest to unpack.
      withoutCarData: {[Symbol.iterator]: () => ordered('CarData.z')},
    },
    skipped: () => skippedLines + skipped,
  };
};

const readArchive = folder => {
  const origin = archiveOrigin(folder);
  return recordingOf({
    origin,
    hasPositions: !messagesOf(folder, 'Position.z').next().done,
    infos: messagesOf(folder, 'SessionInfo'),
    read: options => drain(openArchive(folder, {origin, ...options})),
  });
};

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

  return kept.map((packed, index) =>
    recordingOf({
      origin: packed[0].time,
      hasPositions: packed.some(message => message.topic === 'Position.z'),
      infos: unpackAll(
        packed.filter(message => message.topic === 'SessionInfo'),
        () => {},
      ),
      read: ({leftOut, onSkip}) =>
        unpackAll(
          packed.filter(({topic}) => topic !== leftOut),
          onSkip,
        ),
      skippedLines: index === 0 ? skippedLines : 0,
    }),
  );
};

export const isRecordingFolder = folder => Boolean(timingTopicOf(folder) ?? undercutFileIn(folder));

/**
 * The sessions in a recording of any format, each `{info, messages, origin, hasPositions, skipped()}`.
 * `info` is null if it does not say what it is, `messages` can be iterated again and again, and
 * `origin` is the instant of offset 0.
 */
export const readRecordings = async path => {
  if (!statRecording(path).isDirectory()) return readRecorderFile(path);
  if (!isRecordingFolder(path)) throw notARecording(path, 'holds no timing data');
  return timingTopicOf(path) ? [readArchive(path)] : readRecorderFile(undercutFileIn(path));
};

/** The first session in a recording. */
export const readRecording = async path => (await readRecordings(path))[0];
