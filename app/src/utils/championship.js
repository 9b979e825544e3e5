/* Standings as the rows and lines of the Standings screen. */
import {entrantFinder, withDashes} from './entrants';

const PICKED_OUT = 3;
const CHARTED = 10;

/** The events whose points are in these standings, in calendar order. */
export const scoredEvents = (season, standings) => {
  const scored = new Set(standings.flatMap(row => row.history.map(step => step.eventId)));
  return season.events.filter(event => scored.has(event.id));
};

/** `{driver(id, teamId?), team(id)}`, which give an entrant's names and colour in a season. */
export const finderOf = ({drivers, teams}, {favDriverId, favTeamId}) => {
  const latestOf = entrantFinder({drivers, teams, favDriverId});
  const team = id => {
    const {name = id, colour} = teams.find(each => each.id === id) ?? {};
    return {id, name, code: name, shortName: name, teamId: id, colour, favourite: id === favTeamId};
  };
  const driver = (id, teamId) => {
    const latest = latestOf(id);
    const shortName = drivers.find(each => each.id === id)?.lastName ?? latest.name;
    if (!teamId) return {...latest, shortName};
    return {...latest, shortName, teamId, teamName: team(teamId).name, colour: team(teamId).colour};
  };
  return {driver, team};
};

/**
 * One table, each row with its entrant's looks as of that round, its points `behind` and its `change`
 * of place. A driver who sat out the latest round has the `lastRound` that he raced.
 */
export const standingRows = (season, standings, kind, settings) => {
  const entrantOf = finderOf(season, settings)[kind];
  const table = standings.filter(row => row.kind === kind);
  const lastRoundOf = ({lastEventId, history}) =>
    lastEventId && lastEventId !== history.at(-1).eventId
      ? season.events.find(event => event.id === lastEventId)?.round
      : null;
  return table.map(row => ({
    ...row,
    ...entrantOf(row.refId, row.teamId),
    lastRound: lastRoundOf(row),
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
      // In one SVG, as the chart library's second pass would hold up the screen's first frame.
      plain: true,
      points: [0, ...totals].map((y, x) => ({x, y})),
    };
  });
