import {isRunning} from '../../../core/horizon';
import {DAY_MS} from '../constants/time';
import {startOf} from './calendar';

// For this long after a race, fans come for its results more than for the next timetable.
const AFTERGLOW_MS = 2 * DAY_MS;

export const isLive = event => event.sessions.some(isRunning);
export const isToCome = event => event.sessions.some(({state}) => state === 'scheduled');
export const isCancelled = event =>
  event.sessions.some(({type, state}) => type === 'Race' && state === 'cancelled');

/** Whether a session has a result, be it one that is held back. */
export const hasRun = session => Boolean(session.resultSource) || session.state === 'held';

/** The weekend that is on or just over, else the next, else the last one with any result. */
export const currentEvent = (events, now) => {
  const ranLately = session => hasRun(session) && now - startOf(session) < AFTERGLOW_MS;
  return (
    events.find(isLive) ??
    events.findLast(event => event.sessions.some(ranLately)) ??
    events.find(isToCome) ??
    events.findLast(event => event.sessions.some(hasRun))
  );
};
