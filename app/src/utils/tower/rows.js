/* What the tower says of each car. Rows are flat, so one that has not changed is not drawn again. */
import {findBattles} from '../../../../core/battle';
import {stewardsAt} from '../../../../core/moments';
import {addedMs, orderWithPenalties} from '../../../../core/provisionalOrder';
import {isRace} from '../../../../core/sessions';
import {palettes} from '../../theme';

// The last few cars that would go through are at risk too, as the others improve.
const NEAR_CUT = 4;

/** A car's roster entry. The feed can time a car before it has named it. */
export const entryOf = (timeline, number) =>
  timeline.roster.find(entry => entry.number === number) ?? {
    number,
    code: String(number),
    name: `#${number}`,
    colour: palettes.dark.muted,
  };

const isOut = ({state}) => state !== 'running' && state !== 'finished';

/** A car's state, `garage` if it has stopped there or, for one that is running, `pit` or null. */
const statusOf = ({state, path}) => {
  if (state === 'stopped' && path === 'garage') return 'garage';
  if (state !== 'running') return state;
  return path === 'track' ? null : 'pit';
};

/** The whole laps in a car's interval. The leader may lap one of two cars that are close. */
const lapsBetween = (ahead, car) =>
  ahead?.bestLapMs
    ? Math.min(car.lapsDown - ahead.lapsDown, Math.floor(car.gapToAheadMs / ahead.bestLapMs))
    : 0;

/** A race gap as it is shown, so that a change in its hundredths draws nothing. */
const inTenths = ms => ms && Math.round(ms / 100) * 100;

const raceFacts = (car, ahead) => ({
  gapToAheadMs: inTenths(car.gapToAheadMs),
  gapToLeaderMs: inTenths(car.gapToLeaderMs),
  lapsDown: car.lapsDown,
  lapsToAhead: lapsBetween(ahead, car),
  stops: car.stops,
});

const lapFacts = (
  {gapToLeaderMs, onFastLap, segments, sectorsMs = [], heading},
  isAtRisk,
  cutoff,
) => {
  // A car that is safe is after the best lap, and one that is not is after the cut.
  const aim = isAtRisk && heading?.toCutMs != null ? 'cut' : 'best';
  return {
    gapToLeaderMs,
    fastLap: onFastLap ? segments.join() : null,
    s1Ms: sectorsMs[0],
    s2Ms: sectorsMs[1],
    s3Ms: sectorsMs[2],
    headingFor: heading?.position,
    headingOut: heading?.position > cutoff,
    aim,
    soFarMs: aim === 'cut' ? heading.toCutMs : heading?.toBestMs,
  };
};

const isFinish = ({kind}) => kind === 'finish';
const casesByMoments = new WeakMap();

/** `stewardsAt`, worked out once for each list of moments and not for each frame. */
const stewardsOf = ({moments}) => {
  if (!casesByMoments.has(moments)) casesByMoments.set(moments, stewardsAt(moments));
  return casesByMoments.get(moments);
};

/** The numbers of the cars that would be classified if the race ended at this frame, in order. */
export const provisionalOrder = (frame, timeline) => {
  const flag = frame.phase === 'running' ? null : timeline.moments.findLast(isFinish);
  return orderWithPenalties(frame, stewardsOf(timeline), flag?.t);
};

/** `order` is the race's with penalties applied, and has no car outside races. */
const stewardsFacts = (
  {stage = null, penalties = []} = {},
  {number, state},
  order,
  isAnyRunning,
) => {
  const owed = order.includes(number) ? penalties : [];
  // Timing moves a finisher down one place at a time, as the others come home.
  const hasPlace = owed.length > 0 && !(state === 'finished' && isAnyRunning);
  return {
    stage,
    penalty: owed.length ? (owed.find(({penalty}) => penalty !== 'time') ?? owed[0]).penalty : null,
    penaltyMs: addedMs(owed),
    appliedPosition: hasPlace ? order.indexOf(number) + 1 : null,
  };
};

export const towerRows = (frame, timeline) => {
  const race = isRace(timeline.type);
  const fighting = race ? findBattles(frame).flatMap(train => train.slice(1)) : [];
  const contenders = frame.cars.filter(car => car.state !== 'knockedOut');
  const fastestMs = Math.min(...contenders.map(car => car.bestLapMs ?? Infinity));
  const racing = frame.cars.filter(car => !isOut(car));
  const stewards = stewardsOf(timeline);
  const isAnyPenalised = [...stewards.values()].some(({penalties}) => penalties.length > 0);
  const order = race && isAnyPenalised ? provisionalOrder(frame, timeline) : [];
  const isAnyRunning = racing.some(({state}) => state === 'running');
  const cutoff = frame.cutoff ?? Infinity;

  return frame.cars.map((car, index) => {
    const {driverId, code, name, colour, gridPosition} = entryOf(timeline, car.number);
    const position = index + 1;
    const out = isOut(car);
    const hasRaced = race && frame.phase !== 'notStarted' && !out;
    const isAtRisk = position > cutoff - NEAR_CUT || car.bestLapMs === null;
    const row = {
      race,
      number: car.number,
      position,
      driverId,
      code,
      name,
      colour,
      gridPosition,
      status: statusOf(car),
      out,
      leads: hasRaced && index === 0,
      laps: car.lap,
      lastLapMs: car.lastLapMs,
      bestLapMs: car.bestLapMs,
      fastest: car.bestLapMs === fastestMs,
      compound: car.compound,
      tyreAge: car.tyreAge,
      gained: hasRaced && gridPosition ? gridPosition - position : null,
      attacking: fighting.includes(car.number),
      belowCut: position > cutoff && car.state !== 'knockedOut',
      firstOut: position === cutoff + 1,
    };
    return Object.assign(
      row,
      stewardsFacts(stewards.get(car.number), car, order, isAnyRunning),
      race ? raceFacts(car, racing[racing.indexOf(car) - 1]) : lapFacts(car, isAtRisk, cutoff),
    );
  });
};

/**
 * The numbers of up to `most` cars that stay in view while the tower scrolls, in running order:
 * those `wanted`, then the two either side of the cut, then the others below it.
 */
export const pinnedCars = (rows, wanted, most) => {
  const atRisk = rows.filter((row, index) => row.belowCut || rows[index + 1]?.firstOut);
  const inField = wanted.filter(number => rows.some(row => row.number === number));
  const pinned = [...new Set([...inField, ...atRisk.map(row => row.number)])].slice(0, most);
  return rows.map(row => row.number).filter(number => pinned.includes(number));
};
