/* Readers for the feed's loosely typed values. Each gives null, or nothing, for the wrong shape. */
import {parseDuration} from '../../core/times.js';

const DAY_MS = 86_400_000;
const SMALL_COUNT = /^\d{1,3}$/;

export const textOf = value => (typeof value === 'string' && value.trim()) || null;

/** A lap, position or age, which the feed sends as a number or as text. */
export const countOf = value =>
  value !== undefined && typeof value !== 'object' && SMALL_COUNT.test(value)
    ? Number(value)
    : null;

export const durationOf = value => {
  const ms = textOf(value) && parseDuration(value);
  return ms > 0 && ms < DAY_MS ? ms : null;
};

/** Epoch milliseconds, or NaN. Race control leaves the zone out, and means UTC. */
export const parseUtc = text =>
  typeof text === 'string' && /^\d{4}-\d\d-\d\dT/.test(text)
    ? Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`)
    : NaN;

const asObject = value => (typeof value === 'object' && value) || {};

export const entriesOf = value => Object.entries(asObject(value));

export const itemsOf = value => Object.values(asObject(value));

// Looked up for every line of timing.
const CAR_NUMBERS = new Map(Array.from({length: 100}, (_, number) => [`${number}`, number]));

/** The car that a key names, or null. Course cars have three digits. */
export const carNumberOf = key => CAR_NUMBERS.get(key) ?? null;

/** [number, value] pairs of an object keyed by car. */
export const byCar = value =>
  entriesOf(value)
    .filter(([key, item]) => item && carNumberOf(key) !== null)
    .map(([key, item]) => [Number(key), item]);
