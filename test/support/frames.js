import assert from 'node:assert/strict';
import {pointAt} from '../../core/track.js';
import {createEngine} from '../../server/timing/engine.js';
import {withPitLane} from '../../server/timing/track/usable.js';

/** Runs the engine to the end. `lags` holds its lag as each frame came out. */
export const play = ({type, track = null, messages}) => {
  const engine = createEngine({type, track});
  const frames = [];
  const lags = [];
  const take = () => {
    for (const frame of engine.takeFrames()) {
      frames.push(frame);
      lags.push(engine.lagMs());
    }
  };
  for (const message of messages) {
    engine.push(message);
    take();
  }
  engine.finish();
  take();
  const learned = engine.learnedTrack();
  return {frames, lags, records: engine.records, learned, track: withPitLane(learned ?? track)};
};

export const withoutPositions = (messages, isWithheld = () => true) =>
  messages.filter(message => message.topic !== 'Position' || !isWithheld(message.time));

export const carIn = (frame, number) => frame?.cars.find(car => car.number === number);

export const orderIn = frame => frame.cars.map(car => car.number);

/** Throws if a dot ever runs backwards, or further in a second than `mostLaps`. */
export const assertDotsRise = (frames, mostLaps) =>
  frames.forEach((frame, index) => {
    for (const {number, place} of frame.cars) {
      const step = (place ?? NaN) - (carIn(frames[index - 1], number)?.place ?? NaN);
      if (step < 0 || step > mostLaps) {
        assert.fail(`Car ${number} moved ${step} laps at ${new Date(frame.t).toISOString()}`);
      }
    }
  });

/** The frame of the second that holds `time`. */
export const frameAt = (frames, time) => frames[Math.floor((time - frames[0].t) / 1000)];

/** Where the app draws a car at any instant: linear in place between two frames. Null for no dot. */
export const drawnAt = ({frames, track}, number, time) => {
  const from = carIn(frameAt(frames, time), number);
  const to = carIn(frameAt(frames, time + 1000), number);
  if (from?.place == null || to?.place == null) return null;
  const place = from.place + ((to.place - from.place) * (time % 1000)) / 1000;
  return pointAt(track, place, from.path === 'track' ? to.path : from.path);
};
