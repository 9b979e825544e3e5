import {notFound} from '../errors.js';

const SESSION_ROWS = `
  select s.*, e.season, e.race_date, e.name as event_name, e.layout_id,
    (s.listed is false or e.listed is false) as dropped,
    (select max(source)::text from classifications where session_id = s.id) as result_source
  from sessions s join events e on e.id = s.event_id`;

/** A season's stored sessions, each with what `sessionState.js` needs of its event and results. */
export const seasonSessionRows = (db, year) =>
  db.query(`${SESSION_ROWS} where e.season = $1 order by s.id`, [year]);

export const findSessionRow = async (db, id) =>
  (await db.query(`${SESSION_ROWS} where s.id = $1`, [id]))[0] ?? null;

export const requireSessionRow = async (db, id) => {
  const row = await findSessionRow(db, id);
  if (!row) throw notFound(`session ${id}`);
  return row;
};

export const seasonEventRows = (db, year) =>
  db.query('select * from events where season = $1 order by race_date, round, id', [year]);

const CALENDAR_LOCK = 461_002;

/** Makes transactions that add or rename events take turns, on all backends. */
export const lockCalendar = tx => tx.query('select pg_advisory_xact_lock($1)', [CALENDAR_LOCK]);

/** The stored sessions that have these ids. */
export const sessionRowsOf = (db, ids) =>
  db.query(`${SESSION_ROWS} where s.id = any($1::text[])`, [ids]);

/** The sessions that have no result yet. */
export const unfinishedSessionRows = db =>
  db.query(`select * from (${SESSION_ROWS}) as rows where result_source is null`);
