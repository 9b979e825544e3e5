import {startOf} from '../../../core/horizon';

export {startOf};

/** A season's sessions in calendar order, each with its `event`. */
export const sessionsOf = season =>
  season.events.flatMap(event => event.sessions.map(session => ({...session, event})));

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
