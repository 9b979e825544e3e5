import {hash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {sessionIdOf} from '../../core/sessions.js';
import {markChanged, readMeta, writeMeta} from '../db/meta.js';
import {insertRows} from '../db/rows.js';
import {Refusal} from '../errors.js';
import {adoptFeedEvents, refreshTimelines} from './adopt.js';
import {eventsOf, seatsOf} from './dataset.js';
import {saveEntries} from './entries.js';
import {verdictsOf} from './operator/disagreements.js';
import {dateFirstResults} from './results.js';
import {reidentifyEntries} from './roster.js';
import {lockCalendar, seasonSessionRows} from './sessionRows.js';

const checkReferences = dataset => {
  const drivers = new Set(dataset.drivers.map(driver => driver.id));
  const teams = new Set(dataset.teams.map(team => team.id));
  for (const {driverId, teamId} of seatsOf(dataset)) {
    if (!drivers.has(driverId)) throw new Refusal(`The dataset lacks the driver ${driverId}`);
    if (!teams.has(teamId)) throw new Refusal(`The dataset lacks the team ${teamId}`);
  }
};

/** Runs `save` unless `value` is what was last saved under that name, and says whether it ran. */
const saveIfNew = async (tx, name, value, save) => {
  const digest = hash('sha1', JSON.stringify(value));
  if ((await readMeta(tx, `dataset:${name}`)) === digest) return false;
  await save(tx, value);
  await writeMeta(tx, `dataset:${name}`, digest);
  return true;
};

const saveDirectory = async (tx, tables) => {
  for (const [table, rows] of Object.entries(tables)) {
    await insertRows(tx, table, rows, {key: ['id']});
  }
};

/** Takes back all that earlier datasets said of a year; what is still true is then listed again. */
const unlistSeason = async (tx, year, sessions) => {
  const ids = sessions.map(session => session.id);
  await tx.query('update events set listed = false, round = null where season = $1 and listed', [
    year,
  ]);
  await tx.query('update sessions set listed = false where id = any($1::text[]) and listed', [ids]);
  await tx.query(`delete from entries where source = 'official' and session_id = any($1::text[])`, [
    ids,
  ]);
};

/** When a dataset moves a session, that is newer than what the feed said of its old slot. */
const sessionRowOf = ({id, eventId, type, startUtc}, before) => {
  const listedStart = startUtc && new Date(startUtc).toISOString();
  const moved = before?.listedStart && listedStart && before.listedStart !== listedStart;
  const {feedStart = null, feedCancelled = false} = before && !moved ? before : {};
  return {id, eventId, type, listed: true, listedStart, feedStart, feedCancelled};
};

const saveOfficialResults = async (tx, sessions) => {
  const entries = sessions.map(({id, results}) => ({
    sessionId: id,
    source: 'official',
    cars: results.map(({number, driverId, teamId}) => ({number, driverId, teamId})),
  }));
  const classifications = sessions.map(({id, results, pitStops}) => ({
    sessionId: id,
    source: 'official',
    results: results.map(({driverId, teamId, ...result}) => result),
    pitStops: pitStops ?? null,
  }));
  await saveEntries(tx, entries);
  await insertRows(tx, 'classifications', classifications);
};

const sessionsOf = event =>
  event.sessions.map(session => ({
    ...session,
    id: sessionIdOf(event.id, session.type),
    eventId: event.id,
  }));

const saveSeason = async (tx, season) => {
  const {year, lineup} = season;
  const events = eventsOf({seasons: [season]});
  const sessions = events.flatMap(sessionsOf);
  const classified = sessions.filter(session => session.results?.length > 0);

  await adoptFeedEvents(tx, events);
  const stored = await seasonSessionRows(tx, year);
  const before = new Map(stored.map(row => [row.id, row]));
  await unlistSeason(tx, year, stored);

  const eventRows = events.map(({sessions, ...event}) => ({...event, listed: true}));
  const sessionRows = sessions.map(session => sessionRowOf(session, before.get(session.id)));
  await insertRows(tx, 'seasons', [{year, lineup}], {key: ['year']});
  await insertRows(tx, 'events', eventRows, {key: ['id']});
  await insertRows(tx, 'sessions', sessionRows, {key: ['id']});

  const getsFirstResult = ({id}) =>
    !before.get(id)?.resultSource && classified.some(session => session.id === id);
  await dateFirstResults(tx, (await seasonSessionRows(tx, year)).filter(getsFirstResult));
  await saveOfficialResults(tx, classified);
};

const officialVerdicts = async (tx, year) => {
  const rows = await tx.query(
    `select session_id, results from classifications
     where source = 'official' and starts_with(session_id, $1) order by session_id`,
    [`${year}-`],
  );
  return new Map(rows.map(({sessionId, results}) => [sessionId, verdictsOf(results)]));
};

/** Saves a season, and gives the ids of the official results that it `removed` or `revised`. */
const reviseSeason = async (tx, season) => {
  const before = await officialVerdicts(tx, season.year);
  await saveSeason(tx, season);
  if (before.size === 0) return {removed: [], revised: []};
  const after = await officialVerdicts(tx, season.year);
  const changed = [...before.keys()].filter(
    id => !isDeepStrictEqual(before.get(id), after.get(id)),
  );
  return {
    removed: changed.filter(id => !after.has(id)),
    revised: changed.filter(id => after.has(id)),
  };
};

/** Stores a parsed Dataset. Says whether anything `changed`, and which results were `removed` or `revised`. */
export const importDataset = async (tx, dataset) => {
  checkReferences(dataset);
  const {seasons, ...directory} = dataset;
  await lockCalendar(tx);
  const changes = [await saveIfNew(tx, 'directory', directory, saveDirectory)];
  const revisions = [];
  const revise = async (_, season) => revisions.push(await reviseSeason(tx, season));
  for (const season of seasons) changes.push(await saveIfNew(tx, season.year, season, revise));

  const changed = changes.includes(true);
  if (changed) {
    await reidentifyEntries(
      tx,
      seasons.map(season => season.year),
    );
    await refreshTimelines(tx);
    await markChanged(tx);
  }
  const events = eventsOf(dataset);
  return {
    changed,
    removed: revisions.flatMap(each => each.removed),
    revised: revisions.flatMap(each => each.revised),
    years: seasons.map(season => season.year),
    events: events.length,
    classifications: events.flatMap(sessionsOf).filter(({results}) => results?.length > 0).length,
  };
};
