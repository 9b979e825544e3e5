/* Outside races, a lap begun before the chequered flag counts however late it ends. */
import {hasTakenFlag} from '../state/timingLine.js';

// No lap that matters is still going this long after the flag.
const LAST_LAPS_WITHIN_MS = 150_000;
// A crossing just before the flag may be reported just after it.
const JITTER_MS = 500;

/** The last instant at which a lap that counts can begin; Infinity until the flag is out. */
export const lastStartOf = ({course}) =>
  course.hasFlagFallen() ? course.finishT() + JITTER_MS : Infinity;

/** Whether the flag is out, and some car has yet to come round to it. */
export const hasLapsToFinish = (t, {state, session, cars}) => {
  const lastStart = lastStartOf(state);
  const isOnLastLap = ({state: carState, facts}) =>
    carState === 'running' &&
    !facts.inPit &&
    facts.laps !== null &&
    facts.lineAt < lastStart &&
    !hasTakenFlag(facts.line);
  return (
    session.flag !== 'red' &&
    state.course.statusAt(t) === 'Finished' &&
    t - lastStart < LAST_LAPS_WITHIN_MS &&
    [...cars.values()].some(isOnLastLap)
  );
};
