/* A race's gaps and pace, from its Lap[], Stint[] and FlagPeriod[]. */
import {perDriver} from './laps.js';
import {median, sum} from './maths.js';

const NEUTRALISING = ['sc', 'vsc', 'vscEnding', 'red'];
// A lap this much slower than the middle of its stint had a spin, a fight or a yellow flag in it.
const CLEAN_SHARE = 1.04;
const FEWEST_FOR_PACE = 3;
const FEWEST_FOR_TREND = 5;

const overlaps = (period, from, to) => period.from < to && from < (period.to ?? Infinity);

/**
 * Whether any of a lap was run under a safety car, VSC or red flag. A period's lap numbers are the
 * leader's, so they decide only for a lap whose instants are not known.
 */
const isNeutralised = ({lap, timeMs, endedAt}, flags) =>
  flags.some(period =>
    endedAt && timeMs
      ? overlaps(period, endedAt - timeMs, endedAt)
      : period.fromLap !== null && period.fromLap <= lap && lap <= (period.toLap ?? Infinity),
  );

/**
 * Each driver's laps in order, as `[{driverId, laps}]`. A lap gains its `stint`, if that is known,
 * and its `kind`: 'pit' for an in-lap or out-lap, 'neutralised', or 'green'.
 */
export const describeLaps = (laps, stints, flags) => {
  const neutral = flags.filter(({flag}) => NEUTRALISING.includes(flag));
  const kindOf = lap => {
    if (lap.pitIn || lap.pitOut) return 'pit';
    return isNeutralised(lap, neutral) ? 'neutralised' : 'green';
  };
  return perDriver(laps, (own, driverId) => {
    const ownStints = stints.filter(stint => stint.driverId === driverId);
    const stintOf = ({lap}) => ownStints.find(each => each.fromLap <= lap && lap <= each.toLap);
    return {laps: own.map(lap => ({...lap, stint: stintOf(lap), kind: kindOf(lap)}))};
  });
};

/** Of described laps, the timed ones at racing speed. A race's first lap has a standing start. */
export const greenLaps = laps =>
  laps.filter(lap => lap.kind === 'green' && lap.timeMs && lap.lap > 1);

export const meanTime = laps => Math.round(sum(laps.map(lap => lap.timeMs)) / laps.length);

/** The median slope between any two laps (Theil–Sen), which a few laps in traffic do not move. */
const trendOf = laps =>
  Math.round(
    median(
      laps.flatMap((from, index) =>
        laps.slice(index + 1).map(to => (to.timeMs - from.timeMs) / (to.lap - from.lap)),
      ),
    ),
  ) || 0;

/**
 * One driver's described laps as `[{stint, count, paceMs, fallOffMs}]`: the mean of the stint's
 * `count` clean laps, and the time that each lap loses to the one before. Each is null without
 * enough laps. The fall-off is as driven, so fuel burning off can make it negative.
 */
export const stintPaces = laps =>
  [...new Set(laps.map(lap => lap.stint))].filter(Boolean).map(stint => {
    const green = greenLaps(laps).filter(lap => lap.stint === stint);
    const limitMs = median(green.map(lap => lap.timeMs)) * CLEAN_SHARE;
    const clean = green.filter(lap => lap.timeMs <= limitMs);
    return {
      stint,
      count: clean.length,
      paceMs: clean.length >= FEWEST_FOR_PACE ? meanTime(clean) : null,
      fallOffMs: clean.length >= FEWEST_FOR_TREND ? trendOf(clean) : null,
    };
  });

/**
 * How long after that lap's leader each car crossed the line: `[{driverId, points: [{lap, gapMs}]}]`.
 * A lap is left out when either crossing is not known, or a red flag fell between the two.
 */
export const gapsToLeader = (laps, flags) => {
  const stoppages = flags.filter(({flag}) => flag === 'red');
  const ledAt = new Map(laps.filter(lap => lap.position === 1).map(lap => [lap.lap, lap.endedAt]));
  const isKnown = ({lap, position, endedAt}) =>
    position &&
    endedAt &&
    ledAt.get(lap) &&
    (position === 1 || !stoppages.some(period => overlaps(period, ledAt.get(lap), endedAt)));
  return perDriver(laps.filter(isKnown), own => ({
    points: own.map(({lap, endedAt}) => ({lap, gapMs: Math.max(0, endedAt - ledAt.get(lap))})),
  }));
};
