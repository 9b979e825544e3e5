/* Rules on a session's Lap[]. A deleted lap never counts, and neither do its sectors. */

export const SECTOR_FIELDS = ['s1Ms', 's2Ms', 's3Ms'];
export const Q_SEGMENTS = ['Q1', 'Q2', 'Q3'];

const byLap = (a, b) => a.lap - b.lap;
const byTime = (a, b) => a.timeMs - b.timeMs || a.endedAt - b.endedAt || byLap(a, b);

const isCounting = lap => lap.timeMs !== null && !lap.deleted && !lap.timeEstimated;

/** The laps of 'Q1', 'Q2' or 'Q3'; all of them for null. */
export const inSegment = (laps, segment) =>
  segment ? laps.filter(lap => lap.qSegment === segment) : laps;

/** One driver's laps, in order. */
export const lapsOf = (laps, driverId) => laps.filter(lap => lap.driverId === driverId).sort(byLap);

/** `[{driverId, ...summarise(laps, driverId)}]`, given each driver's laps in order. */
export const perDriver = (laps, summarise) => {
  const groups = new Map();
  for (const lap of laps) {
    if (!groups.has(lap.driverId)) groups.set(lap.driverId, []);
    groups.get(lap.driverId).push(lap);
  }
  return [...groups].map(([driverId, own]) => ({
    driverId,
    ...summarise(own.sort(byLap), driverId),
  }));
};

/** The quickest counting lap, or null. Of equal times, the one set first ranks ahead. */
export const bestLap = laps =>
  laps.reduce(
    (best, lap) => (isCounting(lap) && !(best && byTime(best, lap) <= 0) ? lap : best),
    null,
  );

// A pit lane can be a short cut to the line, and an out-lap may be timed from its exit.
const PIT_FLAGS = {s1Ms: 'pitOut', s3Ms: 'pitIn'};

const bestSector = (laps, field, best) => {
  const pitFlag = PIT_FLAGS[field];
  let leastMs = best?.[field] ?? Infinity;
  for (const lap of laps) {
    const ms = lap[field];
    if (ms !== null && ms < leastMs && !lap.deleted && !(pitFlag && lap[pitFlag])) leastMs = ms;
  }
  return leastMs === Infinity ? null : leastMs;
};

/**
 * The best lap, the best [S1, S2, S3] and their sum, the ideal lap, of any laps. A sum over the best
 * lap's time shows that quicker sectors went unrecorded, and is no ideal lap.
 */
export const bestsOf = laps => {
  const best = bestLap(laps);
  const sectorsMs = SECTOR_FIELDS.map(field => bestSector(laps, field, best));
  const sumMs = sectorsMs.includes(null) ? null : sectorsMs[0] + sectorsMs[1] + sectorsMs[2];
  return {best, sectorsMs, idealMs: sumMs > best?.timeMs ? null : sumMs};
};

/** `bestsOf` for each driver, with `driverId`, quickest first and those without a time last. */
export const driverBests = laps =>
  perDriver(laps, bestsOf).sort((a, b) =>
    a.best && b.best ? byTime(a.best, b.best) : Number(!a.best) - Number(!b.best),
  );

/** Results ranked by best lap, with `gapMs`. A lap from a drier segment can beat pole, and has none. */
export const withLapGaps = results =>
  results.map((result, index) => {
    const best = results[0].time;
    const hasGap = index > 0 && result.position && best && result.time >= best;
    return {...result, gapMs: hasGap ? result.time - best : null};
  });

/**
 * The lap chart of a race: [{driverId, points: [{lap, position}]}]. `grid` is any list with
 * `driverId` and `gridPosition`, such as the results, and gives lap 0.
 */
export const positionSeries = (laps, grid = []) =>
  perDriver(laps, (own, driverId) => {
    const start = {lap: 0, position: grid.find(row => row.driverId === driverId)?.gridPosition};
    const points = [start, ...own].map(({lap, position}) => ({lap, position}));
    return {points: points.filter(point => point.position)};
  });

/**
 * Lap times over a session: [{driverId, points: Lap[]}]. It holds the counting laps within `within`
 * times the session's best, since cool-down laps would flatten the chart.
 */
export const lapTimeSeries = (laps, within = 1.15) => {
  const limitMs = bestLap(laps)?.timeMs * within;
  const quick = laps.filter(lap => isCounting(lap) && lap.timeMs <= limitMs);
  return perDriver(quick, points => ({points}));
};
