/* The Laps tab's gaps, pace and long runs: what is drawn, held against the data. */
import {screen} from '@testing-library/react-native';
import {heights, linesIn} from '../../../../test/drawn';
import {labels, openSession, show} from '../../../../test/openSession';
import {TEAMS} from '../../../../test/season';
import {LECLERC, makeLaps, NORRIS, timingRoutes} from '../../../../test/timing';
import {colours, palettes} from '../../../theme';

const RACE = '2026-china-race';
const [MCLAREN, FERRARI] = TEAMS.map(team => team.colour);

const toggle = code => show(new RegExp(`^${code}, `), 'checkbox');

describe('gaps and pace', () => {
  // Leclerc loses 0.1 s more each lap, and 20 s in the pits on lap 7. Lap 9 is under a VSC.
  const lossMs = lap => 100 * lap + (lap === 7 ? 20_000 : 0);
  const ends = {[NORRIS]: 0, [LECLERC]: 0};
  const rowOf = (driverId, lap, position, moreMs, changes) => {
    const timeMs = (lap === 9 ? 120_000 : 90_000) + moreMs;
    const endedAt = (ends[driverId] += timeMs);
    return [driverId, lap, [30_000, 30_000, timeMs - 60_000], {position, endedAt, ...changes}];
  };
  const laps = makeLaps(
    RACE,
    Array.from({length: 10}, (_, index) => index + 1).flatMap(lap => [
      rowOf(NORRIS, lap, 1, 0),
      rowOf(LECLERC, lap, 2, lossMs(lap), {pitIn: lap === 7}),
    ]),
  );
  const stints = [
    {driverId: NORRIS, compound: 'hard', fromLap: 1, toLap: 10},
    {driverId: LECLERC, compound: 'soft', fromLap: 1, toLap: 7},
    {driverId: LECLERC, compound: 'medium', fromLap: 8, toLap: 10},
  ];
  const flags = [{flag: 'vsc', from: 750_000, to: 830_000, fromLap: 9, toLap: 9}];
  const openView = async view => {
    await openSession(RACE, {routes: timingRoutes(RACE, {laps, stints, flags})});
    await show('Laps', 'tab');
    await show(view, 'radio');
  };

  test('the gap trace is the time behind the leader, on a scale that holds those picked out', async () => {
    const CHART = /gap to the leader/;
    await openView('Gaps');
    expect(heights(linesIn(FERRARI, CHART)[0], [1, 4, 7, 10], 1)).toEqual([0.1, 1, 22.8, 25.5]);
    await toggle('LEC');
    expect(screen.getAllByTestId('y-tick').at(-1)).toHaveTextContent('5 s');
    expect(heights(linesIn(MCLAREN, CHART)[0], [1, 10], 1)).toEqual([0, 0]);
  });

  test('lap times have their tyre’s colour, pit and neutralised laps are marked, and stints have a pace', async () => {
    const CHART = /lap times by tyre/;
    const dotsIn = colour =>
      linesIn(colour, CHART, {testID: 'dots'}).flatMap(({points}) =>
        points.map(({x, y}) => [Math.round(x), Number(y.toFixed(1))]),
      );
    await openView('Pace');
    await toggle('NOR');
    expect(dotsIn(colours.tyres.hard)).toEqual([]);
    expect(dotsIn(colours.tyres.soft)).toEqual([1, 2, 3, 4, 5, 6].map(lap => [lap, 90 + lap / 10]));
    expect(dotsIn(colours.tyres.medium)).toEqual([
      [8, 90.8],
      [10, 91],
    ]);
    expect(screen.getAllByTestId('y-tick').at(-1)).toHaveTextContent('1:32+');
    expect(dotsIn(FERRARI)).toContainEqual([7, 92]);
    expect(dotsIn(palettes.dark.ghost)).toEqual([[9, 92]]);
    expect(heights(linesIn(FERRARI, CHART)[0], [6, 7, 9], 1)).toEqual([90.6, null, null]);
    expect(labels(/, laps \d/)).toEqual([
      'Charles Leclerc, Soft, laps 1 to 7, Pace 1:30.400, Per lap +0.10',
      'Charles Leclerc, Medium, laps 8 to 10',
    ]);
  });
});

test('practice joins only the laps of a long run, leaves cool-down laps out, and ranks the run', async () => {
  const PRACTICE = '2026-china-fp1';
  const seconds = [null, 88, 99, 88.5, 99, 92, 92.5, 92, 92.5, 93];
  const laps = makeLaps(
    PRACTICE,
    seconds.map((time, index) => [
      NORRIS,
      index + 1,
      [time && time * 1000 - 60_000, 30_000, 30_000],
    ]),
  );
  const stints = [{driverId: NORRIS, compound: 'medium', fromLap: 1, toLap: 10}];
  await openSession(PRACTICE, {routes: timingRoutes(PRACTICE, {laps, stints})});
  await show('Laps', 'tab');
  await show('Long runs', 'radio');
  await show('P1, Lando Norris, McLaren, Medium · Laps 6–10, 5 laps, Mean 1:32.400');
  const [{pieces}] = linesIn(MCLAREN, /quick laps/);
  expect(pieces.map(piece => piece.map(({y}) => Number(y.toFixed(1))))).toEqual([
    [88],
    [88.5],
    [92, 92.5, 92, 92.5, 93],
  ]);
});
