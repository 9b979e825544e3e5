import {clamp, shareBetween, sum} from '../maths.js';
import {createSpeedProfile} from '../track/speedProfile.js';
import {isAlongPitLane} from './measured.js';

// Half of a usual pit lane, as a share of the lap.
const HALF_PIT_LANE = 0.035;
// Mini-sectors passed in the pit lane arrive together; only the last of them is a crossing.
const BURST_MS = 300;

/** Where mini-sectors end, as shares of a fast lap's time. Those not run yet count as average. */
export const timeSharesOf = ({fast}) => {
  const known = fast.filter(Boolean);
  const durations = fast.map(ms => ms || sum(known) / known.length || 1);
  const lapMs = sum(durations);
  let elapsedMs = 0;
  return durations.map(ms => (elapsedMs += ms) / lapMs);
};

/** The mark that a car is heading for. A pit exit says more than the statuses that come with it. */
const nextOf = marks => {
  let index = 0;
  while (marks[index]?.kind === 'crossing' && marks[index + 1]?.at - marks[index].at < BURST_MS)
    index++;
  return marks[index];
};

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

  const timeOf = mark => fixedTimes[mark.kind] ?? ends[mark.miniSector] ?? 0;

  const pathOf = (share, from, to) => {
    const usesLane = from.kind === 'pitOut' || to?.kind === 'pitIn';
    return from.inPit || (usesLane && isAlongPitLane(lane, share)) ? 'pit' : 'track';
  };

  return {
    /** Takes in the latest pace. Call it before each frame. */
    refresh: () => {
      ends = learnedEnds?.length === field.layout.count ? learnedEnds : timeSharesOf(field.pace);
    },

    shareOf: mark => (mark && ends.length > 0 ? profile.shareAt(timeOf(mark)) : null),

    /**
     * The spot `{share, path}` at t of a dot that left mark `from` at `since`, given the marks that
     * are still ahead of it. With none ahead it waits: nothing is extrapolated.
     */
    spotAt: (t, {from, since, ahead}) => {
      if (!from || ends.length === 0) return null;
      const to = nextOf(ahead);
      const leg = to ? Math.max(0, shareBetween(timeOf(from), timeOf(to))) : 0;
      const part = leg > 0 ? clamp((t - since) / Math.max(1, to.at - since), 0, 1) : 0;
      const share = profile.shareAt(timeOf(from) + leg * part);
      return {share, path: pathOf(share, from, to)};
    },
  };
};
