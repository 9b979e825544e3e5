/*
 * The time that one lap gains on another along the way. A run is `{lap, samples}`.
 *
 * Distance from speed drifts, and 20 m of error at a hairpin is over a second. So two laps are
 * matched sector by sector, slid until their corners coincide, and bent to the official gaps.
 */
import {
  interpolate,
  isHeardBetween,
  mix,
  sectorDistances,
  sectorLines,
  splitsOf,
} from './telemetry.js';

// The slides to try, smallest first so that it wins a tie: 0, 2, −2, 4, −4 … 30 m.
const SLIDES_M = Array.from({length: 31}, (_, index) => (index % 2 ? index + 1 : -index));
const CRAWL_KPH = 30;
const STRETCH_M = 250;

/** A run's own distances at the start, at its first two sector lines and at the finish. */
const boundsOf = run => [0, ...sectorDistances(run), run.samples.at(-1).distanceM];

/** The places at which the gap between two laps is known officially, with each lap's `own` distance. */
const officialGaps = (a, b) => {
  const [timesA, timesB] = [a, b].map(({lap}) => [0, ...splitsOf(lap), lap.timeMs]);
  const [boundsA, boundsB] = [a, b].map(boundsOf);
  return [0, ...sectorLines([a, b]), boundsA.at(-1)].flatMap((distanceM, at) =>
    [distanceM, timesA[at], timesB[at]].includes(null)
      ? []
      : [{distanceM, deltaMs: timesA[at] - timesB[at], own: [boundsA[at], boundsB[at]]}],
  );
};

const valuesAt = ({samples}, field, distances, slideM = 0) =>
  distances.map(distanceM => interpolate(samples, 'distanceM', distanceM + slideM, field));

/** How far to slide B for its pace to be most like A's. Slow corners weigh most, as they do in time. */
const bestSlide = (a, b, [placesA, placesB]) => {
  const paceOf = speedKph => 1 / Math.max(CRAWL_KPH, speedKph);
  const pacesA = valuesAt(a, 'speedKph', placesA).map(paceOf);
  const misfits = SLIDES_M.map(slideM =>
    valuesAt(b, 'speedKph', placesB, slideM).reduce(
      (sum, speedKph, index) => sum + Math.abs(paceOf(speedKph) - pacesA[index]),
      0,
    ),
  );
  return SLIDES_M[misfits.indexOf(Math.min(...misfits))];
};

/** The gap at each of the `distances`, which lie between two official gaps. */
const gapsBetween = (a, b, from, to, distances) => {
  const shareOf = distanceM => (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const shares = [0, ...distances.map(shareOf), 1];
  const places = [0, 1].map(side => shares.map(share => mix(from.own[side], to.own[side], share)));
  const timesB = valuesAt(b, 'timeMs', places[1], bestSlide(a, b, places));
  const measured = valuesAt(a, 'timeMs', places[0]).map((timeMs, at) => timeMs - timesB[at]);
  const drifts = [measured[0] - from.deltaMs, measured.at(-1) - to.deltaMs];
  return distances.map((distanceM, index) => ({
    distanceM,
    deltaMs: Math.round(measured[index + 1] - mix(...drifts, shares[index + 1])) || 0,
  }));
};

/**
 * Run A's time minus run B's along the lap, as `[{distanceM, deltaMs, afterGap?}]`, or empty unless
 * both have a time. A lost signal leaves the distance unsure in all of its sector, so there the
 * curve has a gap, up to the official point that is marked `afterGap`.
 */
export const deltaCurve = (a, b, count = 200) => {
  if ([a, b].some(({lap, samples}) => !lap.timeMs || samples.length < 2)) return [];
  const pins = officialGaps(a, b);
  const grid = Array.from({length: count}, (_, at) => (at / (count - 1)) * pins.at(-1).distanceM);

  return pins.flatMap((to, index) => {
    const from = pins[index - 1];
    const pin = {distanceM: to.distanceM, deltaMs: to.deltaMs};
    if (!from) return [pin];
    const isHeard = ({samples}, side) => isHeardBetween(samples, from.own[side], to.own[side]);
    if (![a, b].every(isHeard)) return [{...pin, afterGap: true}];
    const inner = grid.filter(each => each > from.distanceM && each < to.distanceM);
    return [...gapsBetween(a, b, from, to, inner), pin];
  });
};

/**
 * Which lap of a `deltaCurve` is faster where: `[{fromM, toM, faster}]` round the whole lap, with
 * `faster` 'a', 'b' or null. Stretches are about 250 m long, and a gap in the curve is one stretch.
 */
export const fasterStretches = curve => {
  const stretches = [];
  let from = curve[0];
  curve.slice(1).forEach((to, index) => {
    const next = curve[index + 2];
    const goesOn = next && !next.afterGap && !to.afterGap;
    if (goesOn && to.distanceM - from.distanceM < STRETCH_M) return;
    const faster = ['a', null, 'b'][Math.sign(to.deltaMs - from.deltaMs) + 1];
    if (stretches.at(-1)?.faster === faster) stretches.at(-1).toM = to.distanceM;
    else stretches.push({fromM: from.distanceM, toM: to.distanceM, faster});
    from = to;
  });
  return stretches;
};
