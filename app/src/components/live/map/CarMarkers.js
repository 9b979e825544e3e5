import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue, withTiming} from 'react-native-reanimated';
import {radii, usePalette} from '../../../theme';
import {LABEL, SLOTS} from '../../../utils/map/labels';
import {AppText} from '../../AppText';
import {OWN_LAYER} from './ownLayer';

const DOT = 11;
const LARGE_DOT = 17;
const TETHER = 20;
const GLIDE = {duration: 220};

/** A dot and a code for each entry, where the scene has them. Those in `marked` stand out. */
export const CarMarkers = memo(({entries, marked, map: {scene, labels}}) => (
  <View style={styles.layer}>
    {entries.map(({number, code, colour}) => (
      <Marker
        key={number}
        {...{number, code, colour, scene, labels}}
        marked={marked.includes(number)}
      />
    ))}
  </View>
));

const Marker = memo(({number, code, colour, marked, scene, labels}) => {
  const palette = usePalette();
  const place = useAnimatedStyle(() => {
    const spot = scene.get().spots[number];
    if (!spot) return {opacity: 0};
    return {opacity: 1, transform: [{translateX: spot.x}, {translateY: spot.y}]};
  });

  // The label travels with the dot, so these run only while it changes slots.
  const slot = useDerivedValue(() => labels.get()[number] ?? 0);
  const across = useDerivedValue(() => withTiming(SLOTS[slot.get()].x, GLIDE));
  const down = useDerivedValue(() => withTiming(SLOTS[slot.get()].y, GLIDE));
  const labelPlace = useAnimatedStyle(() => ({
    transform: [{translateX: across.get()}, {translateY: down.get()}],
  }));
  const tetherPlace = useAnimatedStyle(() => {
    const x = across.get();
    const y = down.get();
    const reach = [{rotate: `${Math.atan2(y, x)}rad`}, {scaleX: Math.hypot(x, y) / TETHER}];
    return {transform: [{translateX: x / 2}, {translateY: y / 2}, ...reach]};
  });

  const dotLook = {backgroundColor: colour, borderColor: marked ? palette.text : palette.page};
  const labelLook = {backgroundColor: marked ? palette.text : palette.control};
  return (
    <Animated.View testID={`dot-${code}`} style={[styles.marker, marked && styles.onTop, place]}>
      <Animated.View style={[styles.tether, {backgroundColor: colour}, tetherPlace]} />
      <Animated.View style={[styles.label, labelLook, labelPlace]}>
        <AppText
          variant="caps"
          colour={marked ? 'page' : 'text'}
          allowFontScaling={false}
          style={styles.code}
        >
          {code}
        </AppText>
      </Animated.View>
      <View style={[styles.dot, marked && styles.large, dotLook]} />
    </Animated.View>
  );
});

const centred = (width, height) => ({
  position: 'absolute',
  width,
  height,
  left: -width / 2,
  top: -height / 2,
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none'},
  marker: {position: 'absolute', width: 1, height: 1, ...OWN_LAYER},
  onTop: {zIndex: 1},
  dot: {...centred(DOT, DOT), borderRadius: radii.pill, borderWidth: 1},
  large: {...centred(LARGE_DOT, LARGE_DOT), borderWidth: 2},
  tether: centred(TETHER, 1),
  label: {
    ...centred(LABEL.width, LABEL.height),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
  code: {fontSize: 10, letterSpacing: 0, userSelect: 'none'},
});
