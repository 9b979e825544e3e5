import {lineLength, pointAt, resampleLoop} from '../../../core/track.js';
import {median, quantile} from '../maths.js';
import {followTrail, nearestOn} from './projection.js';
import {distanceBetween, isUnbroken, roundPoint} from './trail.js';

const POINT_EVERY_M = 8;
const SHORTEST_LAP_M = 500;
const LONGEST_LAP_M = 30_000;
// The line is known only from when a message arrived, which is good to a fraction of a second.
const LINE_WITHIN_M = 70;
const ON_OUTLINE_M = 20;
// A racing line is 2% shorter than the official lap, and a changed corner may take as much again.
const LENGTH_WITHIN = 0.06;
const AWAY_FROM_LINE_M = 200;

/**
 * Whether a way from line to line passes the line in between, in the same direction. Timing may
 * miss a crossing, as on leaving the grid, and then gives two laps as one.
 */
export const goesRoundTwice = points => {
  const [line] = points;
  const awayFrom = point => distanceBetween(point, line) > AWAY_FROM_LINE_M;
  const [from, to] = [points.findIndex(awayFrom), points.findLastIndex(awayFrom)];
  const leaving = points[from];
  const isAt = (spot, index) =>
    nearestOn(points, spot, {from: index, to: index + 1, heading: null}).offM < ON_OUTLINE_M;
  // It is at the line again, and soon after at the spot where it first left the line behind.
  for (let index = from, atLineM = Infinity; from > 0 && index < to - 1; index++) {
    atLineM = isAt(line, index) ? 0 : atLineM + distanceBetween(points[index], points[index + 1]);
    if (atLineM < 2 * AWAY_FROM_LINE_M && isAt(leaving, index)) return true;
  }
  return false;
};

export const isNearLength = (lengthM, knownM) => Math.abs(lengthM / knownM - 1) < LENGTH_WITHIN;

/** Whether a trail from line to line is one whole lap, with no positions missing. */
export const isCleanLap = trail => {
  const lengthM = lineLength(trail);
  const closes = distanceBetween(trail[0], trail.at(-1)) < LINE_WITHIN_M;
  const isLapLong = lengthM > SHORTEST_LAP_M && lengthM < LONGEST_LAP_M;
  return closes && isLapLong && isUnbroken(trail) && !goesRoundTwice(trail);
};

/** A lap's trail with each point's place, or null if the lap was not run on this outline. */
export const fitLap = (track, trail) => {
  const {lengthM} = track;
  const fitted = followTrail(track, trail, 0);
  const offM = quantile(
    fitted.map(point => point.offM),
    0.99,
  );
  const startsAtLine = Math.abs(fitted[0].place) * lengthM < LINE_WITHIN_M;
  const endsAtLine = Math.abs(fitted.at(-1).place - 1) * lengthM < LINE_WITHIN_M;
  return offM < ON_OUTLINE_M && startsAtLine && endsAtLine ? fitted : null;
};

/** A lap may end a little past where it began, which would put a kink in the loop. */
const loopOf = trail => {
  const last = trail.findLastIndex(point => distanceBetween(point, trail[0]) > LINE_WITHIN_M);
  const points = trail.slice(0, last + 1);
  for (const point of trail.slice(last + 1, -1)) {
    const before = points.at(-1);
    if (before && distanceBetween(before, point) >= distanceBetween(before, trail[0])) break;
    points.push(point);
  }
  const lengthM = lineLength(points, {closed: true});
  return {outline: resampleLoop(points, Math.round(lengthM / POINT_EVERY_M)), lengthM};
};

/** The outline and length that clean laps agree on, or null if one of them went another way. */
export const outlineOf = trails => {
  const loops = trails.map(loopOf).sort((a, b) => a.lengthM - b.lengthM);
  const base = loops[Math.floor(loops.length / 2)];
  const fitted = loops[0].lengthM > SHORTEST_LAP_M && trails.map(trail => fitLap(base, trail));
  if (!fitted || fitted.includes(null)) return null;

  // A lap may begin at a crawl, but ends at speed, where timing's word of the line is usually heard.
  const line = median(fitted.map(lap => lap.at(-1).place));
  const fromLine = base.outline.map((_, index) =>
    pointAt(base, line + index / base.outline.length),
  );
  const views = loops.map(loop =>
    followTrail(loop, fromLine, 0).map(({place}) => pointAt(loop, place)),
  );
  const middle = fromLine.map((_, index) => ({
    x: median(views.map(view => view[index].x)),
    y: median(views.map(view => view[index].y)),
  }));
  return {
    outline: resampleLoop(middle, middle.length).map(roundPoint),
    lengthM: Math.round(base.lengthM),
  };
};
