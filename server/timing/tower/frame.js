import {countOf} from '../values.js';
import {hasLapsToFinish} from './lastLaps.js';
import {rowsAt} from './rows.js';

const phaseAt = (t, field) => {
  const {session} = field;
  if (session.isSuspended()) return 'suspended';
  return session.phase === 'break' && hasLapsToFinish(t, field) ? 'running' : session.phase;
};

const raceLapOf = (leader, {session, topics}) => {
  if (!session.isRace || session.phase === 'notStarted') return null;
  // The feed's counter can stay at 0 into the second lap.
  const counted = Math.max(countOf(topics.LapCount?.CurrentLap) ?? 0, leader?.lap ?? 0);
  return counted || (session.wasJoinedBlind() ? null : 1);
};

/** The frame of this second, still without places. Call it once for each second, in order. */
export const frameAt = (t, field) => {
  const {state, session} = field;
  const cars = rowsAt(t, field);
  const phase = phaseAt(t, field);
  return {
    t,
    phase,
    flag: session.flag,
    ledOut: phase === 'running' && field.restart.isLedOut,
    lap: raceLapOf(cars[0], state),
    totalLaps: session.totalLaps,
    part: session.parts.current,
    cutoff: session.parts.cutoff(),
    remainingMs: session.remainingAt(t),
    estimated: true,
    cars,
    weather: state.weather,
    safetyCarPlace: null,
  };
};
