/* What a recording leaves beside its frames, kept by session and car number. */
import {insertRows, sliceParams} from '../db/rows.js';
import {deleteTimeline} from '../live/timelines.js';

/** How much of a session is stored, as `{laps, final, telemetry, frames}`, or null for nothing. */
export const readExtent = async (db, sessionId) => {
  const [extent] = await db.query(
    `select final,
       (select coalesce(sum(json_array_length(laps)), 0) from car_records where session_id = $1) as laps,
       (select count(*) from telemetry where session_id = $1) as telemetry,
       (select count(*) from frames where timeline_id = $1) as frames
     from recordings where session_id = $1`,
    [sessionId],
  );
  return extent ?? null;
};

export const saveRecordingRow = (tx, sessionId, {final}) =>
  insertRows(tx, 'recordings', [{sessionId, final}], {key: ['sessionId']});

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

/** Each lap is `{number, lap, bytes}`. */
export const saveTelemetry = async (tx, sessionId, laps) => {
  if (laps.length === 0) return;
  await tx.query(
    `insert into telemetry
     select distinct on (number, lap) $1, number, lap, substring($2::bytea from start for length)
     from json_to_recordset($3::json) as slice (number int, lap int, start int, length int)
     order by number, lap, start desc
     on conflict (session_id, number, lap) do update set data = excluded.data`,
    [sessionId, ...sliceParams(laps)],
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

/** Forgets a session's frames, laps, stints, stops and telemetry. Its result stays. */
export const deleteRecording = async (tx, sessionId) => {
  await tx.query('delete from recordings where session_id = $1', [sessionId]);
  await deleteTimeline(tx, sessionId);
};
