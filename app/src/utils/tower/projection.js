import {eventIdOf, seasonOf} from '../../../../core/sessions';
import {projectStandings} from '../../../../core/standings';
import {entryOf, provisionalOrder, towerRows} from './rows';

/** Both tables if the race ended at this frame, with penalties. A row has the points `scored`. */
export const standingsAt = (frame, timeline, before) => {
  const {sessionId, type} = timeline;
  const fastest = towerRows(frame, timeline).find(row => row.fastest)?.number;
  const order = provisionalOrder(frame, timeline).map(number => ({
    ...entryOf(timeline, number),
    fastestLap: number === fastest,
  }));
  const session = {season: seasonOf(sessionId), eventId: eventIdOf(sessionId), type};
  const pointsBefore = ({kind, refId}) =>
    before.find(row => row.kind === kind && row.refId === refId)?.points ?? 0;

  // A car that the feed has not named takes its points away from the others, but has no row.
  return projectStandings(before, order, session)
    .filter(row => row.refId)
    .map(row => ({...row, scored: row.points - pointsBefore(row)}));
};
