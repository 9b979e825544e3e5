/* Made-up circuits, and the feed of cars that go round them at an even speed. Times are seconds. */
import {lineLength, pointAt, resampleLoop} from '../../core/track.js';
import {frameAt, play} from './frames.js';
import {instant, sent, status, timing} from './records.js';

const PER_SECTOR = 4;
export const ENDS = [0.1, 0.15, 0.25, 0.33, 0.4, 0.52, 0.6, 0.66, 0.77, 0.85, 0.95, 1];

const circuitThrough = points => ({
  outline: resampleLoop(points, 1000),
  lengthM: lineLength(points, {closed: true}),
});

const turn = (count, pointOf) =>
  Array.from({length: count}, (_, index) => pointOf((2 * Math.PI * index) / count));

export const RING = circuitThrough(turn(360, a => ({x: 600 * Math.cos(a), y: 600 * Math.sin(a)})));

/** Crosses itself at a shallow angle, a quarter and three quarters of the way round. */
export const FIGURE_EIGHT = circuitThrough(
  turn(720, a => ({x: 50 + 850 * Math.cos(a), y: 150 * Math.sin(2 * a)})),
);

/** Two straights of 1.8 km, 12 m apart. */
export const HAIRPINS = circuitThrough([
  {x: 900, y: 100},
  {x: 1800, y: 100},
  {x: 1800, y: 112},
  {x: 0, y: 112},
  {x: 0, y: 100},
]);

const allSegments = first =>
  [0, 1, 2].map(sector => ({
    Segments: Array.from({length: PER_SECTOR}, (_, index) => ({
      Status: sector + index ? 0 : first,
    })),
  }));

/** The feed's first message, which names the cars in order. */
export const entered = (numbers, more = {}) => {
  const lineOf = index => ({Position: `${index + 1}`, InPit: false, Sectors: allSegments(0)});
  const Lines = Object.fromEntries(numbers.map((number, index) => [number, lineOf(index)]));
  return {...sent(-10, 'TimingData', {Lines, ...more}), snapshot: true};
};

/** A car's crossings and lap counts from the line at `start`. `unset` mini-sectors are never sent. */
export const lapping = ({number, start = 0, lapS = 60, laps, ends = ENDS, unset = []}) =>
  Array.from({length: Math.floor(laps * ends.length)}, (_, passed) => {
    const index = passed % ends.length;
    const lap = Math.floor(passed / ends.length);
    const one = {
      [Math.floor(index / PER_SECTOR)]: {Segments: {[index % PER_SECTOR]: {Status: 2048}}},
    };
    const at = start + (lap + ends[index]) * lapS;
    if (unset.includes(index)) return [];
    const isFirst = index === ends.findIndex((_, each) => !unset.includes(each));
    return [
      isFirst ? timing(at, {Sectors: allSegments(0)}, number) : [],
      timing(at, {Sectors: one}, number),
      ends[index] === 1 ? timing(at, {NumberOfLaps: lap + 1}, number) : [],
    ];
  }).flat(2);

export const truePlace = ({start = 0, lapS = 60}, seconds) => (seconds - start) / lapS;

/** Four positions a second. `seenAt(point, seconds, car)` may move one, or give null for no fix. */
export const positioned = ({circuit, cars, until, seenAt = point => point}) =>
  Array.from({length: until * 4}, (_, sample) => {
    const seconds = sample / 4 + 0.1;
    const entryOf = car => {
      const point = seenAt(pointAt(circuit, truePlace(car, seconds)), seconds, car);
      return point ? {X: point.x * 10, Y: point.y * 10, Z: 1} : {X: 0, Y: 0, Z: 0};
    };
    const Entries = Object.fromEntries(cars.map(car => [car.number, entryOf(car)]));
    const Timestamp = new Date(instant(seconds)).toISOString();
    return sent(seconds, 'Position', {Position: [{Timestamp, Entries}]});
  });

/** A race whose lights go out at 0. */
export const raced = cars => [
  entered(cars.map(car => car.number)),
  status(0, 'Started'),
  cars.map(lapping),
];

export const heartbeats = until =>
  Array.from({length: until + 1}, (_, at) => sent(at, 'Heartbeat', {}));

export const inTimeOrder = messages => messages.flat(Infinity).sort((a, b) => a.time - b.time);

/** Plays made-up messages, given in any order and nesting. `at(seconds)` is that second's frame. */
export const watched = (type, messages, track = null) => {
  const run = play({type, track, messages: inTimeOrder(messages)});
  return {...run, at: seconds => frameAt(run.frames, instant(seconds))};
};
