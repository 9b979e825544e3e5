/* One driver's or team's season, round by round and against team-mates. */
import {ID_FIELDS, standingsByRound} from './standings.js';

const OUTINGS = {qualifying: 'Q', sprint: 'Sprint', race: 'Race'};

const outingOf = ({position, status, reason = null, points}) => ({
  position,
  status,
  reason,
  points,
});

/** Each car of a round, as `{driverId, teamId, qualifying, sprint, race}`. */
const carsOf = ({sessions}) => {
  const cars = new Map();
  for (const [name, type] of Object.entries(OUTINGS)) {
    for (const result of sessions.find(session => session.type === type)?.results ?? []) {
      const {driverId, teamId} = result;
      const car = cars.get(driverId) ?? {driverId, qualifying: null, sprint: null, race: null};
      cars.set(driverId, {...car, teamId, [name]: outingOf(result)});
    }
  }
  return [...cars.values()];
};

const tookPart = outing => outing !== null && outing.status !== 'DNS';
const placeOf = outing => outing.position ?? Infinity;

/** It counts when both took part and at least one was classified. */
const isAhead = (own, other) => tookPart(own) && tookPart(other) && placeOf(own) < placeOf(other);

export const pointsOf = ({sprint, race}) => (sprint?.points ?? 0) + (race?.points ?? 0);

/** `pairs` holds the two cars of each round that the same two drivers shared. */
const duelOf = pairs => {
  const bothSides = scoreOf =>
    [0, 1].map(side => pairs.reduce((sum, pair) => sum + scoreOf(pair[side], pair[1 - side]), 0));
  return {
    teamId: pairs[0][0].teamId,
    driverIds: pairs[0].map(car => car.driverId),
    rounds: pairs.length,
    qualifying: bothSides((own, other) => isAhead(own.qualifying, other.qualifying)),
    race: bothSides((own, other) => isAhead(own.race, other.race)),
    points: bothSides(pointsOf),
  };
};

/** A duel for each pair of team-mates that `leads(own, other)` accepts, the longest pairing first. */
const duelsIn = (fields, leads) => {
  const pairings = new Map();
  for (const cars of fields) {
    for (const own of cars) {
      const mates = cars.filter(car => car !== own && car.teamId === own.teamId);
      for (const other of mates.filter(mate => leads(own, mate))) {
        const key = `${own.teamId} ${own.driverId} ${other.driverId}`;
        pairings.set(key, [...(pairings.get(key) ?? []), [own, other]]);
      }
    }
  }
  return [...pairings.values()].map(duelOf).sort((a, b) => b.rounds - a.rounds);
};

/**
 * The EntrantSeason of `{kind, refId}` over the `rounds` that `computeStandings` takes. It starts at
 * the entrant's first round. In a team's, the driver who is higher in the standings comes first.
 */
export const entrantSeason = (season, rounds, {kind, refId}) => {
  const tables = standingsByRound(season, rounds);
  const drivers = (tables.at(-1) ?? []).filter(row => row.kind === 'driver');
  const rankOf = car => drivers.find(row => row.refId === car.driverId)?.position ?? 100;
  const isOwn = car => car[ID_FIELDS[kind]] === refId;
  const fields = rounds.map(round => carsOf(round).sort((a, b) => rankOf(a) - rankOf(b)));

  const roundOf = ({eventId}, index) => {
    const standing = tables[index].find(row => row.kind === kind && row.refId === refId);
    if (!standing) return [];
    const {position, points} = standing;
    return {eventId, position, points, cars: fields[index].filter(isOwn)};
  };
  const leads = (own, other) => isOwn(own) && (!isOwn(other) || rankOf(own) < rankOf(other));
  return {season, kind, refId, rounds: rounds.flatMap(roundOf), duels: duelsIn(fields, leads)};
};
