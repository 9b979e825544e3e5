import {SECOND_MS} from '../constants/time';
import {store} from '../store';

/** The time by the backend's clock, in epoch ms: a phone's own may be minutes off. */
export const trueNow = () => Date.now() + store.getState().backend.clockOffsetMs;

const listeners = new Set();
let timer;

/** One timer for everything that follows the clock. Returns the way to stop listening. */
export const onEachSecond = listener => {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach(each => each()), SECOND_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

/** What the phone's own clock will read at a true instant. */
export const onPhoneClock = instant => instant - store.getState().backend.clockOffsetMs;
