import {screen} from '@testing-library/react-native';
import {makeFrame, timeAt} from '../../test/madeUpRace';
import {shownSecond, waitInSteps} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';
import {scrubTo, stored, watch} from '../../test/watching';

const second = () => shownSecond('watch');

test('it plays, jumps, runs at 16x, and stops at the end ready to start over', async () => {
  const flags = [{flag: 'sc', from: timeAt(1500), to: timeAt(1800), fromLap: 26, toLap: 31}];
  await watch({routes: stored({flags})});
  expect(screen.getByTestId('mark-sc')).toHaveStyle({left: '50%', width: '10%'});
  await wait(3200);
  expect(second()).toBe(3);

  await scrubTo(2900);
  expect(screen.getByLabelText('Lap 49 of 50')).toBeVisible();
  await press(/^Playback speed/);
  await press('16×');
  await wait(2000);
  expect(second()).toBe(2932);

  await wait(10_000);
  expect(second()).toBe(3000);
  await press('Play');
  await wait(50);
  expect(second()).toBe(0);
  expect(screen.queryByText('Reconnecting')).toBeNull();
});

test('it passes over a hole in the recording', async () => {
  await watch({routes: stored({frameAt: at => (at < 3 || at >= 200) && makeFrame(at)})});
  await waitInSteps(8000);
  expect(second()).toBeGreaterThan(200);
  expect(screen.queryByText('Reconnecting')).toBeNull();
});

test('it waits where the connection was lost, and goes on from there', async () => {
  const backend = await watch({routes: stored()});
  backend.offline = true;
  await wait(60_000);
  expect(screen.getByText('Reconnecting')).toBeVisible();
  const lostAt = second();
  backend.offline = false;
  await wait(4000);
  expect(second() - lostAt).toBeGreaterThan(0);
  expect(second() - lostAt).toBeLessThan(5);
});

test('a session that has only just ended stops where the TV has got to', async () => {
  await watch({routes: stored({lastSecond: () => 3590}), settings: {tvDelayS: 40}});
  await scrubTo(3590);
  expect(second()).toBe(3560);
});

test('a session with no frames says so', async () => {
  await watch({});
  expect(screen.getByText('Nothing to watch yet')).toBeVisible();
});

test('offline it says so, and can be tried again', async () => {
  const backend = await watch({routes: stored(), offline: true});
  expect(await screen.findByText('You’re offline')).toBeVisible();
  backend.offline = false;
  await press('Try again');
  expect(await screen.findByLabelText('Lap 1 of 50')).toBeVisible();
});
