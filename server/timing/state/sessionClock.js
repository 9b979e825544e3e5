import {parseDuration} from '../../../core/times.js';
import {parseUtc, textOf} from '../values.js';

const MINUTE = 60_000;
const LONGEST_MS = 24 * 60 * MINUTE;
const PART_MINUTES = {Q: [18, 15, 12], SQ: [12, 10, 8], FP1: [60], FP2: [60], FP3: [60]};

const wholeSeconds = ms => Math.max(0, Math.round(ms / 1000)) * 1000;

/**
 * The time left: the feed's clock or, without one, the regulation length less the time run. A red
 * flag stops that clock in qualifying, and not in practice.
 */
export const createSessionClock = ({type, topics}) => {
  const lengths = PART_MINUTES[type] ?? [];
  let runMs = 0;
  let runningSince = null;
  let clockPart = 1;

  const enterPart = part => {
    if (part === clockPart) return;
    clockPart = part;
    if (runningSince === null) runMs = 0;
  };

  const feedClockAt = t => {
    const clock = topics.ExtrapolatedClock;
    const remainingMs = parseDuration(textOf(clock?.Remaining));
    if (remainingMs === null || remainingMs > LONGEST_MS) return NaN;
    return remainingMs - (clock.Extrapolating === true ? Math.max(0, t - parseUtc(clock.Utc)) : 0);
  };

  const ownClockAt = t =>
    lengths[clockPart - 1] * MINUTE - runMs - (runningSince === null ? 0 : t - runningSince);

  return {
    enterPart,

    /** `at` is NaN for a phase that began before the feed did, which leaves the time unknown. */
    enterPhase: (phase, at) => {
      if (phase === 'notStarted') return;
      if (phase === 'running' || (phase === 'suspended' && lengths.length === 1)) {
        runningSince ??= at;
        return;
      }
      runMs += phase === 'suspended' ? at - (runningSince ?? NaN) : Infinity;
      runningSince = null;
    },

    remainingAt: t => {
      // The feed's clock reads zero until shortly before a start.
      const isUnstarted = runningSince === null && runMs === 0;
      const feedMs = isUnstarted ? feedClockAt(t) || NaN : feedClockAt(t);
      const remainingMs = [feedMs, ownClockAt(t)].find(ms => !Number.isNaN(ms));
      return remainingMs === undefined ? null : wholeSeconds(remainingMs);
    },
  };
};
