import {useCallback, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useQuery} from '@tanstack/react-query';
import {SeasonDetail} from '../../../core/schemas/season';
import {MINUTE_MS} from '../constants/time';
import {requestJson} from '../services/api';
import {selectTvDelayMs} from '../store/settings';
import {seasonAsSeen, turningPoints} from '../utils/calendar';
import {useLatestPassed} from './useLatestPassed';

export const seasonQuery = year => ({
  queryKey: ['season', year],
  queryFn: () => requestJson(`/seasons/${year}`, SeasonDetail),
  enabled: year != null,
  staleTime: MINUTE_MS,
});

/**
 * A season as the fan should see it now: sessions start by the clock, offline too, and one whose
 * result is newer than the TV delay is still live and has no result.
 */
export const useSeason = year => {
  const delayMs = useSelector(selectTvDelayMs);
  const {data: season} = useQuery(seasonQuery(year));
  const instants = useMemo(() => (season ? turningPoints(season, delayMs) : []), [season, delayMs]);
  const now = useLatestPassed(instants);
  const select = useCallback(raw => seasonAsSeen(raw, now, delayMs), [now, delayMs]);
  return useQuery({...seasonQuery(year), select});
};
