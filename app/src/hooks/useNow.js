import {useSyncExternalStore} from 'react';
import {SECOND_MS} from '../constants/time';
import {onEachSecond, trueNow} from '../services/clock';

/** The backend's time, rounded down to `stepMs`. It renders again at each step. */
export const useNow = (stepMs = SECOND_MS) =>
  useSyncExternalStore(onEachSecond, () => Math.floor(trueNow() / stepMs) * stepMs);
