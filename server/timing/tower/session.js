import {isQualifying, isRace} from '../../../core/sessions.js';
import {createCourse} from '../records/course.js';
import {countOf, itemsOf} from '../values.js';
import {createSessionClock} from './sessionClock.js';

const LAST_PART = 3;

const countsALap = ({topic, data}) =>
  topic === 'TimingData' && itemsOf(data.Lines).some(line => countOf(line?.NumberOfLaps));

/** The session as a whole: its phase, flag, lap, part and clock. */
export const createSession = ({type, state}) => {
  const clock = createSessionClock({type, state});
  const course = createCourse();
  let status = null;
  let flag = 'green';
  let hasSnapshot = false;

  const part = () => {
    if (!isQualifying(type)) return null;
    const given = countOf(state.TimingData?.SessionPart);
    return given === null ? null : Math.min(LAST_PART, given || 1);
  };

  const phaseOfStatus = () => {
    if (status === 'Started') return 'running';
    if (status === 'Finished') return (part() ?? LAST_PART) < LAST_PART ? 'break' : 'finished';
    if (status === 'Finalised' || status === 'Ends') return 'final';
    if (status === 'Aborted') return 'suspended';
    // `Inactive` also comes before a restart or a qualifying part, where a feed may be joined.
    const wasJoinedLate =
      session.phase === 'notStarted' && (course.startT() !== null || part() > 1);
    if (!wasJoinedLate) return null;
    return isQualifying(type) ? 'break' : 'suspended';
  };

  const enter = (phase, time, {sawIt}) => {
    if (!phase || phase === session.phase || session.phase === 'final') return;
    const isStart = session.phase === 'notStarted' && phase === 'running';
    if (isStart && session.isRace && sawIt && course.startT() !== null) session.lightsOutAt = time;
    if (phase === 'running') session.runningFrom ??= time;
    if (phase === 'finished') session.chequeredAt = time;
    session.phase = phase;
    clock.enterPhase(phase, sawIt ? time : NaN);
  };

  const raceLap = leader => {
    if (!session.isRace || session.phase === 'notStarted') return null;
    // The feed's counter can stay at 0 into the second lap.
    return Math.max(countOf(state.LapCount?.CurrentLap) ?? 0, leader?.lap ?? 1);
  };

  const session = {
    isRace: isRace(type),
    phase: 'notStarted',
    /** When the session was first known to be under way. */
    runningFrom: null,
    /** Null unless a race's start was seen as it happened. */
    lightsOutAt: null,
    chequeredAt: null,
    part,
    isSuspended: () =>
      session.phase === 'suspended' || (session.phase === 'running' && flag === 'red'),
    /** True for a feed that began in mid-session with no snapshot: what came before is unknown. */
    wasJoinedBlind: () => !hasSnapshot && course.startT() === null,

    push: message => {
      course.push(message);
      hasSnapshot ||= Boolean(message.snapshot) && message.topic === 'TimingData';
      flag = course.flagAt(Infinity) ?? 'green';
      const newStatus = course.statusAt(Infinity);
      const namesPart = message.data.SessionPart !== undefined;
      if (newStatus !== status || (namesPart && message.snapshot)) {
        status = newStatus;
        enter(phaseOfStatus(), message.time, {sawIt: !message.snapshot});
      }
      if (namesPart) clock.enterPart(part() ?? 1);
      // A feed joined with no snapshot, under a red flag or not, shows by its laps that it is late.
      if (session.phase === 'notStarted' && (!status || session.isRace) && countsALap(message)) {
        enter(status ? 'suspended' : 'running', message.time, {sawIt: false});
      }
    },

    frameAt: (t, cars) => ({
      t,
      phase: session.isSuspended() ? 'suspended' : session.phase,
      flag,
      lap: raceLap(cars[0]),
      totalLaps: (session.isRace && countOf(state.LapCount?.TotalLaps)) || null,
      part: part(),
      cutoff: countOf(state.TimingData?.NoEntries?.[part()]) || null,
      remainingMs: clock.remainingAt(t),
      estimated: true,
      cars,
    }),
  };
  return session;
};
