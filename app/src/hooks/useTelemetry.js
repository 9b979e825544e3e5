import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {TelemetrySample} from '../../../core/schemas/timing';
import {requestJson} from '../services/api';
import {useSeenUntil} from './useHorizon';
import {useSession} from './useSession';

const Samples = z.array(TelemetrySample);

/** The car data of a Lap; idle while there is no lap, or the fan has yet to see its end. */
export const useTelemetry = chosen => {
  const until = useSeenUntil(useSession(chosen?.sessionId).session);
  // A lap whose end is unknown can only have been chosen from those that `useLaps` let through.
  const seen = chosen && (chosen.endedAt ?? 0) <= until ? chosen : null;
  const {sessionId, driverId, lap} = seen ?? {};
  return useQuery({
    queryKey: ['telemetry', sessionId, driverId, lap],
    queryFn: () => requestJson(`/sessions/${sessionId}/telemetry/${driverId}/${lap}`, Samples),
    enabled: Boolean(seen),
  });
};
