import {driverBests, Q_SEGMENTS} from '../../../core/laps';
import {isRace} from '../../../core/sessions';
import {positionLines} from './lapCharts';

export const Q_TIME_FIELDS = ['q1Ms', 'q2Ms', 'q3Ms'];
const CARS_IN_Q3 = 10;

/** Sprint qualifying calls its segments SQ1 to SQ3, in every language. */
export const segmentName = (segment, type) => (type === 'SQ' ? `S${segment}` : segment);

/** Places gained from the grid, or null for a car without a grid slot or a finishing position. */
export const placesGained = ({gridPosition, position}) =>
  gridPosition && position ? gridPosition - position : null;

/** A race's results as the cars lined up: `{grid, pitLane}`. */
export const startingOrder = results => ({
  grid: results.filter(row => row.gridPosition).sort((a, b) => a.gridPosition - b.gridPosition),
  pitLane: results.filter(row => row.pitLaneStart),
});

const quickest = (results, field, count) =>
  results
    .filter(result => result[field])
    .sort((a, b) => a[field] - b[field])
    .slice(0, count);

/**
 * A qualifying result as `[{segment, results}]`, cut where each segment knocked cars out; `segment`
 * is null for the unclassified. A driver can go through and then set no time, and a disqualified
 * one moves others up without their having gone through, so the times decide and not the positions.
 * But no line lies lower than the number who go through, wherever a demoted driver is placed.
 */
export const qualifyingGroups = results => {
  const carsInQ2 = CARS_IN_Q3 + Math.ceil((results.length - CARS_IN_Q3) / 2);
  const fromQ1 = quickest(results, 'q1Ms', carsInQ2);
  const fromQ2 = quickest(results, 'q2Ms', CARS_IN_Q3);
  const classified = results.filter(result => result.position);
  const endOf = (cars, tookPart) => classified.slice(0, cars).findLastIndex(tookPart) + 1;
  const endOfQ3 = endOf(CARS_IN_Q3, row => row.q3Ms || fromQ2.includes(row));
  const endOfQ2 = Math.max(
    endOfQ3,
    endOf(carsInQ2, row => row.q2Ms || fromQ1.includes(row)),
  );
  const [first, second, third] = Q_SEGMENTS;
  return [
    {segment: third, results: classified.slice(0, endOfQ3)},
    {segment: second, results: classified.slice(endOfQ3, endOfQ2)},
    {segment: first, results: classified.slice(endOfQ2)},
    {segment: null, results: results.filter(result => !result.position)},
  ].filter(group => group.results.length > 0);
};

/** The fastest classified time of each qualifying segment. */
export const segmentBests = results => {
  const classified = results.filter(result => result.position);
  return Q_TIME_FIELDS.map(field => quickest(classified, field, 1)[0]?.[field]);
};

/** Rows with a `driverId`, best first: the results or, until they are in, what the laps say. */
export const rankingOf = (type, results, laps) => {
  if (results.length > 0) return results;
  return isRace(type) ? positionLines(laps) : driverBests(laps);
};
