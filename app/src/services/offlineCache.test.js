import {settle, startProcess, storage} from '../../test/appProcess';
import {fakeBackend} from '../../test/fakeBackend';
import {DRIVERS, makeResults, NOW, seasonRoutes} from '../../test/season';
import {makeSamples} from '../../test/timing';
import {DAY_MS} from '../constants/time';

const RACE = '2026-china-race';
const RESULTS = ['results', RACE];
const STANDINGS = ['standings', 2026, null];
const ANDROID_VALUE_BYTES = 2_000_000;
const ANDROID_TOTAL_BYTES = 6_000_000;

let backend;

const start = async () => {
  await startProcess();
  await require('./startUp').restoreSavedState();
  const {queryClient} = require('./queryClient');
  const fetchNow = query => queryClient.prefetchQuery({...query, retry: false});
  return {
    queryClient,
    clear: require('./offlineCache').clearOfflineCache,
    read: key => queryClient.getQueryData(key),
    fetchResults: () => fetchNow(require('../hooks/useResults').resultsQuery(RACE)),
    fetchStandings: () => fetchNow({queryKey: STANDINGS, queryFn: () => DRIVERS}),
    receive: async (key, data) => {
      queryClient.setQueryData(key, data);
      await jest.advanceTimersByTimeAsync(1);
    },
  };
};

const restart = async () => {
  await settle();
  return start();
};

beforeEach(() => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask']});
  storage.clear();
  backend = fakeBackend(seasonRoutes());
});

afterEach(() => jest.restoreAllMocks());

test('answers survive restarts and ten weeks of failed refreshes, and keep their age', async () => {
  let app = await start();
  await app.fetchResults();
  backend.offline = true;
  for (const week of [1, 5, 10]) {
    await settle();
    jest.setSystemTime(NOW + week * 7 * DAY_MS);
    app = await restart();
    await app.fetchResults();
    expect(app.queryClient.getQueryState(RESULTS).status).toBe('error');
    await app.receive(['results', `other-${week}`], []);
  }
  app = await restart();
  expect(app.queryClient.getQueryState(RESULTS)).toMatchObject({
    status: 'success',
    data: makeResults(RACE),
    dataUpdatedAt: NOW,
  });
});

test('a kept result is asked for again after a restart, and the correction is kept', async () => {
  let app = await start();
  await app.fetchResults();
  const corrected = makeResults(RACE, DRIVERS.toReversed());
  backend.routes[`/sessions/${RACE}/results`] = corrected;
  app = await restart();
  await app.fetchResults();
  app = await restart();
  expect(app.read(RESULTS)).toEqual(corrected);
});

test('telemetry pushes out only older telemetry, from storage and from memory', async () => {
  let app = await start();
  await Promise.all([app.fetchResults(), app.fetchStandings()]);
  const keyOf = lap => ['telemetry', RACE, 'lando-norris', lap];
  for (let lap = 1; lap <= 300; lap++) await app.receive(keyOf(lap), makeSamples(90_000));
  await settle();
  const inMemory = app.queryClient.getQueriesData({queryKey: ['telemetry']}).length;
  expect(inMemory).toBeGreaterThan(15);
  expect(inMemory).toBeLessThan(40);

  app = await restart();
  expect(app.queryClient.getQueriesData({queryKey: ['telemetry']})).toHaveLength(inMemory);
  expect(app.read(keyOf(300))).toEqual(makeSamples(90_000));
  expect(app.read(keyOf(1))).toBeUndefined();
  expect(app.read(RESULTS)).toEqual(makeResults(RACE));
  expect(app.read(STANDINGS)).toEqual(DRIVERS);
});

test("with every shelf overfilled, the cache is within Android's limits", async () => {
  const app = await start();
  const letters = {quiz: '旗', episodes: '旗'};
  const kinds = [
    'season',
    'standings',
    'results',
    'circuit',
    'laps',
    'telemetry',
    'quiz',
    'episodes',
  ];
  for (const kind of kinds) {
    for (let index = 0; index < 70; index++) {
      await app.receive([kind, index], [(letters[kind] ?? 'a').repeat(19_000)]);
    }
  }
  await settle();
  const bytes = [...storage]
    .filter(([key]) => key.startsWith('cache/'))
    .map(([, text]) => Buffer.byteLength(text));
  expect(bytes).toHaveLength(kinds.length);
  expect(Math.max(...bytes)).toBeLessThan(ANDROID_VALUE_BYTES);
  expect(bytes.reduce((sum, each) => sum + each)).toBeLessThan(ANDROID_TOTAL_BYTES);
});

test('the season on screen outlasts any number of older ones browsed since', async () => {
  let app = await start();
  const {QueryObserver} = require('@tanstack/react-query');
  new QueryObserver(app.queryClient, {queryKey: ['season', 2026], enabled: false}).subscribe(
    () => {},
  );
  for (let year = 2026; year > 1990; year--)
    await app.receive(['season', year], ['a'.repeat(40_000)]);
  app = await restart();
  expect(app.read(['season', 2026])).toBeDefined();
  expect(app.read(['season', 2025])).toBeUndefined();
});

test('an answer too big for its shelf is left out, and the others stay', async () => {
  let app = await start();
  await app.fetchResults();
  await app.receive(['results', 'huge'], ['a'.repeat(ANDROID_VALUE_BYTES)]);
  app = await restart();
  expect(app.read(['results', 'huge'])).toBeUndefined();
  expect(app.read(RESULTS)).toHaveLength(4);
});

test('a damaged shelf is dropped, and the others load', async () => {
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation(() => {});
  let app = await start();
  await Promise.all([app.fetchResults(), app.fetchStandings()]);
  await settle();
  storage.set('cache/standings', storage.get('cache/standings').slice(0, 100));
  app = await restart();
  expect(app.read(STANDINGS)).toBeUndefined();
  expect(app.read(RESULTS)).toHaveLength(4);
});

test('clearing also stops a write that was still waiting', async () => {
  let app = await start();
  await app.receive(['results', 'first'], []);
  await app.fetchResults();
  await app.clear();
  app = await restart();
  expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
});
