/* One picture of the map from the one before. All of this runs on the UI thread. */
import {pointAt, toScreen} from '../../../../core/track';
import {closeUpOf, easeCamera, fitOf, zoomedView} from './camera';
import {bestSlot, SLOTS} from './labels';
import {fitToDraw} from './paths';
import {advanceClock, carsAt} from '../playback/motion';

// Labels keep off the track by way of marks along it, this many points apart.
const TRACK_MARK_STEP = 10;
// After this many still pictures the labels have come to rest, and the map costs nothing more.
const SETTLED_AFTER = 180;
const PICTURES_A_TURN = 2;
const TAP_REACH = 30;

export const EMPTY_SCENE = {
  clock: null,
  camera: null,
  fit: null,
  drawn: null,
  spots: {},
  labels: {},
  turn: 0,
  stills: 0,
};

const cameraGoal = (cars, view) => {
  'worklet';
  const followed = cars.filter(car => view.followed.includes(car.number)).map(car => car.point);
  if (view.closeUp && followed.length > 0) return closeUpOf(followed, view.size);
  // A car that is in its garage or out of the race has no dot to zoom in on.
  if (followed.length < view.followed.length) return view.overview;
  return zoomedView(view.overview, followed[0] ?? view.centre ?? view.overview, view.zoom);
};

const marksAlong = ({outline, lengthM}, fit) => {
  'worklet';
  const stride = Math.ceil((TRACK_MARK_STEP * outline.length) / (lengthM * fit.scale));
  const marks = [];
  for (let index = 0; index < outline.length; index += stride) {
    marks.push(toScreen(fit, outline[index]));
  }
  return marks;
};

/** Labels take turns to look for a better slot, which spreads the work and keeps the map calm. */
const nextLabels = (scene, dots, fit, view) => {
  'worklet';
  const inTurn = (scene.turn / PICTURES_A_TURN) % dots.length;
  const due = dots.filter((dot, index) => index === inTurn || !(dot.number in scene.labels));
  if (due.length === 0) return scene.labels;
  const map = {
    size: {width: view.size.width, height: view.size.height - view.foot},
    dots,
    labels: scene.labels,
    trackPoints: marksAlong(view.track, fit),
  };
  due.forEach(dot => {
    const slot = bestSlot(dot, map);
    if (slot !== map.labels[dot.number]) map.labels = {...map.labels, [dot.number]: slot};
  });
  return map.labels;
};

/**
 * `view` is `{track, size, foot, overview, followed, closeUp, centre, zoom}`. By car number, the
 * scene's `spots` say where each dot is on screen, and its `labels` which of the SLOTS a code is in.
 */
export const nextScene = (scene, motion, view, elapsedMs) => {
  'worklet';
  const clock = advanceClock(scene.clock, motion, elapsedMs);
  const cars = carsAt(motion.frames, clock.t).map(({number, place, path}) => ({
    number,
    point: pointAt(view.track, place, path),
  }));
  const goal = cameraGoal(cars, view);
  const camera = easeCamera(scene.camera, goal, elapsedMs * Math.max(1, motion.rate));
  const fit = fitOf(camera, view.size, scene.fit);

  const isStill = clock.t === scene.clock?.t && fit === scene.fit;
  if (isStill && scene.stills > SETTLED_AFTER) return scene;

  const spots = {};
  const round = PICTURES_A_TURN * cars.length;
  const dots = cars.map(({number, point}) => {
    const {x, y} = toScreen(fit, point);
    const before = scene.spots[number] ?? {x, y};
    const ahead = {x: (x - before.x) * round, y: (y - before.y) * round};
    return (spots[number] = {number, x, y, ahead});
  });
  const labels = nextLabels(scene, dots, fit, view);
  return {
    clock,
    camera,
    fit,
    // A camera at rest gets an exact drawing.
    drawn: fit === scene.fit ? fit : fitToDraw(scene.drawn, fit, view.size),
    spots,
    labels,
    turn: scene.turn + 1,
    stills: isStill ? scene.stills + 1 : 0,
  };
};

/** The number of the car whose dot or label is nearest to a tap; null if none is within reach. */
export const carNear = ({spots, labels}, tap) => {
  'worklet';
  let nearest = {number: null, distance: TAP_REACH};
  for (const {number, x, y} of Object.values(spots)) {
    const slot = SLOTS[labels[number]];
    const distance = Math.min(
      Math.hypot(x - tap.x, y - tap.y),
      Math.hypot(x + slot.x - tap.x, y + slot.y - tap.y),
    );
    if (distance < nearest.distance) nearest = {number, distance};
  }
  return nearest.number;
};
