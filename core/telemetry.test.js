import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {lapOf} from '../test/support/laps.js';
import {deltaCurve, fasterStretches} from './delta.js';
import {sampleAt, sectorDistances, sectorLines, splitAtSilences, thinSamples} from './telemetry.js';

/** Samples 10 m and 200 ms apart, braking wherever the speed is about to fall. */
const samplesOf = speeds =>
  speeds.map((speedKph, index) => {
    const brake = speeds[index + 1] < speedKph;
    return {
      distanceM: index * 10,
      timeMs: index * 200,
      speedKph,
      throttle: brake ? 0 : 100,
      brake,
      gear: Math.ceil(speedKph / 45),
    };
  });

/** A lap of 3,000 m whose telemetry shows one steady speed, whatever its sector times. */
const steadyLap = sectors => {
  const lap = lapOf('a', 1, sectors);
  return {
    lap,
    samples: Array.from({length: 61}, (_, step) => ({
      distanceM: step * 50,
      timeMs: (lap.timeMs * step) / 60,
    })),
  };
};

test('thinning keeps every peak, apex and braking point of a lap with 14 corners', () => {
  const speeds = Array.from(
    {length: 560},
    (_, index) => 200 + (60 + index / 10) * Math.sin(index / 6.37),
  );
  const samples = samplesOf(speeds);
  const thinned = thinSamples(samples);
  const turns = samples.filter(
    (sample, index) => index && sample.brake !== samples[index - 1].brake,
  );
  assert.equal(thinned.length, 200);
  assert.equal(turns.length, 28);
  assert.ok(turns.every(sample => thinned.includes(sample)));
});

test('thinning any lap keeps its order, its ends and its extreme speeds', () => {
  const speeds = fc.array(fc.nat(350), {minLength: 1, maxLength: 300, size: 'max'});
  fc.assert(
    fc.property(speeds, fc.integer({min: 4, max: 100}), (all, count) => {
      const samples = samplesOf(all);
      const thinned = thinSamples(samples, count);
      const kept = thinned.map(({speedKph}) => speedKph);
      assert.equal(thinned.length, Math.min(count, samples.length));
      assert.deepEqual(
        thinned,
        samples.filter(sample => thinned.includes(sample)),
      );
      assert.deepEqual([thinned[0], thinned.at(-1)], [samples[0], samples.at(-1)]);
      assert.ok(kept.includes(Math.max(...all)) && kept.includes(Math.min(...all)));
    }),
    {seed: 2026},
  );
});

test('between samples, speed is interpolated while gear and brake hold', () => {
  const samples = samplesOf([200, 100, 150]);
  assert.deepEqual(sampleAt(samples, 7.5), {
    distanceM: 7.5,
    timeMs: 150,
    speedKph: 125,
    throttle: 75,
    brake: true,
    gear: 5,
  });
  samples.forEach(sample => assert.deepEqual(sampleAt(samples, sample.distanceM), sample));
});

test('there is no value where a lap has no samples', () => {
  const samples = samplesOf([200, 100, 150]).slice(1);
  assert.deepEqual(
    [sampleAt(samples, 5), sampleAt(samples, 21), sampleAt([], 0)],
    [null, null, null],
  );
});

test('sector lines lie where the lap was at its official sector times', () => {
  assert.deepEqual(sectorDistances(steadyLap([15_000, 45_000, 30_000])), [500, 2000]);
  assert.deepEqual(sectorDistances(steadyLap([null, 45_000, 30_000])), [null, null]);
});

test('the delta curve of any two laps passes through the official gaps', () => {
  const sector = fc.integer({min: 20_000, max: 40_000});
  const lap = fc.tuple(sector, sector, sector).map(steadyLap);
  fc.assert(
    fc.property(lap, lap, (a, b) => {
      const curve = deltaCurve(a, b);
      const lines = sectorDistances(a).map(
        (metres, index) => (metres + sectorDistances(b)[index]) / 2,
      );
      const gaps = [0, ...lines, 3000].map(
        line => curve.find(({distanceM}) => distanceM === line).deltaMs,
      );
      const gapIn = field => a.lap[field] - b.lap[field];
      assert.deepEqual(gaps, [0, gapIn('s1Ms'), gapIn('s1Ms') + gapIn('s2Ms'), gapIn('timeMs')]);
    }),
    {seed: 2026},
  );
});

test('between sector lines, the delta curve shows where time was lost', () => {
  const b = steadyLap([30_000, 30_000, 30_000]);
  const a = {
    ...b,
    samples: b.samples.with(10, {distanceM: 500, timeMs: 15_400}),
  };
  assert.deepEqual(
    deltaCurve(a, b, 7).map(({deltaMs}) => deltaMs),
    [0, 400, 0, 0, 0, 0, 0],
  );
});

test('a lap without a time has no delta curve', () => {
  assert.deepEqual(deltaCurve(steadyLap([null, 1, 1]), steadyLap([1, 1, 1])), []);
});

test('nothing is made up where the signal was lost', () => {
  // The car crawls from 900 m to 1,000 m, just before the first sector line at 1,100 m.
  const samples = samplesOf(Array(301).fill(180)).map((sample, index) => ({
    ...sample,
    timeMs: sample.timeMs + 500 * Math.min(10, Math.max(0, index - 90)),
  }));
  const whole = {lap: lapOf('a', 1, [27_000, 18_000, 20_000]), samples};
  const broken = {...whole, samples: samples.filter((_, index) => index <= 80 || index >= 150)};

  assert.deepEqual(splitAtSilences(broken.samples), [samples.slice(0, 81), samples.slice(150)]);
  assert.equal(sampleAt(broken.samples, 1000), null);
  assert.deepEqual(sampleAt(broken.samples, 1500), samples[150]);
  assert.deepEqual(sectorLines([broken]), [null, 2000]);
  const curve = deltaCurve(whole, broken);
  assert.ok(curve.every(({deltaMs}) => deltaMs === 0));
  assert.deepEqual(
    curve.filter(({distanceM}) => distanceM <= 2000),
    [
      {distanceM: 0, deltaMs: 0},
      {distanceM: 1100, deltaMs: 0, afterGap: true},
      {distanceM: 2000, deltaMs: 0, afterGap: true},
    ],
  );
  assert.ok(curve.filter(({distanceM}) => distanceM > 2000).length > 60);
});

test('a distance that went wrong in a lost signal gives no spike, in its sector or another', () => {
  // The car crawls through a hairpin at 2,600 m, which the second lap puts 30 m further on.
  const samples = samplesOf(Array(301).fill(180)).map((sample, index) => ({
    ...sample,
    timeMs: sample.timeMs + 500 * Math.min(10, Math.max(0, index - 260)),
  }));
  const whole = {lap: lapOf('a', 1, [20_000, 20_000, 25_000]), samples};
  const shifted = samples
    .filter((_, index) => index <= 210 || index >= 240)
    .map(({distanceM, ...rest}) => ({
      ...rest,
      distanceM: ((distanceM + (distanceM >= 2400 ? 30 : 0)) * 3000) / 3030,
    }));
  const curve = deltaCurve(whole, {...whole, samples: shifted});
  assert.deepEqual(new Set(curve.map(({deltaMs}) => deltaMs)), new Set([0]));
  assert.deepEqual(
    curve.filter(({distanceM}) => distanceM > 2000),
    [{distanceM: 3000, deltaMs: 0, afterGap: true}],
  );
});

test('a corner that one lap places a few metres late is no loss of time', () => {
  const runWithCornerAt = first => {
    const speeds = Array.from({length: 301}, (_, at) =>
      at >= first && at < first + 10 ? 60 : 180,
    );
    let timeMs = 0;
    const samples = samplesOf(speeds).map((sample, index) => ({
      ...sample,
      timeMs: (timeMs += index && 36_000 / speeds[index]),
    }));
    return {lap: lapOf('a', 1, [20_000, 24_000, 20_000]), samples};
  };
  const curve = deltaCurve(runWithCornerAt(150), runWithCornerAt(152));
  assert.deepEqual(new Set(curve.map(({deltaMs}) => deltaMs)), new Set([0]));
});

test('the faster stretches of any two laps cover the lap, and follow the sector times', () => {
  const sector = fc.integer({min: 25, max: 35}).map(seconds => seconds * 1000);
  const sectors = fc.tuple(sector, sector, sector);
  const runOf = times => {
    const at = (distanceM, timeMs) => ({distanceM, speedKph: 120, timeMs});
    const samples = Array.from({length: 301}, (_, step) =>
      at(
        step * 10,
        times.reduce(
          (sum, ms, index) => sum + ms * Math.min(1, Math.max(0, step / 100 - index)),
          0,
        ),
      ),
    );
    return {lap: lapOf('a', 1, times), samples};
  };
  fc.assert(
    fc.property(sectors, sectors, (a, b) => {
      const stretches = fasterStretches(deltaCurve(runOf(a), runOf(b)));
      const ends = stretches.map(({toM}) => toM);
      assert.deepEqual([...stretches.map(({fromM}) => fromM), 3000], [0, ...ends]);
      assert.deepEqual(
        [500, 1500, 2500].map(middle => stretches.find(({toM}) => toM > middle).faster),
        a.map((ms, index) => (ms === b[index] ? null : ms < b[index] ? 'a' : 'b')),
      );
    }),
    {seed: 2026, numRuns: 30},
  );
});
