import {NOTICES_MISSED} from './database.js';
import {renewSecret, secretNamed} from './meta.js';

const NAME = 'operator';
const ROTATED = 'token';

/**
 * Returns a function that resolves with the operator's token, whichever backend last rotated it.
 * `publish(token)` has finished before a new token is asked of anyone.
 */
export const watchToken = async (db, publish) => {
  const read = async () => {
    const token = await secretNamed(db, NAME);
    await publish(token);
    return token;
  };
  let current = read();
  const readAgain = () => (current = current.then(old => read().catch(() => old)));
  db.listen(ROTATED, readAgain);
  db.listen(NOTICES_MISSED, readAgain);
  await current;
  return () => current;
};

export const tokenOperations = {
  'token.show': ({db}) => secretNamed(db, NAME),
  'token.rotate': ({db}) =>
    db.transaction(async tx => {
      // Any role that can connect hears notices, so the token is not in this one.
      await tx.notify(ROTATED, {});
      return renewSecret(tx, NAME);
    }),
};
