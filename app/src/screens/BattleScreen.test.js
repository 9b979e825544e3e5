import {screen} from '@testing-library/react-native';
import {LAP_S, makeFrame} from '../../test/madeUpRace';
import {openLive} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';

const isInBattle = () => screen.queryByText('Mini-sectors') !== null;

const openBattle = async (changesAt, session) => {
  const frameAt = second => makeFrame(second, {intervals: [600, 3000, 4000], ...changesAt(second)});
  const live = await openLive({from: 200, frameAt, ...session});
  await press(/^Battle for P1,/);
  await wait(100);
  return live;
};

test('Acceptance 4: deltas follow each mini-sector, and two laps over 1.5 s end it', async () => {
  const gapAt = second => (second < 203 ? 600 : second < 208 ? 400 : 1600);
  const {backend, feed} = await openBattle(second => ({intervals: [gapAt(second), 3000, 4000]}));
  expect(screen.getByTestId('battle-gap')).toHaveTextContent('+0.6');
  expect(screen.getByText('No change in the last lap')).toBeVisible();

  await feed.reach(209);
  expect(screen.getByTestId('newest-delta')).toHaveAccessibleName('Mini-sector 5: −0.2');
  expect(screen.getByText('LEC gained 0.2 s in the last lap')).toBeVisible();
  await feed.reach(215);
  expect(screen.getByTestId('newest-delta')).toHaveAccessibleName('Mini-sector 6: +1.2');

  await feed.reach(208 + 2 * LAP_S);
  expect(isInBattle()).toBe(true);
  await feed.reach(211 + 2 * LAP_S);
  expect(isInBattle()).toBe(false);
  expect(screen.getByText('Battle over: the gap was over 1.5 s for 2 laps.')).toBeVisible();
  expect(backend.sockets).toHaveLength(1);
});

test.each([
  [{path: 'pit'}, 'Battle over: Charles Leclerc pitted.'],
  [{state: 'retired', place: null}, 'Battle over: Charles Leclerc retired.'],
])('%j returns to Live, which says why for a while', async (change, reason) => {
  const {feed} = await openBattle(second => second >= 203 && {cars: {1: change}});
  await feed.reach(206);
  expect(screen.getByText(reason)).toBeVisible();
  await feed.reach(217);
  expect(screen.queryByText(reason)).toBeNull();
});

test('in a train, any two neighbours can be compared', async () => {
  await openBattle(() => ({intervals: [600, 900, 4000]}));
  await press('LEC–PIA');
  expect(screen.getByTestId('battle-gap')).toHaveTextContent('+0.9');
});

test('it says "Reconnecting" like Live, and closes when the session ends', async () => {
  const {feed} = await openBattle(() => ({}), {to: 210});
  feed.paused = true;
  await feed.reach(207);
  expect(screen.getByText('Reconnecting')).toBeVisible();
  feed.paused = false;
  await feed.reach(213);
  expect(screen.getByText('No session running')).toBeVisible();
});
