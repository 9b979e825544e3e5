import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {tint, usePalette} from '../../theme';

export const DASHES = [5, 3];

// The library draws the lines alone. Axes and the cursor are ours, and shared with the delta charts.
const BARE = {
  hideAxesAndRules: true,
  hideDataPoints: true,
  disableScroll: true,
  initialSpacing: 0,
  endSpacing: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
};

/** The library places a point by the spacing after the one before, so an undrawn one leads at 0. */
const dataOf = (points, {xOf, yOf, height}) => {
  const xs = [0, ...points.map(point => xOf(point.x))];
  return [points[0], ...points].map((point, index) => ({
    value: height - yOf(point.y),
    spacing: (xs[index + 1] ?? xs[index]) - xs[index],
  }));
};

/** The library makes three views for each point of its first line. This one has a single point. */
const spacerOf = ({width}) => ({data: [{value: 0, spacing: width}]});

/** Straight lines on a Chart, each `{points: [{x, y}], colour, width?, dashed?, faint?}`. */
export const Lines = memo(({plot, lines}) => {
  const {muted} = usePalette();
  const sets = lines
    .filter(({points}) => points.length > 0)
    .sort((a, b) => Number(!a.faint) - Number(!b.faint))
    .map(({points, colour = muted, dashed, faint, width = faint ? 1.25 : 2.5}) => ({
      data: dataOf(points, plot),
      startIndex: 1,
      color: faint ? tint(colour, 0.42) : colour,
      thickness: width,
      strokeDashArray: dashed ? DASHES : undefined,
    }));
  return (
    <View aria-hidden style={styles.lines}>
      <LineChart
        {...BARE}
        dataSet={[spacerOf(plot), ...sets]}
        width={plot.width}
        height={plot.height}
        maxValue={plot.height}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The library draws one point higher than its box.
  lines: {position: 'absolute', top: 1, left: 0, right: 0, pointerEvents: 'none'},
});
