import {ActivityIndicator, StyleSheet} from 'react-native';
import {colours, radii, shadows, space, tint, usePalette} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const looksIn = palette => ({
  main: {fill: colours.accent, ink: colours.white},
  secondary: {fill: palette.control, ink: palette.text},
  destructive: {fill: tint(palette.bad, 0.1), ink: palette.bad},
});

/** `kind` is main, secondary or destructive. A compact one fits in a header or a row. */
export const PillButton = ({
  label,
  icon,
  kind = 'main',
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...rest
}) => {
  const {fill, ink} = looksIn(usePalette())[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        !compact && styles.large,
        kind === 'main' && shadows.glow,
        {backgroundColor: fill},
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} colour={ink} />
      )}
      <AppText variant={compact ? 'row' : 'button'} colour={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.gutter,
    borderRadius: radii.pill,
  },
  large: {minHeight: 54, paddingHorizontal: space.section, paddingVertical: space.s},
  label: {flexShrink: 1, textAlign: 'center'},
});
