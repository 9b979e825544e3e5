/* One picture of the map from the one before. All of this runs on the UI thread. */
import {pointAt, toScreen} from '../../../core/track';
import {closeUpOf, easeCamera, fitOf, zoomedView} from './mapCamera';
import {placeLabels} from './mapLabels';
import {normalAt} from './mapPaths';
import {advanceClock, carsAt} from './motion';

const PLACE_LABELS_EVERY_MS = 200;
const LABEL_EASE_MS = 180;
// The track's direction is taken over this many points either way, so labels swing round hairpins.
const CHORD_POINTS = 18;
// Labels have come to rest by then, and a still map costs nothing more.
const SETTLED_AFTER_MS = 1500;
const TAP_REACH = 30;

export const EMPTY_SCENE = {
  clock: null,
  camera: null,
  fit: null,
  spots: {},
  labels: {},
  labelsAgeMs: 0,
  stillMs: 0,
};

const cameraGoal = (cars, view) => {
  'worklet';
  const followed = cars.filter(car => view.followed.includes(car.number)).map(car => car.point);
  if (view.closeUp && followed.length > 0) return closeUpOf(followed, view.size);
  return zoomedView(view.overview, followed[0] ?? view.centre ?? view.overview, view.zoom);
};

const labelsFor = (cars, fit, previous, view) => {
  'worklet';
  const dots = cars.map(({number, place, point}) => {
    const {x, y} = toScreen(fit, point);
    return {number, x, y, normal: normalAt(view.track, place, fit, CHORD_POINTS)};
  });
  return placeLabels(dots, previous, view.size);
};

const spotsFor = (cars, fit, labels, previous, elapsedMs) => {
  'worklet';
  const share = 1 - Math.exp(-elapsedMs / LABEL_EASE_MS);
  const spots = {};
  for (const {number, point} of cars) {
    const {x, y} = toScreen(fit, point);
    const goal = labels[number];
    const fromX = previous[number]?.labelX ?? goal.x;
    const fromY = previous[number]?.labelY ?? goal.y;
    spots[number] = {
      x,
      y,
      labelX: fromX + (goal.x - fromX) * share,
      labelY: fromY + (goal.y - fromY) * share,
    };
  }
  return spots;
};

/**
 * `view` is `{track, size, overview, followed, closeUp, centre, zoom}`. The scene's `spots` say, by
 * car number, where each dot is on screen and where its label is from there.
 */
export const nextScene = (scene, motion, view, elapsedMs) => {
  'worklet';
  const clock = advanceClock(scene.clock, motion, elapsedMs);
  const cars = carsAt(motion.frames, clock.t).map(({number, place, path}) => ({
    number,
    place,
    point: pointAt(view.track, place, path),
  }));
  const camera = easeCamera(
    scene.camera,
    cameraGoal(cars, view),
    elapsedMs * Math.max(1, motion.rate),
  );
  const fit = fitOf(camera, view.size, scene.fit);

  const isStill = clock.t === scene.clock?.t && fit === scene.fit;
  if (isStill && scene.stillMs > SETTLED_AFTER_MS) return scene;

  const isDue =
    scene.labelsAgeMs >= PLACE_LABELS_EVERY_MS || cars.some(car => !scene.labels[car.number]);
  const labels = isDue ? labelsFor(cars, fit, scene.labels, view) : scene.labels;
  return {
    clock,
    camera,
    fit,
    labels,
    spots: spotsFor(cars, fit, labels, scene.spots, elapsedMs),
    labelsAgeMs: isDue ? 0 : scene.labelsAgeMs + elapsedMs,
    stillMs: isStill ? scene.stillMs + elapsedMs : 0,
  };
};

/** The number of the car whose dot or label is nearest to a tap; null if none is within reach. */
export const carNear = (spots, tap) => {
  'worklet';
  let nearest = {number: null, distance: TAP_REACH};
  for (const number of Object.keys(spots)) {
    const {x, y, labelX, labelY} = spots[number];
    const distance = Math.min(
      Math.hypot(x - tap.x, y - tap.y),
      Math.hypot(x + labelX - tap.x, y + labelY - tap.y),
    );
    if (distance < nearest.distance) nearest = {number: Number(number), distance};
  }
  return nearest.number;
};
