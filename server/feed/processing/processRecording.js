import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {learnTrack} from '../../timing/engine.js';
import {carsOf} from '../../recordings/cars.js';
import {openJournal} from './journal.js';
import {startRun} from './engineRun.js';

// Twice what a race sends up to its first clean laps.
const MOST_READ_AHEAD = 20_000;

/** Gives the `opening` of the messages, to stop anywhere in, and then `all` without unpacking twice. */
const readAhead = messages => {
  const unread = messages[Symbol.iterator]();
  let kept = [];
  function* opening() {
    for (let next = unread.next(); !next.done; next = unread.next()) {
      if (kept?.push(next.value) > MOST_READ_AHEAD) kept = null;
      yield next.value;
    }
  }
  function* all() {
    if (!kept) return yield* messages;
    yield* kept.splice(0);
    yield* unread;
  }
  return {opening: opening(), all: all()};
};

const journalOf = messages => {
  const journal = openJournal();
  for (const message of messages) journal.push(message);
  return journal.takePage();
};

/**
 * Runs a whole recording through the engine, and returns the input of operation `recording.save`.
 * `located` is the answer of `season.locate`, and `name` is what to call it in a refusal.
 * Unless `learn` is false, its first laps are read beforehand for the shape of the track, of which
 * `onTrack` is told.
 */
export const processRecording = recording => {
  const {info, messages, located, learn = true, onTrack, name = 'The recording'} = recording;
  const {opening, all} = readAhead(messages);
  const track = learn ? learnTrack({...located, messages: opening}) : located.track;
  onTrack?.(track);
  const run = startRun({...located, track});
  let firstTime;
  for (const message of all) {
    firstTime ??= message.time;
    if (message.time - firstTime > LIMITS.recordingMs && !run.isFinal()) {
      throw new Refusal(`${name} has a session of over ${LIMITS.recordingMs / 3_600_000} hours`);
    }
    run.push(message);
  }
  run.finish();

  const cars = carsOf(run.records);
  const head = run.head({info, sessionId: located.sessionId}, cars);
  if (track !== located.track) head.track ??= track;
  return {
    id: located.sessionId,
    head,
    frames: run.takeFrames(),
    telemetry: run.takeTelemetry(),
    cars,
    outcome: run.outcome(),
    journal: run.isFinal() ? null : journalOf(messages),
  };
};
