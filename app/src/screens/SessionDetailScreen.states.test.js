import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {reply} from '../../test/fakeBackend';
import {labels, openSession, show} from '../../test/openSession';
import {wait} from '../../test/renderApp';
import {DRIVERS, finishedAt, makeResults, makeSeason, NOW, seasonRoutes} from '../../test/season';
import {makeLaps, NORRIS, timingRoutes} from '../../test/timing';
import {DAY_MS, HOUR_MS} from '../constants/time';

const RACE = '2026-china-race';
const RESULTS = `/sessions/${RACE}/results`;
const NO_RESULT = {resultSource: null, resultsAt: null};
const SECTORS = [30_000, 30_000, 30_000];

const instant = offsetMs => new Date(NOW + offsetMs).toISOString();
const never = () => new Promise(() => {});

const openRace = (changes, timing, settings) => {
  const season = makeSeason();
  Object.assign(season.events[0].sessions[2], changes);
  const routes = {...seasonRoutes(season), ...timingRoutes(RACE, timing)};
  return openSession(RACE, {routes, settings});
};

test('shows a spinner until the first answer', async () => {
  await openSession(RACE, {routes: {[RESULTS]: never}});
  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test.each([
  ['an error', () => reply(500)],
  ['an answer of the wrong shape', [{position: 'first'}]],
])('%s with nothing saved offers a retry', async (_, answer) => {
  const backend = await openSession(RACE, {routes: {[RESULTS]: answer}});
  await wait(2000);
  expect(screen.getByText('That didn’t load')).toBeVisible();
  backend.routes[RESULTS] = makeResults(RACE);
  await show('Try again');
  expect(labels(/^P\d, /)).toHaveLength(4);
});

test('offline, saved results show with their age, and a tab never opened says so', async () => {
  const backend = await openRace();
  backend.offline = true;
  jest.setSystemTime(NOW + 3 * DAY_MS + HOUR_MS);
  await wait(6000);
  expect(screen.getByText('Offline · saved 3 days ago')).toBeVisible();
  expect(labels(/^P\d, /)).toHaveLength(4);

  await show('Pits', 'tab');
  await wait(2000);
  expect(screen.getByText('You’re offline')).toBeVisible();
  backend.offline = false;
  await wait(3000);
  expect(screen.getByText('No pit stops')).toBeVisible();
});

test('a slow refresh leaves the saved copy on screen, with its age', async () => {
  const backend = await openRace();
  backend.routes[RESULTS] = never;
  backend.status.revision++;
  await wait(5000);
  await wait(2500);
  expect(screen.getByText('Saved copy from moments ago')).toBeVisible();
  expect(labels(/^P\d, /)).toHaveLength(4);
});

test('a corrected classification replaces the one on screen', async () => {
  const backend = await openRace();
  backend.routes[RESULTS] = makeResults(RACE, DRIVERS.toReversed());
  backend.status.revision++;
  await wait(6000);
  expect(labels(/^P1, /)).toEqual(['P1, Lewis Hamilton, Ferrari, 1:30:00.000, 25 points']);
});

test('a session that was not recorded says so on each tab, and offers no replay', async () => {
  await openRace({...NO_RESULT, recorded: false});
  expect(screen.getByText('Results not in yet')).toBeVisible();
  expect(screen.queryByText('Watch replay')).toBeNull();
  const titles = {
    Laps: 'No lap data',
    Sectors: 'No lap data',
    Pits: 'No pit stops',
    Telemetry: 'No car data',
  };
  for (const [tab, title] of Object.entries(titles)) {
    await show(tab, 'tab');
    expect(screen.getByText(title)).toBeVisible();
  }
});

test('a session to come counts down, then leads to Live', async () => {
  await openRace({...NO_RESULT, state: 'scheduled', recorded: false, startUtc: instant(10_000)});
  expect(screen.getByRole('timer')).toHaveTextContent(/Minutes00Seconds10/);
  expect(screen.getByText('Not started yet')).toBeVisible();
  await wait(11_000);
  expect(screen.getByRole('button', {name: 'Follow live'})).toBeVisible();
});

test('a running session gains laps by itself, and its unfinished laps are not saved', async () => {
  const laps = makeLaps(RACE, [[NORRIS, 1, SECTORS, {position: 1}]]);
  await openRace({...NO_RESULT, state: 'live', startUtc: instant(-HOUR_MS)}, {laps});
  await show('Laps', 'tab');
  laps.push({...laps[0], lap: 2});
  await wait(5000);
  expect(labels(/^Lap \d/)).toHaveLength(2);
  expect(await AsyncStorage.getItem('cache/timing')).toBeNull();
});

test('with a TV delay of 40 s, no tab shows a lap, a stop or the result before the TV', async () => {
  const timing = {
    laps: makeLaps(RACE, [
      [NORRIS, 1, SECTORS, {position: 2, endedAt: NOW - 130_000}],
      [NORRIS, 2, SECTORS, {position: 2, endedAt: NOW - 45_000}],
      [NORRIS, 3, SECTORS, {position: 1, endedAt: NOW - 10_000}],
    ]),
    stops: [{driverId: NORRIS, lap: 2, durationMs: 20_000}],
    stints: [
      {driverId: NORRIS, compound: 'hard', fromLap: 1, toLap: 2},
      {driverId: NORRIS, compound: 'soft', fromLap: 3, toLap: 3},
    ],
  };
  await openRace({...finishedAt(instant(0)), startUtc: instant(-HOUR_MS)}, timing, {tvDelayS: 40});
  expect(screen.getByText('Held back by your TV delay of 40 s')).toBeVisible();
  expect(screen.queryByText('Watch replay')).toBeNull();
  await show('Pits', 'tab');
  expect(labels(/Norris/)).toEqual(['Lando Norris, McLaren, Hard, laps 1 to 2']);
  await wait(16_000);
  expect(screen.getByText('Lap 2 · 20.000')).toBeVisible();

  await show('Laps', 'tab');
  expect(labels(/^Lap \d/)).toHaveLength(2);
  await wait(15_000);
  expect(labels(/^Lap \d/)).toHaveLength(3);

  await show('Results', 'tab');
  await wait(NOW + 39_000 - Date.now());
  expect(screen.getByText('Result held back')).toBeVisible();
  await wait(2000);
  expect(labels(/^P\d, /)).toHaveLength(4);
  expect(screen.getByText('Watch replay')).toBeVisible();
});
