/*
 * A kit for cel-shaded models. A part is a function of `{pen, camera, paints}` that draws itself,
 * and names its colours by their keys in `paints`.
 */
import {dot, minus} from './camera.js';
import {fillShapes, INK, lit, shaded, strokeLines} from './ink.js';

const SUN = [0.3, 0.78, 0.55];
const LIT_ABOVE = 0.86;
const SHADED_BELOW = 0.42;
const LINE_M = 0.045;
const AXES = {x: 0, y: 1, z: 2};

const cross = (a, b) =>
  [0, 1, 2].map(i => a[(i + 1) % 3] * b[(i + 2) % 3] - a[(i + 2) % 3] * b[(i + 1) % 3]);
const after = (list, index) => list[(index + 1) % list.length];
const lineWidth = scale => Math.min(9, LINE_M * scale + 1);

const normalOf = points => {
  const sum = points
    .map((point, index) => cross(point, after(points, index)))
    .reduce((total, part) => total.map((value, axis) => value + part[axis]));
  return sum.map(value => value / Math.hypot(...sum));
};

/** A skin over rings of points. Each ring runs anticlockwise, as seen from the next. */
const solid = (paint, rings, {endPaint} = {}) => {
  const points = rings.flat();
  const ids = rings.map((ring, at) => ring.map((_, index) => at * ring.length + index));
  const sides = ids
    .slice(1)
    .flatMap((ring, at) =>
      ring.map((id, i) => [ids[at][i], after(ids[at], i), after(ring, i), id]),
    );
  const faces = [ids[0].toReversed(), ...sides, ids.at(-1)].map(corners => {
    const normal = normalOf(corners.map(id => points[id]));
    const edges = corners.map((id, index) => [id, after(corners, index)]);
    return {corners, edges, normal, light: dot(normal, SUN)};
  });
  const keyOf = (from, to) => from * points.length + to;

  return ({pen, camera, paints}) => {
    const spots = points.map(camera.project);
    const onSheet = corners => corners.map(id => spots[id]);
    const shown = faces.filter(
      face => dot(face.normal, minus(camera.eye, points[face.corners[0]])) > 0,
    );
    const fill = (colour, test) =>
      fillShapes(
        pen,
        colour,
        shown.filter(test).map(face => onSheet(face.corners)),
      );
    const edges = shown.flatMap(face => face.edges);
    const inner = new Set(edges.map(([from, to]) => keyOf(to, from)));
    const outline = edges.filter(edge => !inner.has(keyOf(...edge)));

    strokeLines(pen, INK, lineWidth(spots[0][2]), outline.map(onSheet));
    fill(paints[paint], Boolean);
    fill(shaded(paints[paint]), face => face.light < SHADED_BELOW);
    fill(lit(paints[paint], paint === 'dark' ? 0.12 : undefined), face => face.light > LIT_ABOVE);
    if (endPaint) fill(paints[endPaint], face => face === faces.at(-1));
  };
};

// A cross-section with rounded corners: shares of its half width, and of its height.
// prettier-ignore
const SECTION = [[-0.6, 0], [-1, 0.3], [-1, 0.7], [-0.55, 1], [0.55, 1], [1, 0.7], [1, 0.3], [0.6, 0]];

/** A body through cross-sections `[x, bottom, top, half width]`, from back to front. */
export const hull = (paint, sections, {z = 0, pinch = 0, endPaint} = {}) => {
  const ringOf = ([x, bottom, top, half]) =>
    SECTION.map(([out, up]) => [
      x,
      bottom + (top - bottom) * up,
      z + half * out * (1 - pinch * up),
    ]);
  return solid(paint, sections.map(ringOf), {endPaint});
};

/** An anticlockwise side view of `[x, y]` points, made `width` thick about `z`. */
export const slab = (paint, profile, {z = 0, width}) =>
  solid(
    paint,
    [z - width / 2, z + width / 2].map(side => profile.map(point => [...point, side])),
  );

export const tube =
  (paint, width, points) =>
  ({pen, camera, paints}) => {
    const line = points.map(camera.project);
    const scale = line[0][2];
    strokeLines(pen, INK, width * scale + lineWidth(scale) / 2, [line]);
    strokeLines(pen, paints[paint], width * scale, [line]);
  };

/** Flat artwork, which `draw` makes in centimetres. It shows from its front only. */
export const decal =
  ({at, right, down}, draw) =>
  scene => {
    const {pen, camera} = scene;
    const [x, y] = camera.project(at);
    const [[a, b], [c, d]] = [right, down].map(way =>
      minus(camera.project(at.map((value, axis) => value + way[axis] / 100)), [x, y]),
    );
    if (a * d <= b * c) return;
    pen.save();
    pen.transform(a, b, c, d, x, y);
    draw(scene);
    pen.restore();
  };

/** Parts that always cover one another in this order. */
export const layers =
  (...parts) =>
  scene =>
    parts.forEach(part => part(scene));

/** Parts below and above a plane. That on the camera's side covers the other. */
export const parted = (axis, at, below, above) => scene =>
  (scene.camera.eye[AXES[axis]] > at ? layers(below, above) : layers(above, below))(scene);

/** A middle part between a pair, which `side(-1)` and `side(1)` make. */
export const flanked = (z, middle, side) =>
  parted('z', -z, side(-1), parted('z', z, middle, side(1)));
