/* A replay or a follower outlives a restart of the backend or of its database. */
import pRetry from 'p-retry';

const RETRY_MS = 500;

const isOutage = error => error.status >= 500;

/** For `catch`, where the next second brings something newer to send anyway. */
export const unlessOutage = error => {
  if (!isOutage(error)) throw error;
};

/** Wraps `operate` so that it tries until the backend answers, or until `signal` says to stop. */
export const patiently =
  (operate, {signal, notify = () => {}}) =>
  (name, input) =>
    pRetry(() => operate(name, input), {
      forever: true,
      minTimeout: RETRY_MS,
      maxTimeout: RETRY_MS,
      onFailedAttempt: error => {
        if (!isOutage(error) || signal?.aborted) throw error;
        if (error.attemptNumber === 1) notify(`${error.message}; trying until it answers`);
      },
    });
