import {createRecorder} from '../../timing/engine.js';
import {MERGED_TOPICS} from '../formats/payloads.js';
import {messagesFrom} from '../sources/messagesFrom.js';

/**
 * A session's laps, telemetry and other `records`, without the work of making its frames, and how
 * many lines of car data were `skipped`. Timing is read first: a feed opens up to an hour before
 * any lap, and the samples of that hour need not be unpacked.
 */
export const readRecords = (source, type, positions) => {
  const {records, push, finish} = createRecorder(type);
  for (const message of messagesFrom(source, {topics: MERGED_TOPICS})) push(message);
  finish();

  let skipped = 0;
  const span = records.telemetrySpan();
  const addSamples = options => {
    for (const message of messagesFrom(source, {...span, ...options})) records.pushSamples(message);
  };
  addSamples({topics: ['CarData.z'], onSkip: () => skipped++});
  addSamples({topics: ['Position.z'], positions});
  return {records, skipped};
};
