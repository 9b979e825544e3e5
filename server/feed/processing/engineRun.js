import {encodeFrame} from '../../../core/frameCodec.js';
import {createMomentFinder} from '../../../core/momentFinder/index.js';
import {createEngine} from '../../timing/engine.js';

// Race control still deletes laps after the end; a recorder left on sends heartbeats for days.
const AFTERMATH_MS = 30 * 60_000;
// Cutting car data into laps frees it, but looks at every lap so far.
const FREE_CAR_DATA_MS = 10 * 60_000;

/**
 * One session's pass through the timing engine, for import, replay and follow alike. Its frames
 * are `{t, bytes, lagMs}`, from the first that has cars to the first that is final.
 */
export const startRun = ({type, track}) => {
  const engine = createEngine({type, track});
  const {records} = engine;
  const finder = createMomentFinder(type);
  const frames = [];
  const telemetry = [];
  let before = null;
  let newest = null;
  let miniSectorCount = 0;

  const isFinal = () => newest?.phase === 'final';

  const collectTelemetry = () =>
    telemetry.push(...records.takeTelemetry((engine.learnedTrack() ?? track)?.lengthM ?? null));

  const addFrame = frame => {
    [before, newest] = [newest, frame];
    finder.addFrame(frame);
    frames.push({t: frame.t, bytes: encodeFrame(frame), lagMs: engine.lagMs()});
    for (const {crossings} of frame.cars) {
      for (const {miniSector} of crossings) {
        miniSectorCount = Math.max(miniSectorCount, miniSector + 1);
      }
    }
    if (frame.t % FREE_CAR_DATA_MS === 0) collectTelemetry();
  };

  const collect = () => {
    for (const frame of engine.takeFrames()) {
      if (!isFinal() && frame.cars.length > 0) addFrame(frame);
    }
  };

  return {
    records,
    isFinal,
    push: message => {
      if (isFinal() && message.time > newest.t + AFTERMATH_MS) return;
      engine.push(message);
      collect();
    },
    advance: time => {
      engine.advance(time);
      collect();
    },
    finish: () => {
      engine.finish();
      collect();
    },
    /** The last two frames, decoded. Each is null until there is one. */
    latestFrames: () => ({before, newest}),
    takeFrames: () => frames.splice(0),
    takeTelemetry: () => {
      collectTelemetry();
      return telemetry.splice(0);
    },
    /** All that describes the timeline. `identity` is `{info, sessionId}`, and `cars` the records'. */
    head: (identity, cars) => {
      const header = records.header();
      return {
        ...identity,
        header: {
          ...header,
          moments: finder.moments(header, cars),
          lapLog: finder.lapLog(header, cars),
        },
        track: engine.learnedTrack(),
        miniSectorCount,
      };
    },
    outcome: () => ({
      // Frames run behind the messages, and the result must not come before phones see the end.
      classification: isFinal() ? records.classification() : null,
      totalLaps: newest?.totalLaps ?? null,
      cancelled: records.isCancelled(),
    }),
  };
};
