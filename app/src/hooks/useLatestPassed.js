import {useSyncExternalStore} from 'react';
import {onEachSecond, trueNow} from '../services/clock';

// The two instants of each list that the time was last between. Many callers share a long list.
const brackets = new WeakMap();

const latestPassed = (instants, now) => {
  const known = brackets.get(instants);
  if (known?.passed <= now && now < known.next) return known.passed;
  const passed = Math.max(0, ...instants.filter(instant => instant <= now));
  brackets.set(instants, {passed, next: Math.min(...instants.filter(instant => instant > now))});
  return passed;
};

/** The latest of some instants that has passed, or 0. It renders again only as the next passes. */
export const useLatestPassed = instants =>
  useSyncExternalStore(onEachSecond, () => latestPassed(instants, trueNow()));
