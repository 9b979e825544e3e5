import {lapShare} from '../../../core/track.js';
import {nearestOn, nearestPlace} from '../track/projection.js';

// Within this a car is on the road where it was looked for; run-off areas reach further.
const ON_ROAD_M = 15;
const BESIDE_ROAD_M = 60;
const CLEARLY_NEARER_M = 3;
// The shares of a lap by which a car may move in a second.
const SECOND_BACK = 0.004;
const SECOND_ON = 0.035;

/** After a mark a car is within a mini-sector of it, give or take a poor guess of where that is. */
const spanAfter = share =>
  share === null ? {from: 0, to: 1} : {from: share - 0.1, to: share + 0.2};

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

export const isAlongPitLane = (lane, place) =>
  Boolean(lane) && lapShare(place - lane.entry) <= lapShare(lane.exit - lane.entry);

/**
 * The spot `{share, path}` of a car with a position, or null if that is nowhere near the track.
 * `place` is where the car was a second ago, and `markShare` where timing last saw it; either may
 * be null.
 */
export const measuredSpot = (track, fix, {place, markShare, inPit}) => {
  const road = onOutline(track, fix, {place, markShare});
  if (track.pitLane && (inPit || isAlongPitLane(track.pitLane, road.place))) {
    const lane = onPitLane(track.pitLane, fix);
    const isOnLane = inPit || lane.offM + CLEARLY_NEARER_M < road.offM;
    if (isOnLane && lane.offM < BESIDE_ROAD_M)
      return {share: lapShare(lane.place), path: 'pit', isMeasured: true};
  }
  if (road.offM > BESIDE_ROAD_M) return null;
  return {share: lapShare(road.place), path: inPit ? 'pit' : 'track', isMeasured: true};
};
