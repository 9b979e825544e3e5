import {alertScene} from '../../../test/alertScene';
import {settle, startProcess, storage} from '../../../test/appProcess';
import {phone} from '../../../test/fakePhone';
import {PERIODIC_TASK} from '../../../test/fakeTasks';
import {DAY_MS} from '../../constants/time';
import {dataCleared} from '../../store/saved';

const BOTH = {alertSessions: true, alertResults: true};

test('only the installId and a token are sent, once, and deleted when both alerts are off', async () => {
  const {app, backend, registered} = await alertScene({settings: BOTH});
  await app.set({alertSessions: false});
  expect(backend.requests.filter(({body}) => body).map(({body}) => body)).toEqual([
    {installId: app.store.getState().settings.installId, token: expect.any(String)},
  ]);
  expect(phone.tasks.saved.has(PERIODIC_TASK)).toBe(true);

  await app.set({alertResults: false});
  expect(registered.size).toBe(0);
  expect(phone.tasks.saved.size).toBe(0);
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

test('a closed app renews its registration once a week, with the same token', async () => {
  const {app, registered} = await alertScene({settings: BOTH});
  const held = [...registered];
  const heldAfter = async days => {
    registered.clear();
    jest.setSystemTime(Date.now() + days * DAY_MS);
    await app.wakeInBackground();
    return [...registered];
  };
  app.leave();
  expect([await heldAfter(6), await heldAfter(2), await heldAfter(2)]).toEqual([[], held, []]);
});

test('a registration that the first release saved is kept, and renewed at once', async () => {
  const {app, registered} = await alertScene({settings: BOTH});
  const {installId, token} = app.store.getState().alerts.registration;
  const registration = {installId, token, confirmed: true};
  const values = {registration, resultsSince: 1, announced: ['2026-china-race']};
  storage.set('alerts', JSON.stringify({version: 1, values}));
  registered.clear();

  const upgraded = await startProcess();
  await upgraded.visit();
  expect([...registered]).toEqual([[installId, token]]);
  expect(upgraded.store.getState().alerts).toMatchObject(values);
});
