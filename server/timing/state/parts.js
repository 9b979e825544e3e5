import {byCar, countOf} from '../values.js';

export const LAST_PART = 3;
const PARTS = [1, 2, LAST_PART];
const CARS_IN_LAST_PART = 10;

/** Which part of qualifying is `current`, and which was the `first` seen. Each is null until known. */
export const createParts = topics => {
  let wasAnnounced = false;

  const parts = {
    current: null,
    first: null,

    /** How many cars go through to the next part. */
    cutoff: () => {
      const given = countOf(topics.TimingData?.NoEntries?.[parts.current]);
      return given || (parts.current === LAST_PART - 1 ? CARS_IN_LAST_PART : null);
    },

    /** Without a snapshot, the part shows only in where best laps are filed, or when it changes. */
    push: ({data, snapshot}) => {
      const announced = countOf(data.SessionPart);
      if (announced !== null) {
        wasAnnounced = true;
        parts.current = Math.min(LAST_PART, announced || 1);
        parts.first ??= snapshot ? parts.current : Math.max(1, parts.current - 1);
      } else if (!wasAnnounced) {
        const updates = byCar(data.Lines).map(([, update]) => update);
        const hasBest = part => updates.some(update => update.BestLapTimes?.[part - 1]?.Value);
        parts.current = PARTS.findLast(part => part === parts.current || hasBest(part)) ?? null;
        parts.first = parts.current;
      }
    },
  };
  return parts;
};
