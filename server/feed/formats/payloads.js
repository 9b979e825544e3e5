import {inflateRawSync} from 'node:zlib';
import {LIMITS} from '../../limits.js';

const MERGED_TOPICS = [
  'SessionInfo',
  'DriverList',
  'SessionData',
  'SessionStatus',
  'ExtrapolatedClock',
  'TrackStatus',
  'LapCount',
  'TimingData',
  'TimingAppData',
  'PitLaneTimeCollection',
  'RaceControlMessages',
  'Heartbeat',
];

/** The feed's topics that we read, in the order in which messages of one instant are given. */
export const FEED_TOPICS = [...MERGED_TOPICS, 'Position.z', 'CarData.z'];
/** The same as `TimingData` but with gaps once a lap, so it serves only where that is absent. */
export const SPARE_TIMING = 'TimingDataF1';

export const isContainer = value => typeof value === 'object' && value !== null;

const isDeeperThan = (value, levels) => {
  if (levels === 0) return true;
  for (const key in value) {
    if (isContainer(value[key]) && isDeeperThan(value[key], levels - 1)) return true;
  }
  return false;
};

const inflate = base64 =>
  inflateRawSync(Buffer.from(base64, 'base64'), {maxOutputLength: LIMITS.inflatedBytes}).toString();

/** Epoch milliseconds, or NaN. Race control leaves the zone out, and means UTC. */
export const parseUtc = text =>
  typeof text === 'string' && /^\d{4}-\d\d-\d\dT/.test(text)
    ? Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`)
    : NaN;

/** A message from a topic's payload as the feed sends it. Throws if it is corrupt or past a limit. */
export const messageOf = (feedTopic, payload, time) => {
  const packed = feedTopic.endsWith('.z');
  const data = packed && typeof payload === 'string' ? JSON.parse(inflate(payload)) : payload;
  if (!isContainer(data)) throw new TypeError(`${feedTopic} holds no object`);
  if (packed) return {topic: feedTopic.slice(0, -2), data, time};
  // Only these topics are merged, which goes as deep as the data does.
  if (isDeeperThan(data, LIMITS.feedNesting)) throw new RangeError(`${feedTopic} is too deep`);
  return {topic: feedTopic === SPARE_TIMING ? 'TimingData' : feedTopic, data, time};
};
