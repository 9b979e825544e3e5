import {openArchive} from '../formats/archive.js';
import {drain} from '../formats/lines.js';
import {unpackAll} from '../formats/payloads.js';
import {createOrderer} from '../formats/sequence.js';

/** Of two messages of one instant, that of `first` comes first. */
function* mergedByTime(first, second) {
  let next = second.next().value;
  for (const message of first) {
    for (; next && next.time < message.time; next = second.next().value) yield next;
    yield message;
  }
  if (next) yield next;
  yield* second;
}

const archived = (folder, {positions, ...options}) => {
  const read = topics => drain(openArchive(folder, {...options, topics}));
  if (!positions) return read(options.topics);
  return mergedByTime(
    read(options.topics.filter(topic => topic !== 'Position.z')),
    positions(options),
  );
};

const unordered = ({folder, origin, packed}, options) => {
  if (folder) return archived(folder, {origin, ...options});
  const {topics, from = -Infinity, to = Infinity, onSkip = () => {}} = options;
  const isWanted = ({topic, time}) => topics.includes(topic) && time >= from && time <= to;
  return unpackAll(packed.filter(isWanted), onSkip);
};

/**
 * One session's messages of some `topics`, perhaps only `from` and `to` an instant. A source is plain
 * data, which can go to another thread: an archive's `{folder, origin}`, or a recorder's `{packed}`.
 * An archive's `positions` may come from `receivePositions` instead of from its file.
 */
export function* messagesFrom(source, options) {
  const inOrder = createOrderer();
  for (const each of unordered(source, options)) {
    const message = inOrder(each);
    if (message) yield message;
  }
}
