import {lapShare} from '../../../core/track.js';
import {nearestOn, nearestPlace} from '../track/projection.js';

// Within this a car is on the road where it was looked for; run-off areas reach further.
const ON_ROAD_M = 15;
const BESIDE_ROAD_M = 60;
const CLEARLY_NEARER_M = 3;
const EXPECTED_WITHIN_M = 6;
// The shares of a lap by which a car may move in a second.
const SECOND_BACK = 0.004;
const SECOND_ON = 0.035;

/** After a mark a car is within a mini-sector of it, give or take a poor guess of where that is. */
const spanAfter = share =>
  share === null ? {from: 0, to: 1} : {from: share - 0.1, to: share + 0.2};

/** Nearly always a car is as far on as it moved, and a few edges of the outline are enough. */
const whereExpected = ({outline, lengthM}, fix, {place, movedM}) => {
  const from = place + (movedM - EXPECTED_WITHIN_M) / lengthM;
  const to = place + (movedM + EXPECTED_WITHIN_M) / lengthM;
  const near = nearestPlace(outline, fix, {from, to, heading: fix.heading});
  return near.offM < EXPECTED_WITHIN_M && near.place > from && near.place < to ? near : null;
};

const onOutline = ({outline}, fix, {place, markShare}) => {
  const search = ({from, to}) => nearestPlace(outline, fix, {from, to, heading: fix.heading});
  const near = place === null ? null : search({from: place - SECOND_BACK, to: place + SECOND_ON});
  if (near?.offM < ON_ROAD_M) return near;
  const far = search(spanAfter(markShare));
  return near && (far.offM >= ON_ROAD_M || !fix.heading) && near.offM < BESIDE_ROAD_M ? near : far;
};

const onPitLane = ({entry, exit, points}, fix) => {
  const edges = points.length - 1;
  const {index, offM} = nearestOn(points, fix, {from: 0, to: edges - 1, heading: null});
  return {place: entry + (lapShare(exit - entry) * index) / edges, offM};
};

const spotOn = (path, {place}) => ({share: lapShare(place), path, isMeasured: true});

export const isAlongPitLane = (lane, place) =>
  Boolean(lane) && lapShare(place - lane.entry) <= lapShare(lane.exit - lane.entry);

/**
 * The spot `{share, path}` of a car with a position, or null if that is nowhere near the track.
 * `place` is where the car was a second ago, `movedM` how far that is from its position, and
 * `markShare` where timing last saw it. The shares may be null.
 */
export const measuredSpot = (track, fix, before) => {
  const {place, inPit} = before;
  const {pitLane} = track;
  const timedLane = inPit && pitLane ? onPitLane(pitLane, fix) : null;
  if (timedLane?.offM < BESIDE_ROAD_M) return spotOn('pit', timedLane);

  const road =
    (place !== null && whereExpected(track, fix, before)) || onOutline(track, fix, before);
  const lane = isAlongPitLane(pitLane, road.place) ? onPitLane(pitLane, fix) : null;
  if (lane?.offM < Math.min(BESIDE_ROAD_M, road.offM - CLEARLY_NEARER_M))
    return spotOn('pit', lane);
  return road.offM > BESIDE_ROAD_M ? null : spotOn(inPit ? 'pit' : 'track', road);
};
