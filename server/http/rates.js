import {ipKeyGenerator, MemoryStore} from 'express-rate-limit';
import proxyAddress from 'proxy-addr';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const MINUTE_MS = 60_000;

const limitRate = (limit, proxies) => {
  const counts = new MemoryStore();
  counts.init({windowMs: MINUTE_MS});
  const isProxy = (_address, hop) => hop < proxies;
  return async request => {
    const address = proxyAddress(request, isProxy) ?? '';
    const {totalHits} = await counts.increment(ipKeyGenerator(address));
    if (totalHits <= limit) return;
    throw new Refusal('Too many requests; wait a minute', {code: 'rate_limited', status: 429});
  };
};

/**
 * Functions that each count a request against its address, and refuse it past the limit. Counts
 * live in memory only. `proxies` is how many proxies in front add to X-Forwarded-For. They are not
 * middleware, because sockets and polls do not pass through Express.
 */
export const createRates = proxies => ({
  read: limitRate(LIMITS.readsPerMinute, proxies),
  write: limitRate(LIMITS.writesPerMinute, proxies),
  socket: limitRate(LIMITS.socketsPerMinute, proxies),
  wrongToken: limitRate(LIMITS.wrongTokensPerMinute, proxies),
});
