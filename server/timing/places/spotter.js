/* Finds one car's spot each second: from its position where that is sound, and else from timing. */
import {shareBetween} from '../maths.js';
import {distanceBetween} from '../track/trail.js';
import {isInFeedFrame} from '../track/usable.js';
import {measuredSpot} from './measured.js';

const FRAME_MS = 1000;
const RECENT_MARK_MS = 20_000;
// A position that stays the same while the car makes this many crossings is stuck.
const STUCK_CROSSINGS = 2;
// A second at top speed, and as much again for the error in a mini-sector's end.
const ASTRAY = 0.035;

export const createSpotter = ({number, marks}) => ({
  number,
  ahead: marks,
  from: null,
  since: -Infinity,
  waitedAt: null,
  droveInAt: null,
  fix: null,
  inPit: false,
  measured: null,
  stuckCrossings: 0,
  isAstray: false,
});

const passMarks = (spotter, rank, {t, lightsOutAt}) => {
  const {ahead} = spotter;
  while (ahead.length > 0 && ahead[0].at <= t) {
    const before = spotter.from;
    spotter.from = ahead.shift();
    spotter.since = spotter.from.at;
    spotter.waitedAt = null;
    if (!spotter.from.inPit) spotter.droveInAt = null;
    else if (before?.inPit === false) spotter.droveInAt = spotter.from.at;
    if (spotter.from.kind === 'crossing') spotter.stuckCrossings++;
  }
  // A feed joined on the grid has no mark for a car until it has set off.
  if (ahead.length > 0 && t >= (lightsOutAt ?? Infinity)) {
    spotter.from ??= {at: lightsOutAt, kind: 'grid', rank, inPit: false, laps: 0};
  }
  // A dot that waits for its next mark sets off when that is known, and never before lights out.
  if (ahead.length === 0) spotter.since = t;
  else if (lightsOutAt > spotter.since && lightsOutAt < ahead[0].at) spotter.since = lightsOutAt;
};

const isSameFix = (a, b) => (a && b ? a.x === b.x && a.y === b.y : a === b);

const measure = (spotter, inPit, {t, track, estimator, fixOf}) => {
  const fix = isInFeedFrame(track) ? fixOf(spotter.number) : null;
  if (!isSameFix(fix, spotter.fix)) spotter.stuckCrossings = 0;
  else if (inPit === spotter.inPit) return;

  const {from, measured} = spotter;
  const markShare =
    from && (inPit || t - from.at < RECENT_MARK_MS) ? estimator.shareOf(from) : null;
  const place = measured && measured.share;
  const movedM = fix && measured ? distanceBetween(spotter.fix, fix) : 0;
  spotter.measured = fix && measuredSpot(track, fix, {place, movedM, markShare, inPit});
  spotter.fix = fix;
  spotter.inPit = inPit;
};

/**
 * Some feeds' positions run ahead of a slow car. On the way to the grid they would carry its dot
 * through it and on round the lap.
 */
const runsAhead = ({from, measured}, {t, estimator}) => {
  const hasJustCrossed = from?.kind === 'crossing' && t - from.at < FRAME_MS;
  if (!measured || !hasJustCrossed || !estimator.hasLearnedEnds()) return false;
  return shareBetween(estimator.shareOf(from), measured.share) > ASTRAY;
};

/**
 * Null if nothing says where the car is. `car` is its `row` and its `rank` in the frame, from 0.
 * Call it once for each frame, in order.
 */
export const spotOf = (spotter, car, scene) => {
  passMarks(spotter, car.rank, scene);
  measure(spotter, car.row.path !== 'track', scene);
  spotter.isAstray =
    scene.phase === 'notStarted' && (spotter.isAstray || runsAhead(spotter, scene));
  const isSound = spotter.measured && !spotter.isAstray && spotter.stuckCrossings < STUCK_CROSSINGS;
  return isSound ? spotter.measured : scene.estimator.spotOf(spotter, car, scene);
};

/** Roughly the place that timing gives a car in a race, as `{laps, at}`; laps may be null. */
export const timedPlaceOf = ({from}, {t, lightsOutAt}) => {
  const isOnGrid = lightsOutAt !== null && t >= lightsOutAt && !(from?.at >= lightsOutAt);
  return isOnGrid ? {laps: 0, at: lightsOutAt} : from;
};
