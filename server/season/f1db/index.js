/* Reads a checkout of F1DB (github.com/f1db/f1db, CC BY 4.0) into a dataset. */
import {existsSync} from 'node:fs';
import {basename, dirname, join, resolve} from 'node:path';
import {Refusal} from '../../errors.js';
import {ownColourOf} from '../colours.js';
import {eventIdFor, eventsOf, seatsOf} from '../dataset.js';
import {foldersIn, readList, readYaml} from './files.js';
import {readLayout} from './layout.js';
import {readRace} from './race.js';
import * as shapes from './shapes.js';

/**
 * Earlier championships cannot be summed from their results: they had exclusions (the last in
 * 2007), dropped scores, points for a team's best car only, and shared drives.
 */
const FIRST_SEASON = 2008;

/** Points that teams lost by a ruling, which no classification shows. */
const DEDUCTIONS = {
  '2018-belgium': [{teamId: 'force-india', points: 59}],
  '2020-70th-anniversary': [{teamId: 'racing-point', points: 15}],
};

const SEASONS = 'src/data/seasons';

/** The root of the checkout that `path` is, or whose `src` or `src/data` it is; or null. */
export const findF1db = path => {
  let root = resolve(path);
  for (const inner of ['data', 'src']) {
    if (!existsSync(join(root, SEASONS)) && basename(root) === inner) root = dirname(root);
  }
  return existsSync(join(root, SEASONS)) ? root : null;
};

/** Readers of the records that races refer to by id. Each file is parsed once, if it is needed. */
const createLookUp = root => {
  const reader = (folder, shape) => {
    const known = new Map();
    return id => {
      if (!known.has(id))
        known.set(id, readYaml(join(root, 'src/data', folder, `${id}.yml`), shape));
      return known.get(id);
    };
  };
  return {
    driver: reader('drivers', shapes.Driver),
    team: reader('constructors', shapes.Constructor),
    grandPrix: reader('grands-prix', shapes.GrandPrix),
    circuit: reader('circuits', shapes.Circuit),
    country: reader('countries', shapes.Country),
  };
};

const readLineup = (folder, lookUp) =>
  readList(join(folder, 'entrants.yml'), shapes.Entrants)
    .flatMap(entrant => entrant.constructors ?? [entrant])
    .filter(seats => seats.constructorId && seats.drivers)
    .flatMap(({constructorId, drivers}) =>
      drivers
        .filter(driver => driver.rounds || driver.testDriver !== 'true')
        .map(({driverId}) => ({
          driverId,
          teamId: constructorId,
          number: lookUp.driver(driverId).permanentNumber,
        })),
    );

const readSeason = (root, year, lookUp) => {
  const folder = join(root, SEASONS, String(year));
  const events = new Map();
  const courses = [];
  for (const name of foldersIn(join(folder, 'races'))) {
    const {event, course} = readRace(join(folder, 'races', name), lookUp);
    const id = eventIdFor(year, event.grandPrixId);
    if (events.has(id)) throw new Refusal(`${join(folder, 'races')} holds ${id} twice`);
    events.set(id, {...event, deductions: DEDUCTIONS[id] ?? []});
    courses.push([event.layoutId, course]);
  }
  return {year, lineup: readLineup(folder, lookUp), events: [...events.values()], courses};
};

const readDirectory = (seasons, lookUp) => {
  const seats = seatsOf({seasons});
  const idsOf = field => [...new Set(seats.map(seat => seat[field]))].sort();
  return {
    drivers: idsOf('driverId').map(id => {
      const {abbreviation, name, lastName} = lookUp.driver(id);
      return {id, code: abbreviation, name, lastName};
    }),
    teams: idsOf('teamId').map(id => ({id, name: lookUp.team(id).name, colour: ownColourOf(id)})),
  };
};

/** The checkout's dataset. `skippedYears` are the seasons in it from before FIRST_SEASON. */
export const readF1db = root => {
  const lookUp = createLookUp(root);
  const years = foldersIn(join(root, SEASONS))
    .filter(name => /^\d{4}$/.test(name))
    .map(Number);
  const read = years
    .filter(year => year >= FIRST_SEASON)
    .map(year => readSeason(root, year, lookUp))
    .filter(season => season.events.length > 0);
  if (read.length === 0) {
    throw new Refusal(`${join(root, SEASONS)} holds no races from ${FIRST_SEASON} or later`);
  }
  const seasons = read.map(({courses, ...season}) => season);
  const layouts = [...new Map(read.flatMap(season => season.courses))]
    .map(([id, course]) => ({id, track: readLayout(root, id, course)}))
    .filter(layout => layout.track);
  const skippedYears = years.filter(year => year < FIRST_SEASON);
  return {...readDirectory(seasons, lookUp), layouts, seasons, skippedYears};
};

/** What 'season.locate' needs, as `pending`, of a dataset that is not stored yet. */
export const calendarOf = dataset => ({
  events: eventsOf(dataset).map(({sessions, fanVotes, deductions, ...event}) => event),
  layouts: dataset.layouts,
});
