import {readSamples} from '../places/fixes.js';
import {createOdometer, dropBefore} from './odometer.js';
import {itemsOf, parseUtc} from '../values.js';

const CHANNELS = {speed: 2, gear: 3, throttle: 4, brake: 5};
const CAR_NUMBERS = 100;
export const TOP_SPEED_KPH = 400;
const TOP_GEAR = 8;
const LONGEST_SKEW_MS = 60_000;
const AT_REST = {speedKph: 0, throttle: 0, brake: false, gear: 0};

const within = (value, most) =>
  typeof value === 'number' && value >= 0 && value <= most ? value : null;

const addReading = (car, channels, at) => {
  const {readings} = car;
  const last = readings.at(-1) ?? AT_REST;
  const speedKph = within(channels?.[CHANNELS.speed], TOP_SPEED_KPH);
  if (speedKph === null || at <= last.at) return;
  const throttle = within(channels[CHANNELS.throttle], 100);
  const brake = within(channels[CHANNELS.brake], 100);

  // When a car's signal is lost, its pedals go out of range and its speed sticks until it is back.
  car.isStuck = speedKph === last.speedKph && (car.isStuck || throttle === null || brake === null);
  if (car.isStuck && speedKph > 0) return;
  // A standstill needs only its first and last reading, however long it lasts.
  if (speedKph === 0 && last.speedKph === 0 && readings.at(-2)?.speedKph === 0) readings.pop();
  readings.push({
    at,
    speedKph,
    throttle: throttle ?? last.throttle,
    brake: brake === null ? last.brake : brake > 0,
    gear: within(channels[CHANNELS.gear], TOP_GEAR) ?? last.gear,
  });
};

/**
 * The cleaned `readings`, in time order, and the `odometer` of each car in `numbers()`, until they
 * are dropped. Looking cars up by number is far quicker than listing each sample's keys.
 */
export const createCarData = numbers => {
  const cars = Array.from({length: CAR_NUMBERS}, () => ({
    readings: [],
    isStuck: false,
    odometer: createOdometer(),
  }));
  let hasReadings = false;

  const addReadings = ({data, time}) => {
    hasReadings = true;
    for (const entry of itemsOf(data.Entries)) {
      const at = parseUtc(entry?.Utc);
      if (!(Math.abs(at - time) < LONGEST_SKEW_MS)) continue;
      for (const number of numbers()) addReading(cars[number], entry.Cars?.[number]?.Channels, at);
    }
  };

  const addPositions = (at, entries) => {
    for (const number of numbers()) cars[number].odometer.add(entries?.[number], at);
  };

  return {
    push: message => {
      if (message.topic === 'CarData') addReadings(message);
      if (message.topic === 'Position' && hasReadings) readSamples(message, addPositions);
    },
    of: number => cars[number],
    dropBefore: (number, time) => {
      dropBefore(cars[number].readings, time);
      cars[number].odometer.dropBefore(time);
    },
  };
};
