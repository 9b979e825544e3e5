import {notFound} from '../errors.js';
import {nearestShare, restartLoop, runsClockwise} from './outline.js';

/** A dataset's outline with the operator's `startPoint` and `clockwise`, or null. */
export const findLayout = async (db, layoutId) =>
  (await db.query('select * from layouts where id = $1', [layoutId]))[0] ?? null;

/** What the fullest recording on a layout showed of it; among equals, the newest. */
const bestLearned = async (db, layoutId) => {
  const [learned] = await db.query(
    `select l.track, l.mini_sector_count
     from learned_tracks l join sessions s on s.id = l.session_id join events e on e.id = s.event_id
     where e.layout_id = $1
     order by l.track is null, l.track->>'miniSectorEnds' is null, l.track->>'pitLane' is null,
       e.race_date desc, s.feed_start desc nulls last, s.id
     limit 1`,
    [layoutId],
  );
  return learned ?? {track: null, miniSectorCount: 0};
};

/** A layout's Track: learned from positions if it ever was, or else the dataset's, or null. */
export const layoutTrack = async (db, layoutId) => {
  const learned = await bestLearned(db, layoutId);
  if (learned.track) return learned.track;
  const layout = await findLayout(db, layoutId);
  if (!layout) return null;
  const miniSectorCount = layout.track.miniSectorCount || learned.miniSectorCount;
  const track = {...layout.track, miniSectorCount};
  const outline = restartLoop(track.outline, {
    startShare: layout.startPoint ? nearestShare(track.outline, layout.startPoint) : 0,
    reversed: layout.clockwise === !runsClockwise(track.outline),
  });
  return {...track, outline};
};

/** Keeps what a session showed of its layout, and says whether that was new. */
export const saveLearnedTrack = async (tx, sessionId, {track, miniSectorCount}) => {
  const learned = track?.source === 'learned' ? JSON.stringify(track) : null;
  const count = track?.miniSectorCount || miniSectorCount || 0;
  if (!learned && !count) return false;
  const written = await tx.query(
    `insert into learned_tracks as old values ($1, $2::json, $3)
     on conflict (session_id) do update
       set track = coalesce(excluded.track, old.track), mini_sector_count = $3
       where old.mini_sector_count <> $3
         or coalesce(excluded.track, old.track)::text is distinct from old.track::text
     returning 1`,
    [sessionId, learned, count],
  );
  return written.length > 0;
};

/** A Circuit in one of its layouts; by default, that of its latest event. */
export const readCircuit = async (db, id, layoutId = null) => {
  const [event] = await db.query(
    `select circuit_name, layout_id from events
     where circuit_id = $1 and layout_id = coalesce($2, layout_id)
     order by listed is null, race_date desc limit 1`,
    [id, layoutId],
  );
  if (!event) throw notFound(layoutId ? `layout ${layoutId} of circuit ${id}` : `circuit ${id}`);
  const track = await layoutTrack(db, event.layoutId);
  if (!track) throw notFound(`outline of ${id} is known yet`);
  return {id, name: event.circuitName, layoutId: event.layoutId, ...track};
};
