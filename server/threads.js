/* Calls between a worker thread and the one that started it. */
import {parentPort} from 'node:worker_threads';
import {createBirpc} from 'birpc';
import {Refusal} from './errors.js';

// Of an error, a thread hands over only the message and the stack.
const packError = ({message, stack, code, status}) => ({message, stack, code, status});
const unpackError = ({message, ...rest}) =>
  Object.assign(rest.status ? new Refusal(message) : new Error(message), rest);
const withError = convert => message => (message.e ? {...message, e: convert(message.e)} : message);

const connect = (port, functions) =>
  createBirpc(functions, {
    post: message => port.postMessage(message),
    on: listener => port.on('message', listener),
    serialize: withError(packError),
    deserialize: withError(unpackError),
    timeout: -1,
  });

/** Offers `functions` to a worker, and gives the worker's. Their calls reject if it dies. */
export const connectToWorker = (worker, functions = {}) => {
  const remote = connect(worker, functions);
  worker.on('error', remote.$close).on('exit', () => remote.$close());
  return remote;
};

/** In a worker: offers `functions` to its parent, and gives the parent's. */
export const connectToParent = functions => connect(parentPort, functions);
