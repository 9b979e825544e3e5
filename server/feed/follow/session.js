import {openJournal} from '../processing/journal.js';
import {locate, namesItself} from '../client/naming.js';
import {patiently} from '../client/outages.js';
import {infoAfter} from '../sources/readRecordings.js';
import {startRun} from '../processing/engineRun.js';
import {createBroadcaster} from './broadcaster.js';
import {createPublisher} from './publisher.js';
import {createSaver} from './saver.js';
import {watchSilence} from './silence.js';

/**
 * One session of a live feed, whose first message is at `firstTime`. `push` takes each message,
 * `pause` is called while none is ready, and `close` when the feed ends or moves on.
 */
export const openLiveSession = async ({info: firstInfo, firstTime}, options) => {
  const operate = patiently(options.operate, options);
  const located = await locate(operate, {...options, info: firstInfo});
  const id = located.sessionId;
  const progress = await operate('recording.progress', {id});

  const run = startRun(located);
  const silence = watchSilence(run);
  const hear = message => {
    silence.hear(message.time, performance.now());
    run.push(message);
  };
  const journal = openJournal(progress.journal.splice(0), firstTime);
  journal.takeHistory().forEach(hear);
  // These were stored with the journal.
  run.takeFrames();

  let {info} = located;
  const sessionId = info ? undefined : id;
  const identity = () => ({info: namesItself(info) ? info : located.info, sessionId});
  const publisher = createPublisher({
    run,
    saver: createSaver({run, journal, progress, identity, id, operate}),
    broadcaster: createBroadcaster(options),
    isInvented: silence.isInvented,
    wasFinal: progress.final,
    notify: text => options.notify(`${id}: ${text}`),
  });

  return {
    push: message => {
      info = infoAfter(info, message);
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
