import {forgetVoteSources} from '../content/votes.js';
import {log} from '../log.js';
import {expireRegistrations} from '../push/registrations.js';

const EVERY_MS = 3_600_000;

/** Deletes what has expired, now and every hour. Returns the way to stop. */
export const startUpkeep = async db => {
  const tidy = () =>
    Promise.all([forgetVoteSources(db), expireRegistrations(db)]).catch(error =>
      log.error(`What has expired was not deleted: ${error.message}`),
    );
  await tidy();
  const timer = setInterval(tidy, EVERY_MS).unref();
  return () => clearInterval(timer);
};
