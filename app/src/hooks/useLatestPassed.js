import {useSyncExternalStore} from 'react';
import {onEachSecond, trueNow} from '../services/clock';

/** The latest of some instants that has passed, or 0. It renders again only as the next passes. */
export const useLatestPassed = instants =>
  useSyncExternalStore(onEachSecond, () => {
    const now = trueNow();
    return Math.max(0, ...instants.filter(instant => instant <= now));
  });
