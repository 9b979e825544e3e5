/* What must hold, frame by frame, for any real recording. */
import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {encodeFrame} from '../../core/frameCodec.js';
import {bestLap, Q_SEGMENTS} from '../../core/laps.js';
import {Frame} from '../../core/schemas/live.js';
import {isRace} from '../../core/sessions.js';
import {timingAt} from './feed.js';
import {assertDotsRise, carIn, frameAt, orderIn, play} from './frames.js';
import {testMoments, withMoments} from './recordedMoments.js';
import {needs} from './needs.js';
import {playImported} from './places.js';
import {recordingNamed, RECORDINGS} from './recordings.js';

// The places of the others are tested by themselves, so their timing is enough here.
const WITH_POSITIONS = ['2026-china-sprint', '2025-mexico-qualifying'];
const SLOWEST_LAP_MS = 200_000;

/** The values that something took, each once for as long as it lasted. */
export const changesOf = (frames, read) =>
  frames.map(read).filter((value, index, all) => value && value !== all[index - 1]);

const failAt = (t, number, what) =>
  assert.fail(`Car ${number} at ${new Date(t).toISOString()}: ${what}`);

const assertGapsAgree = ({t, cars, lap}) => {
  const running = cars.filter(({state}) => state === 'running' || state === 'finished');
  running.forEach(({number, gapToLeaderMs, gapToAheadMs}, index) => {
    const aheadMs = running[index - 1]?.gapToLeaderMs ?? null;
    if (!lap || aheadMs === null || gapToLeaderMs === null) return;
    if (gapToAheadMs < 0 || gapToAheadMs !== gapToLeaderMs - aheadMs) failAt(t, number, 'its gaps');
  });
  const absent = cars.filter(car => car.state === 'notStarted');
  if (absent.some(car => car.place !== null || cars.indexOf(car) < cars.length - absent.length)) {
    failAt(t, absent[0].number, 'a non-starter is among the field');
  }
};

const assertNothingGoesBack = frames => {
  const latest = new Map();
  for (const {t, cars} of frames) {
    for (const car of cars) {
      const was = latest.get(car.number) ?? car;
      if (car.stops < was.stops) failAt(t, car.number, 'a stop was taken back');
      if (car.lap < was.lap && car.state !== 'notStarted') failAt(t, car.number, 'lap went back');
      if (was.state === 'retired' && car.state !== 'retired') failAt(t, car.number, 'unretired');
      if (car.lastLapMs > SLOWEST_LAP_MS) failAt(t, car.number, 'its last lap holds a wait');
      latest.set(car.number, car);
    }
  }
};

const assertAgreesWithRecords = ({last, records}) => {
  const [laps, stints, stops] = [records.laps(), records.stints(), records.pitStops()];
  assert.deepEqual(
    orderIn(last).sort((a, b) => a - b),
    records.header().roster.map(({number}) => number),
  );
  for (const car of last.cars) {
    const own = rows => rows.filter(({number}) => number === car.number);
    const lastLap = own(laps).at(-1)?.lap;
    // Only the tower counts the stops that timing says were made before the recording began.
    const isAllSeen = own(laps).filter(lap => lap.endedAt).length >= (lastLap ?? Infinity) - 1;
    if (isAllSeen) assert.equal(car.stops, own(stops).length, `stops of car ${car.number}`);
    const stint = own(stints).at(-1);
    if (car.compound && stint) {
      const age = stint.startAge + Math.max(lastLap, stint.toLap - 1) + 1 - stint.fromLap;
      assert.equal(car.compound, stint.compound, `tyres of car ${car.number}`);
      if (isAllSeen) assert.equal(car.tyreAge, age, `tyre age of car ${car.number}`);
    }
    const segment =
      car.state === 'knockedOut' ? own(laps).at(-1)?.qSegment : Q_SEGMENTS[last.part - 1];
    const counting = own(laps).filter(
      lap => !lap.timeEstimated && lap.qSegment === (segment ?? null),
    );
    if (car.bestLapMs) assert.equal(car.bestLapMs, bestLap(counting)?.timeMs, `car ${car.number}`);
  }
};

const assertAgreesWithResult = ({last, records}, type) => {
  const rows = records.classification() ?? [];
  assert.deepEqual(
    orderIn(last).slice(0, rows.length),
    rows.map(({number}) => number),
  );
  for (const {number, status, gapMs, lapsDown, laps} of isRace(type) ? rows : []) {
    const car = carIn(last, number);
    const state = {DNF: 'retired', DNS: 'notStarted'}[status];
    if (state) assert.equal(car.state, state, `car ${number}`);
    if (car.state !== 'finished') continue;
    assert.deepEqual([car.lap, car.lapsDown], [laps, lapsDown], `car ${number}`);
    if (gapMs) assert.equal(car.gapToLeaderMs, gapMs, `car ${number}`);
  }
};

const tested = new Set();

/** Tests what holds for any session, then `more`. `run.at` takes a UTC time of day. */
export const recording = (name, more) => {
  const {path, type, isWhole} = recordingNamed(name);
  // Outside races each car also has its mini-sectors, sector times and heading.
  const mostBytes = isRace(type) ? 800 : 1000;
  tested.add(name);
  describe(name, needs('data'), () => {
    const run = {};
    before(async () => {
      const played = WITH_POSITIONS.includes(name)
        ? await playImported({path, type})
        : play({type, messages: await timingAt(path)});
      Object.assign(run, withMoments(played, type), {last: played.frames.at(-1)});
      const day = new Date(run.last.t).toISOString().slice(0, 11);
      run.at = time => frameAt(run.frames, Date.parse(`${day}${time}Z`));
    });
    after(() => Object.assign(run, {frames: null, messages: null, records: null, cars: null}));

    test(`each second has a frame, which fits its schema and ${mostBytes} bytes`, () => {
      assert.ok(run.frames.length > 60);
      run.frames.forEach((frame, index) => {
        assert.equal(frame.t, run.frames[0].t + index * 1000);
        if (index % 20 === 0) assert.ok(encodeFrame(Frame.parse(frame)).length <= mostBytes);
      });
    });

    test('no dot runs backwards or jumps', () => assertDotsRise(run.frames, 0.04));

    test('no lap, stop or retirement is taken back, and no last lap holds a wait', () =>
      assertNothingGoesBack(run.frames));

    test("the last frame has the records' cars, stops, tyres and best laps, and their result", () => {
      assertAgreesWithRecords(run);
      assertAgreesWithResult(run, type);
    });

    if (isRace(type)) {
      test('intervals add up to the gaps, and non-starters are last, with no dot', () => {
        run.frames.forEach(assertGapsAgree);
      });
    }
    if (isWhole) testMoments(run, type);
    more?.(run);
  });
};

/** Tests every recording of some types that has no tests of its own. */
export const otherRecordings = isOfType =>
  RECORDINGS.filter(({name, type}) => isOfType(type) && !tested.has(name)).forEach(({name}) =>
    recording(name),
  );
