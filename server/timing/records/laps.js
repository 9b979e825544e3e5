import {deletedLaps} from '../state/bestLaps.js';

const UNSEEN_LAP = {
  s1Ms: null,
  s2Ms: null,
  s3Ms: null,
  speedsKph: null,
  position: null,
  pitIn: false,
  pitOut: false,
  endedAt: null,
  wasCounted: false,
  crossedAt: null,
  leftPitAt: null,
  visit: null,
};

/** A best lap set before the recording began, or in a gap in it, is known by time and number. */
const withUnseenBests = (laps, bests) => {
  const byNumber = new Map(laps.map(lap => [lap.lap, lap]));
  // A segment's best carries the number of an earlier, quicker lap, so the quickest goes first.
  for (const {qSegment, timeMs, lap} of bests.toSorted((a, b) => a.timeMs - b.timeMs)) {
    const isListed = laps.some(each => each.timeMs === timeMs && each.qSegment === qSegment);
    const known = byNumber.get(lap);
    if (timeMs && lap && !isListed && !known?.timeMs) {
      byNumber.set(lap, {...UNSEEN_LAP, ...known, qSegment, timeMs, lap});
    }
  }
  return [...byNumber.values()].sort((a, b) => a.lap - b.lap);
};

/** All that is known of a car's laps, each saying whether it was `deleted`. */
export const lapsOf = (car, {type, control}, settledAt) => {
  const {laps: seen, bests} = car.sheet.read();
  const laps = withUnseenBests(seen, bests);
  const rulings = control.rulingsFor(car.number);
  const deleted = deletedLaps(laps, {type, rulings, bests, settledAt});
  return laps.map(lap => ({...lap, deleted: deleted.has(lap)}));
};

/** A car's stints. They include a set whose out-lap it has not completed. */
export const stintsOf = car => {
  const {lastLap, stints} = car.sheet.read();
  const isFitted = set => lastLap > 0 && !set.isPending;
  return stints
    .filter(set => set.fromLap <= lastLap || isFitted(set))
    .map(({compound, fromLap, startAge}, index, sets) => {
      const toLap = Math.max(
        fromLap,
        index + 1 < sets.length ? sets[index + 1].fromLap - 1 : lastLap,
      );
      return {number: car.number, compound, fromLap, toLap, startAge};
    });
};

export const pitStopsOf = ({number, sheet}) =>
  sheet
    .read()
    .stops.map(({lap, durationMs, stationaryMs}) => ({number, lap, durationMs, stationaryMs}));
