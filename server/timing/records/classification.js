import {Q_SEGMENTS, withLapGaps} from '../../../core/laps.js';
import {isQualifying} from '../../../core/sessions.js';

export const lapCountOf = car => car.laps ?? 0;

/** Numbers the rows that are `classified`, and lists the others after them. */
export const withPositions = rows =>
  rows
    .toSorted((a, b) => b.classified - a.classified)
    .map(({classified, ...row}, index) => ({...row, position: classified ? index + 1 : null}));

const practiceRow = car => ({
  time: car.sheet.read().bests[0]?.timeMs ?? null,
  classified: lapCountOf(car) > 0,
});

const qualifyingRow = ({sheet, line}) => {
  const {bests} = sheet.read();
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

/** The classification of a session that ranks cars by their best laps, from timing's order. */
export const classifyByTime = (cars, type) => {
  const rows = withPositions(
    cars.map(car => {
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
