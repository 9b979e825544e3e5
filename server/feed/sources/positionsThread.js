/* Unpacking an archive's positions is a quarter of the work of reading it, and needs no engine. */
import {MessageChannel, receiveMessageOnPort, Worker} from 'node:worker_threads';
import {Refusal} from '../../errors.js';
import {positionsIn} from './flatPositions.js';

// A batch takes milliseconds, so after this the thread has died.
const LONGEST_WAIT_MS = 120_000;

/** Starts the work, and gives a `channel` for each of so many readers. A channel's `port` can be transferred. */
export const startPositionsThread = ({folder, origin}, readers) => {
  const pairs = Array.from({length: readers}, () => new MessageChannel());
  const ports = pairs.map(pair => pair.port1);
  const posted = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(new URL('./positionsWorker.js', import.meta.url), {
    workerData: {folder, origin, ports, posted},
    transferList: ports,
  });
  return {worker, channels: pairs.map(({port2: port}) => ({port, posted}))};
};

/** Returns `positions({from, to, onSkip})`, which gives the messages, waiting for them if it must. */
export const receivePositions = ({port, posted}) => {
  const batches = [];
  const receive = () => {
    Atomics.wait(posted, 0, batches.length, LONGEST_WAIT_MS);
    const batch = receiveMessageOnPort(port)?.message ?? {failure: 'Reading the positions stopped'};
    if (batch.failure) throw new Refusal(batch.failure);
    batches.push(batch);
  };

  return function* positions({from = -Infinity, to = Infinity, onSkip}) {
    for (let index = 0; !batches[index - 1]?.isLast; index++) {
      if (index === batches.length) receive();
      for (let left = batches[index].skipped; left > 0; left--) onSkip?.();
      for (const message of positionsIn(batches[index])) {
        if (message.time >= from && message.time <= to) yield message;
      }
    }
  };
};
