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
 * so the closest calls go the other way until the total is within one tenth of it.
 */
const tenthsOf = counts => {
  const total = sumOf(counts);
  const exact = counts.map(count => (1000 * count) / total);
  const tenths = exact.map(Math.round);
  // Of two calls as close, take the one that does not part drivers with equal votes.
  const weights = counts.map(n => (counts.indexOf(n) === counts.lastIndexOf(n) ? 1 : 1 - 1e-9));
  const excess = () => sumOf(tenths) - 1000;
  while (Math.abs(excess()) > 1) {
    const errors = tenths.map((rounded, index) => (rounded - exact[index]) * weights[index]);
    if (excess() > 0) tenths[errors.lastIndexOf(Math.max(...errors))] -= 1;
    else tenths[errors.indexOf(Math.min(...errors))] += 1;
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
