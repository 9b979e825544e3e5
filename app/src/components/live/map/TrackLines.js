import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {hasSectors} from '../../../../../core/track';
import {colours, usePalette} from '../../../theme';
import {
  arrowPath,
  crossingPath,
  OVERSCAN,
  PATH_UNITS,
  slideOf,
  visiblePath,
} from '../../../utils/map/paths';
import {OWN_LAYER} from './ownLayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EDGE = 1.25;
const OVERHANG = 10;
const DASHES = [3 * PATH_UNITS, 5 * PATH_UNITS];

/** A path that `pathAt(fit)` makes again whenever the track is drawn again. */
const useShape = (drawn, pathAt) => useDerivedValue(() => (drawn.get() ? pathAt(drawn.get()) : ''));

/**
 * The pit lane, dashed if it is an estimate; the track, edged in the colour of any `warning`; the ends of its sectors, with an arrow
 * for the way round; and the start line. They are where the camera of `map` puts them.
 */
export const TrackLines = memo(
  ({stage: {track, size, pitSide}, map: {fit, drawn}, width, warning}) => {
    const palette = usePalette();
    const {outline, pitLane} = track;
    const bounds = hasSectors(track) ? track.sectorBounds.slice(0, 2) : [];
    const road = useShape(drawn, at => {
      'worklet';
      return visiblePath(outline, true, at, size);
    });
    const lane = useShape(drawn, at => {
      'worklet';
      return pitLane ? visiblePath(pitLane.points, false, at, size) : '';
    });
    const sectors = useShape(drawn, at => {
      'worklet';
      const aside = (pitSide * (width + OVERHANG + 2)) / 2;
      return crossingPath(track, at, bounds, width + OVERHANG) + arrowPath(track, at, aside);
    });
    const start = useShape(drawn, at => {
      'worklet';
      return crossingPath(track, at, [0], width + OVERHANG);
    });
    const sliding = useAnimatedStyle(() => {
      if (!drawn.get()) return {};
      const {x, y, scale} = slideOf(drawn.get(), fit.get(), size);
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    });

    const box = [-OVERSCAN, -OVERSCAN, size.width + 2 * OVERSCAN, size.height + 2 * OVERSCAN];
    return (
      <Animated.View style={[styles.drawing, sliding]}>
        <Svg width={box[2]} height={box[3]} viewBox={box.map(side => side * PATH_UNITS).join(' ')}>
          <Line
            testID="pit-lane"
            shape={lane}
            colour={palette.ghost}
            width={2}
            strokeDasharray={pitLane?.estimated ? DASHES : undefined}
          />
          <Line
            testID="track"
            shape={road}
            colour={warning ?? palette.ghost}
            width={width + 2 * EDGE}
          />
          <Line shape={road} colour={colours.road} width={width} />
          <Line testID="sector-ends" shape={sectors} colour={palette.muted} width={1.25} />
          <Line testID="start-line" shape={start} colour={palette.text} width={2.5} />
        </Svg>
      </Animated.View>
    );
  },
);

const Line = ({shape, colour, width, ...rest}) => (
  <AnimatedPath
    animatedProps={useAnimatedProps(() => ({d: shape.get()}))}
    fill="none"
    stroke={colour}
    strokeWidth={width * PATH_UNITS}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...rest}
  />
);

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    left: -OVERSCAN,
    top: -OVERSCAN,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
});
