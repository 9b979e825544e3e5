/* What each chart draws, held against its data, after each thing that can change it. */
import {fireEvent, screen} from '@testing-library/react-native';
import {computeStandings} from '../../../../core/standings';
import {drawnOn, heights, isColour, linesIn} from '../../../test/drawn';
import {makeFrame} from '../../../test/madeUpRace';
import {openLive} from '../../../test/onAir';
import {openSession, show} from '../../../test/openSession';
import {press, renderApp, wait} from '../../../test/renderApp';
import {DRIVERS, makeResults, makeSeason, NOW, seasonRoutes, TEAMS} from '../../../test/season';
import {
  HAMILTON,
  LECLERC,
  makeLaps,
  NORRIS,
  PIASTRI,
  QUALIFYING_LAPS,
  timingRoutes,
} from '../../../test/timing';
import {HOUR_MS} from '../../constants/time';
import {palettes} from '../../theme';

const RACE = '2026-china-race';
const QUALIFYING = '2026-china-q';
const [MCLAREN, FERRARI] = TEAMS.map(team => team.colour);

const toggle = async (...codes) => {
  for (const code of codes) await show(new RegExp(`^${code}, `), 'checkbox');
};
const pick = async (picker, option) => {
  await show(picker, 'button');
  await show(option, 'radio');
  await wait(500);
};
const openQualifying = () =>
  openSession(QUALIFYING, {routes: timingRoutes(QUALIFYING, {laps: QUALIFYING_LAPS})});

describe('the lap chart', () => {
  const CHART = /position on every lap/;
  const PLACES = {
    [NORRIS]: [2, 2, 1, 1],
    [LECLERC]: [1, 3, 3, 2],
    [PIASTRI]: [4, 4, 2, 3],
    [HAMILTON]: [3, 1, 4, 4],
  };
  const lapsTo = last =>
    makeLaps(
      RACE,
      Object.entries(PLACES).flatMap(([driverId, places]) =>
        places
          .slice(0, last)
          .map((position, index) => [driverId, index + 1, [30_000, 30_000, 30_000], {position}]),
      ),
    );
  const boldIn = colour => linesIn(colour, CHART).map(line => heights(line, [1, 2, 3, 4]));

  test('follows the drivers who are picked out, and a new width', async () => {
    await openSession(RACE, {routes: timingRoutes(RACE, {laps: lapsTo(4)})});
    await show('Laps', 'tab');
    expect(boldIn(MCLAREN)).toEqual([PLACES[NORRIS], PLACES[PIASTRI]]);
    expect(boldIn(FERRARI)).toEqual([PLACES[LECLERC]]);

    await toggle('HAM', 'NOR', 'PIA');
    expect(boldIn(MCLAREN)).toEqual([]);
    expect(boldIn(FERRARI)).toEqual([PLACES[LECLERC], PLACES[HAMILTON]]);

    fireEvent(screen.getByLabelText(CHART), 'layout', {nativeEvent: {layout: {width: 300}}});
    expect(boldIn(FERRARI)).toEqual([PLACES[LECLERC], PLACES[HAMILTON]]);
    const everyLine = drawnOn(CHART).map(line => heights(line, [1, 2, 3, 4]));
    expect(everyLine.sort()).toEqual(Object.values(PLACES).sort());
  });

  test('draws nothing through laps that were not recorded, and says which it has', async () => {
    const results = makeResults(RACE).map((row, index) => ({
      ...row,
      laps: 4,
      gridPosition: index + 1,
    }));
    const laps = lapsTo(4).filter(({lap}) => lap >= 3);
    const routes = {...timingRoutes(RACE, {laps}), [`/sessions/${RACE}/results`]: results};
    await openSession(RACE, {routes});
    await show('Laps', 'tab');
    expect(linesIn(FERRARI, CHART).map(line => heights(line, [0, 1, 2, 3, 4]))).toEqual([
      [2, null, null, 3, 2],
    ]);
    expect(screen.getByText('Recorded in part: only laps 3–4')).toBeVisible();
  });

  test('grows during a live race', async () => {
    const season = makeSeason();
    const startUtc = new Date(NOW - HOUR_MS).toISOString();
    const running = {state: 'live', resultSource: null, resultsAt: null, startUtc};
    Object.assign(season.events[0].sessions[2], running);
    const routes = {...seasonRoutes(season), ...timingRoutes(RACE, {laps: lapsTo(2)})};
    const backend = await openSession(RACE, {routes});
    await show('Laps', 'tab');
    expect(boldIn(FERRARI)).toContainEqual([1, 3, null, null]);

    backend.routes[`/sessions/${RACE}/laps`] = lapsTo(4);
    await wait(5000);
    expect(boldIn(FERRARI)).toEqual([PLACES[LECLERC]]);
  });
});

test('the lap time chart follows the drivers who are picked out', async () => {
  const timesIn = colour =>
    linesIn(colour, /quick laps/).map(({points}) => points.map(({y}) => Number(y.toFixed(2))));
  await openQualifying();
  await show('Laps', 'tab');
  await toggle('NOR', 'PIA');
  expect(new Set(timesIn(FERRARI).map(String))).toEqual(new Set(['91.05,90.5']));
});

test('the standings chart follows the table, the round and a correction', async () => {
  const roundOf = (eventId, order) => ({
    eventId,
    sessions: [{type: 'Race', results: makeResults(`${eventId}-race`, order)}],
  });
  const [china, japan] = [
    roundOf('2026-china', DRIVERS),
    roundOf('2026-japan', DRIVERS.toReversed()),
  ];
  const path = '/seasons/2026/standings';
  const backend = await renderApp({routes: {[path]: computeStandings(2026, [china, japan])}});
  await show(/^Sessions, tab/);
  await show('Standings');
  const pointsIn = colour =>
    linesIn(colour, /points over the season/).map(line => heights(line, [0, 1, 2]));
  expect(pointsIn(MCLAREN)).toContainEqual([0, 25, 37]);

  await show('Constructors');
  expect([pointsIn(MCLAREN), pointsIn(FERRARI)]).toEqual([[[0, 40, 70]], [[0, 30, 70]]]);

  backend.routes[path] = computeStandings(2026, [china, roundOf('2026-japan', DRIVERS)]);
  backend.status.revision++;
  await wait(6000);
  expect([pointsIn(MCLAREN), pointsIn(FERRARI)]).toEqual([[[0, 40, 80]], [[0, 30, 60]]]);
});

describe('telemetry', () => {
  const xFrom = /^Gear along/;
  const speeds = () =>
    drawnOn(/^Speed along/, {xFrom}).map(line => Math.round(line.at(2500) / 10) * 10);
  const lastDelta = () => heights(drawnOn(/minus/, {xFrom})[0], [5000], 2)[0];

  test('follows the lap, and a second lap whether it is fetched or saved', async () => {
    const backend = await openQualifying();
    const cornerAt = (driverId, lap, speedKph) =>
      backend.routes[`/sessions/${QUALIFYING}/telemetry/${driverId}/${lap}`]
        .filter(sample => sample.brake)
        .forEach(sample => Object.assign(sample, {speedKph, throttle: speedKph / 10}));
    cornerAt(NORRIS, 1, 110);
    cornerAt(NORRIS, 3, 130);
    cornerAt(LECLERC, 2, 220);
    await show('Telemetry', 'tab');
    expect(speeds()).toEqual([130]);
    await pick(/^Lap, /, /Lap 1/);
    expect(speeds()).toEqual([110]);
    await pick(/^Lap, /, /Lap 3/);
    expect(speeds()).toEqual([130]);

    await pick(/^Compare with/, /Lando Norris/);
    expect(speeds()).toEqual([130, 110]);
    expect(lastDelta()).toBe(-1.2);
    await pick(/^Compare with/, /Charles Leclerc/);
    expect(speeds()).toEqual([130, 220]);
    expect(lastDelta()).toBe(-0.5);
    const throttles = drawnOn(/^Throttle along/, {xFrom}).map(line => heights(line, [2500])[0]);
    expect(throttles).toEqual([13, 22]);
    expect(heights(drawnOn(xFrom)[1], [1000, 2500])).toEqual([8, 2]);
  });
});

test('the duel’s chart follows the segment and the drivers', async () => {
  const xValue = text => ['Start', 'S1', 'S2', 'S3'].indexOf(text);
  const gaps = () => heights(linesIn(palettes.dark.link, /minus/, {xValue})[0], [0, 1, 2, 3], 2);
  await openQualifying();
  await show('Duel');
  expect(gaps()).toEqual([0, 0.1, -0.25, -0.5]);
  await show('Q1', 'radio');
  expect(gaps()).toEqual([0, 0.1, 0.25, 0.15]);
  await pick(/^Driver B/, /Oscar Piastri/);
  expect(gaps()).toEqual([0, -0.7, -1.4, -2.1]);
});

test('a battle’s trend follows the gap, and the pair that is compared', async () => {
  const frameAt = second => makeFrame(second, {intervals: [second < 203 ? 600 : 300, 900, 4000]});
  const {feed} = await openLive({from: 200, frameAt});
  await press(/^Battle for P1/);
  await wait(100);
  const [chart] = screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout && node.props.style?.height === 68,
  );
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 240, height: 68}}});
  const ends = () => {
    const [zero, second] = chart
      .findAll(node => node.type === 'RNSVGLine')
      .map(rule => rule.props.y1);
    const [line] = chart.findAll(node => node.props.d && isColour(node, palettes.dark.link));
    const heightsDrawn = line.props.d.match(/-?[\d.]+/g).filter((_, index) => index % 2);
    return [0, -1].map(end => ((zero - heightsDrawn.at(end)) / (zero - second)).toFixed(1));
  };
  expect(ends()).toEqual(['0.6', '0.6']);
  await feed.reach(209);
  expect(ends()).toEqual(['0.6', '0.3']);
  await press('LEC–PIA');
  expect(ends()).toEqual(['0.9', '0.9']);
});
