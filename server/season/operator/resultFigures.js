/*
 * The operator's rows as results. Each row has `stored`, that car's result before the correction.
 * What the file leaves out is kept from it, but an empty cell in a column of times means no time.
 */
import {withLapGaps} from '../../../core/laps.js';
import {pointsFor} from '../../../core/points.js';
import {isQualifying, isRace} from '../../../core/sessions.js';
import {Refusal} from '../../errors.js';
import {raceRunOf} from './raceDistance.js';

const TIMES = ['time', 'gapMs'];
const SEGMENTS = ['q1Ms', 'q2Ms', 'q3Ms'];

const isUsed = (rows, fields) => fields.some(field => rows.some(row => row[field] !== undefined));

/** Where a row's times come from: the file if it has any of these fields, or else the store. */
const sourceOf = (rows, row, fields) => (isUsed(rows, fields) ? row : row.stored);

/** A spreadsheet drops the plus from "+4.630", but no car takes under half the leader's time. */
const withGapsApart = rows => {
  const leaderMs = rows[0].time ?? rows[0].stored.time;
  return rows.map(row =>
    row.time < leaderMs / 2 ? {...row, time: undefined, gapMs: row.time} : row,
  );
};

/** `{time, gapMs}` for each row. Without the leader's time, only the gaps are known. */
const timingsOf = rows => {
  const sources = rows.map(row => sourceOf(rows, row, TIMES));
  const gapOf = ({position, gapMs}) => (position === 1 ? 0 : (gapMs ?? null));
  const [leader] = sources;
  const leaderMs = leader.time ?? rows[0].stored.time ?? null;
  return sources.map(row => {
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
  if (isUsed(rows, TIMES)) {
    const {origin} = rows[results.indexOf(odd)];
    throw new Refusal(
      `${origin}: car ${odd.number}'s time does not fit position ${odd.position}; correct it or empty the cell`,
    );
  }
  const untimed = {...odd, time: null, gapMs: null};
  return withTimesInOrder(results.with(results.indexOf(odd), untimed), rows);
};

/** A disqualified car's fastest lap passes to the next quickest. */
const fastestRowOf = rows =>
  rows
    .filter(({status, stored}) => status !== 'DSQ' && (stored.fastestLap || stored.bestLapMs))
    .sort(
      ({stored: a}, {stored: b}) => b.fastestLap - a.fastestLap || a.bestLapMs - b.bestLapMs,
    )[0];

const pointsOf = (rows, {origin, position, points}, byRules) => {
  if (points === undefined && byRules > 0 && isUsed(rows, ['points'])) {
    throw new Refusal(`${origin}: position ${position} usually scores; give its points, or 0`);
  }
  return points ?? byRules;
};

/** A file's `grid` replaces the stored slot. What qualifying and the stewards did before it stands. */
const startOf = ({stored, gridPosition = stored.gridPosition ?? null, ...row}) => ({
  gridPosition,
  pitLaneStart: gridPosition === null && (row.pitLaneStart ?? stored.pitLaneStart ?? false),
  qualifyingPosition: stored.qualifyingPosition ?? null,
  gridPenalty: stored.gridPenalty ?? null,
});

/** A stored penalty is part of the stored time, and says nothing of a corrected one. */
const penaltyOf = ({time, position}, {stored}) =>
  (time === stored.time && (time || position === stored.position) && stored.timePenaltyMs) || null;

const raceResults = (results, rows, race) => {
  const [winner] = results;
  const run = raceRunOf({...race, laps: winner.laps});
  if (!run && !isUsed(rows, ['points'])) {
    throw new Refusal(
      `${winner.laps} laps may be a shortened race, and its scheduled laps are not known; add a points column`,
    );
  }
  const fastest = fastestRowOf(rows);
  const resultOf = (result, index) => {
    const row = rows[index];
    const laps = row.lapsDown && !row.laps ? Math.max(0, winner.laps - row.lapsDown) : result.laps;
    const ranToEnd = result.position !== null || result.status === 'NC';
    const lapsDown = ranToEnd ? (row.lapsDown ?? Math.max(0, laps && winner.laps - laps)) : 0;
    const extras = {
      ...startOf(row),
      timePenaltyMs: penaltyOf(result, row),
      bestLapMs: row.stored.bestLapMs ?? null,
      fastestLap: row === fastest,
    };
    return {
      ...result,
      ...extras,
      laps,
      lapsDown,
      gapMs: index > 0 && result.position && lapsDown === 0 ? result.gapMs : null,
      points: pointsOf(rows, row, run ? pointsFor({...result, ...extras}, run) : 0),
    };
  };
  return withTimesInOrder(results.map(resultOf), rows);
};

const withSegments = (results, rows) =>
  results.map((result, index) => {
    const {q1Ms = null, q2Ms = null, q3Ms = null} = sourceOf(rows, rows[index], SEGMENTS);
    const time = isUsed(rows, SEGMENTS) ? (q3Ms ?? q2Ms ?? q1Ms) : result.time;
    return {...result, q1Ms, q2Ms, q3Ms, time};
  });

/**
 * The results to store, from rows that are in classification order and have their numbers. `known`
 * is the `session`, its `event` and the `stored` classification.
 */
export const resultsFrom = (typedRows, known) => {
  const {type} = known.session;
  const rows = withGapsApart(typedRows);
  const timings = timingsOf(rows);
  const results = rows.map((row, index) => ({
    number: row.number,
    position: row.position ?? null,
    status: row.status,
    reason: row.reason ?? (row.status === row.stored.status ? row.stored.reason : null),
    lapsDown: 0,
    points: 0,
    laps: row.laps ?? row.stored.laps ?? 0,
    ...timings[index],
  }));
  if (isRace(type)) return raceResults(results, rows, known);
  return withLapGaps(isQualifying(type) ? withSegments(results, rows) : results);
};
