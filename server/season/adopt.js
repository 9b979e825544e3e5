/* Hands the events that recordings made over to the dataset that turns out to list them. */
import {sessionIdOf} from '../../core/sessions.js';
import {matchEvent} from './locate.js';
import {findSessionRow} from './sessionRows.js';

/** Removes a session that was never recorded, leaving the operator's work on it to `heirId`. */
const giveWay = async (tx, session, heirId) => {
  await tx.query(
    `update sessions set
       operator_start = coalesce(operator_start, $2),
       operator_cancelled = coalesce(operator_cancelled, $3),
       results_at = least(results_at, $4)
     where id = $1`,
    [heirId, session.operatorStart, session.operatorCancelled, session.resultsAt],
  );
  await tx.query(
    `update entries set session_id = $1
     where session_id = $2 and source not in (select source from entries where session_id = $1)`,
    [heirId, session.id],
  );
  await tx.query('delete from sessions where id = $1', [session.id]);
};

const moveSession = async (tx, {id, type}, eventId) => {
  const newId = sessionIdOf(eventId, type);
  const rival = await findSessionRow(tx, newId);
  // Two recordings cannot share one session, and neither may be lost.
  if (rival?.recorded) return;
  if (rival) await giveWay(tx, rival, id);
  await tx.query('update sessions set id = $2, event_id = $3 where id = $1', [id, newId, eventId]);
  await tx.query('update timelines set id = $2 where id = $1', [id, newId]);
  await tx.query('update timelines set session_id = $2 where session_id = $1', [id, newId]);
};

const moveEvent = async (tx, id, newId) => {
  const sessions = await tx.query('select id, type from sessions where event_id = $1', [id]);
  await tx.query(
    'update events set id = $2 where id = $1 and not exists (select from events where id = $2)',
    [id, newId],
  );
  for (const session of sessions) await moveSession(tx, session, newId);
  for (const table of ['polls', 'episodes']) {
    await tx.query(
      `update ${table} set event_id = $2
       where event_id = $1 and not exists (select from ${table} where event_id = $2)`,
      [id, newId],
    );
  }
};

/** Before `listed` events are stored, gives their ids to the feed's events that are the same. */
export const adoptFeedEvents = async (tx, listed) => {
  for (const heard of await tx.query('select * from events where listed is null order by id')) {
    const event = matchEvent(listed, heard);
    if (event && event.id !== heard.id) await moveEvent(tx, heard.id, event.id);
  }
};

/** Afterwards, gives each timeline its event's name and layout. */
export const refreshTimelines = tx =>
  tx.query(
    `update timelines t set
       layout_id = e.layout_id,
       header = jsonb_set(t.header, '{eventName}', to_jsonb(e.name)),
       revision = nextval('timeline_revisions'),
       track_revision = case when t.layout_id is distinct from e.layout_id
         then nextval('timeline_revisions') else t.track_revision end
     from sessions s join events e on e.id = s.event_id
     where s.id = t.session_id
       and (t.layout_id, t.header->>'eventName') is distinct from (e.layout_id, e.name)`,
  );
