import {ipKeyGenerator, MemoryStore, rateLimit} from 'express-rate-limit';
import {Refusal} from '../errors.js';

const MINUTE_MS = 60_000;

/** Middleware that allows an address so many requests a minute. Counts live in memory only. */
export const limitRate = (limit, options) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit,
    legacyHeaders: false,
    standardHeaders: 'draft-7',
    // Its checks print request details, and addresses must stay out of the log.
    validate: false,
    handler: (_request, _response, next) =>
      next(new Refusal('Too many requests; wait a minute', {code: 'rate_limited', status: 429})),
    ...options,
  });

/** The same for socket upgrades, which do not pass through Express but share its idea of `ip`. */
export const limitUpgrades = (app, limit) => {
  const counts = new MemoryStore();
  counts.init({windowMs: MINUTE_MS});
  return async request => {
    const address = Reflect.get(app.request, 'ip', Object.assign(request, {app})) ?? '';
    return (await counts.increment(ipKeyGenerator(address))).totalHits <= limit;
  };
};
