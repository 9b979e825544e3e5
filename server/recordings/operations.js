import {markChanged, markStale} from '../db/meta.js';
import {notFound, parseOrRefuse} from '../errors.js';
import {
  deleteFrames,
  deleteTimeline,
  readRevision,
  readTimeline,
  saveFrames,
  saveTimeline,
} from '../live/timelines.js';
import {openPollForResult} from '../content/polls.js';
import {seasonOperations} from '../season/operations.js';
import {
  attachRecording,
  cancelFromFeed,
  identifyRoster,
  noteLiveFrame,
  saveProvisionalResult,
} from '../season/recordings.js';
import {
  AppendInput,
  ImportInput,
  RecordingInput,
  ReplayFramesInput,
  ReplayInput,
  ResumeInput,
} from './inputs.js';
import {countLaps} from './cars.js';
import {
  deleteCars,
  deleteJournal,
  readCarLists,
  readExtent,
  readJournal,
  saveCars,
  saveJournalPage,
  saveRecordingRow,
  saveTelemetry,
} from './storage.js';

const REPLAY_PREFIX = 'replay-';
// A phone on TV delay is still watching the replay before the one on air.
const OLD_REPLAYS_KEPT = 2;
const MEASURES_OF_FULLNESS = ['laps', 'final', 'telemetry', 'frames'];

const extentOf = ({cars, outcome, telemetry, frames}) => ({
  laps: countLaps(cars),
  final: outcome.classification !== null,
  telemetry: telemetry.length,
  frames: frames.length,
});

const isFuller = (extent, other) => {
  const measure = MEASURES_OF_FULLNESS.find(name => extent[name] !== other[name]);
  return measure !== undefined && extent[measure] > other[measure];
};

const attach = (tx, {header: {roster, startT}, ...head}) =>
  attachRecording(tx, {...head, roster, startT});

const saveHead = async (tx, head) => {
  const {header, track} = head;
  const {sessionId: id, layoutId, type, eventName, roster} = await attach(tx, head);
  const timeline = {...header, id, sessionId: id, layoutId, type, eventName, roster, track};
  return {id, revision: await saveTimeline(tx, timeline)};
};

const saveBody = async (tx, id, {frames, cars, telemetry, journal}) => {
  await saveFrames(tx, id, frames);
  await saveCars(tx, id, cars);
  await saveTelemetry(tx, id, telemetry);
  if (journal) await saveJournalPage(tx, id, journal);
};

const saveOutcome = async (tx, id, {classification, totalLaps, cancelled}, {live}) => {
  if (cancelled) return cancelFromFeed(tx, id);
  if (!classification?.length) return;
  await saveProvisionalResult(tx, id, classification, {live, totalLaps});
  if (live) await openPollForResult(tx, id);
};

/** A recording of only the end adds its result to a stored one that broke off before it. */
const addMissingResult = async (tx, {id, head, outcome}, stored) => {
  if (stored.final || !outcome.classification) return;
  await attach(tx, {...head, track: null});
  await saveOutcome(tx, id, outcome, {live: false});
};

const saveRecording = async (tx, recording) => {
  const extent = extentOf(recording);
  const stored = await readExtent(tx, recording.id);
  if (stored && isFuller(stored, extent)) {
    await addMissingResult(tx, recording, stored);
    return {sessionId: recording.id, stored: false, ...extent};
  }
  const {id} = await saveHead(tx, recording.head);
  await saveRecordingRow(tx, id, extent);
  for (const forget of [deleteFrames, deleteCars, deleteJournal]) await forget(tx, id);
  await saveBody(tx, id, recording);
  await saveOutcome(tx, id, recording.outcome, {live: false});
  await markChanged(tx);
  return {sessionId: id, stored: true, ...extent};
};

const saveImport = async (tx, {datasets, recordings}) => {
  const withinThis = {db: {...tx, transaction: work => work(tx)}};
  const saved = {datasets: [], recordings: []};
  for (const dataset of datasets) {
    saved.datasets.push(await seasonOperations['season.import'](withinThis, dataset));
  }
  for (const recording of recordings) {
    saved.recordings.push(await saveRecording(tx, parseOrRefuse(RecordingInput, recording)));
  }
  return saved;
};

const openTimeline = async (tx, head) => {
  const timeline = await saveHead(tx, head);
  if (!(await readExtent(tx, timeline.id))) await saveRecordingRow(tx, timeline.id, {final: false});
  return timeline;
};

const existingTimeline = async (tx, id) => {
  const revision = await readRevision(tx, id);
  if (revision === null) throw notFound(`frames are stored for ${id}`);
  return {id, revision};
};

const appendToRecording = async (tx, part) => {
  const timeline = await (part.head ? openTimeline(tx, part.head) : existingTimeline(tx, part.id));
  const {id} = timeline;
  await saveBody(tx, id, part);
  if (part.frames.length > 0) await noteLiveFrame(tx, id);
  if (part.cars.length > 0 || part.telemetry.length > 0) await markStale(tx, id);
  if (part.outcome) await saveOutcome(tx, id, part.outcome, {live: true});
  if (part.outcome?.classification) {
    await saveRecordingRow(tx, id, {final: true});
    await deleteJournal(tx, id);
  }
  return timeline;
};

const readProgress = async (tx, {id}) => ({
  final: (await readExtent(tx, id))?.final ?? false,
  toT: (await readTimeline(tx, id))?.toT ?? null,
  cars: (await readCarLists(tx, id, 'laps')).map(({number, list}) => ({number, laps: list})),
  journal: await readJournal(tx, id),
});

const deleteOldReplays = async (tx, onAirId) => {
  const old = await tx.query(
    'select id from timelines where starts_with(id, $1) order by id desc offset $2',
    [REPLAY_PREFIX, OLD_REPLAYS_KEPT],
  );
  for (const {id} of old) if (id !== onAirId) await deleteTimeline(tx, id);
};

const beginReplay = async (tx, {header, frames, ...session}, {onAir}) => {
  await deleteOldReplays(tx, onAir.latest()?.head.timelineId);
  const id = `${REPLAY_PREFIX}${Date.now()}`;
  const roster = await identifyRoster(tx, session.sessionId, header.roster);
  const revision = await saveTimeline(tx, {...header, ...session, id, roster});
  await saveFrames(tx, id, frames);
  return {id, revision};
};

const appendToReplay = async (tx, {id, frames}) => {
  await existingTimeline(tx, id);
  await saveFrames(tx, id, frames);
};

const inTransaction = (schema, work) => (context, input) => {
  const parsed = parseOrRefuse(schema, input);
  return context.db.transaction(tx => work(tx, parsed, context));
};

export const recordingOperations = {
  /** Stores a whole recording in place of what its session had, unless that was fuller. */
  'recording.save': inTransaction(RecordingInput, saveRecording),
  /** Stores F1DB datasets and then recordings: all of them, or none. */
  'recording.import': inTransaction(ImportInput, saveImport),
  /** Adds what a follower has made since it last sent. Sending a part twice stores it once. */
  'recording.append': inTransaction(AppendInput, appendToRecording),
  /** What a follower needs to carry on from where a session's recording broke off. */
  'recording.progress': inTransaction(ResumeInput, readProgress),
  'replay.begin': inTransaction(ReplayInput, beginReplay),
  'replay.append': inTransaction(ReplayFramesInput, appendToReplay),
};
