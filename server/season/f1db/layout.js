/* F1DB's drawing of a layout as a Track. */
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {svgPathProperties as SvgPath} from 'svg-path-properties';
import {lineLength} from '../../../core/track.js';
import {restartLoop} from '../outline.js';
import {inFile} from './files.js';
import {findStartLine} from './startLines.js';

const POINTS = 400;

/** Evenly spaced points along the drawing's path, in its own units, with y pointing down. */
const tracePath = svg => {
  const data = /<path\b[^>]*?\sd="([^"]+)"/.exec(svg)?.[1];
  const path = data && new SvgPath(data);
  if (!(path?.getTotalLength() > 0)) throw new Error('it draws no path');
  const step = path.getTotalLength() / POINTS;
  return Array.from({length: POINTS}, (_, index) => path.getPointAtLength(index * step));
};

const toMetres = (points, lengthM) => {
  const scale = lengthM / lineLength(points, {closed: true});
  const bottom = Math.max(...points.map(point => point.y));
  const tenths = units => Math.round(units * scale * 10) / 10;
  return points.map(({x, y}) => ({x: tenths(x), y: tenths(bottom - y)}));
};

/** The Track, or null if the checkout has no drawing. Its sectors are thirds until learned. */
export const readLayout = (root, id, {lengthM, clockwise}) => {
  const path = join(root, 'src/assets/circuits/white', `${id}.svg`);
  if (!existsSync(path)) return null;
  const points = inFile(path, () => tracePath(readFileSync(path, 'utf8')));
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
