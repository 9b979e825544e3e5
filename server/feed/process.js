import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';
import {learnTrack} from '../timing/engine.js';
import {carsOf} from './cars.js';
import {openJournal} from './journal.js';
import {startRun} from './run.js';

const journalOf = messages => {
  const journal = openJournal();
  for (const message of messages) journal.push(message);
  return journal.takePage();
};

/**
 * Runs a whole recording through the engine, and returns the input of operation `recording.save`.
 * `located` is the answer of `season.locate`, and `name` is what to call it in a refusal.
 * Unless `learn` is false, its first laps are read beforehand for the shape of the track.
 */
export const processRecording = recording => {
  const {info, messages, located, learn = true, name = 'The recording'} = recording;
  const track = learn
    ? learnTrack({...located, messages: messages.withoutCarData ?? messages})
    : located.track;
  const run = startRun({...located, track});
  let firstTime;
  for (const message of messages) {
    firstTime ??= message.time;
    if (message.time - firstTime > LIMITS.recordingMs && !run.isFinal()) {
      throw new Refusal(`${name} has a session of over ${LIMITS.recordingMs / 3_600_000} hours`);
    }
    run.push(message);
  }
  run.finish();

  const head = run.head({info, sessionId: located.sessionId});
  if (track !== located.track) head.track ??= track;
  return {
    id: located.sessionId,
    head,
    frames: run.takeFrames(),
    telemetry: run.takeTelemetry(),
    cars: carsOf(run.records),
    outcome: run.outcome(),
    journal: run.isFinal() ? null : journalOf(messages),
  };
};
