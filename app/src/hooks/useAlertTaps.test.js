import {screen} from '@testing-library/react-native';
import {phone} from '../../test/fakePhone';
import {renderApp} from '../../test/renderApp';

const launchByTapping = data => {
  phone.launchedBy = {data};
  return renderApp();
};

test('a session alert tapped with the app closed opens Live', async () => {
  await launchByTapping({channel: 'sessions', sessionId: '2026-japan-race'});
  expect(await screen.findByRole('button', {name: /^Live, tab/, selected: true})).toBeVisible();
});

test('a result alert tapped with the app closed opens that session', async () => {
  await launchByTapping({channel: 'results', sessionId: '2026-china-q'});
  expect(await screen.findByRole('tab', {name: 'Telemetry'})).toBeVisible();
  expect(screen.getByRole('heading', {name: /Qualifying/})).toBeVisible();
});

test('a tapped test alert leaves the app on Home', async () => {
  await launchByTapping({channel: 'sessions', sessionId: ''});
  expect(await screen.findByRole('button', {name: /^Home, tab/, selected: true})).toBeVisible();
});
