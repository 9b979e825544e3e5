import {processColor, StyleSheet} from 'react-native';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {makeFrame, timeAt} from '../../test/madeUpRace';
import {goOnAir, layOutMap, openLive, shownSecond} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';
import {finishedAt, NOW} from '../../test/season';
import {store} from '../store';
import {colours} from '../theme';

test('with a delay of 35 s, a safety car at 100 shows everywhere at 135', async () => {
  const text = 'SAFETY CAR DEPLOYED';
  const {feed} = await openLive({
    settings: {tvDelayS: 35},
    from: 130,
    frameAt: second => makeFrame(second, {flag: second < 100 ? 'green' : 'sc'}),
    messages: [{t: timeAt(100), lap: 2, category: 'SafetyCar', flag: null, text}],
    moments: [{t: timeAt(100), lap: 2, kind: 'flag', flag: 'sc', numbers: []}],
  });
  await layOutMap();
  const showsIt = () => ({
    banner: within(screen.getByTestId('flag')).queryByText('Safety car') !== null,
    map: screen.getByTestId('track').props.stroke.payload === processColor(colours.flags.sc),
    tower:
      StyleSheet.flatten(screen.getByTestId('tower-header').props.style).borderColor ===
      colours.flags.sc,
    messages: screen.queryByLabelText(/^Moments, Safety car/) !== null,
  });

  await feed.reach(134.9);
  expect(screen.getByText('Green flag')).toBeVisible();
  expect(showsIt()).toEqual({banner: false, map: false, tower: false, messages: false});
  await feed.reach(135.01);
  expect(showsIt()).toEqual({banner: true, map: true, tower: true, messages: true});

  await press(/^Moments/);
  await press('Race control');
  expect(screen.getByText(text)).toBeVisible();
});

test('with a delay of 40 s, Live runs and Home has no result until 40 s after the end', async () => {
  const endRace = backend => {
    const race = backend.routes['/seasons/2026'].events[0].sessions.at(-1);
    Object.assign(race, finishedAt(new Date(NOW + 5000).toISOString()));
    backend.status.revision++;
  };
  const {feed} = await openLive({settings: {tvDelayS: 40}, from: 95, to: 100, prepare: endRace});
  const winningTime = () => screen.queryByText('1:30:00.000');

  await feed.reach(137);
  await press(/^Home, tab/);
  expect(winningTime()).toBeNull();
  await press(/^Live, tab/);
  await feed.reach(139.5);
  expect(shownSecond()).toBe(99);
  expect(screen.getByLabelText('Lap 2 of 50')).toBeVisible();

  await feed.reach(141.5);
  expect(screen.getByText('No session running')).toBeVisible();
  await press(/^Home, tab/);
  await wait(100);
  expect(winningTime()).toBeVisible();
});

test('a session that follows at once waits until the TV has finished the one before', async () => {
  const {backend, feed} = await openLive({settings: {tvDelayS: 20}, from: 98, to: 100});
  await feed.reach(110);
  goOnAir(backend, {type: 'FP1', from: 0});
  await feed.reach(119.5);
  expect(screen.getByText('Race · Chinese Grand Prix')).toBeVisible();
  await feed.reach(122);
  expect(screen.getByText('Your TV hasn’t reached the start yet')).toBeVisible();
  await feed.reach(131);
  expect(screen.getByText('Practice 1 · Chinese Grand Prix')).toBeVisible();
});

test('a new delay applies at once from stored frames, and is kept in the settings', async () => {
  await openLive({from: 300});
  await press(/^TV delay/);
  fireEvent(screen.getByTestId('slider'), 'slidingComplete', 180);
  await wait(50);
  expect(shownSecond()).toBe(120);
  expect(screen.getByLabelText('One second more')).toBeDisabled();
  await press('One second less');
  expect(shownSecond()).toBe(121);
  expect(store.getState().settings.tvDelayS).toBe(179);
});

test('a tap as the leader crosses the line asks which lap it was, and only then sets the delay', async () => {
  const {feed} = await openLive({from: 320});
  await press(/^TV delay/);
  await feed.reach(324.6);
  await press('The leader is on the line');
  await wait(100);
  expect(screen.getByRole('radio', {name: 'Lap 6'})).not.toBeChecked();
  expect(store.getState().settings.tvDelayS).toBe(0);
  await press('Lap 6');
  expect(store.getState().settings.tvDelayS).toBe(25);
  await press('Lap 5');
  expect(store.getState().settings.tvDelayS).toBe(85);
});

test('pause holds the frame, rewind goes back, and "Back to live" catches up', async () => {
  const {feed} = await openLive({settings: {tvDelayS: 10}, from: 100});
  await press('Pause');
  await feed.reach(110);
  expect(shownSecond()).toBe(90);
  expect(screen.queryByText('Reconnecting')).toBeNull();

  await press('Back 15 s');
  await press('Play');
  await feed.reach(113.5);
  expect(shownSecond()).toBe(78);

  await press('Back to live');
  expect(shownSecond()).toBe(103);
  expect(screen.queryByText('Back to live')).toBeNull();
});
