import {StyleSheet} from 'react-native';
import {radii, shadows, space, usePalette} from '../theme';
import {Touchable} from './Touchable';

/** A raised panel that opens something. */
export const Card = ({style, ...rest}) => (
  <Touchable style={[styles.card, {backgroundColor: usePalette().surface}, style]} {...rest} />
);

const styles = StyleSheet.create({
  card: {padding: space.gutter, borderRadius: radii.card, ...shadows.resting},
});
