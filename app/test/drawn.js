/* Reads a chart as a fan would: what is drawn on it, measured against the labels on its axes. */
import {processColor, StyleSheet} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {screen, within} from '@testing-library/react-native';
import {parseDuration} from '../../core/times';

const styleOf = node => StyleSheet.flatten(node.props.style) ?? {};
const hosts = (root, type) => root.findAll(node => node.type === type);

/** The number in a label such as "P5", "2000 m" or "−0.5". A time of minutes is in seconds. */
const numberIn = text => {
  const [digits] = /[\d:.]+/.exec(text);
  return (parseDuration(digits) / 1000) * (text.includes('−') ? -1 : 1);
};

const middleOf = {
  x: ({left, width}) => left + width / 2,
  y: ({top, lineHeight}) => top + lineHeight / 2,
};

/** Gives the value at a place along one axis, from its first and last labels. */
const scaleOf = (chart, axis, valueOf) => {
  const ticks = within(chart)
    .getAllByTestId(`${axis}-tick`)
    .map(tick => [middleOf[axis](styleOf(tick)), valueOf(String(tick.props.children))]);
  const [[fromAt, from], [toAt, to]] = [ticks[0], ticks.at(-1)];
  return at => from + ((at - fromAt) * (to - from)) / (toAt - fromAt);
};

/** The unbroken pieces of a path, each a list of [x, y]. */
export const piecesOf = path =>
  path
    .split('M')
    .slice(1)
    .map(piece =>
      [...piece.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]),
    );

export const isColour = (path, colour) => path.props.stroke?.payload === processColor(colour);

// The chart library draws in an SVG that begins this far above the plot.
const LIBRARY_HEADROOM = 10;
const isInLibrary = node => Boolean(node) && (node.type === LineChart || isInLibrary(node.parent));

/**
 * The stroked lines of the chart with that label, each `{path, dashed, pieces, points, at}`
 * in the units of its axes. `at(x)` is the line's height there, or null where nothing is drawn.
 * Charts that share an x axis name the one that shows it, as `xFrom`. With the `testID` 'dots', it
 * gives the sets of dots instead.
 */
export const drawnOn = (
  label,
  {testID, xFrom = label, xValue = numberIn, yValue = numberIn} = {},
) => {
  const chart = screen.getByLabelText(label);
  const xAt = scaleOf(screen.getByLabelText(xFrom), 'x', xValue);
  const yAt = scaleOf(chart, 'y', yValue);
  // The library's lines are led by one of a single point, which shows nothing.
  return hosts(chart, 'RNSVGPath')
    .filter(({props}) => props.stroke && props.testID === testID)
    .map(path => {
      const drop = isInLibrary(path) ? -LIBRARY_HEADROOM : 0;
      const pieces = piecesOf(path.props.d).map(piece =>
        piece.map(([x, y]) => ({x: xAt(x), y: yAt(y + drop)})),
      );
      return {
        path,
        dashed: Boolean(path.props.strokeDasharray),
        pieces,
        points: pieces.flat(),
        at: x => heightAt(pieces, x, Math.abs(xAt(0.5) - xAt(0))),
      };
    })
    .filter(({points}) => points.length > (testID ? 0 : 1));
};

const heightAt = (pieces, x, slack) => {
  const piece = pieces.find(each => each[0].x - slack <= x && x <= each.at(-1).x + slack);
  if (!piece) return null;
  const index = piece.findIndex(point => point.x >= x - slack);
  const [from, to] = [piece[index - 1], piece[index]];
  if (!from || to.x <= x + slack) return to.y;
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
};

/** The lines in exactly that colour. A faint line has a tint of it, and is not among them. */
export const linesIn = (colour, ...chart) =>
  drawnOn(...chart).filter(({path}) => isColour(path, colour));

/** A line's heights at some x values, rounded to `decimals`. */
export const heights = (line, xs, decimals = 0) =>
  xs.map(x => {
    const y = line.at(x);
    return y === null ? null : Number(y.toFixed(decimals)) + 0;
  });
