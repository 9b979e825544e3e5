import {useCallback} from 'react';
import {useQuery} from '@tanstack/react-query';
import {useCalendar} from './useCalendar';
import {useHorizon} from './useHorizon';

const isHeld = session => session.heldBy !== null;

/**
 * A query for a list of things that each tell of one session, `sessionIdOf(item)`. Those of a
 * session that `givesAway` are left out, and all of them until the calendar can say which.
 */
export const useSeenItems = ({select, ...options}, sessionIdOf, givesAway = isHeld) => {
  const {sessions, query: calendar} = useCalendar();
  const {spoilerFree, delayMs} = useHorizon();
  const isInDoubt = calendar.data === undefined && (spoilerFree || delayMs > 0);
  const selectSeen = useCallback(
    items => {
      const held = new Set(sessions.filter(givesAway).map(session => session.id));
      const seen = items.filter(item => !held.has(sessionIdOf(item)));
      return select ? select(seen) : seen;
    },
    [sessions, givesAway, sessionIdOf, select],
  );
  const query = useQuery({...options, select: selectSeen});
  return isInDoubt ? calendar : query;
};
