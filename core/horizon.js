/*
 * The one answer to "what has the fan seen?". A horizon is:
 *
 *   delayMs      how far the fan's TV runs behind the circuit
 *   playingId    the session in which a playhead stands short of the end, or null
 *   spoilerFree  whether recent sessions are locked until they have been watched
 *   revealed     when the fan watched a session out or asked to see it, by its id
 *   joinedId     the running session that the fan is following live, or null
 *
 * These rules say which sessions it holds back. horizonCuts.js cuts their timing.
 */
import {sessionIdOf} from './sessions.js';

const HOUR_MS = 3_600_000;
const LOCKED_FOR_MS = 7 * 24 * HOUR_MS;
// With no result by then, the backend calls a session finished.
const LONGEST_SESSION_MS = 4 * HOUR_MS;
const SETS_THE_GRID = {Race: 'Q', Sprint: 'SQ'};

/** Epoch ms, or NaN for a session whose start is not known. */
export const startOf = session => Date.parse(session.startUtc);

const latestEndOf = session => startOf(session) + LONGEST_SESSION_MS;

/** Results can be posted long after the end, and then say nothing of when that was. */
const endOf = session => Math.min(latestEndOf(session), Date.parse(session.resultsAt) || Infinity);

/** A session's state by the clock, so that it starts and ends on a phone that is offline too. */
export const stateAt = (session, now) => {
  const {state, recorded} = session;
  const isOverdue = latestEndOf(session) <= now;
  if (state === 'scheduled' && startOf(session) <= now) return isOverdue ? 'finished' : 'live';
  return state === 'live' && isOverdue && !recorded ? 'finished' : state;
};

/** When the fan's TV reaches a session's result; NaN while there is none. */
export const resultOnTvAt = (session, {delayMs}) => Date.parse(session.resultsAt) + delayMs;

const isOnTv = (session, horizon, now) =>
  stateAt(session, now) === 'live' || (horizon.delayMs > 0 && resultOnTvAt(session, horizon) > now);

/** A session that is run again under its id, as the demo's is, has to be revealed again. */
export const isRevealed = (session, {revealed}) =>
  session.id in revealed && !(revealed[session.id] < startOf(session));

const isLocked = (session, horizon, now) => {
  if (!horizon.spoilerFree || isRevealed(session, horizon)) return false;
  if (isOnTv(session, horizon, now)) return session.id !== horizon.joinedId;
  return stateAt(session, now) === 'finished' && now < endOf(session) + LOCKED_FOR_MS;
};

/** What keeps some or all of a session from the fan: `playhead`, `spoiler`, `delay` or null. */
export const heldBy = (session, horizon, now) => {
  if (session.state === 'cancelled') return null;
  if (session.id === horizon.playingId) return 'playhead';
  if (isLocked(session, horizon, now)) return 'spoiler';
  return horizon.delayMs > 0 && isOnTv(session, horizon, now) ? 'delay' : null;
};

/** A session with its `heldBy`. One that is over but held back is `held`, and has no result. */
const sessionAsSeen = (session, horizon, now) => {
  const seen = {...session, state: stateAt(session, now), heldBy: heldBy(session, horizon, now)};
  if (!seen.heldBy && seen.state !== 'cancelled') return seen;
  const state = seen.state === 'finished' ? 'held' : seen.state;
  return {...seen, state, resultSource: null, resultsAt: null};
};

/** The id of the locked qualifying that a race's grid would give away, or null. */
const gridLockOf = ({eventId, type}, sessions, horizon, now) => {
  const id = SETS_THE_GRID[type] && sessionIdOf(eventId, SETS_THE_GRID[type]);
  const qualifying = sessions.find(session => session.id === id);
  return qualifying && isLocked(qualifying, horizon, now) ? id : null;
};

/** A season whose sessions are as the fan may know them, each with `heldBy` and `gridLock`. */
export const seasonAsSeen = (season, horizon, now) => ({
  ...season,
  events: season.events.map(event => ({
    ...event,
    sessions: event.sessions.map(session => ({
      ...sessionAsSeen(session, horizon, now),
      gridLock: gridLockOf(session, event.sessions, horizon, now),
    })),
  })),
});

/** The instants at which `seasonAsSeen` can change by the clock alone. */
export const turningPoints = (season, horizon) =>
  season.events
    .flatMap(event => event.sessions)
    .flatMap(session => [
      startOf(session),
      latestEndOf(session),
      resultOnTvAt(session, horizon),
      endOf(session) + LOCKED_FOR_MS,
    ]);

/** Whether a seen session is under way for the fan, whose TV or playhead may be behind its end. */
export const isRunning = session =>
  session.state === 'live' || (session.state === 'held' && session.heldBy !== 'spoiler');

/** The time on the feed's clock up to which a seen session's timing may be shown. */
export const seenUntil = (session, {delayMs}, now, playheadT) =>
  ({playhead: playheadT, spoiler: -Infinity, delay: now - delayMs})[session.heldBy] ?? Infinity;

/**
 * Whether Live may show a session without asking first. One that `isLive` on air is taken to be
 * running, since the calendar may not know that yet.
 */
export const mayAir = (session, sessions, horizon, now, isLive) =>
  gridLockOf(session, sessions, horizon, now) === null &&
  (session.id === horizon.joinedId ||
    !isLocked(isLive ? {...session, state: 'live', recorded: true} : session, horizon, now));

/** Whether a frame shows how its session ended: the flag is out, and no result is still to come. */
export const showsTheEnd = ({phase, cars}, race) => {
  const isStillRacing = car =>
    race ? car.state === 'running' && car.path === 'track' : car.onFastLap;
  return phase === 'final' || (phase === 'finished' && !cars.some(isStillRacing));
};
