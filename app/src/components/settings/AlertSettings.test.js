import '../../../test/onAndroid';
import {screen} from '@testing-library/react-native';
import {phone} from '../../../test/fakePhone';
import {press, renderApp, turnOn} from '../../../test/renderApp';

test('with exact alarms denied, Settings says alerts may be late and opens the permission', async () => {
  phone.reset({os: 'android', exactAlarms: false});
  await renderApp();
  await press(/Pick your favourites/);
  await turnOn('Session alerts');
  expect(screen.getByText('Get alerts on time')).toBeVisible();
  await press('Cancel');

  expect(await screen.findByText(/^Alerts may be late/)).toBeVisible();
  expect(phone.armed().map(({exact}) => exact)).toEqual([false, false, false]);
  await press('Allow exact alarms');
  expect(phone.opened).toEqual(['alarms']);
});

test('result alerts alone ask for exact alarms too, since their wake-ups need them', async () => {
  phone.reset({os: 'android', exactAlarms: false});
  await renderApp();
  await press(/Pick your favourites/);
  await turnOn('Result alerts');
  await press('Cancel');
  expect(await screen.findByText(/^Alerts may be late/)).toBeVisible();
});
