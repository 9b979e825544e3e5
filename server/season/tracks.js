import {runsClockwise} from '../../core/track.js';
import {notFound} from '../errors.js';
import {hasRealLane, isInFeedFrame, isOneLap, withPitLane} from '../timing/track/usable.js';
import {nearestShare, restartLoop} from './outline.js';

/** The operator's outline or else a dataset's, with `startPoint` and `clockwise` if set; or null. */
export const findLayout = async (db, layoutId) => {
  const [layout] = await db.query(
    `select id, coalesce(own_track, track) as track, own_track, start_point, clockwise
     from layouts where id = $1`,
    [layoutId],
  );
  return layout ?? null;
};

/** What the recordings on a layout showed of it, newest first. */
const allLearned = (db, layoutId) =>
  db.query(
    `select l.track, l.mini_sector_count
     from learned_tracks l join sessions s on s.id = l.session_id join events e on e.id = s.event_id
     where e.layout_id = $1
     order by e.race_date desc, s.feed_start desc nulls last, s.id`,
    [layoutId],
  );

const fullnessOf = track => 2 * Boolean(track.miniSectorEnds) + hasRealLane(track);

const drawingOf = ({track, startPoint, clockwise}, learned) => ({
  ...track,
  miniSectorCount: track.miniSectorCount || (learned[0]?.miniSectorCount ?? 0),
  outline: restartLoop(track.outline, {
    startShare: startPoint ? nearestShare(track.outline, startPoint) : 0,
    reversed: clockwise === !runsClockwise(track.outline),
  }),
});

/**
 * A layout's Track: the fullest that was learned from positions, or else the dataset's, or null.
 * What is stored is checked as it is read, since an earlier release may have learned it wrongly.
 */
export const layoutTrack = async (db, layoutId) => {
  const layout = await findLayout(db, layoutId);
  const learned = await allLearned(db, layoutId);
  const fullest = learned
    .flatMap(({track}) => track ?? [])
    .sort((a, b) => fullnessOf(b) - fullnessOf(a))
    .find(track => isOneLap(track, layout?.track.lengthM));
  return withPitLane(fullest ?? (layout && drawingOf(layout, learned)));
};

/**
 * The Track to draw a timeline's frames on. Its own `track`, if any, was either learned from its
 * positions or is the dataset's drawing with the sectors that its timing suggests.
 */
export const timelineTrack = async (db, {track, layoutId}) => {
  if (isInFeedFrame(track) && isOneLap(track)) return withPitLane(track);
  const shared = await layoutTrack(db, layoutId);
  if (track?.source !== 'f1db' || isInFeedFrame(shared)) return shared;
  return withPitLane({...(shared ?? track), sectorBounds: track.sectorBounds});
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
