import {fitToBox, toScreen} from '../../../../core/track';
import {LAP_S, makeFrame} from '../../../test/madeUpRace';
import {makeCircuit} from '../../../test/season';
import {steadyNow} from '../steadyNow';
import {GHOST, motionForMap} from './movement';
import {slideOf} from './paths';
import {LABEL_HEIGHT, markersOf, needsOf} from './roles';
import {carNear, EMPTY_SCENE, nextScene} from './scene';
import {bearingFor, stageOf} from './stage';

const SIZE = {width: 240, height: 500};
const track = makeCircuit('shanghai');
const fieldAt = (second, intervalMs, more) =>
  makeFrame(second, {intervals: Array(21).fill(intervalMs), ...more});
const NUMBERS = fieldAt(0, 1).cars.map(car => car.number);
const roster = NUMBERS.map(number => ({number, code: 'ABC', colour: '#FF8000'}));
const favourites = {driver: NUMBERS[5], team: NUMBERS.slice(10, 12)};

/** Each picture of `frames`, played for `seconds`. */
const picturesOf = (frames, seconds, {chosen = [], size = SIZE, foot = 0, ghost, ...more} = {}) => {
  const motion = {
    ...motionForMap({at: steadyNow(), t: frames[0].t, rate: 0, frames}, ghost),
    rate: 1,
  };
  const needs = needsOf(markersOf({roster, frame: frames[0], chosen, favourites, ghost}));
  const stage = stageOf(track, {size, foot, degrees: 0});
  const view = {stage, needs, followed: [], zoom: 1, centre: null, clear: 3, stirs: 0, ...more};
  let scene = EMPTY_SCENE;
  return Array.from({length: seconds * 60}, () => {
    scene = nextScene(scene, motion, view, 1000 / 60);
    return {...scene, needs};
  });
};

const lapOf = (intervalMs, options) => {
  const frames = Array.from({length: LAP_S + 1}, (_, second) => fieldAt(100 + second, intervalMs));
  return picturesOf(frames, LAP_S, options).slice(60);
};

const labelsIn = ({spots, labels, needs}) =>
  Object.values(spots)
    .filter(({number}) => labels[number].opacity > 0.5)
    .map(({number, x, y}) => ({
      number,
      x: x + labels[number].x,
      y: y + labels[number].y,
      width: needs[number].width,
    }));

const namedIn = scene => labelsIn(scene).map(label => label.number);
const sorted = numbers => [...numbers].sort((a, b) => a - b);

const covers = (a, b) =>
  a !== b &&
  Math.abs(a.x - b.x) < ((a.width + b.width) / 2) * 0.75 &&
  Math.abs(a.y - b.y) < LABEL_HEIGHT * 0.75;
const coveredIn = scene => labelsIn(scene).filter((a, _, all) => all.some(b => covers(a, b)));

test('in a pack, the leader, the favourites and the chosen car are named, clear of each other', () => {
  const wanted = sorted([0, 5, 10, 11, 17].map(index => NUMBERS[index]));
  const pictures = lapOf(400, {chosen: [NUMBERS[17]]});
  expect([...new Set(pictures.map(scene => `${sorted(namedIn(scene))}`))]).toEqual([`${wanted}`]);
  // One label may pass over another on its way to a new slot.
  expect(pictures.flatMap(coveredIn).length / pictures.flatMap(labelsIn).length).toBeLessThan(0.01);
});

test('a field that is spread out is named whole and stays so, inside the map', () => {
  const pictures = lapOf(2700);
  const labels = pictures.flatMap(labelsIn);
  expect(labels.length / pictures.length).toBeGreaterThan(21);
  expect(pictures.flatMap(coveredIn)).toEqual([]);
  expect(labels.filter(({x}) => x < 0 || x > SIZE.width)).toEqual([]);
});

test('zooming in on a pack names its cars', () => {
  const frames = [fieldAt(100, 400)];
  const [scene] = picturesOf(frames, 3, {followed: [NUMBERS[8]], zoom: 6}).slice(-1);
  expect(namedIn(scene)).toEqual(expect.arrayContaining(NUMBERS.slice(6, 10)));
});

test('cars on a fast lap are named in a pack, where the slow ones are not', () => {
  const cars = {3: {onFastLap: true}, 15: {onFastLap: true}};
  const frames = [fieldAt(100, 400, {lap: null, totalLaps: null, cars})];
  expect(sorted(namedIn(picturesOf(frames, 2).pop()))).toEqual(
    sorted([3, 5, 10, 11, 15].map(index => NUMBERS[index])),
  );
});

test('dots and codes keep out from under what floats at the foot', () => {
  const labels = lapOf(2700, {size: {width: 240, height: 284}, foot: 44}).flatMap(labelsIn);
  expect(labels.reduce((most, {y}) => Math.max(most, y), 0)).toBeLessThan(240);
});

test('the camera keeps a followed car in the middle, with the track slid along under it', () => {
  const frames = [makeFrame(100), makeFrame(105)];
  const {spots, fit, drawn} = picturesOf(frames, 3, {followed: [44], zoom: 2.5}).pop();
  expect(Math.hypot(spots[44].x - 120, spots[44].y - 250)).toBeLessThan(6);

  expect(drawn).not.toBe(fit);
  const slide = slideOf(drawn, fit, SIZE);
  const [painted, wanted] = [drawn, fit].map(each => toScreen(each, track.outline[9]));
  expect(120 + slide.x + (painted.x - 120) * slide.scale).toBeCloseTo(wanted.x);
  expect(250 + slide.y + (painted.y - 250) * slide.scale).toBeCloseTo(wanted.y);
});

test('at the start the camera closes in on the whole grid, and later draws back', () => {
  const sceneAt = second => picturesOf([fieldAt(second, 100)], 1, {showsStart: true}).pop();
  const spots = Object.values(sceneAt(1).spots);
  expect(Math.hypot(spots[0].x - spots[1].x, spots[0].y - spots[1].y)).toBeGreaterThan(10);
  expect(spots.filter(({x, y}) => x < 0 || x > 240 || y < 0 || y > 500)).toEqual([]);
  expect(sceneAt(40).fit).toEqual(picturesOf([fieldAt(40, 100)], 1).pop().fit);
});

test('a long track is turned to fill its box, and not turned again for a small gain', () => {
  const outline = track.outline.map(({x, y}) => ({x, y: y / 3}));
  const scaleIn = size =>
    stageOf({...track, outline}, {size, degrees: bearingFor(outline, size)}).overview.scale;
  const wide = {width: 500, height: 240};
  expect(scaleIn(SIZE)).toBeCloseTo(scaleIn(wide));
  expect(scaleIn(SIZE)).toBeGreaterThan(1.9 * fitToBox(outline, SIZE).scale);
  expect([bearingFor(outline, SIZE, -80), bearingFor(outline, SIZE, 0)]).toEqual([
    -80,
    bearingFor(outline, SIZE),
  ]);
});

test('a ghost moves between the cars that it would come out between, and takes no taps', () => {
  const ghost = {number: NUMBERS[0], behindMs: 3500};
  const scene = picturesOf([makeFrame(100), makeFrame(102)], 1, {ghost}).pop();
  const from = index =>
    Math.hypot(
      ...['x', 'y'].map(axis => scene.spots[NUMBERS[index]][axis] - scene.spots[GHOST][axis]),
    );
  expect(from(1)).toBeCloseTo(from(2));
  expect(from(1)).toBeLessThan(from(0) / 2);
  expect(namedIn(scene)).toContain(GHOST);
  expect(carNear(scene, scene.spots[GHOST])).not.toBe(GHOST);
});

test('a tap picks the nearest car, or none when it is far from all', () => {
  const scene = picturesOf([makeFrame(100)], 1).pop();
  expect(carNear(scene, {x: scene.spots[81].x + 3, y: scene.spots[81].y})).toBe(81);
  expect(carNear(scene, {x: 5, y: 5})).toBeNull();
});
