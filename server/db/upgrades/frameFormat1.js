/*
 * Reads frame format 1: unsigned varints in the order below, with 0 for null and value + 1
 * otherwise. Names are indexes, from 1, into the lists of the schema.
 */
import Pbf from 'pbf';
import {
  CAR_STATES,
  COMPOUNDS,
  FLAGS,
  PATHS,
  PHASES,
  SEGMENT_COLOURS,
} from '../../../core/schemas/live.js';

const PLACE_STEPS = 100_000;
const PLACE_OFFSET = 2;
const COLOURS_PER_WORD = 14;

export const decodeFormat1 = bytes => {
  const pbf = new Pbf(bytes);
  const whole = (convert = Number) => {
    const value = pbf.readVarint();
    return value === 0 ? null : convert(value - 1);
  };
  const oneOf = names => whole(index => names[index]);
  const seconds = () => whole(value => value * 1000);
  const listOf = readItem => Array.from({length: pbf.readVarint()}, readItem);

  let word;
  const colour = (_, index) => {
    word = index % COLOURS_PER_WORD === 0 ? pbf.readVarint() : word >> 2;
    return SEGMENT_COLOURS[word & 3];
  };

  const car = () => ({
    number: whole(),
    place: whole(steps => steps / PLACE_STEPS - PLACE_OFFSET),
    path: oneOf(PATHS),
    state: oneOf(CAR_STATES),
    lap: whole(),
    miniSector: whole(),
    gapToAheadMs: whole(),
    gapToLeaderMs: whole(),
    lapsDown: whole(),
    lastLapMs: whole(),
    bestLapMs: whole(),
    compound: oneOf(COMPOUNDS),
    tyreAge: whole(),
    stops: whole(),
    onFastLap: pbf.readBoolean(),
    segments: listOf(colour),
    crossings: listOf(() => ({miniSector: whole(), at: t - pbf.readSVarint()})),
  });

  const format = pbf.readVarint();
  if (format !== 1) throw new Error(`A stored frame is in format ${format}, not 1`);
  const t = seconds();
  return {
    t,
    phase: oneOf(PHASES),
    flag: oneOf(FLAGS),
    lap: whole(),
    totalLaps: whole(),
    part: whole(),
    cutoff: whole(),
    remainingMs: seconds(),
    estimated: pbf.readBoolean(),
    cars: listOf(car),
  };
};
