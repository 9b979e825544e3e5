import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {pointAt} from '../../../core/track.js';
import {carIn, frameAt, play, withoutPositions} from '../../../test/support/frames.js';
import {needs} from '../../../test/support/needs.js';
import {
  drawingOf,
  errorsOf,
  laidOver,
  onGreenTrack,
  playImported,
  runningFixes,
} from '../../../test/support/places.js';
import {recordingNamed} from '../../../test/support/recordings.js';
import {distanceBetween} from '../track/trail.js';
import {hasRealLane} from '../track/usable.js';

// By then, followed live, a track has been learned.
const OPENING_MS = 5 * 60_000;

const assertOnCars = ({p95M, farPercent, count, undrawn}) => {
  assert.ok(p95M <= 12, `p95 is ${p95M} m`);
  assert.ok(farPercent < 0.05, `${farPercent}% are over 100 m off`);
  assert.ok(undrawn < count / 1000, `${undrawn} have no dot`);
};

/** Tests what holds for any race with positions, then `more`. */
const race = (name, layout, more) =>
  describe(name, needs('data'), () => {
    const {path, type} = recordingNamed(name);
    const run = {};
    before(async () => {
      const drawing = drawingOf(...layout);
      Object.assign(run, await playImported({path, type, track: drawing}));
      run.startT = run.frames.find(frame => frame.phase === 'running').t;
      run.fixes = runningFixes(run);
      run.follow = (untilMs = OPENING_MS) => {
        const messages = run.messages.filter(({time}) => time < run.startT + untilMs);
        return play({type, track: drawing, messages});
      };
      run.estimate = track => play({type, track, messages: withoutPositions(run.messages)});
      run.unlearned = run.estimate(laidOver(drawing, run.track));
    });
    after(() => Object.keys(run).forEach(key => delete run[key]));

    test('with positions, dots are within 12 m at p95, and under 0.05% are 100 m off', () => {
      assertOnCars(errorsOf(run, run.fixes));
    });

    test('with no positions and nothing learned, dots are within 45 m at the median', () => {
      assert.ok(errorsOf(run.unlearned, onGreenTrack(run.fixes, run)).medianM <= 45);
    });

    test('with no positions, cars stand on the grid in order, each near its own slot', () => {
      const onGrid = frame => frame.cars.filter(car => car.path === 'track' && car.place !== null);
      const cars = onGrid(frameAt(run.unlearned.frames, run.startT - 2000));
      assert.ok(cars.length >= 18);
      cars.forEach(({number, place}, index) => {
        const real = carIn(frameAt(run.frames, run.startT - 2000), number).place;
        assert.ok(Math.abs(place - real) * run.track.lengthM < 70);
        assert.ok(((cars[index - 1]?.place ?? 1) - place) * run.track.lengthM > 6);
      });
    });
    more(run);
  });

const assertLeadsField = (run, time) => {
  const {safetyCarPlace, cars} = frameAt(run.frames, Date.parse(time));
  const aheadM = (safetyCarPlace - cars[0].place) * run.track.lengthM;
  assert.ok(aheadM > 0 && aheadM < 150, `It is ${aheadM} m ahead`);
  assert.ok(run.frames.every(frame => frame.flag === 'sc' || frame.safetyCarPlace === null));
};

race('2026-miami-race', ['miami-1', 5412, false], run => {
  test('followed live, the outline is one lap long even while lap 1 reads as two', () => {
    for (const seconds of [115, 180]) {
      assert.ok(Math.abs(run.follow(seconds * 1000).track.lengthM - 5350) < 10);
    }
    const secondLapOn = run.fixes.filter(({time}) => time > run.startT + 110_000);
    assert.ok(errorsOf(run.follow(), secondLapOn).p95M <= 12);
  });

  test('the safety car leads the field', () => assertLeadsField(run, '2026-05-03T17:21:00Z'));
});

race('2024-great-britain-race', ['silverstone-8', 5891, true], run => {
  test('imported or followed, the pit lane spans the line and is over a kilometre of the lap', () => {
    for (const {track} of [run, run.follow()]) {
      assert.ok(hasRealLane(track));
      assert.ok((1 + track.pitLane.exit - track.pitLane.entry) * track.lengthM > 1000);
    }
  });

  test('a stopping car is drawn on its way down the lane', () => {
    const inLane = run.fixes.filter(
      ({number, time}) => carIn(frameAt(run.frames, time), number).path === 'pit',
    );
    assert.ok(inLane.length > 3000);
    assert.ok(errorsOf(run, inLane).p95M < 15);
  });
});

race('2026-china-sprint', ['shanghai-1', 5451, true], run => {
  test('with no positions in the pits, stopping cars go down an estimated lane, one behind another', () => {
    const followed = play({type: 'Sprint', messages: run.messages});
    for (const {frames, track} of [run, followed]) {
      assert.equal(track.pitLane.estimated, true);
      const [now, next] = ['03:25:30', '03:25:31'].map(time =>
        frameAt(frames, Date.parse(`2026-03-14T${time}Z`)),
      );
      const cars = now.cars.filter(
        ({number, path, place}) => path === 'pit' && carIn(next, number).place > place,
      );
      const points = cars.map(({place}) => pointAt(track, place, 'pit'));
      assert.ok(cars.length >= 6);
      assert.ok(distanceBetween(points[0], points.at(-1)) > 100);
      assert.ok(distanceBetween(points[0], pointAt(track, cars[0].place)) > 20);
    }
  });

  test('the safety car leads the field', () => assertLeadsField(run, '2026-03-14T03:29:00Z'));
});

race('2025-mexico-race', ['mexico-city-3', 4304, true], run => {
  test('with no positions, on the track that qualifying showed, dots are within 5 m and 18 m', async () => {
    const {track} = await playImported(recordingNamed('2025-mexico-qualifying'));
    const {medianM, p95M} = errorsOf(run.estimate(track), run.fixes);
    assert.ok(medianM <= 5 && p95M <= 18, `${medianM} m and ${p95M} m`);
  });
});
