import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colours, palettes, usePalette} from '../../../theme';
import {LABEL_HEIGHT} from '../../../utils/map/roles';
import {centred, HIDDEN, Layer, MapText, MOVING, placedAt} from './parts';

const TETHER = 20;

/** Each role's ground and text. Those with no ground are bare text. */
const lookOf = (role, palette) =>
  ({
    chosen: [palette.text, palette.page],
    ghost: [palette.page, palette.link],
    stopped: [colours.flags.yellow, colours.ink],
    safetyCar: [colours.flags.sc, colours.ink],
    ourDriver: [colours.accent, colours.white],
    ourTeam: [palette.highlight, colours.white],
    leader: [palette.border, palette.text],
    fastLap: [palette.border, palette.text],
    plain: [undefined, palette.text],
    idle: [undefined, palette.muted],
  })[role];

const OUTLOOKS = {top: colours.sectors.purple, through: palettes.dark.good, out: palettes.dark.bad};

/** The codes of the `markers` for which the scene has found room. */
export const CarLabels = ({markers, labels}) => (
  <Layer>
    {markers.map(({number, code, role, layer, width, heading, outlook}) => (
      <Label
        key={number}
        {...{code, role, layer, width, heading, outlook}}
        shown={labels[number]}
      />
    ))}
  </Layer>
);

const Label = memo(({code, role, layer, width, heading, outlook, shown}) => {
  const palette = usePalette();
  const place = useAnimatedStyle(() => {
    const label = shown.get();
    return label ? placedAt(label.x, label.y, label.opacity) : HIDDEN;
  });
  const [backgroundColor, text] = lookOf(role, palette);
  const isDark = role !== 'chosen' && role !== 'ourDriver';
  return (
    <Animated.View testID={`label-${code}`} style={[MOVING, {zIndex: layer}, place]}>
      {backgroundColor && <Tether shown={shown} />}
      <View style={[centred(width, LABEL_HEIGHT), styles.label, {backgroundColor}]}>
        <MapText colour={text}>
          {code}
          {heading !== '' && (
            <MapText colour={(isDark && OUTLOOKS[outlook]) || text}>{heading}</MapText>
          )}
        </MapText>
      </View>
    </Animated.View>
  );
});

/** A line back to the dot, while a label has had to move away from it. */
const Tether = ({shown}) => {
  const palette = usePalette();
  const reach = useAnimatedStyle(() => {
    if (!shown.get()?.tether) return HIDDEN;
    const {x, y} = shown.get().tether;
    const turn = [{rotate: `${Math.atan2(y, x)}rad`}, {scaleX: Math.hypot(x, y) / TETHER}];
    return {opacity: 1, transform: [{translateX: -x / 2}, {translateY: -y / 2}, ...turn]};
  });
  return <Animated.View style={[styles.tether, {backgroundColor: palette.muted}, reach]} />;
};

const styles = StyleSheet.create({label: {borderRadius: 4}, tether: centred(TETHER, 1)});
