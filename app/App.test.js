import {screen} from '@testing-library/react-native';
import {press, renderApp, wait} from './test/renderApp';

test('every tab carries the Demo badge while the data is simulated, and only then', async () => {
  const backend = await renderApp();
  expect(screen.queryByText('Demo')).toBeNull();

  backend.status.demo = true;
  await wait(5000);
  for (const tab of ['Live', 'Sessions', 'Quiz', 'More', 'Home']) {
    await press(new RegExp(`^${tab}, tab`));
    expect(screen.getByText('Demo')).toBeVisible();
  }
});
