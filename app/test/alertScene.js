import {startProcess, storage} from './appProcess';
import {fakeBackend, reply} from './fakeBackend';
import {resetRegion} from './fakeLocalize';
import {phone} from './fakePhone';
import {makeSeason, NOW, seasonRoutes} from './season';

afterEach(() => jest.clearAllTimers());

/** A fresh install that may notify, open on screen with `settings` chosen. Others go to the phone. */
export const alertScene = async ({
  season = makeSeason(),
  now = NOW,
  settings = {alertSessions: true},
  ...phoneState
} = {}) => {
  jest.useFakeTimers({now});
  storage.clear();
  resetRegion();
  phone.reset({permission: 'granted', ...phoneState});

  const registered = new Map();
  const backend = fakeBackend({
    ...seasonRoutes(season),
    'POST /push/register': ({body}) => {
      registered.set(body.installId, body.token);
      return reply(204);
    },
    'POST /push/unregister': ({body}) => {
      registered.delete(body.installId);
      return reply(204);
    },
  });

  /** Changes a session on the backend, as the operator or the feed does. */
  const change = (sessionId, changes) => {
    const sessions = season.events.flatMap(event => event.sessions);
    backend.status.revision += 1;
    return Object.assign(
      sessions.find(({id}) => id === sessionId),
      changes,
    );
  };

  const app = await startProcess();
  await app.open();
  await app.set(settings);
  return {app, backend, change, registered};
};
