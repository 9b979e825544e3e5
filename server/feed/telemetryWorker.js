import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {recordsOf} from './recordsOnly.js';
import {messagesFrom} from './source.js';

let skipped = 0;
const {source, type} = workerData;
const records = recordsOf(messagesFrom(source, {onSkip: () => skipped++}), type);
const [lengthM] = await once(parentPort, 'message');
parentPort.postMessage({telemetry: records.takeTelemetry(lengthM), skipped});
