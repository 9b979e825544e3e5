import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {colours, palettes, radii, space, tint} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {markOf} from '../../../utils/tower/marks';
import {rowLabel} from '../../../utils/tower/text';
import {steady} from '../../steady';
import {Cell, CutLine, FastLapCell, Mark, Rank, TYRE_WIDTH, TyreCell} from './TowerCells';

const SLIDE = {duration: 450};
const palette = palettes.dark;

// The gap to the leader changes most often of all, and is mostly not on show.
const isSame = (before, now) => {
  for (const name in now) if (name !== 'row' && before[name] !== now[name]) return false;
  for (const name in now.row) {
    const isShown = name !== 'gapToLeaderMs' || now.plan.showsToLeader;
    if (isShown && before.row[name] !== now.row[name]) return false;
  }
  return true;
};

/**
 * A row's place in the tower, to which it slides. A pinned one goes no further up the scrolling
 * tower's window than `highest`, and no further down than `lowest`.
 */
const Slot = steady(({code, index, height, offset, highest, lowest, children}) => {
  const slot = useDerivedValue(() => withTiming(index, SLIDE));
  const place = useAnimatedStyle(() => {
    const top = slot.get() * height;
    const translateY =
      highest === null ? top : clamp(top, offset.get() + highest, offset.get() + lowest);
    return {transform: [{translateY}]};
  });
  return (
    <Animated.View
      testID={`slot-${code}`}
      style={[styles.slot, {height}, highest !== null && styles.pinned, place]}
    >
      {children}
    </Animated.View>
  );
});

/** One of `towerRows`, with the columns of a `plan`. Without `onChoose` it is no button. */
export const TowerRow = memo(props => {
  const {row, plan, height, offset, highest, lowest, chosen, ourDriver, ourTeam, onChoose, t} =
    props;
  const label = spoken(rowLabel(row, plan, t), (ourDriver || ourTeam) && t('common.favourite'));

  return (
    <Slot code={row.code} index={row.position - 1} {...{height, offset, highest, lowest}}>
      <View
        aria-hidden
        testID={`cells-${row.code}`}
        style={[
          styles.cells,
          row.belowCut && styles.atRisk,
          ourTeam && styles.ourTeam,
          ourDriver && styles.ourDriver,
          chosen && styles.chosen,
        ]}
      >
        <Rank
          position={row.position}
          name={plan.names ? row.name : row.code}
          colour={row.colour}
          out={row.out}
          ours={ourDriver || ourTeam}
          scale={plan.scale}
          wide={plan.names}
        />
        <Figures row={row} plan={plan} t={t} />
        {row.fastLap != null && <FastLapCell fastLap={row.fastLap} style={styles.fastLap} />}
        {row.firstOut && <CutLine word={t('tower.cut')} />}
      </View>
      {onChoose ? (
        <Pressable
          role="button"
          testID={`row-${row.code}`}
          aria-label={label}
          aria-expanded={chosen}
          onPress={() => onChoose(chosen ? null : row.number)}
          style={chosen ? chosenButton : button}
        />
      ) : (
        <View accessible role="group" aria-label={label} style={StyleSheet.absoluteFill} />
      )}
    </Slot>
  );
}, isSame);

const Figures = ({row, plan: {figure, columns, ages, scale}, t}) => {
  const mark = markOf(row, t);
  const cellOf = (column, width) => (
    <Cell
      key={column.key}
      text={column.text(row, t)}
      colour={row.out ? 'muted' : column.colour(row)}
      width={width}
    />
  );
  // In a race a car's gap means nothing while it is in the pits or out, so the word takes its place.
  const saysStatus = row.race && row.status !== null && row.status !== 'finished';
  const hasTyre = !(row.race && row.out && columns.length === 0);

  return (
    <>
      {mark && <Mark {...mark} />}
      {saysStatus ? (
        <Cell text={t(`tower.${row.status}`)} colour={row.out ? 'muted' : 'warning'} />
      ) : (
        cellOf(figure)
      )}
      {columns.map(column => cellOf(column, column.width * scale))}
      {hasTyre && (
        <TyreCell
          compound={row.out ? null : row.compound}
          age={ages ? row.tyreAge : null}
          status={saysStatus ? null : row.status}
          width={TYRE_WIDTH[ages ? 'withAge' : 'alone']}
        />
      )}
    </>
  );
};

const button = ({pressed}) => [StyleSheet.absoluteFill, pressed && styles.pressed];
const chosenButton = state => [button(state), styles.outline];

const styles = StyleSheet.create({
  slot: {position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.surface},
  pinned: {zIndex: 1},
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.control,
  },
  atRisk: {backgroundColor: tint(palette.bad, 0.12)},
  ourTeam: {backgroundColor: tint(colours.accent, 0.2)},
  ourDriver: {backgroundColor: tint(colours.accent, 0.45)},
  chosen: {backgroundColor: palette.control},
  outline: {borderWidth: 1.5, borderColor: palette.text, borderRadius: radii.row / 2},
  pressed: {backgroundColor: tint(palette.text, 0.12)},
  fastLap: {position: 'absolute', left: 28, right: space.xs, bottom: 0},
});
