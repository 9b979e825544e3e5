import {StyleSheet, View} from 'react-native';
import {radii, usePalette} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A pill that is on or off, inside a full-size target. `dot` is a colour to show before the label. */
export const Chip = ({label, dot, selected = false, ...rest}) => {
  const palette = usePalette();
  const look = {
    borderColor: selected ? palette.text : palette.border,
    backgroundColor: selected ? palette.text : palette.surface,
  };
  return (
    <Touchable role="checkbox" aria-checked={selected} style={styles.target} {...rest}>
      <View style={[styles.chip, look]}>
        {dot && <View style={[styles.dot, {backgroundColor: dot}]} />}
        {selected && !dot && <Icon name="check" size={14} colour="page" />}
        <AppText variant="value" colour={selected ? 'page' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
