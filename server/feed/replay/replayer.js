import {setTimeout as sleep} from 'node:timers/promises';
import pRetry from 'p-retry';
import {formatClock} from '../../../core/times.js';
import {Refusal} from '../../errors.js';
import {locate, namesItself, notThatSession} from '../client/naming.js';
import {patiently, unlessOutage} from '../client/outages.js';
import {processRecording} from '../processing/processRecording.js';
import {readRecordings} from '../sources/readRecordings.js';

// A replay that was killed keeps the air for a few seconds more.
const WHILE_AIR_IS_TAKEN = {retries: 4, factor: 1, shouldRetry: ({code}) => code === 'air_taken'};

const air = (operate, packet) =>
  pRetry(() => operate('live.air', packet), WHILE_AIR_IS_TAKEN).catch(unlessOutage);

/** Stores frames behind the airing, which must not wait for the database. */
const createStorer = (operate, id) => {
  const queue = [];
  let storing = Promise.resolve();
  let failure = null;
  const storeQueue = async () => {
    if (queue.length > 0) await operate('replay.append', {id, frames: queue.splice(0)});
  };
  return {
    add: frames => {
      if (failure) throw failure;
      queue.push(...frames);
      storing = storing.then(storeQueue).catch(error => (failure = error));
    },
    done: () => storing,
  };
};

/** Gives the frames that have come due, each time there are any. Several come when we are late. */
async function* paced(frames, {speed, signal}) {
  const began = performance.now();
  const waitMs = frame => began + (frame.t - frames[0].t) / speed - performance.now();
  for (let from = 0, to = 0; from < frames.length; from = to) {
    await sleep(Math.max(0, waitMs(frames[from])), null, {signal}).catch(() => {});
    to = from + 1;
    while (to < frames.length && waitMs(frames[to]) <= 0) to++;
    const ended = to === frames.length || Boolean(signal?.aborted);
    yield {due: frames.slice(from, to), ended};
    if (ended) return;
  }
}

const indexAt = (frames, {name, origin, fromMs}) => {
  if (frames.length === 0) throw new Refusal(`${name} holds no timing data`);
  const index = frames.findIndex(frame => frame.t >= origin + fromMs);
  if (index >= 0) return index;
  const end = formatClock(frames.at(-1).t - origin);
  throw new Refusal(`${name} ends at ${end}, before ${formatClock(fromMs)}`);
};

/**
 * Airs `frames` from index `start` as if they were live. They get a timeline of their own, so
 * nothing in the season changes, and those before `start` are there for phones to go back to.
 */
export const airReplay = async ({timeline, frames, start}, options) => {
  const {operate, speed = 1, signal, notify} = options;
  const {sessionId} = timeline;
  const earlier = frames.slice(0, start);
  const {id, revision} = await operate('replay.begin', {...timeline, frames: earlier});
  notify?.(`Replaying ${sessionId} at ${speed}x`);

  const airing = {timelineId: id, sessionId, kind: 'replay', speed, revision};
  const storer = createStorer(patiently(operate, options), id);
  for await (const {due, ended} of paced(frames.slice(start), {speed, signal})) {
    const {bytes, lagMs} = due.at(-1);
    await air(operate, {...airing, frame: bytes, lagMs, ended});
    storer.add(due);
  }
  await storer.done();
};

/** Of several sessions in a file: the one that `sessionId` names, or else the first with a name. */
const choose = async (recordings, {operate, name, sessionId}) => {
  if (!sessionId) return recordings.find(({info}) => namesItself(info)) ?? recordings[0];
  const found = [];
  for (const recording of recordings.toSorted(
    (a, b) => namesItself(b.info) - namesItself(a.info),
  )) {
    found.push(await locate(operate, {name, info: recording.info, sessionId}));
    if (found.at(-1).sessionId === sessionId) return recording;
  }
  throw notThatSession(sessionId, name, found);
};

/** Replays a recording from the offset `fromMs`. */
export const replayPath = async (name, options) => {
  const {operate, sessionId, fromMs = 0} = options;
  const recording = await choose(await readRecordings(name), {operate, name, sessionId});
  const {info, origin, withoutCarData: messages} = recording;
  const located = await locate(operate, {name, info, sessionId});
  const {head, frames} = processRecording({name, info: located.info, messages, located});
  const start = indexAt(frames, {name, origin, fromMs});
  const timeline = {...located, header: head.header, track: head.track ?? located.track};
  await airReplay({timeline, frames, start}, options);
};
