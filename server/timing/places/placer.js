import {createLearner, isInFeedFrame} from '../track/learner.js';
import {createDot, moveDot} from './dot.js';
import {createEstimator} from './estimated.js';
import {createFixes, readSamples} from './fixes.js';
import {measuredSpot} from './measured.js';

// Positions come about once a second, and now and then three seconds apart.
const POSITIONS_WITHIN_MS = 3200;
const RECENT_MARK_MS = 20_000;
// A position that stays the same while the car makes this many marks is stuck.
const STUCK_MARKS = 3;

/** Gives the cars of each frame their places: from positions where it can, and else from timing. */
export const createPlacer = ({session, field, track: known}) => {
  const learner = createLearner({track: known, layout: field.layout});
  const followers = new Map();
  let track = known;
  let estimator = createEstimator(track, field);
  let newestSampleAt = -Infinity;
  let isMeasuring = null;

  const followerOf = number => {
    if (!followers.has(number)) {
      const follower = {
        fixes: createFixes(),
        dot: createDot(),
        mark: null,
        since: 0,
        stuckMarks: 0,
      };
      followers.set(number, {...follower, share: null});
    }
    return followers.get(number);
  };

  const addSample = (t, entries) => {
    if (t <= newestSampleAt && t > newestSampleAt - RECENT_MARK_MS) return;
    newestSampleAt = t;
    for (const number of field.cars.keys()) {
      const point = followerOf(number).fixes.add(entries?.[number], t);
      learner.runsOf(number)?.addPoint(point, t);
    }
  };

  const passMarks = (follower, {number, marks}, t) => {
    while (marks.length > 0 && marks[0].at <= t) {
      follower.mark = marks.shift();
      follower.since = follower.mark.at;
      follower.stuckMarks++;
      learner.runsOf(number)?.addMark(follower.mark);
    }
    // A dot that waits for its next mark sets off when that is known, and never before lights out.
    if (marks.length === 0) follower.since = t;
    else if (marks[0].at > session.lightsOutAt)
      follower.since = Math.max(follower.since, session.lightsOutAt);
  };

  const measure = (follower, row, t) => {
    const fix = follower.fixes.at(t);
    if (fix?.heading) follower.stuckMarks = 0;
    if (!fix || !isInFeedFrame(track) || follower.stuckMarks >= STUCK_MARKS) return null;
    const inPit = row.path === 'pit';
    const isRecent = t - follower.mark?.at < RECENT_MARK_MS;
    const markShare = inPit || isRecent ? estimator.shareOf(follower.mark) : null;
    return measuredSpot(track, fix, {place: follower.share, markShare, inPit});
  };

  /** Roughly the place that timing gives a car in a race, while that is fresh enough to trust. */
  const lapsOf = ({mark, dot}, t) => {
    const {lightsOutAt} = session;
    const isOnGrid = lightsOutAt !== null && t >= lightsOutAt && !(mark?.at >= lightsOutAt);
    const latest = isOnGrid ? {at: lightsOutAt, laps: 0} : mark;
    return latest && (!dot.isShown || t - latest.at < 2000) ? latest.laps : null;
  };

  /** Returns whether the car's spot came from its position. */
  const placeRow = (row, {t, phase}) => {
    const follower = followerOf(row.number);
    const car = field.cars.get(row.number);
    passMarks(follower, car, t);
    const measured = measure(follower, row, t);
    follower.share = measured?.share ?? null;
    const spot =
      measured ??
      estimator.spotAt(t, {from: follower.mark, since: follower.since, ahead: car.marks});
    moveDot(follower.dot, row, spot, {t, phase, isRace: session.isRace, laps: lapsOf(follower, t)});
    return measured !== null;
  };

  const hasPositions = () => isMeasuring ?? (isInFeedFrame(track) && newestSampleAt > -Infinity);

  return {
    addPositions: message => readSamples(message, addSample),
    hasPositions,
    learnedTrack: () => (track === known ? null : track),
    isTrackConfirmed: learner.isConfirmed,

    /** Whether the positions that reach to t are probably still on their way. */
    awaitsPositions: (t, now) => newestSampleAt < t && now - newestSampleAt < POSITIONS_WITHIN_MS,

    place: frame => {
      estimator.refresh();
      let balance = 0;
      let dots = 0;
      for (const row of frame.cars) {
        const isMeasured = placeRow(row, frame);
        if (row.place === null) continue;
        dots++;
        balance += isMeasured ? 1 : -1;
      }
      isMeasuring = dots > 0 ? balance > 0 : isInFeedFrame(track) && newestSampleAt >= frame.t;
      frame.estimated = !isMeasuring;
      if (learner.track() === track) return;
      track = learner.track();
      estimator = createEstimator(track, field);
    },
  };
};
