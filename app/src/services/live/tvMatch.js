import {lapShare} from '../../../../core/track';
import {SECOND_MS} from '../../constants/time';
import {MAX_TV_DELAY_S} from '../../store/settings';

const NEAR_THE_LINE = 0.85;

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

/** When the leader began each lap, to within half a second: `{lap, t}`. */
const lapStartsIn = frames =>
  frames.slice(1).flatMap((frame, index) => {
    const [leader] = frame.cars;
    const before = frames[index].cars.find(car => car.number === leader?.number);
    return before && leader.lap > before.lap ? {lap: leader.lap, t: frame.t - SECOND_MS / 2} : [];
  });

/**
 * The delays that would put the leader on the line at this moment, shortest first: `{lap, delayS}`.
 * There can be several, because the longest delay is longer than a lap.
 */
export const delaysToMatchTv = async airing => {
  if (!airing.clock.isSet()) return [];
  const tappedT = airing.clock.actionT();
  const {frame, lagMs, speed} = airing.newest;
  // A quick TV can show a crossing before its frame has got here.
  const place = frame.cars[0]?.place ?? null;
  if (place === null || lapShare(place) > NEAR_THE_LINE)
    await sleep((lagMs + 2 * SECOND_MS) / speed);

  const {buffer} = airing.playhead;
  const from = tappedT - MAX_TV_DELAY_S * SECOND_MS;
  const to = Math.min(airing.newest.frame.t, tappedT + SECOND_MS);
  await buffer.load(from, to);
  return lapStartsIn(buffer.between(from, to))
    .map(({lap, t}) => ({lap, delayS: Math.max(0, Math.round((tappedT - t) / SECOND_MS))}))
    .filter(({delayS}) => delayS <= MAX_TV_DELAY_S)
    .reverse();
};
