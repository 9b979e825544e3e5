import {isTimed} from './car.js';

// Arrival times jitter, so one crossing is no proof of an overtake.
const CROSSINGS_TO_PASS = 2;
const LOOKS_BACK = 6;
// A car that seems this far ahead of where the feed has it has more likely been counted a lap out.
const LONGEST_LEAD_MS = 45_000;

/** Whether a car beat the other to its latest crossings, since the feed last put or timed it behind. */
const hasPassed = (car, other) => {
  if (car.state !== 'running' || other.state === 'finished' || !isTimed(car) || !other.countsLaps)
    return false;
  const {way} = car;
  const reached = other.way.passed ?? -1;
  const leadAt = passed =>
    (passed > reached ? Infinity : other.way.timeAt(passed)) - way.timeAt(passed);
  const {lostPlaceAt, interval} = car.facts;
  const demotedAt = Math.max(Math.min(lostPlaceAt, other.facts.gainedPlaceAt), interval.at);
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
