/* How the live playhead of an airing keeps to its target, and what to say when it cannot. */
import {clamp} from 'react-native-reanimated';

// A playhead that is off its target runs a little fast or slow. One that is far off jumps.
const CATCH_UP_MS = 4000;
const MOST_RATE_CHANGE = 0.25;
export const JUMP_OVER_MS = 4000;
// A backend that has just restarted says that nothing is on air until its feed is back.
const OFF_AIR_AFTER_MS = 30_000;

/**
 * `{t, rate, mode}`: where to run from, and how fast, to be at `targetT` or to get there gently.
 * In the mode `live` the playhead keeps to the target, and in `joining` it is about to jump there.
 * `paused` and `behind` are the fan's doing.
 */
export const steer = ({playhead, newest}, mode, targetT) => {
  const t = playhead.position();
  if (mode === 'paused') return {t, rate: 0, mode};
  if (mode === 'behind' && playhead.onward() < targetT) {
    return {t: playhead.onward(), rate: newest.speed, mode};
  }

  const offMs = (targetT - t) / Math.max(1, newest.speed);
  const isHeldUp = playhead.starvedMs() !== null && offMs > 0;
  const jumps = mode === 'joining' || isHeldUp || Math.abs(offMs) > JUMP_OVER_MS;
  if (jumps) return {t: targetT, rate: newest.speed, mode: 'live'};
  const change = clamp(offMs / CATCH_UP_MS, -MOST_RATE_CHANGE, MOST_RATE_CHANGE);
  return {t, rate: newest.speed * (1 + change), mode: 'live'};
};

/** `offAir` is whether the backend last said that nothing is on. */
export const statusAt = (airing, t, offAir) => {
  const {playhead, newest, patienceMs} = airing;
  const starvedMs = playhead.starvedMs();
  if (starvedMs === null) return 'playing';
  if (t < newest.frame.t) return starvedMs > patienceMs ? 'reconnecting' : 'playing';
  if (newest.ended || (offAir && airing.silentMs() > OFF_AIR_AFTER_MS)) return 'idle';
  return airing.silentMs() > patienceMs ? 'reconnecting' : 'playing';
};
