import {z} from 'zod';
import {Lap} from '../../../core/schemas/timing';
import {lapsUntil} from '../utils/delayedTiming';
import {useSessionRecord} from './useSessionRecord';

const Laps = z.array(Lap);

export const useLaps = (session, {enabled = true} = {}) =>
  useSessionRecord(session, {
    kind: 'laps',
    path: `/sessions/${session.id}/laps`,
    schema: Laps,
    cut: lapsUntil,
    enabled: enabled && session.recorded,
  });
