import {screen} from '@testing-library/react-native';
import {lapLogOf} from '../../../core/lapLog';
import * as pitWall from '../../../core/pitWall';
import {LAP_S, makeFrame, timeAt} from '../../test/madeUpRace';
import {cellsOf, openLive, rowOf} from '../../test/onAir';
import {press} from '../../test/renderApp';

const NOW_S = 20 * LAP_S + 30;
const INTERVALS = [5000, 9000, 12_000];

/** Twenty laps of the four cars, which end at those intervals. Leclerc has gained 0.8 s on each. */
const lapLog = lapLogOf(
  makeFrame(0, {intervals: INTERVALS}).cars.map(({number, gapToLeaderMs}, index) => ({
    number,
    laps: Array.from({length: 20}, (_, at) => ({
      lap: at + 1,
      endedAt: timeAt((at + 1) * LAP_S) + gapToLeaderMs + (index === 1 ? (19 - at) * 800 : 0),
    })),
  })),
  timeAt(0),
  Infinity,
);
const openRace = ({from = NOW_S, changes = () => ({}), ...more} = {}) =>
  openLive({
    from,
    lapLog,
    frameAt: second => makeFrame(second, {intervals: INTERVALS, ...changes(second)}),
    ...more,
  });
const forecast = () => screen.getByTestId('forecast');

afterEach(() => jest.restoreAllMocks());

test('the card says where a car would rejoin, and a VSC makes the stop cheaper', async () => {
  const {feed} = await openRace({
    changes: second => ({flag: second > NOW_S + 5 ? 'vsc' : 'green'}),
  });
  await press(/^P1, Lando Norris/);
  expect(forecast()).toHaveTextContent(/If he stops now≈ P35\.\d s behind \w+6\.\d s ahead of/);
  expect(forecast()).toHaveTextContent(/Costs about 20 s/);
  await feed.reach(NOW_S + 10);
  expect(forecast()).toHaveTextContent(/≈ P2.*Costs about 13 s/);
  expect(forecast()).not.toHaveTextContent(/a lap/);
});

test('a closing car is marked and listed, and its card names the lap', async () => {
  await openRace();
  expect(rowOf('LEC')).toMatch(/closing on the car ahead/);
  expect(rowOf('NOR')).not.toMatch(/closing/);
  await press(/^Forecast, .*P1, Lando Norris, Charles Leclerc/);
  expect(forecast()).toHaveTextContent(/LEC gains 0\.7 s a lap on NORWithin 1 s by about lap 27/);
});

test('the tower gives gaps to any car, which can then be compared with any other', async () => {
  await openRace();
  await press(/^P2, Charles Leclerc/);
  await press('Gaps to LEC', 'checkbox');
  expect(cellsOf('NOR')).toHaveTextContent(/−5\.0/);
  await press(/^P4, /);
  expect(screen.getByRole('button', {name: /^P4, .*\+21\.0/})).toBeVisible();
  expect(forecast()).toHaveTextContent(/loses 0\.7 s a lap to LEC/);
  await press(/To LEC/);
  expect(screen.getByRole('button', {name: /^P4, .*\+12\.0/})).toBeVisible();
});

test('nothing is forecast on lap 1, though later laps are already in the timeline', async () => {
  await openRace({from: 30});
  await press(/^P1, Lando Norris/);
  expect(screen.queryByTestId('forecast')).toBeNull();
  expect(rowOf('LEC')).not.toMatch(/closing/);
});

test('the field is not forecast again for each frame', async () => {
  const {feed} = await openRace();
  const made = jest.spyOn(pitWall, 'forecastField');
  await feed.reach(NOW_S + 20);
  expect(made.mock.calls.length).toBeLessThanOrEqual(1);
});
