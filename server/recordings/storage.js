/* What a recording leaves beside its frames, kept by session and car number. */
import {insertRows, sliceParams} from '../db/rows.js';

/** `{final, importedAt}`, or null if the session has no recording. */
export const readRecordingRow = async (db, sessionId) =>
  (
    await db.query('select final, imported_at from recordings where session_id = $1 for update', [
      sessionId,
    ])
  )[0] ?? null;

export const saveRecordingRow = (tx, sessionId, columns) =>
  insertRows(tx, 'recordings', [{sessionId, ...columns}], {key: ['sessionId']});

/** How many laps of `telemetry` and `frames` are stored, with the bytes of the `middleFrame`. */
export const readCounts = async (db, sessionId) => {
  const [counts] = await db.query(
    `select frames, (select count(*) from telemetry where session_id = $1) as telemetry,
       (select data from frames where timeline_id = $1 order by t offset frames / 2 limit 1) as middle_frame
     from (select count(*) as frames from frames where timeline_id = $1) as counted`,
    [sessionId],
  );
  return counts;
};

export const readCars = (db, sessionId) =>
  db.query('select number, laps, stints, pit_stops from car_records where session_id = $1', [
    sessionId,
  ]);

/** Each car is `{number, laps, stints, pitStops}`. */
export const saveCars = (tx, sessionId, cars) =>
  insertRows(
    tx,
    'car_records',
    cars.map(car => ({sessionId, ...car})),
    {key: ['sessionId', 'number']},
  );

export const deleteCars = (tx, sessionId) =>
  tx.query('delete from car_records where session_id = $1', [sessionId]);

const LIST_COLUMNS = {laps: 'laps', stints: 'stints', pitStops: 'pit_stops'};

/** One of the three lists of each car, as `{number, list}`. */
export const readCarLists = async (db, sessionId, name) => {
  // As text, which leaves the embedded database's thread faster than a thousand objects do.
  const rows = await db.query(
    `select number, ${LIST_COLUMNS[name]}::text as list from car_records
     where session_id = $1 order by number`,
    [sessionId],
  );
  return rows.map(({number, list}) => ({number, list: JSON.parse(list)}));
};

/** Each lap is `{number, lap, bytes}`. With `keep`, one that is stored already stays. */
export const saveTelemetry = async (tx, sessionId, laps, {keep = false} = {}) => {
  if (laps.length === 0) return;
  await tx.query(
    `insert into telemetry
     select distinct on (number, lap) $1, number, lap, substring($2::bytea from start for length)
     from json_to_recordset($3::json) as slice (number int, lap int, start int, length int)
     order by number, lap, start desc
     on conflict (session_id, number, lap) do update set data = excluded.data where not $4`,
    [sessionId, ...sliceParams(laps), keep],
  );
};

export const readTelemetryBytes = async (db, sessionId, numbers, lap) => {
  const [row] = await db.query(
    'select data from telemetry where session_id = $1 and number = any($2::int[]) and lap = $3',
    [sessionId, numbers, lap],
  );
  return row?.data ?? null;
};

/** A map from each car's number to the laps that have telemetry. */
export const readTelemetryLaps = async (db, sessionId) => {
  const rows = await db.query(
    'select number, json_agg(lap) as laps from telemetry where session_id = $1 group by number',
    [sessionId],
  );
  return new Map(rows.map(({number, laps}) => [number, laps]));
};

/** Pages are numbered by their writer, so one that is sent again is stored once. */
export const saveJournalPage = (tx, sessionId, {page, messages}) =>
  tx.query('insert into feed_journal values ($1, $2, $3) on conflict do nothing', [
    sessionId,
    page,
    messages,
  ]);

export const readJournal = (db, sessionId) =>
  db.query('select page, messages from feed_journal where session_id = $1 order by page', [
    sessionId,
  ]);

export const deleteJournal = (tx, sessionId) =>
  tx.query('delete from feed_journal where session_id = $1', [sessionId]);
