import {lapShare} from '../../../core/track.js';
import {shareBetween} from '../maths.js';
import {COURSE_CARS} from '../track/positions.js';
import {isInFeedFrame} from '../track/usable.js';
import {measuredSpot} from './measured.js';

// Further than this in a second, it is another car, and the dot goes out for a frame.
const JUMP = 0.05;
// The leader may not pass it, but some feeds' positions run up to this far ahead of a slow car.
const RUNS_AHEAD_M = 200;
const AHEAD_OF_LEADER_M = 20;

const aheadOfLeader = (place, {cars: [leader]}, {lengthM}) => {
  if (leader?.path !== 'track' || leader.place === null) return place;
  const shortM = shareBetween(place, leader.place) * lengthM + AHEAD_OF_LEADER_M;
  return shortM > 0 && shortM < RUNS_AHEAD_M ? place + shortM / lengthM : place;
};

/**
 * Returns a reader of the safety car's place, to be called for each frame in order. It is the course
 * car that drives on the track under a safety car flag; of two, the one next ahead of the leader.
 */
export const followSafetyCar = () => {
  let followed = null;
  let shown = null;

  const shareOf = (number, {track, fixOf}) => {
    const fix = fixOf(number);
    const place = number === followed?.number ? lapShare(followed.place) : null;
    if (!fix || (!fix.heading && place === null)) return null;
    const spot = measuredSpot(track, fix, {place, movedM: 0, markShare: null, inPit: false});
    return spot?.path === 'track' ? spot.share : null;
  };

  const found = ({cars}, scene) => {
    const leader = cars.find(car => car.place !== null)?.place ?? 0;
    const onTrack = COURSE_CARS.flatMap(number => {
      const share = shareOf(number, scene);
      return share === null ? [] : {number, place: leader + lapShare(share - leader + JUMP) - JUMP};
    });
    return onTrack.sort((a, b) => a.place - b.place)[0] ?? null;
  };

  const movedOn = ({number, place}, scene) => {
    const share = shareOf(number, scene);
    const step = shareBetween(place, share);
    return share === null || Math.abs(step) > JUMP
      ? null
      : {number, place: place + Math.max(0, step)};
  };

  return (frame, scene) => {
    if (frame.flag !== 'sc' || !isInFeedFrame(scene.track)) followed = null;
    else followed = followed ? movedOn(followed, scene) : found(frame, scene);
    shown =
      followed && Math.max(shown ?? -Infinity, aheadOfLeader(followed.place, frame, scene.track));
    return shown;
  };
};
