import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {readRecords} from './readRecords.js';

const {records, skipped} = readRecords(workerData.source, workerData.type);
const [lengthM] = await once(parentPort, 'message');
parentPort.postMessage({telemetry: records.takeTelemetry(lengthM), skipped});
