import {LIMITS} from '../../limits.js';
import {PAUSE, withPauses} from './pauses.js';
import {openLiveSession} from './session.js';
import {growingMessages} from '../sources/growingMessages.js';
import {locate, nameless, namesItself} from '../client/naming.js';
import {infoAfter} from '../sources/readRecordings.js';
import {createOrderer, createSessionSplitter, createStrayFilter} from '../formats/sequence.js';

// How long a message whose time jumps waits for another to bear it out.
const STRAY_WAIT_MS = 1000;

/** One session's stretch of the feed. Its messages are held until it is known which session. */
const openStretch = options => {
  const inOrder = createOrderer();
  const held = [];
  let info = null;
  let session = null;
  let hasTiming = false;
  let hasAskedForName = false;

  const hold = async message => {
    held.push(message);
    info = infoAfter(info, message);
    hasTiming ||= message.topic === 'TimingData';
    if (namesItself(info) || options.sessionId) {
      session = await openLiveSession({info, firstTime: held[0].time}, options);
      for (const each of held.splice(0)) await session.push(each);
    } else if (held.length > LIMITS.namelessMessages) {
      throw nameless(options.name);
    }
  };

  const isNameless = () => hasTiming && !session;
  const askForName = () => {
    if (isNameless() && !hasAskedForName) options.notify(nameless(options.name).message);
    hasAskedForName ||= isNameless();
  };

  return {
    isNameless,
    push: async raw => {
      const message = inOrder(raw);
      if (message) await (session ? session.push(message) : hold(message));
    },
    pause: () => (session ? session.pause() : askForName()),
    close: how => session?.close(how),
  };
};

/**
 * The live path: airs and stores the sessions in an async iterable of messages, until it ends or
 * `signal` says to stop. `sessionId` names the first session if the feed does not, and `notify` is
 * called with lines for the operator.
 */
export const followMessages = async (messages, settings) => {
  const options = {name: 'The feed', notify: () => {}, onSkip: () => {}, ...settings};
  const strays = createStrayFilter(options.onSkip);
  const opensSession = createSessionSplitter();
  let stretch = null;
  let heardAt = 0;

  const take = async released => {
    for (const message of released) {
      if (opensSession(message)) {
        await stretch?.close({superseded: true});
        stretch = openStretch(stretch ? {...options, sessionId: undefined} : options);
      }
      await stretch.push(message);
    }
  };

  for await (const message of withPauses(messages, options.signal)) {
    if (message === PAUSE) {
      if (performance.now() - heardAt > STRAY_WAIT_MS) await take(strays.flush());
      await stretch?.pause();
    } else {
      await take(strays.push(message));
      heardAt = performance.now();
    }
  }
  await take(strays.flush());
  await stretch?.close({superseded: false});
  if (stretch?.isNameless()) throw nameless(options.name);
};

/** Follows a file, a folder or a pipe, and tells the operator how many lines it could not read. */
export const followPath = async (path, options) => {
  const {operate, sessionId, signal, notify} = options;
  const name = path === '-' ? 'Standard input' : path;
  let skipped = 0;
  let reported = 0;
  const reportSkipped = () => notify(`Unreadable lines skipped: ${(reported = skipped)}`);
  const onSkip = () => {
    // At 1, 10, 100 and so on, so that a broken recorder is noticed and does not fill the log.
    if (Number.isInteger(Math.log10(++skipped))) reportSkipped();
  };

  const messages = growingMessages(path, {name, signal, onSkip});
  // A missing backend or a wrong name is reported now, and not when the session starts.
  await (sessionId ? locate(operate, {name, sessionId}) : operate('live.check'));
  notify(`Following ${path === '-' ? 'standard input' : path}`);
  await followMessages(messages, {...options, name, onSkip});
  if (skipped > reported) reportSkipped();
};
