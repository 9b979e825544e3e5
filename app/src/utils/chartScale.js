const ROUND_STEPS = [1, 2, 5, 10];

/** Maps an axis's `from` and `to` onto two positions, and everything else in proportion. */
export const linear =
  ({from, to}, start, end) =>
  value =>
    start + ((value - from) / (to - from || 1)) * (end - start);

/** Round whole values from `low` to `high`, at most `count` steps apart in all. */
export const roundTicks = (low, high, count) => {
  const least = Math.max(1, (high - low) / count);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = ROUND_STEPS.find(each => each * magnitude >= least) * magnitude;
  const first = Math.ceil(low / step);
  const length = Math.floor(high / step) - first + 1;
  return Array.from({length}, (_, index) => (first + index) * step);
};

/** Points in unbroken pieces. Nothing is known on the way to a point that is marked `afterGap`. */
export const piecesOf = points => {
  const pieces = [];
  for (const point of points) {
    if (point.afterGap || pieces.length === 0) pieces.push([]);
    pieces.at(-1).push(point);
  }
  return pieces;
};

const tenths = length => Math.round(length * 10) / 10;
const placeText = ({x, y}, {xOf, yOf}) => `${tenths(xOf(x))} ${tenths(yOf(y))}`;

/** SVG path data through `{x, y}` points on a plot, broken at their gaps. */
export const pathThrough = (points, plot) =>
  points
    .map((point, index) => (index === 0 || point.afterGap ? 'M' : 'L') + placeText(point, plot))
    .join('');

/** SVG path data that a round cap shows as a dot at each point. */
export const dotsAt = (points, plot) =>
  points.map(point => `M${placeText(point, plot)}h0.1`).join('');

/** The points that a line through them would not show, as they have a gap on both sides. */
export const lonePoints = points =>
  piecesOf(points)
    .filter(piece => piece.length === 1)
    .flat();

/** A line's points, one a lap, with a gap wherever laps are missing. */
export const brokenAtMissingLaps = points =>
  points.map((point, index) =>
    point.x - points[index - 1]?.x > 1 ? {...point, afterGap: true} : point,
  );

/** Rising places, moved as little as need be to lie `room` apart and no further than `most`. */
export const spreadOut = (places, room, most) => {
  const pushed = [];
  for (const place of places) pushed.push(Math.max(place, (pushed.at(-1) ?? -Infinity) + room));
  return pushed.map((place, index) => Math.min(place, most - room * (pushed.length - 1 - index)));
};
