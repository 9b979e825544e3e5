import {markStale} from '../db/meta.js';
import {sliceParams} from '../db/rows.js';

/**
 * Stores a timeline's header (`type`, `eventName`, `startT`, `roster`, `messages`, `flags`) and
 * returns its revision. `track` is the geometry learned from this session; without one, the
 * layout's is served.
 */
export const saveTimeline = async (
  tx,
  {id, sessionId, layoutId = null, track = null, ...header},
) => {
  const [{revision}] = await tx.query(
    `insert into timelines as old (id, session_id, layout_id, header, track)
     values ($1, $2, $3, $4::jsonb, $5::jsonb)
     on conflict (id) do update set
       session_id = excluded.session_id,
       layout_id = excluded.layout_id,
       header = excluded.header,
       track = excluded.track,
       revision = old.revision +
         ((old.header, old.track) is distinct from (excluded.header, excluded.track))::int,
       track_revision = old.track_revision + (old.track is distinct from excluded.track)::int
     returning revision`,
    [id, sessionId, layoutId, JSON.stringify(header), track && JSON.stringify(track)],
  );
  await markStale(tx, id);
  return revision;
};

/** Stores frames, each `{t, bytes}` from `encodeFrame`. One that phones may have seen stays. */
export const saveFrames = (tx, timelineId, frames) =>
  tx.query(
    `insert into frames
     select $1, t, substring($2::bytea from start for length)
     from json_to_recordset($3::json) as slice (t bigint, start int, length int)
     on conflict do nothing`,
    [timelineId, ...sliceParams(frames)],
  );

export const deleteFrames = (tx, timelineId) =>
  tx.query('delete from frames where timeline_id = $1', [timelineId]);

export const deleteTimeline = async (tx, id) => {
  await tx.query('delete from timelines where id = $1', [id]);
  await markStale(tx, id);
};

/** Null if there is no such timeline. */
export const readRevision = async (db, id) =>
  (await db.query('select revision from timelines where id = $1', [id]))[0]?.revision ?? null;

/** The time of a timeline's first frame, as `{t}`; undefined if there is no such timeline. */
export const readStart = async (db, id) => {
  const [start] = await db.query(
    'select (select min(t) from frames where timeline_id = $1) as t from timelines where id = $1',
    [id],
  );
  return start;
};

/** The stored row with its header's fields and the span of its frames, or null. */
export const readTimeline = async (db, id) => {
  const [row] = await db.query(
    `select id, session_id, layout_id, header, revision, track_revision,
       (select min(t) from frames where timeline_id = $1) as from_t,
       (select max(t) from frames where timeline_id = $1) as to_t
     from timelines where id = $1`,
    [id],
  );
  if (!row) return null;
  const {header, ...rest} = row;
  return {...header, ...rest};
};

/** Frames from `from` to `to` inclusive, oldest first, each `{t, bytes}`. */
export const readFrames = (db, timelineId, {from, to}) =>
  db.query(
    'select t, data as bytes from frames where timeline_id = $1 and t between $2 and $3 order by t',
    [timelineId, from, to],
  );
