import {DAY_MS} from '../constants/time';
import {startOf} from './calendar';

// For this long after a race, fans come for its results more than for the next timetable.
const AFTERGLOW_MS = 2 * DAY_MS;

export const isLive = event => event.sessions.some(({state}) => state === 'live');
export const isToCome = event => event.sessions.some(({state}) => state === 'scheduled');
export const isCancelled = event =>
  event.sessions.some(({type, state}) => type === 'Race' && state === 'cancelled');

/** The weekend that is on or just over, else the next, else the last one with any result. */
export const currentEvent = (events, now) => {
  const ranLately = session => session.resultSource && now - startOf(session) < AFTERGLOW_MS;
  return (
    events.find(isLive) ??
    events.findLast(event => event.sessions.some(ranLately)) ??
    events.find(isToCome) ??
    events.findLast(event => event.sessions.some(session => session.resultSource))
  );
};
