import {parseUtc} from '../../feed/formats/payloads.js';
import {itemsOf} from './values.js';

const CHANNELS = {speed: 2, gear: 3, throttle: 4, brake: 5};
const TOP_SPEED_KPH = 400;
const TOP_GEAR = 8;
const AT_REST = {speedKph: 0, throttle: 0, brake: false, gear: 0};

const isWithin = (value, most) => typeof value === 'number' && value >= 0 && value <= most;

/** A value out of its range means "not known", so the one before it holds. */
const readingOf = (channels, at, before) => {
  const throttle = channels[CHANNELS.throttle];
  const brake = channels[CHANNELS.brake];
  const gear = channels[CHANNELS.gear];
  return {
    at,
    speedKph: channels[CHANNELS.speed],
    throttle: isWithin(throttle, 100) ? throttle : before.throttle,
    brake: isWithin(brake, 100) ? brake > 0 : before.brake,
    gear: isWithin(gear, TOP_GEAR) ? gear : before.gear,
  };
};

const append = (readings, channels, at) => {
  const last = readings.at(-1);
  if (!isWithin(channels?.[CHANNELS.speed], TOP_SPEED_KPH) || at <= last?.at) return;
  const reading = readingOf(channels, at, last ?? AT_REST);
  // A standstill needs only its first and last reading, however long it lasts.
  if (reading.speedKph === 0 && last?.speedKph === 0 && readings.at(-2)?.speedKph === 0) {
    readings.pop();
  }
  readings.push(reading);
};

/** Each car's cleaned readings, in time order, until they are dropped. */
export const createCarData = () => {
  const cars = new Map();

  const readingsOf = number => {
    if (!cars.has(number)) cars.set(number, []);
    return cars.get(number);
  };

  const push = ({topic, data}) => {
    if (topic !== 'CarData') return;
    for (const entry of itemsOf(data.Entries)) {
      const at = parseUtc(entry?.Utc);
      if (Number.isNaN(at)) continue;
      for (const key in entry.Cars) append(readingsOf(Number(key)), entry.Cars[key]?.Channels, at);
    }
  };

  const dropBefore = (number, time) => {
    const readings = readingsOf(number);
    readings.splice(
      0,
      readings.findLastIndex(({at}) => at <= time),
    );
  };

  return {push, readingsOf, dropBefore};
};
