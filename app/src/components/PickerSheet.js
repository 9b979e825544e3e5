import {StyleSheet, View} from 'react-native';
import {colours, radii, space, usePalette} from '../theme';
import {AppText} from './AppText';
import {ColourBar} from './ColourBar';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

/** A sheet that closes on a choice. `options` are `{value, label, detail?, colour?, disabled?}`. */
export const PickerSheet = ({visible, title, options, value, onChange, onClose}) => {
  const choose = option => {
    onChange(option.value);
    onClose();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <PickerRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export const PickerRow = ({option: {label, detail, colour, disabled}, chosen, onPress}) => {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, {borderColor: palette.border}]}
    >
      {colour && <ColourBar colour={colour} />}
      <View style={styles.texts}>
        <AppText variant="row">{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="meta" colour="muted" tabular>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.check, {borderColor: palette.ghost}, chosen && styles.chosen]}>
        {chosen && <Icon name="check" size={14} colour={colours.white} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
  check: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  chosen: {backgroundColor: colours.accent, borderColor: colours.accent},
});
