import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSize} from '../hooks/useSize';
import {colours, space, TOUCH_SIZE, type} from '../theme';
import {AppText} from './AppText';
import {emsOf} from './FittedText';
import {Touchable} from './Touchable';

const GAP = 14;
const LEAST_GAP = 4;
const SMALLEST_CAPITALS = 15;
const SMALLEST = 11;

/** The largest type in which all the words fit on a line: in capitals, or else as they are written. */
const fittingType = (labels, width) => {
  const fits = (words, size, gap) =>
    words.reduce((sum, word) => sum + Math.max(TOUCH_SIZE, emsOf(word) * size) + gap, -gap) <=
    width;
  const capitals = labels.map(label => label.toUpperCase());
  for (let fontSize = type.word.fontSize; fontSize >= SMALLEST_CAPITALS; fontSize--) {
    if (fits(capitals, fontSize, GAP)) return {fontSize};
  }
  let fontSize = type.button.fontSize;
  while (fontSize > SMALLEST && !fits(labels, fontSize, LEAST_GAP)) fontSize--;
  return {fontSize, textTransform: 'none'};
};

/** Bare words, sized so that all are in view. `options` are `{value, label}`. */
export const WordTabs = ({options, value, onChange}) => {
  const [size, onLayout] = useSize();
  const screen = useWindowDimensions();
  const width = (size ?? screen).width - 2 * space.gutter;
  const fitted = fittingType(
    options.map(option => option.label),
    width,
  );
  // The ghost's contrast is enough only for large text, so small words are told apart by a rule.
  const small = fitted.fontSize < type.section.fontSize;
  const idle = small ? 'muted' : 'ghost';

  return (
    <View role="tablist" onLayout={onLayout} style={[styles.words, small && styles.spread]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.word}
        >
          <AppText variant="word" colour={option.value === value ? 'text' : idle} style={fitted}>
            {option.label}
          </AppText>
          {small && option.value === value && <View style={styles.rule} />}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  words: {flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, paddingHorizontal: space.gutter},
  spread: {justifyContent: 'space-between', columnGap: LEAST_GAP},
  word: {alignItems: 'center', justifyContent: 'center'},
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xs,
    height: 3,
    borderRadius: 2,
    backgroundColor: colours.accent,
  },
});
