import {inflateRawSync} from 'node:zlib';
import {LIMITS} from '../../limits.js';

/** The topics whose messages are updates to a state. The others are samples. */
export const MERGED_TOPICS = [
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
  'PitStopSeries',
  'RaceControlMessages',
  'WeatherData',
  'Heartbeat',
];

/** The feed's topics that we read, in the order in which messages of one instant are given. */
export const FEED_TOPICS = [...MERGED_TOPICS, 'Position.z', 'CarData.z'];
/** The same as `TimingData` but with gaps once a lap, so it serves only where that is absent. */
export const SPARE_TIMING = 'TimingDataF1';

const isContainer = value => typeof value === 'object' && value !== null;

/** Whether it is shallow enough to merge, with only text that PostgreSQL can hold. */
const isSound = (value, levels) => {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (!isContainer(value)) return true;
  if (levels === 0) return false;
  for (const key in value) {
    if (!isSound(value[key], levels - 1)) return false;
  }
  return true;
};

const inflate = base64 => {
  const bytes = Buffer.from(String(base64), 'base64');
  return inflateRawSync(bytes, {maxOutputLength: LIMITS.inflatedBytes}).toString();
};

/** Turns a message as the feed sends it into one for the engine. Throws if it is corrupt. */
export const unpack = message => {
  const {topic} = message;
  const packed = topic.endsWith('.z');
  const data = packed ? JSON.parse(inflate(message.data)) : message.data;
  if (!isContainer(data)) throw new TypeError(`${topic} holds no object`);
  // Only numbers at known depths are taken from positions and car data, so they need no check.
  if (packed) return {...message, topic: topic.slice(0, -2), data};
  if (!isSound(data, LIMITS.feedNesting)) throw new RangeError(`${topic} is too deep or corrupt`);
  return topic === SPARE_TIMING ? {...message, topic: 'TimingData'} : message;
};

/** Unpacks each message, and calls `onSkip` for one that is corrupt. */
export function* unpackAll(messages, onSkip) {
  for (const message of messages) {
    try {
      yield unpack(message);
    } catch {
      onSkip();
    }
  }
}
