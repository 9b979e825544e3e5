import {Linking, Platform, Share} from 'react-native';
import {screen} from '@testing-library/react-native';
import {press, renderApp} from '../../../test/renderApp';
import {subscribeTo} from '../../services/calendarFeed';

const openSheet = async (settings, [favourites, row] = [/Pick your/, /^Add to your calendar/]) => {
  await renderApp({settings});
  await press(favourites);
  await press(row);
};

afterEach(() => jest.restoreAllMocks());

test("it subscribes in the fan's language, to the sessions chosen for alerts or here", async () => {
  Linking.openURL.mockResolvedValue();
  await openSheet({locale: 'de', alertTypes: ['Race']}, [/Wähle deine/, /^Zum Kalender/]);
  await press('Qualifying', 'checkbox');
  await press('Abonnieren');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^webcal:\/\/[^/]+\/seasons\/2026\/calendar\.ics\?types=Q,Race&lang=de$/),
  );
});

test.each([
  ['ios', 'webcal://f1.example/a.ics'],
  ['android', 'webcals://f1.example/a.ics'],
])('on %s an HTTPS feed is opened as %s', async (os, link) => {
  jest.replaceProperty(Platform, 'OS', os);
  await subscribeTo('https://f1.example/a.ics');
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});

test('with no calendar app it says so, and shares the address that it shows', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openSheet({alertTypes: ['Race']});
  await press('Subscribe');
  expect(screen.getByText(/^No app on this phone takes calendar/)).toBeVisible();
  await press('Share the address');
  const [[{message}]] = share.mock.calls;
  expect(message).toMatch(/^http.*\?types=Race&lang=en$/);
  expect(screen.getByText(message)).toBeVisible();

  await press('Race', 'checkbox');
  expect(screen.getByText('Choose at least one kind of session.')).toBeVisible();
  expect(screen.queryByText(/calendar\.ics/)).toBeNull();
});

test('with no session ahead there is nothing to subscribe to', async () => {
  jest.setSystemTime(Date.parse('2027-01-07T12:00:00Z'));
  await openSheet();
  expect(screen.getByText(/^No session is coming up/)).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});
