/*
 * Where a fast lap is heading. Sector times are official and mini-sector times are about a tenth
 * out, so a lap's progress is exact at each sector line, and between them follows the middle one of
 * its last few crossings.
 */
import {clamp, median, sum} from '../maths.js';

const STEADYING_CROSSINGS = 3;
// So much of a small gain or loss on the usual pace goes on. A large one is the track, and all does.
const CARRIES_ON = 0.5;
const SMALL_SHARE = 0.015;

/** The usual time of each sector, and of the stretch from its start to each of its crossings. */
const shapeOf = ({starts, count}, usualMs) => {
  const ends = [starts[1], starts[2], count];
  const upTo = (sector, done) => usualMs(done) - usualMs(starts[sector]);
  return {starts, ends, upTo, sectorsMs: ends.map((end, sector) => upTo(sector, end))};
};

/** How far the car is through the sector that it is in: that `share` of it, in `ms`. */
const progressOf = ({way}, sector, shape) => {
  const from = shape.starts[sector];
  const done = clamp(way.miniSector + 1, from, shape.ends[sector]);
  const timeAt = upTo => way.timeAt(way.passed - way.miniSector - 1 + upTo);
  // The crossing that began the sector counts as one with no loss.
  const losses = [];
  for (let upTo = Math.max(from, done - STEADYING_CROSSINGS + 1); upTo <= done; upTo++) {
    losses.push(timeAt(upTo) - timeAt(from) - shape.upTo(sector, upTo));
  }
  const known = losses.filter(Number.isFinite);
  const usualMs = shape.upTo(sector, done);
  const lossMs = known.length < STEADYING_CROSSINGS ? 0 : median(known);
  return {share: usualMs / shape.sectorsMs[sector], ms: usualMs + lossMs};
};

/** The time that a lap with these sectors had taken at a share of one of them. */
const elapsedOn = (sectorsMs, sector, share) =>
  sum(sectorsMs.slice(0, sector)) + sectorsMs[sector] * share;

/** A best lap's sectors. Those that were not seen have the usual shares of its time. */
const sectorsOfBest = ({car, best}, shape) => {
  const lap = car.facts.sheet.read().laps.findLast(({timeMs}) => timeMs === best.timeMs);
  if (lap?.s1Ms && lap.s2Ms && lap.s3Ms) return [lap.s1Ms, lap.s2Ms, lap.s3Ms];
  return shape.sectorsMs.map(ms => (ms * best.timeMs) / sum(shape.sectorsMs));
};

const expectedLapMs = (elapsedMs, usualElapsedMs, usualLapMs) => {
  const off = elapsedMs / usualElapsedMs - 1;
  const fading = clamp(off, -SMALL_SHARE, SMALL_SHARE) * (1 - CARRIES_ON);
  return Math.round(elapsedMs + (usualLapMs - usualElapsedMs) * (1 + off - fading));
};

const headingOf = (car, {shape, timed, cutoff}) => {
  const {s1Ms, s2Ms} = car.facts.log.openTimes();
  const doneMs = [s1Ms, s2Ms].filter(Boolean);
  const sector = doneMs.length;
  if (s2Ms && !s1Ms) return null;
  const {share, ms} = progressOf(car, sector, shape);
  const elapsedMs = sum(doneMs) + ms;
  const lapMs = expectedLapMs(
    elapsedMs,
    elapsedOn(shape.sectorsMs, sector, share),
    sum(shape.sectorsMs),
  );
  if (!(lapMs > 0)) return null;

  const rivals = timed.filter(each => each.car !== car);
  const ownMs = Math.min(lapMs, car.shown.best?.timeMs ?? Infinity);
  const gapTo = other =>
    other ? Math.round(elapsedMs - elapsedOn(sectorsOfBest(other, shape), sector, share)) : null;
  return {
    lapMs,
    position: 1 + rivals.filter(({best}) => best.timeMs <= ownMs).length,
    toBestMs: gapTo(timed[0]),
    toCutMs: gapTo(rivals[cutoff - 1]),
  };
};

/**
 * Gives a `heading` to each row that is on a fast lap, unless there is too little to go on.
 * `usualMs(done)` is the usual time over a lap's first mini-sectors.
 */
export const addHeadings = ({cars, rows, usualMs}, {layout, session}) => {
  if (!rows.some(row => row.onFastLap)) return;
  const timed = cars
    .filter(car => car.state !== 'knockedOut' && car.shown.best?.timeMs)
    .map(car => ({car, best: car.shown.best}));
  const par = {shape: shapeOf(layout, usualMs), timed, cutoff: session.parts.cutoff()};
  rows.forEach((row, index) => {
    if (row.onFastLap) row.heading = headingOf(cars[index], par);
  });
};
