import {markStale} from '../db/meta.js';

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

/** Stores frames, each `{t, bytes}` from `encodeFrame`, over any with the same time. */
export const saveFrames = async (tx, timelineId, frames) => {
  let end = 1;
  const slices = frames.map(({t, bytes}) => [
    t,
    (end += bytes.length) - bytes.length,
    bytes.length,
  ]);
  await tx.query(
    `insert into frames
     select $1, (slice->>0)::bigint, substring($2::bytea from (slice->>1)::int for (slice->>2)::int)
     from jsonb_array_elements($3::jsonb) as slice
     on conflict (timeline_id, t) do update set data = excluded.data`,
    [timelineId, Buffer.concat(frames.map(frame => frame.bytes)), JSON.stringify(slices)],
  );
};

export const deleteFrames = (tx, timelineId) =>
  tx.query('delete from frames where timeline_id = $1', [timelineId]);

export const deleteTimeline = async (tx, id) => {
  await tx.query('delete from timelines where id = $1', [id]);
  await markStale(tx, id);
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
