import {evidenceOf} from './forecast/evidence.js';
import {project} from './forecast/model.js';
import {WEIGHTS} from './forecast/weights.js';

/**
 * Forecasts a race from the laps run so far.
 *
 * `race` is `{neutralLaps, earlierPitLaneMs, cars}`, and may have the `flag` that is out. A car is
 * `{driverId, crossedMs, stops}`: the race time at the end of each of its laps, and its stops as
 * `{lap, pitLaneMs}`. It may have `penaltyMs`, to be served at its next stop.
 *
 * Returns `{pitLossMs, cars}`, the cars in running order, each with:
 * - `stayOutMs`: the race time at the end of each of its next five laps, if it makes no stop;
 * - `afterStopMs`: that at the end of its second lap from now, if it stops at the end of the first;
 * - `lossMs`: what that stop would cost it;
 * - `paceMs`: its lap in clear air, and `cleanLaps`: how many laps of this stint that rests on.
 */
export const forecastRace = race => project(evidenceOf(race), WEIGHTS, race.flag);
