/* A pit lane from one car's pass through it. */
import {lapShare, lineLength} from '../../../core/track.js';
import {roundShare} from './ends.js';
import {followTrail, nearestOn} from './projection.js';
import {distanceBetween, isUnbroken, roundPoint, valueAt} from './trail.js';

const POINT_EVERY_M = 10;
const ON_TRACK_M = 3;
const SAME_LANE_M = 15;
// Each end of a lane is at least this far from the line, and at most this share of a lap.
const PAST_LINE_M = 20;
const FARTHEST_END = 0.3;

/** Whether a lane leaves the track before the timing line and joins it after, as every real one does. */
export const spansLine = ({entry, exit}, {lengthM}) =>
  [1 - entry, exit].every(share => share * lengthM > PAST_LINE_M && share < FARTHEST_END);

/** Whether all of each lane lies along the other. */
export const isSameLane = (a, b) => {
  const liesAlong = (lane, {points}) =>
    lane.points.every(
      point => nearestOn(points, point, {from: 0, to: points.length - 2}).offM < SAME_LANE_M,
    );
  const middleOf = ({points}) => ({points: points.slice(points.length / 4, -points.length / 4)});
  return liesAlong(middleOf(a), b) && liesAlong(middleOf(b), a);
};

/** A car that stands, or is pushed into its garage and out, comes back to where it has been. */
const withoutDetours = trail => {
  const kept = [trail[0]];
  for (const point of trail.slice(1, -1)) {
    const before = nearestOn(kept, point, {from: 0, to: kept.length - 3});
    if (before.offM < ON_TRACK_M) kept.length = Math.floor(before.index) + 1;
    if (distanceBetween(kept.at(-1), point) >= POINT_EVERY_M) kept.push(point);
  }
  return [...kept, trail.at(-1)];
};

/** Of points that lead away from the pit lane, the first on the track, or else the nearest to it. */
const junctionOf = points =>
  points.find(point => point.offM < ON_TRACK_M) ?? points.toSorted((a, b) => a.offM - b.offM)[0];

/**
 * The pit lane, from where it leaves the track to where it joins it, given the trail of a car that
 * timing had in the pits from `inAt` to `outAt`, and roughly the places at its `start` and `end`.
 * Null if the trail does not show it whole. A lane may cut corners far from the track, so only the
 * way in and the way out are laid on the outline, each from its own end.
 */
export const pitLaneOf = (track, {trail, inAt, outAt, start, end}) => {
  const wayIn = followTrail(
    track,
    trail.filter(point => point.t <= inAt),
    start,
  );
  const wayOut = followTrail(
    {...track, outline: track.outline.toReversed()},
    trail.filter(point => point.t >= outAt).reverse(),
    -end,
  );
  const [entry, exit] = [wayIn, wayOut].map(way => junctionOf(way.reverse()));
  if (!entry || !exit) return null;
  const ends = {
    entry: roundShare(lapShare(entry.place)),
    exit: roundShare(lapShare(-exit.place - 1 / track.outline.length)),
  };
  const lane = withoutDetours(trail.filter(point => point.t >= entry.t && point.t <= exit.t));
  if (!spansLine(ends, track) || !isUnbroken(lane)) return null;

  // Each of these is a trail by something other than time, for `valueAt` to interpolate.
  const byMetres = lane.map(({x, y}, index) => ({t: lineLength(lane.slice(0, index + 1)), x, y}));
  const byTime = lane.map(({t}, index) => ({t, metres: byMetres[index].t}));
  const line = nearestOn(lane, track.outline[0], {from: 0, to: lane.length - 2}).index;
  const anchors = [
    [0, ends.entry - 1],
    [byMetres[Math.round(line)].t, 0],
    [byMetres.at(-1).t, ends.exit],
  ];
  const places = anchors.map(([t, place]) => ({t, place}));
  const metres = anchors.map(([along, t]) => ({t, along}));

  const steps = Math.ceil(byMetres.at(-1).t / POINT_EVERY_M);
  const pointAtStep = (_, step) => {
    const place = ends.entry - 1 + ((1 + ends.exit - ends.entry) * step) / steps;
    const along = Math.min(valueAt(metres, 'along', place) ?? Infinity, byMetres.at(-1).t);
    return roundPoint({x: valueAt(byMetres, 'x', along), y: valueAt(byMetres, 'y', along)});
  };
  const shareAt = t => roundShare(lapShare(valueAt(places, 'place', valueAt(byTime, 'metres', t))));
  return {
    ...ends,
    timedFrom: shareAt(inAt),
    timedTo: shareAt(outAt),
    points: Array.from({length: steps + 1}, pointAtStep),
  };
};
