/* The championships, summed from the classifications that count. */
import {entrantSeason} from '../../core/entrantSeason.js';
import {isRace} from '../../core/sessions.js';
import {computeStandings} from '../../core/standings.js';
import {withTitleRace} from '../../core/title.js';
import {notFound} from '../errors.js';
import {readCalendar} from './queries.js';
import {bestClassifications, withDrivers} from './results.js';
import {isCancelled} from './sessionState.js';

const eventsUpTo = (calendar, eventId) => {
  if (!eventId) return calendar;
  const index = calendar.findIndex(event => event.id === eventId);
  if (index < 0) throw notFound(`event ${eventId} in that season`);
  return calendar.slice(0, index + 1);
};

const sessionsBefore = (calendar, sessionId) => {
  const rows = calendar.flatMap(event => event.sessions);
  const index = sessionId ? rows.findIndex(row => row.id === sessionId) : rows.length;
  if (index < 0) throw notFound(`session ${sessionId} in that season`);
  return rows.slice(0, index);
};

/** Qualifying joins a round with its Grand Prix, so that a table changes only after a race. */
const roundOf = ({id, deductions, sessions}, results) => {
  const classified = sessions.filter(row => results.has(row.id));
  const isWhole = classified.some(row => row.type === 'Race');
  return {
    eventId: id,
    deductions,
    sessions: classified
      .filter(row => isWhole || isRace(row.type))
      .map(row => ({id: row.id, type: row.type, results: results.get(row.id)})),
  };
};

/** The rounds up to the event `after`, or so far, leaving out session `without` and all later. */
const readRounds = async (db, calendar, {after, without}) => {
  const events = eventsUpTo(calendar, after);
  const ids = sessionsBefore(calendar, without)
    .filter(row => (isRace(row.type) || row.type === 'Q') && !isCancelled(row))
    .filter(row => events.some(event => event.id === row.eventId))
    .map(row => row.id);
  const classifications = await bestClassifications(db, ids);
  const results = new Map(classifications.map(best => [best.sessionId, withDrivers(best)]));
  return events.map(event => roundOf(event, results)).filter(round => round.sessions.length > 0);
};

/** The races and sprints that can still add to these rounds, those with a late result included. */
const racesBeyond = (calendar, rounds) => {
  const counted = new Set(rounds.flatMap(round => round.sessions.map(session => session.id)));
  return calendar
    .flatMap(event => event.sessions)
    .filter(row => isRace(row.type) && !isCancelled(row) && !counted.has(row.id));
};

/** Standing[] as of `{after, without}`. Without a dataset's calendar, what is to come is unknown. */
export const readStandings = async (db, year, asOf = {}) => {
  const calendar = await readCalendar(db, year);
  const rounds = await readRounds(db, calendar, asOf);
  const standings = computeStandings(year, rounds);
  const isCalendarKnown = calendar.some(event => event.listed);
  return isCalendarKnown ? withTitleRace(standings, racesBeyond(calendar, rounds)) : standings;
};

/** The EntrantSeason of `{kind, refId}`, over the same rounds as the standings of `asOf`. */
export const readEntrantSeason = async (db, year, entrant, asOf = {}) =>
  entrantSeason(year, await readRounds(db, await readCalendar(db, year), asOf), entrant);
