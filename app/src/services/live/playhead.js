import {clamp} from 'react-native-reanimated';
import {SECOND_MS} from '../../constants/time';
import {timeAfter} from '../../utils/playback/motion';
import {steadyNow} from '../../utils/steadyNow';
import {createFrameBuffer, LONGEST_STEP_MS} from './frameBuffer';

// At 1x. Faster playback reaches further ahead, up to what the buffer keeps.
const LOAD_WHEN_UNDER_MS = 6000;
const LOAD_AHEAD_MS = 30_000;
const MOST_LOAD_AHEAD_MS = 200_000;
// The UI thread gets enough frames to keep moving while JavaScript is busy.
const LEAST_MOTION_MS = 2000;

/** A position in one timeline, moving on the monotonic clock and never past the frames it has. */
export const createPlayhead = (timelineId, onLoaded) => {
  const buffer = createFrameBuffer(timelineId, onLoaded);
  let motion = null;
  let frame = null;
  let starvedAt = null;

  const loadAround = (t, rate, {fromT, toT}) => {
    const pace = Math.max(1, rate);
    const until = aheadMs => Math.min(toT, t + Math.min(MOST_LOAD_AHEAD_MS, aheadMs * pace));
    if (!buffer.lacks(t, until(LOAD_WHEN_UNDER_MS))) return;
    buffer.load(Math.max(fromT, t - LONGEST_STEP_MS), until(LOAD_AHEAD_MS));
  };

  /** Null until it has been placed. */
  const position = () => motion && timeAfter(motion, steadyNow() - motion.at);

  return {
    buffer,
    position,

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
