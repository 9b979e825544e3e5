/* A running session's timing as far as the fan's TV has shown it. `until` is in epoch ms. */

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

export const flagsUntil = (flags, until) =>
  flags
    .filter(period => period.from <= until)
    .map(period => (period.to > until ? {...period, to: null, toLap: null} : period));
