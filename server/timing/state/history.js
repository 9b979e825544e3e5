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

  const at = time => {
    const all = list();
    let index = all.length - 1;
    while (index >= 0 && !(all[index].t <= time)) index--;
    return index < 0 ? null : all[index].value;
  };

  return {note, list, at};
};
