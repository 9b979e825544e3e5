export const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))];

/** The middle value, or the higher of the two in the middle; undefined for none. */
export const median = values => quantile(values, 0.5);

export const sum = values => values.reduce((total, value) => total + value, 0);
