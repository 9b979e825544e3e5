import {Q_SEGMENTS, withLapGaps} from '../../../core/laps.js';
import {isQualifying} from '../../../core/sessions.js';
import {positionIn} from './shownTimes.js';
import {countOf} from '../values.js';

/**
 * Timing's order, which knows of ties, penalties and cars reordered under a red flag. Cars whose
 * position it never sent fill the free places, ranked by `compare`.
 */
export const inTimingOrder = (cars, compare) => {
  const placeOf = ({line}) => positionIn(line);
  const order = cars.filter(car => !placeOf(car)).sort(compare);
  for (const car of cars.filter(placeOf).sort((a, b) => placeOf(a) - placeOf(b))) {
    order.splice(placeOf(car) - 1, 0, car);
  }
  return order;
};

/** False for a car that was already out when a recording without a snapshot began. */
export const isRankable = ({line}) => Boolean(positionIn(line) || countOf(line.NumberOfLaps));

export const lapCountOf = ({line}) => countOf(line.NumberOfLaps) ?? 0;

/** Numbers the rows that are `classified`, and lists the others after them. */
export const withPositions = rows =>
  rows
    .toSorted((a, b) => b.classified - a.classified)
    .map(({classified, ...row}, index) => ({...row, position: classified ? index + 1 : null}));

const practiceRow = car => ({
  time: car.bests[0]?.timeMs ?? null,
  classified: lapCountOf(car) > 0,
});

const qualifyingRow = ({bests, line}) => {
  const [q1Ms, q2Ms, q3Ms] = Q_SEGMENTS.map(
    segment => bests.find(best => best.qSegment === segment)?.timeMs ?? null,
  );
  const time = q3Ms ?? q2Ms ?? q1Ms;
  // `Cutoff` marks a car outside 107% of the quickest time in Q1.
  const isTooSlow = line.Cutoff === true && line.KnockedOut === true && time === q1Ms;
  return {time, q1Ms, q2Ms, q3Ms, classified: time !== null && !isTooSlow};
};

const byLatestBest = (a, b) => {
  const [first, second] = [a, b].map(({bests}) => bests.findLast(best => best.timeMs));
  if (!first || !second) return Number(!first) - Number(!second);
  const further = Q_SEGMENTS.indexOf(second.qSegment) - Q_SEGMENTS.indexOf(first.qSegment);
  return further || first.timeMs - second.timeMs;
};

const statusOf = ({classified}, laps) => {
  if (classified) return 'Finished';
  return laps > 0 ? 'NC' : 'DNS';
};

/** The classification of a session that ranks cars by their best laps. */
export const classifyByTime = (cars, type) => {
  const rows = withPositions(
    inTimingOrder(cars, byLatestBest).map(car => {
      const row = isQualifying(type) ? qualifyingRow(car) : practiceRow(car);
      const laps = lapCountOf(car);
      return {
        number: car.number,
        ...row,
        laps,
        lapsDown: 0,
        status: statusOf(row, laps),
        reason: null,
      };
    }),
  );
  return withLapGaps(rows);
};
