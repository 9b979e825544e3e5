/*
 * Questions that follow from the imported seasons, in no language yet: each is
 * `{id, category, values, layoutId, correct, wrong}`. The same data always gives the same ones.
 */
import {createHash} from 'node:crypto';
import {ANSWER_COUNT, ROUND_LENGTH} from '../../../core/quiz.js';
import {sessionKind} from '../../../core/sessions.js';
import {nameCar, readDirectory, seasonEntryLists} from '../../season/entries.js';
import {listSeasons} from '../../season/queries.js';
import {opaqueId} from '../opaqueId.js';
import {knownOutlines} from './outlines.js';

const WRONG_COUNT = ANSWER_COUNT - 1;

/** Texts in an order that looks random, and is always the same for one seed. */
export const scrambled = (texts, seed) => {
  const lots = createHash('shake128', {outputLength: 4 * texts.length})
    .update(seed)
    .digest();
  return texts
    .map((text, index) => ({text, lot: lots.readUInt32BE(4 * index)}))
    .sort((a, b) => a.lot - b.lot)
    .map(({text}) => text);
};

const seatOf = car => `${car.teamId} ${car.driverId}`;

const firstOfEach = (list, keyOf) => {
  const firsts = new Map();
  for (const item of list) if (!firsts.has(keyOf(item))) firsts.set(keyOf(item), item);
  return [...firsts.values()];
};

/** A list of one question, or of none if there are too few `others` to stand beside the answer. */
const ask = ({others, ...question}) => {
  const candidates = [...new Set(others)].filter(name => name !== question.correct);
  const wrong = scrambled(candidates, `${question.id} wrong`).slice(0, WRONG_COUNT);
  return wrong.length === WRONG_COUNT ? [{...question, wrong}] : [];
};

/** On the newest season's circuits, and on older seasons' while those do not fill a round. */
export const circuitQuestions = outlines => {
  const all = firstOfEach(outlines, outline => outline.circuitId);
  const oldestNeeded = all[ROUND_LENGTH - 1]?.season ?? 0;
  const circuits = all.filter(circuit => circuit.season >= oldestNeeded);
  return circuits.flatMap(({circuitId, circuitName, layoutId}) =>
    ask({
      id: opaqueId('circuit', circuitId),
      category: 'circuit',
      layoutId,
      correct: circuitName,
      others: circuits.map(circuit => circuit.circuitName),
    }),
  );
};

/**
 * One for each race seat among a season's `cars`. No wrong answer sat in that team's car all year,
 * not even for a practice session.
 */
export const driverQuestions = (year, cars) => {
  const seats = firstOfEach(
    cars.filter(car => car.races),
    seatOf,
  );
  return seats.flatMap(({driverId, name, teamId, teamName}) => {
    const inTeam = new Set(cars.filter(car => car.teamId === teamId).map(car => car.name));
    return ask({
      id: opaqueId('driverTeam', `${year} ${teamId} ${driverId}`),
      category: 'driverTeam',
      values: {team: teamName, year},
      correct: name,
      others: seats.map(seat => seat.name).filter(other => !inTeam.has(other)),
    });
  });
};

const readCars = async (db, year, directory) => {
  const lists = await seasonEntryLists(db, year);
  return [true, false].flatMap(races => {
    const cars = lists
      .filter(({type}) => (sessionKind(type) !== 'practice') === races)
      .flatMap(list => list.cars);
    return firstOfEach(cars, seatOf).map(car => ({...nameCar(car, directory), races}));
  });
};

const loadDriverQuestions = async db => {
  const directory = await readDirectory(db);
  const questions = [];
  for (const {year} of await listSeasons(db)) {
    if (questions.length >= ROUND_LENGTH) break;
    questions.push(...driverQuestions(year, await readCars(db, year, directory)));
  }
  return questions;
};

export const seasonQuestions = context =>
  context.remember('season questions', async () => [
    ...circuitQuestions(await knownOutlines(context)),
    ...(await loadDriverQuestions(context.db)),
  ]);
