/* What the followers' reports and the calendar say of the feeds. */
import {LIMITS} from '../limits.js';
import {stateOf} from '../season/sessionState.js';

// A follower reports every 2 s.
const FOLLOWER_GONE_MS = 10_000;
const IN_SESSION = ['catching up', 'on air'];

export const inSeconds = ms => `${Math.round(ms / 1000)} s`;

/**
 * A report with its `condition`: its own state, or `stalled` (the feed is silent in a session) or
 * `lost` (the follower stopped or vanished in one). `silentMs` is brought up to now.
 */
export const judgeFollower = ({ageMs, ...report}) => {
  const silentMs = report.silentMs === null ? null : report.silentMs + ageMs;
  const isGone = report.state === 'stopped' || ageMs > FOLLOWER_GONE_MS;
  const inSession = IN_SESSION.includes(report.lastState);
  const isRecent = (silentMs ?? ageMs) < LIMITS.sessionGapMs;
  const judged = condition => ({...report, silentMs, condition});
  if (isGone) return judged(inSession && isRecent ? 'lost' : 'stopped');
  if (!inSession || silentMs <= LIMITS.feedSilenceMs) return judged(report.state);
  return judged(isRecent ? 'stalled' : 'waiting');
};

const isFeeding = ({condition, lastState}) =>
  IN_SESSION.includes(condition) || lastState === 'ended';

const TROUBLES = {
  stalled: ({sessionId, source, silentMs}) =>
    `The feed of ${sessionId} has stalled: nothing from ${source} for ${inSeconds(silentMs)}`,
  lost: ({sessionId, source}) =>
    `The follower of ${source} is gone, and ${sessionId} has not ended`,
};

/** `sessions` are rows of the calendar, and `unfinishedIds` the recordings that lack their end. */
export const feedProblems = ({followers, sessions, unfinishedIds}, now = Date.now()) => {
  const fedIds = followers.filter(isFeeding).map(follower => follower.sessionId);
  const troubled = followers.filter(
    ({condition, sessionId}) =>
      !fedIds.includes(sessionId) &&
      (condition === 'stalled' || (condition === 'lost' && unfinishedIds.includes(sessionId))),
  );
  const knownIds = [...fedIds, ...troubled.map(follower => follower.sessionId)];
  const unfed = sessions.filter(row => stateOf(row, now) === 'live' && !knownIds.includes(row.id));
  return [
    ...troubled.map(follower => [follower.sessionId, TROUBLES[follower.condition](follower)]),
    ...unfed.map(({id}) => [id, `${id} is due, and there is no feed of it`]),
  ].map(([subject, message]) => ({part: 'feed', subject, message}));
};
