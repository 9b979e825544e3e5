import {createFeedClock} from './feedClock.js';
import {createFramer} from './framer.js';
import {mergeUpdate} from './merge.js';
import {createRecords} from './records/index.js';

const SAMPLED_TOPICS = new Set(['Position', 'CarData']);
// A few minutes of running. A feed that has positions at all has sent some by then.
const TIMING_WITHOUT_POSITIONS = 2000;

/** Messages in and frames out. `onMerged` hears of each message once `state` holds it. */
const createFrameSource = ({type, track, state, onMerged}) => {
  const framer = createFramer({type, track, state});
  const clock = createFeedClock({
    onSecond: framer.draft,
    onBreak: framer.flush,
    onMessage: message => {
      const {topic, data, snapshot} = message;
      if (typeof data !== 'object' || data === null) return;
      if (!SAMPLED_TOPICS.has(topic)) {
        state[topic] = mergeUpdate(snapshot ? null : state[topic], data);
      }
      framer.push(message);
      onMerged?.(message);
    },
  });

  return {
    push: message => {
      clock.push(message);
      framer.release(clock.now());
    },
    advance: time => {
      clock.advance(time);
      framer.release(clock.now());
    },
    finish: () => {
      clock.finish();
      framer.flush();
    },
    takeFrames: framer.takeFrames,
    lagMs: framer.lagMs,
    learnedTrack: framer.learnedTrack,
    isTrackConfirmed: framer.isTrackConfirmed,
  };
};

/**
 * The timing engine: one session's messages in; a frame for each second, the session's records and
 * what was learned of the track out. It does no I/O and reads no clock.
 */
export const createEngine = ({type, track = null}) => {
  const state = {};
  const records = createRecords({type, state});
  const source = createFrameSource({type, track, state, onMerged: records.push});
  return {
    ...source,
    records,
    finish: () => {
      source.finish();
      records.finish();
    },
  };
};

/**
 * Reads a recording only as far as its first clean laps, and returns the track they show, or else
 * `track`. An engine given the result places cars from the recording's first second.
 */
export const learnTrack = ({type, track = null, messages}) => {
  const source = createFrameSource({type, track, state: {}});
  let timingAlone = 0;
  for (const message of messages) {
    source.push(message);
    source.takeFrames();
    if (message.topic === 'Position') timingAlone = 0;
    if (message.topic === 'TimingData') timingAlone++;
    if (source.isTrackConfirmed() || timingAlone > TIMING_WITHOUT_POSITIONS) break;
  }
  return source.learnedTrack() ?? track;
};
