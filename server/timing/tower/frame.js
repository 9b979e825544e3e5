import {hasTakenFlag} from '../state/timingLine.js';
import {countOf} from '../values.js';
import {rowsAt} from './rows.js';

// No lap that matters is still going this long after the flag.
const LAST_LAPS_WITHIN_MS = 150_000;
// A crossing just before the flag may be reported just after it.
const JITTER_MS = 500;

const isOnLastLap = ({state, facts}, flagAt) =>
  state === 'running' &&
  !facts.inPit &&
  facts.laps !== null &&
  facts.lineAt < flagAt + JITTER_MS &&
  !hasTakenFlag(facts.line);

/** A part of qualifying runs on after its flag, until the laps begun in time are done. */
const phaseAt = (t, {session, cars, state}) => {
  if (session.isSuspended()) return 'suspended';
  if (session.phase !== 'break' || session.flag === 'red') return session.phase;
  const flagAt = state.course.finishT();
  const mayRunOn = state.course.statusAt(t) === 'Finished' && t - flagAt < LAST_LAPS_WITHIN_MS;
  return mayRunOn && [...cars.values()].some(car => isOnLastLap(car, flagAt)) ? 'running' : 'break';
};

const raceLapOf = (leader, {session, topics}) => {
  if (!session.isRace || session.phase === 'notStarted') return null;
  // The feed's counter can stay at 0 into the second lap.
  return Math.max(countOf(topics.LapCount?.CurrentLap) ?? 0, leader?.lap ?? 1);
};

/** The frame of this second, still without places. Call it once for each second, in order. */
export const frameAt = (t, field) => {
  const {state, session} = field;
  const cars = rowsAt(t, field);
  return {
    t,
    phase: phaseAt(t, field),
    flag: session.flag,
    lap: raceLapOf(cars[0], state),
    totalLaps: session.totalLaps(),
    part: session.parts.current,
    cutoff: session.parts.cutoff(),
    remainingMs: session.remainingAt(t),
    estimated: true,
    cars,
    weather: state.weather,
    safetyCarPlace: null,
  };
};
