import {AppState} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {dotOf, layOutMap, openLive, shownSecond} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';

const openSockets = backend => backend.sockets.filter(socket => socket.open).length;
const polls = backend => backend.requests.filter(({path}) => path === '/live/packet').length;

const moveApp = state => act(() => AppState.addEventListener.mock.calls.at(-1)[1](state));

const expectInStep = feed => {
  expect(feed.second - shownSecond()).toBeLessThanOrEqual(3);
  expect(screen.queryByText('Reconnecting')).toBeNull();
};

test('after 5 s without a frame it says "Reconnecting", extrapolates nothing and recovers', async () => {
  const {feed} = await openLive({from: 100});
  feed.paused = true;
  await layOutMap();
  await feed.reach(103);
  const frozen = dotOf('NOR').transform;
  await feed.reach(104.9);
  expect(screen.queryByText('Reconnecting')).toBeNull();
  await feed.reach(105.5);
  expect(screen.getByText('Reconnecting')).toBeVisible();
  expect(shownSecond()).toBe(100);
  expect(dotOf('NOR').transform).toEqual(frozen);

  feed.paused = false;
  await feed.reach(107);
  expectInStep(feed);
  expect(dotOf('NOR').transform).not.toEqual(frozen);
});

test('an outage shorter than the TV delay is never seen, even just after Live opens', async () => {
  const {backend, feed} = await openLive({settings: {tvDelayS: 60}, from: 100});
  for (let second = 101; second < 170; second++) {
    backend.offline = second > 101 && second < 152;
    await feed.reach(second + 0.5);
    expect(shownSecond()).toBe(second - 60);
    expect(screen.queryByText('Reconnecting')).toBeNull();
  }
});

test('it polls while the socket is blocked, and stops once that works again', async () => {
  const {backend, feed} = await openLive({prepare: each => (each.socketsBlocked = true)});
  await feed.reach(70);
  expectInStep(feed);
  expect(polls(backend)).toBeGreaterThan(7);

  backend.socketsBlocked = false;
  await feed.reach(90);
  const before = polls(backend);
  await feed.reach(96);
  expectInStep(feed);
  expect([polls(backend), openSockets(backend)]).toEqual([before, 1]);
});

test('the socket is tried again at growing waits, each with its own jitter', async () => {
  const {backend} = await openLive({prepare: each => (each.offline = true)});
  await wait(120_000);
  expect(screen.getByText('Reconnecting')).toBeVisible();

  const waits = backend.sockets
    .slice(1)
    .map(({openedAt}, index) => openedAt - backend.sockets[index].openedAt);
  const shares = waits.map((ms, index) => ms / Math.min(16_000, 1000 * 2 ** index));
  expect(Math.min(...shares)).toBeGreaterThan(0.49);
  expect(Math.max(...shares)).toBeLessThan(1.01);
  expect(new Set(waits.slice(4)).size).toBeGreaterThan(3);
});

test('the socket closes in the background and on other tabs, and Live is in step on return', async () => {
  const {backend, feed} = await openLive();
  moveApp('background');
  await feed.reach(80);
  expect([openSockets(backend), polls(backend)]).toEqual([0, 0]);

  moveApp('active');
  await wait(100);
  expect(openSockets(backend)).toBe(1);
  expectInStep(feed);

  await press(/^More, tab/);
  expect(openSockets(backend)).toBe(0);
});

test.each([600_000, -600_000])("a phone's clock that is %d ms off changes nothing", async ms => {
  const {backend} = await openLive({settings: {tvDelayS: 35}, from: 100});
  jest.setSystemTime(Date.now() + ms);
  backend.clockOffsetMs = -ms;
  await wait(10_400);
  expect(shownSecond()).toBe(75);
  expect(screen.queryByText('Reconnecting')).toBeNull();
});
