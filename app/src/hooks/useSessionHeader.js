import {useMemo} from 'react';
import {z} from 'zod';
import {isLapRuling, timelineUntil, withoutGrid} from '../../../core/horizonCuts';
import {Timeline} from '../../../core/schemas/live';
import {Moment} from '../../../core/schemas/moments';
import {useSessionRecord} from './useSessionRecord';

const SessionHeader = Timeline.pick({startT: true, roster: true, flags: true})
  .extend({moments: z.array(Moment).default([])})
  // It is kept offline, so only the moments that laps depend on stay.
  .transform(header => ({...header, moments: header.moments.filter(isLapRuling)}));
const UNKNOWN = {startT: null, roster: [], flags: []};

/** For `useSessionRecord`, which also needs a `cut`. */
export const headerRecord = session => ({
  kind: 'sessionHeader',
  path: `/timelines/${session.id}`,
  schema: SessionHeader,
  enabled: session.recorded,
});

/** A recorded session's start, roster and flag periods. Screens draw without them until they come. */
export const useSessionHeader = session => {
  const record = {...headerRecord(session), cut: timelineUntil};
  const {data: header = UNKNOWN} = useSessionRecord(session, record);
  return useMemo(
    () => (session.gridLock ? {...header, roster: withoutGrid(header.roster)} : header),
    [header, session.gridLock],
  );
};
