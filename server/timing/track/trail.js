/* A trail is a car's positions `{t, x, y}` in time order: milliseconds and metres. */

export const distanceBetween = (a, b) => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

/** A field's value at time t, between the two points around it; null outside the trail. */
export const valueAt = (trail, field, t) => {
  const index = trail.findLastIndex(point => point.t <= t);
  const before = trail[index];
  const after = trail[index + 1];
  if (before?.t === t) return before[field];
  if (!before || !after) return null;
  return before[field] + ((after[field] - before[field]) * (t - before.t)) / (after.t - before.t);
};

/** Whether no positions are missing: 150 m is under two seconds at top speed. */
export const isUnbroken = trail =>
  trail.every((point, index) => index === 0 || distanceBetween(trail[index - 1], point) < 150);

export const roundPoint = ({x, y}) => ({
  x: Math.round(x * 10) / 10 + 0,
  y: Math.round(y * 10) / 10 + 0,
});
