import {clamp} from 'react-native-reanimated';
import {SECOND_MS} from '../../constants/time';
import {MAX_TV_DELAY_S} from '../../store/settings';
import {timeAfter} from '../../utils/playback/motion';
import {steadyNow} from '../../utils/steadyNow';
import {createFrameBuffer, LONGEST_STEP_MS} from './frameBuffer';

// After a jump only so much is fetched, until the first picture has had time to be drawn.
const FIRST_LOAD_MS = 6000;
const SETTLE_MS = 500;
// At 1x. Faster playback reaches further ahead, up to what the buffer keeps.
const LONGEST_DELAY_MS = MAX_TV_DELAY_S * SECOND_MS;
const TOP_UP_MS = 30_000;
const MOST_TOP_UP_MS = 100_000;
// The UI thread gets enough frames to keep moving while JavaScript is busy.
const LEAST_MOTION_MS = 2000;

/**
 * A position in one timeline, moving on the monotonic clock and never past the frames it has. It
 * keeps `reserveMs` of frames ahead, on which it plays through an outage.
 */
export const createPlayhead = (timelineId, onLoaded, reserveMs = LONGEST_DELAY_MS) => {
  const buffer = createFrameBuffer(timelineId, onLoaded);
  let motion = null;
  let frame = null;
  let starvedAt = null;
  let jumpedAt = -Infinity;

  const loadAround = (t, rate, {fromT, toT}) => {
    const pace = Math.max(1, rate);
    if (buffer.lacks(t, t)) jumpedAt = steadyNow();
    const isSettled = steadyNow() - jumpedAt >= SETTLE_MS;
    const neededT = t + Math.min(LONGEST_DELAY_MS, (isSettled ? reserveMs : FIRST_LOAD_MS) * pace);
    if (!buffer.lacks(t, Math.min(toT, neededT))) return;
    const topUpMs = isSettled ? Math.min(MOST_TOP_UP_MS, TOP_UP_MS * pace) : 0;
    buffer.load(Math.max(fromT, t - LONGEST_STEP_MS), Math.min(toT, neededT + topUpMs));
  };

  /** Null until it has been placed. */
  const position = () => motion && timeAfter(motion, steadyNow() - motion.at);

  return {
    buffer,
    position,

    /** Sends for the frames at `t`, before enough is known to run from there. */
    prepare: (t, toT) => loadAround(t, 1, {fromT: -Infinity, toT}),

    /** Where to play on from: the position or, if the feed was down there, where it came back. */
    onward: () => (starvedAt === null ? position() : buffer.pastHole(position())),

    /** For how long there has been no frame to move on to; null while there is one. */
    starvedMs: () => (starvedAt === null ? null : steadyNow() - starvedAt),

    /**
     * Runs on from `wantedT`, kept within `span`, at `rate` times real time. Returns the frame to
     * show, which stays the last one until the next is here, and the motion for the map.
     */
    runFrom: (wantedT, rate, span) => {
      const t = clamp(wantedT, span.fromT, span.toT);
      buffer.keepAround(t);
      loadAround(t, rate, span);
      const frames = buffer.runFrom(t, Math.max(LEAST_MOTION_MS, rate * SECOND_MS));
      motion = {t, rate, frames, at: steadyNow()};
      frame = frames[0] ?? frame;
      starvedAt = frames.length > 1 ? null : (starvedAt ?? motion.at);
      return {frame, motion};
    },
  };
};
