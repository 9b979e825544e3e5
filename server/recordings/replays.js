/* A replay's frames, which have a timeline of their own and change nothing in the season. */
import {notFound} from '../errors.js';
import {deleteTimeline, readRevision, saveFrames, saveTimeline} from '../live/timelines.js';
import {identifyRoster} from '../season/recordings.js';

const REPLAY_PREFIX = 'replay-';
// A phone on TV delay is still watching the replay before the one on air.
const OLD_REPLAYS_KEPT = 2;

const deleteOldReplays = async (tx, onAirId) => {
  const old = await tx.query(
    'select id from timelines where starts_with(id, $1) order by id desc offset $2',
    [REPLAY_PREFIX, OLD_REPLAYS_KEPT],
  );
  for (const {id} of old) if (id !== onAirId) await deleteTimeline(tx, id);
};

export const beginReplay = async (tx, {header, frames, ...session}, {onAir}) => {
  await deleteOldReplays(tx, onAir.latest()?.head.timelineId);
  const id = `${REPLAY_PREFIX}${Date.now()}`;
  const roster = await identifyRoster(tx, session.sessionId, header.roster);
  const revision = await saveTimeline(tx, {...header, ...session, id, roster});
  await saveFrames(tx, id, frames);
  return {id, revision};
};

export const appendToReplay = async (tx, {id, frames}) => {
  if ((await readRevision(tx, id)) === null) throw notFound(`frames are stored for ${id}`);
  await saveFrames(tx, id, frames);
};
