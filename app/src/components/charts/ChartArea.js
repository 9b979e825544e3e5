import {createContext, useContext, useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSize} from '../../hooks/useSize';
import {space} from '../../theme';
import {linear} from '../../utils/chartScale';
import {useScrubGesture} from './useScrubGesture';

const Frame = createContext(null);

/** `{axis, width, left, right, xOf, valueAt}`, or null until the area has been laid out. */
export const useChartFrame = () => useContext(Frame);

/**
 * One or more Charts on the x axis from `from` to `to`, scrubbed together in steps of `step`.
 * `left` and `right` leave room for labels. It belongs inside a ScrubProvider.
 */
export const ChartArea = ({from = 0, to, step = 1, left = 46, right = space.gutter, children}) => {
  const [size, onLayout] = useSize();
  const width = size?.width;
  const frame = useMemo(() => {
    if (!width) return null;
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
      <View testID="chart-area" collapsable={false} onLayout={onLayout}>
        <Frame value={frame}>{children}</Frame>
      </View>
    </GestureDetector>
  );
};
