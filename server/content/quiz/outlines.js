import {fitToBox, resampleLoop, svgPathOf} from '../../../core/track.js';
import {notFound} from '../../errors.js';
import {layoutTrack} from '../../season/tracks.js';
import {opaqueId} from '../opaqueId.js';

const BOX = {width: 320, height: 200, padding: 8};
const POINTS = 300;

const loadOutlines = db =>
  db.query(
    `select season, circuit_id, circuit_name, layout_id from events
     where layout_id in (
       select id from layouts
       union
       select e.layout_id
       from learned_tracks l join sessions s on s.id = l.session_id join events e on e.id = s.event_id
       where l.track is not null)
     order by race_date desc, id`,
  );

/** The circuit of every event whose outline is known, newest first. */
export const knownOutlines = ({db, remember}) => remember('outlines', () => loadOutlines(db));

const imageIdOf = layoutId => opaqueId('outline', layoutId);

export const imageUrlOf = layoutId => `/media/quiz/${imageIdOf(layoutId)}.svg`;

/** The SVG behind an image address: a line and nothing else. */
export const drawOutline = async (context, imageId) => {
  const known = (await knownOutlines(context)).find(each => imageIdOf(each.layoutId) === imageId);
  if (!known) throw notFound('such picture');
  const {outline} = await layoutTrack(context.db, known.layoutId);
  const path = svgPathOf(resampleLoop(outline, POINTS), fitToBox(outline, BOX), {closed: true});
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BOX.width} ${BOX.height}">` +
    `<path d="${path}" fill="none" stroke="currentColor" stroke-width="4" stroke-linejoin="round"/>` +
    '</svg>'
  );
};
