import {dotted} from './phrases';

const byId = (list, field = 'id') => new Map(list.map(item => [item[field], item]));

/**
 * Gives `entrantOf(driverId)`: a driver's names with a number, team and colour. Those belong to the
 * session, so `entries` (its roster and results; the later wins) come before the season's latest.
 */
export const entrantFinder = ({drivers, teams, entries = [], favDriverId, favTeamId}) => {
  const [driverById, teamById, entryById] = [byId(drivers), byId(teams), byId(entries, 'driverId')];
  return driverId => {
    const entry = entryById.get(driverId);
    const driver = driverById.get(driverId) ?? entry;
    const {number = null, teamId} = entry ?? driver ?? {};
    const team = teamById.get(teamId);
    return {
      id: driverId,
      name: driver?.name ?? driverId,
      code: driver?.code ?? driverId,
      number,
      teamId,
      teamName: team?.name ?? entry?.teamName ?? '',
      colour: team?.colour ?? entry?.colour,
      favourite: driverId === favDriverId,
      inFavouriteTeam: teamId === favTeamId,
    };
  };
};

const fondnessFor = entrant => 2 * entrant.favourite + entrant.inFavouriteTeam;

/** The favourite driver, the favourite team's drivers, then the rest in their order. */
export const favouritesFirst = entrants =>
  [...entrants].sort((a, b) => fondnessFor(b) - fondnessFor(a));

/** Team-mates share a colour, so the second of a team gets a dashed line. */
export const withDashes = entrants =>
  entrants.map((entrant, index) => ({
    ...entrant,
    dashed: entrants.slice(0, index).some(other => other.teamId === entrant.teamId),
  }));

export const driverOption = ({id, name, teamName, colour}) => ({
  value: id,
  label: name,
  detail: teamName,
  colour,
});

/** The drivers who appear in `items`: those of `ranking` first and in its order, then the rest. */
export const driversIn = (items, ranking) => {
  const present = new Set(items.map(item => item.driverId));
  const ranked = ranking.map(row => row.driverId).filter(id => present.has(id));
  return [...new Set([...ranked, ...present])];
};

/** "#44 · Ferrari". */
export const carText = ({number, teamName}) => dotted(number !== null && `#${number}`, teamName);

/** The duel to open with: the favourite against the team-mate, or else the first two. */
export const likelyRivals = entrants => {
  const [first, ...rest] = favouritesFirst(entrants);
  const teamMate = first.favourite && rest.find(({teamId}) => teamId === first.teamId);
  return [first, teamMate || rest[0]];
};
