import {SECOND_MS} from '../../constants/time';
import {steadyNow} from '../../utils/steadyNow';

const REMEMBERED_PACKETS = 30;
// How far behind a packet the playhead stays: at first, at most, and beyond what has been needed.
const FIRST_CUSHION_MS = 1500;
const MOST_CUSHION_MS = 3500;
const SPARE_MS = 250;
// A packet this far off its expected time means that the feed's own timing has moved.
const SHIFTED_MS = 5000;

/**
 * Relates the feed's time to the phone's monotonic clock, from when packets come and how old the
 * backend says they are. The phone's time of day plays no part. Each reading is an offset: the
 * feed's time when the monotonic clock was at zero.
 */
export const createAirClock = speed => {
  const pace = Math.max(1, speed);
  const elapsed = () => steadyNow() * speed;
  let readings = [];

  const actionT = () => elapsed() + Math.max(...readings.map(reading => reading.action));
  const smoothT = () =>
    elapsed() + Math.min(...readings.map(reading => reading.smooth)) - SPARE_MS * speed;

  return {
    hear: ({frame, ageMs, lagMs, ended}) => {
      // The last frames are flushed without their usual lag, so they say nothing about the pace.
      if (ended && readings.length > 0) return;
      const sent = frame.t + ageMs * speed - elapsed();
      if (Math.abs(sent - readings.at(-1)?.sent) > SHIFTED_MS * pace) readings = [];

      // A playhead that was only now reaching the frame before this one never had to wait. A
      // longer wait was an outage, which is no reason to stay further behind.
      const neededMs = sent - (readings.at(-1)?.t - elapsed());
      const cushionMs = neededMs <= MOST_CUSHION_MS * pace ? neededMs : FIRST_CUSHION_MS;
      const reading = {
        t: frame.t,
        sent,
        action: sent + (ended ? 0 : lagMs),
        smooth: sent - Math.max(SECOND_MS, cushionMs),
      };
      readings = [...readings, reading].slice(-REMEMBERED_PACKETS);
    },

    isSet: () => readings.length > 0,

    /** The feed's time of what is happening at the circuit now. */
    actionT,

    /** Where the playhead belongs. The lag that it has anyway counts towards the TV delay. */
    targetT: delayMs => Math.min(smoothT(), actionT() - delayMs),
  };
};
