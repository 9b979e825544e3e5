import {createHmac} from 'node:crypto';
import {createAllowance} from '../allowance.js';
import {secretNamed} from '../db/meta.js';
import {Refusal} from '../errors.js';
import {LIMITS} from '../limits.js';

const HOUR_MS = 3_600_000;

const tooMany = message => new Refusal(message, {code: 'too_many_registrations', status: 429});

/** Phones' push tokens. Only new ones are limited, so a flood cannot take a phone's away. */
export const createRegistrations = ({db, remember}) => {
  const spend = createAllowance(LIMITS.registrationsPerHour, HOUR_MS);

  const installOf = async installId =>
    createHmac('sha256', await remember('push key', () => secretNamed(db, 'push')))
      .update(installId.toLowerCase())
      .digest('base64url');

  // Counted once a minute, and kept up in between.
  const stored = () =>
    remember(
      'push count',
      async () => (await db.query('select count(*) from push_registrations'))[0],
    );

  return {
    register: async ({installId, token}, network) => {
      const row = [await installOf(installId), token];
      const renewed = await db.query(
        `update push_registrations set token = $2, renewed_on = current_date
         where install = $1 returning 1`,
        row,
      );
      if (renewed.length > 0) return;
      if (!spend(network)) throw tooMany('Too many new registrations from this network; try later');
      if ((await stored()).count++ >= LIMITS.registrations) {
        throw tooMany('The backend holds all the registrations that it may; try later');
      }
      await db.query('insert into push_registrations values ($1, $2) on conflict do nothing', row);
    },

    unregister: async ({installId}) => {
      const install = await installOf(installId);
      await db.query('delete from push_registrations where install = $1', [install]);
    },
  };
};

/** The app renews its registration each week, so these are of apps that were removed. */
export const expireRegistrations = db =>
  db.query('delete from push_registrations where renewed_on < current_date - $1::int', [
    LIMITS.registrationDays,
  ]);
