import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  boundsOf,
  fitToBox,
  lapShare,
  lineLength,
  pointAt,
  resampleLoop,
  svgPathOf,
  toScreen,
} from './track.js';

const check = (...parts) => fc.assert(fc.property(...parts), {seed: 2026});
const pointsOf = (...pairs) => pairs.map(([x, y]) => ({x, y}));
const assertNear = (a, b) => assert.ok(Math.abs(a - b) < 1e-6, `${a} is not ${b}`);

const SQUARE = pointsOf([0, 0], [100, 0], [100, 100], [0, 100]);
const coordinate = fc.integer({min: -3000, max: 3000});
const loop = fc.uniqueArray(fc.record({x: coordinate, y: coordinate}), {
  minLength: 3,
  selector: ({x}) => x,
});
const place = fc.double({min: -2, max: 80, noNaN: true});

test('a place on the grid is near the end of the lap', () => {
  assert.deepEqual([-0.25, 0, 12.5].map(lapShare), [0.75, 0, 0.5]);
});

test('a place lies along the outline, which closes on its first point', () => {
  const points = [0.125, 3.5, -0.125].map(each => pointAt({outline: SQUARE}, each));
  assert.deepEqual(points, pointsOf([50, 0], [100, 100], [0, 50]));
});

test('a car in the pits is drawn in the lane, across the line, and elsewhere on the track', () => {
  const pitLane = {entry: 0.875, exit: 0.125, points: pointsOf([0, 50], [10, 10], [50, 0])};
  const track = {outline: SQUARE, pitLane};
  const points = [pointAt(track, 4, 'pit'), pointAt(track, 4, 'track'), pointAt(track, 4.5, 'pit')];
  assert.deepEqual(points, pointsOf([10, 10], [0, 0], [100, 100]));
});

test('a loop is resampled evenly, whatever points it repeats', () => {
  const even = resampleLoop([SQUARE[0], ...SQUARE, SQUARE[0]], 8);
  assert.deepEqual(even.slice(0, 4), pointsOf([0, 0], [50, 0], [100, 0], [100, 50]));
  assert.deepEqual([lineLength(even), lineLength(even, {closed: true})], [350, 400]);
});

test('on any resampled loop, a dot moves no further than its place does', () => {
  check(loop, fc.integer({min: 3, max: 500}), place, place, (points, count, from, to) => {
    const track = {outline: resampleLoop(points, count)};
    const movedM = lineLength([pointAt(track, from), pointAt(track, to)]);
    const share = Math.abs(to - from - Math.round(to - from));
    assert.equal(track.outline.length, count);
    assert.ok(movedM <= share * lineLength(points, {closed: true}) + 1e-6);
  });
});

test('any outline is centred in its box, and fills it one way', () => {
  const side = fc.integer({min: 100, max: 2000});
  check(loop, side, side, fc.nat(40), (points, width, height, padding) => {
    const fit = fitToBox(points, {width, height, padding});
    const {minX, maxX, minY, maxY} = boundsOf(points.map(point => toScreen(fit, point)));
    assertNear(minX, width - maxX);
    assertNear(minY, height - maxY);
    assertNear(Math.min(minX, minY), padding);
  });
});

test('a path is drawn with north at the top', () => {
  const path = svgPathOf(SQUARE, fitToBox(SQUARE, {width: 10, height: 10}), {closed: true});
  assert.equal(path, 'M0.0 10.0L10.0 10.0L10.0 0.0L0.0 0.0Z');
});
