import {countOf, durationOf, textOf} from '../values.js';

/** The sector and lap times in a car's timing line, or in an update to it. */
export const timesIn = line => ({
  s1Ms: durationOf(line.Sectors?.[0]?.Value),
  s2Ms: durationOf(line.Sectors?.[1]?.Value),
  s3Ms: durationOf(line.Sectors?.[2]?.Value),
  timeMs: durationOf(line.LastLapTime?.Value),
});

/** The trap speeds in an update to a car's timing line. */
export const speedsIn = ({Speeds}) => ({
  i1: countOf(Speeds.I1?.Value) || null,
  i2: countOf(Speeds.I2?.Value) || null,
  fl: countOf(Speeds.FL?.Value) || null,
  st: countOf(Speeds.ST?.Value) || null,
});

/** Without a snapshot, a position that never changes is never sent, but the leader's gap tells. */
export const positionIn = line =>
  countOf(line.Position) ||
  countOf(line.Line) ||
  (textOf(line.GapToLeader)?.startsWith('LAP') ? 1 : null);

/** Splits the times that a snapshot shows between the car's `current` and `previous` laps. */
export const snapshotTimes = (line, {race}) => {
  const times = timesIn(line);
  const {timeMs, ...sectors} = times;
  if (times.s3Ms !== null) {
    // The finish line's speed trap does not reach into the pit lane.
    const isInLap = !race && line.InPit === true && !line.Speeds?.FL?.Value;
    return isInLap ? {current: times, previous: {}} : {current: {}, previous: times};
  }
  // On an out-lap, the last lap that was timed may be any earlier one.
  const isOutLap = !race && times.s1Ms === null;
  return {current: sectors, previous: isOutLap ? {} : {timeMs}};
};
