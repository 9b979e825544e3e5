import {alertScene} from '../../../test/alertScene';
import {settle, startProcess} from '../../../test/appProcess';
import {dataCleared} from '../../store/saved';

const BOTH = {alertSessions: true, alertResults: true};

test('only the installId and a token are sent, once, and deleted when both alerts are off', async () => {
  const {app, backend, registered} = await alertScene({settings: BOTH});
  await app.set({alertSessions: false});
  expect(backend.requests.filter(({body}) => body).map(({body}) => body)).toEqual([
    {installId: app.store.getState().settings.installId, token: expect.any(String)},
  ]);
  expect(app.backgroundFetch.scheduled).toBe(true);

  await app.set({alertResults: false});
  expect(registered.size).toBe(0);
  expect(app.backgroundFetch.scheduled).toBe(false);
});

test.each([
  ['alerts turned off', app => app.set({alertSessions: false, alertResults: false})],
  ['data cleared', app => app.store.dispatch(dataCleared())],
])('with %s offline, the token is deleted once the backend is back', async (_name, act) => {
  const {app, backend, registered} = await alertScene({settings: BOTH});
  backend.offline = true;
  await act(app);
  await settle();
  expect(registered.size).toBe(1);

  const restarted = await startProcess();
  backend.offline = false;
  await restarted.wakeInBackground();
  expect(registered.size).toBe(0);
});
