import {act, fireEvent, screen} from '@testing-library/react-native';
import {labels, openSession, show} from '../../test/openSession';
import {wait} from '../../test/renderApp';
import {makeResults} from '../../test/season';
import {LECLERC, makeLaps, NORRIS, QUALIFYING_LAPS, timingRoutes} from '../../test/timing';
import {SessionDetailScreen} from './SessionDetailScreen';

const RACE = '2026-china-race';
const QUALIFYING = '2026-china-q';

const openQualifying = settings =>
  openSession(QUALIFYING, {routes: timingRoutes(QUALIFYING, {laps: QUALIFYING_LAPS}), settings});

test('a race shows time, gap, laps down, points, reasons, places gained and the fastest lap', async () => {
  const changes = [
    {gridPosition: 3},
    {gridPosition: 1, fastestLap: true, bestLapMs: 91_234},
    {lapsDown: 2, gapMs: null, time: null},
    {position: null, status: 'DNF', reason: '$t(tabs.home) {{x}}', laps: 12, points: 0},
  ];
  const results = makeResults(RACE).map((row, i) => ({...row, provisional: true, ...changes[i]}));
  await openSession(RACE, {
    routes: {[`/sessions/${RACE}/results`]: results},
    settings: {favDriverId: LECLERC},
  });
  expect(labels(/McLaren|Ferrari/)).toEqual([
    'P1, Lando Norris, McLaren, 1:30:00.000, 25 points, up 2 places',
    'P2, Charles Leclerc, Ferrari, +0.500, 18 points, Fastest lap 1:31.234, down 1 place, Favourite',
    'P3, Oscar Piastri, McLaren, +2 laps, 15 points',
    'Lewis Hamilton, Ferrari, Did not finish, $t(tabs.home) {{x}}, 12 laps',
  ]);
  expect(screen.getByText(/^Provisional/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Duel'})).toBeNull();
});

test('practice shows best lap, gap and laps', async () => {
  await openSession('2026-china-fp1');
  expect(labels(/^P2, /)).toEqual(['P2, Charles Leclerc, Ferrari, 1:30.500, +0.500, 56 laps']);
});

test('a swipe selects the next tab', async () => {
  await openQualifying();
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {nativeEvent: {position: 1}});
  await wait(100);
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Laps');
  expect(screen.getByText('Lap times')).toBeVisible();
});

test("Laps leads with the favourite, and strikes a driver's deleted lap through", async () => {
  await openQualifying({favDriverId: LECLERC});
  await show('Laps', 'tab');
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('LEC');
  await show('Driver, Charles Leclerc');
  await show(/Lando Norris/, 'radio');
  expect(screen.getByText('1:27.300', {hidden: true})).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(labels(/Best lap/)).toEqual([
    'Lap 3, 1:30.000, Best lap, Q3, S1 29.900, S2 30.000, S3 30.100',
  ]);
});

test('Sectors marks the overall bests, adds up ideal laps, and counts no deleted lap', async () => {
  await openQualifying();
  await show('Sectors', 'tab');
  expect(labels(/^P[12], /)).toEqual([
    'P1, Lando Norris, McLaren, Best lap 1:30.000, S1 29.900, S2 30.000, fastest, S3 30.100, fastest, Ideal lap 1:30.000',
    'P2, Charles Leclerc, Ferrari, Best lap 1:30.500, 0.100 off ideal, S1 29.800, fastest, S2 30.250, S3 30.350, Ideal lap 1:30.400',
  ]);
  expect(screen.getByText('1:29.900')).toBeVisible();
});

test("Pits gives each driver's stints and stops, and ranks the stops", async () => {
  const stops = [
    {driverId: NORRIS, lap: 20, durationMs: 23_400},
    {driverId: LECLERC, lap: 22, durationMs: 22_100},
  ];
  const stints = [
    {driverId: NORRIS, compound: 'medium', fromLap: 1, toLap: 20},
    {driverId: NORRIS, compound: null, fromLap: 21, toLap: 56},
  ];
  await openSession(RACE, {routes: timingRoutes(RACE, {stops, stints})});
  await show('Pits', 'tab');
  expect(labels(/^P1, /)).toEqual([
    'P1, Lando Norris, McLaren, Medium, laps 1 to 20, Unknown tyre, laps 21 to 56, Lap 20 · 23.400',
  ]);
  await show('Quickest first');
  expect(labels(/^P\d, /)).toEqual([
    'P1, Charles Leclerc, Ferrari, 22.100, Lap 22',
    'P2, Lando Norris, McLaren, 23.400, Lap 20',
  ]);
});

test('Telemetry opens on the best lap, and a second lap adds a delta that ends at the official gap', async () => {
  await openQualifying();
  await show('Telemetry', 'tab');
  expect(labels(/^(Driver,|Lap, Lap)/)).toEqual(['Driver, Lando Norris', 'Lap, Lap 3']);
  expect(labels(/along the lap$/)).toHaveLength(4);

  await show(/^Compare with/);
  await show(/Charles Leclerc/, 'radio');
  expect(screen.getByText('Top 323 / 322 km/h')).toBeVisible();
  expect(screen.getByLabelText(/NOR minus LEC .* ending at −0\.500$/)).toBeVisible();

  await show(/^Compare with/);
  await show(/Lando Norris/, 'radio');
  expect(screen.getByLabelText(/NOR 3 minus NOR 1 .* ending at −1\.200$/)).toBeVisible();

  await show(/^Compare with/);
  await show('Nobody', 'radio');
  expect(screen.queryByLabelText(/minus/)).toBeNull();
});

test('Telemetry never compares a lap with itself', async () => {
  await openQualifying();
  await show('Telemetry', 'tab');
  await show(/^Compare with/);
  await show(/Lando Norris/, 'radio');
  await show(/^Lap to compare/);
  expect(screen.getByRole('radio', {disabled: true})).toHaveTextContent(/Lap 3.*Already shown/);
  await show(/^Lap 1/, 'radio');

  await show('Laps', 'tab');
  await show(/^Lap 1, /);
  expect(labels(/^Lap(| to compare), Lap/)).toEqual(['Lap, Lap 1', 'Lap to compare, Lap 3']);
});

test('a first lap that was worked out is marked as that', async () => {
  const first = {position: 1, timeMs: 95_432, timeEstimated: true};
  const laps = makeLaps(RACE, [[NORRIS, 1, [null, 30_000, 30_000], first]]);
  await openSession(RACE, {routes: timingRoutes(RACE, {laps})});
  await show('Laps', 'tab');
  expect(labels(/^Lap 1/)).toEqual(['Lap 1, ≈1:35.4, P1, S2 30.000, S3 30.000']);
  expect(screen.getByText(/worked out from the start signal/)).toBeVisible();
});

test('the route can name the tab to open, and a driver to lead Laps with', async () => {
  await openQualifying();
  const {navigation} = screen.UNSAFE_getByType(SessionDetailScreen).props;
  const open = async params => {
    act(() => navigation.navigate('SessionDetail', {sessionId: QUALIFYING, ...params}));
    await wait(100);
    return screen.getByRole('tab', {selected: true});
  };
  expect(await open({tab: 'pits'})).toHaveTextContent('Pits');
  expect(await open({tab: 'laps', driverId: LECLERC})).toHaveTextContent('Laps');
  expect(await screen.findByLabelText('Driver, Charles Leclerc')).toBeVisible();
});

test("a row of Sectors opens that driver's best lap on Telemetry", async () => {
  await openQualifying();
  await show('Sectors', 'tab');
  await show(/^P2, Charles Leclerc/);
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Telemetry');
  expect(labels(/^(Driver,|Lap, Lap)/)).toEqual(['Driver, Charles Leclerc', 'Lap, Lap 2']);
});

test('Telemetry says when a line breaks for a lost signal', async () => {
  const backend = await openQualifying();
  backend.routes[`/sessions/${QUALIFYING}/telemetry/${LECLERC}/2`].splice(40, 30);
  await show('Telemetry', 'tab');
  expect(screen.queryByText(/signal was lost/)).toBeNull();
  await show('Driver, Lando Norris');
  await show(/Charles Leclerc/, 'radio');
  expect(screen.getByText(/signal was lost/)).toBeVisible();
});
