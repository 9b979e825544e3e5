import {isTimed} from './car.js';

// Arrival times jitter, so one crossing is no proof of an overtake.
const CROSSINGS_TO_PASS = 2;
const LOOKS_BACK = 6;
// A car that seems this far ahead of where the feed has it has more likely been counted a lap out.
const LONGEST_LEAD_MS = 45_000;

const byProgress = (a, b) => b.laps - a.laps || a.lineAt - b.lineAt || a.fedGap.ms - b.fedGap.ms;
const byBestLap = (a, b) => (a.bestLapMs ?? Infinity) - (b.bestLapMs ?? Infinity) || 0;

/**
 * The feed's order. It sends a position only when that changes, so without a snapshot some cars
 * have none: they fill the free positions on merit.
 */
export const fedOrderOf = ({cars, session}) => {
  const byMerit = session.isRace ? byProgress : byBestLap;
  const placed = [];
  const unplaced = [];
  for (const car of cars.values()) (car.position ? placed : unplaced).push(car);
  unplaced.sort(byMerit);
  const order = [];
  for (const car of placed.sort((a, b) => a.position - b.position || byMerit(a, b))) {
    while (unplaced.length > 0 && order.length + 1 < car.position) order.push(unplaced.shift());
    order.push(car);
  }
  return order.concat(unplaced);
};

/** Whether a car beat the other to its latest crossings, since the feed last put it behind. */
const hasPassed = (car, other) => {
  if (car.state !== 'running' || other.finishedOn || !isTimed(car) || !other.countsLaps)
    return false;
  const {way} = car;
  const reached = other.way.passed ?? -1;
  const leadAt = passed =>
    (passed > reached ? Infinity : other.way.timeAt(passed)) - way.timeAt(passed);
  const demotedAt = Math.min(car.lostPlaceAt, other.gainedPlaceAt);
  let led = 0;
  for (let passed = way.passed; passed > way.passed - LOOKS_BACK; passed--) {
    if (leadAt(passed) < 0 || way.timeAt(passed) <= demotedAt) return false;
    if (leadAt(passed) > 0 && ++led === CROSSINGS_TO_PASS) {
      return !(leadAt(Math.min(way.passed, reached)) > LONGEST_LEAD_MS);
    }
  }
  return false;
};

/** Some feeds reorder a race only at the line. The overtakes that crossings show are made at once. */
export const withOvertakes = cars => {
  const order = [...cars];
  cars.forEach((car, from) => {
    for (let index = from; index > 0 && hasPassed(car, order[index - 1]); index--) {
      order[index] = order[index - 1];
      order[index - 1] = car;
    }
  });
  return order;
};
