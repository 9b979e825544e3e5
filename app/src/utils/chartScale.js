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

/** SVG path data through `{x, y}` points on a plot. */
export const pathThrough = (points, {xOf, yOf}) =>
  `M${points.map(({x, y}) => `${xOf(x).toFixed(1)} ${yOf(y).toFixed(1)}`).join('L')}`;
