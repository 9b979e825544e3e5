/* Fitted by `node bench/forecast/fit.js` on the Grands Prix of 2022 and 2023. */
export const WEIGHTS = {
  // A car's pace: shares of its last lap, its stint and its whole race.
  last: 0.3,
  stint: 0.54,
  race: 0.06,
  raceInDoubt: 0.79,
  freshTyresMs: 891,
  wearMs: 70,
  heldUpMs: 115,
  // Following: how far back the wake reaches, what it costs a lap, and the pace that a pass takes.
  wakeMs: 3030,
  dirtyAirMs: 180,
  passingMs: 500,
  // A stop: its cost before any is seen, and how many seen stops that guess is worth.
  lossMs: 21873,
  lane: 0.18,
  priorStops: 2.19,
  offsetMs: 376,
  newTyreMs: 504,
  revived: 0.27,
};
