import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {SECOND_MS} from '../constants/time';
import {onEachSecond, trueNow} from '../services/clock';
import {selectTvDelayMs} from '../store/settings';

/** The instant that the fan's delayed TV has reached, or null when nothing must be held back. */
export const useSeenUntil = session => {
  const delayMs = useSelector(selectTvDelayMs);
  const delayed = delayMs > 0 && session.state === 'live';
  return useSyncExternalStore(onEachSecond, () =>
    delayed ? Math.floor((trueNow() - delayMs) / SECOND_MS) * SECOND_MS : null,
  );
};
