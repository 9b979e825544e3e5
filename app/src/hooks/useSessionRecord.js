import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {requestJson} from '../services/api';
import {useSeenUntil} from './useHorizon';

const LIVE_REFRESH_MS = 4000;

/**
 * Something that timing keeps about a session. `cut(data, until)` takes out what lies beyond the
 * horizon. While the session runs it refreshes by itself, and those unfinished answers have a key
 * of their own, which the offline cache does not keep.
 */
export const useSessionRecord = (session, {kind, path, schema, cut, enabled = true}) => {
  const live = session.state === 'live';
  const focused = useIsFocused();
  const until = useSeenUntil(session);
  return useQuery({
    queryKey: live ? ['running', kind, session.id] : [kind, session.id],
    queryFn: () => requestJson(path, schema),
    enabled,
    select: until === Infinity ? undefined : data => cut(data, until),
    placeholderData: (data, query) => (query?.queryKey.at(-1) === session.id ? data : undefined),
    ...(live && {staleTime: LIVE_REFRESH_MS, refetchInterval: focused && LIVE_REFRESH_MS}),
  });
};
