const SECOND = 1000;
const HOUR = 3600 * SECOND;
const TRUSTED_STEP_MS = 30 * SECOND;
// A recording of timing alone is silent through a long red flag, and still needs its frames.
const LONGEST_FILLED_SILENCE_MS = 3 * HOUR;
// Past this many frames no silence is filled, so no feed can make the engine emit millions.
const FILLED_SECONDS = 12 * 3600;

/**
 * The feed's own time, kept safe from wild timestamps. It calls `onSecond(t)` for each whole second
 * once every message up to t is in, `onMessage(message)` with a sane time, and `onBreak()` before
 * it leaps over a silence.
 */
export const createFeedClock = ({onMessage, onSecond, onBreak}) => {
  let now = null;
  let nextSecond = null;
  let lastSecond = -Infinity;
  let seconds = 0;
  let doubted = null;

  const leapTo = time => {
    onBreak?.();
    now = time;
    nextSecond = Math.ceil(time / SECOND) * SECOND;
  };

  const tick = () => {
    lastSecond = nextSecond;
    nextSecond += SECOND;
    seconds++;
    onSecond?.(lastSecond);
  };

  const moveTo = time => {
    const longestMs = seconds < FILLED_SECONDS ? LONGEST_FILLED_SILENCE_MS : 2 * SECOND;
    if (now === null || time - now > longestMs) return leapTo(time);
    if (now - time > TRUSTED_STEP_MS && time > lastSecond) return leapTo(time);
    while (nextSecond < time) tick();
    now = Math.max(now, time);
  };

  const deliver = message => {
    const isSane = Math.abs(message.time - now) <= TRUSTED_STEP_MS;
    onMessage(isSane ? message : {...message, time: now});
  };

  /** A doubted time is believed when the one after it is nearer to it than to the old clock. */
  const settleDoubt = nextTime => {
    if (!doubted) return;
    const message = doubted;
    doubted = null;
    const isNearer = Math.abs(nextTime - message.time) < Math.abs(nextTime - now);
    if (isNearer && nextTime > message.time - TRUSTED_STEP_MS) moveTo(message.time);
    deliver(message);
  };

  const isTime = time => time >= 0 && Number.isFinite(time) && time < Number.MAX_SAFE_INTEGER / 2;

  return {
    now: () => now,

    push: message => {
      if (!isTime(message.time)) return now === null ? undefined : deliver(message);
      settleDoubt(message.time);
      if (now !== null && Math.abs(message.time - now) > TRUSTED_STEP_MS) {
        doubted = message;
        return;
      }
      moveTo(message.time);
      deliver(message);
    },

    advance: time => {
      if (now === null || !isTime(time) || time < now) return;
      settleDoubt(time);
      moveTo(time);
    },

    /** Closes the second that holds the last message. */
    finish: () => {
      if (now === null) return;
      settleDoubt(now);
      tick();
    },
  };
};
