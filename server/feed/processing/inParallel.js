import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {receivePositions, startPositionsThread} from '../sources/positionsThread.js';
import {processRecording} from './processRecording.js';

const startTelemetryThread = (source, type, channel) =>
  new Worker(new URL('./telemetryWorker.js', import.meta.url), {
    workerData: {source, type, channel},
    transferList: channel ? [channel.port] : [],
  });

/**
 * As `processRecording`, for one of `readRecordings`, giving `{input, skipped}`. This thread makes
 * the frames, while one unpacks an archive's positions and another cuts car data into laps.
 */
export const processInParallel = async (recording, settings) => {
  const {source, hasPositions, hasCarData} = recording;
  const {type} = settings.located;
  const positions =
    source.folder && hasPositions && startPositionsThread(source, hasCarData ? 2 : 1);
  const [ours, theirs] = positions ? positions.channels : [];
  const cutter = hasCarData && startTelemetryThread(source, type, theirs);
  try {
    const messages = recording.withPositionsFrom(ours && receivePositions(ours));
    const onTrack = track => cutter && cutter.postMessage(track?.lengthM ?? null);
    const input = processRecording({...settings, messages, onTrack});
    if (!cutter) return {input, skipped: recording.skipped()};
    const [{telemetry, skipped}] = await once(cutter, 'message');
    return {input: {...input, telemetry}, skipped: recording.skipped() + skipped};
  } finally {
    for (const worker of [positions?.worker, cutter]) if (worker) worker.terminate();
  }
};
