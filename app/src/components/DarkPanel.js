import {StyleSheet, View} from 'react-native';
import {palettes, radii, space, Tone} from '../theme';

/** The dark card at the top of a light page. */
export const DarkPanel = ({style, ...rest}) => (
  <Tone value="dark">
    <View style={[styles.panel, style]} {...rest} />
  </Tone>
);

const styles = StyleSheet.create({
  panel: {
    gap: space.s,
    padding: space.l,
    borderRadius: radii.sheet,
    backgroundColor: palettes.dark.surface,
  },
});
