/*
 * The operator's rows as results. Each row has `stored`, that car's result before the correction.
 * A column that the file leaves out, or leaves empty throughout, keeps the stored values.
 */
import {withLapGaps} from '../../../core/laps.js';
import {pointsFor} from '../../../core/points.js';
import {isQualifying, isRace} from '../../../core/sessions.js';
import {Refusal} from '../../errors.js';

// One distance, in per cent, from each band in which the rules give other points.
const DISTANCES = [100, 70, 40, 20];

const isUsed = (rows, ...fields) =>
  fields.some(field => rows.some(row => row[field] !== undefined));

/** The fields of `defaults` for one of the rows. */
const valuesOf = (rows, row, defaults) =>
  Object.fromEntries(
    Object.entries(defaults).map(([field, none]) => [
      field,
      (isUsed(rows, field) ? row : row.stored)[field] ?? none,
    ]),
  );

/** A spreadsheet drops the plus from "+4.630", but no car takes under half the leader's time. */
const withGapsApart = rows => {
  const leaderMs = rows[0].time ?? rows[0].stored.time;
  return rows.map(row =>
    row.time < leaderMs / 2 ? {...row, time: undefined, gapMs: row.time} : row,
  );
};

/** `{time, gapMs}` for each row. Without the leader's time, only the gaps are known. */
const timingsOf = rows => {
  const sourceOf = row => (isUsed(rows, 'time', 'gapMs') ? row : row.stored);
  const gapOf = ({position, gapMs}) => (position === 1 ? 0 : (gapMs ?? null));
  const leader = sourceOf(rows[0]);
  const leaderMs = leader.time ?? rows[0].stored.time ?? null;
  return rows.map(sourceOf).map(row => {
    if (row.time && leaderMs) return {time: row.time, gapMs: row.time - leaderMs};
    if (gapOf(row) === null || gapOf(leader) === null) return {time: row.time ?? null, gapMs: null};
    const gapMs = gapOf(row) - gapOf(leader);
    return {time: leaderMs && leaderMs + gapMs, gapMs};
  });
};

/** The car whose gap is at odds with the most others' places, if any is. */
const mostOutOfOrder = results => {
  const timed = results.filter(result => result.gapMs !== null);
  const clashesOf = car =>
    timed.filter(other => (other.position - car.position) * (other.gapMs - car.gapMs) < 0).length;
  return timed
    .filter(car => car.gapMs < 0 || clashesOf(car) > 0)
    .sort((a, b) => (a.gapMs < 0) - (b.gapMs < 0) || clashesOf(a) - clashesOf(b))
    .at(-1);
};

/** A stored time that the new order contradicts lacks its penalty, and is no longer shown. */
const withTimesInOrder = (results, rows) => {
  const odd = mostOutOfOrder(results);
  if (!odd) return results;
  if (isUsed(rows, 'time', 'gapMs')) {
    const {origin} = rows[results.indexOf(odd)];
    throw new Refusal(
      `${origin}: car ${odd.number}'s time does not fit position ${odd.position}; correct it or empty the cell`,
    );
  }
  const untimed = {...odd, time: null, gapMs: null};
  return withTimesInOrder(results.with(results.indexOf(odd), untimed), rows);
};

/** No distance is stored, but the stored winner's points show whether a race was cut short. */
const raceRunOf = (rows, {season, type}) => {
  const winner = rows.map(row => row.stored).find(stored => stored.position === 1);
  const runs = DISTANCES.map(leaderLaps => ({year: season, type, leaderLaps, totalLaps: 100}));
  return runs.find(run => winner && pointsFor(winner, run) === winner.points) ?? runs[0];
};

const raceResults = (results, rows, session) => {
  const [winner] = results;
  const run = raceRunOf(rows, session);
  const resultOf = (result, index) => {
    const row = rows[index];
    const laps = row.lapsDown && !row.laps ? Math.max(0, winner.laps - row.lapsDown) : result.laps;
    const ranToEnd = result.position !== null || result.status === 'NC';
    const lapsDown = ranToEnd ? (row.lapsDown ?? Math.max(0, laps && winner.laps - laps)) : 0;
    const extras = valuesOf(rows, row, {gridPosition: null, bestLapMs: null, fastestLap: false});
    return {
      ...result,
      ...extras,
      laps,
      lapsDown,
      gapMs: index > 0 && result.position && lapsDown === 0 ? result.gapMs : null,
      points: isUsed(rows, 'points') ? (row.points ?? 0) : pointsFor({...result, ...extras}, run),
    };
  };
  return withTimesInOrder(results.map(resultOf), rows);
};

const withSegments = (results, rows) =>
  results.map((result, index) => {
    const {q1Ms, q2Ms, q3Ms} = valuesOf(rows, rows[index], {q1Ms: null, q2Ms: null, q3Ms: null});
    const time = isUsed(rows, 'q1Ms', 'q2Ms', 'q3Ms') ? (q3Ms ?? q2Ms ?? q1Ms) : result.time;
    return {...result, q1Ms, q2Ms, q3Ms, time};
  });

/** The results to store, from rows that are in classification order and have their numbers. */
export const resultsFrom = (typedRows, session) => {
  const rows = withGapsApart(typedRows);
  const timings = timingsOf(rows);
  const results = rows.map((row, index) => ({
    number: row.number,
    position: row.position ?? null,
    status: row.status,
    reason: row.reason ?? (row.status === row.stored.status ? row.stored.reason : null),
    lapsDown: 0,
    points: 0,
    ...valuesOf(rows, row, {laps: 0}),
    ...timings[index],
  }));
  if (isRace(session.type)) return raceResults(results, rows, session);
  return withLapGaps(isQualifying(session.type) ? withSegments(results, rows) : results);
};
