import {closeSync, fstatSync, openSync, readSync, statSync} from 'node:fs';
import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';

const CHUNK_BYTES = 64 * 1024;
const REMEMBERED_BYTES = 256;
// SignalR Core ends a record with 0x1E.
// eslint-disable-next-line no-control-regex
const LINE_END = /[\r\n\x1e]+/;

/** Stands for a line past the limit, which is dropped as it comes and is never held whole. */
export const TOO_LONG = Symbol('line too long');
/** Stands between the old lines and the new when a file was truncated or replaced. */
export const RESTARTED = Symbol('file restarted');

/** Cuts bytes into lines. `push` gives those that a chunk completes, and `flush` what is left. */
export const createLineSplitter = () => {
  const decoder = new TextDecoder();
  let open = '';
  const extend = text => {
    const fits = open !== TOO_LONG && open.length + text.length <= LIMITS.feedLineBytes;
    open = fits ? open + text : TOO_LONG;
  };
  const flush = () => {
    const line = open === TOO_LONG ? open : open.trim();
    open = '';
    return line === '' ? [] : [line];
  };
  const push = bytes => {
    const pieces = decoder.decode(bytes, {stream: true}).split(LINE_END);
    const unfinished = pieces.pop();
    const lines = pieces.flatMap(piece => {
      extend(piece);
      return flush();
    });
    extend(unfinished);
    return lines;
  };
  return {push, flush};
};

/** Turns `nextBatch()`, which gives a list or null, into `next()`, which gives an item or null. */
export const oneByOne = nextBatch => {
  let batch = [];
  let index = 0;
  return () => {
    while (index === batch.length) {
      const more = nextBatch();
      if (!more) return null;
      [batch, index] = [more, 0];
    }
    return batch[index++];
  };
};

export const unreadable = (path, cause) =>
  new Refusal(
    cause.code === 'ENOENT' ? `${path} does not exist` : `Cannot read ${path}: ${cause.code}`,
    {cause},
  );

// Opened for each read, so that a replaced file is noticed and an abandoned reader holds nothing.
const readAt = (path, position, most) => {
  const file = openSync(path, 'r');
  try {
    const length = Math.max(0, Math.min(most, fstatSync(file).size - position));
    const bytes = Buffer.allocUnsafe(length);
    return bytes.subarray(0, readSync(file, bytes, 0, length, position));
  } finally {
    closeSync(file);
  }
};

/** The offset after a bookmarked line, or 0 if there is none or the file no longer has it there. */
export const offsetAfter = (path, bookmark) => {
  if (!bookmark || !statSync(path).isFile()) return 0;
  const ending = Buffer.from(bookmark.ending, 'base64');
  const from = Math.max(0, bookmark.position - CHUNK_BYTES - ending.length);
  const index = readAt(path, from, bookmark.position - from).indexOf(ending);
  return index < 0 ? 0 : from + index + ending.length;
};

/**
 * Returns `next()`, which gives a file's next line, or null when there is none for now. In a
 * `growing` file a half-written last line waits for its end, and the file may be missing for a while.
 * `next.bookmarkOf(line)` marks the line just given by how it ends, which is with its time.
 */
export const openLines = (path, {growing = false, start = 0} = {}) => {
  let splitter = createLineSplitter();
  let position = start;
  let lastRead = start
    ? readAt(path, Math.max(0, start - REMEMBERED_BYTES), Math.min(start, REMEMBERED_BYTES))
    : Buffer.alloc(0);

  const readOverlapping = () => {
    try {
      return readAt(path, position - lastRead.length, lastRead.length + CHUNK_BYTES);
    } catch (error) {
      if (growing && error.code === 'ENOENT') return lastRead;
      throw unreadable(path, error);
    }
  };

  // Each read begins with the end of the one before. If that has changed, so has the file.
  const readLines = () => {
    const bytes = readOverlapping();
    if (!bytes.subarray(0, lastRead.length).equals(lastRead)) {
      [splitter, position, lastRead] = [createLineSplitter(), 0, Buffer.alloc(0)];
      return [RESTARTED];
    }
    const fresh = bytes.subarray(lastRead.length);
    if (fresh.length === 0) return null;
    position += fresh.length;
    lastRead = bytes.subarray(-REMEMBERED_BYTES);
    return splitter.push(fresh);
  };

  const lastLine = () => {
    const rest = growing ? [] : splitter.flush();
    return rest.length > 0 ? rest : null;
  };
  const bookmarkOf = line => ({
    position,
    ending: Buffer.from(line.slice(-REMEMBERED_BYTES)).toString('base64'),
  });
  return Object.assign(
    oneByOne(() => readLines() ?? lastLine()),
    {bookmarkOf},
  );
};

/** Everything that `next()` gives before its first null. */
export function* drain(next) {
  for (let value = next(); value !== null; value = next()) yield value;
}
