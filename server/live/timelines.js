import {isDeepStrictEqual} from 'node:util';
import {newsBetween} from '../../core/timelineNews.js';
import {markStale} from '../db/meta.js';
import {sliceParams} from '../db/rows.js';
import {LIMITS} from '../limits.js';

/** The topic on which every backend hears what is new in a timeline. */
export const NEWS = 'news';

/** News that is too long for a notification goes untold, and phones fetch the timeline instead. */
const announce = async (tx, id, before, after) => {
  const news = newsBetween(before, after, isDeepStrictEqual);
  if (!news || Buffer.byteLength(JSON.stringify(news)) > LIMITS.newsBytes) return;
  await tx.notify(NEWS, {id, news});
};

const withHeader = ({header, ...row}) => ({...header, ...row});

/**
 * Stores a timeline's header (`type`, `eventName`, `startT`, `roster`, `messages`, `flags`,
 * `moments`) and returns its revision. `track` is the geometry learned from this session; without
 * one, the layout's is served.
 */
export const saveTimeline = async (
  tx,
  {id, sessionId, layoutId = null, track = null, ...header},
) => {
  const [before] = await tx.query(
    'select header, revision, track_revision from timelines where id = $1 for update',
    [id],
  );
  const [after] = await tx.query(
    `insert into timelines as old (id, session_id, layout_id, header, track, revision, track_revision)
     select $1, $2, $3, $4::jsonb, $5::jsonb, next, next from nextval('timeline_revisions') as next
     on conflict (id) do update set
       session_id = excluded.session_id,
       layout_id = excluded.layout_id,
       header = excluded.header,
       track = excluded.track,
       revision = case when (old.header, old.track) is distinct from (excluded.header, excluded.track)
         then excluded.revision else old.revision end,
       track_revision = case when old.track is distinct from excluded.track
         then excluded.revision else old.track_revision end
     returning header, revision, track_revision`,
    [id, sessionId, layoutId, JSON.stringify(header), track && JSON.stringify(track)],
  );
  await markStale(tx, id);
  if (before && before.revision !== after.revision) {
    await announce(tx, id, withHeader(before), withHeader(after));
  }
  return after.revision;
};

export const MINUTE_MS = 60_000;
export const minuteOf = t => Math.floor(t / MINUTE_MS) * MINUTE_MS;

/** The cache's key for a minute of a timeline's frames, or for their `start`; with neither, for all. */
export const framesKeyOf = (timelineId, part = '') => `frames of ${timelineId} ${part}`;

/** Stores frames, each `{t, bytes}` from `encodeFrame`. One that phones may have seen stays. */
export const saveFrames = async (tx, timelineId, frames) => {
  await tx.query(
    `insert into frames
     select $1, t, substring($2::bytea from start for length)
     from json_to_recordset($3::json) as slice (t bigint, start int, length int)
     on conflict do nothing`,
    [timelineId, ...sliceParams(frames)],
  );
  // A follower adds to one minute each second, and the others stay cached.
  const minutes = [...new Set(frames.map(({t}) => minuteOf(t)))];
  const parts = minutes.length === 1 ? [minutes[0], 'start'] : [''];
  for (const part of parts) await markStale(tx, framesKeyOf(timelineId, part));
};

export const deleteFrames = async (tx, timelineId) => {
  await tx.query('delete from frames where timeline_id = $1', [timelineId]);
  await markStale(tx, framesKeyOf(timelineId));
};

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
  return row ? withHeader(row) : null;
};

/** Frames from `from` to `to` inclusive, oldest first, each `{t, bytes}`. */
export const readFrames = (db, timelineId, {from, to}) =>
  db.query(
    'select t, data as bytes from frames where timeline_id = $1 and t between $2 and $3 order by t',
    [timelineId, from, to],
  );
