/* The speeds that timing measures at four places on the lap, with or without car data. */
import {perDriver} from './laps.js';

/** In the lap's order, but for the speed trap itself, which is on the longest straight. */
export const TRAPS = ['i1', 'i2', 'fl', 'st'];

/** The highest speed at each trap over some laps, as `{i1, i2, fl, st}`; null where there is none. */
export const topSpeeds = laps =>
  Object.fromEntries(
    TRAPS.map(trap => [
      trap,
      laps.reduce((top, lap) => Math.max(top, lap.speedsKph?.[trap] ?? 0), 0) || null,
    ]),
  );

/** `[{driverId, speedsKph}]` of those with any speed, quickest through the speed trap first. */
export const trapRanking = laps =>
  perDriver(laps, own => ({speedsKph: topSpeeds(own)}))
    .filter(({speedsKph}) => TRAPS.some(trap => speedsKph[trap]))
    .sort((a, b) => b.speedsKph.st - a.speedsKph.st);
