/*
 * The two questions that a fan asks in a race: where does he come out if he stops, and will he
 * catch him? Paces and the cost of a stop are `forecastRace`'s, made when new laps come in. The
 * gaps that they are laid over are the frame's. A timeline here is cut to the playhead.
 */
import {forecastRace} from './forecast.js';
import {gapAfterLap} from './forecast/model.js';
import {WEIGHTS} from './forecast/weights.js';
import {crossingsOf} from './lapLog.js';
import {stewardsAt} from './moments.js';

export const CAUGHT_MS = 1000;
const LEAST_CLEAN_LAPS = 2;
// For so long after rain starts or stops, lap times say more about the track than about the cars.
const TRACK_SETTLES_MS = 10 * 60_000;
const WET_TYRES = ['intermediate', 'wet'];
const NEUTRALISING = ['sc', 'vsc', 'vscEnding', 'red'];
// A stop-and-go or a drive-through is a visit of its own, on top of the stop.
const STOP_GO_MS = 10_000;

export const isNeutralised = flag => NEUTRALISING.includes(flag);

/** The lap before too, as the cars at the back are still on it when the flag comes out. */
const neutralLapsOf = (flags, lap) =>
  flags
    .filter(period => isNeutralised(period.flag) && period.fromLap)
    .flatMap(({fromLap, toLap}) =>
      Array.from({length: (toLap ?? lap) - fromLap + 2}, (_, index) => fromLap - 1 + index),
    );

/** A map from each car's number to its forecast. It is worth making again only with a new timeline or flag. */
export const forecastField = ({lapLog, moments, flags}, {flag, lap}, earlierPitLaneMs = null) => {
  const stewards = stewardsAt(moments);
  const stops = moments.filter(({kind}) => kind === 'pitStop');
  const {pitLossMs, cars} = forecastRace({
    flag,
    earlierPitLaneMs,
    neutralLaps: neutralLapsOf(flags, lap),
    cars: [...crossingsOf(lapLog)].map(([number, crossedMs]) => ({
      driverId: number,
      crossedMs,
      stops: stops.filter(({numbers}) => numbers[0] === number),
      penaltyMs: stewards.get(number)?.penaltyMs,
    })),
  });
  const visitsMs = number =>
    (stewards.get(number)?.penalties ?? [])
      .filter(({penalty}) => penalty !== 'time')
      .reduce((ms, {penalty}) => ms + pitLossMs + (penalty === 'stopGo' ? STOP_GO_MS : 0), 0);
  return new Map(
    cars.map(car => [car.driverId, {...car, lossMs: car.lossMs + visitsMs(car.driverId)}]),
  );
};

const isRacing = car => car.state === 'running' && car.gapToLeaderMs !== null;

const isTrackChanging = (frame, moments) => {
  const rain = moments.findLast(({kind}) => kind === 'rain');
  const shod = frame.cars.filter(car => isRacing(car) && car.compound);
  const onWets = shod.filter(car => WET_TYRES.includes(car.compound)).length;
  return frame.t - rain?.t < TRACK_SETTLES_MS || (onWets > 1 && onWets < shod.length - 1);
};

/** False on the first lap and the last, from a red flag to the restart, and in changing rain. */
export const canForecast = (frame, {moments}) =>
  frame.phase === 'running' &&
  frame.flag !== 'red' &&
  !frame.ledOut &&
  frame.lap > 1 &&
  !(frame.lap >= frame.totalLaps && frame.totalLaps > 0) &&
  !isTrackChanging(frame, moments);

/**
 * Where a car would be if it stopped now and no other did: `{position, lossMs, ahead, behind}`,
 * each neighbour `{number, gapMs}` or null. Null for a car that is not racing on the track.
 */
export const rejoinOf = (frame, field, number) => {
  const car = frame.cars.find(each => each.number === number);
  if (!car || !isRacing(car) || car.path !== 'track' || !field.has(number)) return null;
  const {lossMs} = field.get(number);
  const rivals = frame.cars
    .filter(other => other !== car && isRacing(other))
    .map(other => {
      // A car in the pit lane has, on average, lost half of what its stop will cost it.
      const owedMs = other.path === 'pit' ? (field.get(other.number)?.lossMs ?? 0) / 2 : 0;
      return {
        number: other.number,
        gapMs: car.gapToLeaderMs + lossMs - other.gapToLeaderMs - owedMs,
      };
    })
    .sort((a, b) => b.gapMs - a.gapMs);
  const aheadCount = rivals.filter(({gapMs}) => gapMs >= 0).length;
  const neighbour = rival => (rival ? {...rival, gapMs: Math.abs(Math.round(rival.gapMs))} : null);
  return {
    position: aheadCount + 1,
    lossMs,
    ahead: neighbour(rivals[aheadCount - 1]),
    behind: neighbour(rivals[aheadCount]),
  };
};

/**
 * A chase between two cars of a frame, if neither stops: `{numbers, gapMs, gainMs, lap}`, the chaser
 * first. `gainMs` is its gain a lap, and `lap` the one on which the gap falls under a second, or
 * null if it will not before the flag. Null when there is too little to go on.
 */
export const chaseOf = (frame, field, first, second) => {
  const [target, chaser] =
    first.gapToLeaderMs <= second.gapToLeaderMs ? [first, second] : [second, first];
  const isKnown = car =>
    isRacing(car) && car.path === 'track' && field.get(car.number)?.cleanLaps >= LEAST_CLEAN_LAPS;
  if (isNeutralised(frame.flag) || !frame.totalLaps || ![target, chaser].every(isKnown))
    return null;

  const gapMs = chaser.gapToLeaderMs - target.gapToLeaderMs;
  const gainMs = field.get(target.number).paceMs - field.get(chaser.number).paceMs;
  let [lap, leftMs] = [frame.lap, gapMs];
  for (; leftMs > CAUGHT_MS && lap < frame.totalLaps; lap++) {
    leftMs = gapAfterLap(leftMs, gainMs, WEIGHTS);
  }
  const numbers = [chaser.number, target.number];
  return {numbers, gapMs, gainMs, lap: leftMs <= CAUGHT_MS ? lap : null};
};

/** The chases between neighbours that are not fights yet and will be, each with the `position` at stake. */
export const fightsToCome = (frame, field) => {
  const racing = frame.cars.filter(isRacing);
  return racing.slice(1).flatMap((chaser, index) => {
    const chase = chaseOf(frame, field, racing[index], chaser);
    const position = frame.cars.indexOf(racing[index]) + 1;
    return chase?.lap && chase.gapMs > CAUGHT_MS ? {...chase, position} : [];
  });
};
