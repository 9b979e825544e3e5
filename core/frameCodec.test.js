import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  decodeFrame,
  decodeFrames,
  decodePacket,
  encodeFrame,
  encodePacket,
  UnknownFormat,
} from './frameCodec.js';
import {
  AIRING_KINDS,
  CAR_STATES,
  COMPOUNDS,
  FLAGS,
  Frame,
  PATHS,
  PHASES,
  SEGMENT_COLOURS,
} from './schemas/live.js';

const check = (...parts) => fc.assert(fc.property(...parts), {seed: 2026});
const plain = fields => fc.record(fields).map(value => ({...value}));
const oneOf = names => fc.constantFrom(...names);

const ms = fc.option(fc.nat(86_400_000));
const count = fc.nat(999);
const gap = fc.option(fc.integer({min: -99_999, max: 99_999}));
const degrees = fc.option(fc.integer({min: -99, max: 700}).map(tenths => tenths / 10));
const place = fc.option(fc.integer({min: -200_000, max: 20_000_000}).map(steps => steps / 100_000));
const epochMs = fc.integer({min: 0, max: Date.UTC(2100, 0)});

const car = plain({
  number: count,
  place,
  path: oneOf(PATHS),
  state: oneOf(CAR_STATES),
  lap: count,
  miniSector: fc.option(count),
  gapToAheadMs: ms,
  gapToLeaderMs: ms,
  lapsDown: count,
  lastLapMs: ms,
  bestLapMs: ms,
  compound: fc.option(oneOf(COMPOUNDS)),
  tyreAge: fc.option(count),
  stops: count,
  onFastLap: fc.boolean(),
  segments: fc.array(oneOf(SEGMENT_COLOURS), {maxLength: 60, size: 'max'}),
  crossings: fc.array(plain({miniSector: count, at: epochMs})),
  sectorsMs: fc.array(fc.option(fc.integer({min: 1, max: 999_999})), {maxLength: 3}),
  heading: fc.option(
    plain({lapMs: fc.nat(999_999), position: fc.option(count), toBestMs: gap, toCutMs: gap}),
  ),
});

const frame = plain({
  t: epochMs.map(t => t - (t % 1000)),
  phase: oneOf(PHASES),
  flag: oneOf(FLAGS),
  lap: fc.option(count),
  totalLaps: fc.option(count),
  part: fc.option(count),
  cutoff: fc.option(count),
  remainingMs: fc.option(fc.nat(86_400).map(seconds => seconds * 1000)),
  estimated: fc.boolean(),
  cars: fc.array(car),
  weather: fc.option(
    plain({
      airC: degrees,
      trackC: degrees,
      windKph: fc.option(count),
      windFromDeg: fc.option(count),
      rain: fc.boolean(),
    }),
  ),
  safetyCarPlace: place,
  ledOut: fc.boolean(),
});

test('any frame is decoded as it was, with every field of the schema', () => {
  check(frame, sent => assert.deepEqual(Frame.parse(decodeFrame(encodeFrame(sent))), sent));
});

test('a place is kept to a hundred-thousandth of a lap', () => {
  check(frame, car, fc.double({min: -2, max: 200, noNaN: true}), (head, row, exact) => {
    const {cars} = decodeFrame(encodeFrame({...head, cars: [{...row, place: exact}]}));
    assert.ok(Math.abs(cars[0].place - exact) <= 0.51e-5);
  });
});

test('frames laid end to end are decoded in turn', () => {
  check(fc.array(frame, {maxLength: 4}), sent => {
    assert.deepEqual(decodeFrames(Buffer.concat(sent.map(encodeFrame))), sent);
  });
});

test('any packet is decoded as it was, from the ArrayBuffer that a socket gives', () => {
  const head = plain({
    timelineId: fc.string(),
    sessionId: fc.string(),
    kind: oneOf(AIRING_KINDS),
    speed: fc.integer({min: 1, max: 100_000}).map(hundredths => hundredths / 100),
    revision: fc.nat(),
    lagMs: fc.nat(),
    ended: fc.boolean(),
    sentAt: epochMs,
    ageMs: fc.nat(),
    news: fc.option(fc.array(plain({text: fc.string({unit: 'grapheme'})}))),
  });
  check(head, frame, (airing, sent) => {
    const {buffer} = Uint8Array.from(encodePacket(airing, encodeFrame(sent)));
    assert.deepEqual(decodePacket(buffer), {...airing, frame: sent});
  });
});

test('the empty packet says that nothing is on air', () => {
  assert.equal(decodePacket(new ArrayBuffer(0)), null);
});

test('a frame or packet of a later format is told from bytes that are not ours', () => {
  const page = Buffer.from('<html>Sign in to the Wi-Fi</html>');
  for (const decode of [decodeFrame, decodeFrames, decodePacket]) {
    assert.throws(() => decode(Uint8Array.of(0xf1, 3, 0)), UnknownFormat);
    assert.throws(
      () => decode(page),
      error => !(error instanceof UnknownFormat),
    );
  }
});

test('a frame that was cut short is refused', () => {
  check(frame, fc.nat(), (sent, cut) => {
    const bytes = encodeFrame(sent);
    assert.throws(() => decodeFrames(bytes.slice(0, 1 + (cut % (bytes.length - 1)))));
  });
});

test('a frame stored in format 2 opens whole', () => {
  const stored = Buffer.from(
    '8QKGAQi4waabDRACGAYgDigmMAQ4IEB6SAJSWwEKAVoSA9KlTBoBBCIBBCoBEDIBDDoCyglCAuZBSgEGUgPI7QtaA4TcC2IBBGoBFHIBBHoEAwTADIIBAQSKAQMCAzmSAQUEpLwBAJoBDQwI8NgLEAYY8AEgpwVaDQiuAxCoBRgYIJwEKAJgoKxP',
    'base64',
  );
  assert.deepEqual(decodeFrame(stored), {
    t: 1773457500000,
    phase: 'running',
    flag: 'vsc',
    lap: 7,
    totalLaps: 19,
    part: 2,
    cutoff: 16,
    remainingMs: 61000,
    estimated: true,
    weather: {airC: 21.5, trackC: 34, windKph: 12, windFromDeg: 270, rain: true},
    safetyCarPlace: 6.5,
    ledOut: false,
    cars: [
      {
        number: 44,
        place: 6.25,
        path: 'pit',
        state: 'stopped',
        lap: 7,
        miniSector: 5,
        gapToAheadMs: 612,
        gapToLeaderMs: 4210,
        lapsDown: 2,
        lastLapMs: 97123,
        bestLapMs: 96001,
        compound: 'medium',
        tyreAge: 9,
        stops: 1,
        onFastLap: true,
        segments: ['yellow', 'green', 'purple'],
        crossings: [{miniSector: 4, at: 1773457499200}],
        sectorsMs: [24100, null],
        heading: {lapMs: 95800, position: 3, toBestMs: 120, toCutMs: -340},
      },
    ],
  });
});
