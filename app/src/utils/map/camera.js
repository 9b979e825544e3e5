/* What part of the track the map shows. A camera is `{x, y, scale}`: metres, and points a metre. */
import {clamp} from 'react-native-reanimated';
import {boundsOf, fitToBox} from '../../../../core/track';

// The map's shape beside the tower on an upright phone. It is fixed, so that the track keeps its
// bearing when a card opens, and in Battle.
const USUAL_BOX = {width: 230, height: 440};
const TURN_STEP_DEGREES = 5;
const EDGE = 16;
const EASE_MS = 160;
const AT_REST_POINTS = 0.05;
const AT_REST_SCALE = 0.0005;
const CLOSE_UP = {mostScale: 1.6, marginM: 45};

const turned = (points, degrees) => {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return points.map(({x, y}) => ({x: x * cos - y * sin, y: x * sin + y * cos}));
};

/** The track, turned to the bearing at which it is drawn largest. */
export const turnToFit = track => {
  let best = {degrees: 0, scale: 0};
  for (let degrees = -90; degrees < 90; degrees += TURN_STEP_DEGREES) {
    const {scale} = fitToBox(turned(track.outline, degrees), USUAL_BOX);
    if (scale > best.scale) best = {degrees, scale};
  }
  const {outline, pitLane} = track;
  return {
    ...track,
    outline: turned(outline, best.degrees),
    pitLane: pitLane && {...pitLane, points: turned(pitLane.points, best.degrees)},
  };
};

/** The camera that shows the whole track above `foot`, and how far from there it may move. */
export const overviewOf = (track, {width, height}, foot) => {
  const {minX, maxX, minY, maxY} = boundsOf(track.outline);
  const box = {width, height: Math.max(4 * EDGE, height - foot), padding: EDGE};
  const {scale} = fitToBox(track.outline, box);
  const lift = foot / 2 / scale;
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2 - lift,
    scale,
    reachX: (maxX - minX) / 2,
    reachY: (maxY - minY) / 2 + lift,
  };
};

/** The overview zoomed towards a point. The less the zoom, the nearer it stays to the middle. */
export const zoomedView = (overview, centre, zoom) => {
  'worklet';
  const freedom = Math.min(1, zoom - 1);
  const {x, y, reachX, reachY} = overview;
  return {
    x: clamp(centre.x, x - reachX * freedom, x + reachX * freedom),
    y: clamp(centre.y, y - reachY * freedom, y + reachY * freedom),
    scale: overview.scale * zoom,
  };
};

/** As close as keeps all the points in view, whichever way the track turns. */
export const closeUpOf = (points, size) => {
  'worklet';
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  const reach = points.reduce(
    (most, point) => Math.max(most, Math.hypot(point.x - x, point.y - y)),
    0,
  );
  const scale = Math.min(size.width, size.height) / 2 / (reach + CLOSE_UP.marginM);
  return {x, y, scale: Math.min(CLOSE_UP.mostScale, scale)};
};

/** A step towards `goal`, or no step once the rest of the way could not be seen. */
export const easeCamera = (camera, goal, elapsedMs) => {
  'worklet';
  if (!camera) return goal;
  const offPoints = Math.hypot(goal.x - camera.x, goal.y - camera.y) * camera.scale;
  if (offPoints < AT_REST_POINTS && Math.abs(goal.scale / camera.scale - 1) < AT_REST_SCALE)
    return camera;
  const share = 1 - Math.exp(-elapsedMs / EASE_MS);
  return {
    x: camera.x + (goal.x - camera.x) * share,
    y: camera.y + (goal.y - camera.y) * share,
    scale: camera.scale + (goal.scale - camera.scale) * share,
  };
};

/** The camera as a fit for `toScreen`; the `previous` one if equal, so the track is left alone. */
export const fitOf = ({x, y, scale}, size, previous) => {
  'worklet';
  const left = size.width / 2 - x * scale;
  const top = size.height / 2 + y * scale;
  const isSame = previous?.scale === scale && previous.left === left && previous.top === top;
  return isSame ? previous : {scale, left, top};
};
