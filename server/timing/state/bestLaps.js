import {Q_SEGMENTS} from '../../../core/laps.js';
import {isQualifying, isRace} from '../../../core/sessions.js';
import {countOf, durationOf} from '../values.js';

/**
 * Timing's own best laps for a car: one for each segment of qualifying, else one. A null time
 * means that it has none; a best that the feed has not mentioned is left out.
 */
export const officialBests = (type, line, segmentBests) => {
  const sent = isQualifying(type)
    ? Q_SEGMENTS.map((qSegment, index) => [qSegment, segmentBests[index]])
    : [[null, line.BestLapTime]];
  return sent
    .filter(([, best]) => typeof best?.Value === 'string')
    .map(([qSegment, best]) => ({
      qSegment,
      timeMs: durationOf(best.Value),
      lap: countOf(best.Lap),
    }));
};

const ruledLap = (laps, ruling, type) => {
  // Outside races, race control's lap numbers run one ahead of timing's.
  const number = isRace(type) ? ruling.lap : ruling.lap - 1;
  const candidates = ruling.timeMs ? laps.filter(lap => lap.timeMs === ruling.timeMs) : laps;
  return candidates.find(({lap}) => lap === number) ?? (ruling.timeMs ? candidates[0] : null);
};

/** Each lap that race control has ruled on, and whether its last word was to delete it. */
const verdictsOn = (laps, {type, rulings}) =>
  new Map(rulings.map(ruling => [ruledLap(laps, ruling, type), ruling.deleted]));

/** Timing can miss that race control has reinstated a lap. A best that it missed `isReinstated`. */
export const withReinstated = (bests, laps, session) => {
  if (session.rulings.every(ruling => ruling.deleted)) return bests;
  const reinstated = [...verdictsOn(laps, session)]
    .filter(([lap, deleted]) => !deleted && lap?.timeMs && !lap.pitIn && !lap.pitOut)
    .map(([{qSegment, timeMs, lap}]) => ({qSegment, timeMs, lap, isReinstated: true}))
    .sort((a, b) => a.timeMs - b.timeMs);
  const beats = best => lap =>
    lap.qSegment === best.qSegment && lap.timeMs < (best.timeMs ?? Infinity);
  return bests.map(best => reinstated.find(beats(best)) ?? best);
};

/**
 * The laps of one car that do not count. Race control's rulings apply in order, and then the car's
 * best has the last word: that lap counts, and no quicker one does. A lap that ended after
 * `settledAt` may be a new best that timing has yet to send.
 */
export const deletedLaps = (laps, {bests, settledAt, ...session}) => {
  const verdicts = verdictsOn(laps, session);
  const deleted = new Set(laps.filter(lap => verdicts.get(lap)));
  for (const best of bests) {
    const timed = laps.filter(
      lap => lap.timeMs && !lap.timeEstimated && lap.qSegment === best.qSegment,
    );
    const equal = timed.filter(lap => lap.timeMs === best.timeMs);
    if (equal.every(lap => deleted.has(lap))) deleted.delete(equal[0]);
    for (const lap of timed) {
      if (lap.timeMs < (best.timeMs ?? Infinity) && lap.endedAt <= settledAt) deleted.add(lap);
    }
  }
  return deleted;
};
