/** The values that something took over time. They may be noted in any order, and more than once. */
export const createHistory = () => {
  const noted = new Map();
  let changes = [];

  const note = (t, value) => {
    if (value == null || !Number.isFinite(t)) return;
    noted.set(t, value);
    changes = null;
  };

  const list = () => {
    changes ??= [...noted]
      .map(([t, value]) => ({t, value}))
      .sort((a, b) => a.t - b.t)
      .filter((change, index, all) => change.value !== all[index - 1]?.value);
    return changes;
  };

  return {note, list, at: time => list().findLast(change => change.t <= time)?.value ?? null};
};
