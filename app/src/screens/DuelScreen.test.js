import {screen, within} from '@testing-library/react-native';
import {labels, openSession, show} from '../../test/openSession';
import {makeSeason, seasonRoutes} from '../../test/season';
import {PIASTRI, QUALIFYING_LAPS, timingRoutes} from '../../test/timing';
import {colours} from '../theme';

const GREEN = {color: colours.sectors.green};

const openDuel = async ({
  id = '2026-china-q',
  type = 'Q',
  laps = QUALIFYING_LAPS,
  settings,
} = {}) => {
  const season = makeSeason();
  Object.assign(season.events[0].sessions[1], {id, type});
  await openSession(id, {routes: {...seasonRoutes(season), ...timingRoutes(id, {laps})}, settings});
  await show('Duel');
};

test('the total gap is A minus B between the best laps that count, in the chosen segment', async () => {
  await openDuel();
  expect(screen.getByTestId('total-gap')).toHaveTextContent('−0.500');
  expect(screen.getByText('Lando Norris is faster in Q3')).toBeVisible();
  const best = within(screen.getByTestId('best-laps'));
  expect(best.getByText('29.800')).toHaveStyle(GREEN);
  expect(best.getByText('29.900')).not.toHaveStyle(GREEN);
  expect(best.getByText('+0.100')).toBeVisible();
  expect(screen.getAllByTestId('lap-pair')).toHaveLength(3);
  expect(screen.getByText('1:27.300')).toHaveStyle({textDecorationLine: 'line-through'});
  expect(screen.getByText('29.000')).not.toHaveStyle(GREEN);

  await show('Q1', 'radio');
  expect(screen.getByTestId('total-gap')).toHaveTextContent('+0.150');
  expect(screen.getAllByTestId('lap-pair')).toHaveLength(1);
});

test('each picker refuses the driver on the other side', async () => {
  await openDuel();
  await show(/^Driver B/);
  await show(/Lando Norris/, 'radio');
  expect(screen.getByRole('radio', {disabled: true})).toHaveTextContent(/Norris.*Already in this/);
  await show(/Oscar Piastri/, 'radio');
  await show(/^Driver A/);
  expect(screen.getByRole('radio', {disabled: true})).toHaveTextContent(/Piastri/);
});

test('sprint qualifying opens on the favourite and team-mate, and says who set no lap', async () => {
  await openDuel({id: '2026-china-sq', type: 'SQ', settings: {favDriverId: PIASTRI}});
  expect(labels(/^Driver [AB]/)).toEqual(['Driver A, Oscar Piastri', 'Driver B, Lando Norris']);
  await show('SQ3', 'radio');
  expect(screen.getByText('Oscar Piastri set no lap time in SQ3.')).toBeVisible();
  expect(screen.queryByTestId('total-gap')).toBeNull();
  expect(screen.getAllByTestId('lap-pair')).toHaveLength(2);
});

test('best laps from different segments are named as that', async () => {
  await openDuel({settings: {favDriverId: PIASTRI}});
  expect(screen.getByText('Lando Norris in Q3 is faster than Oscar Piastri in Q1')).toBeVisible();
});

test.each([
  ['no laps', []],
  ['one driver’s laps', QUALIFYING_LAPS.filter(lap => lap.driverId === PIASTRI)],
])('a session with %s offers no duel', async (_, laps) => {
  await openSession('2026-china-q', {routes: timingRoutes('2026-china-q', {laps})});
  await show('Laps', 'tab');
  expect(screen.queryByText('Duel')).toBeNull();
});
