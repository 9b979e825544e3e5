/* The last step of an import: what was read goes to the backend, and the operator is told. */
import {LIMITS} from '../../limits.js';

// Frames and telemetry are most of a request. The other half is room for the rest.
const TRANSACTION_BYTES = LIMITS.operatorBodyBytes / 2;

const bytesOf = ({frames, telemetry, journal}) =>
  [...frames, ...telemetry].reduce(
    (sum, {bytes}) => sum + bytes.length,
    journal?.messages.length ?? 0,
  );

/** One batch, unless the recordings are too many for one request. */
export const batchesOf = (processed, mostBytes = TRANSACTION_BYTES) => {
  const batches = [[]];
  let bytes = 0;
  for (const item of processed) {
    const size = bytesOf(item.input);
    if (bytes > 0 && bytes + size > mostBytes) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1).push(item);
    bytes += size;
  }
  return batches;
};

const describeCheckout = ({
  changed,
  years,
  events,
  classifications,
  skippedYears,
  revised,
  removed,
}) => {
  const spanOf = list => [...new Set([Math.min(...list), Math.max(...list)])].join(' to ');
  const facts = [
    `${events} events and ${classifications} classifications of ${spanOf(years)}`,
    !changed && 'nothing new',
    revised.length > 0 && `results revised: ${revised.join(' ')}`,
    removed.length > 0 && `results removed: ${removed.join(' ')}`,
    skippedYears.length > 0 && `${spanOf(skippedYears)} left out`,
  ];
  return `Imported F1DB: ${facts.filter(Boolean).join(', ')}`;
};

const describeRecording = ({sessionId, stored, laps, telemetry, frames, final, skipped}) => {
  if (!stored) return `Kept ${sessionId}: a fuller recording of it is stored`;
  const facts = [
    `${laps} laps`,
    telemetry > 0 && `${telemetry} with telemetry`,
    `${frames} frames`,
    !final && 'ends before the result',
    skipped > 0 && `${skipped} unreadable ${skipped === 1 ? 'line' : 'lines'} skipped`,
  ];
  return `Imported ${sessionId}: ${facts.filter(Boolean).join(', ')}`;
};

/** Stores F1DB's `datasets` and the `processed` recordings, and returns what became of the latter. */
export const storeImport = async ({datasets, processed}, {operate, progress, force}) => {
  const batches = batchesOf(processed);
  const recordings = [];
  for (const [index, batch] of batches.entries()) {
    progress(batches.length > 1 ? `Storing part ${index + 1} of ${batches.length}` : 'Storing');
    const saved = await operate('recording.import', {
      datasets: index === 0 ? datasets : [],
      recordings: batch.map(({input}) => input),
      force,
    });
    saved.datasets.forEach((counts, at) =>
      progress(describeCheckout({...datasets[at], ...counts})),
    );
    for (const {message} of saved.disagreements) progress(message);
    batch.forEach(({path, skipped}, at) => {
      recordings.push({path, skipped, ...saved.recordings[at]});
      progress(describeRecording(recordings.at(-1)));
    });
  }
  return recordings;
};
