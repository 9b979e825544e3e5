/* Dots between the frames of a motion (see playback/motion.js). The worklets run on the UI thread. */
import {timeAfter, withinFrames} from '../playback/motion';
import {steadyNow} from '../steadyNow';

/** Dots that are not cars go by numbers that no car has. */
export const SAFETY_CAR = 1000;
export const GHOST = 1001;

// The map's clock eases towards the playhead's, unless they are so far apart that it has jumped.
const EASE_MS = 500;
const JUMPED_MS = 700;

const USUAL_LAP_MS = 90_000;

/**
 * The place that is `behindMs` behind the car with that `number`, or null if its gap is unknown. It
 * is found from the gaps of the cars around, so that it lies between the right two.
 */
export const placeBehind = ({cars}, {number, behindMs}) => {
  const timed = cars.filter(car => car.place !== null && car.gapToLeaderMs !== null);
  const own = timed.find(car => car.number === number);
  if (!own) return null;
  const gapMs = own.gapToLeaderMs + behindMs;
  const onTrack = timed.filter(car => car === own || car.path === 'track');
  const ahead = onTrack.filter(car => car.gapToLeaderMs <= gapMs).pop() ?? own;
  const behind = onTrack.find(car => car.gapToLeaderMs > gapMs);
  const lapsAMs = behind
    ? (ahead.place - behind.place) / (behind.gapToLeaderMs - ahead.gapToLeaderMs)
    : 1 / (own.bestLapMs ?? USUAL_LAP_MS);
  return ahead.place - (gapMs - ahead.gapToLeaderMs) * lapsAMs;
};

const dotsIn = (frame, ghost) =>
  [
    ...frame.cars.map(({number, place, path}) => ({number, place, path})),
    {number: SAFETY_CAR, place: frame.safetyCarPlace ?? null, path: 'track'},
    {number: GHOST, place: ghost ? placeBehind(frame, ghost) : null, path: 'track'},
  ].filter(dot => dot.place !== null);

/**
 * Only what the map needs, as of now, because it is copied to the UI thread. Each frame's `dots` are
 * `{number, place, path, step}`: `step` is how far the dot goes by the next frame.
 */
export const motionForMap = (motion, ghost = null) => {
  const all = motion.frames.map(frame => dotsIn(frame, ghost));
  const setOff = (dot, next) => {
    const {place, path} = next?.find(other => other.number === dot.number) ?? dot;
    return {...dot, path: dot.path === 'track' ? path : dot.path, step: place - dot.place};
  };
  return {
    id: motion.at,
    t: timeAfter(motion, steadyNow() - motion.at),
    rate: motion.rate,
    frames: motion.frames.map(({t}, index) => ({
      t,
      dots: all[index].map(dot => setOff(dot, all[index + 1])),
    })),
  };
};

/** The map's clock, `{t, owedMs, motionId}`, one animation frame later. */
export const advanceClock = (clock, motion, elapsedMs) => {
  'worklet';
  const motionId = motion.id;
  if (!clock) return {t: motion.t, owedMs: 0, motionId};
  const owedMs = clock.motionId === motionId ? clock.owedMs : motion.t - clock.t;
  if (Math.abs(owedMs) > JUMPED_MS * Math.max(1, motion.rate))
    return {t: motion.t, owedMs: 0, motionId};

  const stepMs = elapsedMs * motion.rate;
  // Easing may slow the cars to a halt, but never runs them backwards.
  const paidMs = Math.max(-stepMs, Math.min(stepMs, owedMs * Math.min(1, elapsedMs / EASE_MS)));
  return {t: withinFrames(motion, clock.t + stepMs + paidMs), owedMs: owedMs - paidMs, motionId};
};

/** The `dots` of the frame at or before `t`, and the `share` of their steps that they have made. */
export const dotsAt = (frames, t) => {
  'worklet';
  let index = 0;
  while (index + 1 < frames.length && frames[index + 1].t <= t) index++;
  const from = frames[index];
  const to = frames[index + 1];
  return {dots: from.dots, share: to ? Math.max(0, (t - from.t) / (to.t - from.t)) : 0};
};
