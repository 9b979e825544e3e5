import {eventIdOf, seasonOf} from '../../../../core/sessions';
import {projectStandings} from '../../../../core/standings';
import {entryOf, towerRows} from './rows';

/** Both tables if the race ended at this frame. Each row also has the points `scored` in it. */
export const standingsAt = (frame, timeline, before) => {
  const {sessionId, type} = timeline;
  const order = towerRows(frame, timeline)
    .filter(row => !row.out)
    .map(row => ({...entryOf(timeline, row.number), fastestLap: row.fastest}));
  const session = {season: seasonOf(sessionId), eventId: eventIdOf(sessionId), type};
  const pointsBefore = ({kind, refId}) =>
    before.find(row => row.kind === kind && row.refId === refId)?.points ?? 0;

  // A car that the feed has not named takes its points away from the others, but has no row.
  return projectStandings(before, order, session)
    .filter(row => row.refId)
    .map(row => ({...row, scored: row.points - pointsBefore(row)}));
};
