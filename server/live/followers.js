/* What each running `f1c follow` last said of itself, the same on every backend. */
import {EventEmitter} from 'node:events';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {Id} from '../../core/schemas/common.js';

const REPORT = 'follower';
const MOST_FOLLOWERS = 20;

export const FollowerReport = z.object({
  source: z.string().max(300).describe('What it follows. A restart reports the same'),
  state: z.enum(['waiting', 'catching up', 'on air', 'ended', 'stopped']),
  sessionId: Id.nullable(),
  silentMs: z.number().nullable().describe('Since it read a message; null before the first'),
  lagMs: z.number().nullable().describe("How old that message was then, by the feed's clock"),
  skipped: z.int().describe('Unreadable lines since it started'),
});

/**
 * `list()` gives the reports, newest first, each with its `ageMs`, and its `lastState` before it
 * stopped. `events` emits each `report`.
 */
export const watchFollowers = db => {
  const events = new EventEmitter();
  const latest = new LRUCache({max: MOST_FOLLOWERS});
  db.listen(REPORT, report => {
    const isStopped = report.state === 'stopped';
    const lastState = isStopped ? latest.peek(report.source)?.report.lastState : report.state;
    latest.set(report.source, {report: {...report, lastState}, heardAt: performance.now()});
    events.emit('report', report);
  });
  const withAge = ({report, heardAt}) => ({
    ...report,
    ageMs: Math.round(performance.now() - heardAt),
  });
  return {
    events,
    list: () => [...latest.values()].map(withAge),
    hear: report => db.notify(REPORT, report),
  };
};
