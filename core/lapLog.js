/*
 * A race's lap times in its timeline, so that a phone has them for forecasts without asking again
 * and again. They come in batches, `{t, laps}`, of those that ended in the seconds before `t`. A
 * lap is `[car number, lap, race time at its end]`.
 */

const BATCH_MS = 10_000;

/** The batches that are complete by `untilT`. `cars` are the records' `{number, laps}`. */
export const lapLogOf = (cars, startT, untilT) => {
  const batches = new Map();
  for (const {number, laps} of startT === null ? [] : cars) {
    for (const {lap, endedAt} of laps) {
      const t = Math.ceil(endedAt / BATCH_MS) * BATCH_MS;
      if (!(endedAt > startT) || t > untilT) continue;
      if (!batches.has(t)) batches.set(t, {t, laps: []});
      batches.get(t).laps.push([number, lap, endedAt - startT]);
    }
  }
  return [...batches.values()].sort((a, b) => a.t - b.t);
};

/** A map from each car's number to the race time at the end of each lap; null where unknown. */
export const crossingsOf = lapLog => {
  const cars = new Map();
  for (const {laps} of lapLog) {
    for (const [number, lap, ms] of laps) {
      if (!cars.has(number)) cars.set(number, []);
      const times = cars.get(number);
      while (times.length < lap) times.push(null);
      times[lap - 1] = ms;
    }
  }
  return cars;
};
