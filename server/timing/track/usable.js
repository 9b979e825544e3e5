/* What may be believed of a track, whoever learned it, and what stands in for the rest. */
import {laneBeside, runsClockwise} from '../../../core/track.js';
import {roundShare} from './ends.js';
import {goesRoundTwice, isNearLength} from './outline.js';
import {spansLine} from './pitLane.js';
import {roundPoint} from './trail.js';

// A usual pit lane, in metres from the line. On a very short circuit it is a share of the lap.
const USUAL_LANE_M = {entry: -290, timedFrom: -165, timedTo: 300, exit: 470};
const SHORTEST_CIRCUIT_M = 2500;

/** F1DB's drawings are not in the frame of the feed's positions. */
export const isInFeedFrame = track => Boolean(track) && track.source !== 'f1db';

/** Whether an outline is one lap, and as long as the circuit is known to be, if it is known. */
export const isOneLap = ({outline, lengthM}, knownM = null) =>
  (!knownM || isNearLength(lengthM, knownM)) && !goesRoundTwice(outline);

export const hasRealLane = track =>
  Boolean(track.pitLane) && !track.pitLane.estimated && spansLine(track.pitLane, track);

/** The track itself, or one with a usual lane on the inside of the straight, where most pits are. */
export const withPitLane = track => {
  if (!track || hasRealLane(track)) return track;
  const shareOf = metres =>
    roundShare((1 + metres / Math.max(SHORTEST_CIRCUIT_M, track.lengthM)) % 1);
  const shares = Object.fromEntries(
    Object.entries(USUAL_LANE_M).map(([name, metres]) => [name, shareOf(metres)]),
  );
  const side = runsClockwise(track.outline) ? 'right' : 'left';
  const points = laneBeside(track, {...shares, side}).map(roundPoint);
  return {...track, pitLane: {...shares, points, estimated: true}};
};
