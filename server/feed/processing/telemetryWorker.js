import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import {receivePositions} from '../sources/positionsThread.js';
import {readRecords} from './readRecords.js';

const {source, type, channel} = workerData;
const {records, skipped} = readRecords(source, type, channel && receivePositions(channel));
const [lengthM] = await once(parentPort, 'message');
parentPort.postMessage({telemetry: records.takeTelemetry(lengthM), skipped});
