import {Refusal} from '../../errors.js';
import {locate, namesItself, notThatSession} from '../client/naming.js';
import {patiently} from '../client/outages.js';
import {startRun} from '../processing/engineRun.js';
import {openJournal} from '../processing/journal.js';
import {infoAfter} from '../sources/readRecordings.js';
import {createBroadcaster} from './broadcaster.js';
import {createPublisher} from './publisher.js';
import {createSaver} from './saver.js';
import {watchSilence} from './silence.js';

// A feed whose clock is this near to ours is happening now.
const LIVE_WITHIN_MS = 3_600_000;

/**
 * One session of a live feed, whose first message is at `firstTime`. `push` takes each message,
 * `pause` is called while none is ready, and `close` when the feed ends or moves on.
 */
export const openLiveSession = async ({info: firstInfo, firstTime}, options) => {
  const {name, onState} = options;
  const operate = patiently(options.operate, options);
  // A calendar that is out of date must not keep a live session from fans.
  const at = Math.abs(Date.now() - firstTime) > LIVE_WITHIN_MS ? firstTime : undefined;
  const located = await locate(operate, {...options, info: firstInfo, at});
  const id = located.sessionId;
  const stored = await operate('recording.progress', {id});
  onState(id, 'catching up');

  const run = startRun(located);
  const silence = watchSilence(run);
  const hear = message => {
    silence.hear(message.time, performance.now());
    run.push(message);
  };
  const journal = openJournal(stored?.journal.splice(0), firstTime);
  journal.takeHistory().forEach(hear);
  // These were stored with the journal.
  run.takeFrames();

  let {info} = located;
  let sessionId = info ? undefined : id;
  const identity = () => ({info: namesItself(info) ? info : located.info, sessionId});
  const find = async () => {
    const {sessionId: now} = await locate(operate, {name, ...identity()});
    return {id: now, stored: await operate('recording.progress', {id: now})};
  };
  const notify = text => options.notify(`${id}: ${text}`);
  const saver = createSaver({run, journal, identity, found: {id, stored}, find, operate, notify});
  const publisher = createPublisher({
    run,
    saver,
    broadcaster: createBroadcaster(options),
    isInvented: silence.isInvented,
    wasFinal: stored?.final,
    onState: state => onState(id, state),
    notify,
  });

  /** A feed that was joined late names itself at its end, just before the result. */
  const checkGivenName = async () => {
    const itself = await locate(operate, {name, info});
    sessionId = undefined;
    if (itself.sessionId === id) return;
    const {message} = notThatSession(id, name, [itself]);
    if (stored) throw new Refusal(`${message}; f1c recording delete ${id} removes what is stored`);
    await publisher.settle();
    if (saver.timeline()) await operate('recording.delete', {id});
    throw new Refusal(message);
  };

  return {
    push: async message => {
      info = infoAfter(info, message);
      if (sessionId && namesItself(info)) await checkGivenName();
      hear(message);
      if (!run.isFinal()) journal.push(message);
      return publisher.keepUp();
    },
    pause: () => {
      if (!run.isFinal()) silence.wait(performance.now());
      return publisher.publish();
    },
    close: ({superseded}) => {
      run.finish();
      return publisher.close({superseded});
    },
  };
};
