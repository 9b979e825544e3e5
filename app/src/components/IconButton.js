import {StyleSheet} from 'react-native';
import {colours, radii, usePalette} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is what a screen reader says. */
export const IconButton = ({icon, label, active = false, style, ...rest}) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor: active ? colours.accent : palette.control}, style]}
      {...rest}
    >
      <Icon name={icon} size={20} colour={active ? colours.white : 'text'} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
