/* The timing archive's layout: a file for each topic, whose lines are an offset and then JSON. */
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {parseDuration} from '../../../core/times.js';
import {startUtcOf} from '../../season/sessionStart.js';
import {parseUtc} from '../../timing/values.js';
import {createStrayFilter} from './sequence.js';
import {drain, oneByOne, openLines, RESTARTED} from './lines.js';
import {FEED_TOPICS, SPARE_TIMING, unpack} from './payloads.js';

export const ARCHIVE_SUFFIX = '.jsonStream';

const OFFSET = /^\d+:\d\d:\d\d\.\d{3}/;
// Best first. Race control gives whole seconds, and the heartbeat runs up to 2 s ahead.
const CLOCK_TOPICS = [
  'Position.z',
  'CarData.z',
  'SessionData',
  'ExtrapolatedClock',
  'RaceControlMessages',
  'Heartbeat',
];
const STAMP = /"(?:Utc|Timestamp)":"([^"]+)"/g;
const CLOCK_SAMPLES = 40;

const fileOf = (folder, topic) => join(folder, topic + ARCHIVE_SUFFIX);

export const hasTopic = (folder, topic) =>
  statSync(fileOf(folder, topic), {throwIfNoEntry: false})?.size > 0;

const openTopic = (folder, topic, options) => {
  const {origin = 0, from = -Infinity, to = Infinity, growing, onSkip = () => {}} = options;
  if (!growing && !hasTopic(folder, topic)) return () => null;
  const nextLine = openLines(fileOf(folder, topic), {growing});
  const strays = createStrayFilter(onSkip);

  return oneByOne(() => {
    const line = nextLine();
    if (line === RESTARTED) return [line];
    if (line === null) return strays.isHolding() ? strays.flush() : null;
    try {
      const offset = OFFSET.exec(line)[0];
      const time = origin + parseDuration(offset);
      if (time < from || time > to) return [];
      return strays.push(unpack({topic, data: JSON.parse(line.slice(offset.length)), time}));
    } catch {
      onSkip();
      return [];
    }
  });
};

export const messagesOf = (folder, topic) => drain(openTopic(folder, topic, {}));

/** A stamp is no later than its line, so a high one is right; the highest may be a corrupt one. */
const originFromStamps = (folder, topic) => {
  const origins = [];
  for (const {data, time: offset} of messagesOf(folder, topic)) {
    // The line at offset 0 is the state so far, with stamps from before the recording.
    if (!offset) continue;
    const stamp = parseUtc([...JSON.stringify(data).matchAll(STAMP)].at(-1)?.[1]);
    if (stamp > 0) origins.push(stamp - offset);
    if (origins.length === CLOCK_SAMPLES) break;
  }
  return origins.sort((a, b) => a - b)[Math.floor(0.9 * (origins.length - 1))];
};

/** With no stamp anywhere, the session is taken to have begun on time. */
const originFromSchedule = folder => {
  const [info] = messagesOf(folder, 'SessionInfo');
  const start = Date.parse(startUtcOf(info?.data));
  const statuses = [...messagesOf(folder, 'SessionStatus')];
  return start - (statuses.find(({data}) => data?.Status === 'Started')?.time ?? 0) || 0;
};

/** The instant of offset 0, in epoch milliseconds. */
export const archiveOrigin = folder => {
  for (const topic of CLOCK_TOPICS) {
    const origin = originFromStamps(folder, topic);
    if (origin !== undefined) return origin;
  }
  return originFromSchedule(folder);
};

/** The topic that holds the timing, or undefined while there is none. */
export const timingTopicOf = folder =>
  ['TimingData', SPARE_TIMING].find(topic => hasTopic(folder, topic));

/** Given in place of a message that is later than was asked for. */
export const TOO_EARLY = Symbol('too early');

/**
 * Returns `next(until)`, which gives the earliest unread message of the `topics`, null when there is
 * none for now, TOO_EARLY if it is after `until`, or RESTARTED when a file has begun again.
 */
export const openArchive = (folder, {topics = FEED_TOPICS, ...options}) => {
  const timing = timingTopicOf(folder);
  const readers = topics.map(topic => ({
    next: openTopic(folder, topic === 'TimingData' ? timing : topic, options),
    message: null,
  }));
  let heads = [];

  return (until = Infinity) => {
    // A topic that has run dry is looked at again only when all have, or are made to wait.
    if (heads.length === 0) heads = readers.filter(head => (head.message ??= head.next()));
    let first = heads[0];
    for (const head of heads) {
      if (head.message === RESTARTED) return RESTARTED;
      if (head.message.time < first.message.time) first = head;
    }
    if (!first) return null;
    const {message} = first;
    if (message.time > until) {
      heads = [];
      return TOO_EARLY;
    }
    first.message = first.next();
    if (!first.message) heads.splice(heads.indexOf(first), 1);
    return message;
  };
};
