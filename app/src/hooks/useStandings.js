import {useQuery, useQueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import {startOf} from '../../../core/horizon';
import {Standing} from '../../../core/schemas/season';
import {isRace, seasonOf} from '../../../core/sessions';
import {requestJson} from '../services/api';
import {onPhoneClock} from '../services/clock';
import {sessionsOf} from '../utils/calendar';
import {useSeason} from './useSeason';

const Standings = z.array(Standing);

/** `without` names a session that is left out, with all later ones. */
const standingsQuery = (year, without = null) => ({
  queryKey: ['standings', year, without],
  queryFn: () =>
    requestJson(`/seasons/${year}/standings${without ? `?without=${without}` : ''}`, Standings),
});

/** The first race or sprint of a season that the standings stop short of, and the season's query. */
export const useStandingsLimit = (year, beforeId) => {
  const season = useSeason(year);
  const isLimit = ({id, type, heldBy}) => id === beforeId || (isRace(type) && heldBy);
  return {season, limit: season.data && sessionsOf(season.data).find(isLimit)};
};

/** Both tables of a season, as they stood before any race that is held back, and `beforeId`. */
export const useStandings = (year, beforeId) => {
  const {season, limit} = useStandingsLimit(year, beforeId);
  // A whole table that was fetched before that race began will do, which matters offline.
  const whole = useQueryClient().getQueryState(standingsQuery(year).queryKey);
  const isOlder = limit && whole?.dataUpdatedAt < onPhoneClock(startOf(limit));
  const query = useQuery({
    ...standingsQuery(year, limit?.id),
    enabled: Boolean(season.data),
    ...(limit?.heldBy &&
      isOlder && {initialData: whole.data, initialDataUpdatedAt: whole.dataUpdatedAt}),
  });
  return season.data ? query : season;
};

/** Both tables before a race or sprint, to which its points can be added. */
export const useStandingsBefore = sessionId => useStandings(seasonOf(sessionId), sessionId);

/** Both tables as they stood after an earlier event; idle without one. */
export const useStandingsAfter = eventId => {
  const year = eventId ? seasonOf(eventId) : null;
  const {season, limit} = useStandingsLimit(year);
  const without = limit ? `&without=${limit.id}` : '';
  const query = useQuery({
    queryKey: ['standingsAfter', eventId, ...(limit ? [limit.id] : [])],
    queryFn: () => requestJson(`/seasons/${year}/standings?after=${eventId}${without}`, Standings),
    enabled: Boolean(season.data),
  });
  return season.data ? query : season;
};
