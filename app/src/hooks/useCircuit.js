import {useQuery} from '@tanstack/react-query';
import {Circuit} from '../../../core/schemas/season';
import {requestJson} from '../services/api';

/** The circuit of an event, in the layout that the event uses. */
export const useCircuit = event =>
  useQuery({
    queryKey: ['circuit', event?.layoutId],
    queryFn: () => requestJson(`/circuits/${event.circuitId}?layout=${event.layoutId}`, Circuit),
    enabled: Boolean(event),
  });
