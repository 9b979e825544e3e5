/*
 * Where a car without a position is bound while timing is silent about it: a slot on the grid, or a
 * spot down the pit lane. Left at their last marks, such cars would all stand on one point.
 */
import {clamp, shareBetween} from '../maths.js';

const SLOT_M = 8;
// Metres from the timing line. The grid begins at it, or up to 300 m on where there are two lines.
const POLE_M = -4;
const GRID_FROM_M = -650;
const GRID_TO_M = 320;
// Metres a second: rolling up to a slot, and at the pit lane's limit.
const GRID_SPEED = 12;
const PIT_LANE_SPEED = 22;
// Braking, standing and pulling away.
const STOP_S = 4;
const USUAL_LENGTH_M = 5000;

const emptyTally = () => ({onGrid: 0, poleM: POLE_M, inPits: 0});

export const createQueues = track => {
  const lengthM = track?.lengthM ?? USUAL_LENGTH_M;
  const lane = track?.pitLane;
  let before = emptyTally();
  let tally = emptyTally();

  const slotOf = rank => (before.poleM - rank * SLOT_M) / lengthM;

  /** A car that has passed a mark stands beyond it, which tells how far on the grid lies. */
  const gridGoal = (markShare, rank) => {
    const markM = shareBetween(0, markShare) * lengthM;
    if (markM < GRID_FROM_M || markM > GRID_TO_M) return null;
    tally.onGrid++;
    tally.poleM = Math.max(tally.poleM, markM + (rank + 0.5) * SLOT_M);
    // A car that waits here alone has broken down.
    return before.onGrid > 1 ? slotOf(rank) : null;
  };

  const towards = (share, goal, speed) =>
    share + clamp(shareBetween(share, goal ?? share), 0, speed / lengthM);

  /** A racing car is paced to reach the lane's end when a usual stop would. Others stop half way. */
  const downLane = (share, secondsIn, isRacing) => {
    const {timedFrom = lane.entry, timedTo = lane.exit} = lane;
    const timed = shareBetween(timedFrom, timedTo);
    const goal = timedFrom + (isRacing ? timed : timed / 2) - (tally.inPits++ * SLOT_M) / lengthM;
    const secondsLeft = (timed * lengthM) / PIT_LANE_SPEED + STOP_S - secondsIn;
    const paced = (shareBetween(share, goal) * lengthM) / Math.max(1, secondsLeft);
    return towards(share, goal, isRacing ? clamp(paced, 0, PIT_LANE_SPEED) : PIT_LANE_SPEED);
  };

  return {
    slotOf,

    nextFrame: () => {
      before = tally;
      tally = emptyTally();
    },

    /** Where a car that waits at `share` is a second later. Ask for each such car, in their order. */
    moveOn: (share, markShare, {from, droveInAt}, {row, rank}, {t, isRace, phase}) => {
      const isRunning = row.state === 'running';
      if (lane && droveInAt !== null) {
        return downLane(
          share,
          (t - droveInAt) / 1000,
          isRace && isRunning && phase !== 'notStarted',
        );
      }
      if (!isRunning || from.inPit) return share;
      if (lane && from.kind === 'pitOut') return towards(share, lane.exit, PIT_LANE_SPEED);
      return isRace ? towards(share, gridGoal(markShare, rank), GRID_SPEED) : share;
    },
  };
};
