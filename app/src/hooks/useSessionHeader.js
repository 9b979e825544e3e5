import {Timeline} from '../../../core/schemas/live';
import {flagsUntil} from '../utils/delayedTiming';
import {useSessionRecord} from './useSessionRecord';

const SessionHeader = Timeline.pick({startT: true, roster: true, flags: true});
const UNKNOWN = {startT: null, roster: [], flags: []};

/** A recorded session's start, roster and flag periods. Screens draw without them until they come. */
export const useSessionHeader = session =>
  useSessionRecord(session, {
    kind: 'sessionHeader',
    path: `/timelines/${session.id}`,
    schema: SessionHeader,
    cut: (header, until) => ({...header, flags: flagsUntil(header.flags, until)}),
    enabled: session.recorded,
  }).data ?? UNKNOWN;
