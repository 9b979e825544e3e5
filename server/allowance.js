/**
 * Returns `spend(key, amount)`, which says whether `key` is still within `limit` in this window of
 * time. Keys are only in memory, and all are forgotten when the window ends.
 */
export const createAllowance = (limit, windowMs) => {
  const spent = new Map();
  setInterval(() => spent.clear(), windowMs).unref();
  return (key, amount = 1) => {
    const total = (spent.get(key) ?? 0) + amount;
    spent.set(key, total);
    return total <= limit;
  };
};
