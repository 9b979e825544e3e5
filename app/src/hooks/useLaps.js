import {useMemo} from 'react';
import {z} from 'zod';
import {lapStartsOf} from '../../../core/highlights';
import {lapsUntil, withRulingsUntil} from '../../../core/horizonCuts';
import {Lap} from '../../../core/schemas/timing';
import {headerRecord} from './useSessionHeader';
import {useSessionRecord} from './useSessionRecord';

const Laps = z.array(Lap);
const NO_RULINGS = {roster: []};

const whole = record => record;
const lapsRecord = ({id}) => ({kind: 'laps', path: `/sessions/${id}/laps`, schema: Laps});

/** When each lap began, beyond the horizon too: places for a playhead to go, never to be shown. */
export const useLapStarts = session => {
  const query = useSessionRecord(session, {...lapsRecord(session), cut: whole});
  return {...query, data: useMemo(() => query.data && lapStartsOf(query.data), [query.data])};
};

export const useLaps = (session, {enabled = true} = {}) => {
  // The rulings still to come say which laps must not be struck out yet.
  const {data: header = NO_RULINGS} = useSessionRecord(session, {
    ...headerRecord(session),
    cut: whole,
    enabled: enabled && session.recorded && session.heldBy !== null,
  });
  return useSessionRecord(session, {
    ...lapsRecord(session),
    cut: (laps, until) => withRulingsUntil(lapsUntil(laps, until), header, until),
    enabled: enabled && session.recorded,
  });
};
