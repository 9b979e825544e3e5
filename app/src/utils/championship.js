/* Standings as the rows and lines of the Standings screen. */
import {entrantFinder, withDashes} from './entrants';

const PICKED_OUT = 3;
const CHARTED = 10;

/** The events whose points are in these standings, in calendar order. */
export const scoredEvents = (season, standings) => {
  const scored = new Set(standings.flatMap(row => row.history.map(step => step.eventId)));
  return season.events.filter(event => scored.has(event.id));
};

const teamFinder = (teams, favTeamId) => id => {
  const {name = id, colour} = teams.find(team => team.id === id) ?? {};
  return {id, name, code: name, teamId: id, colour, favourite: id === favTeamId};
};

/** One table, each row with its entrant's looks, its points `behind` and its `change` of place. */
export const standingRows = ({drivers, teams}, standings, kind, {favDriverId, favTeamId}) => {
  const entrantOf =
    kind === 'team' ? teamFinder(teams, favTeamId) : entrantFinder({drivers, teams, favDriverId});
  const table = standings.filter(row => row.kind === kind);
  return table.map(row => ({
    ...row,
    ...entrantOf(row.refId),
    // Shared drives once split points into sevenths, which subtract untidily.
    behind: Number((table[0].points - row.points).toFixed(2)),
    change: row.previousPosition && row.previousPosition - row.position,
  }));
};

/** The leading rows' and the favourite's totals: at 0 before the season, then after each event. */
export const pointsLines = (rows, events) =>
  withDashes(rows.filter((row, index) => index < CHARTED || row.favourite)).map((row, index) => {
    const totals = events.map(({id}) => row.history.find(step => step.eventId === id)?.points ?? 0);
    return {
      ...row,
      faint: index >= PICKED_OUT && !row.favourite,
      points: [0, ...totals].map((y, x) => ({x, y})),
    };
  });
