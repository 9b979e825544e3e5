import {StyleSheet, View} from 'react-native';
import {radii, usePalette} from '../theme';

/** The upright bar at the start of a row, in a team's colour or, without one, grey. */
export const ColourBar = ({colour, style}) => {
  const palette = usePalette();
  return <View style={[styles.bar, {backgroundColor: colour ?? palette.border}, style]} />;
};

const styles = StyleSheet.create({bar: {width: 5, height: 28, borderRadius: radii.pill}});
