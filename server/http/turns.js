/*
 * All work for the public that is not answered from memory waits here. Only a little runs at once,
 * so a frame or a follower's write finds little ahead of it, on the thread or in the database.
 *
 * Each client has a line for each route, and lines share the time equally (deficit round robin).
 * So costly requests delay only others of their kind from the same address. While a crowd is
 * being served, they also leave most of the time idle, since its requests do not wait here.
 */
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const AT_ONCE = 16;
// What a line is given in each round: several cheap jobs, or a part of a costly one.
const SHARE_MS = 5;
// After so long, the event loop gets a turn before another job starts.
const SLICE_MS = 15;
// A job that took longer was waiting for something else, such as an import.
const DEAREST_MS = 300;
const COSTLY_MS = 3;
// In a crowd, a client with more waiting rests this many times as long as its costly jobs took.
const REST_TIMES = 4;
const NEWEST_WEIGHT = 0.1;

const tooMuchAsked = () =>
  new Refusal('Too much work is asked for at once; send fewer requests at a time', {
    code: 'busy',
    status: 429,
  });

export const createTurns = (isCrowded = () => false) => {
  const lines = new Map();
  // The lines that have a job waiting and none running, next first.
  const ready = new Set();
  const usualMs = new Map();
  const restsUntil = new Map();
  let waiting = 0;
  let running = 0;
  let sliceEndsAt = null;

  const run = async line => {
    const [key, job] = line.jobs.entries().next().value;
    line.jobs.delete(key);
    waiting--;
    running++;
    const began = performance.now();
    await job.run();
    const costMs = Math.min(DEAREST_MS, performance.now() - began);
    const usual = usualMs.get(line.route) ?? 0;
    usualMs.set(line.route, usual + (costMs - usual) * NEWEST_WEIGHT);
    line.creditMs -= costMs;
    // One slow job may only have met a broadcast.
    const isCostly = Math.min(costMs, line.lastMs ?? Infinity) > COSTLY_MS;
    line.lastMs = costMs;
    running--;
    if (line.jobs.size === 0) lines.delete(line.name);
    else if (isCostly && isCrowded()) rest(line, costMs * REST_TIMES);
    else if (line.creditMs > 0 && hasTime()) run(line);
    else ready.add(line);
    advance();
  };

  const rest = (line, ms) => {
    const until = Math.max(restsUntil.get(line.client) ?? 0, performance.now()) + ms;
    restsUntil.set(line.client, until);
    setTimeout(() => {
      if (restsUntil.get(line.client) === until) restsUntil.delete(line.client);
      line.creditMs = 0;
      ready.add(line);
      advance();
    }, until - performance.now());
  };

  const hasTime = () => {
    if (sliceEndsAt === null) {
      sliceEndsAt = performance.now() + SLICE_MS;
      setImmediate(() => {
        sliceEndsAt = null;
        advance();
      });
    }
    return performance.now() < sliceEndsAt;
  };

  const advance = () => {
    while (ready.size > 0 && running < AT_ONCE && hasTime()) {
      const [line] = ready;
      ready.delete(line);
      line.creditMs = Math.min(0, line.creditMs) + SHARE_MS;
      if (line.creditMs > 0) run(line);
      else ready.add(line);
    }
  };

  const openLine = (name, client, route) => {
    const line = {name, client, route, jobs: new Map(), creditMs: 0};
    lines.set(name, line);
    ready.add(line);
    return line;
  };

  // An empty line is never full, so a flood cannot keep a newcomer out.
  const isFull = ({route, jobs: {size}}) =>
    size > 0 &&
    (size * usualMs.get(route) >= LIMITS.waitingWorkMs || waiting >= LIMITS.waitingJobs);

  return {
    waiting: () => waiting,

    /** Gives the result of `work()`, in its turn. In one line, jobs with one `key` run as one. */
    take: async ({client, route, key = Symbol()}, work) => {
      const name = `${client} ${route}`;
      const line = lines.get(name) ?? openLine(name, client, route);
      if (line.jobs.has(key)) return line.jobs.get(key).result;
      if (isFull(line)) throw tooMuchAsked();
      const job = {};
      job.result = new Promise((resolve, reject) => {
        job.run = () => Promise.resolve().then(work).then(resolve, reject);
      });
      line.jobs.set(key, job);
      waiting++;
      advance();
      return job.result;
    },
  };
};
