/* The order of a race once the penalties that have not been served are applied. */

// What the regulations add to the race time of a car that has no chance to serve one.
const INSTEAD_MS = {driveThrough: 20_000, stopGo: 30_000};

/** The time that these penalty moments would add if the race ended now. */
export const addedMs = penalties =>
  penalties.reduce((sum, {penalty, penaltyMs}) => sum + (INSTEAD_MS[penalty] ?? penaltyMs ?? 0), 0);

/**
 * The numbers of a frame's running and finished cars, in order, with the penalties in `stewards`
 * (see `stewardsAt`) applied. A car whose gap is unknown neither gains nor loses by them, and one
 * that has finished stays ahead of those that did fewer laps. Timing puts a car's penalties into
 * its gap as it finishes, so then only those given after the flag, at `flagT`, are added.
 */
export const orderWithPenalties = (frame, stewards, flagT = Infinity) => {
  const timeOf = ({number, state, gapToLeaderMs}) => {
    const penalties = stewards.get(number)?.penalties ?? [];
    return gapToLeaderMs + addedMs(penalties.filter(({t}) => state !== 'finished' || t > flagT));
  };
  const isBeatenBy = (car, other) =>
    car.gapToLeaderMs !== null &&
    other.gapToLeaderMs !== null &&
    !(car.state === 'finished' && other.lapsDown > car.lapsDown) &&
    timeOf(car) > timeOf(other) &&
    timeOf(car) > car.gapToLeaderMs;

  // From the back, each car goes in ahead of the first one that does not beat it.
  const order = [];
  const racing = frame.cars.filter(({state}) => state === 'running' || state === 'finished');
  for (const car of racing.reverse()) {
    const index = order.findIndex(other => !isBeatenBy(car, other));
    order.splice(index < 0 ? order.length : index, 0, car);
  }
  return order.map(car => car.number);
};
