import {Dimensions, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {makeFrame, timeAt} from '../../test/madeUpRace';
import {cellsOf, openLive} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';

const FIELD = Array(21).fill(2000);
const ROW_HEIGHT = 24;
const always = changes => second => makeFrame(second, changes);
const holdPhone = (width, height) => useSafeAreaFrame.mockReturnValue({x: 0, y: 0, width, height});

// React Native's stand-in for a phone has its text at twice the size.
beforeAll(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}}));

const giveTower = async height => {
  const layout = {width: 180, height};
  fireEvent(screen.getByTestId('tower-rows'), 'layout', {nativeEvent: {layout}});
  await wait(500);
};

/** Where a row is drawn in the tower's window, counted in rows from its top. */
const slotOf = code => {
  const slot = screen.getByTestId(`slot-${code}`);
  return slot.props.jestAnimatedStyle.value.transform[0].translateY / ROW_HEIGHT;
};

test('22 rows fit in 528 points; in less, the favourite stays in view, on a ground of its own', async () => {
  holdPhone(390, 844);
  await openLive({settings: {favDriverId: 'driver-20'}, frameAt: always({intervals: FIELD})});
  await giveTower(22 * ROW_HEIGHT);
  expect(['NOR', 'D20', 'D22'].map(slotOf)).toEqual([0, 19, 21]);
  expect(screen.getByTestId('tower-rows').props.scrollEnabled).toBe(false);

  await giveTower(12 * ROW_HEIGHT);
  expect(['NOR', 'D20', 'D22'].map(slotOf)).toEqual([0, 11, 21]);
  const groundOf = code => StyleSheet.flatten(cellsOf(code).props.style).backgroundColor;
  expect(groundOf('D20')).not.toBe(groundOf('D19'));
});

test('in a tower that scrolls, the cut and the cars at risk stay in view under the leaders', async () => {
  holdPhone(320, 568);
  await openLive({type: 'Q', frameAt: always({part: 1, cutoff: 16, intervals: FIELD})});
  await giveTower(12 * ROW_HEIGHT);
  expect(['NOR', 'D5', 'D16', 'D17', 'D22'].map(slotOf)).toEqual([0, 4, 5, 6, 11]);
  const hidden = {includeHiddenElements: true};
  expect(within(cellsOf('D17')).getByTestId('cut-line', hidden)).toBeTruthy();
});

test('full timing has places gained under that name', async () => {
  holdPhone(390, 844);
  await openLive();
  await press('Full timing');
  expect(screen.getByTestId('tower-header')).toHaveTextContent(
    /Last lapBest lapPlaces gainedStops/,
  );
  expect(cellsOf('PIA')).toHaveTextContent('3PIA+3.01:01.0021:00.200▲11M7');
  await press('Map');
  expect(screen.getByLabelText('Track map')).toBeVisible();
});

test.each([
  ['on its side', 844, 390],
  ['on a tablet', 820, 1180],
])('%s, Live and Battle have map, timing and moments together', async (shape, width, height) => {
  holdPhone(width, height);
  await openLive({
    frameAt: always({intervals: [600, 3000, 400]}),
    moments: [{t: timeAt(1), lap: 1, kind: 'start', numbers: []}],
  });
  const showsAll = () => {
    expect(screen.getByLabelText('Track map')).toBeVisible();
    expect(screen.getByLabelText(/^P4, Lewis Hamilton, \+0\.4/)).toBeVisible();
    expect(screen.getByTestId('moments')).toHaveTextContent(/Lights out/);
  };
  showsAll();
  expect(cellsOf('HAM')).toHaveTextContent(/1:01\.0031:00\.300/);
  await press(/^Battle for P3/);
  await wait(100);
  expect(screen.getByTestId('battle-gap')).toHaveTextContent('+0.4');
  showsAll();
});
