import {Q_SEGMENTS} from '../../../core/laps.js';
import {isQualifying} from '../../../core/sessions.js';
import {countOf} from './values.js';

const LAST = 1000;

/** Timing's order, which knows of ties, penalties and cars reordered under a red flag. */
export const inTimingOrder = cars => {
  const placeOf = ({line}) => countOf(line.Position) || countOf(line.Line) || LAST;
  return cars.toSorted((a, b) => placeOf(a) - placeOf(b));
};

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

const statusOf = ({classified}, laps) => {
  if (classified) return 'Finished';
  return laps > 0 ? 'NC' : 'DNS';
};

/** The classification of a session that ranks cars by their best laps. */
export const classifyByTime = (cars, type) => {
  const rows = withPositions(
    inTimingOrder(cars).map(car => {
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
  const decidingTime = row => (isQualifying(type) ? row.q3Ms : row.time);
  const gapOf = row => decidingTime(row) && decidingTime(rows[0]) && row.time - rows[0].time;
  return rows.map((row, index) => ({...row, gapMs: index === 0 ? null : gapOf(row)}));
};
