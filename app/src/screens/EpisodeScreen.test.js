import {runInNewContext} from 'node:vm';
import {fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp, wait} from '../../test/renderApp';
import {addressOf} from '../services/api';

const EPISODE = {
  id: '2026-china-race',
  eventId: '2026-china',
  title: {en: 'The Charge', ja: '追い上げ'},
  videoUrl: '/media/video.mp4',
  posterUrl: '/media/poster.jpg',
  subtitleUrls: {en: '/media/en.vtt', ja: '/media/ja.vtt'},
  durationS: 52,
  publishedAt: '2026-03-16T10:00:00Z',
};

const start = ({settings, ...changes} = {}) =>
  renderApp({routes: {'/episodes': [{...EPISODE, ...changes}]}, settings});
const openEpisode = async () => {
  fireEvent.press(await screen.findByTestId('episode-card'));
  await wait(100);
};
const player = () => screen.queryByTestId('video-frame');
const page = () => player().props.source.html;
const defaultTracks = () => [...page().matchAll(/src="([^"]*)" default/g)].map(([, src]) => src);

/** Runs the script that the phone injects, on a stand-in for the page, and then breaks its video. */
const failVideo = async (currentTime = 0) => {
  const video = {currentTime, querySelector: () => ({track: {}})};
  const postMessage = data => fireEvent(player(), 'message', {nativeEvent: {data}});
  runInNewContext(player().props.injectedJavaScript, {
    document: {querySelector: () => video},
    window: {ReactNativeWebView: {postMessage}},
  });
  const shown = page();
  video.ontimeupdate();
  expect(page()).toBe(shown);
  video.onerror();
  await wait(100);
};

test('an episode opens from Home with its title, race and video', async () => {
  await start();
  await press('Play episode: The Charge, Chinese Grand Prix · 2026');
  expect(await screen.findByRole('heading', {name: 'The Charge'})).toBeVisible();
  expect(screen.getByText('Chinese Grand Prix · 2026')).toBeVisible();
  expect(screen.getByText('Length: 0:52')).toBeVisible();
  expect(page()).toContain(`src="${addressOf(EPISODE.videoUrl)}"`);
});

test.each([
  ['ja', '追い上げ', '/media/ja.vtt'],
  ['de', 'The Charge', '/media/en.vtt'],
])('in "%s" the title is %s and the subtitles are %s', async (locale, title, track) => {
  await start({settings: {locale}});
  await openEpisode();
  expect(screen.getByRole('heading', {name: title})).toBeVisible();
  expect(defaultTracks()).toEqual([addressOf(track)]);
});

test('subtitles in some other language are not switched on', async () => {
  await start({subtitleUrls: {ja: '/media/ja.vtt'}});
  await openEpisode();
  expect(screen.getByText('No subtitles in your language')).toBeVisible();
  expect(defaultTracks()).toEqual([]);
});

test('a title or language with markup in it stays text in the player’s page', async () => {
  const markup = '"></title><script>alert(1)</script>';
  await start({title: {en: markup}, subtitleUrls: {[markup]: '/media/en.vtt'}});
  await openEpisode();
  expect(page()).not.toContain('<script');
  expect(page()).toContain('aria-label="&#34;&#62;&#60;/title&#62;');
});

test('Acceptance 7: offline, an episode says so, and plays once the backend is back', async () => {
  const backend = await start();
  await screen.findByTestId('episode-card');
  backend.offline = true;
  await wait(6000);
  await openEpisode();
  expect(screen.getByText(/^Episodes need a connection/)).toBeVisible();
  expect(player()).toBeNull();

  backend.offline = false;
  await wait(3000);
  expect(player()).toBeVisible();
});

test('a video plays on through a lost connection, says so when it runs out, and goes on from there', async () => {
  const backend = await start();
  await openEpisode();
  backend.offline = true;
  await wait(6000);
  expect(player()).toBeVisible();
  await failVideo(31.5);
  expect(screen.getByText(/^Episodes need a connection/)).toBeVisible();
  backend.offline = false;
  await wait(3000);
  expect(page()).toContain(`src="${addressOf(EPISODE.videoUrl)}#t=31.5"`);
});

test('a video that fails online can be tried again', async () => {
  await start();
  await openEpisode();
  await failVideo();
  expect(screen.getByText('The video didn’t play')).toBeVisible();
  await press('Try again');
  expect(player()).toBeVisible();
});

test('an episode that the backend no longer lists says so', async () => {
  const backend = await start();
  await openEpisode();
  backend.routes['/episodes'] = [];
  backend.status.revision++;
  await wait(6000);
  expect(screen.getByText('This episode is no longer available')).toBeVisible();
});
