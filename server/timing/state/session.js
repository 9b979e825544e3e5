import {isQualifying, isRace} from '../../../core/sessions.js';
import {countOf, itemsOf} from '../values.js';
import {createParts, LAST_PART} from './parts.js';
import {createSessionClock} from './sessionClock.js';
import {hasTakenFlag, showsGap} from './timingLine.js';

const countsALap = ({Lines}) => itemsOf(Lines).some(line => countOf(line?.NumberOfLaps));

/** The session as a whole: its phase, flag, part and clock. */
export const createSession = ({type, topics, course}) => {
  const clock = createSessionClock({type, topics});
  const parts = createParts(topics);
  let status = null;
  let hasSnapshot = false;

  // While the part is unknown another may follow, and `Finalised` will say if none does.
  const phaseAfterFlag = () =>
    isQualifying(type) && parts.current !== LAST_PART ? 'break' : 'finished';

  const phaseOfStatus = () => {
    if (status === 'Started') return 'running';
    if (status === 'Finished') return phaseAfterFlag();
    if (status === 'Finalised' || status === 'Ends') return 'final';
    // A red flag after the chequered flag has nothing left to suspend.
    if (status === 'Aborted') return course.hasFlagFallen() ? phaseAfterFlag() : 'suspended';
    // `Inactive` also comes before a restart or a qualifying part, where a feed may be joined.
    const wasJoinedLate =
      session.phase === 'notStarted' && (course.startT() !== null || parts.current > 1);
    if (!wasJoinedLate) return null;
    return isQualifying(type) ? 'break' : 'suspended';
  };

  const enter = (phase, {time, snapshot}, {sawIt = !snapshot} = {}) => {
    if (!phase || phase === session.phase || session.phase === 'final') return;
    const isStart = session.phase === 'notStarted' && phase === 'running';
    if (isStart && session.isRace && sawIt && course.startT() !== null) session.lightsOutAt = time;
    if (phase === 'running') session.runningFrom ??= time;
    if (phase === 'running' && session.phase === 'suspended') session.resumedAt = time;
    if (phase === 'finished') session.chequeredAt = time;
    if (phase === 'finished' || phase === 'final') session.wasCutShort ||= session.isSuspended();
    session.phase = phase;
    clock.enterPhase(phase, sawIt ? time : NaN);
  };

  const followPart = message => {
    const before = parts.current;
    parts.push(message);
    if (parts.current === before) return;
    if (message.snapshot) enter(phaseOfStatus(), message);
    // A part that is not resumed after a red flag never says `Finished`.
    else if (before && session.phase === 'suspended') enter('break', message);
    clock.enterPart(parts.current);
  };

  const showsRunning = data =>
    status
      ? session.isRace && countsALap(data)
      : countsALap(data) || (session.isRace && itemsOf(data.Lines).some(showsGap));

  /** A feed with no status, or joined with no snapshot, shows by its timing what is going on. */
  const followTiming = message => {
    const {data, snapshot} = message;
    hasSnapshot ||= Boolean(snapshot);
    if (isQualifying(type)) followPart(message);
    if (session.phase === 'notStarted' && showsRunning(data)) {
      enter(status ? 'suspended' : 'running', message, {sawIt: false});
    }
    if (!status && session.isRace && itemsOf(data.Lines).some(hasTakenFlag)) {
      enter('finished', message);
    }
  };

  const followCourse = message => {
    session.totalLaps = (session.isRace && countOf(topics.LapCount?.TotalLaps)) || null;
    session.flag = course.flagAt(Infinity) ?? 'green';
    if (course.statusAt(Infinity) === status) return;
    status = course.statusAt(Infinity);
    // A feed joined under a red flag is running by its timing before it hears of the restart.
    if (status === 'Started' && session.phase === 'running') session.resumedAt = message.time;
    enter(phaseOfStatus(), message);
  };

  const session = {
    isRace: isRace(type),
    phase: 'notStarted',
    flag: 'green',
    parts,
    /** When the session was first known to be under way. */
    runningFrom: null,
    /** Null unless a race's start was seen as it happened. */
    lightsOutAt: null,
    /** The end of the latest suspension. */
    resumedAt: -Infinity,
    chequeredAt: null,
    /** True for a session that ended while it was suspended. */
    wasCutShort: false,
    remainingAt: clock.remainingAt,
    totalLaps: null,
    isSuspended: () =>
      session.phase === 'suspended' || (session.phase === 'running' && session.flag === 'red'),
    /** True for a feed that began in mid-session with no snapshot: what came before is unknown. */
    wasJoinedBlind: () => !hasSnapshot && course.startT() === null,

    push: message => (message.topic === 'TimingData' ? followTiming : followCourse)(message),
  };
  return session;
};
