import {sessionKind} from '../../core/sessions.js';
import {notFound} from '../errors.js';
import {nameCar, readDirectory, seasonEntryLists} from './entries.js';
import {localDaysOf} from './localDays.js';
import {earlierPitLaneTimes} from './pitStops.js';
import {seasonEventRows, seasonSessionRows} from './sessionRows.js';
import {describeSession, inWeekendOrder} from './sessionState.js';

export {readResults} from './results.js';
export {readCircuit} from './tracks.js';

/** Season[], newest first. */
export const listSeasons = db =>
  db.query(
    `select season as year, count(*) filter (where listed is not false) as rounds
     from events where id in (select event_id from sessions)
     group by season order by season desc`,
  );

/** A season's event rows in order, each with its session rows as `sessions`. */
export const readCalendar = async (db, year) => {
  const sessions = await seasonSessionRows(db, year);
  if (sessions.length === 0) throw notFound(`season ${year}`);
  return (await seasonEventRows(db, year))
    .map(event => ({
      ...event,
      sessions: inWeekendOrder(sessions.filter(session => session.eventId === event.id)),
    }))
    .filter(event => event.sessions.length > 0);
};

const describeEvent = (row, now) => {
  const {fanVotes, deductions, listed, sessions, ...event} = row;
  return {
    ...event,
    sessions: sessions.map(session => describeSession(session, now)),
  };
};

/** Each driver's latest car. A race driver's outing in practice for another team does not count. */
const latestCars = lists => {
  const latest = new Map();
  for (const {type, cars} of lists) {
    const reserve = sessionKind(type) === 'practice';
    for (const car of cars) {
      const races = latest.get(car.driverId)?.reserve === false;
      if (!reserve || !races) latest.set(car.driverId, {car, reserve});
    }
  }
  return [...latest.values()];
};

/** A car of each team: one that the feed described, if any, as only those bring a colour. */
const teamCars = lists => {
  const cars = new Map();
  for (const car of lists.flatMap(list => list.cars)) {
    if (car.said?.colour || !cars.has(car.teamId)) cars.set(car.teamId, car);
  }
  return [...cars.values()];
};

const byId = (a, b) => (a.id < b.id ? -1 : 1);

const readField = async (db, year) => {
  const lists = await seasonEntryLists(db, year);
  const directory = await readDirectory(db);
  const drivers = latestCars(lists).map(({car, reserve}) => {
    const {driverId, code, name, lastName, number, teamId} = nameCar(car, directory);
    return {id: driverId, code, name, lastName, number, teamId, reserve};
  });
  const teams = teamCars(lists).map(car => {
    const {teamId, teamName, colour} = nameCar(car, directory);
    return {id: teamId, name: teamName, colour};
  });
  return {drivers: drivers.sort(byId), teams: teams.sort(byId)};
};

/** All that is stored of a season. None of it depends on the clock, so it can be cached. */
export const loadSeason = async (db, year) => {
  const events = await readCalendar(db, year);
  const pitLaneTimes = await earlierPitLaneTimes(db, year);
  const calendar = events.map(event => ({
    ...event,
    ...localDaysOf(event),
    earlierPitLaneMs: pitLaneTimes.get(event.id) ?? null,
  }));
  return {year, calendar, ...(await readField(db, year))};
};

/** A loaded season as the SeasonDetail of the moment `now`. */
export const describeSeason = ({year, calendar, drivers, teams}, now = Date.now()) => ({
  year,
  rounds: calendar.filter(event => event.listed !== false).length,
  events: calendar.map(event => describeEvent(event, now)),
  drivers,
  teams,
});

export const readSeason = async (db, year) => describeSeason(await loadSeason(db, year));

/** The official Driver of the Day figures, oldest event first and its winner first. */
export const officialFanVotes = async db => {
  const events = await db.query('select id, fan_votes from events where listed order by race_date');
  return events.flatMap(({id, fanVotes}) => fanVotes.map(vote => ({eventId: id, ...vote})));
};
