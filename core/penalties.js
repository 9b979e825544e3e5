/* What time penalties did to a race's result. */

/** Only cars on the same lap can change places, and only their times can show it. */
const placeWithoutPenalties = (result, results) => {
  const sameLap = results.filter(other => other.position && other.laps === result.laps);
  if (sameLap.length === 1 || !sameLap.some(other => other.timePenaltyMs)) return result.position;
  if (sameLap.some(other => other.time === null)) return null;
  const drivenMs = ({time, timePenaltyMs}) => time - (timePenaltyMs ?? 0);
  const order = [...sameLap].sort((a, b) => drivenMs(a) - drivenMs(b));
  return sameLap[order.indexOf(result)].position;
};

/** Results in order, with `positionWithoutPenalties` if any of them has a time penalty. */
export const withPenaltiesUndone = results =>
  results.some(result => result.timePenaltyMs)
    ? results.map(result => ({
        ...result,
        positionWithoutPenalties: result.position && placeWithoutPenalties(result, results),
      }))
    : results;
