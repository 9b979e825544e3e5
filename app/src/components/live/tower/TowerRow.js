import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colours, space, tint, usePalette} from '../../../theme';
import {timeText} from '../../../utils/timeText';
import {figureText, rowLabel, tallyText} from '../../../utils/tower/text';
import {ColourBar} from '../../ColourBar';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {FastLapCell, GainedCell, TyreCell} from './TowerCells';
import {TowerText} from './TowerText';

const SLIDE = {duration: 450};

const figureColour = row => {
  if (row.out) return 'muted';
  if (row.fastest && !row.race) return colours.sectors.purple;
  return row.attacking ? 'link' : 'text';
};

/** One of `towerRows`, which slides to its position. A `wide` one also has lap times. */
export const TowerRow = memo(({figure, wide, height, chosen, favourite, onChoose, ...row}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const top = (row.position - 1) * height;
  const sliding = useAnimatedStyle(() => ({transform: [{translateY: withTiming(top, SLIDE)}]}));
  const danger = row.belowCut && {backgroundColor: tint(palette.bad, 0.08)};

  // The button is the row's ground, and lets the lighter slot show through while it is pressed.
  return (
    <Animated.View style={[styles.slot, {backgroundColor: palette.ghost}, sliding]}>
      <Touchable
        testID={`row-${row.code}`}
        aria-label={rowLabel(row, {figure, wide}, t)}
        aria-expanded={chosen}
        onPress={() => onChoose(chosen ? null : row.number)}
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: chosen ? palette.highlight : palette.surface},
        ]}
      />
      <View
        aria-hidden
        testID={`cells-${row.code}`}
        style={[styles.row, {height, borderColor: palette.border}, danger]}
      >
        <Rank position={row.position} colour={row.colour} out={row.out} width={height * 0.45} />
        <View style={styles.main}>
          <View style={styles.line}>
            <Code code={row.code} out={row.out} favourite={favourite} />
            <TowerText
              variant="value"
              colour={figureColour(row)}
              numberOfLines={1}
              style={styles.figure}
            >
              {figureText(row, figure, t)}
            </TowerText>
          </View>
          <Condition
            status={row.status}
            out={row.out}
            compound={row.compound}
            tyreAge={row.tyreAge}
            fastLap={row.fastLap}
            fastest={row.race && row.fastest}
            gained={row.gained}
            tally={row.race || wide ? null : tallyText(row, t)}
          />
        </View>
        {wide && <LapTimes row={row} figure={figure} />}
      </View>
    </Animated.View>
  );
});

const Rank = memo(({position, colour, out, width}) => (
  <>
    <TowerText
      variant="row"
      colour={out ? 'muted' : 'text'}
      style={[styles.position, {minWidth: width}]}
    >
      {position}
    </TowerText>
    <ColourBar colour={out ? null : colour} style={styles.bar} />
  </>
));

const Code = memo(({code, out, favourite}) => (
  <View style={styles.code}>
    <TowerText variant="row" colour={out ? 'muted' : 'text'}>
      {code}
    </TowerText>
    {favourite && <Icon name="star" size={9} colour="link" filled />}
  </View>
));

const Condition = memo(({status, out, compound, tyreAge, fastLap, fastest, gained, tally}) => {
  const {t} = useTranslation();
  const word = status && status !== 'finished' && t(`tower.${status}`);
  return (
    <View style={[styles.line, styles.condition]}>
      {!out && <TyreCell compound={compound} age={fastLap ? null : tyreAge} />}
      {fastLap ? <FastLapCell fastLap={fastLap} /> : !out && <View style={styles.main} />}
      {fastest && <Icon name="stopwatch" size={13} colour={colours.sectors.purple} />}
      {status === 'finished' && <Icon name="flag" size={12} filled />}
      {word ? (
        <TowerText
          variant={out ? 'meta' : 'caps'}
          colour={out ? 'muted' : 'warning'}
          numberOfLines={1}
          style={styles.word}
        >
          {word}
        </TowerText>
      ) : (
        <GainedCell gained={gained} />
      )}
      {!word && !fastLap && tally && (
        <TowerText colour="muted" numberOfLines={1} style={styles.word}>
          {tally}
        </TowerText>
      )}
    </View>
  );
});

/** The figure for the last column of a wide row: the best lap, unless that is already shown. */
export const extraFigure = figure => (figure === 'best' ? 'toLeader' : 'best');

const LapTimes = ({row, figure}) => {
  const {t} = useTranslation();
  const bestColour = row.fastest ? colours.sectors.purple : 'text';
  return (
    <View style={styles.times}>
      <View style={styles.time}>
        <TowerText variant="value">{timeText(row.lastLapMs)}</TowerText>
        <TowerText colour="muted">{tallyText(row, t)}</TowerText>
      </View>
      <View style={styles.time}>
        <TowerText variant="value" colour={bestColour}>
          {figureText(row, extraFigure(figure), t)}
        </TowerText>
      </View>
    </View>
  );
};

/** The share of a wide row that its two columns of lap times take. */
export const TIMES_WIDTH = '48%';

const styles = StyleSheet.create({
  slot: {position: 'absolute', top: 0, left: 0, right: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  position: {textAlign: 'center'},
  bar: {width: 3, height: 30, marginLeft: 3, marginRight: 6},
  main: {flex: 1, gap: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 2},
  condition: {minHeight: 16},
  code: {flexDirection: 'row'},
  figure: {flex: 1, textAlign: 'right'},
  word: {flexShrink: 1},
  times: {width: TIMES_WIDTH, flexDirection: 'row'},
  time: {flex: 1, alignItems: 'flex-end', gap: 2},
});
