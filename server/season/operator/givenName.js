/* The operator's name for a recording that does not say what it is, held against its clock. */
import {Refusal} from '../../errors.js';
import {locateSession} from '../locate.js';
import {findSessionRow, seasonEventRows} from '../sessionRows.js';
import {addDays, dateOf, DAY_MS, startOf} from '../sessionState.js';

/** When the calendar has the session, if the instant `at` cannot be part of it. */
const clashWith = async (db, {sessionId, pending, at}) => {
  const {event} = await locateSession(db, {sessionId, pending});
  const row = await findSessionRow(db, sessionId);
  const start = row && startOf(row);
  if (start) {
    const isNear = Math.abs(at - Date.parse(start)) < DAY_MS / 2;
    return isNear ? null : `starts at ${start.slice(0, 16)}Z; if it was put off, move it first`;
  }
  const events = [...(pending?.events ?? []), ...(await seasonEventRows(db, event.season))];
  if (!events.some(({id}) => id === event.id)) {
    return new Date(at).getUTCFullYear() === event.season ? null : `is in ${event.season}`;
  }
  const isThatWeek =
    dateOf(at) >= addDays(event.raceDate, -4) && dateOf(at) <= addDays(event.raceDate, 2);
  return isThatWeek ? null : `is in the week of ${event.raceDate}`;
};

export const checkGivenName = async (db, input) => {
  const {sessionId, at} = input;
  const clash = sessionId && at && (await clashWith(db, input));
  if (clash) throw new Refusal(`It is from ${dateOf(at)}, but ${sessionId} ${clash}`);
};
