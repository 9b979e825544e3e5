export const between = (from, to, share) => from + (to - from) * share;

/** How far `value` has come from `from` to `to`, held within 0 and 1. */
export const progress = (value, from, to) => Math.min(1, Math.max(0, (value - from) / (to - from)));

export const easeOut = share => 1 - (1 - share) ** 3;
export const easeInOut = share => share * share * (3 - 2 * share);

/** Swells a little past 1, and settles. */
export const pop = share => 1 + 2.7 * (share - 1) ** 3 + 1.7 * (share - 1) ** 2;

/** Fast, then slow motion about the middle, then fast again. */
export const linger = share => share + Math.sin(2 * Math.PI * share) * 0.115;

/** A number from 0 to 1 that looks random and follows from its seeds, so a render can be repeated. */
export const scatter = (seed, salt = 0) =>
  Math.abs(Math.sin(seed * 12.99 + salt * 78.23) * 43758.5) % 1;

export const times = (length, make) => Array.from({length}, (_, index) => make(index));
