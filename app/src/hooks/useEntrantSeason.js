import {useCallback} from 'react';
import {useQuery} from '@tanstack/react-query';
import {EntrantSeason} from '../../../core/schemas/season';
import {requestJson} from '../services/api';
import {withoutLockedQualifying} from '../utils/entrantSeason';
import {useStandingsLimit} from './useStandings';

/** A driver's or team's season over the same rounds as the standings: so far, or `after` an event. */
export const useEntrantSeason = ({year, kind, refId, after}) => {
  const {season, limit} = useStandingsLimit(year);
  const asOf = [after && `after=${after}`, limit && `without=${limit.id}`]
    .filter(Boolean)
    .join('&');
  const path = `/seasons/${year}/standings/${kind}/${refId}${asOf && `?${asOf}`}`;
  const query = useQuery({
    queryKey: ['standingsAfter', path],
    queryFn: () => requestJson(path, EntrantSeason),
    enabled: Boolean(season.data),
    select: useCallback(whole => withoutLockedQualifying(whole, season.data), [season.data]),
  });
  return season.data ? query : season;
};
