import {sum} from '../maths.js';
import {isInFeedFrame, withPitLane} from '../track/usable.js';
import {createDot, moveDot} from './dot.js';
import {createEstimator} from './estimated.js';
import {followSafetyCar} from './safetyCar.js';
import {createSpotter, spotOf, timedPlaceOf} from './spotter.js';

const FRESH_MARK_MS = 2000;
// What the screen says of its places changes only once that has been so for this many frames.
const STEADY_FRAMES = 3;
const LONG_LAP_MS = 95_000;
const TOP_TO_MEAN_SPEED = 1.9;

const topStepOf = ({lapMs}) =>
  (TOP_TO_MEAN_SPEED * 1000) / Math.min(lapMs ?? Infinity, LONG_LAP_MS);

/** Gives the cars of each frame their places. */
export const createPlacer = ({session, field, positions, learner}) => {
  const followed = [];
  const safetyCarPlaceIn = followSafetyCar();
  let known = learner.track();
  let track = withPitLane(known);
  let estimator = createEstimator(track, field);
  let isMeasuring = null;
  let estimated = null;
  let framesAtOdds = 0;

  /** Returns 1 if the car has a dot from its position, -1 if from timing, and 0 if it has none. */
  const placeRow = (row, rank, scene) => {
    followed[row.number] ??= {spotter: createSpotter(field.cars.get(row.number)), dot: createDot()};
    const {spotter, dot} = followed[row.number];
    const spot = spotOf(spotter, {row, rank}, scene);
    const timed = timedPlaceOf(spotter, scene);
    const isFresh = timed && (!dot.isShown || scene.t - timed.at < FRESH_MARK_MS);
    moveDot(dot, row, {spot, laps: isFresh ? timed.laps : null}, scene);
    if (row.place === null) return 0;
    return spot.isMeasured ? 1 : -1;
  };

  const canMeasureAt = t => isInFeedFrame(track) && positions.newestAt() >= t;

  /** All that is the same for every car of a frame. */
  const sceneOf = ({t, phase}) => {
    if (!isInFeedFrame(track)) learner.guessSectors(estimator.guessedEnds());
    if (isInFeedFrame(learner.track()) && learner.track() !== known) {
      known = learner.track();
      track = withPitLane(known);
      estimator = createEstimator(track, field);
    }
    estimator.refresh();
    const {isRace, lightsOutAt} = session;
    const fixOf = positions.at(t);
    return {t, phase, isRace, lightsOutAt, track, estimator, fixOf, topStep: topStepOf(field.pace)};
  };

  return {
    hasPositions: () => isMeasuring ?? canMeasureAt(0),

    place: frame => {
      const scene = sceneOf(frame);
      const balance = sum(frame.cars.map((row, rank) => placeRow(row, rank, scene)));
      frame.safetyCarPlace = safetyCarPlaceIn(frame, scene);
      isMeasuring = balance >= 0 && canMeasureAt(frame.t);
      framesAtOdds = estimated === isMeasuring ? (framesAtOdds + 1) % STEADY_FRAMES : 0;
      if (framesAtOdds === 0) estimated = !isMeasuring;
      frame.estimated = estimated;
    },
  };
};
