import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../theme';

/** Anything that can be tapped: big enough for a thumb, and dimmed while it is pressed. */
export const Touchable = ({role = 'button', disabled = false, style, ...rest}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
});
