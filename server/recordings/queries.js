import {notFound} from '../errors.js';
import {officialPitStops, sessionCars, sessionExists} from '../season/recordings.js';
import {decodeTelemetry} from '../timing/records/telemetryCodec.js';
import {readCarLists, readTelemetryBytes, readTelemetryLaps} from './storage.js';

const entriesOf = async (db, sessionId) => {
  const entries = await sessionCars(db, sessionId);
  if (entries.length === 0 && !(await sessionExists(db, sessionId))) {
    throw notFound(`session ${sessionId}`);
  }
  return entries;
};

/** Every car's items of one list, under the driver that the season now says was in that car. */
const readByDriver = async (db, sessionId, name, extrasOf = () => {}) => {
  const entries = await entriesOf(db, sessionId);
  const driverIds = new Map(entries.map(entry => [entry.number, entry.driverId]));
  const cars = await readCarLists(db, sessionId, name);
  return cars.flatMap(({number, list}) => {
    const driverId = driverIds.get(number);
    if (!driverId) return [];
    return list.map(item => ({sessionId, driverId, ...item, ...extrasOf(number, item)}));
  });
};

export const readLaps = async (db, sessionId) => {
  const traced = await readTelemetryLaps(db, sessionId);
  return readByDriver(db, sessionId, 'laps', (number, {lap}) => ({
    hasTelemetry: traced.get(number)?.includes(lap) ?? false,
  }));
};

export const readStints = (db, sessionId) => readByDriver(db, sessionId, 'stints');

/** The official stops where there are any. Only the feed knows how long a car stood. */
export const readPitStops = async (db, sessionId) => {
  const official = await officialPitStops(db, sessionId);
  const recorded = await readByDriver(db, sessionId, 'pitStops');
  const isSame = stop => other => other.driverId === stop.driverId && other.lap === stop.lap;
  return (official ?? recorded).map(stop => ({
    ...stop,
    stationaryMs: recorded.find(isSame(stop))?.stationaryMs ?? null,
  }));
};

export const readTelemetry = async (db, sessionId, driverId, lap) => {
  const entries = await entriesOf(db, sessionId);
  const numbers = entries.filter(entry => entry.driverId === driverId).map(entry => entry.number);
  const bytes = await readTelemetryBytes(db, sessionId, numbers, lap);
  if (!bytes) throw notFound(`telemetry for lap ${lap} of ${driverId} in ${sessionId}`);
  return decodeTelemetry(bytes);
};
