/* A moment for each stop in the records, timed by the frames that show the car in the pit lane. */

// By then the frames would have shown the car coming out, if they were going to.
const UNSEEN_AFTER_MS = 60_000;

/** The lap counter may tick just before the pit entry or just after it. */
const visitFor = (stop, visits) => {
  const missBy = ({lap, fromT, outT}) =>
    Math.abs(lap - stop.lap) * UNSEEN_AFTER_MS + Math.abs(outT - fromT - stop.durationMs);
  return visits
    .filter(({lap, settled}) => settled && Math.abs(lap - stop.lap) <= 1)
    .sort((a, b) => missBy(a) - missBy(b))[0];
};

/** For a stop in a hole in the frames, or at their very end. */
const unseenVisit = (stop, laps, knownUntil) => {
  const fromT = laps.find(({lap}) => lap === stop.lap)?.endedAt;
  if (!fromT || fromT + stop.durationMs + UNSEEN_AFTER_MS > knownUntil) return undefined;
  return {fromT, settled: {t: fromT + stop.durationMs, position: null}};
};

/** `changedTyres` is for the stewards' moments, and is not a part of the moment itself. */
export const stopMoments = ({number, laps, stints, pitStops}, {visits, knownUntil}) => {
  const unclaimed = [...visits];
  return pitStops.flatMap(stop => {
    const seen = visitFor(stop, unclaimed);
    if (seen) unclaimed.splice(unclaimed.indexOf(seen), 1);
    const visit = seen ?? unseenVisit(stop, laps, knownUntil);
    if (!visit) return [];
    const fitted = stints.find(({fromLap}) => fromLap === stop.lap + 1);
    return {
      kind: 'pitStop',
      ...visit.settled,
      fromT: visit.fromT,
      lap: stop.lap,
      numbers: [number],
      compound: fitted?.compound ?? null,
      oldCompound: stints.findLast(({fromLap}) => fromLap <= stop.lap)?.compound ?? null,
      pitLaneMs: stop.durationMs,
      stationaryMs: stop.stationaryMs ?? null,
      changedTyres: Boolean(fitted) || stints.length === 0,
    };
  });
};
