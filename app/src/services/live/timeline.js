import {Timeline, Track} from '../../../../core/schemas/live';
import {steadyNow} from '../../utils/steadyNow';
import {requestJson} from '../api';

const RETRY_MS = 1000;
const KnownTrack = Track.nullable();

/** `{timeline, track}`. The track of an earlier answer is kept unless its revision has changed. */
export const loadTimeline = async (id, earlier) => {
  const timeline = await requestJson(`/timelines/${id}`, Timeline);
  const isSameTrack = earlier?.timeline.trackRevision === timeline.trackRevision;
  const track = isSameTrack
    ? earlier.track
    : await requestJson(`/timelines/${id}/track`, KnownTrack);
  return {timeline, track};
};

/** Keeps a running timeline's header and track as new as the packets say that they are. */
export const createTimelineKeeper = (id, onLoaded) => {
  let loaded = null;
  let doubted = false;
  let askAgainAt = -Infinity;

  const load = async () => {
    askAgainAt = Infinity;
    const answer = await loadTimeline(id, loaded).catch(() => null);
    askAgainAt = steadyNow() + RETRY_MS;
    if (!answer) return;
    loaded = answer;
    doubted = false;
    onLoaded();
  };

  return {
    /** What has been loaded, or null. If that is older than `revision`, a newer one is sent for. */
    atRevision: revision => {
      const isStale = !loaded || doubted || loaded.timeline.revision < revision;
      if (isStale && steadyNow() >= askAgainAt) load();
      return loaded;
    },
    doubt: () => {
      doubted = true;
    },
  };
};
