import {pointsFor} from './points.js';
import {isRace} from './sessions.js';

export const ID_FIELDS = {driver: 'driverId', team: 'teamId'};

/** From this season, published tables part those level on every finish by their qualifying places. */
const QUALIFYING_COUNTS_FROM = 2025;

/** More firsts, then more seconds, and so on. Each list holds the count of each place. */
const byCountback = (a = [], b = []) => {
  for (let place = 0; place < Math.max(a.length, b.length); place++) {
    const difference = (b[place] ?? 0) - (a[place] ?? 0);
    if (difference) return difference;
  }
  return 0;
};

export const byMerit = (a, b) => b.points - a.points || byCountback(a.finishes, b.finishes);

// Those level on everything keep their order: whoever got there first stays ahead.
const byRank = (a, b) =>
  byMerit(a, b) || byCountback(a.qualifyings, b.qualifyings) || a.position - b.position;

/** The count of each place, with these positions added. */
export const withFinishes = (counts, positions) =>
  Array.from(
    {length: Math.max(counts.length, ...positions)},
    (_, place) => (counts[place] ?? 0) + positions.filter(each => each === place + 1).length,
  );

const newcomer = identity => ({
  ...identity,
  points: 0,
  wins: 0,
  teamId: null,
  lastEventId: null,
  previousPosition: null,
  finishes: [],
  history: [],
  title: null,
  pointsLeft: null,
});

const tableAfter = (before, kind, {season, eventId, sessions, deductions = []}) => {
  const table = new Map(before.map(row => [row.refId, {...row, previousPosition: row.position}]));
  const rowOf = refId => {
    if (!table.has(refId)) {
      table.set(refId, newcomer({season, kind, refId, position: table.size + 1}));
    }
    return table.get(refId);
  };

  for (const {type, results} of sessions.filter(session => isRace(session.type))) {
    for (const result of results) {
      const row = rowOf(result[ID_FIELDS[kind]]);
      Object.assign(row, {teamId: result.teamId, lastEventId: eventId});
      row.points += result.points;
      // A sprint gives points, but counts neither as a win nor in the countback.
      if (type === 'Race' && result.position) {
        row.finishes = withFinishes(row.finishes, [result.position]);
      }
    }
  }
  const qualifying = season >= QUALIFYING_COUNTS_FROM && sessions.find(({type}) => type === 'Q');
  for (const result of qualifying ? qualifying.results : []) {
    const row = result.position && table.get(result[ID_FIELDS[kind]]);
    if (row) row.qualifyings = withFinishes(row.qualifyings ?? [], [result.position]);
  }
  if (kind === 'team') {
    for (const {teamId, points} of deductions) rowOf(teamId).points -= points;
  }

  return Array.from(table.values())
    .sort(byRank)
    .map((row, index) => ({
      ...row,
      position: index + 1,
      wins: row.finishes[0] ?? 0,
      history: [
        ...row.history.filter(step => step.eventId !== eventId),
        {eventId, points: row.points},
      ],
    }));
};

const afterRound = (standings, round) =>
  Object.keys(ID_FIELDS).flatMap(kind => {
    const before = standings.filter(row => row.kind === kind);
    return tableAfter(before, kind, round);
  });

/**
 * The standings after each of `rounds`, drivers first. A round is `{eventId, sessions,
 * deductions?}`, a session is `{type, results}`, and a deduction is `{teamId, points}`.
 */
export const standingsByRound = (season, rounds) => {
  let standings = [];
  return rounds.map(round => (standings = afterRound(standings, {...round, season})));
};

/** Standing[] after the last of `rounds`. The qualifying countback is left in their order. */
export const computeStandings = (season, rounds) =>
  (standingsByRound(season, rounds).at(-1) ?? []).map(({qualifyings, ...standing}) => standing);

/**
 * The standings if a race or sprint ended now, on full points. `standings` must not hold that
 * session's result yet. `order` is the cars that would be classified, leader first, each
 * `{driverId, teamId, fastestLap?}`. In the answer, `previousPosition` is the position now.
 */
export const projectStandings = (standings, order, {season, eventId, type}) => {
  if (!isRace(type)) return standings;
  const results = order.map((car, index) => {
    const result = {...car, position: index + 1};
    return {...result, points: pointsFor(result, {year: season, type, eventId})};
  });
  return afterRound(standings, {season, eventId, sessions: [{type, results}]});
};
