import {byCar, countOf, durationOf, itemsOf, parseUtc} from '../values.js';

/** Times to the thousandth, which the feed has for most stops since 2025. */
const exactReports = series =>
  itemsOf(series).map(item => ({
    lap: countOf(item?.PitStop?.Lap),
    at: parseUtc(item?.Timestamp),
    durationMs: durationOf(item?.PitStop?.PitLaneTime),
    stationaryMs: durationOf(item?.PitStop?.PitStopTime),
  }));

/** What the pit topics report of each car's times in the lane. */
export const createPitReports = topics => {
  // Times to the tenth, which the feed shows for half a minute and then drops.
  const briefReports = new Map();

  return {
    push: ({topic, data, time}) => {
      if (topic !== 'PitLaneTimeCollection') return;
      for (const [number] of byCar(data.PitTimes)) {
        const sent = topics.PitLaneTimeCollection.PitTimes?.[number];
        const [lap, durationMs] = [countOf(sent?.Lap), durationOf(sent?.Duration)];
        const known = briefReports.get(number) ?? [];
        if (known.some(report => report.lap === lap && report.durationMs === durationMs)) continue;
        briefReports.set(number, [...known, {lap, at: time, durationMs, stationaryMs: null}]);
      }
    },

    /** The least exact first. */
    of: number => [
      ...(briefReports.get(number) ?? []),
      ...exactReports(topics.PitStopSeries?.PitTimes?.[number]),
    ],
  };
};
