import {isRace, seasonOf, sessionIdOf} from '../../../core/sessions.js';
import {markChanged} from '../../db/meta.js';
import {notFound, Refusal} from '../../errors.js';
import {readFrames, readTimeline} from '../../live/timelines.js';
import {readResults, readSeason} from '../../season/queries.js';
import {findSessionRow} from '../../season/sessionRows.js';
import {layoutTrack} from '../../season/tracks.js';
import {saveMedia} from '../media.js';

const PODIUM_PLACES = 3;

/** The session row of a race or sprint, or of an event's race. */
const requireRace = async (db, id) => {
  const session =
    (await findSessionRow(db, id)) ?? (await findSessionRow(db, sessionIdOf(id, 'Race')));
  if (!session) throw notFound(`event or session ${id}`);
  if (!isRace(session.type)) throw new Refusal(`${id} is neither a race nor a sprint`);
  return session;
};

const filesOf = ({video, poster, subtitles}) => [
  {role: 'video', extension: 'mp4', bytes: video},
  {role: 'poster', extension: 'jpg', bytes: poster},
  ...Object.entries(subtitles).map(([locale, text]) => ({
    role: locale,
    extension: 'vtt',
    bytes: Buffer.from(text),
  })),
];

/** Stores a NewEpisode, in place of the one that its race had. */
export const publishEpisode = async (tx, episode) => {
  const {id, eventId, type} = await requireRace(tx, episode.id);
  const [{key}] = await tx.query(
    `insert into episodes (event_id, session_type, title, duration_s) values ($1, $2, $3::json, $4)
     on conflict (event_id, session_type) do update
       set title = excluded.title, duration_s = $4, published_at = now()
     returning key`,
    [eventId, type, JSON.stringify(episode.title), episode.durationS],
  );
  const old = await tx.query('delete from media where episode_key = $1 returning 1', [key]);
  for (const file of filesOf(episode)) await saveMedia(tx, key, file);
  await markChanged(tx);
  return {id, replaced: old.length > 0};
};

/** Episode[], newest race first. */
export const listEpisodes = async db => {
  const rows = await db.query(
    `select p.*, (select json_object_agg(role, '/media/' || file order by role) from media
                  where episode_key = p.key) as urls
     from episodes p join events e on e.id = p.event_id
     order by e.race_date desc, p.session_type`,
  );
  return rows.map(({eventId, sessionType, title, urls, durationS, publishedAt}) => {
    const {video: videoUrl, poster: posterUrl, ...subtitleUrls} = urls;
    const id = sessionIdOf(eventId, sessionType);
    return {id, eventId, title, videoUrl, posterUrl, subtitleUrls, durationS, publishedAt};
  });
};

/** All that is stored of a race that `tellRace` needs. `frames` are their bytes, end to end. */
export const readRaceRecord = async ({db, demo}, subject) => {
  const {id, eventId, type, layoutId} = await requireRace(db, subject.id);
  const timeline = await readTimeline(db, id);
  if (!timeline?.toT) throw new Refusal(`${id} has no recording; import one first`);
  const results = await readResults(db, id);
  if (results.length < PODIUM_PLACES) throw new Refusal(`${id} has no result yet`);

  const {events, drivers, teams} = await readSeason(db, seasonOf(id));
  const frames = await readFrames(db, id, {
    from: timeline.startT ?? timeline.fromT,
    to: timeline.toT,
  });
  return {
    type,
    id,
    simulated: demo,
    event: events.find(event => event.id === eventId),
    track: await layoutTrack(db, layoutId),
    frames: Buffer.concat(frames.map(frame => frame.bytes)),
    messages: timeline.messages,
    results,
    drivers,
    teams,
  };
};
