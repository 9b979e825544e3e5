/* The operator's start line and direction for F1DB's outline of a layout. */
import {pointAt, runsClockwise} from '../../../core/track.js';
import {markChanged} from '../../db/meta.js';
import {notFound} from '../../errors.js';
import {nearestShare} from '../outline.js';
import {findLayout, layoutTrack} from '../tracks.js';

/** The layout with that id, or that of an event, or a circuit's latest. */
const requireLayout = async (db, id) => {
  const [event] = await db.query(
    `select circuit_name, layout_id from events where $1 in (circuit_id, layout_id, id)
     order by listed is null, race_date desc limit 1`,
    [id],
  );
  if (!event) throw notFound(`circuit, layout or event ${id}`);
  const layout = await findLayout(db, event.layoutId);
  if (!layout) throw notFound(`outline of ${event.layoutId} has come from F1DB`);
  return {...layout, name: event.circuitName};
};

/** `outline` is as imported, and `start` is the line's place on it in per cent, or null if unset. */
export const showCircuit = async (db, {id}) => {
  const {id: layoutId, name, track, startPoint, clockwise} = await requireLayout(db, id);
  const {outline, lengthM} = track;
  return {
    layoutId,
    name,
    lengthM,
    outline,
    start: startPoint ? nearestShare(outline, startPoint) * 100 : null,
    clockwise: clockwise ?? runsClockwise(outline),
    learned: (await layoutTrack(db, layoutId)).source === 'learned',
  };
};

export const setCircuit = async (tx, {id, start, direction, reset}) => {
  const layout = await requireLayout(tx, id);
  const kept = reset ? {startPoint: null, clockwise: null} : layout;
  const startPoint = start === undefined ? kept.startPoint : pointAt(layout.track, start / 100);
  await tx.query('update layouts set start_point = $2::json, clockwise = $3 where id = $1', [
    layout.id,
    startPoint && JSON.stringify(startPoint),
    direction ? direction === 'clockwise' : kept.clockwise,
  ]);
  await tx.query(
    `update timelines
     set revision = nextval('timeline_revisions'), track_revision = nextval('timeline_revisions')
     where layout_id = $1 and track->>'source' is distinct from 'learned'`,
    [layout.id],
  );
  await markChanged(tx);
  return showCircuit(tx, {id});
};
