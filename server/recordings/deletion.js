/* Takes a recording out of the store, with all that came of it. */
import {eventIdOf} from '../../core/sessions.js';
import {deletePoll} from '../content/polls.js';
import {markChanged} from '../db/meta.js';
import {notFound} from '../errors.js';
import {deleteTimeline} from '../live/timelines.js';
import {lockCalendar, requireSessionRow} from '../season/sessionRows.js';

/** Forgets a session's frames, laps, stints, stops and telemetry, and says whether it had any. */
export const deleteRecording = async (tx, id) => {
  const gone = await tx.query('delete from recordings where session_id = $1 returning 1', [id]);
  await deleteTimeline(tx, id);
  return gone.length > 0;
};

const forgetWhatTheFeedSaid = async (tx, id) => {
  await tx.query(`delete from entries where session_id = $1 and source = 'provisional'`, [id]);
  await tx.query('delete from learned_tracks where session_id = $1', [id]);
  await tx.query(
    `update sessions set recorded = false, feed_start = null, feed_cancelled = false, last_frame_at = null,
       results_at = (select results_at from classifications where session_id = $1 limit 1)
     where id = $1`,
    [id],
  );
};

/** Removes the session, and then its event, if only the feed ever spoke of them. */
const deleteIfUnlisted = async (tx, id) => {
  const gone = await tx.query(
    `delete from sessions
     where id = $1 and listed is null and operator_start is null
       and not exists (select from entries where session_id = $1)
     returning 1`,
    [id],
  );
  await tx.query(
    `delete from events
     where id = $1 and listed is null
       and not exists (select from sessions where event_id = $1)
       and not exists (select from episodes where event_id = $1)`,
    [eventIdOf(id)],
  );
  return gone.length > 0;
};

/** Says whether the session's `result`, its `poll` and the `session` itself went too. */
export const undoRecording = async (tx, {id}) => {
  await lockCalendar(tx);
  if (!(await deleteRecording(tx, id))) throw notFound(`recording of ${id} is stored`);
  const {type, eventId, resultSource} = await requireSessionRow(tx, id);
  await forgetWhatTheFeedSaid(tx, id);

  const result = resultSource === 'provisional';
  const polls = await tx.query('select from polls where event_id = $1', [eventId]);
  const poll = result && type === 'Race' && polls.length > 0;
  if (poll) await deletePoll(tx, eventId);
  const session = await deleteIfUnlisted(tx, id);
  await markChanged(tx);
  return {result, poll, session};
};
