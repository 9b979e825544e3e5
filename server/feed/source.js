import {openArchive} from './formats/archive.js';
import {drain} from './formats/lines.js';
import {unpackAll} from './formats/payloads.js';
import {createOrderer} from './sequence.js';

const unordered = ({folder, origin, packed}, {leftOut, onSkip}) => {
  if (folder) return drain(openArchive(folder, {origin, leftOut, onSkip}));
  const wanted = packed.filter(({topic}) => topic !== leftOut);
  return unpackAll(wanted, onSkip);
};

/**
 * One session's messages, without the topic `leftOut`. A source is plain data, which can go to
 * another thread: an archive's `{folder, origin}`, or a recorder's `{packed}` messages.
 */
export function* messagesFrom(source, options) {
  const inOrder = createOrderer();
  for (const each of unordered(source, options)) {
    const message = inOrder(each);
    if (message) yield message;
  }
}
