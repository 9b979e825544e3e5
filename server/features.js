import {createBallotBox} from './content/ballotBox.js';
import {contentOperations} from './content/operations.js';
import {contentRoutes} from './content/routes.js';
import {backupOperations} from './db/backup.js';
import {watchRevision} from './db/meta.js';
import {tokenOperations} from './db/token.js';
import {notFound, Refusal} from './errors.js';
import {recordingOperations} from './recordings/operations.js';
import {recordingRoutes} from './recordings/routes.js';
import {createCache} from './db/cache.js';
import {createHealth} from './health/health.js';
import {healthOperations, healthRoutes} from './health/routes.js';
import {createCrowd} from './live/crowd.js';
import {watchFollowers} from './live/followers.js';
import {createOnAir} from './live/onAir.js';
import {liveOperations} from './live/operations.js';
import {liveRoutes} from './live/routes.js';
import {createRegistrations} from './push/registrations.js';
import {pushRoutes} from './push/routes.js';
import {seasonOperations} from './season/operations.js';
import {seasonRoutes} from './season/routes.js';

export const routes = [
  ...healthRoutes,
  ...seasonRoutes,
  ...recordingRoutes,
  ...liveRoutes,
  ...contentRoutes,
  ...pushRoutes,
];

/** What an operator can do to a store, by name: each is `(context, input) => result`. */
export const operations = {
  ...seasonOperations,
  ...recordingOperations,
  ...liveOperations,
  ...contentOperations,
  ...tokenOperations,
  ...backupOperations,
  ...healthOperations,
};

/** What routes and operations are handed. `traffic()` gives the counts that only a server has. */
export const createContext = async ({db, demo}, traffic = () => ({sockets: 0})) => {
  const shared = {
    db,
    demo,
    ...createCache(db),
    onAir: createOnAir(db),
    followers: watchFollowers(db),
    crowd: createCrowd(() => traffic().sockets),
    revision: await watchRevision(db),
  };
  return {
    ...shared,
    submitBallot: createBallotBox(db),
    registrations: createRegistrations(shared),
    health: createHealth(shared),
    traffic: () => ({phones: shared.crowd.size(), ...traffic()}),
  };
};

// PostgreSQL's codes for a NUL in text and in JSON.
const UNSTORABLE_TEXT = ['22021', '22P05'];

export const runOperation = async (context, name, input) => {
  if (!Object.hasOwn(operations, name)) throw notFound('such operation');
  try {
    return (await operations[name](context, input ?? {})) ?? null;
  } catch (cause) {
    if (!UNSTORABLE_TEXT.includes(cause.code)) throw cause;
    throw new Refusal('The input holds a NUL character, which cannot be stored', {cause});
  }
};
