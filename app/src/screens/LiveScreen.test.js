import {screen} from '@testing-library/react-native';
import {makeFrame} from '../../test/madeUpRace';
import {cellsOf, dotOf, goOnAir, layOutMap, openLive, rowOf} from '../../test/onAir';
import {press, renderApp, wait} from '../../test/renderApp';

const BATTLE = {name: /^Battle for/};
const SEEN_ONLY = {includeHiddenElements: true};
const always = changes => second => makeFrame(second, changes);

test('with nothing on air it gives the next start, and goes live by itself', async () => {
  const backend = await renderApp();
  await press(/^Live, tab/);
  expect(await screen.findByText('No session running')).toBeVisible();
  expect(screen.getByText(/^Practice 1 · Fri,? 27 Mar/)).toBeVisible();

  goOnAir(backend);
  expect(await screen.findByLabelText('Lap 1 of 50')).toBeVisible();
});

test('the race tower has gaps, tyres, stops, places gained and the fastest lap', async () => {
  await openLive({frameAt: always({cars: {1: {path: 'pit'}}})});
  expect(['NOR', 'LEC', 'PIA', 'HAM'].map(rowOf)).toEqual([
    'P1, Lando Norris, Leader, Medium tyres, 7 laps old, 1 stop, Fastest lap',
    'P2, Charles Leclerc, +2.0, Pit, Medium tyres, 7 laps old, 1 stop',
    'P3, Oscar Piastri, +3.0, Medium tyres, 7 laps old, 1 stop, up 1 place',
    'P4, Lewis Hamilton, +4.0, Medium tyres, 7 laps old, 1 stop, down 1 place',
  ]);
  await press(/Switch to: To leader/);
  expect(cellsOf('HAM')).toHaveTextContent(/\+9\.0/);
  await press('Full timing');
  expect(cellsOf('HAM')).toHaveTextContent(/1:01\.003/);
});

test('P16 is safe in Q1 with 22 cars, and out with 20', async () => {
  const q1 = (cars, cutoff) => ({
    type: 'Q',
    frameAt: always({part: 1, cutoff, remainingMs: 66_000, intervals: Array(cars - 1).fill(100)}),
  });
  const {backend} = await openLive({...q1(22, 16), to: 62});
  expect(screen.getByLabelText('Q1, 1:06 left')).toBeVisible();
  expect(rowOf('D16')).not.toMatch('Below the cut');
  expect(rowOf('D17')).toMatch('Below the cut');
  expect(screen.queryByRole('button', BATTLE)).toBeNull();

  await wait(3000);
  goOnAir(backend, q1(20, 15));
  await wait(3000);
  expect(rowOf('D15')).not.toMatch('Below the cut');
  expect(rowOf('D16')).toMatch('Below the cut');
});

test('practice has the clock, best laps, laps, tyres and who is on a fast lap', async () => {
  const flying = {onFastLap: true, segments: ['purple', 'green', 'yellow', 'none']};
  const cars = {1: flying, 3: {bestLapMs: null, compound: null, lap: 0, path: 'garage'}};
  await openLive({type: 'FP1', from: 200, frameAt: always({remainingMs: 1_500_000, cars})});
  expect(screen.getByLabelText('25:00 left')).toBeVisible();
  expect(rowOf('LEC')).toBe(
    'P2, Charles Leclerc, 1:00.100, On a fast lap, Medium tyres, 7 laps old, 4 laps',
  );
  expect(screen.getByTestId('fast-lap', SEEN_ONLY).children).toHaveLength(4);
  expect(rowOf('HAM')).toBe('P4, Lewis Hamilton, Pit, 0 laps');
});

test('two lapped cars 0.6 s apart battle; the leader behind a backmarker does not', async () => {
  // Piastri is 59.4 s down on a lap of 60 s, and later a whole lap with Hamilton on his tail.
  const intervalsAt = second => (second < 210 ? [20_000, 39_400, 9000] : [20_000, 50_000, 600]);
  const {feed} = await openLive({
    from: 200,
    frameAt: second => makeFrame(second, {intervals: intervalsAt(second)}),
  });
  expect(rowOf('PIA')).toMatch('+39.4');
  expect(screen.queryByRole('button', BATTLE)).toBeNull();

  await feed.reach(213);
  expect(rowOf('HAM')).toMatch('+0.6');
  expect(screen.getByRole('button', {name: /^Battle for P3,/})).toBeVisible();
  await press(/Switch to: To leader/);
  expect(rowOf('PIA')).toMatch('+1 lap');
  expect(rowOf('HAM')).toMatch('+1 lap');
});

test('an interval is in laps only when it is longer than one', async () => {
  await openLive({from: 400, frameAt: always({intervals: [59_000, 2000, 150_000]})});
  expect(rowOf('PIA')).toMatch('+2.0');
  expect(rowOf('HAM')).toMatch('+2 laps');
});

test('a car that never started has no dot, while the others move', async () => {
  const parked = {state: 'notStarted', place: null, gapToAheadMs: null, compound: null, stops: 0};
  await openLive({frameAt: always({estimated: true, cars: {3: parked}})});
  await layOutMap();
  const before = dotOf('NOR').transform;
  await wait(300);
  expect(dotOf('NOR').opacity).toBe(1);
  expect(dotOf('NOR').transform).not.toEqual(before);
  expect(dotOf('HAM').opacity).toBe(0);
  expect(rowOf('HAM')).toBe('P4, Lewis Hamilton, Did not start, 0 stops');
  expect(screen.getByText('Places estimated from timing')).toBeVisible();
});

test('a delayed start says "Not started", not "Reconnecting"', async () => {
  const grid = makeFrame(0, {phase: 'notStarted', lap: null, intervals: [null, null, null]});
  const {feed} = await openLive({frameAt: second => ({...grid, t: makeFrame(second).t})});
  await feed.reach(80);
  expect(screen.getByTestId('flag')).toHaveTextContent('Not started');
  expect(screen.getByLabelText('50 laps')).toHaveTextContent('Lap–/ 50');
  expect(screen.queryByText('Reconnecting')).toBeNull();
});

test('without an outline or a roster, the tower still runs', async () => {
  const backend = await renderApp();
  goOnAir(backend, {roster: []});
  const track = Object.keys(backend.routes).find(path => path.endsWith('/track'));
  backend.routes[track] = null;
  await press(/^Live, tab/);
  expect(await screen.findByText(/^The map appears/)).toBeVisible();
  expect(rowOf('44')).toMatch('P4, #44, +4.0');
});

test('a chosen car gets a card, and following it can be paused', async () => {
  await openLive();
  await press(/^P2, Charles Leclerc/);
  expect(screen.getByTestId('followed')).toHaveTextContent(/AheadNOR \+2\.0BehindPIA \+3\.0/);
  await press('Pause following');
  expect(screen.getByLabelText('Follow this car')).toBeVisible();
  await press('Stop following');
  expect(screen.queryByTestId('followed')).toBeNull();
});

test('standings if it ends now add the points of the order on screen', async () => {
  const {backend} = await openLive({frameAt: always({cars: {0: {state: 'retired'}}})});
  await press('Standings if it ends now');
  expect(
    await screen.findByLabelText(/^P1, Charles Leclerc, Ferrari, 43 points, \+25.*up 1 place/),
  ).toBeVisible();
  expect(screen.getByLabelText(/^P4, Lando Norris, McLaren, 25 points, down 3/)).toBeVisible();
  expect(backend.requests.map(({path}) => path)).toContain(
    '/seasons/2026/standings?without=2026-china-race',
  );
  await press('Constructors');
  expect(screen.getByLabelText(/^P1, Ferrari, 70 points, \+40/)).toBeVisible();
});
