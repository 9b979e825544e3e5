/* A drawing of a layout, F1DB's or the operator's, as a Track. */
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {svgPathProperties as SvgPath} from 'svg-path-properties';
import {lineLength} from '../../../core/track.js';
import {restartLoop} from '../outline.js';
import {inFile} from './files.js';
import {findStartLine} from './startLines.js';

const POINTS = 400;
// In steps between points. Wider than this, a gap is no slip of the pen.
const MOST_LEAP = 10;

const pathsIn = svg => [
  ...new Set(Array.from(svg.matchAll(/<path\b[^<>]*?\sd=["']([^"']+)/g), match => match[1])),
];

/** Evenly spaced points along the drawing's path, in its own units, with y pointing down. */
const tracePath = svg => {
  const [data] = pathsIn(svg);
  const path = data && new SvgPath(data);
  if (!(path?.getTotalLength() > 0)) throw new Error('it draws no path');
  const step = path.getTotalLength() / POINTS;
  return Array.from({length: POINTS}, (_, index) => path.getPointAtLength(index * step));
};

/** F1DB's drawings are all of one kind, but the operator's may be of anything. */
const traceOneLap = svg => {
  const {length} = pathsIn(svg);
  if (length > 1) throw new Error(`it has ${length} paths; keep only the lap's`);
  const points = tracePath(svg);
  const longest = (MOST_LEAP * lineLength(points)) / POINTS;
  if (points.some((point, index) => lineLength([points.at(index - 1), point]) > longest)) {
    throw new Error('its path is not one closed line');
  }
  return points;
};

const toMetres = (points, lengthM) => {
  const scale = lengthM / lineLength(points, {closed: true});
  const bottom = Math.max(...points.map(point => point.y));
  const tenths = units => Math.round(units * scale * 10) / 10;
  return points.map(({x, y}) => ({x: tenths(x), y: tenths(bottom - y)}));
};

/** The Track that an SVG file draws. Its sectors are thirds until learned. */
const readDrawing = (path, trace, {id, lengthM, clockwise}) => {
  const points = inFile(path, () => trace(readFileSync(path, 'utf8')));
  return {
    outline: toMetres(restartLoop(points, findStartLine(id, points, clockwise)), lengthM),
    lengthM,
    source: 'f1db',
    sectorBounds: [0.333, 0.667, 1],
    miniSectorCount: 0,
    miniSectorEnds: null,
    pitLane: null,
  };
};

/** Null if the checkout has no drawing. */
export const readLayout = (root, id, course) => {
  const path = join(root, 'src/assets/circuits/white', `${id}.svg`);
  return existsSync(path) ? readDrawing(path, tracePath, {...course, id}) : null;
};

export const readOwnDrawing = (path, lengthM) =>
  readDrawing(path, traceOneLap, {lengthM, clockwise: true});
