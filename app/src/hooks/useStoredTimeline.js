import {useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '../constants/time';
import {loadTimeline} from '../services/live/timeline';

const GROWING_EVERY_MS = 15 * SECOND_MS;

const nullIfUnknown = error => (error.status === 404 ? null : Promise.reject(error));
const nullIfEmpty = loaded => (loaded.timeline.fromT ? loaded : null);

export const storedTimelineQuery = sessionId => ({
  queryKey: ['storedTimeline', sessionId],
  queryFn: ({client, queryKey}) =>
    loadTimeline(sessionId, client.getQueryData(queryKey)).then(nullIfEmpty, nullIfUnknown),
  // Long enough to be sent for before Watch opens, and too short to go out of date.
  gcTime: SECOND_MS,
});

/** A session's whole `{timeline, track}`, for the Watch player to cut; null with no frames. */
export const useStoredTimeline = (sessionId, growing) =>
  useQuery({...storedTimelineQuery(sessionId), refetchInterval: growing && GROWING_EVERY_MS});
