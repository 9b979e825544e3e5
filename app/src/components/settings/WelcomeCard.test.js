import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {phone} from '../../../test/fakePhone';
import {press, renderApp, turnOn} from '../../../test/renderApp';

const savedSettings = async () => JSON.parse(await AsyncStorage.getItem('settings')).values;

test('a new fan sets all three from Home, and is asked for permission only after a yes', async () => {
  await renderApp();
  await press(/Pick your favourites/);
  await press(/Favourite team/);
  await press('Ferrari', 'radio');
  await press('Back');
  expect(screen.getByRole('button', {name: /^Favourites/})).toHaveTextContent(/Ferrari/);
  await turnOn('Spoiler-free');
  expect(phone.permission).toBe('unasked');

  await turnOn('Alerts');
  expect(phone.armed()).toHaveLength(3);
  await press('Hide this card');
  expect(screen.queryByTestId('welcome')).toBeNull();
  expect(await savedSettings()).toMatchObject({
    favTeamId: 'ferrari',
    spoilerFree: true,
    alertSessions: true,
    alertResults: true,
    welcome: 'dismissed',
  });
});

test('dismissed untouched, it asks for nothing, and Home still offers favourites', async () => {
  await renderApp();
  await press('Hide this card');
  expect(screen.queryByTestId('welcome')).toBeNull();
  expect(screen.getByText('Pick your favourites')).toBeVisible();
  expect(phone.permission).toBe('unasked');
});

test('a refusal is answered on the card, once', async () => {
  phone.answer = 'denied';
  await renderApp();
  await screen.findByTestId('welcome');
  await turnOn('Alerts');
  expect(screen.getByTestId('welcome')).toContainElement(
    screen.getByText('Enable in system settings'),
  );
});

test('a fan who has result alerts alone gets no card, and is told if they are blocked', async () => {
  phone.permission = 'denied';
  await renderApp({settings: {alertResults: true}});
  expect(await screen.findByRole('timer')).toBeVisible();
  expect(screen.queryByTestId('welcome')).toBeNull();
  expect(screen.getByText('Enable in system settings')).toBeVisible();
});
