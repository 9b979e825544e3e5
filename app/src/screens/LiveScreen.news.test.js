import {act, screen} from '@testing-library/react-native';
import {timeAt} from '../../test/madeUpRace';
import {openLive, shownSecond, waitInSteps} from '../../test/onAir';
import {store} from '../store';

const said = (second, text) => ({t: timeAt(second), lap: 1, category: 'Other', flag: null, text});
const texts = () => store.getState().live.live.timeline.messages.map(({text}) => text);
const timelineRequests = ({requests}) =>
  requests.filter(({path}) => /^\/timelines\/[^/]+$/.test(path));

/** From now on the backend's timeline has these messages, at this revision. */
const revise = ({backend, feed}, revision, messages) => {
  const path = `/timelines/${feed.id}`;
  const before = backend.routes[path];
  backend.routes[path] = () => ({...before(), revision, messages});
  feed.head = {revision};
};

test('a new message comes with a packet, and the timeline is not fetched again', async () => {
  const {backend, feed} = await openLive({from: 100, messages: [said(10, 'FIRST')]});
  const news = {since: 1, revision: 5, messages: {keep: 1, add: [said(100, 'SECOND')]}};
  feed.head = {revision: 5, news: [news]};
  await feed.reach(110);
  expect(texts()).toEqual(['FIRST', 'SECOND']);
  expect(timelineRequests(backend)).toHaveLength(1);
});

test('a phone that missed some news fetches the timeline, once', async () => {
  const live = await openLive({from: 100, messages: [said(10, 'FIRST')]});
  revise(live, 9, [said(10, 'FIRST'), said(99, 'MISSED'), said(100, 'THIRD')]);
  live.feed.head.news = [{since: 5, revision: 9, messages: {keep: 2, add: [said(100, 'THIRD')]}}];
  await live.feed.reach(110);
  expect(texts()).toEqual(['FIRST', 'MISSED', 'THIRD']);
  expect(timelineRequests(live.backend)).toHaveLength(2);
});

test('a timeline that begins again under its id loses the old messages', async () => {
  const live = await openLive({from: 100, messages: [said(10, 'OLD RACE')]});
  revise(live, 40, []);
  await live.feed.reach(110);
  expect(texts()).toEqual([]);
});

test('a packet in a later format says "Update the app", and a sign-in page does not', async () => {
  const {backend, feed} = await openLive({from: 100});
  const send = async bytes => {
    backend.routes['/live/packet'] = () => bytes;
    act(() => backend.sockets.forEach(socket => socket.deliver(bytes)));
    await waitInSteps(2000);
  };
  feed.paused = true;
  await send(Buffer.from('<html>Sign in</html>'));
  expect(screen.queryByText('Update the app')).toBeNull();
  await send(Uint8Array.of(0xf1, 3, 0));
  expect(screen.getByText('Update the app')).toBeVisible();
  expect(screen.queryByTestId('row-NOR')).toBeNull();

  feed.paused = false;
  await feed.reach(115);
  expect(screen.queryByText('Update the app')).toBeNull();
  expect(shownSecond()).toBeGreaterThan(110);
});
