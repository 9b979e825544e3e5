import {settle, startProcess, storage} from '../../test/appProcess';
import {dataCleared} from './saved';

const INSTALL_ID = '3f2b8c1e-5a4d-4c6b-9e7f-0a1b2c3d4e5f';
const VERSION_1 = {
  favDriverId: 'lando-norris',
  favTeamId: 'ferrari',
  locale: 'ja',
  alertSessions: true,
  alertTypes: ['Q', 'Race'],
  alertResults: true,
  alertWinner: true,
  tvDelayS: 35,
  installId: INSTALL_ID,
};
const OPENED = {...VERSION_1, spoilerFree: false, welcome: null};

const startWith = async text => {
  storage.set('settings', text);
  return (await startProcess()).store;
};
const savedAs = values => JSON.stringify({version: 1, values});

beforeEach(() => {
  jest.useFakeTimers();
  storage.clear();
});

test('settings in format 1 open whole', async () => {
  expect((await startWith(savedAs(VERSION_1))).getState().settings).toEqual(OPENED);
});

test('a damaged value resets that value alone', async () => {
  const store = await startWith(savedAs({...VERSION_1, tvDelayS: 999, locale: {no: 1}}));
  expect(store.getState().settings).toEqual({...OPENED, tvDelayS: 0, locale: null});
});

test.each(['{"version":1,"val', 'null', '[]'])(
  'settings saved as %s give a fresh install',
  async text => {
    const {settings} = (await startWith(text)).getState();
    expect(settings).toMatchObject({
      favDriverId: null,
      alertSessions: false,
      installId: expect.any(String),
    });
    await settle();
    expect((await startProcess()).store.getState().settings).toEqual(settings);
  },
);

test('clearing leaves nothing of the old install in storage', async () => {
  (await startWith(savedAs(VERSION_1))).dispatch(dataCleared());
  await settle();
  expect([...storage.values()].join()).not.toMatch(new RegExp(`${INSTALL_ID}|norris|ferrari`));
  expect(JSON.parse(storage.get('settings')).values.installId).toHaveLength(36);
});
