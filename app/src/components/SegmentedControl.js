import {StyleSheet, View} from 'react-native';
import {colours, radii, space, usePalette} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** One choice of a few. `options` are `{value, label}`; `label` names the choice to be made. */
export const SegmentedControl = ({label, options, value, onChange, style}) => (
  <View
    role="radiogroup"
    aria-label={label}
    style={[styles.track, {backgroundColor: usePalette().control}, style]}
  >
    {options.map(option => {
      const chosen = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.segment, chosen && styles.chosen]}
        >
          <AppText variant="row" colour={chosen ? colours.white : 'muted'} style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderRadius: radii.pill},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    // Little, since a phone shrinks a segment even below its longest word.
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
  },
  chosen: {backgroundColor: colours.accent},
  label: {textAlign: 'center'},
});
