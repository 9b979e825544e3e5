/* Unpacks an archive's positions for the threads that read it; see positionsThread.js. */
import {workerData} from 'node:worker_threads';
import {openArchive} from '../formats/archive.js';
import {flattenPositions} from './flatPositions.js';

const MESSAGES_PER_BATCH = 100;

const {folder, origin, ports, posted} = workerData;

const post = batch => {
  for (const port of ports) port.postMessage(batch);
  Atomics.add(posted, 0, 1);
  Atomics.notify(posted, 0);
};

try {
  let skipped = 0;
  const next = openArchive(folder, {origin, topics: ['Position.z'], onSkip: () => skipped++});
  for (let isLast = false; !isLast; skipped = 0) {
    const messages = Array.from({length: MESSAGES_PER_BATCH}, () => next());
    isLast = messages.includes(null);
    post({...flattenPositions(messages.filter(Boolean)), skipped, isLast});
  }
} catch ({message}) {
  post({failure: message});
}
