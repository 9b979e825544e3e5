import {join} from 'node:path';
import {isQualifying, isRace, SESSION_TYPES, sessionKind} from '../../../core/sessions.js';
import {Refusal} from '../../errors.js';
import {addDays} from '../sessionState.js';
import {practiceResults, qualifyingResults, raceResults} from './classification.js';
import {isEmptyFile, readList, readYaml} from './files.js';
import * as shapes from './shapes.js';

// Formula 1 has raced on Sundays, with practice from the Friday.
const WEEKEND_DAYS = 2;

const besideRace = (folder, type, name) =>
  join(folder, `${type === 'Sprint' ? 'sprint-' : ''}${name}.yml`);

const classify = (rows, folder, type) => {
  if (!isRace(type)) return isQualifying(type) ? qualifyingResults(rows) : practiceResults(rows);
  const qualifying = resultsFile(folder, type === 'Race' ? 'Q' : 'SQ');
  return raceResults(rows, {
    grid: readList(besideRace(folder, type, 'starting-grid-positions'), shapes.Grid),
    qualifying: qualifyingResults(readList(qualifying, shapes.Results)),
    fastestLaps: readList(besideRace(folder, type, 'fastest-laps'), shapes.FastestLaps),
  });
};

const resultsFile = (folder, type) =>
  join(folder, `${shapes.SESSION_NAMES[type].file}-results.yml`);

/** F1DB keeps an empty file for a practice that was washed out. Any other empty file is damage. */
const wasWashedOut = (folder, type) =>
  sessionKind(type) === 'practice' && isEmptyFile(resultsFile(folder, type));

const readResults = (folder, type) => {
  const path = resultsFile(folder, type);
  const results = classify(readList(path, shapes.Results), folder, type);
  const numbers = results.map(result => result.number);
  const shared = numbers.find((number, index) => numbers.indexOf(number) !== index);
  if (shared !== undefined)
    throw new Refusal(`Cannot read ${path}: two drivers have car ${shared}`);
  return results;
};

const readPitStops = (folder, type, results) => {
  const numbers = new Map(results.map(result => [result.driverId, result.number]));
  return readList(besideRace(folder, type, 'pit-stops'), shapes.PitStops)
    .filter(stop => stop.time !== null && numbers.has(stop.driverId))
    .map(stop => ({number: numbers.get(stop.driverId), lap: stop.lap, durationMs: stop.time}));
};

/** A calendar published without a timetable still promises these. */
const isAlwaysHeld = (type, {sprintQualifyingFormat}) =>
  type === 'Race' ||
  type === 'Q' ||
  (type === 'Sprint' && sprintQualifyingFormat !== null) ||
  (type === 'SQ' && sprintQualifyingFormat === 'SPRINT_SHOOTOUT');

const nullIfEmpty = list => (list.length > 0 ? list : null);

const readSession = (folder, race, type) => {
  if (wasWashedOut(folder, type)) return null;
  const names = shapes.SESSION_NAMES[type];
  const [date, time] = [race[names.date], race[names.time]];
  const results = readResults(folder, type);
  if (!date && results.length === 0 && !isAlwaysHeld(type, race)) return null;
  return {
    type,
    startUtc: date && time && new Date(`${date}T${time}Z`).toISOString(),
    results: nullIfEmpty(results),
    pitStops: isRace(type) ? nullIfEmpty(readPitStops(folder, type, results)) : null,
  };
};

/** A race's folder as a dataset's event, with the `course` that its layout is scaled to. */
export const readRace = (folder, lookUp) => {
  const race = readYaml(join(folder, 'race.yml'), shapes.Race);
  const circuit = lookUp.circuit(race.circuitId);
  const country = lookUp.country(circuit.countryId);
  const votes = readList(join(folder, 'driver-of-the-day-results.yml'), shapes.FanVotes);
  const event = {
    grandPrixId: race.grandPrixId,
    round: race.round,
    name: lookUp.grandPrix(race.grandPrixId).fullName,
    circuitId: race.circuitId,
    circuitName: circuit.name,
    layoutId: race.circuitLayoutId ?? race.circuitId,
    country: country.name,
    countryCode: country.alpha2Code,
    startDate: race.freePractice1Date ?? addDays(race.date, -WEEKEND_DAYS),
    raceDate: race.date,
    lengthM: Math.round(race.courseLength * 1000),
    turns: race.turns,
    laps: race.scheduledLaps ?? race.laps,
    sprintLaps: race.sprintRaceScheduledLaps ?? race.sprintRaceLaps,
    sessions: SESSION_TYPES.map(type => readSession(folder, race, type)).filter(Boolean),
    fanVotes: votes.filter(vote => vote.percentage !== null),
  };
  const course = {
    lengthM: event.lengthM,
    clockwise: race.direction !== 'ANTI_CLOCKWISE',
  };
  return {event, course};
};
