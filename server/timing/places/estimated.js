import {lapShare} from '../../../core/track.js';
import {clamp, shareBetween} from '../maths.js';
import {cornerProfileOf, lapProfileOf} from '../track/speedProfile.js';
import {isAlongPitLane} from './measured.js';
import {createQueues} from './queues.js';

// Half of a usual pit lane, as a share of the lap.
const HALF_PIT_LANE = 0.035;
// Mini-sectors passed in the pit lane arrive together; only the last of them is a crossing.
const BURST_MS = 300;
// A better guess of the ends is taken in by this much a frame, so that no dot lurches.
const END_STEP = 0.002;
// The speed model is scaled to the lap time again when that has changed by this share.
const LAP_TIME_MOVED = 0.01;

const nextOf = marks =>
  marks.find(
    (mark, index) => mark.kind !== 'crossing' || !(marks[index + 1]?.at - mark.at < BURST_MS),
  );

/** Returns a reader of where the mini-sectors end, going by the time that cars take through each. */
const guessingEnds = (track, field) => {
  let model = {lapMs: null, profile: lapProfileOf(track, null)};
  let guess = {times: null, ends: []};
  return () => {
    const {lapMs} = field.pace;
    if (lapMs && !(Math.abs(model.lapMs / lapMs - 1) < LAP_TIME_MOVED)) {
      model = {lapMs, profile: lapProfileOf(track, lapMs)};
    }
    const times = field.pace.ends();
    const shareAt = (time, index) => (index === times.length - 1 ? 1 : model.profile.shareAt(time));
    if (times !== guess.times) guess = {times, ends: times.map(shareAt)};
    return guess.ends;
  };
};

/** Places cars between the timing marks behind and ahead of them. */
export const createEstimator = (track, field) => {
  const profile = cornerProfileOf(track);
  const guessEnds = guessingEnds(track, field);
  const queues = createQueues(track);
  const lane = track?.pitLane;
  const fixedShares = {
    line: 0,
    pitIn: lane?.timedFrom ?? lane?.entry ?? -HALF_PIT_LANE,
    pitOut: lane?.timedTo ?? lane?.exit ?? HALF_PIT_LANE,
  };
  let ends = [];

  const hasLearnedEnds = () => track?.miniSectorEnds?.length === field.layout.count;

  const shareOf = mark =>
    mark.kind === 'crossing' ? (ends[mark.miniSector] ?? 0) : (fixedShares[mark.kind] ?? 0);

  const pathOf = (share, from, to) => {
    const usesLane = from.kind === 'pitOut' || to?.kind === 'pitIn';
    return from.inPit || (usesLane && isAlongPitLane(lane, share)) ? 'pit' : 'track';
  };

  const nextEnds = () => {
    if (hasLearnedEnds()) return track.miniSectorEnds;
    const guess = guessEnds();
    if (guess.length !== ends.length) return guess;
    return guess.map((end, index) => clamp(end, ends[index] - END_STEP, ends[index] + END_STEP));
  };

  /** On the track a leg goes by shares of the lap's time, so that a dot slows for its corners. */
  const alongLeg = (start, end, part, inPit) => {
    if (shareBetween(start, end) <= 0) return start;
    if (inPit) return start + shareBetween(start, end) * part;
    const time = profile.timeAt(start);
    return profile.shareAt(time + lapShare(profile.timeAt(end) - time) * part);
  };

  return {
    hasLearnedEnds,
    /** Where the mini-sectors end by the session's own times, or null until a lap is timed. */
    guessedEnds: () => (field.pace.lapMs ? guessEnds() : null),

    /** Takes in the latest pace. Call it before each frame. */
    refresh: () => {
      ends = nextEnds();
      queues.nextFrame();
    },

    shareOf: mark => (mark && ends.length > 0 ? shareOf(mark) : null),

    /**
     * The spot in this frame of a dot that left mark `from`, or the share that it `waitedAt` after
     * it, at `since`. With no mark ahead it waits, in a queue if there is one.
     */
    spotOf: (spotter, car, scene) => {
      const {from, since, ahead} = spotter;
      if (!from || ends.length === 0) return null;
      const to = nextOf(ahead);
      const markShare = from.kind === 'grid' ? queues.slotOf(from.rank) : shareOf(from);
      const start = spotter.waitedAt ?? markShare;
      const spotAt = at => ({share: lapShare(at), path: pathOf(at, from, to), isMeasured: false});
      if (!to) {
        spotter.waitedAt = queues.moveOn(start, markShare, spotter, car, scene);
        return spotAt(spotter.waitedAt);
      }
      const part = clamp((scene.t - since) / Math.max(1, to.at - since), 0, 1);
      // From a standing start, distance grows with the square of time.
      const covered = since === scene.lightsOutAt ? part ** 2 : part;
      return spotAt(alongLeg(start, shareOf(to), covered, from.inPit));
    },
  };
};
