import {steadyNow} from '../../utils/steadyNow';
import {createAirClock} from './airClock';
import {LONGEST_STEP_MS} from './frameBuffer';
import {createPlayhead} from './playhead';
import {createTimelineKeeper} from './timeline';

/** One run of one timeline on air, from its first packet: its frames, header and clock. */
export const createAiring = (first, onLoaded) => {
  const keeper = createTimelineKeeper(first.timelineId, onLoaded);
  let heardAt = steadyNow();

  const airing = {
    playhead: createPlayhead(first.timelineId, onLoaded),
    clock: createAirClock(first.speed),
    newest: first,

    // A poll and the socket can overtake each other, so a packet may be a little out of date.
    isContinuedBy: packet =>
      packet.timelineId === first.timelineId &&
      packet.speed === first.speed &&
      packet.frame.t >= airing.newest.frame.t - LONGEST_STEP_MS * Math.max(1, first.speed),

    hear: packet => {
      airing.playhead.buffer.add(packet.frame);
      if (packet.news) keeper.hear(packet.news);
      if (packet.frame.t < airing.newest.frame.t) return;
      heardAt = steadyNow() - packet.ageMs;
      airing.newest = packet;
      airing.clock.hear(packet);
    },

    /** A phone's monotonic clock stops while it sleeps, so what was measured before is void. */
    wake: () => {
      airing.clock = createAirClock(first.speed);
      heardAt = steadyNow();
    },

    silentMs: () => steadyNow() - heardAt,

    /** How long a wait for a frame is too long. A slowed replay has longer between its frames. */
    patienceMs: LONGEST_STEP_MS / Math.min(1, first.speed),

    /** Whether a TV with this delay has yet to show the newest frame. */
    isAheadOfTv: delayMs =>
      airing.clock.isSet() && airing.clock.targetT(delayMs) < airing.newest.frame.t,

    /** `{timeline, track}`, or null until they have loaded. */
    header: () => keeper.atRevision(airing.newest.revision),

    span: () => ({
      fromT: Math.min(airing.header().timeline.fromT ?? Infinity, first.frame.t),
      toT: airing.newest.frame.t,
    }),
  };
  return airing;
};
