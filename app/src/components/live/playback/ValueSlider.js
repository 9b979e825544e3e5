import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Slider from '@react-native-community/slider';
import {TOUCH_SIZE, usePalette} from '../../../theme';

/**
 * `[shown, handlers]` for a ValueSlider. `shown` follows the finger, and `onChange` is called once
 * it lifts. A screen reader's step comes with no finger, and applies at once.
 */
export const useSliding = (value, onChange) => {
  const isHeld = useRef(false);
  const [held, setHeld] = useState(null);
  const handlers = {
    onSlidingStart: () => {
      isHeld.current = true;
      setHeld(value);
    },
    onValueChange: next => (isHeld.current ? setHeld(next) : onChange(next)),
    onSlidingComplete: next => {
      isHeld.current = false;
      onChange(next);
      setHeld(null);
    },
  };
  return [held ?? value, handlers];
};

/** A slider from 0 to `most`. `text` is its value as a screen reader says it. */
export const ValueSlider = ({label, text, value, most, style, ...rest}) => {
  const palette = usePalette();
  return (
    <Slider
      testID="slider"
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{text}}
      aria-valuemin={0}
      aria-valuemax={most}
      aria-valuenow={Math.round(value)}
      aria-valuetext={text}
      value={value}
      maximumValue={most}
      // Without a step, Android's slider has 128 positions, whatever its range.
      step={1}
      minimumTrackTintColor={palette.link}
      maximumTrackTintColor={palette.ghost}
      thumbTintColor={palette.text}
      style={[styles.slider, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({slider: {height: TOUCH_SIZE}});
