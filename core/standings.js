import {pointsFor} from './points.js';
import {isRace} from './sessions.js';

const ID_FIELDS = {driver: 'driverId', team: 'teamId'};

/** More wins, then more second places, and so on. */
const byCountback = (a, b) => {
  const places = Math.max(a.finishes.length, b.finishes.length);
  for (let place = 0; place < places; place++) {
    const difference = (b.finishes[place] ?? 0) - (a.finishes[place] ?? 0);
    if (difference) return difference;
  }
  return 0;
};

// Those level on everything keep their order: whoever got there first stays ahead.
const byRank = (a, b) => b.points - a.points || byCountback(a, b) || a.position - b.position;

const withFinish = (finishes, position) =>
  Array.from(
    {length: Math.max(finishes.length, position)},
    (_, place) => (finishes[place] ?? 0) + (place === position - 1 ? 1 : 0),
  );

const newcomer = identity => ({
  ...identity,
  points: 0,
  wins: 0,
  previousPosition: null,
  finishes: [],
  history: [],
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
      row.points += result.points;
      // A sprint gives points, but counts neither as a win nor in the countback.
      if (type === 'Race' && result.position) {
        row.finishes = withFinish(row.finishes, result.position);
      }
    }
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
 * Standing[] after the last of `rounds`, drivers first. A round is `{eventId, sessions,
 * deductions?}`, a session is `{type, results}`, and a deduction is `{teamId, points}`.
 */
export const computeStandings = (season, rounds) =>
  rounds.reduce((standings, round) => afterRound(standings, {...round, season}), []);

/**
 * The standings if a race or sprint ended now, on full points. `standings` must not hold that
 * session's result yet. `order` is the cars that would be classified, leader first, each
 * `{driverId, teamId, fastestLap?}`. In the answer, `previousPosition` is the position now.
 */
export const projectStandings = (standings, order, {season, eventId, type}) => {
  if (!isRace(type)) return standings;
  const results = order.map((car, index) => {
    const result = {...car, position: index + 1};
    return {...result, points: pointsFor(result, {year: season, type})};
  });
  return afterRound(standings, {season, eventId, sessions: [{type, results}]});
};
