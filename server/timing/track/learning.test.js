import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {hasSectors, lapShare, pointAt} from '../../../core/track.js';
import {
  entered,
  FIGURE_EIGHT,
  HAIRPINS,
  lapping,
  positioned,
  raced,
  RING,
  watched,
} from '../../../test/support/drive.js';
import {carIn} from '../../../test/support/frames.js';
import {status, timing} from '../../../test/support/records.js';
import {goesRoundTwice} from './outline.js';
import {distanceBetween} from './trail.js';
import {hasRealLane, withPitLane} from './usable.js';

const fieldOf = (count, more) =>
  Array.from({length: count}, (_, index) => ({number: index + 1, start: index * 0.7, ...more}));

const drawingOf = circuit => ({
  ...circuit,
  source: 'f1db',
  sectorBounds: [0.333, 0.667, 1],
  miniSectorEnds: null,
  pitLane: null,
});

const scaled = ({outline, lengthM}, by) => ({
  outline: outline.map(({x, y}) => ({x: x * by, y: y * by})),
  lengthM: lengthM * by,
});

const radiusOf = ({x, y}) => Math.hypot(x, y);

const learnedRing = () => {
  const cars = fieldOf(3, {laps: 3});
  return watched('Race', [raced(cars), positioned({circuit: RING, cars, until: 190})]).track;
};

/** Each car's trip through a pit lane `insideM` within the ring, over the end of its `lap`. */
const pitting = (cars, {lap, insideM}) => {
  const fromLine = (car, seconds) => (seconds - car.start) / 60 - lap;
  const seenAt = (point, seconds, car) => {
    const depth = Math.min(1, Math.max(0, (0.09 - Math.abs(fromLine(car, seconds))) / 0.03));
    const by = 1 - (depth * insideM) / 600;
    return {x: point.x * by, y: point.y * by};
  };
  const flags = cars.map(({number, start}) => [
    timing(start + lap * 60 - 3.5, {InPit: true}, number),
    timing(start + lap * 60 + 3.5, {InPit: false}, number),
  ]);
  return [raced(cars), flags, positioned({circuit: RING, cars, until: lap * 60 + 60, seenAt})];
};

test('wherever its line is, one lap does not go round twice, and two laps do', () => {
  const circuits = fc.constantFrom(RING, FIGURE_EIGHT, HAIRPINS);
  fc.assert(
    fc.property(circuits, fc.integer({min: 0, max: 999}), ({outline}, line) => {
      const lap = [...outline.slice(line), ...outline.slice(0, line)];
      return !goesRoundTwice(lap) && goesRoundTwice([...lap, ...lap]);
    }),
    {seed: 1, numRuns: 40},
  );
});

test('laps that timing gives two at a time teach no outline', () => {
  const cars = fieldOf(4, {laps: 4});
  const twoAtATime = cars.map(car => lapping({...car, laps: 2, lapS: 120}));
  const messages = [entered([1, 2, 3, 4]), status(0, 'Started'), twoAtATime];
  const seen = positioned({circuit: RING, cars, until: 250});
  assert.equal(watched('Race', [messages, seen]).learned, null);
});

test('an outline far from the known length is learned only from many laps in a row', () => {
  const lengthAfter = laps => {
    const cars = fieldOf(8, {laps});
    const messages = [raced(cars), positioned({circuit: RING, cars, until: laps * 60 + 10})];
    return Math.round(watched('Race', messages, drawingOf(scaled(RING, 1.5))).track.lengthM / 10);
  };
  assert.deepEqual([lengthAfter(3), lengthAfter(6)], [565, 377]);
});

test('a few cars that go another way do not replace an outline that laps have fitted', () => {
  const cars = fieldOf(4, {laps: 4});
  const seenAt = (point, seconds, car) => {
    const by = Math.abs(seconds - car.start - 210) < 5 ? 0.9 : 1;
    return {x: point.x * by, y: point.y * by};
  };
  const messages = [raced(cars), positioned({circuit: RING, cars, until: 250, seenAt})];
  assert.ok(watched('Race', messages).track.outline.every(point => radiusOf(point) > 599));
});

test('a pit lane is learned from a pass through it, with the line at the line', () => {
  const {track} = watched('Race', pitting(fieldOf(3, {laps: 4}), {lap: 3, insideM: 40}));
  assert.ok(hasRealLane(track));
  assert.ok(distanceBetween(pointAt(track, 0, 'pit'), {x: 560, y: 0}) < 10);
});

test('a known pit lane gives way to three passes that agree on another, and not to two', () => {
  const {track} = watched('Race', pitting(fieldOf(3, {laps: 4}), {lap: 3, insideM: 40}));
  const radiusAfter = count => {
    const messages = pitting(fieldOf(count, {laps: 4}), {lap: 3, insideM: 80});
    return Math.round(radiusOf(pointAt(watched('Race', messages, track).track, 0, 'pit')) / 10);
  };
  assert.deepEqual([radiusAfter(2), radiusAfter(3)], [56, 52]);
});

test('a lane that is missing, or does not span the line, gives way to an estimate on the inside', () => {
  const stub = {entry: 0.9, exit: 0.92, points: RING.outline.slice(900, 920)};
  for (const pitLane of [null, stub]) {
    const track = withPitLane({...RING, pitLane});
    assert.equal(track.pitLane.estimated, true);
    assert.equal(Math.round(radiusOf(pointAt(track, 0, 'pit'))), 574);
  }
});

test("without positions, a drawing's sectors come from the session's times", () => {
  assert.equal(hasSectors(drawingOf(RING)), false);
  const ends = [0.05, 0.1, 0.15, 0.2, 0.3, 0.5, 0.6, 0.75, 0.8, 0.85, 0.95, 1];
  const {track} = watched('Race', raced(fieldOf(3, {laps: 3, ends})), drawingOf(RING));
  assert.equal(track.source, 'f1db');
  assert.deepEqual(
    track.sectorBounds.map(bound => Number(bound.toFixed(2))),
    [0.2, 0.75, 1],
  );
});

test('the safety car has a place ahead of the leader while its flag is out', () => {
  const cars = fieldOf(3, {laps: 4});
  const seen = positioned({circuit: RING, cars: [...cars, {number: 242, start: -2}], until: 250});
  const flag = (seconds, Status) => ({...status(seconds, Status), topic: 'TrackStatus'});
  const {at} = watched('Race', [raced(cars), seen, flag(100, '4'), flag(200, '1')], learnedRing());
  assert.deepEqual([at(90).safetyCarPlace, at(210).safetyCarPlace], [null, null]);
  for (const seconds of [105, 150, 195]) {
    const ahead = at(seconds).safetyCarPlace - carIn(at(seconds), 1).place;
    assert.equal(Math.round(lapShare(ahead) * 60), 2);
    assert.ok(ahead < 0.1);
  }
});
