/* Did the stop work? For two rivals that have both stopped: which of them gained, and how much. */

// Rivals are neighbours this close before the first of their stops.
const RIVALS_WITHIN_MS = 5000;
const ANSWERED_WITHIN_LAPS = 20;
// With less than this and no change of places, nothing came of it.
const LEAST_GAIN_MS = 1000;
// With more than a whole stop's worth, one of the two had other trouble.
const MOST_GAIN_MS = 25_000;

const endOf = ({laps}, number) => laps.find(({lap}) => lap === number)?.endedAt ?? null;
const stopsIn = ({pitStops}, from, to) => pitStops.filter(({lap}) => lap >= from && lap <= to);

const rivalsOf = (car, lap, cars) => {
  const order = cars
    .map(each => ({each, at: endOf(each, lap)}))
    .filter(({at}) => at !== null)
    .sort((a, b) => a.at - b.at);
  const rank = order.findIndex(({each}) => each === car);
  if (rank < 0) return [];
  return [order[rank - 1], order[rank + 1]]
    .filter(rival => rival && Math.abs(rival.at - order[rank].at) <= RIVALS_WITHIN_MS)
    .map(({each}) => each);
};

const outcomeOf = (first, second, lap, flags) => {
  const [answer] = stopsIn(second, lap - 1, lap + ANSWERED_WITHIN_LAPS);
  // Two stops on one lap are told once, and a rival that has just stopped was told already.
  if (!answer || answer.lap < lap || (answer.lap === lap && first.number > second.number))
    return [];
  const outLap = answer.lap + 1;
  const ends = [first, second].map(car => endOf(car, outLap));
  if (ends.includes(null) || [first, second].some(car => stopsIn(car, lap, outLap).length > 1)) {
    return [];
  }

  const fromT = endOf(first, lap - 1);
  const t = Math.max(...ends);
  const [aheadBeforeMs, aheadAfterMs] = [endOf(second, lap - 1) - fromT, ends[1] - ends[0]];
  const swapped = aheadBeforeMs > 0 !== aheadAfterMs > 0;
  // A safety car or a red flag closes every gap, so then only the order can be told.
  const wasBunched = flags.some(
    ({flag, from, to}) => (flag === 'sc' || flag === 'red') && from < t && (to ?? t) > fromT,
  );
  const gainedMs = wasBunched ? null : Math.abs(aheadAfterMs - aheadBeforeMs);
  if (gainedMs > MOST_GAIN_MS || (!swapped && !(gainedMs >= LEAST_GAIN_MS))) return [];
  const [winner, loser] = aheadAfterMs > aheadBeforeMs ? [first, second] : [second, first];
  const cause = answer.lap === lap ? 'sameLap' : winner === first ? 'earlier' : 'later';
  const position = winner.laps.find(each => each.lap === outLap).position;
  return {
    kind: 'stopOutcome',
    t,
    lap: outLap,
    numbers: [winner.number, loser.number],
    cause,
    gainedMs,
    swapped,
    position,
  };
};

export const stopOutcomes = (cars, flags) =>
  cars.flatMap(car =>
    car.pitStops.flatMap(({lap}) =>
      rivalsOf(car, lap - 1, cars).flatMap(rival => outcomeOf(car, rival, lap, flags)),
    ),
  );
