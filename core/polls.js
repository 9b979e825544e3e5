/** How long a poll stays open unless the operator says otherwise. */
export const POLL_HOURS = 24;

export const isOpen = poll => poll?.state === 'open';

/** A poll as it stands at `now`, however long ago it was fetched. */
export const pollAt = (poll, now) =>
  isOpen(poll) && now >= Date.parse(poll.closesAt) ? {...poll, state: 'closed'} : poll;

/** The results of those who can be voted for: everyone who took the start. */
export const candidatesIn = results => results.filter(result => result.status !== 'DNS');

const sumOf = numbers => numbers.reduce((sum, number) => sum + number, 0);

export const countVotes = tallies => sumOf(Object.values(tallies));

/**
 * Counts, largest first, as tenths of a percent. Plain rounding of 22 can stray far from the whole,
 * so the closest calls go the other way while that brings the total nearer to within one tenth of
 * it. Equal counts go together, and none passes another.
 */
const tenthsOf = counts => {
  const exactOf = count => (1000 * count) / sumOf(counts);
  let tenths = counts.map(count => Math.round(exactOf(count)));
  const excessOf = shares => sumOf(shares) - 1000;
  const sign = Math.sign(excessOf(tenths));
  const errorOf = count => sign * (Math.round(exactOf(count)) - exactOf(count));
  const closestCalls = [...new Set(counts)]
    .filter(count => errorOf(count) > 0)
    .sort((a, b) => errorOf(b) - errorOf(a));

  for (const count of closestCalls) {
    const excess = Math.abs(excessOf(tenths));
    const other = tenths.map((share, rank) => (counts[rank] === count ? share - sign : share));
    const isInOrder = other.every((share, rank) => rank === 0 || share <= other[rank - 1]);
    if (excess > 1 && Math.abs(excessOf(other)) < excess && isInOrder) tenths = other;
  }
  return tenths;
};

/** Each driver's percentage to one decimal, most votes first. Those level at the top all lead. */
export const sharesOf = tallies => {
  const ranked = Object.keys(tallies).sort((a, b) => tallies[b] - tallies[a] || (a < b ? -1 : 1));
  const tenths = countVotes(tallies) > 0 ? tenthsOf(ranked.map(id => tallies[id])) : [];
  return tenths.map((share, rank) => ({
    driverId: ranked[rank],
    percentage: share / 10,
    leads: tallies[ranked[rank]] === tallies[ranked[0]],
  }));
};

/**
 * A race's Driver of the Day: by our poll if anyone voted in it, or else by the official fan vote,
 * which lists its winner first. Null when there is neither.
 */
export const verdictOf = (poll, fanVotes) => {
  const total = poll ? countVotes(poll.tallies) : 0;
  if (total > 0) return {source: 'poll', total, shares: sharesOf(poll.tallies)};
  if (fanVotes.length === 0) return null;
  const shares = fanVotes.map(({driverId, percentage}, rank) => ({
    driverId,
    percentage,
    leads: rank === 0,
  }));
  return {source: 'official', shares};
};
