import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {useQuery} from '@tanstack/react-query';
import {trueNow} from '../services/clock';
import {loadTimeline} from '../services/live/timeline';
import {selectTvDelayMs} from '../store/settings';

const nullIfUnknown = error => (error.status === 404 ? null : Promise.reject(error));

/** A session's `{timeline, track}`, no further than the fan's TV has got; null with no frames. */
export const useStoredTimeline = sessionId => {
  const delayMs = useSelector(selectTvDelayMs);
  const [seenUntil] = useState(() => (delayMs > 0 ? trueNow() - delayMs : Infinity));
  const select = useCallback(
    loaded => {
      if (!loaded?.timeline.fromT || loaded.timeline.fromT > seenUntil) return null;
      const toT = Math.min(loaded.timeline.toT, seenUntil);
      return {...loaded, timeline: {...loaded.timeline, toT}};
    },
    [seenUntil],
  );
  return useQuery({
    queryKey: ['storedTimeline', sessionId],
    queryFn: () => loadTimeline(sessionId).catch(nullIfUnknown),
    gcTime: 0,
    select,
  });
};
