import {eventIdOf, seasonOf} from '../../../core/sessions';
import {useSeason} from './useSeason';

/** A session with its event and season, each undefined until `query` has an answer that holds it. */
export const useSession = sessionId => {
  const query = useSeason(sessionId ? seasonOf(sessionId) : null);
  const season = query.data;
  const event = season?.events.find(({id}) => id === eventIdOf(sessionId));
  const session = event?.sessions.find(({id}) => id === sessionId);
  return {query, season, event, session};
};
