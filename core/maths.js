export const quantile = (values, share) =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))];

/** The middle value, or the higher of the two in the middle; undefined for none. */
export const median = values => quantile(values, 0.5);

export const sum = values => values.reduce((total, value) => total + value, 0);

export const clamp = (value, least, most) => (value < least ? least : value > most ? most : value);
