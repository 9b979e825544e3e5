/* What a stored session amounts to, from what the dataset, the feed and the operator said of it. */
import {SESSION_TYPES} from '../../core/sessions.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LONGEST_WAIT_MS = 4 * HOUR_MS;
const LONGEST_SILENCE_MS = 10 * MINUTE_MS;
const SPRINT_WEEKEND_UNTIL_2023 = ['FP1', 'Q', 'FP2', 'FP3', 'SQ', 'Sprint', 'Race'];

export const dateOf = time => new Date(time).toISOString().slice(0, 10);
export const addDays = (date, days) => dateOf(Date.parse(date) + days * DAY_MS);

export const startOf = row => row.operatorStart ?? row.feedStart ?? row.listedStart;

export const hasRecentFrame = (row, now) =>
  row.lastFrameAt !== null && now - Date.parse(row.lastFrameAt) < LONGEST_SILENCE_MS;

// A result shows that a session which the feed called off was run after all.
export const isCancelled = row =>
  row.operatorCancelled ?? (row.dropped || (row.feedCancelled && !row.resultSource));

/** When a session was due to end. An operator's move is left out, so it cannot redate a result. */
const endOf = row => {
  const start = row.feedStart ?? row.listedStart ?? `${row.raceDate}T12:00:00Z`;
  return Date.parse(start) + (row.type === 'Race' ? 2 : 1) * HOUR_MS;
};

/** Whether a result that arrives now is old news, of which no phone should be alerted. */
export const isLongPast = (row, now) => now - endOf({...row, feedStart: startOf(row)}) > DAY_MS;

export const stateOf = (row, now) => {
  if (isCancelled(row)) return 'cancelled';
  if (row.resultSource) return 'finished';
  if (hasRecentFrame(row, now)) return 'live';
  if (!startOf(row)) return dateOf(now) > row.raceDate ? 'finished' : 'scheduled';
  const elapsedMs = now - Date.parse(startOf(row));
  if (elapsedMs < 0) return 'scheduled';
  return elapsedMs < LONGEST_WAIT_MS ? 'live' : 'finished';
};

/** A cancelled session has no result to show or announce, though one may be stored. */
const resultOf = row =>
  row.resultSource && !isCancelled(row)
    ? {
        resultSource: row.resultSource,
        resultsAt: row.resultsAt ?? new Date(endOf(row)).toISOString(),
      }
    : {resultSource: null, resultsAt: null};

/** A row of `sessionRows.js` as the API's Session. */
export const describeSession = (row, now) => ({
  id: row.id,
  eventId: row.eventId,
  type: row.type,
  startUtc: startOf(row),
  state: stateOf(row, now),
  ...resultOf(row),
  recorded: row.recorded,
});

/** One event's rows by their starts or, when one has none, as that year's weekends ran. */
export const inWeekendOrder = rows => {
  if (rows.every(startOf)) return rows.toSorted((a, b) => startOf(a).localeCompare(startOf(b)));
  const oldFormat = rows.some(row => row.type === 'Sprint' && row.season <= 2023);
  const order = oldFormat ? SPRINT_WEEKEND_UNTIL_2023 : SESSION_TYPES;
  return rows.toSorted((a, b) => order.indexOf(a.type) - order.indexOf(b.type));
};
