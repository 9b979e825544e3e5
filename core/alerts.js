import {SESSION_TYPES} from './sessions.js';

export const ALERT_LEAD_MS = 5 * 60_000;

// Android holds 50 triggers and iOS 64. Two are left for a delayed result and a test alert.
const MAX_ALERTS = 48;
const OLD_NEWS_MS = 24 * 60 * 60_000;

/**
 * When a session's alert is due, in epoch ms, or null if it gets none. A live session keeps its
 * alert, because the feed begins up to an hour before the start.
 */
export const alertTimeOf = (session, {alertSessions, alertTypes = SESSION_TYPES}) => {
  const wanted =
    alertSessions &&
    alertTypes.includes(session.type) &&
    session.startUtc &&
    session.state !== 'cancelled' &&
    session.state !== 'finished';
  return wanted ? new Date(session.startUtc).getTime() - ALERT_LEAD_MS : null;
};

/** The session alerts that should be pending at `now` (epoch ms), soonest first. */
export const planAlerts = ({sessions, now, settings}) =>
  [...new Map(sessions.map(session => [session.id, session])).values()]
    .map(session => ({sessionId: session.id, at: alertTimeOf(session, settings)}))
    .filter(({at}) => at !== null && at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_ALERTS);

/** Sessions whose results came after the registration (`since`), today, and are not announced. */
export const unannouncedResults = ({sessions, now, since, announced}) =>
  sessions.filter(
    ({id, resultsAt}) =>
      Date.parse(resultsAt) > Math.max(since, now - OLD_NEWS_MS) && !announced.includes(id),
  );
