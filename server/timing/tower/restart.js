/*
 * After a red flag, and at a wet start, the safety car leads the field out of the pit lane. Timing
 * calls the track clear meanwhile, and a feed may have no status, so this is read from the cars.
 */
const WAITED_MS = 60_000;
const JUST_CALLED_MS = 6000;
const START_CALLED = /^(STANDING|ROLLING) START$/;
// A restart comes after one lap unless race control calls it later. A wet start waits for the call.
const MOST_LAPS = 4;

export const createRestart = () => ({
  /** When most of the field was last waiting in the pit lane. */
  waitedAt: -Infinity,
  /** The leader's laps done as it left the lane, and as the safety car began its last lap. */
  fromLaps: null,
  heldAtLaps: null,
  isLedOut: false,
});

const isWaiting = ({facts}, t, session) =>
  facts.inPit && (session.isSuspended() || t - facts.pitAt > WAITED_MS);

const isFieldWaiting = (order, t, {session}) => {
  const inRace = order.filter(car => car.state === 'running');
  return inRace.filter(car => isWaiting(car, t, session)).length > inRace.length / 2;
};

/** On the grid for a standing start, the leader has crossed the line and no more. */
const isUnderWay = ({way}, {count}) =>
  count === 0 || (way.miniSector > 0 && way.miniSector < count - 1);

/** Call it once for each second of a race, before the cars' states are set. */
export const followRestart = (order, t, field) => {
  const {restart, session, layout, state} = field;
  const [leader] = order;
  if (!leader || session.phase === 'notStarted') return;
  const laps = leader.facts.laps ?? 0;
  if (isFieldWaiting(order, t, field)) {
    Object.assign(restart, {waitedAt: t, fromLaps: laps, heldAtLaps: laps, isLedOut: true});
    return;
  }
  if (laps > restart.fromLaps + MOST_LAPS) restart.fromLaps = null;
  if (restart.fromLaps === null) {
    restart.isLedOut = false;
    return;
  }

  const messages = state.control.messages();
  const call = messages.findLast(
    ({t: at, text}) => at > restart.waitedAt && START_CALLED.test(text),
  );
  const isWetStart = restart.fromLaps === 0 && session.resumedAt < 0 && messages.length > 0;
  const isHeld = call ? t - call.t < JUST_CALLED_MS : isWetStart && laps < MOST_LAPS;
  if (isHeld) Object.assign(restart, {heldAtLaps: laps, isLedOut: true});
  else if (laps > restart.heldAtLaps && isUnderWay(leader, layout)) restart.isLedOut = false;
};
