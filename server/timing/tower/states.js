import {lastStartOf} from './lastLaps.js';
import {GRID_MINI_SECTORS} from './segments.js';

// Timing calls cars stopped or retired that go on, so that counts only while a car is silent.
const SILENT_MS = 20_000;
// Timing takes a minute or more to say it. No mini-sector takes this long, even behind a safety car.
const STILL_S = 35;
const FIELD_MOVES_WITHIN_MS = 2000;
const RETIRED_AFTER_MS = 120_000;
const INTO_GARAGE_MS = 75_000;
// Cars have come back from the garage 26 laps down.
const GARAGED_FOR_GOOD_LAPS = 30;
const LEAVES_GRID_WITHIN_MS = 45_000;
// Long enough for the last of a field that follows a safety car out.
const LEAVES_PITS_WITHIN_MS = 150_000;
const FIRST_CROSSING_WITHIN_MS = 20_000;
const STRANDED_MS = 300_000;

const hasSetOff = ({facts, way}, {runningFrom}) =>
  facts.tookStart || Math.max(way.passedAt, facts.inPit ? -Infinity : facts.pitAt) > runningFrom;

/** 0 for a car that is racing, 1 for one left on the grid or in the pits, and 2 for a non-starter. */
export const startRankOf = (car, t, session) => {
  if (car.state === 'notStarted') return 2;
  if (session.lightsOutAt === null || hasSetOff(car, session)) return 0;
  return car.facts.inPit || t - session.lightsOutAt > FIRST_CROSSING_WITHIN_MS ? 1 : 0;
};

const isOffGrid = ({way: {miniSector}}, {count}) =>
  miniSector > 1 && miniSector < count - GRID_MINI_SECTORS;

const missedTheStart = (car, t, {session, layout}) => {
  const {facts, way} = car;
  if (facts.isCalledOut) return true;
  if (layout.count === 0 || session.runningFrom === null) return false;
  const isStranded = Number.isFinite(way.passedAt) && t - way.passedAt > STRANDED_MS;
  if (isStranded && isOffGrid(car, layout)) return true;
  const isOnGrid = session.lightsOutAt !== null && facts.position !== null && !facts.inPit;
  // With no snapshot, a car is not listed until it moves.
  const waitedMs = t - Math.max(session.runningFrom, car.listedAt);
  return waitedMs > (isOnGrid ? LEAVES_GRID_WITHIN_MS : LEAVES_PITS_WITHIN_MS);
};

const silenceOf = ({way, facts}, t) =>
  t - Math.max(way.passedAt, facts.lineAt, facts.inPit ? -Infinity : facts.pitAt);

const isCalledAndSilent = (car, t) => car.facts.isCalledOut && silenceOf(car, t) > SILENT_MS;

/**
 * Under a red flag, and until the restart has emptied the lane, cars wait in it for any time, and
 * timing may call them stopped.
 */
const hasGoneToGarage = (car, t, {session, layout, movedAt, restart}) => {
  if (car.facts.line.Retired === true && silenceOf(car, t) > SILENT_MS) return true;
  const isRaceOn = !session.isSuspended() && (layout.count === 0 || t - movedAt < SILENT_MS);
  return (
    (isRaceOn || session.phase === 'final') &&
    t - car.facts.pitAt > INTO_GARAGE_MS &&
    t - Math.max(session.resumedAt, restart.waitedAt) > LEAVES_PITS_WITHIN_MS
  );
};

/** A car in its garage may be mended, whatever timing calls it, so it is out only when that is too late. */
const stateInPit = (car, {t, leaderLaps}, field) => {
  const {session} = field;
  if (hasGoneToGarage(car, t, field)) car.garagedOnLap ??= leaderLaps;
  if (car.garagedOnLap === null) return 'running';
  const isOver = session.chequeredAt !== null || session.phase === 'final';
  return isOver || leaderLaps - car.garagedOnLap >= GARAGED_FOR_GOOD_LAPS ? 'retired' : 'stopped';
};

const stateOnTrack = (car, {t}, {session, layout, movedAt}) => {
  if (t - movedAt < FIELD_MOVES_WITHIN_MS && !session.isSuspended()) car.stillS++;
  // On the grid, a car may be waiting for a restart.
  const isParked = car.stillS > STILL_S && isOffGrid(car, layout);
  if (!isParked && !isCalledAndSilent(car, t)) return 'running';
  const isGone = car.facts.isCalledOut && silenceOf(car, t) > RETIRED_AFTER_MS;
  return isGone || session.phase === 'final' ? 'retired' : 'stopped';
};

/** Whether a car has just ended a lap on the track or come out of the pits. */
const hasRejoined = ({facts}, t) =>
  !facts.inPit && t - Math.max(facts.lineAt, facts.pitAt) < SILENT_MS;

/** Timing also calls a car stopped that is held at the pit entry after the flag, to be weighed. */
const hasStoppedOnRun = (car, t, {state}) =>
  !car.facts.inPit && car.facts.lineAt < lastStartOf(state) && isCalledAndSilent(car, t);

const stateOf = (car, now, field) => {
  const {session} = field;
  const {facts} = car;
  if (facts.knockedOut) return 'knockedOut';
  if (facts.finishedAt !== null) return 'finished';
  if (session.phase === 'notStarted') return 'running';
  if (!session.isRace) return hasStoppedOnRun(car, now.t, field) ? 'stopped' : 'running';
  // The lorry that recovers a car may take it over the timing loops.
  if (car.state === 'retired' && !hasRejoined(car, now.t)) return 'retired';
  if (hasSetOff(car, session)) return (facts.inPit ? stateInPit : stateOnTrack)(car, now, field);
  if (!missedTheStart(car, now.t, field)) return 'running';
  return session.wasJoinedBlind() ? 'retired' : 'notStarted';
};

/** Sets a car's state at `now`, which is `{t, leaderLaps}`. Call it once for each second. */
export const followState = (car, now, field) => {
  car.listedAt ??= now.t;
  if (!car.facts.inPit) car.garagedOnLap = null;
  car.state = stateOf(car, now, field);
};
