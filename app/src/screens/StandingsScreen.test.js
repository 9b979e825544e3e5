import {StyleSheet} from 'react-native';
import {screen} from '@testing-library/react-native';
import {computeStandings} from '../../../core/standings';
import {entrantSeason} from '../../../core/entrantSeason';
import {withTitleRace} from '../../../core/title';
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

const titled = (...types) =>
  withTitleRace(
    after(CHINA, JAPAN),
    types.map(type => ({eventId: '2026-miami', type})),
  );

test('the title race names who can still win, rules off the rest, and then crowns the champion', async () => {
  const backend = await openStandings({routes: {[STANDINGS]: titled('Sprint')}});
  expect(screen.getByTestId('title-race')).toHaveTextContent(/Can still win.*Leclerc · Norris8$/);
  expect(screen.root).toHaveTextContent(/Lando Norris.*Can no longer win the title3/);

  backend.routes[STANDINGS] = titled();
  backend.status.revision++;
  await wait(6000);
  expect(screen.getByTestId('title-race')).toHaveTextContent('World championCharles Leclerc');
  expect(screen.queryByText('Can no longer win the title')).toBeNull();
});

test("a driver is shown with the round's team, and one who sat it out says so", async () => {
  const swapped = roundOf('2026-japan', [{...norris, teamId: 'ferrari'}, leclerc]);
  await openStandings({routes: {[STANDINGS]: after(CHINA, swapped)}});
  expect(labels(/^P1, /)[0]).toMatch(/^P1, Lando Norris, Ferrari/);
  expect(screen.root).toHaveTextContent(/Lewis HamiltonFerrari · last raced in round 1/);
});

const NORRIS = `${STANDINGS}/driver/${norris.id}`;
const norrisAfter = (...rounds) => entrantSeason(2026, rounds, {kind: 'driver', refId: norris.id});
const ENTRANT_ROUTES = {
  [NORRIS]: norrisAfter(CHINA, JAPAN),
  [`${NORRIS}?after=2026-china`]: norrisAfter(CHINA),
  [`${NORRIS}?without=2026-japan-race`]: norrisAfter(CHINA),
};
const barWidths = () =>
  screen.getAllByTestId('duel-bar').map(bar => StyleSheet.flatten(bar.props.style).width);

test("a tap opens a driver's rounds and head-to-head, as far as the table went", async () => {
  await openStandings({routes: ENTRANT_ROUTES});
  await show(/^P2, Lando Norris/);
  expect(labels(/^Round \d, /)).toEqual([
    'Round 2, Japanese Grand Prix, McLaren, Race P4, 12 points, P2 overall, 37 points',
    'Round 1, Chinese Grand Prix, McLaren, Race P1, 25 points, P1 overall, 25 points',
  ]);
  expect(screen.getByLabelText('Race, Norris 1, Piastri 1')).toBeVisible();
  expect(barWidths().slice(0, 4)).toEqual(['0%', '0%', '50%', '50%']);

  await show('Back');
  await show(/^Round, After round 2/);
  await show(/Chinese/, 'radio');
  await show(/^P1, Lando Norris/);
  expect(labels(/^Round \d, /)).toHaveLength(1);
  expect(barWidths().slice(2)).toEqual(['100%', '0%', '62.5%', '37.5%']);
});

test("a driver's season leaves out a race that the TV has not finished", async () => {
  await openStandings({routes: ENTRANT_ROUTES, settings: {tvDelayS: 40}});
  await show(/^P1, Lando Norris/);
  expect(labels(/^Round \d, /)).toHaveLength(1);
  await wait(41_000);
  expect(await screen.findByLabelText(/^Round 2, Japanese/)).toBeVisible();
});

test('a season without points says so', async () => {
  await openStandings({routes: {[STANDINGS]: []}});
  expect(screen.getByText('No standings yet')).toBeVisible();
});
