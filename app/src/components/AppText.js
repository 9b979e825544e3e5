import {StyleSheet} from 'react-native';
import {type, usePalette} from '../theme';
import {ScaledText} from './ScaledText';

const LARGE_FROM_SIZE = 19;
export const LARGE_TEXT_GROWTH = 1.2;

/**
 * All text in the app. `variant` names a type style, `colour` a palette entry or any colour, and
 * `tabular` sets digits at equal widths, as every time and gap must be. Large styles grow less with
 * the phone's text size than small ones, as the system's own do.
 */
export const AppText = ({variant = 'body', colour = 'text', tabular = false, style, ...rest}) => {
  const palette = usePalette();
  return (
    <ScaledText
      maxFontSizeMultiplier={type[variant].fontSize >= LARGE_FROM_SIZE ? LARGE_TEXT_GROWTH : 2}
      style={[
        variants[variant],
        tabular && styles.tabular,
        {color: palette[colour] ?? colour},
        style,
      ]}
      {...rest}
    />
  );
};

const variants = StyleSheet.create(type);
const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
