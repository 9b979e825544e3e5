import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colours, fonts, inkOn, radii, tint, usePalette} from '../../../theme';
import {centred, HIDDEN, Layer, MapText, MOVING, placedAt} from './parts';

const HALO = 9;
const TEST_IDS = {safetyCar: 'safety-car', ghost: 'ghost'};

/** A dot for each of the `markers`, where the scene has it. */
export const CarDots = ({markers, scene, ground}) => (
  <Layer>
    {markers.map(({number, code, colour, role, layer, size, position, isStopped, onFastLap}) => (
      <Dot
        key={number}
        {...{number, code, colour, role, layer, size, position, isStopped, onFastLap}}
        {...{scene, ground}}
      />
    ))}
  </Layer>
);

const disc = size => ({...centred(size, size), borderRadius: radii.pill});

/** A thin rim of the ground parts one dot from the next. */
const lookOf = ({role, colour, ground}, palette) => {
  const plain = {backgroundColor: colour, borderColor: ground, borderWidth: 1};
  const ringed = {...plain, borderColor: palette.text, borderWidth: 1.5};
  const looks = {
    chosen: ringed,
    ourDriver: ringed,
    ghost: {borderColor: palette.link, borderWidth: 2},
    safetyCar: {...plain, borderRadius: 2},
    idle: {...plain, backgroundColor: tint(colour, 0.6)},
  };
  return looks[role] ?? plain;
};

const Dot = memo(({number, code, layer, size, position, isStopped, onFastLap, scene, ...look}) => {
  const palette = usePalette();
  const place = useAnimatedStyle(() => {
    const spot = scene.get().spots[number];
    return spot ? placedAt(spot.x, spot.y) : HIDDEN;
  });
  const halo = isStopped ? colours.flags.yellow : onFastLap && look.colour;
  return (
    <Animated.View
      testID={TEST_IDS[look.role] ?? `dot-${code}`}
      style={[MOVING, {zIndex: layer}, place]}
    >
      {halo && <View style={[disc(size + HALO), {backgroundColor: tint(halo, 0.35)}]} />}
      <View style={[disc(size), lookOf(look, palette)]} />
      {position !== null && (
        <View style={centred(2 * size, size)}>
          <MapText colour={inkOn(look.colour)} style={size < 20 ? styles.small : styles.figure}>
            {isStopped ? '!' : position}
          </MapText>
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  figure: {...fonts.heavy, fontSize: 11},
  small: {...fonts.heavy, fontSize: 9, letterSpacing: -0.4},
});
