/* A driver's or team's season as its screen shows it. */
import {sessionsOf} from './calendar';

const PODIUM = 3;

/** Leaves out a qualifying that the fan has yet to see, and the head-to-heads that count it. */
export const withoutLockedQualifying = (entrantSeason, season) => {
  const locked = (season ? sessionsOf(season) : [])
    .filter(session => session.type === 'Race' && session.gridLock)
    .map(session => session.eventId);
  const isLocked = round => locked.includes(round.eventId);
  if (!entrantSeason.rounds.some(isLocked)) return entrantSeason;
  return {
    ...entrantSeason,
    rounds: entrantSeason.rounds.map(round =>
      isLocked(round)
        ? {...round, cars: round.cars.map(car => ({...car, qualifying: null}))}
        : round,
    ),
    duels: entrantSeason.duels.map(duel => ({...duel, qualifying: null})),
  };
};

export const isPodium = outing => Boolean(outing?.position) && outing.position <= PODIUM;

/** `{position, points, wins, podiums, teamId}` after the last of some rounds. */
export const totalsOf = rounds => {
  const cars = rounds.flatMap(round => round.cars);
  const {position, points} = rounds.at(-1);
  return {
    position,
    points,
    wins: cars.filter(car => car.race?.position === 1).length,
    podiums: cars.filter(car => isPodium(car.race)).length,
    teamId: cars.at(-1)?.teamId,
  };
};
