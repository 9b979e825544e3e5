import {unlessOutage} from '../client/outages.js';

// Messages come in bunches, so frames do too. Beyond a few, phones get only the newest, and fetch
// the others from the store if they want them.
const BURST = 3;
const PACKETS_PER_MS = 1.2 / 1000;

/** Sends a live session's frames to phones, at little more than one a second however fast they come. */
export const createBroadcaster = ({operate, notify}) => {
  let waiting = [];
  let allowance = BURST;
  let allowedAt = performance.now();
  let refused = false;

  const send = async ({id, revision}, {bytes, lagMs}, ended) => {
    const airing = {timelineId: id, sessionId: id, kind: 'live', speed: 1, revision};
    try {
      await operate('live.air', {...airing, lagMs, ended, frame: bytes}).catch(unlessOutage);
      refused = false;
    } catch (error) {
      if (error.code !== 'air_taken') throw error;
      if (!refused) notify(`${error.message}, so ${id} is stored but not sent to phones`);
      refused = true;
    }
  };

  return {
    offer: frames => {
      waiting = [...waiting, ...frames];
      if (waiting.length > BURST) waiting = waiting.slice(-1);
    },

    sendWaiting: async timeline => {
      const now = performance.now();
      allowance = Math.min(BURST, allowance + (now - allowedAt) * PACKETS_PER_MS);
      allowedAt = now;
      if (allowance < 1) return;
      const frames = waiting.splice(0).slice(-Math.floor(allowance));
      allowance -= frames.length;
      for (const frame of frames) await send(timeline, frame, false);
    },

    sendLast: (timeline, frame) => {
      waiting = [];
      return send(timeline, frame, true);
    },
  };
};
