import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radii, tint, usePalette} from '../../theme';
import {LABEL} from '../../utils/mapLabels';
import {AppText} from '../AppText';

const DOT = 11;
const LARGE_DOT = 17;

/** A dot and a code for each entry, where the scene has them. Those in `marked` stand out. */
export const CarMarkers = memo(({entries, marked, scene}) => (
  <View style={styles.layer}>
    {entries.map(entry => (
      <Marker key={entry.number} {...entry} marked={marked.includes(entry.number)} scene={scene} />
    ))}
  </View>
));

const placedAt = (x, y) => {
  'worklet';
  return {opacity: 1, transform: [{translateX: x}, {translateY: y}]};
};

const Marker = memo(({number, code, colour, marked, scene}) => {
  const palette = usePalette();
  const dotPlace = useAnimatedStyle(() => {
    const spot = scene.get().spots[number];
    return spot ? placedAt(spot.x, spot.y) : {opacity: 0};
  });
  const labelPlace = useAnimatedStyle(() => {
    const spot = scene.get().spots[number];
    return spot ? placedAt(spot.x + spot.labelX, spot.y + spot.labelY) : {opacity: 0};
  });
  const dotLook = {backgroundColor: colour, borderColor: marked ? palette.text : palette.page};
  const labelLook = {
    backgroundColor: marked ? palette.text : tint(palette.page, 0.85),
    borderColor: colour,
  };

  return (
    <>
      <Animated.View style={[styles.label, marked && styles.onTop, labelLook, labelPlace]}>
        <AppText
          variant="caps"
          colour={marked ? 'page' : 'text'}
          allowFontScaling={false}
          style={styles.code}
        >
          {code}
        </AppText>
      </Animated.View>
      <Animated.View
        testID={`dot-${code}`}
        style={[styles.dot, marked && [styles.large, styles.onTop], dotLook, dotPlace]}
      />
    </>
  );
});

const centred = (width, height) => ({width, height, left: -width / 2, top: -height / 2});

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
  dot: {
    position: 'absolute',
    ...centred(DOT, DOT),
    zIndex: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: {...centred(LARGE_DOT, LARGE_DOT), borderWidth: 2},
  onTop: {zIndex: 2},
  label: {
    position: 'absolute',
    ...centred(LABEL.width, LABEL.height),
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 2,
  },
  code: {fontSize: 10, letterSpacing: 0, userSelect: 'none'},
});
