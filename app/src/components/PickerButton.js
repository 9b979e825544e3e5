import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {radii, space, usePalette} from '../theme';
import {spoken} from '../utils/phrases';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PickerSheet} from './PickerSheet';
import {Touchable} from './Touchable';

/** A pill that shows a choice, as `text` or its label, and opens a PickerSheet. Children lead it. */
export const PickerButton = ({title, text, options, value, onChange, style, children}) => {
  // Null until the first tap, so that a screen does not build sheets that nobody opens.
  const [open, setOpen] = useState(null);
  const label = options.find(option => option.value === value)?.label;
  return (
    <>
      <Touchable
        aria-label={spoken(title, label)}
        onPress={() => setOpen(true)}
        style={[styles.pill, {backgroundColor: usePalette().control}, style]}
      >
        {children}
        <AppText variant="row" tabular style={styles.text}>
          {text ?? label}
        </AppText>
        <Icon name="down" size={14} colour="muted" />
      </Touchable>
      {open !== null && (
        <PickerSheet
          visible={open}
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radii.pill,
  },
  // Not flexGrow, with which a phone stretches the pill across the screen.
  text: {flexShrink: 1, marginRight: 'auto'},
});
