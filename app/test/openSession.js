import {fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp, wait} from './renderApp';

/** Starts the app and opens a session of the test season's first weekend, as a fan would. */
export const openSession = async (sessionId, options) => {
  const backend = await renderApp(options);
  await press(/^Sessions, tab/);
  await wait(100);
  if (!screen.queryByTestId(sessionId)) await press(/^Round 1/);
  fireEvent.press(screen.getByTestId(sessionId));
  await wait(100);
  return backend;
};

/** Presses a control and waits for what it loads. */
export const show = async (name, role) => {
  await press(name, role);
  await wait(100);
  await wait(100);
};

/** What a screen reader says for each row whose label matches. */
export const labels = pattern =>
  screen
    .queryAllByLabelText(pattern)
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
