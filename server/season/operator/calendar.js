/* The operator's changes to the calendar. They have columns of their own, which no import writes. */
import {seasonOf} from '../../../core/sessions.js';
import {markChanged} from '../../db/meta.js';
import {insertRows} from '../../db/rows.js';
import {notFound, Refusal} from '../../errors.js';
import {parseSessionId} from '../locate.js';
import {listSeasons, readCalendar} from '../queries.js';
import {eventFromFeed} from '../sessionInfo.js';
import {findSessionRow, requireSessionRow} from '../sessionRows.js';
import {dateOf, describeSession, isCancelled, startOf} from '../sessionState.js';
import {parseTypedTime} from './typedTime.js';

/** A Session, with any stored result's source and the start that the operator's move replaced. */
const describe = row => ({
  ...describeSession(row, Date.now()),
  resultSource: row.resultSource,
  movedFrom: row.operatorStart && startOf({...row, operatorStart: null}),
});

/** The session rows of a year, an event or one session, in order. */
const rowsIn = async (db, id) => {
  const calendar = /^\d{4}(-|$)/.test(id) ? await readCalendar(db, seasonOf(id)) : [];
  const rows = calendar
    .flatMap(event => event.sessions)
    .filter(row => [String(row.season), row.eventId, row.id].includes(id));
  if (rows.length === 0) throw notFound(`session or event ${id}; see f1c session list`);
  return rows;
};

/** Lets a session run, overruling others only if they call it off now, so that they still can. */
const reinstated = row => ({
  ...row,
  operatorCancelled: isCancelled({...row, operatorCancelled: null}) ? false : null,
});

const saveRows = async (tx, rows) => {
  for (const {id, operatorStart, operatorCancelled} of rows) {
    await tx.query(
      'update sessions set operator_start = $2, operator_cancelled = $3 where id = $1',
      [id, operatorStart, operatorCancelled],
    );
  }
  await markChanged(tx);
  return rows.map(describe);
};

export const listSessions = async (db, {id}) => {
  const scope = id ?? (await listSeasons(db))[0]?.year;
  if (!scope) throw notFound('sessions are stored yet; import F1DB with f1c import');
  return (await rowsIn(db, String(scope))).map(describe);
};

/** A session with a new start is going to run, so this also lifts a cancellation. */
export const moveSession = async (tx, {id, start}) => {
  const {season} = parseSessionId(id);
  const row = await requireSessionRow(tx, id);
  const operatorStart = parseTypedTime(start, {season, current: startOf(row)});
  return saveRows(tx, [{...reinstated(row), operatorStart}]);
};

/** Of a whole event, the sessions that have a result stand. */
export const cancelSessions = async (tx, {id}) => {
  const rows = (await rowsIn(tx, id)).filter(row => row.id === id || !row.resultSource);
  if (rows.length === 0) {
    throw new Refusal(`Every session of ${id} has a result; name the one to cancel`);
  }
  return saveRows(
    tx,
    rows.map(row => ({...row, operatorCancelled: true})),
  );
};

/** With `time`, a move is taken back too, unless no other source gives the session a start. */
export const restoreSessions = async (tx, {id, time}) => {
  const restored = row => {
    const isOwn = row.listed === null && !row.feedStart;
    return {...reinstated(row), operatorStart: time && !isOwn ? null : row.operatorStart};
  };
  return saveRows(tx, (await rowsIn(tx, id)).map(restored));
};

const latestEvent = async (db, column, value) => {
  const sql = `select * from events where ${column} = $1 order by race_date desc limit 1`;
  return (await db.query(sql, [value]))[0];
};

/** It is held at `circuit`, or else where that Grand Prix was last held. */
const newEvent = async (db, named, {date, circuit, name, round}) => {
  const meeting = {Name: name, Number: round, Location: circuit};
  const event = eventFromFeed({Meeting: meeting}, date, named);
  const previous = await latestEvent(db, 'grand_prix_id', named.grandPrixId);
  if (!circuit && !previous) {
    throw notFound(`event ${event.id}; to make it, say where it is held with --circuit`);
  }
  const venue = circuit ? await latestEvent(db, 'circuit_id', event.circuitId) : previous;
  const {circuitId, circuitName, layoutId, country, countryCode} = venue ?? event;
  const place = {circuitId, circuitName, layoutId, country, countryCode};
  return {...event, ...place, name: name ?? previous?.name ?? event.name};
};

export const addSession = async (tx, {id, start, ...details}) => {
  const {eventId, type, ...named} = parseSessionId(id);
  if (await findSessionRow(tx, id)) {
    throw new Refusal(`${id} is on the calendar already; use f1c session move or restore`);
  }
  const operatorStart = parseTypedTime(start, named);
  const [event] = await tx.query('select 1 from events where id = $1', [eventId]);
  if (event && Object.values(details).some(Boolean)) {
    throw new Refusal(`${eventId} exists; --circuit, --name and --round describe a new event`);
  }
  if (!event) {
    const date = dateOf(operatorStart);
    await insertRows(tx, 'events', [await newEvent(tx, named, {...details, date})]);
  }
  await insertRows(tx, 'sessions', [{id, eventId, type}]);
  return saveRows(tx, [{...reinstated(await findSessionRow(tx, id)), operatorStart}]);
};
