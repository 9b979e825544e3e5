/* Which laps the Telemetry tab shows, and how it draws them. */
import {bestLap, lapsOf} from '../../../core/laps';
import {splitAtSilences, thinSamples} from '../../../core/telemetry';
import {colours, palettes} from '../theme';

const STEPPED_FIELDS = ['brake', 'gear'];
const DRAWN_POINTS = 200;
const FEWEST_IN_A_PIECE = 4;

/**
 * The lap that a choice `{driverId, lap?}` means: without a number the driver's best, and without a
 * choice anyone's. It is never the lap `taken` by the other trace, and null if no other is left.
 */
export const chosenLap = (laps, choice, taken) => {
  const own = lapsOf(laps, choice?.driverId);
  const free = (own.length > 0 ? own : laps).filter(lap => lap !== taken);
  const named = own.length > 0 && free.find(({lap}) => lap === choice.lap);
  return named || (bestLap(free) ?? free[0] ?? null);
};

const isPale = (colour = colours.white) => /^#([89a-f].){3}$/i.test(colour);

/**
 * A name and a line for each of one or two laps. Two traces mostly overlap, and teams' colours can
 * be alike, so the second is dashed in a colour that stands out from the first's.
 */
export const traceLooks = (laps, entrantOf) => {
  const [first, second] = laps.map(lap => entrantOf(lap.driverId));
  const contrast = isPale(first.colour) ? palettes.dark.warning : colours.white;
  return laps.map((lap, index) => {
    const {code} = index === 0 ? first : second;
    return {
      lap,
      name: first.id === second?.id ? `${code} ${lap.lap}` : code,
      colour: index === 0 ? first.colour : contrast,
      width: index === 0 ? 2 : 1.25,
      dashed: index > 0,
    };
  });
};

/** A run as the pieces to draw, each with its own `samples` and a `thin` share of them. */
export const tracePieces = run =>
  splitAtSilences(run.samples).map(samples => {
    const count = Math.round((DRAWN_POINTS * samples.length) / run.samples.length);
    return {...run, samples, thin: thinSamples(samples, Math.max(FEWEST_IN_A_PIECE, count))};
  });

const steps = (samples, field) =>
  samples.flatMap((sample, index) => {
    const at = ({[field]: value}) => ({x: sample.distanceM, y: Number(value)});
    const before = samples[index - 1];
    if (before && before[field] !== sample[field]) return [at(before), at(sample)];
    return before && index < samples.length - 1 ? [] : [at(sample)];
  });

/** A piece's line: through its `thin` samples, or in steps at each change in all its `samples`. */
export const traceLine = ({samples, thin, ...look}, field) =>
  STEPPED_FIELDS.includes(field)
    ? {...look, plain: true, points: steps(samples, field)}
    : {...look, points: thin.map(sample => ({x: sample.distanceM, y: sample[field]}))};
