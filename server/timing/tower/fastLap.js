import {colourOf} from './segments.js';

// The slowest car on a fast lap is about 4% off the best; a lap to warm tyres is over 10% off.
const SETS_OUT = {within: 1.06, slackMs: 400, crossingsDue: 1};
// A feed may be late with a crossing, or lose one.
const KEEPS_UP = {within: 1.06, slackMs: 700, crossingsDue: 2};
// In qualifying the lap after a fast one is seldom another, but looks like one down the straight.
const COASTED_MINI_SECTORS = 5;
const FOLLOWS_WITHIN_MS = 3000;
const OVERDUE_MS = 1500;

/** The colours of the lap that a car is on. They stay up from the line to the next crossing. */
export const coloursOf = (car, {count}) => {
  if (car.facts.inPit) return [];
  const reached = car.facts.pitAt > car.way.passedAt ? -1 : (car.way.miniSector ?? -1);
  const colours = [];
  for (let index = 0; index < count; index++) {
    colours.push(index <= reached ? colourOf(car.statuses[index]) : 'none');
  }
  return colours;
};

/**
 * Whether a lap begun at speed is keeping up with `usualMs(done)`, the usual time so far. It takes
 * more to end a fast lap than to show one, and it ends for good. Call it once for each second.
 */
export const followFastLap = (car, t, {count, usualMs, flagAt, coolsDown}) => {
  const {way, facts} = car;
  const done = way.miniSector + 1;
  if (facts.inPit || done < 2 || done >= count) return false;
  const startedAt = way.timeAt(way.passed - done);
  if (!(startedAt > facts.pitAt) || startedAt > flagAt) return false;
  const before = car.fastLap?.startedAt === startedAt ? car.fastLap : null;
  if (before?.isOver) return false;
  const followsFastLap = !before && startedAt - car.fastLap?.seenAt < FOLLOWS_WITHIN_MS;
  if (coolsDown && followsFastLap && done < COASTED_MINI_SECTORS) return false;

  const {within, slackMs, crossingsDue} = before ? KEEPS_UP : SETS_OUT;
  const allowedMs = upTo => usualMs(upTo) * within + slackMs;
  const isFast =
    way.passedAt - startedAt <= allowedMs(done) &&
    t - startedAt <= allowedMs(done + crossingsDue) + OVERDUE_MS;
  if (isFast || before) car.fastLap = {startedAt, seenAt: t, isOver: !isFast};
  return isFast;
};
