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

/** Stores a NewEpisode's files where fans do not see them yet. `roles` are by file name. */
const storeFiles = async (db, episode) => {
  const {id, eventId, type} = await requireRace(db, episode.id);
  const [{key}] = await db.query(
    `insert into episodes (event_id, session_type, title, duration_s) values ($1, $2, '{}', 0)
     on conflict (event_id, session_type) do update set session_type = $2 returning key`,
    [eventId, type],
  );
  const roles = {};
  for (const file of filesOf(episode)) roles[await saveMedia(db, key, file)] = file.role;
  return {...episode, id, key, roles};
};

/** Shows stored files in place of the episode's others, those of unfinished uploads included. */
const release = async (tx, {id, key, roles, title, durationS}) => {
  const [old] = await tx.query('select duration_s from episodes where key = $1 for update', [key]);
  await tx.query(
    'update episodes set title = $2::json, duration_s = $3, published_at = now() where key = $1',
    [key, JSON.stringify(title), durationS],
  );
  const files = [key, JSON.stringify(roles)];
  await tx.query('delete from media where episode_key = $1 and not $2::jsonb ? file', files);
  const shown = await tx.query(
    'update media set role = $2::jsonb ->> file where episode_key = $1 returning 1',
    files,
  );
  if (shown.length < Object.keys(roles).length) {
    throw new Refusal(`Another episode of ${id} was published meanwhile; try again`);
  }
  await markChanged(tx);
  return {id, replaced: old.durationS > 0};
};

/**
 * Stores a NewEpisode, in place of the one that its race had. Its files go in first, as one long
 * transaction would hold up live frames on the embedded database.
 */
export const publishEpisode = async ({db}, episode) => {
  const stored = await storeFiles(db, episode);
  return db.transaction(tx => release(tx, stored));
};

/** Episode[], newest race first. */
export const listEpisodes = async db => {
  const rows = await db.query(
    `select p.*, json_object_agg(m.role, '/media/' || m.file order by m.role) as urls
     from episodes p join events e on e.id = p.event_id
       join media m on m.episode_key = p.key and m.role <> ''
     group by p.key, e.race_date order by e.race_date desc, p.session_type`,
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
    moments: timeline.moments,
    results,
    drivers,
    teams,
  };
};
