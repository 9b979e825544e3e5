import {useMemo, useState} from 'react';
import {SECOND_MS} from '../constants/time';
import {outlookAt, withOutlook} from '../utils/tower/outlook';
import {useSession} from './useSession';

/**
 * The forecasts at a playback's frame, with the tower's `rows` marked by them. `reference` is the
 * row that the tower gives gaps to, if the fan has set one, and `ghost` is for the map.
 */
export const useOutlook = ({frame, timeline}, plainRows, chosen) => {
  const [reference, onReference] = useState(null);
  const earlierPitLaneMs = useSession(timeline.sessionId).event?.earlierPitLaneMs;
  const outlook = outlookAt(frame, timeline, {chosen, reference, earlierPitLaneMs});
  const lossS = outlook.rejoin && Math.round(outlook.rejoin.lossMs / SECOND_MS);
  const ghost = useMemo(
    () => (lossS ? {number: chosen, behindMs: lossS * SECOND_MS} : null),
    [chosen, lossS],
  );
  const rows = withOutlook(plainRows, outlook, reference);
  return {
    ...outlook,
    rows,
    ghost,
    reference: rows.find(row => row.number === reference),
    onReference,
  };
};
