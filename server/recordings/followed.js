/* A recording that a follower stores part by part. */
import {markStale, readMeta, writeMeta} from '../db/meta.js';
import {Refusal} from '../errors.js';
import {readRevision, readTimeline} from '../live/timelines.js';
import {noteLiveFrame} from '../season/recordings.js';
import {lockCalendar} from '../season/sessionRows.js';
import {saveBody, saveHead, saveOutcome} from './parts.js';
import {
  deleteJournal,
  readCars,
  readJournal,
  readRecordingRow,
  saveRecordingRow,
} from './storage.js';

/** A follower decides what to send by what it last read, so that must still be what is stored. */
const requireUnchanged = async (tx, id, seen) => {
  const row = await readRecordingRow(tx, id);
  if (row ? row.importedAt === (seen?.importedAt ?? null) : !seen) return row;
  throw new Refusal(`The recording of ${id} was imported, renamed or deleted meanwhile`, {
    code: 'recording_changed',
    status: 409,
  });
};

export const appendToRecording = async (tx, part) => {
  // Taken first, as an import does, so that neither can hold what the other waits for.
  await lockCalendar(tx);
  const {id, revision} = part.head
    ? await saveHead(tx, part.head)
    : {id: part.id, revision: await readRevision(tx, part.id)};
  if (!(await requireUnchanged(tx, id, part.seen))) await saveRecordingRow(tx, id, {final: false});

  await saveBody(tx, id, part);
  if (part.frames.length > 0) await noteLiveFrame(tx, id);
  if (part.cars.length > 0 || part.telemetry.length > 0) await markStale(tx, id);
  if (part.outcome) await saveOutcome(tx, id, part.outcome, {live: true});
  if (part.outcome?.classification) {
    await saveRecordingRow(tx, id, {final: true});
    await deleteJournal(tx, id);
  }
  return {id, revision};
};

/** `{final, importedAt, toT, cars, journal}`, or null if nothing is stored. */
export const readProgress = async (tx, {id}) => {
  const row = await readRecordingRow(tx, id);
  if (!row) return null;
  const {toT} = await readTimeline(tx, id);
  return {...row, toT, cars: await readCars(tx, id), journal: await readJournal(tx, id)};
};

export const keepBookmark = async (tx, {file, bookmark}) => {
  if (bookmark) await writeMeta(tx, `bookmark:${file}`, bookmark);
  return readMeta(tx, `bookmark:${file}`);
};
