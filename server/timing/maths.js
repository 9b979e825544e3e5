export {clamp, median, quantile, sum} from '../../core/maths.js';

/** The remainder that is never negative. */
export const wrap = (value, size) => value - Math.floor(value / size) * size;

/** The shorter way round a lap between two shares or places: positive when `to` lies ahead. */
export const shareBetween = (from, to) => to - from - Math.round(to - from);

/** The last whole number from `low` to below `high` that passes a test which fails only after it. */
export const lastWhere = (low, high, passes) => {
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (passes(middle)) low = middle;
    else high = middle;
  }
  return low;
};
