import {clamp, shareBetween} from '../maths.js';
import {createSpeedProfile} from '../track/speedProfile.js';
import {isAlongPitLane} from './measured.js';

// Half of a usual pit lane, as a share of the lap.
const HALF_PIT_LANE = 0.035;
// Mini-sectors passed in the pit lane arrive together; only the last of them is a crossing.
const BURST_MS = 300;
// A better guess of the ends is taken in by this much a frame, so that no dot lurches.
const END_STEP = 0.002;

const nextOf = marks =>
  marks.find(
    (mark, index) => mark.kind !== 'crossing' || !(marks[index + 1]?.at - mark.at < BURST_MS),
  );

/**
 * Places cars between the timing marks behind and ahead of them. It works in shares of the lap's
 * time, so that a dot slows for a corner inside a mini-sector.
 */
export const createEstimator = (track, field) => {
  const profile = createSpeedProfile(track);
  const lane = track?.pitLane;
  const learnedEnds = track?.miniSectorEnds?.map(profile.timeAt);
  const fixedTimes = {
    line: 0,
    pitIn: profile.timeAt(lane?.timedFrom ?? lane?.entry ?? -HALF_PIT_LANE),
    pitOut: profile.timeAt(lane?.timedTo ?? lane?.exit ?? HALF_PIT_LANE),
  };
  let ends = [];

  const hasLearnedEnds = () => learnedEnds?.length === field.layout.count;

  const timeOf = mark =>
    mark.kind === 'crossing' ? (ends[mark.miniSector] ?? 0) : fixedTimes[mark.kind];

  const pathOf = (share, from, to) => {
    const usesLane = from.kind === 'pitOut' || to?.kind === 'pitIn';
    return from.inPit || (usesLane && isAlongPitLane(lane, share)) ? 'pit' : 'track';
  };

  const guessEnds = () => {
    const guess = field.pace.ends();
    if (guess.length !== ends.length) return guess;
    return guess.map((end, index) => clamp(end, ends[index] - END_STEP, ends[index] + END_STEP));
  };

  return {
    hasLearnedEnds,

    /** Takes in the latest pace. Call it before each frame. */
    refresh: () => {
      ends = hasLearnedEnds() ? learnedEnds : guessEnds();
    },

    shareOf: mark => (mark && ends.length > 0 ? profile.shareAt(timeOf(mark)) : null),

    /**
     * The spot at t of a dot that left mark `from` at `since`, given the marks that are still ahead
     * of it. With none ahead it waits: nothing is extrapolated.
     */
    spotAt: (t, {from, since, ahead}) => {
      if (!from || ends.length === 0) return null;
      const to = nextOf(ahead);
      const leg = to ? Math.max(0, shareBetween(timeOf(from), timeOf(to))) : 0;
      const part = leg > 0 ? clamp((t - since) / Math.max(1, to.at - since), 0, 1) : 0;
      const share = profile.shareAt(timeOf(from) + leg * part);
      return {share, path: pathOf(share, from, to), isMeasured: false};
    },
  };
};
