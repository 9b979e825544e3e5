/* What part of the track the map shows. A camera is `{x, y, scale}`: metres, and points a metre. */
import {clamp} from 'react-native-reanimated';
import {boundsOf, fitToBox} from '../../../../core/track';

const EDGE = 14;
const EASE_MS = 160;
const AT_REST_POINTS = 0.05;
const AT_REST_SCALE = 0.0005;
const PACK_MARGIN = 40;
const CLOSE_UP = {mostScale: 1.6, marginM: 45};

/** The camera that shows all the points in a `box`, and how far from there it may move. */
export const overviewOf = (points, {width, height}) => {
  const {minX, maxX, minY, maxY} = boundsOf(points);
  const {scale} = fitToBox(points, {width, height: Math.max(4 * EDGE, height), padding: EDGE});
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return {x, y, scale, reachX: maxX - x, reachY: maxY - y};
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

/** As close as keeps a pack in view, with room for its labels, or the overview if that is closer. */
export const packViewOf = (points, box, overview) => {
  'worklet';
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = Math.min(
    CLOSE_UP.mostScale,
    (box.width - 2 * PACK_MARGIN) / (maxX - minX),
    (box.height - 2 * PACK_MARGIN) / (maxY - minY),
  );
  return scale > overview.scale ? {x: (minX + maxX) / 2, y: (minY + maxY) / 2, scale} : overview;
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
