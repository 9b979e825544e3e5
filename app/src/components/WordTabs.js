import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

// Enough of the word before the chosen one shows to say that the row scrolls.
const LEAD_IN = 72;

/** Bare uppercase words that scroll sideways. `options` are `{value, label}`. */
export const WordTabs = ({options, value, onChange}) => {
  const scroller = useRef(null);
  const offsets = useRef({});

  useEffect(() => {
    // Scrolling at once would have the new page laid out twice.
    const frame = requestAnimationFrame(() =>
      scroller.current?.scrollTo({x: Math.max(0, (offsets.current[value] ?? 0) - LEAD_IN)}),
    );
    return () => cancelAnimationFrame(frame);
  }, [value]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="tablist" style={styles.words}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onLayout={({nativeEvent}) => (offsets.current[option.value] = nativeEvent.layout.x)}
            onPress={() => onChange(option.value)}
            style={styles.word}
          >
            <AppText variant="word" colour={option.value === value ? 'text' : 'ghost'}>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  words: {flexDirection: 'row', gap: 14, paddingHorizontal: space.gutter},
  word: {justifyContent: 'center'},
});
