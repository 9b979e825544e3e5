import {createFeedClock} from './feedClock.js';
import {createFramer} from './framer.js';
import {createRecords} from './records/index.js';
import {createSessionState} from './state/index.js';
import {createSurveyor} from './surveyor.js';

// A few minutes of running. A feed that has positions at all has sent some by then.
const TIMING_WITHOUT_POSITIONS = 2000;

/** A handler that reads each message into `state`, and then tells the readers what that changed. */
const readingInto = (state, readers) => message => {
  if (typeof message.data !== 'object' || message.data === null) return;
  const changes = state.push(message);
  for (const reader of readers) reader.push(message, changes);
};

/**
 * The timing engine: one session's messages in; a frame for each second, the session's records and
 * what was learned of the track out. It does no I/O and reads no clock.
 */
export const createEngine = ({type, track = null}) => {
  const state = createSessionState(type);
  const records = createRecords(state);
  const surveyor = createSurveyor({track, state});
  const framer = createFramer(surveyor);
  const clock = createFeedClock({
    onMessage: readingInto(state, [surveyor, records]),
    onSecond: framer.draft,
    onBreak: framer.flush,
  });

  return {
    records,
    takeFrames: framer.takeFrames,
    lagMs: framer.lagMs,
    /** Null while the track is as it was given; then a new object at each change. */
    learnedTrack: () => (surveyor.learner.track() === track ? null : surveyor.learner.track()),

    push: message => {
      clock.push(message);
      framer.release(clock.now());
    },

    /** The feed's clock moved on with no message. */
    advance: time => {
      clock.advance(time);
      framer.release(clock.now());
    },

    finish: () => {
      clock.finish();
      framer.flush();
      records.finish();
    },
  };
};

/**
 * Reads a recording only as far as its first clean laps, and returns the track they show, or else
 * `track`. An engine given the result places cars from the recording's first second.
 */
export const learnTrack = ({type, track = null, messages}) => {
  const state = createSessionState(type);
  const surveyor = createSurveyor({track, state});
  const clock = createFeedClock({onMessage: readingInto(state, [surveyor])});
  let timingAlone = 0;
  for (const message of messages) {
    clock.push(message);
    if (message.topic === 'Position') timingAlone = 0;
    if (message.topic === 'TimingData') timingAlone++;
    if (surveyor.learner.isConfirmed() || timingAlone > TIMING_WITHOUT_POSITIONS) break;
  }
  return surveyor.learner.track();
};

/** The engine without its frames, for work that needs only the `records`. */
export const createRecorder = type => {
  const state = createSessionState(type);
  const records = createRecords(state);
  const clock = createFeedClock({onMessage: readingInto(state, [records])});
  return {
    state,
    records,
    push: clock.push,
    advance: clock.advance,
    finish: () => {
      clock.finish();
      records.finish();
    },
  };
};
