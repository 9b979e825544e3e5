import {Timeline, Track} from '../../../../core/schemas/live';
import {withNews} from '../../../../core/timelineNews';
import {steadyNow} from '../../utils/steadyNow';
import {requestJson} from '../api';
import {crowdSpreadMs} from '../crowd';

const RETRY_MS = 1000;
// Every phone learns of a change from the same packet. They must not all ask for it at once.
const LEAST_SPREAD_MS = 3000;
// Two answers, where the crowd's spread allows for about eight.
const SHARE_OF_SPREAD = 0.25;
// Enough for what comes while the timeline is loading.
const NEWS_KEPT = 20;
const KnownTrack = Track.nullable();

const randomWaitMs = () =>
  Math.random() * Math.max(LEAST_SPREAD_MS, crowdSpreadMs() * SHARE_OF_SPREAD);

/** `{timeline, track}`. The track of an earlier answer is kept unless its revision has changed. */
export const loadTimeline = async (id, earlier) => {
  const loadHeader = () => requestJson(`/timelines/${id}`, Timeline);
  const loadTrack = () => requestJson(`/timelines/${id}/track`, KnownTrack);
  if (!earlier) {
    const [timeline, track] = await Promise.all([loadHeader(), loadTrack()]);
    return {timeline, track};
  }
  const timeline = await loadHeader();
  const isSameTrack = earlier.timeline.trackRevision === timeline.trackRevision;
  return {timeline, track: isSameTrack ? earlier.track : await loadTrack()};
};

/**
 * Keeps a running timeline's header and track as new as the packets say that they are: from the
 * news in the packets or, when some was missed, by loading them again.
 */
export const createTimelineKeeper = (id, onLoaded) => {
  let loaded = null;
  let news = [];
  let askAt = -Infinity;

  const keep = known => {
    const timeline = withNews(known.timeline, news);
    loaded = timeline === known.timeline ? known : {...known, timeline};
  };

  const load = async () => {
    askAt = Infinity;
    const answer = await loadTimeline(id, loaded).catch(() => null);
    askAt = steadyNow() + RETRY_MS;
    if (!answer) return;
    keep(answer);
    onLoaded();
  };

  return {
    hear: packetNews => {
      news = [...news, ...packetNews].slice(-NEWS_KEPT);
      if (loaded) keep(loaded);
    },

    /** What has been loaded, or null. If that is older than `revision`, a newer one is sent for. */
    atRevision: revision => {
      if (loaded?.timeline.revision >= revision) askAt = null;
      else if (steadyNow() >= (askAt ??= steadyNow() + randomWaitMs())) load();
      return loaded;
    },
  };
};
