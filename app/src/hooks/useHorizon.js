import {useSyncExternalStore} from 'react';
import {seenUntil} from '../../../core/horizon';
import {SECOND_MS} from '../constants/time';
import {trueNow} from '../services/clock';
import {currentHorizon, currentPlayheadT, onHorizonMoved} from '../services/horizon';
import {usePlayer} from './usePlayback';

/** The horizon of the caller's screen. It is for data hooks: what they return is already cut. */
export const useHorizon = () => {
  const source = usePlayer()?.source;
  return useSyncExternalStore(onHorizonMoved, () => currentHorizon(source));
};

/** How far a session's timing may be shown, to the second. Infinity when nothing is held back. */
export const useSeenUntil = session => {
  const source = usePlayer()?.source;
  return useSyncExternalStore(onHorizonMoved, () => {
    if (!session) return -Infinity;
    const until = seenUntil(session, currentHorizon(source), trueNow(), currentPlayheadT(source));
    return Math.floor(until / SECOND_MS) * SECOND_MS;
  });
};
