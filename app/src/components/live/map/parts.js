/* What the map's signs, labels and dots are built from. */
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../AppText';
import {OWN_LAYER} from './ownLayer';

/** The style of a box whose middle is at its parent's corner. */
export const centred = (width, height) => ({
  position: 'absolute',
  width,
  height,
  left: -width / 2,
  top: -height / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

/** What is in one layer is drawn under all of the next, whatever its own `zIndex`. */
export const Layer = ({children}) => (
  <View collapsable={false} style={styles.layer}>
    {children}
  </View>
);

/** Text keeps its size here, as room is made for it by the point. The tower has the same in large. */
export const MapText = ({style, ...rest}) => (
  <AppText
    variant="caps"
    allowFontScaling={false}
    numberOfLines={1}
    style={[styles.text, style]}
    {...rest}
  />
);

export const HIDDEN = {opacity: 0};

/** The animated style of something at a point on the map. */
export const placedAt = (x, y, opacity = 1) => {
  'worklet';
  return {opacity, transform: [{translateX: x}, {translateY: y}]};
};

const styles = StyleSheet.create({
  layer: {position: 'absolute', width: '100%', height: '100%', zIndex: 0, pointerEvents: 'none'},
  text: {fontSize: 10, lineHeight: 12, letterSpacing: 0, userSelect: 'none'},
});

export const MOVING = {position: 'absolute', width: 1, height: 1, ...OWN_LAYER};
