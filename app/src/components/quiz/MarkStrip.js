import {StyleSheet, View} from 'react-native';
import {radii, space, usePalette} from '../../theme';

/** A dash for each question: thick if right, thin if wrong, grey if still to come. */
export const MarkStrip = ({marks, total, style}) => {
  const palette = usePalette();
  const lookOf = mark => {
    if (mark === undefined) return {backgroundColor: palette.border};
    return mark ? {backgroundColor: palette.good} : [styles.thin, {backgroundColor: palette.bad}];
  };
  return (
    <View aria-hidden style={[styles.strip, style]}>
      {Array.from({length: total}, (_, index) => (
        <View key={index} style={[styles.dash, lookOf(marks[index])]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', alignItems: 'center', gap: space.xs, height: 6},
  dash: {flex: 1, height: 6, borderRadius: radii.pill},
  thin: {height: 2},
});
