import {screen} from '@testing-library/react-native';
import {computeStandings} from '../../../core/standings';
import {labels, show} from '../../test/openSession';
import {renderApp, wait} from '../../test/renderApp';
import {DRIVERS, finishedAt, makeResults, makeSeason, NOW, seasonRoutes} from '../../test/season';

const STANDINGS = '/seasons/2026/standings';
const [norris, leclerc, piastri, hamilton] = DRIVERS;

const roundOf = (eventId, order) => ({
  eventId,
  sessions: [{type: 'Race', results: makeResults(`${eventId}-race`, order)}],
});
const CHINA = roundOf('2026-china', DRIVERS);
const JAPAN = roundOf('2026-japan', [leclerc, hamilton, piastri, norris]);
const after = (...rounds) => computeStandings(2026, rounds);

const openStandings = async ({routes, settings} = {}) => {
  const season = makeSeason();
  Object.assign(season.events[1].sessions[2], finishedAt(new Date(NOW).toISOString()));
  const backend = await renderApp({
    routes: {
      ...seasonRoutes(season),
      [STANDINGS]: after(CHINA, JAPAN),
      [`${STANDINGS}?after=2026-china`]: after(CHINA),
      [`${STANDINGS}?without=2026-japan-race`]: after(CHINA),
      ...routes,
    },
    settings,
  });
  await show(/^Sessions, tab/);
  await show('Standings');
  return backend;
};

test('both tables give points, wins, gap and change, and mark the favourites', async () => {
  await openStandings({settings: {favDriverId: norris.id, favTeamId: 'ferrari'}});
  expect(labels(/^P[12], /)).toEqual([
    'P1, Charles Leclerc, Ferrari, 43 points, 1 win, up 1 place',
    'P2, Lando Norris, McLaren, 37 points, 1 win, 6 points behind the leader, down 1 place, Favourite',
  ]);
  expect(screen.getByLabelText('Chart of points over the season')).toBeVisible();
  await show('Constructors');
  expect(labels(/^P\d, /)).toEqual([
    'P1, Ferrari, 73 points, 1 win, up 1 place, Favourite',
    'P2, McLaren, 67 points, 1 win, 6 points behind the leader, down 1 place',
  ]);
});

test('an earlier round can be picked', async () => {
  await openStandings();
  await show(/^Round, After round 2/);
  await show(/Chinese/, 'radio');
  expect(labels(/^P1, /)).toEqual(['P1, Lando Norris, McLaren, 25 points, 1 win']);
});

test('standings follow a correction, and then show offline', async () => {
  const backend = await openStandings();
  backend.routes[STANDINGS] = after(CHINA, roundOf('2026-japan', DRIVERS));
  backend.status.revision++;
  await wait(6000);
  backend.offline = true;
  await wait(6000);
  expect(labels(/^P1, /)).toEqual(['P1, Lando Norris, McLaren, 50 points, 2 wins']);
  expect(screen.getByText('Offline · saved moments ago')).toBeVisible();
});

test("a race's points are left out until the TV has shown its end", async () => {
  await openStandings({settings: {tvDelayS: 40}});
  await wait(38_000);
  expect(screen.getByLabelText(/^P1, Lando Norris/)).toBeVisible();
  await wait(3000);
  expect(await screen.findByLabelText(/^P1, Charles Leclerc/)).toBeVisible();
});

test('a season without points says so', async () => {
  await openStandings({routes: {[STANDINGS]: []}});
  expect(screen.getByText('No standings yet')).toBeVisible();
});
