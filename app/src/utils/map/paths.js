/*
 * The track as SVG paths, made on the UI thread so that it is sharp at any zoom. Drawing is slow and
 * moving a drawing is not, so one reaches past the map's edges and is slid along until it runs out.
 * Coordinates are whole numbers of PATH_UNITS to a point, which are quick to print.
 */
import {pointAt, toScreen} from '../../../../core/track';

export const PATH_UNITS = 10;
export const OVERSCAN = 80;
const MOST_SLIDE = 55;
const MOST_STRETCH = 0.04;

/** The transform about the map's middle that turns a drawing made at `drawn` into one at `fit`. */
export const slideOf = (drawn, fit, size) => {
  'worklet';
  const scale = fit.scale / drawn.scale;
  return {
    x: fit.left - scale * drawn.left - ((1 - scale) * size.width) / 2,
    y: fit.top - scale * drawn.top - ((1 - scale) * size.height) / 2,
    scale,
  };
};

/** The fit to draw the track at: the one it is `drawn` at, for as long as that can be slid to `fit`. */
export const fitToDraw = (drawn, fit, size) => {
  'worklet';
  if (!drawn) return fit;
  const {x, y, scale} = slideOf(drawn, fit, size);
  const reaches = Math.max(Math.abs(x), Math.abs(y)) < MOST_SLIDE;
  return reaches && Math.abs(scale - 1) < MOST_STRETCH ? drawn : fit;
};

const stepTo = (command, x, y) => {
  'worklet';
  return `${command}${Math.round(x * PATH_UNITS)} ${Math.round(y * PATH_UNITS)}`;
};

/** The parts of a line that are within `size` and the overscan around it. */
export const visiblePath = (points, closed, fit, size) => {
  'worklet';
  const steps = closed ? points.length : points.length - 1;
  let path = '';
  let penDown = false;
  let from = toScreen(fit, points[0]);
  for (let index = 1; index <= steps; index++) {
    const to = toScreen(fit, points[index % points.length]);
    const isVisible =
      Math.max(from.x, to.x) > -OVERSCAN &&
      Math.max(from.y, to.y) > -OVERSCAN &&
      Math.min(from.x, to.x) < size.width + OVERSCAN &&
      Math.min(from.y, to.y) < size.height + OVERSCAN;
    if (isVisible && !penDown) path += stepTo('M', from.x, from.y);
    if (isVisible) path += stepTo('L', to.x, to.y);
    penDown = isVisible;
    from = to;
  }
  return path;
};

/** Strokes through points given as `[along, across]` the track from a share of the lap, on screen. */
const strokeAt = (track, fit, share, points) => {
  'worklet';
  const {x, y} = toScreen(fit, pointAt(track, share));
  const next = toScreen(fit, pointAt(track, share + 1 / track.outline.length));
  const heading = Math.atan2(next.y - y, next.x - x);
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  const step = ([along, across], index) =>
    stepTo(index ? 'L' : 'M', x + along * cos - across * sin, y + along * sin + across * cos);
  return points.map(step).join('');
};

/** Lines of `length` points across the track, at these shares of the lap. */
export const crossingPath = (track, fit, shares, length) => {
  'worklet';
  const ends = [-length / 2, length / 2].map(across => [0, across]);
  return shares.map(share => strokeAt(track, fit, share, ends)).join('');
};

/** An arrow from the timing line, `aside` points to the right of it, that points the cars' way. */
export const arrowPath = (track, fit, aside) => {
  'worklet';
  return strokeAt(track, fit, 0, [
    [4, aside],
    [15, aside],
    [12, aside - 2.5],
    [15, aside],
    [12, aside + 2.5],
  ]);
};
