import {hasTakenFlag, settleStanding} from './timingLine.js';

// The winner's crossing and the status that announces the flag come in either order.
const FLAG_ARRIVES_WITHIN_MS = 10_000;

const isFurther = (car, other) =>
  car.laps > other.laps || (car.laps === other.laps && car.lineAt < other.lineAt);

/** When the first car took the chequered flag; Infinity while none is known to have. */
const firstFinishOf = (cars, session) => {
  const first = cars.reduce((best, car) => (isFurther(car, best) ? car : best));
  const hasFinished =
    first.lineAt >= session.chequeredAt - FLAG_ARRIVES_WITHIN_MS ||
    first.laps >= (session.totalLaps ?? Infinity);
  // A feed that was joined after that crossing did not see it, and every crossing since is later.
  return hasFinished ? Math.max(first.lineAt, 0) : Infinity;
};

/** Notes which cars have finished a race that has had its flag, or was cut short. */
export const noteFinishers = (cars, session, {time, snapshot}) => {
  if (cars.length === 0) return;
  const flagAt = firstFinishOf(cars, session);
  for (const car of cars.filter(each => each.finishedAt === null)) {
    const wasRunningAtEnd = session.wasCutShort && car.tookStart && !car.isCalledOut;
    if (car.lineAt >= flagAt) car.finishedAt = car.lineAt;
    else if (wasRunningAtEnd || (snapshot && hasTakenFlag(car.line))) car.finishedAt = time;
    settleStanding(car);
  }
};
