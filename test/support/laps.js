/** A made-up Lap from its sector times in milliseconds. It has a time only with all three. */
export const lapOf = (driverId, lap, [s1Ms, s2Ms, s3Ms], more = {}) => ({
  driverId,
  lap,
  timeMs: s1Ms && s2Ms && s3Ms && s1Ms + s2Ms + s3Ms,
  s1Ms,
  s2Ms,
  s3Ms,
  qSegment: null,
  deleted: false,
  position: null,
  pitIn: false,
  pitOut: false,
  endedAt: null,
  ...more,
});
