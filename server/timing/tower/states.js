// Timing sets `Stopped` and `Retired` on cars that go on, so they count only while a car is silent.
const SILENT_MS = 20_000;
const RETIRED_AFTER_MS = 180_000;
// Long enough for a start from the pit lane behind a safety car.
const STARTS_WITHIN_MS = 90_000;
const STRANDED_MS = 300_000;
const GRID_MINI_SECTORS = 4;
// The winner's crossing and the status that announces the flag come in either order.
const FLAG_ARRIVES_WITHIN_MS = 10_000;

/** Notes which cars, given in order, have taken the chequered flag. */
export const noteFinishers = (cars, {chequeredAt}) => {
  const [leader] = cars;
  if (chequeredAt === null || !leader) return;
  const flagAt = Math.min(leader.lineAt, ...cars.map(car => car.finishedOn?.at ?? Infinity));
  if (flagAt < chequeredAt - FLAG_ARRIVES_WITHIN_MS) return;
  for (const car of cars) {
    if (car.finishedOn || car.lineAt < flagAt) continue;
    car.finishedOn = {at: car.lineAt, passed: car.linePassed};
  }
};

const missedTheStart = (car, t, {session, layout}) => {
  const {passedAt, miniSector} = car.way;
  if (car.laps > 0 || passedAt > session.runningFrom) return false;
  if (car.stopped || car.retired) return true;
  if (layout.count === 0) return false;
  const isOffGrid = miniSector > 1 && miniSector < layout.count - GRID_MINI_SECTORS;
  const isStranded = isOffGrid && Number.isFinite(passedAt) && t - passedAt > STRANDED_MS;
  return isStranded || t - session.runningFrom > STARTS_WITHIN_MS;
};

export const stateOf = (car, t, field) => {
  const {session} = field;
  if (car.knockedOut) return 'knockedOut';
  if (car.finishedOn) return 'finished';
  if (session.phase === 'notStarted') return 'running';
  const silentMs = t - Math.max(car.way.passedAt, car.lineAt);
  const hasStopped = (car.stopped || car.retired) && silentMs > SILENT_MS;
  if (!session.isRace) return hasStopped && !car.inPit ? 'stopped' : 'running';
  if (missedTheStart(car, t, field)) return 'notStarted';
  if (!hasStopped) return 'running';
  return car.retired || silentMs > RETIRED_AFTER_MS ? 'retired' : 'stopped';
};
