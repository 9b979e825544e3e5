/** A poll as it stands at `now`, however long ago it was fetched. */
export const pollAt = (poll, now) =>
  poll.state === 'open' && now >= Date.parse(poll.closesAt) ? {...poll, state: 'closed'} : poll;

export const countVotes = tallies => Object.values(tallies).reduce((sum, votes) => sum + votes, 0);

/** Each driver's percentage to one decimal, most votes first. Those level at the top all lead. */
export const sharesOf = tallies => {
  const total = countVotes(tallies);
  const most = Math.max(...Object.values(tallies));
  return Object.keys(tallies)
    .sort((a, b) => tallies[b] - tallies[a] || (a < b ? -1 : 1))
    .map(driverId => ({
      driverId,
      percentage: Math.round((1000 * tallies[driverId]) / total) / 10,
      leads: tallies[driverId] === most,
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
