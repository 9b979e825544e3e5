import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {withoutGrid} from '../../../core/horizonCuts';
import {Result} from '../../../core/schemas/season';
import {requestJson} from '../services/api';
import {useSession} from './useSession';

const Results = z.array(Result);
const withhold = () => [];

export const resultsQuery = sessionId => ({
  queryKey: ['results', sessionId],
  queryFn: () => requestJson(`/sessions/${sessionId}/results`, Results),
});

/** A session's classification; empty until the calendar, which obeys the horizon, says it is in. */
export const useResults = sessionId => {
  const {query, session} = useSession(sessionId);
  const shown = session?.gridLock ? withoutGrid : undefined;
  return useQuery({
    ...resultsQuery(sessionId),
    enabled: !query.isPending,
    select: session?.resultSource ? shown : withhold,
  });
};
