/* Who can still win a championship. */
import {pointsFor} from './points.js';
import {byMerit, withFinishes} from './standings.js';

const BEST_PLACES = {driver: [1], team: [1, 2]};

const mostPointsIn = ({eventId, type}, {season, kind}) =>
  BEST_PLACES[kind]
    .map(position =>
      pointsFor({position, fastestLap: position === 1}, {year: season, type, eventId}),
    )
    .reduce((sum, points) => sum + points);

const tableWithTitle = (table, toCome) => {
  const [leader] = table;
  const pointsLeft = toCome.reduce((sum, session) => sum + mostPointsIn(session, leader), 0);
  const bestFinishes = toCome.flatMap(({type}) =>
    type === 'Race' ? BEST_PLACES[leader.kind] : [],
  );
  const atBest = row => ({
    points: row.points + pointsLeft,
    finishes: withFinishes(row.finishes, bestFinishes),
  });
  const rivals =
    toCome.length > 0 ? table.slice(1).filter(row => byMerit(atBest(row), leader) <= 0) : [];
  const titleOf = row => {
    if (row === leader) return rivals.length > 0 ? 'open' : 'won';
    return rivals.includes(row) ? 'open' : 'lost';
  };
  return table.map(row => ({...row, title: titleOf(row), pointsLeft}));
};

/**
 * Standing[] with `title` and `pointsLeft`, given the races and sprints `toCome`, each `{eventId,
 * type}`. A title is open to whoever would take it, on points or on the countback, by scoring the
 * most in all of those while the leader is not classified again.
 */
export const withTitleRace = (standings, toCome) =>
  Object.keys(BEST_PLACES)
    .map(kind => standings.filter(row => row.kind === kind))
    .flatMap(table => (table.length > 0 ? tableWithTitle(table, toCome) : []));
