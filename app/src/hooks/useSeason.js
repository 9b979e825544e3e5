import {useCallback, useMemo} from 'react';
import {useQuery} from '@tanstack/react-query';
import {seasonAsSeen, turningPoints} from '../../../core/horizon';
import {SeasonDetail} from '../../../core/schemas/season';
import {MINUTE_MS} from '../constants/time';
import {requestJson} from '../services/api';
import {useHorizon} from './useHorizon';
import {useLatestPassed} from './useLatestPassed';

export const seasonQuery = year => ({
  queryKey: ['season', year],
  queryFn: () => requestJson(`/seasons/${year}`, SeasonDetail),
  enabled: year != null,
  staleTime: MINUTE_MS,
});

/** A season whose sessions are as the horizon lets the fan know them now. */
export const useSeason = year => {
  const horizon = useHorizon();
  const {data: season} = useQuery(seasonQuery(year));
  const instants = useMemo(() => (season ? turningPoints(season, horizon) : []), [season, horizon]);
  const now = useLatestPassed(instants);
  const select = useCallback(raw => seasonAsSeen(raw, horizon, now), [horizon, now]);
  return useQuery({...seasonQuery(year), select});
};
