import {screen} from '@testing-library/react-native';
import {goOnAir} from '../../test/onAir';
import {press, renderApp, wait} from '../../test/renderApp';
import {finishedAt, makeSeason, seasonRoutes} from '../../test/season';

const renderWithRace = async ({now, race, settings}) => {
  jest.setSystemTime(Date.parse(now));
  const season = makeSeason();
  Object.assign(season.events[1].sessions[2], race);
  await renderApp({routes: seasonRoutes(season), settings});
};

test('Acceptance 1: a fresh install counts down, with no favourite cards', async () => {
  await renderApp();
  expect(await screen.findByRole('timer')).toHaveTextContent('Days04Hours14Minutes30');
  expect(screen.getByText(/^Practice 1 · Fri,? 27 Mar, 02:30$/)).toBeVisible();
  expect(screen.getByText('Pick your favourites')).toBeVisible();
  expect(screen.queryByText(/^Your (driver|team)$/)).toBeNull();
});

test('Acceptance 9: a favourite team is highlighted on Home until it is cleared', async () => {
  await renderApp();
  await press(/Pick your favourites/);
  await press(/Favourite team/);
  await press('Ferrari', 'radio');
  await press('Back');
  expect(await screen.findByRole('button', {name: /Your team/})).toHaveTextContent(
    /Ferrari30 points · 0 winsP2/,
  );
  expect(screen.queryByText('Pick your favourites')).toBeNull();

  await press(/^More, tab/);
  await press(/^Settings/);
  await press(/Favourite team/);
  await press('None', 'radio');
  await press(/^Home, tab/);
  expect(screen.queryByText('Your team')).toBeNull();
  expect(screen.getByText('Pick your favourites')).toBeVisible();
});

test('with the last rounds long past, nothing counts down and the latest results show', async () => {
  await renderWithRace({now: '2027-01-07T12:00:00Z'});
  expect(await screen.findByText('No session scheduled')).toBeVisible();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.queryByText(/Live now/)).toBeNull();
  expect(await screen.findByText('1:30:00.000')).toBeVisible();
  expect(await screen.findByText('25 points')).toBeVisible();
});

test('a session whose feed began early still counts down, then is live', async () => {
  await renderWithRace({now: '2026-03-29T04:59:50Z', race: {state: 'live'}});
  expect(await screen.findByRole('timer')).toHaveTextContent('Hours00Minutes00Seconds10');
  await wait(11_000);
  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.getByText('Live now · Race')).toBeVisible();
});

test('Home keeps a result back until the TV has caught up', async () => {
  const now = '2026-03-29T06:40:00Z';
  await renderWithRace({now, race: finishedAt(now), settings: {tvDelayS: 40}});
  await wait(38_000);
  expect(screen.getByText('Live now · Race')).toBeVisible();
  expect(screen.getAllByText('1:30:00.000')).toHaveLength(1);
  await wait(3000);
  await wait(100);
  expect(screen.queryByText('Live now · Race')).toBeNull();
  expect(screen.getAllByText('1:30:00.000')).toHaveLength(2);
});

test("the countdown goes by the backend's clock when the phone's is 10 minutes off", async () => {
  const backend = await renderApp();
  backend.clockOffsetMs = 600_000;
  await wait(7000);
  expect(screen.getByRole('timer')).toHaveTextContent('Days04Hours14Minutes19');
});

test('during a race the hero has its lap, its flag, the top three and the favourite', async () => {
  const season = makeSeason();
  const running = {state: 'live', resultSource: null, resultsAt: null};
  Object.assign(season.events[0].sessions.at(-1), running);
  const settings = {favDriverId: 'lewis-hamilton'};
  const backend = await renderApp({routes: seasonRoutes(season), settings});
  goOnAir(backend);
  expect(await screen.findByTestId('on-air')).toHaveTextContent(
    /^Lap\d\/ 50Green flag1Lando NorrisLeader2Charles Leclerc\+2\.03Oscar Piastri\+5\.04Lewis Hamilton\+9\.0$/,
  );
});
