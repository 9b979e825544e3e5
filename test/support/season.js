/* A made-up F1DB checkout, small enough to change and import in each test. */
import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import yaml from 'js-yaml';
import {readF1db} from '../../server/season/f1db/index.js';
import {runF1c, scratchFolder, startTestBackend} from './backend.js';

export const CARS = [
  {number: 7, id: 'ana-aho', name: 'Ana Aho', code: 'AHO', teamId: 'amber'},
  {number: 8, id: 'bo-berg', name: 'Bo Berg', code: 'BER', teamId: 'amber'},
  {number: 21, id: 'cy-cote', name: 'Cy Côté', code: 'COT', teamId: 'blue'},
  {number: 22, id: 'di-berg', name: 'Di Berg', code: 'DBE', teamId: 'blue'},
];

/** F1DB's rows for a race that these cars finish in this order, ten seconds apart. */
export const raceRows = (numbers = CARS.map(car => car.number)) =>
  numbers.map((number, index) => {
    const {id, teamId} = CARS.find(car => car.number === number);
    return {
      position: index + 1,
      driverNumber: number,
      driverId: id,
      constructorId: teamId,
      laps: 50,
      time: `1:30:${index}0.500`,
      points: [25, 18, 15, 12][index],
      gridPosition: index + 1,
    };
  });

// A 400 by 100 rectangle, drawn clockwise from its top left corner.
const DRAWING = '<svg><path d="M50 200H450V300H50Z"/></svg>';

const raceFiles = (year, {place, day, results, ...race}, index) => {
  const folder = `data/seasons/${year}/races/0${index + 1}-${place}`;
  return {
    [`data/grands-prix/${place}.yml`]: {fullName: `${place} Grand Prix`},
    [`data/circuits/${place}-ring.yml`]: {name: `${place} ring`, countryId: place},
    [`data/countries/${place}.yml`]: {name: place, alpha2Code: 'NO'},
    [`assets/circuits/white/${place}-ring-1.svg`]: DRAWING,
    [`${folder}/race-results.yml`]: results,
    [`${folder}/race.yml`]: {
      round: index + 1,
      date: `${year}-${day}`,
      time: '14:00',
      qualifyingDate: `${year}-${day}`,
      qualifyingTime: '08:00',
      grandPrixId: place,
      circuitId: `${place}-ring`,
      circuitLayoutId: `${place}-ring-1`,
      direction: 'CLOCKWISE',
      courseLength: 5,
      ...race,
    },
  };
};

/**
 * The path of a new checkout. A race is `{place, day: 'MM-DD', results?}` with any fields of
 * race.yml. `overrides` replaces files by their path under src, and null leaves one out.
 */
export const writeCheckout = (year, races, overrides = {}) => {
  const root = scratchFolder();
  const files = Object.assign(
    {},
    ...CARS.map(({id, name, code, teamId}) => ({
      [`data/drivers/${id}.yml`]: {name, lastName: name.split(' ')[1], abbreviation: code},
      [`data/constructors/${teamId}.yml`]: {name: `Team ${teamId}`},
    })),
    ...races.map((race, index) => raceFiles(year, race, index)),
    overrides,
  );
  for (const [name, content] of Object.entries(files)) {
    if (content === null || content === undefined) continue;
    const path = join(root, 'src', name);
    mkdirSync(dirname(path), {recursive: true});
    writeFileSync(path, typeof content === 'string' ? content : yaml.dump(content));
  }
  return root;
};

/** A digest of every row of every table. */
const digestOf = async db => {
  const digests = {};
  for (const {tablename} of await db.query(`select * from pg_tables where schemaname = 'public'`)) {
    [digests[tablename]] = await db.query(
      `select md5(string_agg(md5(t::text), '' order by md5(t::text))) from ${tablename} t`,
    );
  }
  return digests;
};

/** A test backend, with the operator's command and the season's answers to hand. */
export const startSeasonBackend = async () => {
  const backend = await startTestBackend();
  const run = args => runF1c([...args, '--store', backend.store]);
  const digest = () => digestOf(backend.db);
  const events = async id => (await backend.get(`/seasons/${id.slice(0, 4)}`)).events;
  return {
    ...backend,
    digest,
    list: (...checkout) => backend.operate('season.import', readF1db(writeCheckout(...checkout))),
    event: async id => (await events(id)).find(event => event.id === id),
    session: async id => (await events(id)).flatMap(e => e.sessions).find(each => each.id === id),
    results: id => backend.get(`/sessions/${id}/results`),

    /** What a command prints; it must succeed. */
    f1c: async (...args) => {
      const {code, stdout, stderr} = await run(args);
      assert.equal(code, 0, stderr);
      return stdout;
    },

    /** The one line with which a command must fail, having changed nothing. */
    refusalOf: async (...args) => {
      const before = await digest();
      const {code, stderr} = await run(args);
      assert.equal(code, 1);
      assert.match(stderr, /^f1c: .+\n$/);
      assert.deepEqual(await digest(), before);
      return stderr;
    },
  };
};

/** The named fields of each row, as lists. */
export const columnsOf = (rows, ...fields) => rows.map(row => fields.map(field => row[field]));

/** Asserts that `actual` has the fields of `expected`, whatever else it has. */
export const assertHas = (actual, expected) => assert.deepEqual(actual, {...actual, ...expected});
