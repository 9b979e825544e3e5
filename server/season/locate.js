/* Finds the event and session that a recording belongs to. */
import {eventIdOf, seasonOf, SESSION_TYPES, sessionIdOf} from '../../core/sessions.js';
import {Refusal} from '../errors.js';
import {slugOf} from './names.js';
import {eventFromFeed, sessionTypeOf} from './sessionInfo.js';
import {localDateOf} from './sessionStart.js';
import {seasonEventRows} from './sessionRows.js';
import {dateOf, DAY_MS} from './sessionState.js';

const SESSION_ID = /^\d{4}-([a-z0-9][a-z0-9-]{0,79})-([a-z0-9]+)$/;
const SAME_WEEKEND_MS = 3 * DAY_MS;

/** The parts of a session's id, which need not exist yet. */
export const parseSessionId = id => {
  const [, grandPrixId, suffix] = SESSION_ID.exec(id) ?? [];
  const type = SESSION_TYPES.find(each => each.toLowerCase() === suffix);
  if (!type) {
    const endings = SESSION_TYPES.join(', ').toLowerCase();
    throw new Refusal(
      `${id} is not a session id like 2026-china-race, ending in one of ${endings}`,
    );
  }
  return {season: seasonOf(id), grandPrixId, eventId: eventIdOf(id), type};
};

const isSamePlace = (a, b) =>
  a.grandPrixId === b.grandPrixId ||
  a.circuitId === b.circuitId ||
  (a.country !== '' && slugOf(a.country) === slugOf(b.country));

const isSameWeekend = (a, b) =>
  Math.abs(Date.parse(a.raceDate) - Date.parse(b.raceDate)) <= SAME_WEEKEND_MS;

/** The one of `events` that the feed's event is: by date and place, or by id if its date moved. */
export const matchEvent = (events, heard) => {
  const thatWeekend = events.filter(event => isSameWeekend(event, heard));
  return (
    thatWeekend.find(event => !heard.grandPrixId || isSamePlace(event, heard)) ??
    events.find(event => event.id === heard.id)
  );
};

/** Events about to be stored come first, then those on the calendar, then any other. */
const candidateEvents = async (db, season, pending) => {
  const stored = await seasonEventRows(db, season);
  return [
    ...(pending?.events.filter(event => event.season === season) ?? []),
    ...stored.filter(event => event.listed),
    ...stored.filter(event => !event.listed),
  ];
};

const unnamed = () =>
  new Refusal(
    'The recording does not say which session of a Grand Prix it is; name it with --session',
  );

const locateByInfo = async (db, {info, pending}) => {
  const type = sessionTypeOf(info);
  const date = localDateOf(info);
  if (!type || !date) throw unnamed();
  const heard = eventFromFeed(info, date);
  const event = matchEvent(await candidateEvents(db, heard.season, pending), heard) ?? heard;
  if (!event.grandPrixId) throw unnamed();
  return {sessionId: sessionIdOf(event.id, type), type, event, agrees: true};
};

const locateById = async (db, {info, sessionId, pending, startT}) => {
  const {eventId, type, ...named} = parseSessionId(sessionId);
  const events = await candidateEvents(db, named.season, pending);
  const known = events.find(event => event.id === eventId);
  if (!known && events.some(event => event.listed)) {
    throw new Refusal(`The ${named.season} calendar has no event ${eventId}`);
  }
  const date = localDateOf(info);
  const event = known ?? eventFromFeed(info, date ?? dateOf(startT ?? Date.now()), named);
  const agrees = !date || Boolean(matchEvent([event], eventFromFeed(info, date)));
  return {sessionId, type, event, agrees};
};

/**
 * Gives `{sessionId, type, event, agrees}` and stores nothing. `agrees` is false when the operator
 * named a session and the feed says that it is from another event.
 */
export const locateSession = (db, input) =>
  input.sessionId ? locateById(db, input) : locateByInfo(db, input);
