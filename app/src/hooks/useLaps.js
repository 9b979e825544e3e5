import {z} from 'zod';
import {lapsUntil, withRulingsUntil} from '../../../core/horizonCuts';
import {Lap} from '../../../core/schemas/timing';
import {headerRecord} from './useSessionHeader';
import {useSessionRecord} from './useSessionRecord';

const Laps = z.array(Lap);
const NO_RULINGS = {roster: []};

const whole = header => header;

export const useLaps = (session, {enabled = true} = {}) => {
  // The rulings still to come say which laps must not be struck out yet.
  const {data: header = NO_RULINGS} = useSessionRecord(session, {
    ...headerRecord(session),
    cut: whole,
    enabled: enabled && session.recorded && session.heldBy !== null,
  });
  return useSessionRecord(session, {
    kind: 'laps',
    path: `/sessions/${session.id}/laps`,
    schema: Laps,
    cut: (laps, until) => withRulingsUntil(lapsUntil(laps, until), header, until),
    enabled: enabled && session.recorded,
  });
};
