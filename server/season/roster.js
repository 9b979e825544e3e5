/* Finds the drivers and teams that the feed's roster speaks of. */
import {eventIdOf, seasonOf} from '../../core/sessions.js';
import {carsNearest, nameCar, readDirectory, saveEntries, seasonEntryLists} from './entries.js';
import {driverIdOf, slugOf, teamIdOf} from './names.js';

const UNKNOWN_TEAM = 'Unknown team';

// A feed without a driver list knows its cars by number only.
export const isName = text => /^\D+$/.test(text ?? '') && slugOf(text) !== '';

/** What the feed says of a car, with a stand-in for whatever it leaves out. */
const saidOf = car => {
  const given = car.firstName && car.lastName ? `${car.firstName} ${car.lastName}` : car.name;
  const name = isName(given) ? given : `Car ${car.number}`;
  return {
    code: car.code || String(car.number),
    name,
    lastName: isName(car.lastName) ? car.lastName : name,
    teamName: slugOf(car.teamName) ? car.teamName : UNKNOWN_TEAM,
    colour: car.colour ?? null,
  };
};

const findDriverId = ({number, said}, {known, directory}) => {
  const derived = driverIdOf(said.name);
  if (directory.drivers.has(derived)) return derived;
  const isAlike = car => {
    const {code, lastName} = directory.drivers.get(car.driverId);
    const sameName = slugOf(lastName) === slugOf(said.lastName);
    return code === said.code && (sameName || car.number === number);
  };
  // Reserves share numbers, so another session's number counts only when there is no name.
  const hasNumber = car => car.number === number && (car.entered || !isName(said.name));
  return (known.find(isAlike) ?? known.find(hasNumber))?.driverId ?? derived;
};

const findTeamId = ({driverId, said}, {known}) => {
  const seat = known.find(car => car.driverId === driverId);
  if (seat?.entered) return seat.teamId;
  const derived = teamIdOf(said.teamName);
  return known.some(car => car.teamId === derived) ? derived : (seat?.teamId ?? derived);
};

/** Gives ids to cars that are `{number, said}`, from what datasets say of that season. */
const identifyCars = async (db, sessionId, cars) => {
  const year = seasonOf(sessionId);
  const [event] = await db.query('select race_date from events where id = $1', [
    eventIdOf(sessionId),
  ]);
  const lists = (await seasonEntryLists(db, year)).filter(list => list.source === 'official');
  const season = {
    known: carsNearest(lists, {sessionId, raceDate: event?.raceDate ?? `${year}-12-31`}),
    directory: await readDirectory(db),
  };
  return cars.map(({number, said}) => {
    const driverId = findDriverId({number, said}, season);
    return {number, driverId, teamId: findTeamId({driverId, said}, season), said};
  });
};

/** The feed's roster as cars to store, and as RosterEntry[]. */
export const readRoster = async (db, sessionId, roster) => {
  const heard = roster.map(car => ({number: car.number, said: saidOf(car)}));
  const cars = await identifyCars(db, sessionId, heard);
  const directory = await readDirectory(db);
  const entries = cars.map((car, index) => {
    const {lastName, ...entry} = nameCar(car, directory);
    return {...entry, gridPosition: roster[index].gridPosition ?? null};
  });
  return {cars, entries};
};

/** After an import, identifies again the cars that were entered before it. */
export const reidentifyEntries = async (tx, years) => {
  const lists = await tx.query(
    `select session_id, source::text, cars from entries
     where source <> 'official' and left(session_id, 4)::int = any($1::int[])`,
    [years],
  );
  const {drivers, teams} = await readDirectory(tx);
  for (const list of lists) {
    const found = await identifyCars(tx, list.sessionId, list.cars);
    const isSettled = car =>
      list.source === 'operator' && drivers.has(car.driverId) && teams.has(car.teamId);
    list.cars = list.cars.map((car, index) => (isSettled(car) ? car : found[index]));
  }
  await saveEntries(tx, lists);
};
