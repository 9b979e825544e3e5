/** The engine's laps, stints and stops as they are stored: `{number, laps, stints, pitStops}`. */
export const carsOf = records => {
  const cars = new Map();
  for (const name of ['laps', 'stints', 'pitStops']) {
    for (const {number, ...item} of records[name]()) {
      if (!cars.has(number)) cars.set(number, {number, laps: [], stints: [], pitStops: []});
      cars.get(number)[name].push(item);
    }
  }
  return [...cars.values()];
};

export const countLaps = cars => cars.reduce((sum, car) => sum + car.laps.length, 0);

const timesIn = ({timeMs, timeEstimated, s1Ms, s2Ms, s3Ms}) =>
  [!timeEstimated && timeMs, s1Ms, s2Ms, s3Ms].filter(Boolean).length;

/** The lap and sector times that the feed gave. A hole in a feed keeps its laps, but loses these. */
export const countTimes = cars =>
  cars.flatMap(car => car.laps).reduce((sum, lap) => sum + timesIn(lap), 0);

/** One item for each lap; of two, the later. */
const byLap = items =>
  [...new Map(items.map(item => [item.lap, item])).values()].sort((a, b) => a.lap - b.lap);

/** The car with those of its stored laps that it lacks. */
export const withStoredLaps = (car, stored) => ({
  ...car,
  laps: byLap([...stored.laps, ...car.laps]),
});

/** The car as an import left it, with what a follower knows beyond that. */
export const onTopOfImport = (car, imported) => {
  if (countTimes([car]) <= countTimes([imported]) && car.laps.length <= imported.laps.length) {
    return imported;
  }
  return {
    ...car,
    laps: byLap([...car.laps, ...imported.laps].sort((a, b) => timesIn(a) - timesIn(b))),
    pitStops: byLap([...car.pitStops, ...imported.pitStops]),
  };
};
