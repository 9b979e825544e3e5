import {byCar, countOf, durationOf, itemsOf, parseUtc} from '../values.js';

// Any longer in the pit lane and the car was in its garage. Slow repairs in races take about 95 s.
const LONGEST_RACE_STOP_MS = 180_000;
const LONGEST_PRACTICE_STOP_MS = 60_000;
const SLACK_MS = 2000;
const INTO_LANE = /(THROUGH|USE) (THE )?PIT ?LANE/;
const BACK_ON_TRACK = /USE (THE )?START\/FINISH STRAIGHT|SAFETY CAR DEPLOYED/;

/** Pit lane times to the thousandth, which the feed has for most stops since 2025. */
const exactReports = series =>
  itemsOf(series).map(item => ({
    lap: countOf(item?.PitStop?.Lap),
    at: parseUtc(item?.Timestamp),
    durationMs: durationOf(item?.PitStop?.PitLaneTime),
  }));

/** One car's times in the pit lane. Each report, in order, replaces what was known of its visit. */
const visitsOf = (laps, reports) => {
  const seen = laps
    .filter(({visit}) => visit?.inAt && visit.outAt)
    .map(({lap, visit}) => ({lap, ...visit, durationMs: Math.round(visit.outAt - visit.inAt)}));
  const visits = new Map(seen.map(visit => [visit.lap, visit]));
  for (const {at, durationMs, ...report} of reports) {
    // A report can come minutes late and without its lap.
    const isSame = visit => visit.inAt < at && Math.abs(visit.durationMs - durationMs) < SLACK_MS;
    const lap = visits.has(report.lap) ? report.lap : (seen.findLast(isSame)?.lap ?? report.lap);
    if (!lap || !durationMs) continue;
    visits.set(lap, {lap, inAt: visits.get(lap)?.inAt ?? at - durationMs, durationMs});
  }
  return [...visits.values()].sort((a, b) => a.lap - b.lap);
};

/** Tells pit stops from a car's other visits to the pit lane. */
export const createPitStops = ({race, state, course}) => {
  // Times to the tenth, which the feed shows for half a minute and then drops.
  const briefReports = new Map();

  const push = ({topic, data, time}) => {
    if (topic !== 'PitLaneTimeCollection') return;
    for (const [number] of byCar(data.PitTimes)) {
      const sent = state.PitLaneTimeCollection?.PitTimes?.[number];
      const [lap, durationMs] = [countOf(sent?.Lap), durationOf(sent?.Duration)];
      const key = `${number} ${lap} ${durationMs}`;
      if (!briefReports.has(key)) briefReports.set(key, {number, lap, at: time, durationMs});
    }
  };

  const isSuspended = time =>
    course.flagAt(time) === 'red' || ['Aborted', 'Inactive'].includes(course.statusAt(time));

  const isLedThroughLane = (time, messages) => {
    if (course.flagAt(time) !== 'sc') return false;
    const lastSaid = pattern =>
      messages.findLastIndex(({t, text}) => t <= time && pattern.test(text));
    return lastSaid(INTO_LANE) > lastSaid(BACK_ON_TRACK);
  };

  const stopsOf = ({number, laps, stints, messages}) => {
    const reports = [
      ...[...briefReports.values()].filter(report => report.number === number),
      ...exactReports(state.PitStopSeries?.PitTimes?.[number]),
    ];
    const changedTyres = lap => stints.some(({fromLap}) => fromLap === lap + 1);
    return visitsOf(laps, reports)
      .filter(visit => visit.durationMs <= (race ? LONGEST_RACE_STOP_MS : LONGEST_PRACTICE_STOP_MS))
      .filter(({inAt}) => !isSuspended(inAt))
      .filter(({lap, inAt}) => changedTyres(lap) || !isLedThroughLane(inAt, messages))
      .map(({lap, durationMs}) => ({number, lap, durationMs}));
  };

  return {push, stopsOf};
};
