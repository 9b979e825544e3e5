/* A track made ready for a box: turned to fill it, with its pit lane and its signs where they show. */
import {fitToBox, hasSectors, lapShare, pointAt} from '../../../../core/track';
import {overviewOf} from './camera';

const TURN_STEP_DEGREES = 5;
// A track keeps its bearing in another box unless turning it makes it this much larger.
const WORTH_TURNING = 1.12;
// Enough points of an outline to tell its shape.
const SKETCH_POINTS = 120;
// A real pit lane would lie under the track's own stroke, so it is moved this many points off.
const LANE_APART = 10;
const LANE_TAPER = 0.2;
const SIGN = {apart: 15, edge: 11, clear: 13};

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const turned = (points, degrees) => {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return points.map(({x, y}) => ({x: x * cos - y * sin, y: x * sin + y * cos}));
};

const sketchOf = points => {
  const stride = Math.ceil(points.length / SKETCH_POINTS);
  return points.filter((_, index) => index % stride === 0);
};

/** The turn in degrees that draws an outline largest in a box, or the one `before` if near enough. */
export const bearingFor = (outline, box, before = null) => {
  const sketch = sketchOf(outline);
  const scaleAt = degrees => fitToBox(turned(sketch, degrees), box).scale;
  let best = {degrees: 0, scale: scaleAt(0)};
  for (let degrees = -90; degrees < 90; degrees += TURN_STEP_DEGREES) {
    const scale = scaleAt(degrees);
    if (scale > best.scale * 1.001) best = {degrees, scale};
  }
  return before !== null && best.scale < scaleAt(before) * WORTH_TURNING ? before : best.degrees;
};

/** The unit vector to the left of the way from one point to another. */
const leftOf = (from, to) => {
  const length = distance(from, to) || 1;
  return {x: (from.y - to.y) / length, y: (to.x - from.x) / length};
};

/** How far left of the track its pit lane lies at the timing line, in metres; negative for right. */
const laneOffsetOf = track => {
  const [line, next] = track.outline;
  const lane = pointAt(track, 0, 'pit');
  const left = leftOf(line, next);
  return (lane.x - line.x) * left.x + (lane.y - line.y) * left.y;
};

const laneApart = (track, apartM) => {
  const {points} = track.pitLane;
  const offsetM = laneOffsetOf(track);
  const extraM = Math.sign(offsetM) * Math.max(0, apartM - Math.abs(offsetM));
  const last = points.length - 1;
  const span = Math.ceil(last * LANE_TAPER);
  const moved = points.map(({x, y}, index) => {
    const left = leftOf(points[Math.max(0, index - span)], points[Math.min(last, index + span)]);
    const by = extraM * Math.sin((Math.min(1, index / span, (last - index) / span) * Math.PI) / 2);
    return {x: x + left.x * by, y: y + left.y * by};
  });
  return {...track.pitLane, points: moved};
};

/**
 * Where a sign beside the stretch between two shares has most room, in the overview: `{point, away}`,
 * a point on it and the offset from there on screen. Null if there is no room.
 */
const signFor = ([from, to, path], {track, box, overview, marks}) => {
  const {scale} = overview;
  let best = {room: SIGN.clear - 1};
  for (let part = 0.2; part < 0.81; part += 0.05) {
    const share = from + lapShare(to - from) * part;
    const [point, next] = [share, share + 0.005].map(place => pointAt(track, place, path));
    const left = leftOf(point, next);
    for (const apart of [SIGN.apart, -SIGN.apart]) {
      const at = {x: point.x + (left.x * apart) / scale, y: point.y + (left.y * apart) / scale};
      const isInside =
        Math.abs(at.x - overview.x) * scale < box.width / 2 - SIGN.edge &&
        Math.abs(at.y - overview.y) * scale < box.height / 2 - SIGN.edge;
      const clear = Math.min(SIGN.apart, ...marks.map(mark => distance(mark, at) * scale));
      const room = clear - 2 * Math.abs(part - 0.5);
      if (isInside && room > best.room) {
        best = {room, point, away: {x: left.x * apart, y: -left.y * apart}};
      }
    }
  }
  return best.point ? {point: best.point, away: best.away} : null;
};

const signsOf = stage => {
  const {sectorBounds, pitLane} = stage.track;
  const sectors = hasSectors(stage.track) ? sectorBounds : [];
  return [
    ...sectors.map((end, index) => ({
      sector: index + 1,
      ...signFor([sectors[index - 1] ?? 0, end], stage),
    })),
    pitLane && {sector: null, ...signFor([pitLane.entry, pitLane.exit, 'pit'], stage)},
  ].filter(sign => sign?.point);
};

/**
 * All that the map draws on. `box` is the part of its `size` above the `foot`, and `fullScale`
 * the overview's scale with no foot. `marks` are points
 * along the track that codes keep off, and `pitSide` is 1 for left and -1 for right. Two stages with
 * one `ground` put the same metres in the same place. A `closeUp` needs no signs or moved lane.
 */
export const stageOf = (given, {size, foot = 0, degrees, closeUp = false}) => {
  const box = {width: size.width, height: size.height - foot};
  const outline = turned(given.outline, degrees);
  let pitLane = given.pitLane && {...given.pitLane, points: turned(given.pitLane.points, degrees)};
  const pitSide = pitLane && laneOffsetOf({outline, pitLane}) < 0 ? -1 : 1;
  if (pitLane && !closeUp) {
    pitLane = laneApart({outline, pitLane}, LANE_APART / overviewOf(outline, size).scale);
  }
  const marks = [...sketchOf(outline), ...(pitLane?.points ?? []).filter((_, at) => at % 4 === 0)];
  const points = [...outline, ...(pitLane?.points ?? [])];
  const stage = {
    track: {...given, outline, pitLane},
    size,
    box,
    overview: overviewOf(points, box),
    fullScale: overviewOf(points, size).scale,
    marks,
    pitSide,
    closeUp,
    ground: `${given.lengthM} ${outline[0].x} ${outline[0].y}`,
  };
  return {...stage, signs: closeUp ? [] : signsOf(stage)};
};
