import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSize} from '../../hooks/useSize';
import {space} from '../../theme';
import {linear} from '../../utils/chartScale';
import {COLUMN_WIDTH} from '../Page';
import {useScrubGesture} from './useScrubGesture';

const Frame = createContext(null);

/** `{axis, width, left, right, xOf, valueAt}` of the ChartArea around the caller. */
export const useChartFrame = () => useContext(Frame);

/**
 * One or more Charts on the x axis from `from` to `to`, scrubbed together in steps of `step`.
 * `left` and `right` leave room for labels, and `margin` is how far it stands from the screen's
 * sides. It belongs inside a ScrubProvider.
 */
export const ChartArea = ({
  from = 0,
  to,
  step = 1,
  left = 46,
  right = space.gutter,
  margin = 0,
  children,
}) => {
  const [size, onLayout] = useSize();
  const screen = useWindowDimensions();
  // Waiting to be measured would leave the charts out of the page's first frame.
  const width = Math.round(size?.width ?? Math.min(screen.width, COLUMN_WIDTH) - 2 * margin);
  const frame = useMemo(() => {
    const edges = {from: left, to: width - right};
    return {
      axis: {from, to, step},
      width,
      left: edges.from,
      right: edges.to,
      xOf: linear({from, to}, edges.from, edges.to),
      valueAt: linear(edges, from, to),
    };
  }, [from, to, step, left, right, width]);
  const gesture = useScrubGesture(frame);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout}>
        <Frame value={frame}>{children}</Frame>
      </View>
    </GestureDetector>
  );
};
