import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {TelemetrySample} from '../../../core/schemas/timing.js';
import {interpolate} from '../../../core/telemetry.js';
import {needs} from '../../../test/support/needs.js';
import {
  driven,
  instant,
  played,
  recordedMessages,
  recordsOf,
  sent,
  timing,
  trueLaps,
} from '../../../test/support/records.js';
import {median, quantile} from '../maths.js';
import {createCarData} from './carData.js';
import {decodeTelemetry, encodeTelemetry} from './telemetryCodec.js';

const keyOf = ({number, lap}) => `car ${number} lap ${lap}`;

for (const [name, type, lengthM, driftM] of [
  ['2025-mexico-qualifying', 'Q', 4304, {median: 2, p95: 6}],
  ['2026-china-sprint', 'Sprint', 5451, {median: 25, p95: 130}],
]) {
  describe(`telemetry of ${name}, taken as it runs`, needs('data'), () => {
    const telemetry = new Map();
    let laps;
    const isTimed = lap => lap.timeMs && !lap.timeEstimated;

    before(async () => {
      const records = recordsOf(type);
      const take = () => {
        for (const lap of records.takeTelemetry(lengthM)) {
          assert.ok(!telemetry.has(keyOf(lap)), 'each lap is handed out once');
          telemetry.set(keyOf(lap), decodeTelemetry(lap.bytes));
        }
      };
      let count = 0;
      for (const message of await recordedMessages(`recordings/${name}`)) {
        records.feed([message]);
        if (++count % 50 === 0) take();
      }
      records.finish();
      take();
      laps = records.laps();
    });

    test('every lap has samples in order along the lap, in at most 6 KB', () => {
      for (const lap of laps) {
        const samples = TelemetrySample.array()
          .min(50)
          .parse(telemetry.get(keyOf(lap)));
        const distances = samples.map(({distanceM}) => distanceM);
        assert.deepEqual(
          distances,
          distances.toSorted((a, b) => a - b),
        );
        assert.ok(gzipSync(JSON.stringify(samples)).length <= 6000, keyOf(lap));
        assert.ok(samples.every(({gear}) => gear <= 8));
      }
    });

    test('a timed lap runs from line to line in its official time', () => {
      for (const lap of laps.filter(isTimed)) {
        const samples = telemetry.get(keyOf(lap));
        const ends = [samples[0], samples.at(-1)].flatMap(each => [each.distanceM, each.timeMs]);
        assert.deepEqual(ends, [0, 0, lengthM, lap.timeMs]);
      }
    });

    test('a lap from the garage begins at the pit exit', () => {
      const outLaps = laps.filter(lap => lap.pitOut && !isTimed(lap));
      const starts = outLaps.map(lap => telemetry.get(keyOf(lap))[0].distanceM);
      assert.ok(
        starts.length > 0 && starts.every(metres => metres > 250 && metres < 550),
        `${starts}`,
      );
    });

    test("top speeds are the reference's", () => {
      for (const row of trueLaps(name).filter(({topSpeedKph}) => topSpeedKph)) {
        const speeds = telemetry.get(keyOf(row)).map(({speedKph}) => speedKph);
        assert.equal(Math.max(...speeds), row.topSpeedKph, keyOf(row));
      }
    });

    test('laps agree on where the sector lines are', context => {
      const ends = laps
        .filter(lap => isTimed(lap) && !lap.pitIn && !lap.pitOut)
        .map(lap =>
          [lap.s1Ms, lap.s1Ms + lap.s2Ms].map(splitMs =>
            interpolate(telemetry.get(keyOf(lap)), 'timeMs', splitMs, 'distanceM'),
          ),
        );
      const usual = [0, 1].map(index => median(ends.map(pair => pair[index])));
      const errors = ends.flatMap(pair =>
        pair.map((metres, index) => Math.abs(metres - usual[index])),
      );
      context.diagnostic(
        `median ${median(errors).toFixed(1)} m, p95 ${quantile(errors, 0.95).toFixed(1)} m`,
      );
      assert.ok(median(errors) <= driftM.median && quantile(errors, 0.95) <= driftM.p95);
    });
  });
}

const utc = seconds => new Date(instant(seconds)).toISOString();
const everySecond = (seconds, make) => Array.from({length: seconds}, (_, second) => make(second));
const reading = (second, Channels) =>
  sent(second, 'CarData', {Entries: [{Utc: utc(second), Cars: {1: {Channels}}}]});
const FLAT_OUT = {2: 180, 3: 5, 4: 100, 5: 0};
const LAP = [timing(0, {NumberOfLaps: 1}), driven({start: 0, count: 2})];

const samplesOf = (...messages) =>
  played('Race', LAP, messages)
    .takeTelemetry(null)
    .flatMap(({bytes}) => decodeTelemetry(bytes));

test('a gear out of range keeps the one before', () => {
  const samples = samplesOf(
    everySecond(100, second => reading(second, {...FLAT_OUT, 3: second === 40 ? 49 : 5})),
  );
  assert.deepEqual(samples[40], {
    distanceM: 2000,
    timeMs: 40000,
    speedKph: 180,
    throttle: 100,
    brake: false,
    gear: 5,
  });
});

test('readings of a lost signal are left out, and positions give the distance across them', () => {
  const isLost = second => second > 20 && second < 40;
  const channelsAt = second =>
    isLost(second) ? {...FLAT_OUT, 4: 104, 5: 104} : {...FLAT_OUT, 2: second === 40 ? 181 : 180};
  // The car slows to half speed while its signal is lost.
  const metresAt = second => 50 * second - 25 * Math.min(20, Math.max(0, second - 20));
  const position = second =>
    sent(second, 'Position', {
      Position: [{Timestamp: utc(second), Entries: {1: {X: metresAt(second) * 10, Y: 1}}}],
    });
  const samples = samplesOf(
    everySecond(100, second => [reading(second, channelsAt(second)), position(second)]),
  );
  assert.deepEqual(
    samples.slice(20, 22).map(({timeMs, distanceM}) => [timeMs, distanceM]),
    [
      [20000, 1000],
      [40000, 1500],
    ],
  );
});

test('a lap that car data does not cover has no telemetry', () => {
  const readings = everySecond(100, second => reading(second, FLAT_OUT));
  assert.deepEqual(samplesOf(readings.slice(30)), []);
  assert.deepEqual(samplesOf(readings.slice(0, 60)), []);
  assert.deepEqual(samplesOf(readings.toSpliced(20, 50)), []);
});

test('a parked car keeps two readings, and dropped ones are gone', () => {
  const carData = createCarData(() => [1]);
  everySecond(3000, second => carData.push(reading(second, {2: 0})));
  assert.equal(carData.of(1).readings.length, 2);
  everySecond(100, second => carData.push(reading(3000 + second, FLAT_OUT)));
  carData.dropBefore(1, instant(3090.5));
  assert.equal(carData.of(1).readings.length, 10);
});

test('any samples survive their stored form', () => {
  const sample = fc.record(
    {
      distanceM: fc.nat(80_000).map(decimetres => decimetres / 10),
      timeMs: fc.nat(10_000_000),
      speedKph: fc.nat(400),
      throttle: fc.nat(100),
      brake: fc.boolean(),
      gear: fc.nat(8),
    },
    {noNullPrototype: true},
  );
  fc.assert(
    fc.property(fc.array(sample), samples =>
      assert.deepEqual(decodeTelemetry(encodeTelemetry(samples)), samples),
    ),
    {seed: 2026},
  );
});

test('version 1 of the stored form opens, and an unknown one is refused', () => {
  assert.deepEqual(decodeTelemetry(Uint8Array.of(1, 50, 20, 120, 99, 7)), [
    {distanceM: 2.5, timeMs: 10, speedKph: 60, throttle: 99, brake: true, gear: 3},
  ]);
  assert.throws(() => decodeTelemetry(Uint8Array.of(2)), /format 2/);
});
