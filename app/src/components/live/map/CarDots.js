import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colours, fonts, inkOn, radii, tint, usePalette} from '../../../theme';
import {GHOST} from '../../../utils/map/movement';
import {centred, HIDDEN, Layer, MapText, MOVING, placedAt} from './parts';

const HALO = 9;
const GHOST_SIZE = 16;
// Over every car but the chosen one.
const GHOST_LAYER = 8;

/** A dot for each of the `markers`, and the `ghost` of a car, where the scene has them. */
export const CarDots = ({markers, ghost, scene, ground}) => (
  <Layer>
    {markers.map(({number, code, colour, role, layer, size, position, isStopped, onFastLap}) => (
      <Car
        key={number}
        {...{
          number,
          code,
          colour,
          role,
          layer,
          size,
          position,
          isStopped,
          onFastLap,
          scene,
          ground,
        }}
      />
    ))}
    {ghost && (
      <Ghost colour={markers.find(({number}) => number === ghost.number)?.colour} scene={scene} />
    )}
  </Layer>
);

const Spot = ({number, layer, scene, testID, children}) => {
  const place = useAnimatedStyle(() => {
    const spot = scene.get().spots[number];
    return spot ? placedAt(spot.x, spot.y) : HIDDEN;
  });
  return (
    <Animated.View testID={testID} style={[MOVING, {zIndex: layer}, place]}>
      {children}
    </Animated.View>
  );
};

const disc = size => [centred(size, size), styles.round];

const Car = memo(({code, colour, role, size, position, isStopped, onFastLap, ground, ...spot}) => {
  const palette = usePalette();
  const rim = {chosen: palette.text, ourDriver: palette.text}[role] ?? ground;
  const halo = isStopped ? colours.flags.yellow : onFastLap && colour;
  const look = {
    backgroundColor: role === 'idle' ? tint(colour, 0.6) : colour,
    borderColor: rim,
    borderWidth: rim === ground ? 1 : 1.5,
  };
  return (
    <Spot testID={role === 'safetyCar' ? 'safety-car' : `dot-${code}`} {...spot}>
      {halo && <View style={[disc(size + HALO), {backgroundColor: tint(halo, 0.35)}]} />}
      <View style={[disc(size), role === 'safetyCar' && styles.square, look]} />
      {position !== null && (
        <View style={centred(2 * size, size)}>
          <MapText colour={inkOn(colour)} style={size < 20 ? styles.small : styles.figure}>
            {isStopped ? '!' : position}
          </MapText>
        </View>
      )}
    </Spot>
  );
});

const Ghost = memo(({colour = colours.white, scene}) => (
  <Spot testID="ghost" number={GHOST} layer={GHOST_LAYER} scene={scene}>
    <View style={[disc(GHOST_SIZE), styles.hollow, {borderColor: colour}]} />
  </Spot>
));

const styles = StyleSheet.create({
  round: {borderRadius: radii.pill},
  hollow: {borderWidth: 2},
  figure: {...fonts.heavy, fontSize: 11},
  small: {...fonts.heavy, fontSize: 9, letterSpacing: -0.4},
  square: {borderRadius: 2},
});
