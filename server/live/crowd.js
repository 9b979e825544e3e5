/* Phones all learn within seconds that the data has changed. They must not all fetch it then. */

// Unless told otherwise, a phone asks for the status this often: each request stands for one phone.
const POLL_MS = 5000;
// What each phone may take of the backend's time for a poll, and for a handful of answers.
const POLL_MS_PER_PHONE = 1;
const SPREAD_MS_PER_PHONE = 3;
const LONGEST_POLL_MS = 15_000;
const LONGEST_SPREAD_MS = 60_000;
const SMALL_CROWD = 400;

export const createCrowd = countSockets => {
  let [before, now] = [0, 0];
  setInterval(() => ([before, now] = [now, 0]), POLL_MS).unref();
  const size = () => Math.max(before, now, countSockets());
  const isLarge = () => size() > SMALL_CROWD;
  return {
    size,
    isLarge,
    countPoll: () => void now++,
    /** The time over which phones should spread their fetching. */
    spreadMs: () => (isLarge() ? Math.min(LONGEST_SPREAD_MS, size() * SPREAD_MS_PER_PHONE) : 0),
    /** By sockets alone: a count of polls would fall as they slowed, and swing to and fro. */
    pollMs: () => Math.min(LONGEST_POLL_MS, Math.max(POLL_MS, countSockets() * POLL_MS_PER_PHONE)),
  };
};
