import {LRUCache} from 'lru-cache';
import {LIMITS} from '../limits.js';

/**
 * Returns `watch(response)`, to call after each write. A client that does not read leaves its answer
 * in our memory, so past the limit for all of them, the one that has waited longest is cut off.
 */
export const createUnsentWatch = () => {
  const unsent = new LRUCache({
    maxSize: LIMITS.unsentBytes,
    dispose: (response, _key, reason) => reason === 'evict' && response.req.socket.destroy(),
  });
  const watched = new WeakSet();
  return response => {
    unsent.delete(response);
    if (response.writableLength === 0 || response.req.socket.destroyed) return;
    unsent.set(response, response, {size: response.writableLength});
    if (!watched.has(response)) response.once('close', () => unsent.delete(response));
    watched.add(response);
  };
};
