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

/** The car with those of its stored laps that it lacks. */
export const withStoredLaps = (car, storedCars) => {
  const stored = storedCars.find(({number}) => number === car.number)?.laps ?? [];
  const laps = new Map([...stored, ...car.laps].map(lap => [lap.lap, lap]));
  return {...car, laps: [...laps.values()].sort((a, b) => a.lap - b.lap)};
};
