import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {makeFrame, timeAt, timelineRoutes} from '../../test/madeUpRace';
import {shownSecond, waitInSteps} from '../../test/onAir';
import {openSession} from '../../test/openSession';
import {press, renderApp, wait} from '../../test/renderApp';
import {finishedAt, makeSeason, seasonRoutes} from '../../test/season';
import {RACE, scrubTo, settle, stored, watch} from '../../test/watching';

const QUALIFYING = '2026-china-q';
const SPOILER_FREE = {spoilerFree: true};
const FLAGS = [{flag: 'red', from: timeAt(100), to: timeAt(1800), fromLap: 2, toLap: 3}];

const second = () => shownSecond('watch');
const moment = (at, kind, more) => ({t: timeAt(at), lap: 1, kind, numbers: [1], ...more});
const instant = at => new Date(timeAt(at)).toISOString();

const tap = async (...names) => {
  for (const name of names) {
    await press(name);
    await settle();
  }
};

/** The season, with a race that began an hour ago. */
const lately = (race = finishedAt(instant(3000)), qualifying = {}) => {
  const season = makeSeason();
  Object.assign(season.events[0].sessions[1], qualifying);
  Object.assign(season.events[0].sessions[2], {startUtc: instant(0), ...race});
  return seasonRoutes(season);
};

test('it starts at lights out, skips both ways, goes to a lap and matches the TV', async () => {
  await watch({routes: stored({startT: timeAt(10)})});
  expect(second()).toBe(7);
  await tap('Lights out');
  expect(second()).toBe(10);
  await tap('Forward 30 s', 'Forward 30 s', 'Back 15 s');
  expect(second()).toBe(55);

  await tap('Go to', 'Lap 31');
  expect(screen.getByLabelText('Lap 31 of 50')).toBeVisible();

  await tap('Match TV', 'The leader is on the line');
  await wait(7000);
  await tap('Lap 12');
  expect(second()).toBe(11 * 60 + 7);
  await tap('Back 1 s');
  expect(second()).toBe(11 * 60 + 6);
});

test('it goes to a part of qualifying', async () => {
  const routes = timelineRoutes({
    id: QUALIFYING,
    type: 'Q',
    lastSecond: () => 3000,
    frameAt: at => makeFrame(at, {lap: null, part: at < 1500 ? 1 : 2}),
    moments: [moment(1500, 'partStart', {part: 2})],
  });
  await openSession(QUALIFYING, {routes});
  await tap('Watch replay', 'Go to', 'Q2');
  expect(second()).toBe(1500);
});

test('highlights play only the weighty moments, and end on the final order', async () => {
  const moments = [moment(900, 'message', {text: 'HELLO'}), moment(1200, 'leadChange')];
  await watch({routes: stored({moments})});
  await tap('Go to', 'Highlights');
  expect(second()).toBe(1196);
  await waitInSteps(7000);
  expect(second()).toBe(1203);
  await waitInSteps(2000);
  expect(second()).toBe(3000);
  expect(screen.queryByText('Stop highlights')).toBeNull();
});

test('the place is saved and offered on Home, until the fan has watched to the end', async () => {
  await watch({routes: stored()});
  await scrubTo(1234);
  await tap('Back', /^Home, tab/);
  expect(screen.getByTestId('continue')).toHaveTextContent(/Race · Chinese Grand PrixLap 21$/);
  const {places} = JSON.parse(await AsyncStorage.getItem('watched')).values;
  expect(places[RACE].t).toBe(timeAt(1234));

  await tap(/^Continue watching/);
  expect(second()).toBe(1234);
  await scrubTo(3000);
  await tap('Back');
  expect(screen.queryByTestId('continue')).toBeNull();
});

test('a running session plays from its start and on past what was stored when it opened', async () => {
  const began = Date.now();
  const lastSecond = () => 50 + Math.floor((Date.now() - began) / 1000);
  const race = {state: 'live', resultSource: null, resultsAt: null};
  await openSession(RACE, {routes: {...lately(race), ...stored({lastSecond})}});
  await tap('Watch from the start');
  expect(second()).toBe(0);
  await tap('Forward 30 s');
  expect(screen.getByRole('button', {name: 'Follow live'})).toBeVisible();
  await wait(30_000);
  expect(second()).toBe(60);
});

test('spoiler-free shows no flag or length ahead, and the result only after the end', async () => {
  await renderApp({routes: {...lately(), ...stored({flags: FLAGS})}, settings: SPOILER_FREE});
  await tap('Watch', 'Go to', 'Lap 11', 'Back 15 s');
  expect(screen.queryByTestId('mark-red')).toBeNull();
  expect(screen.getByTestId('slider').props.maximumValue).toBe(602);
  await tap('Back');
  expect(screen.queryByText('1:30:00.000')).toBeNull();

  await tap('Watch', 'Go to', 'Lap 50', 'Forward 30 s', 'Forward 30 s', 'Back');
  await settle();
  expect(screen.getByText('1:30:00.000')).toBeVisible();
});

test('a race whose qualifying is hidden asks before it shows the grid', async () => {
  const qualifying = {startUtc: instant(-86_400), resultsAt: instant(-82_800)};
  await openSession(RACE, {
    routes: {...lately(undefined, qualifying), ...stored()},
    settings: SPOILER_FREE,
  });
  await tap('Watch');
  expect(screen.getByText('The grid gives away qualifying')).toBeVisible();
  expect(screen.queryByTestId('row-NOR')).toBeNull();
  await tap('Show the grid');
  expect(screen.getByTestId('row-NOR')).toBeVisible();
});
