/* Whole recordings and F1DB datasets, as `f1c import` sends them. */
import {decodeFrame} from '../../core/frameCodec.js';
import {openPollForResult} from '../content/polls.js';
import {markChanged} from '../db/meta.js';
import {parseOrRefuse, Refusal} from '../errors.js';
import {deleteFrames} from '../live/timelines.js';
import {Dataset} from '../season/dataset.js';
import {importDataset} from '../season/importDataset.js';
import {listDisagreements} from '../season/operator/disagreements.js';
import {lockCalendar} from '../season/sessionRows.js';
import {countLaps, countTimes} from './cars.js';
import {RecordingInput} from './inputs.js';
import {attach, saveBody, saveHead, saveOutcome} from './parts.js';
import {
  deleteCars,
  deleteJournal,
  readCars,
  readCounts,
  readRecordingRow,
  saveRecordingRow,
  saveTelemetry,
} from './storage.js';

/** The measures by which one recording is fuller than another, the weightiest first. */
const fullnessOf = ({cars, final, telemetry, frames, middleFrame}) => ({
  times: countTimes(cars),
  laps: countLaps(cars),
  final,
  telemetry,
  hasPositions: Boolean(middleFrame) && !decodeFrame(middleFrame).estimated,
  stationaryTimes: cars.flatMap(car => car.pitStops).filter(stop => stop.stationaryMs).length,
  frames,
});

// Two recorders of one session start a little apart, and neither is the poorer for it.
const SLACK = {frames: 60};

const isFuller = (one, other) => {
  const measure = Object.keys(one).find(
    name => Math.abs(one[name] - other[name]) > (SLACK[name] ?? 0),
  );
  return measure !== undefined && one[measure] > other[measure];
};

const fullnessOfInput = ({cars, outcome, telemetry, frames}) =>
  fullnessOf({
    cars,
    final: outcome.classification !== null,
    telemetry: telemetry.length,
    frames: frames.length,
    middleFrame: frames[Math.floor(frames.length / 2)]?.bytes,
  });

const readFullness = async (tx, id) => {
  const row = await readRecordingRow(tx, id);
  return row && fullnessOf({...row, ...(await readCounts(tx, id)), cars: await readCars(tx, id)});
};

/** A poorer recording may still have laps of telemetry, or the end, that the stored one lacks. */
const addWhatIsMissing = async (tx, {id, head, telemetry, outcome}, stored) => {
  await saveTelemetry(tx, id, telemetry, {keep: true});
  if (telemetry.length > 0) await markChanged(tx);
  if (stored.final || !outcome.classification) return;
  await attach(tx, {...head, track: null});
  await saveOutcome(tx, id, outcome, {live: false});
};

export const saveRecording = async (tx, recording) => {
  await lockCalendar(tx);
  const fullness = fullnessOfInput(recording);
  const {laps, final, telemetry, frames} = fullness;
  const counts = {laps, final, telemetry, frames};
  const stored = await readFullness(tx, recording.id);
  if (stored && isFuller(stored, fullness)) {
    await addWhatIsMissing(tx, recording, stored);
    return {sessionId: recording.id, stored: false, ...counts};
  }
  const {id} = await saveHead(tx, recording.head);
  await saveRecordingRow(tx, id, {final, importedAt: new Date().toISOString()});
  for (const forget of [deleteFrames, deleteCars, deleteJournal]) await forget(tx, id);
  await saveBody(tx, id, recording);
  await saveOutcome(tx, id, recording.outcome, {live: false});
  await markChanged(tx);
  return {sessionId: id, stored: true, ...counts};
};

/** Only a result that was news on arrival is dated, so an old race gets no poll. */
const openPollsForResultsSince = async (tx, since) => {
  const fresh = await tx.query('select id from sessions where results_at >= $1', [since]);
  for (const {id} of fresh) await openPollForResult(tx, id);
};

/** F1DB's files bear no date, but its results are only ever added to or revised. */
const saveCheckout = async (tx, dataset, force) => {
  const saved = await importDataset(tx, parseOrRefuse(Dataset, dataset));
  const [first, ...others] = saved.removed;
  if (!first || force) return saved;
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  throw new Refusal(
    `This F1DB checkout seems older than the stored one: it lacks the result of ${first}${more}. Pull it, or add --force to go back to it`,
  );
};

export const saveImport = async (tx, {datasets, recordings, force}) => {
  const began = new Date().toISOString();
  const saved = {datasets: [], recordings: []};
  for (const dataset of datasets) {
    saved.datasets.push(await saveCheckout(tx, dataset, force));
  }
  for (const recording of recordings) {
    saved.recordings.push(await saveRecording(tx, parseOrRefuse(RecordingInput, recording)));
  }
  await openPollsForResultsSince(tx, began);
  return {...saved, disagreements: datasets.length > 0 ? await listDisagreements(tx) : []};
};
