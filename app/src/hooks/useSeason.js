import {useCallback} from 'react';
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

// Dozens of components ask for one season, and each would otherwise work out the same answer.
const views = new WeakMap();

const viewOf = (season, horizon) => {
  if (!views.has(season)) views.set(season, new WeakMap());
  const byHorizon = views.get(season);
  if (!byHorizon.has(horizon)) byHorizon.set(horizon, {instants: turningPoints(season, horizon)});
  return byHorizon.get(horizon);
};

const seenAt = (season, horizon, now) => {
  const view = viewOf(season, horizon);
  if (view.now !== now) Object.assign(view, {now, seen: seasonAsSeen(season, horizon, now)});
  return view.seen;
};

/** A season whose sessions are as the horizon lets the fan know them now. */
export const useSeason = year => {
  const horizon = useHorizon();
  const {data: season} = useQuery(seasonQuery(year));
  const now = useLatestPassed(season ? viewOf(season, horizon).instants : []);
  const select = useCallback(raw => seenAt(raw, horizon, now), [horizon, now]);
  return useQuery({...seasonQuery(year), select});
};
