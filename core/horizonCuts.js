/* A session's timing as it was known at `until`, in epoch ms on the feed's clock. */

const lastLapNumbers = laps =>
  laps.reduce(
    (last, {driverId, lap}) => last.set(driverId, Math.max(lap, last.get(driverId) ?? 0)),
    new Map(),
  );

/** A lap whose end is unknown shows once a later one of that driver has ended. */
export const lapsUntil = (laps, until) => {
  const last = lastLapNumbers(laps.filter(({endedAt}) => endedAt !== null && endedAt <= until));
  return laps.filter(({driverId, lap}) => lap <= last.get(driverId));
};

export const isLapRuling = ({kind}) => kind === 'lapDeleted' || kind === 'lapReinstated';

/** Laps, deleted as race control had it by then. One that no ruling names stays as it is. */
export const withRulingsUntil = (laps, {roster, moments = []}, until) => {
  const deletedByThen = new Map();
  for (const {t, kind, numbers, timeMs} of moments.filter(isLapRuling)) {
    const key = `${roster.find(entry => entry.number === numbers[0])?.driverId} ${timeMs}`;
    if (t <= until) deletedByThen.set(key, kind === 'lapDeleted');
    else if (!deletedByThen.has(key)) deletedByThen.set(key, kind !== 'lapDeleted');
  }
  return laps.map(lap => {
    const deleted = deletedByThen.get(`${lap.driverId} ${lap.timeMs}`) ?? lap.deleted;
    return deleted === lap.deleted ? lap : {...lap, deleted};
  });
};

/** `laps` are those that `lapsUntil` left. */
export const stintsWithin = (stints, laps) => {
  const last = lastLapNumbers(laps);
  return stints
    .filter(({driverId, fromLap}) => fromLap <= last.get(driverId))
    .map(stint => ({...stint, toLap: Math.min(stint.toLap, last.get(stint.driverId))}));
};

/** A stop has no time of day. It begins before its lap ends, so it is over a stop's length later. */
export const stopsUntil = (stops, laps, until) =>
  stops.filter(stop =>
    laps.some(
      ({driverId, lap, endedAt}) =>
        driverId === stop.driverId &&
        lap >= stop.lap &&
        endedAt !== null &&
        endedAt + stop.durationMs <= until,
    ),
  );

const flagsUntil = (flags, until) =>
  flags
    .filter(period => period.from <= until)
    .map(period => (period.to > until ? {...period, to: null, toLap: null} : period));

/** Any part of a Timeline. Its length and revision tell of what is to come, so they go too. */
export const timelineUntil = ({toT, revision, ...timeline}, until) => {
  const happened = items => items?.filter(item => item.t <= until) ?? [];
  return {
    ...timeline,
    startT: timeline.startT <= until ? timeline.startT : null,
    flags: flagsUntil(timeline.flags, until),
    messages: happened(timeline.messages),
    moments: happened(timeline.moments),
    lapLog: happened(timeline.lapLog),
  };
};

/** Results or roster entries, without the places that qualifying gave them. */
export const withoutGrid = entries =>
  entries.map(({gridPosition, qualifyingPosition, gridPenalty, pitLaneStart, ...entry}) => entry);
