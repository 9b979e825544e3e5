/* Reads what the map has drawn, in points from its top left corner. */
import {fireEvent, screen} from '@testing-library/react-native';
import {OVERSCAN, PATH_UNITS} from '../src/utils/map/paths';
import {wait} from './renderApp';

const byId = testID => screen.getByTestId(testID, {includeHiddenElements: true});
const above = (node, passes) => (passes(node.props) ? node : above(node.parent, passes));

/** Gives the map a size, and lets its camera come to rest. */
export const sizeMap = async layout => {
  fireEvent(screen.getByLabelText('Track map'), 'layout', {nativeEvent: {layout}});
  await wait(100);
};

/** The middle of a dot, label or sign, or null while it does not show. */
export const pointOf = testID => {
  const {opacity, transform} = byId(testID).props.jestAnimatedStyle.value;
  return opacity > 0 ? {x: transform[0].translateX, y: transform[1].translateY} : null;
};

/** The points of a line, after the slide that its drawing has been given. */
export const lineOf = testID => {
  const path = above(byId(testID), props => props.jestAnimatedProps?.value.d !== undefined);
  const svg = above(path, props => props.viewBox);
  const drawing = above(svg, props => props.jestAnimatedStyle?.value.transform);
  const slide = Object.assign({}, ...drawing.props.jestAnimatedStyle.value.transform);
  const slid = (units, side, by) => {
    const middle = side / 2 - OVERSCAN;
    return middle + by + (units / PATH_UNITS - middle) * slide.scale;
  };
  return [...path.props.jestAnimatedProps.value.d.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: slid(x, svg.props.width, slide.translateX),
    y: slid(y, svg.props.height, slide.translateY),
  }));
};

export const distanceBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** How far a point is from the nearest point of a line. */
export const distanceFrom = (line, point) =>
  Math.min(...line.map(other => distanceBetween(other, point)));
