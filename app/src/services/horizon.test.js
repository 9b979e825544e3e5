import {act, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {LAP_S, makeFrame, timeAt} from '../../test/madeUpRace';
import {openLive, shownSecond, waitInSteps} from '../../test/onAir';
import {labels} from '../../test/openSession';
import {press, renderApp, wait} from '../../test/renderApp';
import {finishedAt, makeSeason, NOW, seasonRoutes} from '../../test/season';
import {NORRIS} from '../../test/timing';
import {RACE, scrubTo, settle, stored, watch} from '../../test/watching';
import {store} from '../store';
import {livePlayer} from './live/livePlayer';

const EVERY_S = Array.from({length: 80}, (_, index) => 10 + index * 37);
const HAPPENINGS = {
  messages: EVERY_S.map(at => ({
    t: timeAt(at),
    lap: 1,
    category: '',
    flag: null,
    text: `AT ${at}`,
  })),
  moments: EVERY_S.map(at => ({
    t: timeAt(at),
    lap: 1,
    kind: 'message',
    numbers: [],
    text: `AT ${at}`,
  })),
  flags: EVERY_S.map(at => ({
    flag: 'sc',
    from: timeAt(at),
    to: timeAt(at + 20),
    fromLap: 1,
    toLap: 1,
  })),
};
const STOP_LAPS = [4, 11, 19, 26, 34, 41];
const STOPS = STOP_LAPS.map(lap => ({driverId: NORRIS, lap, durationMs: 20_000}));

const playback = (source = 'live') => store.getState().live[source];
const numbersIn = (texts, pattern) => texts.map(text => Number(pattern.exec(text)[1]));
const drawn = pattern => screen.queryAllByText(pattern).map(node => [node.props.children].join());

const endRace = backend => {
  const race = backend.routes['/seasons/2026'].events[0].sessions.at(-1);
  const startUtc = new Date(timeAt(0)).toISOString();
  Object.assign(race, {startUtc, ...finishedAt(new Date(NOW).toISOString())});
  backend.status.revision++;
};

test('for any playhead in Watch, nothing later is on screen, nor on the tabs opened from it', async () => {
  await watch({routes: stored({...HAPPENINGS, stops: STOPS})});
  await press('Pause');
  const property = fc.asyncProperty(fc.integer({min: 70, max: 2999}), async at => {
    await scrubTo(at);
    const {messages, moments, flags} = playback('watch').timeline;
    const happened = EVERY_S.filter(each => each <= at).map(timeAt);
    expect([messages, moments].map(list => list.map(({t}) => t))).toEqual([happened, happened]);
    expect(Math.max(...flags.flatMap(({from, to}) => [from, to]))).toBeLessThanOrEqual(timeAt(at));
    expect(Math.max(0, ...numbersIn(drawn(/AT \d/), /AT (\d+)/))).toBeLessThanOrEqual(at);

    await press('Pits');
    await settle();
    await settle();
    const stopped = STOP_LAPS.filter(lap => lap * LAP_S + 20 <= at);
    expect(numbersIn(drawn(/^Lap \d+ · /), /(\d+)/).sort()).toEqual(stopped.sort());
    await press('Laps', 'tab');
    await settle();
    expect(Math.max(...numbersIn(labels(/^Lap \d/), /(\d+)/))).toBe(Math.floor(at / LAP_S));
    await press('Results', 'tab');
    expect(screen.getByText('Result held back')).toBeVisible();
    await press('Back');
  });
  await fc.assert(property, {seed: 12, numRuns: 4, endOnFailure: true});
});

test('the timeline keeps its identity until the playhead reveals something', async () => {
  const {feed} = await openLive({...HAPPENINGS, from: 72});
  const before = playback().timeline;
  await feed.reach(84);
  expect(playback().timeline).toBe(before);
  await feed.reach(87);
  expect(playback().timeline.messages).toHaveLength(before.messages.length + 1);
  expect(playback().timeline.roster).toBe(before.roster);
});

test('while Live is paused, other tabs hold the result back until the fan returns to live', async () => {
  const {backend} = await openLive({from: 100});
  await press('Pause');
  endRace(backend);
  await wait(6000);
  await press(/^Sessions, tab/);
  await settle();
  expect(screen.getByTestId(RACE)).toHaveTextContent(/Result held back/);
  await press(/Result held back/);
  await settle();
  await press('Back to live');
  await settle();
  expect(labels(/^P\d, /)).toHaveLength(4);
});

test('a moment is played again from just before it, and Live then returns by itself', async () => {
  const {feed} = await openLive({from: 300});
  act(() =>
    livePlayer.replay({kind: 'pass', numbers: [1, 16], fromT: timeAt(100), t: timeAt(103)}),
  );
  await settle();
  expect(shownSecond()).toBe(96);
  await waitInSteps(10_000);
  expect(shownSecond()).toBe(106);
  await waitInSteps(2000);
  expect(feed.second - shownSecond()).toBeLessThanOrEqual(2);
  expect(playback()).toMatchObject({behind: false, replaying: null, missed: null});
});

test('after time away, Live knows what the fan missed', async () => {
  await openLive({from: 100});
  const left = timeAt(shownSecond());
  await press(/^More, tab/);
  await wait(90_000);
  await press(/^Live, tab/);
  await settle();
  expect(playback().missed).toEqual({fromT: left, toT: timeAt(shownSecond())});
});

test('spoiler-free asks before Live shows a session, and again after a long time away', async () => {
  const frameAt = at => makeFrame(at, {intervals: []});
  const {backend} = await openLive({from: 100, frameAt, settings: {spoilerFree: true}});
  expect(screen.queryByTestId('row-NOR')).toBeNull();
  await press('Follow live');
  await settle();
  expect(screen.getByTestId('row-NOR')).toBeVisible();

  await press(/^More, tab/);
  await wait(100);
  jest.setSystemTime(Date.now() + 11 * 60_000);
  backend.offline = true;
  await press(/^Live, tab/);
  expect(screen.queryByTestId('row-NOR')).toBeNull();
  expect(screen.getByRole('button', {name: 'Continue watching'})).toBeVisible();
});

test("a finish that the TV has yet to show leaves the previous race's poll on Home", async () => {
  const now = '2026-03-29T06:40:00Z';
  jest.setSystemTime(Date.parse(now));
  const season = makeSeason();
  Object.assign(season.events[1].sessions[2], finishedAt(now));
  const open = {state: 'open', opensAt: now, closesAt: '2026-03-30T06:40:00Z', tallies: {}};
  const polls = ['2026-japan', '2026-china'].map(eventId => ({eventId, ...open}));
  await renderApp({routes: {...seasonRoutes(season), '/polls': polls}, settings: {tvDelayS: 40}});
  expect(await screen.findByTestId('vote-banner')).toHaveTextContent(/Chinese/);
  await wait(41_000);
  expect(screen.getByTestId('vote-banner')).toHaveTextContent(/Japanese/);
});
