import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, fonts, palettes, radii, space} from '../../../theme';
import {Icon} from '../../Icon';
import {TowerText} from './TowerText';

export const TYRE_WIDTH = {alone: 20, withAge: 38};
const TYRE = 15;
const CUT_WORD_HEIGHT = 10;
const palette = palettes.dark;

/** Position, team colour and name. The position of a car that is `ours` is on a blue block. */
export const Rank = memo(({position, name, colour, out, ours, scale, wide}) => (
  <>
    <View style={[styles.position, {width: 22 * scale}, ours && styles.ours]}>
      <TowerText colour={out && !ours ? 'muted' : 'text'} style={styles.bold}>
        {position}
      </TowerText>
    </View>
    <View style={[styles.bar, {backgroundColor: out ? palette.border : colour}]} />
    <TowerText
      variant="value"
      colour={out ? 'muted' : 'text'}
      numberOfLines={1}
      style={[styles.name, wide ? styles.fullName : {minWidth: 33 * scale}]}
    >
      {name}
    </TowerText>
  </>
));

/** A figure on the right of a cell, which takes all the room that is left if it has no `width`. */
export const Cell = memo(({text, colour, width}) => (
  <TowerText colour={colour} numberOfLines={1} style={[styles.cell, width ? {width} : styles.rest]}>
    {text}
  </TowerText>
));

/** A small tag: `filled` with its colour, outlined in it (`dashed` for a forecast), or `bare`. */
export const Mark = memo(({text, colour, filled, dashed, bare}) => (
  <TowerText
    colour={filled ? colours.ink : colour}
    allowFontScaling={false}
    style={[
      styles.mark,
      !bare && [styles.tag, {borderColor: colour}],
      dashed && styles.dashed,
      filled && {backgroundColor: colour},
    ]}
  >
    {text}
  </TowerText>
));

/** The compound's letter in its ring, as on TV. */
export const Tyre = ({compound}) => (
  <TowerText
    colour={colours.tyres[compound]}
    allowFontScaling={false}
    style={[styles.tyre, {borderColor: colours.tyres[compound]}]}
  >
    {compound[0].toUpperCase()}
  </TowerText>
);

const STATUS_ICONS = {
  finished: {name: 'flag', filled: true},
  pit: {name: 'home', colour: 'muted'},
  garage: {name: 'home', colour: 'muted'},
  stopped: {name: 'close', colour: 'bad'},
};

/** The tyre and the laps that it has done or, in their place, a sign for a row's `status`. */
export const TyreCell = memo(({compound, age, status, width}) => {
  const tyre = compound && (
    <>
      <Tyre compound={compound} />
      {age !== null && (
        <TowerText colour="muted" allowFontScaling={false} style={styles.age}>
          {age}
        </TowerText>
      )}
    </>
  );
  const away = STATUS_ICONS[status] && <Icon {...STATUS_ICONS[status]} size={14} />;
  return <View style={[styles.tyreCell, width && [styles.spaced, {width}]]}>{away || tyre}</View>;
});

/** Neighbours of one colour are drawn as one bar: `[colour, how many]`. */
const runsOf = names =>
  names.reduce((runs, name) => {
    if (runs.at(-1)?.[0] === name) runs.at(-1)[1]++;
    else runs.push([name, 1]);
    return runs;
  }, []);

/** A fast lap's mini-sectors, from a row's `fastLap`. The better the time, the thicker its bar. */
export const FastLapCell = memo(({fastLap, style}) => (
  <View testID="fast-lap" style={[styles.bars, style]}>
    {runsOf(fastLap.split(',')).map(([name, flex], index) => (
      <View key={index} style={[styles[name], {flex}]} />
    ))}
  </View>
));

/** Lies along the top of the first row that would be knocked out. */
export const CutLine = ({word}) => (
  <View testID="cut-line" style={styles.cut}>
    <TowerText variant="caps" colour="page" allowFontScaling={false} style={styles.cutWord}>
      {word}
    </TowerText>
  </View>
);

const styles = StyleSheet.create({
  position: {alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
  ours: {backgroundColor: colours.accent},
  bold: fonts.bold,
  bar: {width: 3, height: '64%', marginRight: 5, borderRadius: radii.pill},
  name: fonts.heavy,
  fullName: {width: 136},
  cell: {textAlign: 'right'},
  rest: {flex: 1},
  mark: {...fonts.heavy, fontSize: 10, lineHeight: 12, marginLeft: 2, textAlign: 'center'},
  tag: {minWidth: 14, paddingHorizontal: 1, borderWidth: 1, borderRadius: 3, overflow: 'hidden'},
  dashed: {borderStyle: 'dashed'},
  tyreCell: {flexDirection: 'row', alignItems: 'center', gap: 2},
  spaced: {paddingLeft: 5},
  tyre: {
    ...fonts.heavy,
    width: TYRE,
    height: TYRE,
    fontSize: 8,
    lineHeight: TYRE - 3,
    textAlign: 'center',
    borderRadius: TYRE / 2,
    borderWidth: 1.5,
  },
  age: {fontSize: 11},
  bars: {flexDirection: 'row', alignItems: 'flex-end', height: 4},
  none: {height: 1, backgroundColor: colours.sectors.none},
  yellow: {height: 2, backgroundColor: colours.sectors.yellow},
  green: {height: 3, backgroundColor: colours.sectors.green},
  purple: {height: 4, backgroundColor: colours.sectors.purple},
  cut: {position: 'absolute', top: -1, left: 0, right: 0, height: 2, backgroundColor: palette.bad},
  cutWord: {
    position: 'absolute',
    top: 1 - CUT_WORD_HEIGHT / 2,
    left: 62,
    paddingHorizontal: space.xs,
    fontSize: 8,
    lineHeight: CUT_WORD_HEIGHT,
    backgroundColor: palette.bad,
  },
});
