import {AppState, Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {region} from '../../test/fakeLocalize';
import {notifeeModule, phone} from '../../test/fakePhone';
import {press, renderApp, turnOn, wait} from '../../test/renderApp';

const openSettings = async settings => {
  await renderApp({settings});
  await press(/^More, tab/);
  await press(/^Settings/);
};

/** The fan goes to the system's settings, does something there, and comes back. */
const leaveAndReturn = async meanwhile => {
  const tell = state =>
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  tell('background');
  meanwhile();
  tell('active');
  await wait(100);
};

beforeEach(() => AppState.addEventListener.mockClear());

test('Acceptance 2: with alerts on, a session at 14:00 is announced at 13:55', async () => {
  region.timeZone = 'Asia/Tokyo';
  jest.setSystemTime(Date.parse('2026-03-29T13:54:00+09:00'));
  await openSettings();
  expect(phone.permission).toBe('unasked');
  await turnOn('Session alerts');
  expect(screen.getByText(/29 Mar, 13:55$/)).toBeVisible();

  jest.setSystemTime(Date.parse('2026-03-29T13:54:59+09:00'));
  phone.fireDue();
  expect(phone.shown).toEqual([]);
  jest.setSystemTime(Date.parse('2026-03-29T13:55:00+09:00'));
  phone.fireDue();
  expect(phone.shown).toMatchObject([
    {title: 'Race · Japanese Grand Prix', body: 'Starts at 14:00'},
  ]);
});

test('the next alert follows the chosen session types, and is shown in summer time', async () => {
  await openSettings();
  await turnOn('Session alerts');
  expect(screen.getByText(/27 Mar, 02:25$/)).toBeVisible();
  await press('Practice 1', 'checkbox');
  await press('Qualifying', 'checkbox');
  expect(await screen.findByText(/29 Mar, 05:55$/)).toBeVisible();
});

test('Acceptance 10: denied, the toggles lead to the system settings and recover on return', async () => {
  phone.answer = 'denied';
  await openSettings();
  await turnOn('Session alerts');
  await press('Enable in system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await turnOn('Result alerts');
  expect(screen.getAllByText('Enable in system settings')).toHaveLength(2);
  expect(phone.armed()).toEqual([]);

  await leaveAndReturn(() => (phone.permission = 'granted'));
  expect(screen.queryByText('Enable in system settings')).toBeNull();
  expect(phone.armed()).toHaveLength(3);
});

test('Home says so when a permission is withdrawn, and still counts down', async () => {
  phone.permission = 'granted';
  await renderApp({settings: {alertSessions: true}});
  await leaveAndReturn(() => (phone.permission = 'denied'));
  expect(screen.getByText('Enable in system settings')).toBeVisible();
  expect(screen.getByRole('timer')).toBeVisible();
});

test('a phone that refuses a trigger is reported, and a retry mends it', async () => {
  await openSettings();
  const refusal = jest
    .spyOn(notifeeModule, 'createTriggerNotification')
    .mockRejectedValue(new Error('full'));
  await turnOn('Session alerts');
  expect(screen.getByText('The phone didn’t accept your alerts.')).toBeVisible();
  refusal.mockRestore();
  await press('Try again');
  expect(await screen.findByText(/27 Mar, 02:25$/)).toBeVisible();
});

test('a test alert comes through a trigger', async () => {
  await openSettings();
  await turnOn('Session alerts');
  await press('Send a test alert');
  await wait(5000);
  phone.fireDue();
  expect(phone.shown).toMatchObject([{title: 'Test alert'}]);
});

test('"Clear my data" asks first, then drops favourites and alerts', async () => {
  phone.permission = 'granted';
  await openSettings({favDriverId: 'lando-norris', alertSessions: true});
  await press('Clear my data');
  await press('Cancel');
  expect(screen.getByText('Lando Norris')).toBeVisible();
  expect(phone.armed()).toHaveLength(3);

  await press('Clear my data');
  await press('Clear everything');
  await wait(100);
  expect(screen.queryByText('Lando Norris')).toBeNull();
  expect(phone.armed()).toEqual([]);
});

test("the phone's language is the default, and a choice applies at once, to alerts too", async () => {
  region.languageTag = 'fr-CA';
  phone.permission = 'granted';
  await renderApp({settings: {alertSessions: true}});
  await press(/Choisissez vos favoris/);
  await press(/^Langue/);
  await press('日本語', 'radio');
  expect(await screen.findByText('お気に入りのドライバー')).toBeVisible();
  expect(phone.armed().at(-1)).toMatchObject({title: '決勝 · 日本グランプリ', body: '06:00に開始'});
});
