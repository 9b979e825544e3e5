/*
 * Frames as bytes, on the socket and in the database. Each frame is whole, and it and each packet
 * begin with a mark and the format number.
 *
 * To add a field, give it a tag that was never used: older apps skip it, and stored frames read it
 * as absent. Only a change to what a tag means needs a new format number, and a migration.
 */
import Pbf from 'pbf';
import {
  AIRING_KINDS,
  CAR_STATES,
  COMPOUNDS,
  FLAGS,
  PATHS,
  PHASES,
  SEGMENT_COLOURS,
} from './schemas/live.js';
import {
  count,
  json,
  listOf,
  message,
  oneOf,
  scaled,
  seconds,
  shortNames,
  signed,
  table,
  text,
  whole,
  yesNo,
} from './wire.js';

const MARK = 0xf1;
const FORMAT = 2;

const place = scaled(100_000);
const tenths = scaled(10);

const times = listOf(
  (pbf, ms) => pbf.writeVarint(ms ?? 0),
  pbf => pbf.readVarint() || null,
);

const crossings = listOf(
  (pbf, {miniSector, at}, frame) => {
    pbf.writeVarint(miniSector);
    pbf.writeSVarint(Math.round(frame.t - at));
  },
  (pbf, frame) => ({miniSector: pbf.readVarint(), at: frame.t - pbf.readSVarint()}),
);

const heading = message({
  lapMs: [1, whole],
  position: [2, whole],
  toBestMs: [3, signed],
  toCutMs: [4, signed],
});

const cars = table({
  number: [1, whole],
  place: [2, place],
  path: [3, oneOf(PATHS)],
  state: [4, oneOf(CAR_STATES)],
  lap: [5, count],
  miniSector: [6, whole],
  gapToAheadMs: [7, whole],
  gapToLeaderMs: [8, whole],
  lapsDown: [9, count],
  lastLapMs: [10, whole],
  bestLapMs: [11, whole],
  compound: [12, oneOf(COMPOUNDS, null)],
  tyreAge: [13, whole],
  stops: [14, count],
  crossings: [15, crossings],
  onFastLap: [16, yesNo],
  segments: [17, shortNames(SEGMENT_COLOURS)],
  sectorsMs: [18, times],
  heading: [19, heading],
});

const weather = message({
  airC: [1, tenths],
  trackC: [2, tenths],
  windKph: [3, whole],
  windFromDeg: [4, whole],
  rain: [5, yesNo],
});

// `t` comes first, as crossings count from it.
const frame = message({
  t: [1, seconds],
  phase: [2, oneOf(PHASES)],
  flag: [3, oneOf(FLAGS)],
  lap: [4, whole],
  totalLaps: [5, whole],
  part: [6, whole],
  cutoff: [7, whole],
  remainingMs: [8, seconds],
  estimated: [9, yesNo],
  cars: [10, cars],
  weather: [11, weather],
  safetyCarPlace: [12, place],
  ledOut: [13, yesNo],
});

const packetHead = message({
  timelineId: [1, text],
  sessionId: [2, text],
  kind: [3, oneOf(AIRING_KINDS)],
  speed: [4, {...scaled(100), absent: 1}],
  revision: [5, count],
  lagMs: [6, count],
  ended: [7, yesNo],
  sentAt: [8, count],
  ageMs: [9, count],
  news: [10, json],
});

/** Thrown for bytes that are ours, but from a release that this one cannot read. */
export class UnknownFormat extends Error {}

const written = (type, value, size) => {
  const pbf = new Pbf(new Uint8Array(size));
  pbf.buf[pbf.pos++] = MARK;
  pbf.writeVarint(FORMAT);
  type.write(pbf, value);
  return pbf;
};

const read = (type, pbf) => {
  if (pbf.buf[pbf.pos++] !== MARK) throw new Error('These bytes are not a frame');
  const format = pbf.readVarint();
  if (format !== FORMAT) throw new UnknownFormat(`Frame format ${format} is not known`);
  return type.read(pbf);
};

export const isCurrentFrame = bytes => bytes[0] === MARK && bytes[1] === FORMAT;

export const encodeFrame = value => written(frame, value, 1024).finish();

export const decodeFrame = bytes => read(frame, new Pbf(bytes));

/** Frames whose bytes lie end to end, as `GET /timelines/:id/frames` sends them. */
export const decodeFrames = bytes => {
  const pbf = new Pbf(bytes);
  const frames = [];
  while (pbf.pos < pbf.length) frames.push(read(frame, pbf));
  return frames;
};

/**
 * A socket message: an Airing, the backend's time when the frame went out (`sentAt`), how long ago
 * that was (`ageMs`, for a phone that joins late), any `news` of the timeline, then the frame.
 */
export const encodePacket = (head, frameBytes) => {
  const sessionId = head.sessionId === head.timelineId ? null : head.sessionId;
  const pbf = written(packetHead, {...head, sessionId}, 128 + frameBytes.length);
  pbf.writeBytes(frameBytes);
  return pbf.finish();
};

/** Null for the empty message, which says that nothing is on air. */
export const decodePacket = bytes => {
  if (bytes.byteLength === 0) return null;
  const pbf = new Pbf(bytes);
  const head = read(packetHead, pbf);
  const sessionId = head.sessionId ?? head.timelineId;
  return {...head, sessionId, frame: decodeFrame(pbf.readBytes())};
};
