import {resolve} from 'node:path';
import {LIMITS} from '../../limits.js';
import {PAUSE, withPauses} from './pauses.js';
import {openLiveSession} from './session.js';
import {startReporter} from './reporter.js';
import {growingMessages, untilItExists} from '../sources/growingMessages.js';
import {offsetAfter} from '../formats/lines.js';
import {patiently} from '../client/outages.js';
import {locate, nameless, namesItself} from '../client/naming.js';
import {infoAfter} from '../sources/readRecordings.js';
import {createOrderer, createSessionSplitter, createStrayFilter} from '../formats/sequence.js';

// How long a message whose time jumps waits for another to bear it out.
const STRAY_WAIT_MS = 1000;
const UNHEARD = Object.fromEntries(
  ['notify', 'onMessage', 'onSkip', 'onState', 'onBookmark'].map(name => [name, () => {}]),
);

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
 * called with lines for the operator. A message may have a `bookmark` of its place in a file, which
 * goes to `onBookmark` if the message opens a session and those before it are stored.
 */
export const followMessages = async (messages, settings) => {
  const options = {name: 'The feed', ...UNHEARD, ...settings};
  const strays = createStrayFilter(options.onSkip);
  const opensSession = createSessionSplitter();
  let stretch = null;
  let heardAt = 0;
  let isAllStored = true;

  const take = async released => {
    for (const {bookmark, ...message} of released) {
      if (opensSession(message)) {
        await stretch?.close({superseded: true});
        isAllStored &&= !stretch?.isNameless();
        if (stretch && bookmark && isAllStored) await options.onBookmark(bookmark);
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
      options.onMessage(message);
      await take(strays.push(message));
      heardAt = performance.now();
    }
  }
  await take(strays.flush());
  await stretch?.close({superseded: false});
  if (stretch?.isNameless()) throw nameless(options.name);
};

/** Waits for the backend and then for the path, and gives the offset in it to start at. */
const prepare = async (path, {name, operate, sessionId, signal, notify}) => {
  // A wrong token or name is reported now, and not when the session starts.
  await (sessionId ? locate(operate, {name, sessionId}) : operate('live.check'));
  if (path === '-') return 0;
  await untilItExists(path, {signal, onWait: () => notify(`Waiting for ${path}`)});
  return offsetAfter(path, await operate('recording.bookmark', {file: resolve(path)}));
};

/** Follows a file, a folder or a pipe. In a file, it starts at the session that it was last on. */
export const followPath = async (path, options) => {
  const {signal, notify} = options;
  const name = path === '-' ? 'Standard input' : path;
  const source = path === '-' ? 'standard input' : resolve(path);
  const operate = patiently(options.operate, options);
  const {stop, ...listeners} = startReporter({...options, source});
  try {
    const start = await prepare(path, {...options, name, operate}).catch(error => {
      if (!signal.aborted) throw error;
    });
    if (signal.aborted) return;
    const messages = growingMessages(path, {name, signal, start, onSkip: listeners.onSkip});
    notify(
      `Following ${path === '-' ? source : path}${start ? ', after the sessions that are stored' : ''}`,
    );
    await followMessages(messages, {
      ...options,
      ...listeners,
      name,
      sessionId: start ? undefined : options.sessionId,
      onBookmark: bookmark => operate('recording.bookmark', {file: source, bookmark}),
    });
  } finally {
    await stop();
  }
};
