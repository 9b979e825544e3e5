/* One picture of the map from the one before. All of this runs on the UI thread. */
import {lapShare, pointAt} from '../../../../core/track';
import {closeUpOf, easeCamera, fitOf, packViewOf, zoomedView} from './camera';
import {chooseSlot, offsetOf, SLOTS} from './labels';
import {advanceClock, dotsAt, GHOST, SAFETY_CAR} from './movement';
import {fitToDraw} from './paths';

// After this many still pictures the labels have come to rest, and the map costs nothing more.
const SETTLED_AFTER = 240;
// Labels take turns to look for a slot, which spreads the work: each has one in so many pictures.
const PICTURES_A_ROUND = 24;
// The track's direction is taken over this many points either way, so that chicanes shake no label.
const DIRECTION_OVER = 20;
const GLIDE_MS = 90;
const FADE_MS = 200;
const JUMP_MS = 2000;
const TAP_REACH = 30;
const START = {from: -0.08, to: 0.4};
const AT_REST = {x: 0, y: 0};

export const EMPTY_SCENE = {
  clock: null,
  camera: null,
  ground: null,
  fit: null,
  drawn: null,
  spots: {},
  labels: {},
  turn: 0,
  stirs: 0,
  stills: 0,
};

/** In the overview a grid is one blot, so the camera closes in from there to the first corners. */
const isStarting = dots => {
  'worklet';
  const onTrack = dots.filter(dot => dot.path === 'track');
  return onTrack.length > 1 && onTrack.every(({place}) => place > START.from && place < START.to);
};

const cameraGoal = (dots, points, {stage, followed, showsStart, centre, zoom}) => {
  'worklet';
  if (showsStart && zoom === 1 && isStarting(dots))
    return packViewOf(points, stage.box, stage.overview);
  const targets = points.filter((_, index) => followed.includes(dots[index].number));
  if (stage.closeUp && targets.length > 0) return closeUpOf(targets, stage.box);
  // A car that is in its garage or out of the race has no dot to zoom in on.
  if (targets.length < followed.length) return stage.overview;
  return zoomedView(stage.overview, targets[0] ?? centre ?? stage.overview, zoom);
};

/** The unit vector on screen to the left of the track, from the outline's points `reach` either way. */
const leftAt = (outline, place, reach) => {
  'worklet';
  const {length} = outline;
  const index = Math.floor(lapShare(place) * length);
  const from = outline[(index + length - reach) % length];
  const to = outline[(index + 1 + reach) % length];
  const x = from.y - to.y;
  const y = from.x - to.x;
  const size = Math.sqrt(x * x + y * y) || 1;
  return {x: x / size, y: y / size};
};

/** A label `{slot, room, rest, goal, x, y, opacity}` a picture on: it glides to its slot, or fades. */
const easedLabel = (spot, choice, before, map, elapsedMs) => {
  'worklet';
  const {slot, room, rest} = choice;
  const fade = elapsedMs / FADE_MS;
  if (slot === null) {
    const {x, y} = before ?? AT_REST;
    const opacity = Math.max(0, (before?.opacity ?? 0) - fade);
    return {slot, room, rest, goal: AT_REST, x, y, opacity};
  }
  const goal = offsetOf(spot, SLOTS[slot], map.needs[spot.number], map.clear);
  const from = before?.opacity > 0 ? before : goal;
  const share = Math.min(1, elapsedMs / GLIDE_MS);
  const x = from.x + (goal.x - from.x) * share;
  const y = from.y + (goal.y - from.y) * share;
  return {slot, room, rest, goal, x, y, opacity: Math.min(1, (before?.opacity ?? 0) + fade)};
};

const nextLabels = (scene, spots, fit, {stage, needs, clear}, elapsedMs) => {
  'worklet';
  const labels = {};
  const map = {spots, labels: scene.labels, needs, marks: stage.marks, fit, box: stage.box, clear};
  for (const spot of spots) {
    const before = scene.labels[spot.number];
    if (!needs[spot.number]) continue;
    if (!spot.isDue && before.slot === null && before.opacity === 0) {
      labels[spot.number] = before;
      continue;
    }
    // New labels must see each other, or a whole field would arrive on top of itself.
    if (!before) map.labels = {...scene.labels, ...labels};
    labels[spot.number] = easedLabel(
      spot,
      spot.isDue ? chooseSlot(spot, map) : before,
      before,
      map,
      elapsedMs,
    );
  }
  return labels;
};

/**
 * `view` is `{stage, followed, showsStart, centre, zoom, needs, clear, stirs}`: see stage.js, roles.js and
 * labels.js. `stirs` counts changes that the scene cannot see for itself. By car number, the scene's
 * `spots` say where each dot is on screen, and its `labels` how far from there its code is.
 */
export const nextScene = (scene, motion, view, elapsedMs) => {
  'worklet';
  const {track, box, size, ground} = view.stage;
  const clock = advanceClock(scene.clock, motion, elapsedMs);
  const {dots, share} = dotsAt(motion.frames, clock.t);
  const points = dots.map(dot => pointAt(track, dot.place + dot.step * share, dot.path));
  const goal = cameraGoal(dots, points, view);
  const from = ground === scene.ground ? scene.camera : null;
  const camera = easeCamera(from, goal, elapsedMs * Math.max(1, motion.rate));
  const fit = fitOf(camera, box, scene.fit);

  const isStill = clock.t === scene.clock?.t && fit === scene.fit && view.stirs === scene.stirs;
  if (isStill && scene.stills > SETTLED_AFTER) return scene;

  const {outline, lengthM} = track;
  const edges = Math.floor((DIRECTION_OVER * outline.length) / (lengthM * fit.scale));
  const reach = Math.min(edges, Math.floor(outline.length / 8));
  // After a jump, nothing of how the labels stood still holds.
  const hasJumped = !from || Math.abs(clock.t - scene.clock.t) > JUMP_MS * Math.max(1, motion.rate);
  const past = hasJumped ? EMPTY_SCENE : scene;
  const spots = {};
  const list = dots.map(({number, place, step}, turn) => {
    const x = fit.left + points[turn].x * fit.scale;
    const y = fit.top - points[turn].y * fit.scale;
    const before = past.spots[number];
    const aheadX = before ? (x - before.x) * PICTURES_A_ROUND : 0;
    const aheadY = before ? (y - before.y) * PICTURES_A_ROUND : 0;
    const isDue = !past.labels[number] || (past.turn + turn) % PICTURES_A_ROUND === 0;
    const isNamed = isDue || past.labels[number].slot !== null;
    const left = isNamed ? leftAt(outline, place + step * share, reach) : null;
    return (spots[number] = {number, x, y, left, aheadX, aheadY, isDue});
  });
  return {
    clock,
    camera,
    ground,
    fit,
    // A camera at rest gets an exact drawing.
    drawn: fit === scene.fit || !from ? fit : fitToDraw(scene.drawn, fit, size),
    spots,
    labels: nextLabels(past, list, fit, view, elapsedMs),
    turn: scene.turn + 1,
    stirs: view.stirs,
    stills: isStill ? scene.stills + 1 : 0,
  };
};

/** The number of the car whose dot or label is nearest to a tap; null if none is within reach. */
export const carNear = ({spots, labels}, tap) => {
  'worklet';
  let nearest = {number: null, distance: TAP_REACH};
  for (const {number, x, y} of Object.values(spots)) {
    const label = labels[number];
    if (!label || number === SAFETY_CAR || number === GHOST) continue;
    const toLabel =
      label.opacity > 0 ? Math.hypot(x + label.x - tap.x, y + label.y - tap.y) : Infinity;
    const distance = Math.min(Math.hypot(x - tap.x, y - tap.y), toLabel);
    if (distance < nearest.distance) nearest = {number, distance};
  }
  return nearest.number;
};
