import {StyleSheet, View} from 'react-native';
import {radii, tint, usePalette} from '../theme';
import {AppText} from './AppText';

/** A dot and a word on a tint of one hue: a palette entry or a #RRGGBB colour. */
export const StatusPill = ({label, colour, style, ...rest}) => {
  const hue = usePalette()[colour] ?? colour;
  return (
    <View style={[styles.pill, {backgroundColor: tint(hue, 0.12)}, style]} {...rest}>
      <View style={[styles.dot, {backgroundColor: hue}]} />
      <AppText variant="caps" colour={hue} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
