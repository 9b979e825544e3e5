import {PushRegistration} from '../../core/schemas/push.js';

// Both are POSTs, so that the installId is never part of an address that a proxy might log.
export const pushRoutes = [
  {
    method: 'post',
    path: '/push/register',
    summary: "Keeps a phone's push token, in place of any that it had",
    body: PushRegistration,
    handler: ({registrations, body, caller}) => registrations.register(body, caller.network()),
  },
  {
    method: 'post',
    path: '/push/unregister',
    summary: "Deletes a phone's push token",
    body: PushRegistration.pick({installId: true}),
    handler: ({registrations, body}) => registrations.unregister(body),
  },
];
