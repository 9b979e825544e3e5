import {screen, within} from '@testing-library/react-native';
import {makeFrame, timeAt} from '../../test/madeUpRace';
import {cellsOf, openLive, rowOf, shownSecond} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';

const [NOR, LEC, HAM] = [1, 16, 44];
const at = (second, kind, numbers, facts) => ({
  t: timeAt(second),
  lap: Math.floor(second / 60) + 1,
  kind,
  numbers,
  ...facts,
});
const message = (second, text, flag = null) => ({
  t: timeAt(second),
  lap: 1,
  category: 'Flag',
  flag,
  text,
});
const news = () => screen.getByTestId('news');

test('moments are worded, filtered by driver and replayed, with race control a tap away', async () => {
  const stop = {oldCompound: 'soft', compound: 'hard', stationaryMs: 2400, position: 4};
  const {feed} = await openLive({
    from: 130,
    moments: [
      at(70, 'pitStop', [HAM], stop),
      at(120, 'leadChange', [NOR, LEC], {cause: 'pass'}),
      at(125, 'message', [], {text: 'MARSHALS AT TURN 4'}),
      at(126, 'aKindFromALaterBackend', []),
    ],
    messages: [message(50, 'WAVED BLUE FLAG', 'BLUE'), message(55, 'CLEAR IN SECTOR 2')],
  });
  expect(news()).toHaveTextContent('Norris takes the leadLap 3 · Passes Leclerc on track');

  await press(/^Moments/);
  expect(screen.getByText('MARSHALS AT TURN 4')).toBeVisible();
  await press('Race control');
  expect(screen.getByText('CLEAR IN SECTOR 2')).toBeVisible();
  expect(screen.queryByText('WAVED BLUE FLAG')).toBeNull();
  await press('Blue flags');
  expect(screen.getByText('WAVED BLUE FLAG')).toBeVisible();

  await press('Moments', 'radio');
  await press('HAM', 'checkbox');
  expect(screen.queryByText('MARSHALS AT TURN 4')).toBeNull();
  expect(screen.getByText('Lap 2 · Soft → Hard · Out in P4 · 2.4 s stationary')).toBeVisible();
  await press(/^Hamilton pits/);
  await wait(100);
  expect(screen.getByTestId('replaying')).toHaveTextContent(/Hamilton pits/);
  expect(shownSecond()).toBeLessThan(70);
  await press('End the replay');
  await feed.reach(133);
  expect(shownSecond()).toBeGreaterThan(130);
});

test('after time away, a card gives the few moments that mattered, for a minute', async () => {
  const {feed} = await openLive({
    moments: [
      at(75, 'rain', [], {raining: true}),
      at(80, 'fastestLap', [LEC], {timeMs: 60_100}),
      at(85, 'stopped', [HAM], {position: 4}),
    ],
  });
  await press(/^More, tab/);
  await feed.reach(100);
  await press(/^Live, tab/);
  await wait(1000);
  const card = screen.getByTestId('away');
  expect(card).toHaveTextContent(/It has started to rain.*Hamilton has stopped/);
  expect(card).not.toHaveTextContent(/Fastest lap/);
  await wait(60_000);
  expect(screen.queryByTestId('away')).toBeNull();
});

test('a penalty is marked with the place that it costs, counts in the standings, and goes when served', async () => {
  const penalty = {penalty: 'time', penaltyMs: 5500};
  const {feed} = await openLive({
    moments: [
      at(40, 'penalty', [NOR], penalty),
      at(45, 'investigation', [HAM], {stage: 'investigating', reason: 'collision'}),
      at(64, 'served', [NOR], penalty),
    ],
  });
  expect(cellsOf('NOR')).toHaveTextContent(/NOR\+5\.5sLeader/);
  expect(rowOf('NOR')).toMatch('5.5 s penalty, P3 with penalties');
  expect(screen.getByTestId('penalties')).toHaveTextContent('NOR+5.5s → P3');
  expect(cellsOf('HAM')).toHaveTextContent(/HAM!/);
  expect(rowOf('HAM')).toMatch('Under investigation');
  await press('Standings if it ends now');
  expect(await screen.findByLabelText(/Lando Norris, McLaren, 40 points, \+15/)).toBeVisible();
  await press('Close');

  await feed.reach(66);
  expect(cellsOf('NOR')).toHaveTextContent(/NORFLLeader/);
  expect(screen.queryByTestId('penalties')).toBeNull();
});

test('the weather is shown with rain only while it falls, and the order at the flag is provisional', async () => {
  const weather = {airC: 16.4, trackC: 23.6, windKph: 8, windFromDeg: 90};
  const changesAt = second => ({
    weather: {...weather, rain: second >= 62},
    phase: second >= 62 ? 'finished' : 'running',
  });
  const {feed} = await openLive({frameAt: second => makeFrame(second, changesAt(second))});
  expect(screen.getByTestId('weather')).toHaveTextContent('Air16°Track24°Wind8 km/h');
  expect(screen.queryByText('Provisional order')).toBeNull();
  await feed.reach(64);
  expect(screen.getByTestId('weather')).toHaveTextContent(/Rain$/);
  expect(screen.getByText('Provisional order')).toBeVisible();
});

test('a fast lap shows its sectors, its gap so far and where it is heading', async () => {
  const flying = heading => ({
    onFastLap: true,
    segments: ['green', 'none'],
    sectorsMs: [17_250],
    heading: {lapMs: 60_000, toBestMs: 400, toCutMs: -200, ...heading},
  });
  const cars = {1: flying({position: 2}), 16: flying({position: 9})};
  const q1 = {lap: null, part: 1, cutoff: 15, remainingMs: 0, intervals: Array(19).fill(100), cars};
  await openLive({type: 'Q', frameAt: second => makeFrame(second, q1)});
  const tiles = within(screen.getByLabelText('On a fast lap')).getAllByRole('button');
  expect(tiles.map(tile => tile.props.accessibilityLabel)).toEqual([
    'Driver 17, Heading for P9, −0.2 to cut',
    'Charles Leclerc, Heading for P2, +0.4 to P1',
  ]);
  expect(screen.getByLabelText('On a fast lap')).toHaveTextContent(/D17→ P9−0\.217\.250/);
  expect(cellsOf('D17')).toHaveTextContent(/→9/);
  expect(screen.getByTestId('flag')).toHaveTextContent('Chequered flag');
});

test("the driver's card has stints, stops and the laps of the cars around, up to the playhead", async () => {
  const lapMs = {[NOR]: 60_000, [LEC]: 60_400, 81: 60_900};
  const lapLog = [1, 2, 3, 4].map(lap => ({
    t: timeAt(60 * lap + 10),
    laps: Object.entries(lapMs).map(([number, ms]) => [Number(number), lap, lap * ms]),
  }));
  const stop = {lap: 1, oldCompound: 'soft', compound: 'medium', stationaryMs: 2300, position: 2};
  await openLive({from: 200, lapLog, moments: [at(70, 'pitStop', [LEC], stop)]});
  await press(/^P2, Charles Leclerc/);
  expect(await screen.findByTestId('recent-lap-3')).toHaveTextContent('31:00.01:00.41:00.9');
  expect(screen.queryByTestId('recent-lap-4')).toBeNull();
  expect(screen.getByText('Lap 1 · 2.3 s stationary')).toBeVisible();
  expect(screen.getByLabelText('Soft, laps 1 to 1, Medium, laps 2 to 4')).toBeVisible();
  expect(screen.getByTestId('row-HAM')).toBeVisible();

  await press('Pits');
  expect(await screen.findByRole('tab', {name: 'Pits', selected: true})).toBeVisible();
});
