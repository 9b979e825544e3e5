/*
 * Geometry on a Track (see schemas/live.js). The functions marked 'worklet' also run on the app's
 * UI thread. Metres throughout, with y pointing up.
 */

/** The share of a lap, 0 to 1, of a place (laps plus share; negative on the grid). */
export const lapShare = place => {
  'worklet';
  return place - Math.floor(place);
};

const alongPoints = (points, position) => {
  'worklet';
  const index = Math.floor(position);
  const from = points[index % points.length];
  const to = points[(index + 1) % points.length];
  const part = position - index;
  return {x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part};
};

/** Where a place lies. Off the track's path, and between pit entry and exit, that is the pit lane. */
export const pointAt = (track, place, path) => {
  'worklet';
  const lane = track.pitLane;
  if (lane && path && path !== 'track') {
    const progress = lapShare(place - lane.entry) / lapShare(lane.exit - lane.entry);
    if (progress <= 1) return alongPoints(lane.points, progress * (lane.points.length - 1));
  }
  return alongPoints(track.outline, lapShare(place) * track.outline.length);
};

/** Until a session has shown where they are, a track's sectors are even thirds. */
export const hasSectors = ({sectorBounds}) =>
  sectorBounds.some((bound, index) => Math.abs(bound - (index + 1) / 3) > 0.0005);

const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

/** The length of a line through the points; a closed one returns to its first point. */
export const lineLength = (points, {closed = false} = {}) =>
  points.reduce(
    (sum, point, index) => (index ? sum + distance(points[index - 1], point) : sum),
    closed ? distance(points[points.length - 1], points[0]) : 0,
  );

/** `count` points evenly spaced round the loop through `points`, beginning at the first. */
export const resampleLoop = (points, count) => {
  const step = lineLength(points, {closed: true}) / count;
  const even = [];
  let travelled = 0;
  points.forEach((point, index) => {
    const length = distance(point, points[(index + 1) % points.length]);
    while (even.length < count && even.length * step < travelled + length) {
      even.push(alongPoints(points, index + (even.length * step - travelled) / length));
    }
    travelled += length;
  });
  return even;
};

export const boundsOf = points => {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    minX: Math.min(...xs),
    maxX: Math.max(...xs),
    minY: Math.min(...ys),
    maxY: Math.max(...ys),
  };
};

/** The scale and offsets that centre points in a box whose y points down; see `toScreen`. */
export const fitToBox = (points, {width, height, padding = 0}) => {
  const {minX, maxX, minY, maxY} = boundsOf(points);
  const scale = Math.min(
    (width - 2 * padding) / (maxX - minX),
    (height - 2 * padding) / (maxY - minY),
  );
  return {
    scale,
    left: width / 2 - (scale * (minX + maxX)) / 2,
    top: height / 2 + (scale * (minY + maxY)) / 2,
  };
};

export const toScreen = (fit, point) => {
  'worklet';
  return {x: fit.left + point.x * fit.scale, y: fit.top - point.y * fit.scale};
};

/** SVG path data for points drawn with a fit. */
export const svgPathOf = (points, fit, {closed = false} = {}) =>
  points
    .map((point, index) => {
      const {x, y} = toScreen(fit, point);
      return `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('') + (closed ? 'Z' : '');

/** By the sign of the loop's area, with y pointing up. A figure of eight goes by its larger half. */
export const runsClockwise = points =>
  points.reduce((area, point, index) => {
    const before = points.at(index - 1);
    return area + before.x * point.y - point.x * before.y;
  }, 0) < 0;

const LANE = {steps: 28, taperSteps: 4, besideM: 26};

/** The points of a made-up pit lane on one `side` of the track, from share `entry` to `exit`. */
export const laneBeside = ({outline}, {entry, exit, side}) =>
  Array.from({length: LANE.steps + 1}, (_, step) => {
    const place = entry + (lapShare(exit - entry) * step) / LANE.steps;
    const [point, next] = [place, place + 1 / outline.length].map(at => pointAt({outline}, at));
    const taper = Math.min(step, LANE.steps - step, LANE.taperSteps) / LANE.taperSteps;
    const left = ((side === 'left' ? 1 : -1) * LANE.besideM * taper) / distance(point, next);
    return {x: point.x - (next.y - point.y) * left, y: point.y + (next.x - point.x) * left};
  });
