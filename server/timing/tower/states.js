import {GRID_MINI_SECTORS} from './segments.js';

// Timing sets `Stopped` and `Retired` on cars that go on, so they count only while a car is silent.
const SILENT_MS = 20_000;
const RETIRED_AFTER_MS = 180_000;
const LEAVES_GRID_WITHIN_MS = 45_000;
// Long enough for the last of a field that follows a safety car out.
const LEAVES_PITS_WITHIN_MS = 150_000;
const FIRST_CROSSING_WITHIN_MS = 20_000;
const STRANDED_MS = 300_000;
// The winner's crossing and the status that announces the flag come in either order.
const FLAG_ARRIVES_WITHIN_MS = 10_000;

/** Notes which cars, given in order, have taken the chequered flag. */
export const noteFinishers = (cars, {chequeredAt}) => {
  const [leader] = cars;
  if (chequeredAt === null || !leader) return;
  const flagAt = Math.min(
    ...cars.map(car => car.finishedOn?.at ?? (car === leader ? car.lineAt : Infinity)),
  );
  if (flagAt < chequeredAt - FLAG_ARRIVES_WITHIN_MS) return;
  for (const car of cars) {
    if (car.finishedOn || car.lineAt < flagAt) continue;
    car.finishedOn = {at: car.lineAt, passed: car.linePassed};
  }
};

const hasSetOff = (car, {runningFrom}) =>
  car.laps > 0 || Math.max(car.way.passedAt, car.inPit ? -Infinity : car.pitAt) > runningFrom;

/** 0 for a car that is racing, 1 for one left on the grid or in the pits, and 2 for a non-starter. */
export const startRankOf = (car, t, session) => {
  if (car.state === 'notStarted') return 2;
  if (session.lightsOutAt === null || hasSetOff(car, session)) return 0;
  return car.inPit || t - session.lightsOutAt > FIRST_CROSSING_WITHIN_MS ? 1 : 0;
};

const missedTheStart = (car, t, {session, layout}) => {
  if (hasSetOff(car, session)) return false;
  if (car.stopped || car.retired) return true;
  if (layout.count === 0 || session.runningFrom === null) return false;
  const {passedAt, miniSector} = car.way;
  const isOffGrid = miniSector > 1 && miniSector < layout.count - GRID_MINI_SECTORS;
  if (isOffGrid && Number.isFinite(passedAt) && t - passedAt > STRANDED_MS) return true;
  const isOnGrid = session.lightsOutAt !== null && car.position !== null && !car.inPit;
  return t - session.runningFrom > (isOnGrid ? LEAVES_GRID_WITHIN_MS : LEAVES_PITS_WITHIN_MS);
};

export const stateOf = (car, t, field) => {
  const {session} = field;
  if (car.knockedOut) return 'knockedOut';
  if (car.finishedOn) return 'finished';
  if (session.phase === 'notStarted') return 'running';
  const silentMs = t - Math.max(car.way.passedAt, car.lineAt);
  const hasStopped = (car.stopped || car.retired) && silentMs > SILENT_MS;
  if (!session.isRace) return hasStopped && !car.inPit ? 'stopped' : 'running';
  if (missedTheStart(car, t, field)) return session.wasJoinedBlind() ? 'retired' : 'notStarted';
  if (!hasStopped) return 'running';
  return car.retired || silentMs > RETIRED_AFTER_MS ? 'retired' : 'stopped';
};
