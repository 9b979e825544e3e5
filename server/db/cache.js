import {LRUCache} from 'lru-cache';
import {NOTICES_MISSED} from './database.js';
import {CHANGED} from './meta.js';

const MAX_BYTES = 64 * 1024 * 1024;
// zlib's smallest buffer. It also bounds how many keys a change must look through.
const SMALLEST_ENTRY_BYTES = 16 * 1024;
const DEFAULT_MS = 60_000;

/**
 * `remember(key, make, ms)` keeps what `make` gives until it expires or the data changes. Callers
 * that arrive while it is being made share the one result. A large value says its `size` in bytes.
 * `recall(key)` gives the promise that is kept, if there is one.
 */
export const createCache = db => {
  const entries = new LRUCache({maxSize: MAX_BYTES});
  db.listen(NOTICES_MISSED, () => entries.clear());
  db.listen(CHANGED, ({id = ''}) => {
    for (const key of [...entries.keys()]) if (key.includes(id)) entries.delete(key);
  });

  const recall = key => entries.get(key)?.promise;

  const remember = (key, make, ttl = DEFAULT_MS) => {
    const known = recall(key);
    if (known) return known;
    const entry = {promise: Promise.resolve().then(make)};
    const whileCurrent = action => value => entries.peek(key) === entry && action(value);
    entries.set(key, entry, {size: SMALLEST_ENTRY_BYTES});
    entry.promise.then(
      whileCurrent(value =>
        entries.set(key, {...entry}, {ttl, size: SMALLEST_ENTRY_BYTES + (value?.size ?? 0)}),
      ),
      whileCurrent(() => entries.delete(key)),
    );
    return entry.promise;
  };

  return {recall, remember};
};
