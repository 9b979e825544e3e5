/* Phones all learn within seconds that the data has changed. They must not all fetch it then. */

// A phone asks for the status this often, so each request in such a window stands for one phone.
const WINDOW_MS = 5000;
// What a handful of answers for each phone may take of the backend's time.
const SPREAD_MS_PER_PHONE = 2.5;
export const SMALL_CROWD = 400;
const LONGEST_SPREAD_MS = 60_000;

export const createCrowd = () => {
  let [before, now] = [0, 0];
  setInterval(() => ([before, now] = [now, 0]), WINDOW_MS).unref();
  const size = () => Math.max(before, now);
  return {
    size,
    count: () => void now++,
    /** The time over which phones should spread their fetching. */
    spreadMs: () =>
      size() <= SMALL_CROWD
        ? 0
        : Math.min(LONGEST_SPREAD_MS, Math.round(size() * SPREAD_MS_PER_PHONE)),
  };
};
