import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {Path} from 'react-native-svg';
import {tint, usePalette} from '../../theme';
import {lonePoints, pathThrough} from '../../utils/chartScale';
import {Dots} from './Dots';
import {Layer} from './Grid';

export const DASHES = [5, 3];
const DOT_GROWTH = 4;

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

// Quarter points add up exactly, which keeps the library's path text short.
const snapped = length => Math.round(length * 4) / 4;

/** The library places a point by the spacing after the one before, so an undrawn one leads at 0. */
const dataOf = (points, {xOf, yOf, height}) => {
  const xs = [0, ...points.map(point => snapped(xOf(point.x)))];
  return [points[0], ...points].map((point, index) => ({
    value: snapped(height - yOf(point.y)),
    spacing: (xs[index + 1] ?? xs[index]) - xs[index],
  }));
};

/**
 * The library makes three views for each point of its first line, so a line of one point leads.
 * It works out its paths again only when `data` changes, and never when `dataSet` alone does, so
 * that line is also given as `data`, new each time. A new `key` would blank the chart for a frame.
 */
const libraryData = (sets, {width}) => {
  const data = [{value: 0, spacing: width}];
  return {data, dataSet: [{data}, ...sets]};
};

const withoutLevelRuns = points =>
  points.filter(({y, afterGap}, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    return y !== before?.y || y !== after?.y || afterGap || after.afterGap;
  });

/**
 * Straight lines on a Chart, each `{points: [{x, y, afterGap?}], colour, width?, dashed?, faint?,
 * plain?}`. The library gives every line an SVG view of its own, renders twice and joins every
 * point, so the faint, the broken and any `plain` lines share one SVG instead. That one also cuts
 * them off at the plot's foot.
 */
export const Lines = memo(({plot, lines}) => {
  const {muted} = usePalette();
  const drawn = lines
    .filter(({points}) => points.length > 0)
    .map(({points, colour = muted, dashed, faint, plain, width = faint ? 1.25 : 2.5}) => ({
      points: withoutLevelRuns(points),
      dashes: dashed ? DASHES : undefined,
      colour: faint ? tint(colour, 0.42) : colour,
      broken: points.length === 1 || points.some(point => point.afterGap),
      plain: faint || plain,
      width,
    }));
  const plain = drawn.filter(line => line.plain || line.broken);
  const sets = drawn
    .filter(line => !plain.includes(line))
    .map(({points, colour, dashes, width}) => ({
      data: dataOf(points, plot),
      startIndex: 1,
      color: colour,
      thickness: width,
      strokeDashArray: dashes,
    }));

  return (
    <>
      {plain.length > 0 && (
        <Layer plot={{...plot, height: plot.bottom + DOT_GROWTH}}>
          {plain.map(({points, colour, dashes, width}, index) => (
            <Path
              key={index}
              d={pathThrough(points, plot)}
              fill="none"
              stroke={colour}
              strokeWidth={width}
              strokeDasharray={dashes}
            />
          ))}
          {plain
            .filter(line => line.broken)
            .map(({points, colour, width}, index) => (
              <Dots
                key={index}
                plot={plot}
                points={lonePoints(points)}
                colour={colour}
                size={width + DOT_GROWTH}
              />
            ))}
        </Layer>
      )}
      {sets.length > 0 && (
        <View aria-hidden style={styles.lines}>
          <LineChart
            {...BARE}
            {...libraryData(sets, plot)}
            width={plot.width}
            height={plot.height}
            maxValue={plot.height}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The library draws one point higher than its box.
  lines: {position: 'absolute', top: 1, left: 0, right: 0, pointerEvents: 'none'},
});
