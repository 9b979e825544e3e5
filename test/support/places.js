/* How far dots, as the app draws them, are from a recording's own positions. */
import {join} from 'node:path';
import {resampleLoop} from '../../core/track.js';
import {readLayout} from '../../server/season/f1db/layout.js';
import {learnTrack} from '../../server/timing/engine.js';
import {quantile, sum} from '../../server/timing/maths.js';
import {distanceBetween} from '../../server/timing/track/trail.js';
import {readRecording} from './feed.js';
import {carIn, drawnAt, frameAt, play} from './frames.js';
import {DATA} from './needs.js';

const FAR_M = 100;

export const drawingOf = (layoutId, lengthM, clockwise) =>
  readLayout(join(DATA, 'f1db'), layoutId, {lengthM, clockwise});

/** A recording played as an import plays it, on a layout of which `track` is known. */
export const playImported = async ({path, type, track = null}) => {
  const messages = [...(await readRecording(path)).withoutCarData];
  return {...play({type, track: learnTrack({type, track, messages}), messages}), messages};
};

/** Every position of a moving car. One that repeats is a car at rest, or stands for no fix. */
const fixesOf = messages => {
  const samples = messages.flatMap(({topic, data}) => (topic === 'Position' ? data.Position : []));
  return samples.slice(0, -1).flatMap((sample, index) => {
    const time = Date.parse(sample.Timestamp);
    return Object.entries(sample.Entries)
      .filter(([number, {X}]) => X !== 0 && X !== samples[index + 1].Entries[number]?.X)
      .map(([number, {X, Y}]) => ({number: Number(number), time, x: X / 10, y: Y / 10}));
  });
};

/** The positions of a run's cars while its session is running, pit lane and safety cars included. */
export const runningFixes = ({messages, frames}) =>
  fixesOf(messages).filter(({number, time}) => {
    const frame = frameAt(frames, time);
    return frame?.phase === 'running' && carIn(frame, number);
  });

/** Those of `fixes` that are on the track under a green flag, in the frames of `run`. */
export const onGreenTrack = (fixes, {frames}) =>
  fixes.filter(({number, time}) => {
    const frame = frameAt(frames, time);
    return frame.flag === 'green' && carIn(frame, number).path === 'track';
  });

/** `{medianM, p95M}`, the per cent of dots over 100 m off, and how many fixes were `undrawn`. */
export const errorsOf = (run, fixes) => {
  const errors = [];
  for (const fix of fixes) {
    const dot = drawnAt(run, fix.number, fix.time);
    if (dot) errors.push(distanceBetween(fix, dot));
  }
  return {
    medianM: quantile(errors, 0.5),
    p95M: quantile(errors, 0.95),
    farPercent: (100 * errors.filter(metres => metres > FAR_M).length) / errors.length,
    count: errors.length,
    undrawn: fixes.length - errors.length,
  };
};

const centred = points => {
  const [x, y] = ['x', 'y'].map(axis => sum(points.map(point => point[axis])) / points.length);
  return {x, y, points: points.map(point => ({x: point.x - x, y: point.y - y}))};
};

/** F1DB's drawing, turned and moved onto the learned outline. It keeps its own start line. */
export const laidOver = (drawing, learned) => {
  const target = centred(resampleLoop(learned.outline, drawing.outline.length));
  const own = centred(drawing.outline);
  const fits = own.points.map((_, start) => {
    const loop = [...own.points.slice(start), ...own.points.slice(0, start)];
    const cos = sum(loop.map(({x, y}, i) => x * target.points[i].x + y * target.points[i].y));
    const sin = sum(loop.map(({x, y}, i) => x * target.points[i].y - y * target.points[i].x));
    return {angle: Math.atan2(sin, cos), match: Math.hypot(cos, sin)};
  });
  const {angle} = fits.sort((a, b) => b.match - a.match)[0];
  const moved = point => {
    const [x, y] = [point.x - own.x, point.y - own.y];
    return {
      x: target.x + x * Math.cos(angle) - y * Math.sin(angle),
      y: target.y + x * Math.sin(angle) + y * Math.cos(angle),
    };
  };
  const {outline, pitLane} = drawing;
  return {
    ...drawing,
    outline: outline.map(moved),
    pitLane: pitLane && {...pitLane, points: pitLane.points.map(moved)},
  };
};
