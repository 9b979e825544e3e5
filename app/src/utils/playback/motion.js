/*
 * Cars between frames. A motion is `{t, rate, frames}`: the playhead's time, its speed, and an
 * unbroken run of frames from that time on. The worklets run on the UI thread.
 */
import {steadyNow} from '../steadyNow';

// The map's clock eases towards the playhead's, unless they are so far apart that it has jumped.
const EASE_MS = 500;
const JUMPED_MS = 700;

const withinFrames = ({t, frames}, wantedT) => {
  'worklet';
  const lastT = frames.length > 0 ? frames[frames.length - 1].t : t;
  return Math.min(wantedT, Math.max(t, lastT));
};

/** Where a motion has got to after some real time. It stops at its last frame. */
export const timeAfter = (motion, elapsedMs) =>
  withinFrames(motion, motion.t + elapsedMs * motion.rate);

/** Only what the map needs, as of now, because a motion is copied to the UI thread. */
export const motionForMap = motion => ({
  id: motion.at,
  t: timeAfter(motion, steadyNow() - motion.at),
  rate: motion.rate,
  frames: motion.frames.map(({t, cars}) => ({
    t,
    cars: cars
      .filter(car => car.place !== null)
      .map(({number, place, path}) => ({number, place, path})),
  })),
});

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

/** `{number, place, path}` for each car with a dot at `t`, linear between the frames around it. */
export const carsAt = (frames, t) => {
  'worklet';
  let index = 0;
  while (index + 1 < frames.length && frames[index + 1].t <= t) index++;
  const from = frames[index];
  const to = frames[index + 1];
  if (!to) return from.cars;

  const share = Math.max(0, (t - from.t) / (to.t - from.t));
  return from.cars.map(car => {
    const next = to.cars.find(other => other.number === car.number);
    if (!next) return car;
    return {
      number: car.number,
      place: car.place + (next.place - car.place) * share,
      path: car.path === 'track' ? next.path : car.path,
    };
  });
};
