import fc from 'fast-check';
import {toScreen} from '../../../../core/track';
import {LAP_S, makeFrame, timeAt} from '../../../test/madeUpRace';
import {makeCircuit} from '../../../test/season';
import {overviewOf} from './camera';
import {LABEL, SLOTS} from './labels';
import {slideOf} from './paths';
import {carNear, EMPTY_SCENE, nextScene} from './scene';
import {advanceClock, carsAt} from '../playback/motion';

const size = {width: 240, height: 500};
const track = makeCircuit('shanghai');
const VIEW = {
  track,
  size,
  foot: 0,
  overview: overviewOf(track, size, 0),
  followed: [],
  zoom: 1,
  centre: null,
};

const motionOf = (frames, rate = 1) => ({id: frames[0].t, t: frames[0].t, rate, frames});
const sceneAfter = (pictures, motion, view) =>
  Array.from({length: pictures}).reduce(
    scene => nextScene(scene, motion, {...VIEW, ...view}, 16),
    EMPTY_SCENE,
  );

test('places are linear between frames, across the line too, and stop at the last frame', () => {
  const frames = [makeFrame(59), makeFrame(61)];
  const leaderAt = second => carsAt(frames, timeAt(second))[0].place * 60;
  expect([59.5, 60.25, 99].map(leaderAt)).toEqual([59.5, 60.25, 61].map(s => expect.closeTo(s)));
});

test("the map's clock never runs backwards or past its frames, however motions jitter", () => {
  const holds = jitters => {
    let clock = null;
    jitters.forEach((jitterMs, second) => {
      const frames = [0, 1, 2].map(ahead => ({t: timeAt(second + ahead)}));
      const motion = {...motionOf(frames), t: timeAt(second) + jitterMs};
      for (let picture = 0; picture < 10; picture++) {
        const next = advanceClock(clock, motion, 100);
        expect(next.t).toBeGreaterThanOrEqual(clock?.t ?? 0);
        expect(next.t).toBeLessThanOrEqual(frames[2].t);
        clock = next;
      }
    });
  };
  fc.assert(fc.property(fc.array(fc.nat(300)), holds), {seed: 1, numRuns: 30});
});

const labelsOf = ({spots, labels}) =>
  Object.values(spots).map(({number, x, y}) => ({
    x: x + SLOTS[labels[number]].x,
    y: y + SLOTS[labels[number]].y,
  }));
const covers = (a, b) =>
  a !== b && Math.abs(a.x - b.x) < LABEL.width * 0.75 && Math.abs(a.y - b.y) < LABEL.height * 0.75;
const coveredOf = boxes => boxes.filter(box => boxes.some(other => covers(box, other)));
const trainAt = second => makeFrame(second, {intervals: Array(21).fill(800)});

test('the codes of a train of 22 cars can all be read, and stay on the map', () => {
  const boxes = labelsOf(sceneAfter(90, motionOf([trainAt(100)])));
  expect(boxes).toHaveLength(22);
  expect(coveredOf(boxes)).toEqual([]);
  expect(boxes.filter(({x}) => Math.abs(x - 120) > 120 - LABEL.width / 2)).toEqual([]);
});

/** The labels in each picture while the train does a lap. */
const labelsOverALap = view => {
  const motion = motionOf(Array.from({length: LAP_S + 1}, (_, second) => trainAt(100 + second)));
  let scene = EMPTY_SCENE;
  return Array.from({length: (LAP_S * 1000) / 16}, () => {
    scene = nextScene(scene, motion, {...VIEW, ...view}, 16);
    return labelsOf(scene);
  });
};

test('the codes of that train keep clear of each other while it does a lap', () => {
  expect(labelsOverALap().flatMap(coveredOf)).toHaveLength(0);
});

test('on a small map, its codes keep out from under the button at the foot', () => {
  const [small, foot] = [{width: 240, height: 240}, 44];
  const labels = labelsOverALap({size: small, foot, overview: overviewOf(track, small, foot)});
  const lowest = labels.flat().reduce((most, {y}) => Math.max(most, y), 0);
  expect(lowest).toBeLessThan(small.height - foot);
});

test('the camera keeps a followed car in the middle, with the track slid along under it', () => {
  const motion = motionOf([makeFrame(100), makeFrame(105)]);
  const {spots, fit, drawn} = sceneAfter(200, motion, {followed: [44], zoom: 2.5});
  expect(Math.hypot(spots[44].x - 120, spots[44].y - 250)).toBeLessThan(6);

  expect(drawn).not.toBe(fit);
  const slide = slideOf(drawn, fit, size);
  const [painted, wanted] = [drawn, fit].map(each => toScreen(each, track.outline[9]));
  expect(120 + slide.x + (painted.x - 120) * slide.scale).toBeCloseTo(wanted.x);
  expect(250 + slide.y + (painted.y - 250) * slide.scale).toBeCloseTo(wanted.y);
});

test('a tap picks the nearest car, or none when it is far from all', () => {
  const scene = sceneAfter(5, motionOf([makeFrame(100)]));
  expect(carNear(scene, {x: scene.spots[81].x + 3, y: scene.spots[81].y})).toBe(81);
  expect(carNear(scene, {x: 5, y: 5})).toBeNull();
});
