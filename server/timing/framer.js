import {clamp} from './maths.js';
import {createPlacer} from './places/placer.js';
import {frameAt} from './tower/frame.js';

const LAG_WITH_POSITIONS_MS = 500;
// Nearly every mini-sector takes less, so a car's next crossing is known when it is placed.
const LAG_WITHOUT_POSITIONS_MS = 10_000;
const LAG_STEP_MS = 200;
// Positions come about once a second, and now and then three seconds apart.
const POSITIONS_WITHIN_MS = 3200;

/**
 * Makes each frame in two steps. Its timing is drafted at its own second, so that all of it
 * describes that instant. Its places are added after a lag, once the feed has said where the cars
 * went next.
 */
export const createFramer = surveyor => {
  const {field, positions} = surveyor;
  const placer = createPlacer(surveyor);
  const drafts = [];
  let frames = [];
  let lagMs = null;

  const wantedLagMs = () =>
    placer.hasPositions() ? LAG_WITH_POSITIONS_MS : LAG_WITHOUT_POSITIONS_MS;
  const currentLagMs = () => lagMs ?? wantedLagMs();

  const complete = () => {
    const frame = drafts.shift();
    placer.place(frame);
    frames.push(frame);
  };

  const isDue = ({t}, now) => {
    if (now < t + currentLagMs()) return false;
    const newestAt = positions.newestAt();
    return newestAt >= t || now - newestAt >= POSITIONS_WITHIN_MS;
  };

  return {
    draft: t => drafts.push(frameAt(t, field)),

    /** The lag takes one step however many frames are due, so a stalled feed does not run it up. */
    release: now => {
      const waiting = drafts.length;
      while (drafts.length > 0 && isDue(drafts[0], now)) complete();
      if (drafts.length === waiting) return;
      lagMs = clamp(wantedLagMs(), currentLagMs() - LAG_STEP_MS, currentLagMs() + LAG_STEP_MS);
    },

    flush: () => {
      while (drafts.length > 0) complete();
    },

    takeFrames: () => {
      const taken = frames;
      frames = [];
      return taken;
    },

    lagMs: currentLagMs,
  };
};
