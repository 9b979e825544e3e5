/**
 * Gives each lap of a race one car in each position. Timing's positions can be missing, lag a
 * crossing or take in a penalty at the flag, and then the order of crossing decides. Where some
 * crossings were not seen that order says nothing, and a position in doubt is unknown.
 */
export const settlePositions = (laps, cars) => {
  const byLap = new Map();
  for (const lap of laps.filter(({wasCounted}) => wasCounted)) {
    if (!byLap.has(lap.lap)) byLap.set(lap.lap, []);
    byLap.get(lap.lap).push(lap);
  }
  for (const [number, crossings] of byLap) {
    const positions = crossings.map(({position}) => position);
    const taken = new Set(positions.filter(Boolean));
    if (taken.size === 0 || taken.size === crossings.length) continue;
    const areAllSeen = cars.filter(car => car.laps >= number).length <= crossings.length;
    const isShared = position => positions.indexOf(position) !== positions.lastIndexOf(position);
    crossings
      .sort((a, b) => a.endedAt - b.endedAt)
      .forEach((lap, index) => {
        if (areAllSeen) lap.position = index + 1;
        else if (isShared(lap.position)) lap.position = null;
      });
  }
};
