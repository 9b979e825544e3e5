/* All that the feed's side of the backend asks of the season, and tells it. */
import {isDeepStrictEqual} from 'node:util';
import {markChanged} from '../db/meta.js';
import {insertRows} from '../db/rows.js';
import {saveEntries} from './entries.js';
import {locateSession} from './locate.js';
import {postProvisional} from './results.js';
import {readRoster} from './roster.js';
import {sessionTypeOf} from './sessionInfo.js';
import {startUtcOf} from './sessionStart.js';
import {findSessionRow, lockCalendar, requireSessionRow} from './sessionRows.js';
import {hasRecentFrame} from './sessionState.js';
import {layoutTrack, saveLearnedTrack} from './tracks.js';

export {sessionCars, sessionEntries} from './entries.js';
export {officialPitStops} from './pitStops.js';
export {timelineTrack} from './tracks.js';
export {sessionTypeOf};

export const sessionExists = async (db, id) => (await findSessionRow(db, id)) !== null;

const describeLocation = async (db, {sessionId, type, event}, pending) => {
  const {name: eventName, layoutId} = event;
  const pendingTrack = pending?.layouts.find(layout => layout.id === layoutId)?.track;
  const track = (await layoutTrack(db, layoutId)) ?? pendingTrack ?? null;
  return {sessionId, type, eventName, layoutId, track};
};

/** Where a recording belongs, and what is known of its track. It stores nothing. */
export const locateRecording = async (db, input) =>
  describeLocation(db, await locateSession(db, input), input.pending);

/** The feed's roster as RosterEntry[]. It stores nothing. */
export const identifyRoster = async (db, sessionId, roster) =>
  (await readRoster(db, sessionId, roster)).entries;

const ensureEvent = async (tx, event) => {
  const stored = await tx.query('select 1 from events where id = $1', [event.id]);
  if (stored.length === 0) await insertRows(tx, 'events', [event]);
};

/** A new start time also lifts the feed's own cancellation: the session was put off, not lost. */
const markRecorded = async (tx, {sessionId, event, type}, startUtc) => {
  const written = await tx.query(
    `insert into sessions as old (id, event_id, type, feed_start, recorded)
     values ($1, $2, $3, $4, true)
     on conflict (id) do update set
       recorded = true,
       feed_start = coalesce($4, old.feed_start),
       feed_cancelled = old.feed_cancelled and (old.feed_start <> $4) is not true
     where not old.recorded or coalesce($4, old.feed_start) is distinct from old.feed_start
     returning 1`,
    [sessionId, event.id, type, startUtc],
  );
  return written.length > 0;
};

const feedCars = async (tx, sessionId) => {
  const [list] = await tx.query(
    `select cars from entries where session_id = $1 and source = 'provisional'`,
    [sessionId],
  );
  return list?.cars ?? [];
};

/** Cars entered earlier stay, because stored laps and results may refer to their numbers. */
const enterCars = async (tx, sessionId, entered) => {
  const before = await feedCars(tx, sessionId);
  const byNumber = new Map([...before, ...entered].map(car => [car.number, car]));
  const cars = [...byNumber.values()].sort((a, b) => a.number - b.number);
  if (isDeepStrictEqual(cars, before)) return false;
  await saveEntries(tx, [{sessionId, source: 'provisional', cars}]);
  return true;
};

/**
 * Stores what a recording says of its session, making the event and session if they are missing.
 * `track` is the one learned from it, if any. `miniSectorCount` serves when there is none, and
 * `startT` dates an event of which nothing else is known. Safe to repeat.
 */
export const attachRecording = async (tx, recording) => {
  await lockCalendar(tx);
  const found = await locateSession(tx, recording);
  const {sessionId, type, agrees} = found;
  const {info, roster = []} = recording;
  const {cars, entries} = await readRoster(tx, sessionId, roster);
  const startUtc = agrees && sessionTypeOf(info) === type ? startUtcOf(info) : null;

  await ensureEvent(tx, found.event);
  const changes = [
    await markRecorded(tx, found, startUtc),
    await enterCars(tx, sessionId, cars),
    agrees && (await saveLearnedTrack(tx, sessionId, recording)),
  ];
  if (changes.includes(true)) await markChanged(tx);
  return {...(await describeLocation(tx, found)), roster: entries};
};

/** Call it whenever live frames are stored: a session is live for as long as they keep coming. */
export const noteLiveFrame = async (tx, sessionId) => {
  const now = Date.now();
  const session = await requireSessionRow(tx, sessionId);
  await tx.query('update sessions set last_frame_at = $2 where id = $1', [
    sessionId,
    new Date(now).toISOString(),
  ]);
  if (!hasRecentFrame(session, now)) await markChanged(tx);
};

export const cancelFromFeed = async (tx, sessionId) => {
  const written = await tx.query(
    'update sessions set feed_cancelled = true where id = $1 and not feed_cancelled returning 1',
    [sessionId],
  );
  if (written.length > 0) await markChanged(tx);
};

/** Stores the feed's classification with points. `totalLaps` is the scheduled distance. */
export const saveProvisionalResult = async (tx, sessionId, rows, options = {}) => {
  if (rows.length === 0) return;
  const entered = new Set((await feedCars(tx, sessionId)).map(car => car.number));
  const strangers = rows.filter(row => !entered.has(row.number));
  if (strangers.length > 0) {
    await enterCars(tx, sessionId, (await readRoster(tx, sessionId, strangers)).cars);
  }
  await postProvisional(tx, sessionId, rows, options);
};
