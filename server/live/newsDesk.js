import {NEWS} from './timelines.js';

// A phone that polls once a second can miss a packet or two, as frames come in bunches.
const PACKETS_REPEATED = 3;
// News piles up while a follower catches up, when a phone would do better to fetch the timeline.
const MOST_WAITING = 8;

const orNull = list => (list.length > 0 ? list : null);

/** Holds each timeline's news from when it is stored until a packet names its revision. */
export const createNewsDesk = db => {
  let waiting = [];
  let sent = [];
  db.listen(NEWS, item => (waiting = [...waiting, item].slice(-MOST_WAITING)));

  return {
    /** The news to send with this packet, or null. */
    takeFor: ({timelineId, revision}) => {
      const isDue = ({id, news}) => id === timelineId && news.revision <= revision;
      const due = waiting.filter(isDue).map(({news}) => news);
      waiting = waiting.filter(item => !isDue(item));
      sent = [...sent, due].slice(-PACKETS_REPEATED);
      return orNull(due);
    },
    /** The news of the last few packets, or null. */
    recent: () => orNull(sent.flat()),
  };
};
