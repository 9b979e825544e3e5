import {useCallback, useMemo, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {useSize} from '../../../hooks/useSize';
import {useWords} from '../../../hooks/useWords';
import {radii, usePalette} from '../../../theme';
import {columnsFor, figuresFor, gapsTo} from '../../../utils/tower/columns';
import {pinnedCars} from '../../../utils/tower/rows';
import {steady} from '../../steady';
import {TowerHeader} from './TowerHeader';
import {TowerRow} from './TowerRow';
import {useTowerScale} from './TowerText';

/** The tower's width with a figure and a tyre for each car, and with the tyre's age as well. */
export const NARROWEST = 168;
export const NARROW = 180;
const NAME_WIDTH = 96;
const ROW_HEIGHT = 24;
// A point less is better than scrolling for the last car.
const LEAST_ROW_HEIGHT = 23;
const MOST_ROW_HEIGHT = 54;
const ROWS_LEFT_TO_SCROLL = 3;

const planFor = (race, figure, width) => {
  // Outside races, lap and sector times need the room more.
  const ages = width >= (race ? NARROW : 2 * NARROW);
  const {columns, left} = columnsFor(race, figure, width - (ages ? NARROW : NARROWEST));
  const showsToLeader = [figure, ...columns].some(({key}) => key === 'toLeader');
  return {figure, columns, ages, showsToLeader, names: left >= NAME_WIDTH};
};

/**
 * The leaderboard, with as many columns as its `width` holds. Rows share its height, and where
 * they must scroll, the `chosen` car, the favourite and the cut stay in view. While there is a
 * `reference` row, the figure beside each car is its gap to that one.
 */
export const Tower = props => {
  const {rows, race, width, warning, chosen, favourites, reference, onChoose, onReference, onMap} =
    props;
  const t = useWords();
  const palette = usePalette();
  const scale = useTowerScale();
  const [size, onLayout] = useSize();
  const offset = useSharedValue(0);
  const [turns, turn] = useReducer(count => count + 1, 0);
  const figures = figuresFor(race);
  const [usual, after] = [turns, turns + 1].map(index => figures[index % figures.length]);
  const datum = reference?.code;
  const figure = useMemo(() => (datum ? gapsTo(datum) : usual), [datum, usual]);
  const dropReference = useCallback(() => onReference(null), [onReference]);
  const [next, onTurn] = datum ? [usual, dropReference] : [after, turn];
  const plan = useMemo(
    () => ({...planFor(race, figure, width / scale), scale}),
    [race, figure, width, scale],
  );

  const share = size ? size.height / rows.length : ROW_HEIGHT;
  const fits = share >= LEAST_ROW_HEIGHT;
  const height = fits ? Math.min(share, MOST_ROW_HEIGHT) : ROW_HEIGHT * scale;
  const pinned = fits
    ? []
    : pinnedCars(
        rows,
        [chosen, ...(favourites.driver ? [favourites.driver] : favourites.team)],
        Math.max(1, Math.floor(size.height / height) - ROWS_LEFT_TO_SCROLL),
      );

  return (
    <View
      role="group"
      aria-label={t('tower.title')}
      style={[styles.tower, {width, backgroundColor: palette.surface}]}
    >
      <TowerHeader {...{plan, next, warning, onMap, onTurn}} />
      <Scroller
        height={rows.length * height}
        scrolls={!fits}
        focusable={!onChoose}
        {...{offset, onLayout}}
      >
        {rows.map(row => {
          const pin = pinned.indexOf(row.number);
          return (
            <TowerRow
              key={row.number}
              {...{row, plan, height, offset, onChoose, t}}
              highest={pin < 0 ? null : pin * height}
              lowest={pin < 0 ? null : size.height - (pinned.length - pin) * height}
              chosen={row.number === chosen}
              ourDriver={row.number === favourites.driver}
              ourTeam={favourites.team.includes(row.number)}
            />
          );
        })}
      </Scroller>
    </View>
  );
};

const Scroller = steady(({height, scrolls, focusable, offset, onLayout, children}) => {
  const onScroll = useAnimatedScrollHandler(({contentOffset}) => offset.set(contentOffset.y));
  return (
    <Animated.ScrollView
      testID="tower-rows"
      onScroll={onScroll}
      onLayout={onLayout}
      scrollEnabled={scrolls}
      tabIndex={focusable ? 0 : undefined}
      style={styles.rows}
      contentContainerStyle={{height}}
    >
      {children}
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  tower: {
    flex: 1,
    overflow: 'hidden',
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.row,
  },
  rows: {flex: 1},
});
