import {sum} from '../maths.js';
import {colourOf} from './segments.js';

// The slowest car on a fast lap is about 4% off the best; a lap to warm tyres is over 10% off.
const FAST_WITHIN = 1.06;
const SLACK_MS = 400;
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

/** Whether a lap begun at speed is keeping up with the pace, which `bestLapMs` scales in rain. */
export const isOnFastLap = (car, t, {pace, bestLapMs}) => {
  const {way} = car;
  const done = way.miniSector + 1;
  // Any lap after a fast one is quick for its first mini-sector.
  if (car.facts.inPit || done < 2 || !(done < pace.durations?.length)) return false;
  const startedAt = way.timeAt(way.passed - done);
  if (!(startedAt > car.facts.pitAt)) return false;
  const slowing = Math.max(1, bestLapMs / pace.lapMs);
  const allowedMs = upTo => sum(pace.durations.slice(0, upTo)) * slowing * FAST_WITHIN + SLACK_MS;
  return (
    way.passedAt - startedAt <= allowedMs(done) && t - startedAt <= allowedMs(done + 1) + OVERDUE_MS
  );
};
