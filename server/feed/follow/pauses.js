const TICK_MS = 50;

/** Given in place of a message while the feed keeps us waiting. */
export const PAUSE = Symbol('pause');

/**
 * The messages, with a PAUSE at each tick of the clock on which none is ready. A backlog that is at
 * hand has no pauses. It ends with the messages, or at once when `signal` says so.
 */
export async function* withPauses(messages, signal) {
  const iterator = messages[Symbol.asyncIterator]();
  let wake;
  const ticks = setInterval(() => wake(), TICK_MS);
  try {
    while (!signal?.aborted) {
      let ready = false;
      const onReady = () => {
        ready = true;
        wake();
      };
      const next = iterator.next();
      next.then(onReady, onReady);
      while (!ready && !signal?.aborted) {
        await new Promise(resolve => (wake = resolve));
        if (!ready) yield PAUSE;
      }
      if (signal?.aborted) return;
      const {done, value} = await next;
      if (done) return;
      yield value;
    }
  } finally {
    clearInterval(ticks);
  }
}
