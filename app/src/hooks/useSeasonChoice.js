import {isLive, isToCome} from '../utils/agenda';
import {useCalendar} from './useCalendar';
import {useSeason} from './useSeason';
import {useSeasons} from './useSeasons';

/**
 * The `season` of the `chosen` year, with all `years` and the `query` to wait for. With no choice it
 * is the one being run, since next year's calendar comes out before this year's has ended.
 */
export const useSeasonChoice = chosen => {
  const list = useSeasons();
  const years = list.data?.map(season => season.year) ?? [];
  const unfinished = useCalendar().seasons.find(({events}) =>
    events.some(event => isLive(event) || isToCome(event)),
  );
  const year = years.includes(chosen) ? chosen : (unfinished?.year ?? years[0]);
  const query = useSeason(year);
  return {years, year, season: query.data, query: year ? query : list};
};
