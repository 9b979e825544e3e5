/*
 * Who drove which car. A stored car is `{number, driverId, teamId}`. One from the feed or the
 * operator also has `said`, the names it came with, which stand in while no dataset knows it.
 */
import {SESSION_TYPES} from '../../core/sessions.js';
import {insertRows} from '../db/rows.js';
import {colourOf} from './colours.js';

const byId = rows => new Map(rows.map(row => [row.id, row]));

/** The drivers and teams that datasets have listed, by id. */
export const readDirectory = async db => ({
  drivers: byId(await db.query('select * from drivers')),
  teams: byId(await db.query('select * from teams')),
});

/** A stored car with its driver's and team's names and colour. */
export const nameCar = ({number, driverId, teamId, said}, {drivers, teams}) => {
  const {code, name, lastName} = drivers.get(driverId) ?? said;
  const team = teams.get(teamId);
  const teamName = team?.name ?? said.teamName;
  const colour = team?.colour ?? colourOf(teamId, said?.colour);
  return {number, driverId, code, name, lastName, teamId, teamName, colour};
};

export const saveEntries = (tx, lists) =>
  insertRows(tx, 'entries', lists, {key: ['sessionId', 'source']});

/** A season's entry lists, oldest first. The line-up leads, as a list without a session. */
export const seasonEntryLists = async (db, year) => {
  const [season] = await db.query('select lineup from seasons where year = $1', [year]);
  const lists = await db.query(
    `select n.session_id, n.source::text, n.cars, s.type, e.race_date
     from events e join sessions s on s.event_id = e.id join entries n on n.session_id = s.id
     where e.season = $1
     order by e.race_date, array_position($2::text[], s.type), n.source`,
    [year, SESSION_TYPES],
  );
  const lineup = {sessionId: null, source: 'official', type: 'Race', raceDate: `${year}-01-01`};
  return [{...lineup, cars: season?.lineup ?? []}, ...lists];
};

/** The cars of entry lists, likeliest first for a session: its own, then the nearest in time. */
export const carsNearest = (lists, {sessionId, raceDate}) => {
  const distanceOf = list =>
    list.sessionId === sessionId ? -1 : Math.abs(Date.parse(list.raceDate) - Date.parse(raceDate));
  return lists
    .toReversed()
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .flatMap(list => list.cars.map(car => ({...car, entered: list.sessionId === sessionId})));
};

/** One stored car for each number in a session, from the highest source that lists it. */
export const sessionCars = async (db, sessionId) => {
  const lists = await db.query('select cars from entries where session_id = $1 order by source', [
    sessionId,
  ]);
  const cars = new Map();
  for (const car of lists.flatMap(list => list.cars)) {
    cars.set(car.number, {...cars.get(car.number), ...car});
  }
  return [...cars.values()];
};

/** A session's cars with their names and colours. */
export const sessionEntries = async (db, sessionId) => {
  const cars = await sessionCars(db, sessionId);
  const directory = await readDirectory(db);
  return cars.map(car => {
    const {lastName, ...entry} = nameCar(car, directory);
    return entry;
  });
};
