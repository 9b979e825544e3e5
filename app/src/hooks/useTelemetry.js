import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {TelemetrySample} from '../../../core/schemas/timing';
import {requestJson} from '../services/api';

const Samples = z.array(TelemetrySample);

/** The car data of a Lap; idle while there is no lap. */
export const useTelemetry = chosen => {
  const {sessionId, driverId, lap} = chosen ?? {};
  return useQuery({
    queryKey: ['telemetry', sessionId, driverId, lap],
    queryFn: () => requestJson(`/sessions/${sessionId}/telemetry/${driverId}/${lap}`, Samples),
    enabled: Boolean(chosen),
  });
};
