const isContainer = value => typeof value === 'object' && value !== null;

/**
 * Applies one of the feed's partial updates to the state built so far, in place, and returns the
 * state. A list comes whole first and then as an object keyed by index, so lists are kept as such
 * objects. The update itself is never changed or shared.
 */
export const mergeUpdate = (state, update) => {
  if (!isContainer(update)) return update;
  const merged = isContainer(state) && !Array.isArray(update) ? state : {};
  for (const key of Object.keys(update)) {
    if (key === '_kf' || key === '__proto__') continue;
    const value = update[key];
    if (key === '_deleted') {
      for (const gone of Array.isArray(value) ? value : []) {
        if (!isContainer(gone)) delete merged[gone];
      }
    } else if (isContainer(value)) {
      merged[key] = mergeUpdate(Object.hasOwn(merged, key) ? merged[key] : null, value);
    } else {
      merged[key] = value;
    }
  }
  return merged;
};
