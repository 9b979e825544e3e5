import {openArchive} from '../formats/archive.js';
import {drain} from '../formats/lines.js';
import {unpackAll} from '../formats/payloads.js';
import {createOrderer} from '../formats/sequence.js';

const unordered = ({folder, origin, packed}, options) => {
  if (folder) return drain(openArchive(folder, {origin, ...options}));
  const {topics, from = -Infinity, to = Infinity, onSkip = () => {}} = options;
  const isWanted = ({topic, time}) => topics.includes(topic) && time >= from && time <= to;
  return unpackAll(packed.filter(isWanted), onSkip);
};

/**
 * One session's messages of some `topics`, perhaps only `from` and `to` an instant. A source is plain
 * data, which can go to another thread: an archive's `{folder, origin}`, or a recorder's `{packed}`.
 */
export function* messagesFrom(source, options) {
  const inOrder = createOrderer();
  for (const each of unordered(source, options)) {
    const message = inOrder(each);
    if (message) yield message;
  }
}
