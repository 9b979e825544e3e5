import {mergeUpdate} from '../timing/merge.js';
import {createRecords} from '../timing/records/index.js';

/** A session's laps, telemetry and other records, without the work of making its frames. */
export const recordsOf = (messages, type) => {
  const state = {};
  const records = createRecords({type, state});
  for (const message of messages) {
    const {topic, data, snapshot} = message;
    if (topic !== 'Position' && topic !== 'CarData')
      state[topic] = mergeUpdate(snapshot ? null : state[topic], data);
    records.push(message);
  }
  records.finish();
  return records;
};
