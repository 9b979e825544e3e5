import {createAllowance} from '../allowance.js';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const MINUTE_MS = 60_000;

/**
 * Functions that each count a request against its address, and refuse it past the limit. They are
 * not middleware, because sockets and polls do not pass through Express.
 */
export const createRates = ({clientOf, suspect}) => {
  const perMinute = limit => createAllowance(limit, MINUTE_MS);
  const refusing = spend => request => {
    if (spend(clientOf(request))) return;
    suspect(request);
    throw new Refusal('Too many requests; wait a minute', {code: 'rate_limited', status: 429});
  };
  const reads = perMinute(LIMITS.readsPerMinute);
  return {
    read: refusing(reads),
    /** A long answer counts as more reads. */
    sent: (request, bytes) => reads(clientOf(request), Math.floor(bytes / LIMITS.bytesPerRead)),
    vote: refusing(perMinute(LIMITS.writesPerMinute)),
    write: refusing(perMinute(LIMITS.writesPerMinute)),
    socket: refusing(perMinute(LIMITS.socketsPerMinute)),
    wrongToken: refusing(perMinute(LIMITS.wrongTokensPerMinute)),
  };
};
