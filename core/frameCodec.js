/*
 * Frames as bytes, on the socket and in the database: unsigned varints in the order written below,
 * with 0 for null and value + 1 otherwise. Each frame is whole and begins with the format number.
 * The tables of field names drive both directions.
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

const FRAME_FORMAT = 1;
const PLACE_STEPS = 100000;
// The grid lies before the line, at a small negative place.
const PLACE_OFFSET = 2;

const whole = {
  write: (pbf, value) => pbf.writeVarint(value == null ? 0 : Math.max(0, Math.round(value)) + 1),
  read: pbf => {
    const value = pbf.readVarint();
    return value === 0 ? null : value - 1;
  },
};
const scaled = (steps, offset = 0) => ({
  write: (pbf, value) => whole.write(pbf, value == null ? null : (value + offset) * steps),
  read: pbf => {
    const value = whole.read(pbf);
    return value === null ? null : (value - offset * steps) / steps;
  },
});
const seconds = {
  write: (pbf, value) => whole.write(pbf, value == null ? null : value / 1000),
  read: pbf => {
    const value = whole.read(pbf);
    return value === null ? null : value * 1000;
  },
};
const oneOf = names => ({
  write: (pbf, value) => pbf.writeVarint(names.indexOf(value) + 1),
  read: pbf => names[pbf.readVarint() - 1] ?? null,
});
const yesNo = {write: (pbf, value) => pbf.writeBoolean(value), read: pbf => pbf.readBoolean()};
const text = {write: (pbf, value) => pbf.writeString(value), read: pbf => pbf.readString()};
const beforeFrame = {
  write: (pbf, at, frame) => pbf.writeSVarint(Math.round(frame.t - at)),
  read: (pbf, frame) => frame.t - pbf.readSVarint(),
};

const listOf = item => ({
  write: (pbf, values, frame) => {
    pbf.writeVarint(values.length);
    for (const value of values) item.write(pbf, value, frame);
  },
  read: (pbf, frame) => {
    const values = [];
    for (let left = pbf.readVarint(); left > 0; left--) values.push(item.read(pbf, frame));
    return values;
  },
});

const record = fields => {
  const names = Object.keys(fields);
  const types = Object.values(fields);
  return {
    write: (pbf, value, frame = value) => {
      for (let i = 0; i < names.length; i++) types[i].write(pbf, value[names[i]], frame);
    },
    read: (pbf, frame) => {
      const value = {};
      for (let i = 0; i < names.length; i++) value[names[i]] = types[i].read(pbf, frame ?? value);
      return value;
    },
  };
};

// Fourteen colours, at two bits each, fill a four-byte varint.
const COLOURS_PER_WORD = 14;
const colours = {
  write: (pbf, values) => {
    pbf.writeVarint(values.length);
    for (let from = 0; from < values.length; from += COLOURS_PER_WORD) {
      let word = 0;
      for (let i = Math.min(values.length, from + COLOURS_PER_WORD) - 1; i >= from; i--) {
        word = word * 4 + SEGMENT_COLOURS.indexOf(values[i]);
      }
      pbf.writeVarint(word);
    }
  },
  read: pbf => {
    const values = [];
    for (let count = pbf.readVarint(), word = 0; values.length < count; word >>= 2) {
      if (values.length % COLOURS_PER_WORD === 0) word = pbf.readVarint();
      values.push(SEGMENT_COLOURS[word & 3]);
    }
    return values;
  },
};

const car = record({
  number: whole,
  place: scaled(PLACE_STEPS, PLACE_OFFSET),
  path: oneOf(PATHS),
  state: oneOf(CAR_STATES),
  lap: whole,
  miniSector: whole,
  gapToAheadMs: whole,
  gapToLeaderMs: whole,
  lapsDown: whole,
  lastLapMs: whole,
  bestLapMs: whole,
  compound: oneOf(COMPOUNDS),
  tyreAge: whole,
  stops: whole,
  onFastLap: yesNo,
  segments: colours,
  crossings: listOf(record({miniSector: whole, at: beforeFrame})),
});

const frameBody = record({
  t: seconds,
  phase: oneOf(PHASES),
  flag: oneOf(FLAGS),
  lap: whole,
  totalLaps: whole,
  part: whole,
  cutoff: whole,
  remainingMs: seconds,
  estimated: yesNo,
  cars: listOf(car),
});

const packetHead = record({
  timelineId: text,
  sessionId: text,
  kind: oneOf(AIRING_KINDS),
  speed: scaled(100),
  revision: whole,
  lagMs: whole,
  ended: yesNo,
  sentAt: whole,
  ageMs: whole,
});

const readFrame = pbf => {
  const format = pbf.readVarint();
  if (format !== FRAME_FORMAT) throw new Error(`Frame format ${format} is not known`);
  return frameBody.read(pbf);
};

export const encodeFrame = frame => {
  const pbf = new Pbf(new Uint8Array(1024));
  pbf.writeVarint(FRAME_FORMAT);
  frameBody.write(pbf, frame);
  return pbf.finish();
};

export const decodeFrame = bytes => readFrame(new Pbf(bytes));

/** Frames whose bytes lie end to end, as `GET /timelines/:id/frames` sends them. */
export const decodeFrames = bytes => {
  const pbf = new Pbf(bytes);
  const frames = [];
  while (pbf.pos < pbf.length) frames.push(readFrame(pbf));
  return frames;
};

/**
 * A socket message: an Airing, the backend's time when the frame went out (`sentAt`), how long ago
 * that was (`ageMs`, for a phone that joins late), then the frame.
 */
export const encodePacket = (head, frameBytes) => {
  const pbf = new Pbf();
  packetHead.write(pbf, head);
  pbf.writeBytes(frameBytes);
  return pbf.finish();
};

/** Null for the empty message, which says that nothing is on air. */
export const decodePacket = bytes => {
  if (bytes.byteLength === 0) return null;
  const pbf = new Pbf(bytes);
  return {...packetHead.read(pbf), frame: decodeFrame(pbf.readBytes())};
};
