/*
 * A motion is `{t, rate, frames}`: the playhead's time, its speed, and an unbroken run of frames
 * from that time on.
 */

export const withinFrames = ({t, frames}, wantedT) => {
  'worklet';
  const lastT = frames.length > 0 ? frames[frames.length - 1].t : t;
  return Math.min(wantedT, Math.max(t, lastT));
};

/** Where a motion has got to after some real time. It stops at its last frame. */
export const timeAfter = (motion, elapsedMs) =>
  withinFrames(motion, motion.t + elapsedMs * motion.rate);
