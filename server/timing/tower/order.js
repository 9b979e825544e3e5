import {isTimed} from './car.js';

// Arrival times jitter, so one crossing is no proof of an overtake.
const CROSSINGS_TO_PASS = 2;
const LOOKS_BACK = 6;
// A car that seems this far ahead of where the feed has it has more likely been counted a lap out.
const LONGEST_LEAD_MS = 45_000;
const AT_LINE_MS = 1000;
const LATELY_MS = 20_000;

/** Whether the feed has lately timed a car away from the line. */
const isTimedMidLap = ({facts: {position, interval, lineAt}, way}) =>
  position !== null &&
  interval.ms !== null &&
  interval.at > lineAt + AT_LINE_MS &&
  interval.at > way.passedAt - LATELY_MS;

/** Whether a car beat the other to its latest crossings, since the feed last put it behind. */
const hasPassed = (car, other) => {
  if (car.state !== 'running' || other.state === 'finished' || !isTimed(car) || !other.countsLaps)
    return false;
  const {way} = car;
  const reached = other.way.passed ?? -1;
  const leadAt = passed =>
    (passed > reached ? Infinity : other.way.timeAt(passed)) - way.timeAt(passed);
  const demotedAt = Math.min(car.facts.lostPlaceAt, other.facts.gainedPlaceAt);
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
  // One that times most cars in mid-lap reorders them there too, and knows better than crossings do.
  if (cars.filter(isTimedMidLap).length > cars.length / 2) return order;
  cars.forEach((car, from) => {
    for (let index = from; index > 0 && hasPassed(car, order[index - 1]); index--) {
      order[index] = order[index - 1];
      order[index - 1] = car;
    }
  });
  return order;
};
