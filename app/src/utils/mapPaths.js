/*
 * The track as SVG paths, made on the UI thread whenever the camera moves, so that it is sharp at
 * any zoom. Coordinates are whole numbers of PATH_UNITS to a point, which are quick to print.
 */
import {toScreen} from '../../../core/track';

export const PATH_UNITS = 10;
// Wider than the track's stroke, so that the cut ends are never seen.
const MARGIN = 30;

const stepTo = (command, x, y) => {
  'worklet';
  return `${command}${Math.round(x * PATH_UNITS)} ${Math.round(y * PATH_UNITS)}`;
};

/** The parts of a line that are within `size`. */
export const visiblePath = (points, closed, fit, size) => {
  'worklet';
  const steps = closed ? points.length : points.length - 1;
  let path = '';
  let penDown = false;
  let from = toScreen(fit, points[0]);
  for (let index = 1; index <= steps; index++) {
    const to = toScreen(fit, points[index % points.length]);
    const isVisible =
      Math.max(from.x, to.x) > -MARGIN &&
      Math.max(from.y, to.y) > -MARGIN &&
      Math.min(from.x, to.x) < size.width + MARGIN &&
      Math.min(from.y, to.y) < size.height + MARGIN;
    if (isVisible && !penDown) path += stepTo('M', from.x, from.y);
    if (isVisible) path += stepTo('L', to.x, to.y);
    penDown = isVisible;
    from = to;
  }
  return path;
};

/** A line of `length` points across the track at the timing line. */
export const startLinePath = ({outline}, fit, length) => {
  'worklet';
  const {x, y} = toScreen(fit, outline[0]);
  const next = toScreen(fit, outline[1]);
  const heading = Math.atan2(next.y - y, next.x - x);
  const dx = (Math.sin(heading) * length) / 2;
  const dy = (Math.cos(heading) * length) / 2;
  return stepTo('M', x - dx, y + dy) + stepTo('L', x + dx, y - dy);
};
