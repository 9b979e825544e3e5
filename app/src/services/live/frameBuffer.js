import {decodeFrames} from '../../../../core/frameCodec';
import {SECOND_MS} from '../../constants/time';
import {steadyNow} from '../../utils/steadyNow';
import {requestBytes} from '../api';
import {decodeFromBackend} from './decoding';

/** Frames further apart than this are not joined up. */
export const LONGEST_STEP_MS = 5000;

// Behind: two laps for a battle's trend. Ahead: more than the longest TV delay.
const KEPT_BEHIND_MS = 240_000;
const KEPT_AHEAD_MS = 300_000;
const RETRY_FAILED_MS = 1000;
// A frame can go out a moment before it is stored, so a hole may yet be filled.
const RETRY_HOLE_MS = 5000;

export const secondOf = t => Math.floor(t / SECOND_MS) * SECOND_MS;

const secondsIn = (from, to) => {
  const seconds = [];
  for (let t = secondOf(from); t <= to; t += SECOND_MS) seconds.push(t);
  return seconds;
};

/** The frames of one timeline around the playhead. `onLoaded` is called when stored ones arrive. */
export const createFrameBuffer = (timelineId, onLoaded) => {
  const frames = new Map();
  const askAgainAt = new Map();
  const holes = new Set();

  const add = frame => {
    if (!frames.has(frame.t)) frames.set(frame.t, frame);
    holes.delete(frame.t);
  };
  const between = (from, to) => secondsIn(from, to).flatMap(t => frames.get(t) ?? []);
  const missingIn = (from, to) =>
    secondsIn(from, to).filter(t => !frames.has(t) && !(askAgainAt.get(t) > steadyNow()));

  /** Fetches what is missing between two times. After a failure it is simply still missing. */
  const load = async (from, to) => {
    const missing = missingIn(from, to);
    if (missing.length === 0) return;
    const holdOff = ms => missing.forEach(t => askAgainAt.set(t, steadyNow() + ms));
    holdOff(Infinity);
    try {
      const span = `from=${missing[0]}&to=${missing.at(-1)}`;
      const bytes = await requestBytes(`/timelines/${timelineId}/frames?${span}`);
      decodeFromBackend(decodeFrames, bytes).forEach(add);
      missing.filter(t => !frames.has(t)).forEach(t => holes.add(t));
      holdOff(RETRY_HOLE_MS);
    } catch {
      holdOff(RETRY_FAILED_MS);
    }
    onLoaded();
  };

  return {
    add,
    between,
    load,
    lacks: (from, to) => missingIn(from, to).length > 0,

    /** The frame in force at `t` and those that follow it without a break, for `aheadMs`. */
    runFrom: (t, aheadMs) => {
      const run = between(t - LONGEST_STEP_MS, t).slice(-1);
      if (run.length === 0) return run;
      for (const frame of between(t + SECOND_MS, t + aheadMs + LONGEST_STEP_MS)) {
        const last = run.at(-1);
        if (last.t >= t + aheadMs || frame.t - last.t > LONGEST_STEP_MS) break;
        run.push(frame);
      }
      return run;
    },

    /** The end of the hole in the store that lies just after `t`, or `t` if there is none. */
    pastHole: t => {
      let next = secondOf(t) + SECOND_MS;
      if (!holes.has(next) && !holes.has(secondOf(t))) return t;
      while (holes.has(next)) next += SECOND_MS;
      return next;
    },

    keepAround: t => {
      for (const seconds of [frames, askAgainAt, holes]) {
        for (const second of seconds.keys()) {
          if (second < t - KEPT_BEHIND_MS || second > t + KEPT_AHEAD_MS) seconds.delete(second);
        }
      }
    },
  };
};
