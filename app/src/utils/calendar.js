import {HOUR_MS} from '../constants/time';

// With no result by then, the backend calls a session finished.
const LONGEST_SESSION_MS = 4 * HOUR_MS;

/** Epoch ms, or NaN for a session whose start is not known. */
export const startOf = session => Date.parse(session.startUtc);

/** A season's sessions in calendar order, each with its `event`. */
export const sessionsOf = season =>
  season.events.flatMap(event => event.sessions.map(session => ({...session, event})));

const shownFrom = (session, delayMs) => Date.parse(session.resultsAt) + delayMs;

export const sessionAsSeen = (session, now, delayMs) => {
  if (delayMs > 0 && shownFrom(session, delayMs) > now) {
    return {...session, state: 'live', resultSource: null, resultsAt: null};
  }
  if (session.state === 'scheduled' && startOf(session) <= now) {
    return {...session, state: now < startOf(session) + LONGEST_SESSION_MS ? 'live' : 'finished'};
  }
  const overdue = session.state === 'live' && startOf(session) + LONGEST_SESSION_MS <= now;
  return overdue && !session.recorded ? {...session, state: 'finished'} : session;
};

export const seasonAsSeen = (season, now, delayMs) => ({
  ...season,
  events: season.events.map(event => ({
    ...event,
    sessions: event.sessions.map(session => sessionAsSeen(session, now, delayMs)),
  })),
});

/** The instants at which `seasonAsSeen` can change. */
export const turningPoints = (season, delayMs) =>
  season.events
    .flatMap(event => event.sessions)
    .flatMap(session => [
      startOf(session),
      startOf(session) + LONGEST_SESSION_MS,
      shownFrom(session, delayMs),
    ]);

/** The two newest seasons' years, older first: a new calendar comes out before the old has run. */
export const calendarYears = (seasons = []) =>
  seasons
    .slice(0, 2)
    .map(({year}) => year)
    .reverse();

/** The first session still to start. One whose feed began early is live, and has yet to start. */
export const nextSessionOf = (sessions, now) =>
  sessions
    .filter(session => ['scheduled', 'live'].includes(session.state) && startOf(session) > now)
    .sort((a, b) => startOf(a) - startOf(b))[0];
