import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps, useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../../theme';
import {OVERSCAN, PATH_UNITS, slideOf, startLinePath, visiblePath} from '../../../utils/map/paths';
import {OWN_LAYER} from './ownLayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const START_LINE = {width: 2.5, overhang: 10};

/** The pit lane, the track in `colour` and the start line, where the camera of `map` puts them. */
export const TrackLines = memo(({stage: {track, size}, map: {fit, drawn}, width, colour}) => {
  const palette = usePalette();
  const outline = useAnimatedProps(() => ({
    d: drawn.get() ? visiblePath(track.outline, true, drawn.get(), size) : '',
  }));
  const pitLane = useAnimatedProps(() => ({
    d:
      drawn.get() && track.pitLane
        ? visiblePath(track.pitLane.points, false, drawn.get(), size)
        : '',
  }));
  const startLine = useAnimatedProps(() => ({
    d: drawn.get() ? startLinePath(track, drawn.get(), width + START_LINE.overhang) : '',
  }));
  const sliding = useAnimatedStyle(() => {
    if (!drawn.get()) return {};
    const {x, y, scale} = slideOf(drawn.get(), fit.get(), size);
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const box = [-OVERSCAN, -OVERSCAN, size.width + 2 * OVERSCAN, size.height + 2 * OVERSCAN];
  return (
    <Animated.View style={[styles.drawing, sliding]}>
      <Svg width={box[2]} height={box[3]} viewBox={box.map(side => side * PATH_UNITS).join(' ')}>
        <Line shape={pitLane} colour={palette.border} width={width / 2} />
        <Line shape={outline} colour={colour} width={width} testID="track" />
        <Line shape={startLine} colour={palette.text} width={START_LINE.width} />
      </Svg>
    </Animated.View>
  );
});

const Line = ({shape, colour, width, testID}) => (
  <AnimatedPath
    testID={testID}
    animatedProps={shape}
    fill="none"
    stroke={colour}
    strokeWidth={width * PATH_UNITS}
    strokeLinecap="round"
    strokeLinejoin="round"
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
