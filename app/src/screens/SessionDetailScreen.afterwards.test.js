import {act, fireEvent, screen} from '@testing-library/react-native';
import {isColour, piecesOf} from '../../test/drawn';
import {labels, openSession, show} from '../../test/openSession';
import {renderApp} from '../../test/renderApp';
import {makeResults, makeSeason, seasonRoutes, TEAMS} from '../../test/season';
import {LECLERC, makeLaps, NORRIS, timingRoutes} from '../../test/timing';
import {LapOutline} from '../components/detail/telemetry/LapOutline';

const RACE = '2026-china-race';
const EVEN = [30_000, 30_000, 30_000];

test('a race shows its penalties with the places that they changed, and its grid', async () => {
  const changes = [
    {gridPosition: 3, qualifyingPosition: 1, gridPenalty: 3, positionWithoutPenalties: 2},
    {gridPosition: 1, qualifyingPosition: 2, timePenaltyMs: 5000, positionWithoutPenalties: 1},
    {gridPosition: null, pitLaneStart: true, positionWithoutPenalties: 3},
    {gridPosition: 2, qualifyingPosition: 2, positionWithoutPenalties: 4},
  ];
  const results = makeResults(RACE).map((row, index) => ({...row, ...changes[index]}));
  await openSession(RACE, {routes: {[`/sessions/${RACE}/results`]: results}});
  expect(labels(/penalt/)).toEqual([
    'P1, Lando Norris, McLaren, 1:30:00.000, P2 before penalties, 25 points, up 2 places',
    'P2, Charles Leclerc, Ferrari, +0.500, 5 s penalty, P1 before penalties, 18 points, down 1 place',
  ]);
  await show('Starting grid', 'radio');
  expect(labels(/McLaren|Ferrari/)).toEqual([
    'P1, Charles Leclerc, Ferrari, Qualified P2',
    'P2, Lewis Hamilton, Ferrari',
    'P3, Lando Norris, McLaren, Qualified P1, 3-place grid penalty',
    'From the pit lane, Oscar Piastri, McLaren',
  ]);
});

test('a stop’s stationary time stands beside its time in the lane, and has its own ranking', async () => {
  const stops = [
    {driverId: NORRIS, lap: 20, durationMs: 23_400, stationaryMs: 2100},
    {driverId: LECLERC, lap: 22, durationMs: 22_100, stationaryMs: 2600},
    {driverId: LECLERC, lap: 40, durationMs: 22_000, stationaryMs: null},
  ];
  await openSession(RACE, {routes: timingRoutes(RACE, {stops})});
  await show('Pits', 'tab');
  expect(screen.getByText('Lap 20 · 23.400 · 2.1 s stationary')).toBeVisible();
  await show('Stationary', 'radio');
  expect(labels(/^P\d, /)).toEqual([
    'P1, Lando Norris, McLaren, 2.1, Pit lane 23.400, Lap 20',
    'P2, Charles Leclerc, Ferrari, 2.6, Pit lane 22.100, Lap 22',
  ]);
});

const lapsWith = changes =>
  makeLaps(RACE, [
    [
      NORRIS,
      2,
      [29_000, 30_500, 30_400],
      {speedsKph: {i1: 290, i2: 250, fl: 280, st: 320}, ...changes},
    ],
    [
      NORRIS,
      3,
      [31_000, 31_000, 31_000],
      {speedsKph: {i1: 295, i2: null, fl: 270, st: 318}, ...changes},
    ],
    [LECLERC, 2, EVEN, {speedsKph: {i1: 291, i2: 255, fl: null, st: 330}, ...changes}],
  ]);

test('without car data, Telemetry still ranks the speed traps', async () => {
  await openSession(RACE, {routes: timingRoutes(RACE, {laps: lapsWith({hasTelemetry: false})})});
  await show('Telemetry', 'tab');
  expect(screen.getByText(/were not recorded/)).toBeVisible();
  expect(labels(/^P\d, .*Trap/)).toEqual([
    'P1, Charles Leclerc, Ferrari, Trap 330 km/h, S1 291, S2 255, fastest',
    'P2, Lando Norris, McLaren, Trap 320 km/h, S1 295, fastest, S2 250, Finish 280, fastest',
  ]);
});

test('two laps colour the outline where each is faster, and show their speed traps', async () => {
  await openSession(RACE, {routes: timingRoutes(RACE, {laps: lapsWith()})});
  await show('Telemetry', 'tab');
  await show(/^Compare with/);
  await show(/Charles Leclerc/, 'radio');
  expect(labels(/^(NOR|LEC), S1/)).toEqual([
    'NOR, S1 290, S2 250, Finish 280, Trap 320',
    'LEC, S1 291, S2 255, Finish –, Trap 330',
  ]);
  expect(screen.getByText(/^NOR: 3\d% of the lap/)).toBeVisible();

  // The test circuit is a circle that is driven anticlockwise from three o'clock.
  const layout = {width: 200, height: 200};
  const [box] = screen.UNSAFE_getByType(LapOutline).findAll(node => node.props.onLayout);
  act(() => box.props.onLayout({nativeEvent: {layout}}));
  const painted = screen
    .getAllByTestId('faster-stretches', {hidden: true})
    .find(path => isColour(path, TEAMS[0].colour));
  const degreesOf = ([x, y]) => (Math.atan2(100 - y, x - 100) * 180) / Math.PI;
  const [stretch, ...others] = piecesOf(painted.props.d);
  expect(others).toEqual([]);
  expect(degreesOf(stretch[0])).toBeCloseTo(0);
  expect(degreesOf(stretch.at(-1)) / 360).toBeCloseTo(0.33, 1);
});

test('a session to come gives its circuit’s length, laps and turns', async () => {
  const season = makeSeason();
  Object.assign(season.events[1], {lengthM: 5807, laps: 53, turns: 18});
  await renderApp({routes: seasonRoutes(season)});
  await show(/^Sessions, tab/);
  fireEvent.press(screen.getByTestId('2026-japan-q'));
  for (const text of ['5.807 km', '53', '18']) expect(await screen.findByText(text)).toBeVisible();
});
