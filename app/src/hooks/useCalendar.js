import {useMemo} from 'react';
import {calendarYears, sessionsOf} from '../utils/calendar';
import {useSeason} from './useSeason';
import {useSeasons} from './useSeasons';

/** The two newest `seasons` and their `sessions`, in calendar order, and the `query` to wait for. */
export const useCalendar = () => {
  const list = useSeasons();
  const years = calendarYears(list.data);
  const older = useSeason(years.at(-2));
  const newer = useSeason(years.at(-1));
  const calendar = useMemo(() => {
    const seasons = [older.data, newer.data].filter(Boolean);
    return {seasons, sessions: seasons.flatMap(sessionsOf)};
  }, [older.data, newer.data]);

  if (years.length === 0) return {...calendar, query: list};
  return {...calendar, query: older.isLoading ? older : newer};
};
