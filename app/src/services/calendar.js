import {seasonQuery} from '../hooks/useSeason';
import {seasonsQuery} from '../hooks/useSeasons';
import {calendarYears, sessionsOf} from '../utils/calendar';
import {queryClient} from './queryClient';

const years = () => calendarYears(queryClient.getQueryData(seasonsQuery.queryKey));

/** The calendar's sessions as last fetched, each with its `event`, for use outside any screen. */
export const cachedSessions = () =>
  years()
    .map(year => queryClient.getQueryData(seasonQuery(year).queryKey))
    .filter(Boolean)
    .flatMap(sessionsOf);

/** Fetches what is older than `staleTime` or invalidated. What cannot be fetched stays as it was. */
export const refreshCalendar = async ({staleTime = 0} = {}) => {
  const refresh = query => queryClient.prefetchQuery({...query, staleTime, retry: false});
  await refresh(seasonsQuery);
  await Promise.all(years().map(year => refresh(seasonQuery(year))));
};

/** Calls `listener` whenever a season has been fetched. Returns the way to stop. */
export const onCalendarFetched = listener =>
  queryClient.getQueryCache().subscribe(({type, action, query}) => {
    if (type === 'updated' && action.type === 'success' && query.queryKey[0] === 'season')
      listener();
  });
