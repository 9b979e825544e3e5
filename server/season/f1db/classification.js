/* F1DB's rows of results as ours. */
import {withLapGaps} from '../../../core/laps.js';
import {parseDuration} from '../../../core/times.js';

// Any other code (DNQ, DNPQ, DNP) is a car that did not take the start.
const STATUSES = {DNF: 'DNF', NC: 'NC', DSQ: 'DSQ', EX: 'DSQ'};
const PIT_LANE = 'PL';
const BACK_OF_GRID = 'SFB';

const placeOf = text => (/^\d+$/.test(text) ? Number(text) : null);

/** A driver listed twice was reclassified, and the later row stands. */
const withoutRepeats = rows =>
  rows.filter(row => rows.findLast(other => other.driverId === row.driverId) === row);

const resultOf = row => ({
  driverId: row.driverId,
  number: row.driverNumber,
  teamId: row.constructorId,
  position: placeOf(row.position),
  time: row.q3 ?? row.q2 ?? row.q1 ?? row.time,
  gapMs: null,
  lapsDown: 0,
  points: row.points ?? 0,
  status: placeOf(row.position) ? 'Finished' : (STATUSES[row.position] ?? 'DNS'),
  reason: row.reasonRetired,
  laps: row.laps ?? 0,
});

export const practiceResults = rows => withLapGaps(withoutRepeats(rows).map(resultOf));

export const qualifyingResults = rows =>
  withLapGaps(
    withoutRepeats(rows).map(row => ({...resultOf(row), q1Ms: row.q1, q2Ms: row.q2, q3Ms: row.q3})),
  );

const listedGapOf = row => parseDuration(row.gap?.replace('+', ''));

/** F1DB's gaps count from the first car home, even if it was then disqualified. */
const raceGapOf = (row, winner) => {
  if (row.time && winner.time) return row.time - winner.time;
  return listedGapOf(row) === null ? null : listedGapOf(row) - (listedGapOf(winner) ?? 0);
};

/** The grid's own file adds penalties, and the slots of cars that then did not start. */
const startOf = (row, slot, qualified) => {
  const position = row.gridPosition ?? slot?.position;
  return {
    gridPosition: placeOf(position),
    pitLaneStart: position === PIT_LANE,
    qualifyingPosition: qualified?.position ?? null,
    gridPenalty: slot?.gridPenalty === BACK_OF_GRID ? 'back' : placeOf(slot?.gridPenalty),
  };
};

export const raceResults = (rows, {grid, qualifying, fastestLaps}) =>
  withoutRepeats(rows).map((row, index, [winner]) => {
    const result = resultOf(row);
    const isOwn = other => other.driverId === row.driverId;
    const ranToEnd = result.position !== null || result.status === 'NC';
    const lapsDown = ranToEnd ? Math.max(0, winner.laps - result.laps) : 0;
    return {
      ...result,
      gapMs: index > 0 && result.position && lapsDown === 0 ? raceGapOf(row, winner) : null,
      lapsDown,
      ...startOf(row, grid.find(isOwn), qualifying.find(isOwn)),
      timePenaltyMs: row.timePenalty,
      bestLapMs: fastestLaps.find(isOwn)?.time ?? null,
      fastestLap: fastestLaps[0]?.driverId === row.driverId,
    };
  });
