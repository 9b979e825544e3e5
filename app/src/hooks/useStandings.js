import {useSelector} from 'react-redux';
import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {Standing} from '../../../core/schemas/season';
import {isRace, seasonOf} from '../../../core/sessions';
import {requestJson} from '../services/api';
import {selectOnline} from '../store/backend';
import {selectTvDelayMs} from '../store/settings';
import {sessionsOf} from '../utils/calendar';
import {useSeason} from './useSeason';

const Standings = z.array(Standing);

/** `without` names a session whose result, if it is in, is left out. */
export const standingsQuery = (year, without = null) => ({
  queryKey: ['standings', year, without],
  queryFn: () =>
    requestJson(`/seasons/${year}/standings${without ? `?without=${without}` : ''}`, Standings),
});

/** Both tables of a season, without the points of a race that is still running on the fan's TV. */
export const useStandings = year => {
  const season = useSeason(year);
  const mayRunAhead = useSelector(state => selectTvDelayMs(state) > 0 && selectOnline(state));
  const running =
    mayRunAhead && season.data
      ? sessionsOf(season.data).find(({type, state}) => isRace(type) && state === 'live')
      : null;
  return useQuery({...standingsQuery(year, running?.id), enabled: !season.isPending});
};

/** Both tables as they stood after an earlier event; idle without one. */
export const useStandingsAfter = eventId =>
  useQuery({
    queryKey: ['standingsAfter', eventId],
    queryFn: () =>
      requestJson(`/seasons/${seasonOf(eventId)}/standings?after=${eventId}`, Standings),
    enabled: Boolean(eventId),
  });
