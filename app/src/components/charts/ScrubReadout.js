import {StyleSheet, View} from 'react-native';
import {colours, radii, space, tint, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {useScrubbedX} from './ScrubProvider';

export const STRIP_HEIGHT = 28;
const DOT = 10;

/** The upright line under the finger, with a dot on each line that it crosses. */
export const ScrubCursor = ({plot, readout}) => {
  const palette = usePalette();
  const x = useScrubbedX();
  if (x === null) return null;
  const crossings = readout(x).values.filter(({y}) => y != null);
  return (
    <View style={[styles.cursor, {transform: [{translateX: plot.xOf(x)}]}]}>
      <View style={[styles.line, {height: plot.bottom, backgroundColor: palette.muted}]} />
      {crossings.map(({id, y, colour = palette.text}) => (
        <View
          key={id}
          style={[styles.dot, {backgroundColor: colour, transform: [{translateY: plot.yOf(y)}]}]}
        />
      ))}
    </View>
  );
};

/** Covers a chart's title with the values under the finger, where the finger cannot hide them. */
export const ScrubStrip = ({readout}) => {
  const palette = usePalette();
  const x = useScrubbedX();
  if (x === null) return null;
  const {label, values} = readout(x);
  const backgroundColor = tint(values[0]?.colour ?? colours.accent, 0.3);
  return (
    <View testID="scrub-strip" style={[styles.cover, {backgroundColor: palette.page}]}>
      <View style={[styles.strip, {backgroundColor}]}>
        <AppText variant="value" tabular style={styles.label}>
          {label}
        </AppText>
        {values.map(({id, name, text}) => (
          <View key={id} style={styles.value}>
            <AppText variant="meta">{name}</AppText>
            <AppText variant="row" tabular>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cursor: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  line: {width: 2, marginLeft: -1},
  dot: {
    position: 'absolute',
    top: -DOT / 2,
    left: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: radii.pill,
  },
  cover: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
    minHeight: STRIP_HEIGHT,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  label: {flexGrow: 1},
  value: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
});
