import {useQuery} from '@tanstack/react-query';
import {loadTimeline} from '../services/live/timeline';

const nullIfUnknown = error => (error.status === 404 ? null : Promise.reject(error));
const nullIfEmpty = loaded => (loaded.timeline.fromT ? loaded : null);

/** A session's whole `{timeline, track}`, for the Watch player to cut; null with no frames. */
export const useStoredTimeline = sessionId =>
  useQuery({
    queryKey: ['storedTimeline', sessionId],
    queryFn: () => loadTimeline(sessionId).then(nullIfEmpty, nullIfUnknown),
    gcTime: 0,
  });
