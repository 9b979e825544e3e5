/**
 * Gives each lap of a race one car in each position. Timing's positions can be missing, lag a
 * crossing or take in a penalty at the flag, and then the order of crossing decides.
 */
export const settlePositions = laps => {
  const byLap = new Map();
  for (const lap of laps.filter(({endedAt}) => endedAt)) {
    if (!byLap.has(lap.lap)) byLap.set(lap.lap, []);
    byLap.get(lap.lap).push(lap);
  }
  for (const crossings of byLap.values()) {
    const taken = new Set(crossings.map(({position}) => position).filter(Boolean));
    if (taken.size === 0 || taken.size === crossings.length) continue;
    crossings.sort((a, b) => a.endedAt - b.endedAt);
    // The cars in front may have crossed before the recording began.
    const anchor = crossings.findIndex(({position}) => position);
    const first = Math.max(1, crossings[anchor].position - anchor);
    crossings.forEach((lap, index) => (lap.position = first + index));
  }
  return laps;
};
