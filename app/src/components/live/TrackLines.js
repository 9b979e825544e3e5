import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../theme';
import {PATH_UNITS, startLinePath, visiblePath} from '../../utils/mapPaths';
import {OWN_LAYER} from './ownLayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const START_LINE = {width: 2.5, overhang: 10};

/** The pit lane, the track in `colour` and the start line, where the camera's `fit` puts them. */
export const TrackLines = memo(({track, fit, size, width, colour}) => {
  const palette = usePalette();
  const outline = useAnimatedProps(() => ({
    d: fit.get() ? visiblePath(track.outline, true, fit.get(), size) : '',
  }));
  const pitLane = useAnimatedProps(() => ({
    d: fit.get() && track.pitLane ? visiblePath(track.pitLane.points, false, fit.get(), size) : '',
  }));
  const startLine = useAnimatedProps(() => ({
    d: fit.get() ? startLinePath(track, fit.get(), width + START_LINE.overhang) : '',
  }));

  return (
    <Svg
      {...size}
      viewBox={`0 0 ${size.width * PATH_UNITS} ${size.height * PATH_UNITS}`}
      style={[StyleSheet.absoluteFill, OWN_LAYER]}
    >
      <Line shape={pitLane} colour={palette.border} width={width / 2} />
      <Line shape={outline} colour={colour} width={width} testID="track" />
      <Line shape={startLine} colour={palette.text} width={START_LINE.width} />
    </Svg>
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
