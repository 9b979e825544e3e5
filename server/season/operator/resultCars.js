/* Finds the car, driver and team that a row of the operator's classification speaks of. */
import {Refusal} from '../../errors.js';
import {carsNearest, nameCar, readDirectory, seasonEntryLists} from '../entries.js';
import {driverIdOf, slugOf, teamIdOf} from '../names.js';
import {isName} from '../roster.js';

const lettersOf = text => slugOf(text).replaceAll('-', '');

const spellingsOf = ({driverId, name, lastName, code}) => {
  const firstName = name.replace(lastName, '');
  const names = [name, lastName, lastName + firstName, name[0] + lastName];
  return [driverId, code, ...names, ...names.map(each => each + code)].map(lettersOf);
};

/** The driver so called in the first of `groups` that has one. */
const findDriver = (text, groups) => {
  const typed = [text, driverIdOf(text), driverIdOf(text.replace(/[A-Z]{3}$/, ''))].map(lettersOf);
  for (const group of groups) {
    const found = group.filter(({spellings}) =>
      typed.some(each => each && spellings.includes(each)),
    );
    const ids = [...new Set(found.map(driver => driver.driverId))];
    if (ids.length > 1) throw new Refusal(`"${text}" could be ${ids.join(' or ')}`);
    if (found.length > 0) return found[0];
  }
  return null;
};

const newDriver = name => {
  const lastName = name.split(/[\s-]+/).at(-1);
  if (!isName(name) || lastName === name) {
    throw new Refusal(`no driver "${name}" is known; a new one needs a full name, number and team`);
  }
  const code = lettersOf(lastName).slice(0, 3).toUpperCase();
  return {driverId: driverIdOf(name), name, lastName, code};
};

/** The team named first, since an engine's maker follows it, as in "McLaren Mercedes". */
const findTeam = (text, teams) => {
  const typed = `-${slugOf(text)}-`;
  const placeOf = ({teamId, teamName}) =>
    Math.max(...[teamId, slugOf(teamName)].map(slug => typed.indexOf(`-${slug}-`)));
  return teams.filter(team => placeOf(team) >= 0).sort((a, b) => placeOf(a) - placeOf(b))[0];
};

const driverOf = ({number, driver: text}, {cars, driverGroups}) => {
  const holder = cars.find(car => car.number === number);
  if (!text) {
    if (!holder) throw new Refusal(`no car ${number} is entered; add its driver and team`);
    return holder;
  }
  const named = findDriver(text, driverGroups);
  const isTaken = holder && isName(holder.name) && (holder.entered || !named);
  if (isTaken && holder.driverId !== named?.driverId) {
    throw new Refusal(`car ${number} is ${holder.name}'s, not that of "${text}"`);
  }
  if (named?.entered && (number ?? named.number) !== named.number) {
    throw new Refusal(`${named.name} has car ${named.number}, not ${number}`);
  }
  return named ?? newDriver(text);
};

const teamOf = ({team: text}, driver, {cars, teams}) => {
  if (!text && driver.teamId) return driver;
  if (!slugOf(text)) throw new Refusal(`${driver.name} needs a team`);
  const known = findTeam(text, cars) ?? findTeam(text, teams);
  if (!known && driver.teamId) {
    throw new Refusal(`no team "${text}" is known; ${driver.name} drives for ${driver.teamId}`);
  }
  return known ?? {teamId: teamIdOf(text), teamName: text};
};

const uniqueBy = (items, keyOf) => {
  const first = new Map();
  for (const item of items) if (!first.has(keyOf(item))) first.set(keyOf(item), item);
  return [...first.values()];
};

const withSpellings = driver => ({...driver, spellings: spellingsOf(driver)});

/** Returns a function from a row's `{number?, driver?, team?}` to the car to store for a session. */
export const createCarFinder = async (db, {id: sessionId, season, raceDate}) => {
  const directory = await readDirectory(db);
  // The file that is being replaced may be the one with the mistake.
  const lists = (await seasonEntryLists(db, season)).filter(
    list => list.sessionId !== sessionId || list.source !== 'operator',
  );
  const cars = uniqueBy(
    carsNearest(lists, {sessionId, raceDate}),
    car => car.number + car.driverId,
  ).map(car => withSpellings({...nameCar(car, directory), entered: car.entered}));
  const listed = [...directory.drivers.values()].map(each =>
    withSpellings({...each, driverId: each.id}),
  );
  const known = {
    cars,
    driverGroups: [cars.filter(car => car.entered), cars, listed],
    teams: [...directory.teams.values()].map(team => ({teamId: team.id, teamName: team.name})),
  };

  return row => {
    const driver = driverOf(row, known);
    const {teamId, teamName, colour = null} = teamOf(row, driver, known);
    const {driverId, code, name, lastName} = driver;
    const number = row.number ?? driver.number ?? null;
    if (number === null) throw new Refusal(`${name} needs a car number`);
    return {number, driverId, teamId, said: {code, name, lastName, teamName, colour}};
  };
};
