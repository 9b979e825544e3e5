/* How much of its distance a race ran, which its points depend on. */
import {pointsFor} from '../../../core/points.js';

// One distance, in per cent, from each band in which the rules give other points.
const DISTANCES = [100, 70, 40, 20];
const FULL_POINTS_SHARE = 0.75;
// No race is scheduled for longer than these.
const LONGEST = {Race: {metres: 311_000, laps: 78}, Sprint: {metres: 106_000, laps: 25}};

const isSurelyLongEnough = (laps, type, lengthM) =>
  laps >= FULL_POINTS_SHARE * LONGEST[type].laps ||
  laps * lengthM >= FULL_POINTS_SHARE * LONGEST[type].metres;

/**
 * The race as `pointsFor` takes it, or null if it may have been cut short by an unknown share.
 * `laps` are the winner's, and `stored` is the `{source, results}` being corrected.
 */
export const raceRunOf = ({session: {season, type, eventId}, event, stored, laps}) => {
  const runOf = (leaderLaps, totalLaps) => ({year: season, type, eventId, leaderLaps, totalLaps});
  const winner = stored.results.find(({position}) => position === 1);
  const asScored =
    winner &&
    (!laps || !winner.laps || Math.abs(winner.laps - laps) <= 1) &&
    DISTANCES.map(share => runOf(share, 100)).find(run => pointsFor(winner, run) === winner.points);
  // The stewards know of exceptions to the rule, such as a race that was resumed and ran out of time.
  if (asScored && stored.source === 'official') return asScored;

  const scheduled = type === 'Race' ? event.laps : event.sprintLaps;
  if (laps && scheduled) return runOf(laps, scheduled);
  if (asScored) return asScored;
  return !laps || isSurelyLongEnough(laps, type, event.lengthM) ? runOf() : null;
};
