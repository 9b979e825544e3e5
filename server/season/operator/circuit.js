/* The operator's outline of a layout, and start line and direction for that or F1DB's. */
import {pointAt, runsClockwise} from '../../../core/track.js';
import {markChanged} from '../../db/meta.js';
import {insertRows} from '../../db/rows.js';
import {notFound} from '../../errors.js';
import {nearestShare} from '../outline.js';
import {findLayout, layoutTrack} from '../tracks.js';

/** The newest event that has this id, or was held on this circuit or layout. */
const requireEvent = async (db, id) => {
  const [event] = await db.query(
    `select circuit_name, layout_id from events where $1 in (circuit_id, layout_id, id)
     order by listed is null, race_date desc limit 1`,
    [id],
  );
  if (!event) throw notFound(`circuit, layout or event ${id}`);
  return event;
};

const requireLayout = async (db, id) => {
  const event = await requireEvent(db, id);
  const layout = await findLayout(db, event.layoutId);
  if (!layout)
    throw notFound(
      `outline of ${event.layoutId} is known; give one with f1c circuit set --outline`,
    );
  return {...layout, name: event.circuitName};
};

/** `outline` is as imported, and `start` is the line's place on it in per cent, or null if unset. */
export const showCircuit = async (db, {id}) => {
  const {id: layoutId, name, track, ownTrack, startPoint, clockwise} = await requireLayout(db, id);
  const {outline, lengthM} = track;
  return {
    layoutId,
    name,
    lengthM,
    outline,
    start: startPoint ? nearestShare(outline, startPoint) * 100 : null,
    clockwise: clockwise ?? runsClockwise(outline),
    own: ownTrack !== null,
    learned: (await layoutTrack(db, layoutId)).source === 'learned',
  };
};

/** A start line belongs to the drawing that it was set on, so a new drawing has none. */
const saveDrawing = (tx, id, ownTrack) =>
  insertRows(tx, 'layouts', [{id, ownTrack, startPoint: null, clockwise: null}], {key: ['id']});

const saveStartLine = (tx, layout, {start, direction}) => {
  const startPoint = start === undefined ? layout.startPoint : pointAt(layout.track, start / 100);
  return tx.query('update layouts set start_point = $2::json, clockwise = $3 where id = $1', [
    layout.id,
    startPoint && JSON.stringify(startPoint),
    direction ? direction === 'clockwise' : layout.clockwise,
  ]);
};

/** Gives what `showCircuit` does, or null if a reset has left the layout with no outline. */
export const setCircuit = async (tx, {id, track = null, reset, ...line}) => {
  const {layoutId} = await requireEvent(tx, id);
  if (track || reset) await saveDrawing(tx, layoutId, track);
  const gone = await tx.query(
    'delete from layouts where track is null and own_track is null returning 1',
  );
  if (line.start !== undefined || line.direction)
    await saveStartLine(tx, await requireLayout(tx, id), line);
  await tx.query(
    `update timelines
     set revision = nextval('timeline_revisions'), track_revision = nextval('timeline_revisions')
     where layout_id = $1 and track->>'source' is distinct from 'learned'`,
    [layoutId],
  );
  await markChanged(tx);
  return gone.length > 0 ? null : showCircuit(tx, {id});
};
