import {screen} from '@testing-library/react-native';
import {labels} from '../../test/openSession';
import {press, renderApp, turnOn, wait} from '../../test/renderApp';
import {makeResults, makeSeason, NOW, seasonRoutes} from '../../test/season';
import {DAY_MS} from '../constants/time';

const SPOILER_FREE = {spoilerFree: true};

const tap = async (...names) => {
  for (const name of names) {
    await press(name);
    await wait(100);
  }
};

test("a race's result, once shown, says nothing of its grid while qualifying is hidden", async () => {
  jest.setSystemTime(NOW - 6 * DAY_MS);
  const resultWithGrid = async grid => {
    const results = makeResults('2026-china-race').map((result, index) => ({
      ...result,
      gridPosition: grid[index],
      qualifyingPosition: grid[index],
    }));
    backend.routes['/sessions/2026-china-race/results'] = results;
    backend.status.revision++;
    await wait(6000);
    return labels(/^P\d, /);
  };
  const backend = await renderApp();
  await tap(/^Sessions, tab/, /^Race/);
  const unguarded = await resultWithGrid([4, 3, 2, 1]);

  await tap('Back', /^More, tab/, /^Settings/);
  await turnOn('Spoiler-free');
  await tap(/^Sessions, tab/, /^Race/, 'Show result');
  const guarded = await resultWithGrid([4, 3, 2, 1]);
  expect(guarded).toHaveLength(4);
  expect(guarded).not.toEqual(unguarded);
  expect(await resultWithGrid([1, 2, 3, 4])).toEqual(guarded);
});

test('offline since before a race, the standings from then still show', async () => {
  const season = makeSeason();
  season.events[1].sessions[2].startUtc = new Date(NOW + 10_000).toISOString();
  const backend = await renderApp({routes: seasonRoutes(season), settings: SPOILER_FREE});
  await screen.findByText('25 points');
  backend.offline = true;
  await wait(15_000);
  expect(screen.getByText('Standings before: Race · Japanese Grand Prix')).toBeVisible();
  expect(screen.getByText('25 points')).toBeVisible();
});
