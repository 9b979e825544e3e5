/*
 * Position messages as one list of numbers, which threads can share where objects
 * would take as long to copy as to parse. Only what the engine reads is kept.
 */
const CAR_KEY = /^(0|[1-9]\d{0,2})$/;
const PER_CAR = 4;

const coordinateOf = value => (typeof value === 'number' ? value : NaN);

export const flattenPositions = messages => {
  const numbers = [];
  const stamps = [];
  for (const {data, time} of messages) {
    const samples = Array.isArray(data.Position) ? data.Position : [];
    numbers.push(time, samples.length);
    for (const sample of samples) {
      const cars = Object.keys(sample?.Entries ?? {}).filter(key => CAR_KEY.test(key));
      stamps.push(sample?.Timestamp);
      numbers.push(cars.length);
      for (const key of cars) {
        const {X, Y, Z} = sample.Entries[key] ?? {};
        numbers.push(Number(key), coordinateOf(X), coordinateOf(Y), coordinateOf(Z));
      }
    }
  }
  const shared = new Float64Array(
    new SharedArrayBuffer(numbers.length * Float64Array.BYTES_PER_ELEMENT),
  );
  shared.set(numbers);
  return {numbers: shared, stamps};
};

/** Its entries are made when they are read, so a message that is kept holds next to nothing. */
class Sample {
  #numbers;
  #at;

  constructor(numbers, at, stamp) {
    this.#numbers = numbers;
    this.#at = at;
    this.Timestamp = stamp;
  }

  get Entries() {
    const numbers = this.#numbers;
    const first = this.#at + 1;
    const end = first + numbers[this.#at] * PER_CAR;
    // Whole-number keys are listed in rising order, so the last car has the highest.
    const entries = new Array(end > first ? numbers[end - PER_CAR] + 1 : 0);
    for (let at = first; at < end; at += PER_CAR) {
      entries[numbers[at]] = {X: numbers[at + 1], Y: numbers[at + 2], Z: numbers[at + 3]};
    }
    return entries;
  }
}

export function* positionsIn({numbers, stamps}) {
  for (let at = 0, stampAt = 0; at < numbers.length;) {
    const time = numbers[at++];
    const Position = [];
    for (let samples = numbers[at++]; samples > 0; samples--) {
      Position.push(new Sample(numbers, at, stamps[stampAt++]));
      at += 1 + numbers[at] * PER_CAR;
    }
    yield {topic: 'Position', data: {Position}, time};
  }
}
