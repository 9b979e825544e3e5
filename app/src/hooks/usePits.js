import {z} from 'zod';
import {stintsWithin, stopsUntil} from '../../../core/horizonCuts';
import {PitStop, Stint} from '../../../core/schemas/timing';
import {useLaps} from './useLaps';
import {useSessionRecord} from './useSessionRecord';

const PitStops = z.array(PitStop);
const Stints = z.array(Stint);
const NO_LAPS = [];

/** The queries for a session's `stops` and `stints`, and the `laps` that place them in time. */
export const usePits = session => {
  const {data: laps = NO_LAPS} = useLaps(session, {enabled: session.heldBy !== null});
  const stops = useSessionRecord(session, {
    kind: 'pitStops',
    path: `/sessions/${session.id}/pit-stops`,
    schema: PitStops,
    cut: (all, until) => stopsUntil(all, laps, until),
  });
  const stints = useSessionRecord(session, {
    kind: 'stints',
    path: `/sessions/${session.id}/stints`,
    schema: Stints,
    cut: all => stintsWithin(all, laps),
  });
  return {stops, stints, laps};
};
