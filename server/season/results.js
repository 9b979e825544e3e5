import {withPenaltiesUndone} from '../../core/penalties.js';
import {pointsFor} from '../../core/points.js';
import {markChanged} from '../db/meta.js';
import {requireSessionRow} from './sessionRows.js';
import {isLongPast} from './sessionState.js';

/** A stored classification's results, each with its driver and team. */
export const withDrivers = ({results, cars}) => {
  const byNumber = new Map(cars.map(car => [car.number, car]));
  return results.map(result => {
    const {driverId, teamId} = byNumber.get(result.number);
    return {driverId, teamId, ...result};
  });
};

/** For each session that has one, the classification that counts, with its entries' `cars`. */
export const bestClassifications = (db, sessionIds) =>
  db.query(
    `select distinct on (session_id) session_id, source::text, results, cars
     from classifications c join entries using (session_id, source)
     where session_id = any($1::text[])
     order by session_id, c.source desc`,
    [sessionIds],
  );

/** F1DB has no fastest laps for sprints, so a race without one takes a recording's best laps. */
const withTimedBestLaps = async (db, sessionId, results) => {
  if (!results.every(result => result.fastestLap === false)) return results;
  const [timed] = await db.query(
    `select results, cars from classifications join entries using (session_id, source)
     where session_id = $1 and source = 'provisional'`,
    [sessionId],
  );
  if (!timed) return results;
  const bests = new Map(withDrivers(timed).map(row => [row.driverId, row.bestLapMs]));
  const rows = results.map(row => ({...row, bestLapMs: bests.get(row.driverId) ?? row.bestLapMs}));
  const [fastest] = rows
    .filter(row => row.bestLapMs && row.status !== 'DSQ')
    .sort((a, b) => a.bestLapMs - b.bestLapMs);
  return rows.map(row => ({...row, fastestLap: row === fastest}));
};

/** Result[] in classification order; empty while the session has none. */
export const readResults = async (db, sessionId) => {
  const [best] = await bestClassifications(db, [sessionId]);
  if (!best) {
    await requireSessionRow(db, sessionId);
    return [];
  }
  const provisional = best.source === 'provisional';
  const results = await withTimedBestLaps(db, sessionId, withDrivers(best));
  return withPenaltiesUndone(results).map(result => ({
    sessionId,
    ...result,
    provisional,
  }));
};

/**
 * Dates the first result of these session rows, read before it was stored. That of a session long
 * past stays undated unless it is `news`.
 */
export const dateFirstResults = (tx, rows, {news = false} = {}) => {
  const now = Date.now();
  const fresh = rows.filter(row => !row.resultSource && (news || !isLongPast(row, now)));
  return tx.query(
    'update sessions set results_at = coalesce(results_at, $2) where id = any($1::text[])',
    [fresh.map(row => row.id), new Date(now).toISOString()],
  );
};

/** Stores one source's results, whose cars must be entered already. True if they were new. */
export const saveClassification = async (tx, {sessionId, source, results}) => {
  const written = await tx.query(
    `insert into classifications as old values ($1, $2::text::result_source, $3::json)
     on conflict (session_id, source) do update set results = excluded.results
       where old.results::jsonb <> excluded.results::jsonb
     returning 1`,
    [sessionId, source, JSON.stringify(results)],
  );
  return written.length > 0;
};

/** Results with points by the rules, for those that have none. */
const withPoints = (results, {season, type, eventId}, totalLaps) => {
  const leaderLaps = results[0].laps || undefined;
  const race = {year: season, type, eventId, leaderLaps, totalLaps};
  return results.map(result => ({...result, points: result.points ?? pointsFor(result, race)}));
};

/** Posts the feed's classification, of cars already entered. Any other source's outranks it. */
export const postProvisional = async (tx, sessionId, rows, {live, totalLaps}) => {
  const session = await requireSessionRow(tx, sessionId);
  const results = withPoints(rows, session, totalLaps);
  if (!(await saveClassification(tx, {sessionId, source: 'provisional', results}))) return;
  await dateFirstResults(tx, [session], {news: live});
  await markChanged(tx);
};
