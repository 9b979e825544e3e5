import {createHmac} from 'node:crypto';
import {PushRegistration} from '../../core/schemas/push.js';
import {secretNamed} from '../db/meta.js';

const installOf = async ({db, remember, body}) =>
  createHmac('sha256', await remember('push key', () => secretNamed(db, 'push')))
    .update(body.installId.toLowerCase())
    .digest('base64url');

// Both are POSTs, so that the installId is never part of an address that a proxy might log.
export const pushRoutes = [
  {
    method: 'post',
    path: '/push/register',
    summary: "Keeps a phone's push token, in place of any that it had",
    body: PushRegistration,
    handler: async call => {
      await call.db.query(
        `insert into push_registrations values ($1, $2)
         on conflict (install) do update set token = excluded.token`,
        [await installOf(call), call.body.token],
      );
    },
  },
  {
    method: 'post',
    path: '/push/unregister',
    summary: "Deletes a phone's push token",
    body: PushRegistration.pick({installId: true}),
    handler: async call => {
      await call.db.query('delete from push_registrations where install = $1', [
        await installOf(call),
      ]);
    },
  },
];
