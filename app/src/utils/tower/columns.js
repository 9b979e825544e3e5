/*
 * What the tower can show of a car. A column has a `head`, a `width` in points, and a row's `text`
 * and `colour`. One that is `saidAnyway` is in every row's label for a screen reader.
 */
import {colours} from '../../theme';
import {deltaText, NO_VALUE, timeText} from '../timeText';
import {intervalText, raceGapText, toLeaderText} from './text';

const {purple} = colours.sectors;

const column = (key, width, text, rest) => ({
  key,
  width,
  text,
  head: t => t(`tower.${key}`),
  colour: () => 'text',
  ...rest,
});

/** The colour of a fast lap's gap so far: purple for the best of all, green for going through. */
export const soFarColour = ({soFarMs, aim}) => {
  if (!(soFarMs < 0)) return aim === 'cut' ? 'bad' : 'text';
  return aim === 'cut' ? 'good' : purple;
};

const interval = column('interval', 54, intervalText, {
  colour: row => (row.attacking ? 'link' : 'text'),
});
const toLeader = column('toLeader', 60, toLeaderText);
const last = column('last', 62, row => timeText(row.lastLapMs), {
  colour: ({lastLapMs, bestLapMs, fastest}) => {
    if (lastLapMs === null || lastLapMs !== bestLapMs) return 'text';
    return fastest ? purple : 'good';
  },
});
const best = column('best', 62, row => timeText(row.bestLapMs), {
  colour: row => (row.fastest ? purple : 'text'),
});
const gained = column(
  'gained',
  50,
  row => (row.gained ? `${row.gained > 0 ? '▲' : '▼'}${Math.abs(row.gained)}` : NO_VALUE),
  {colour: row => (row.gained > 0 ? 'good' : row.gained < 0 ? 'bad' : 'muted'), saidAnyway: true},
);
const stops = column('stopsHead', 36, row => row.stops, {saidAnyway: true});
const laps = column('lapsHead', 46, row => row.laps, {saidAnyway: true});
const soFar = column('soFar', 46, row => (row.soFarMs == null ? '' : raceGapText(row.soFarMs)), {
  colour: soFarColour,
});
const sectors = [1, 2, 3].map(number =>
  column(`s${number}`, 48, row => timeText(row[`s${number}Ms`]), {
    head: t => t('tower.sector', {number}),
    colour: row => (row.fastLap === null ? 'muted' : 'text'),
  }),
);

const RACE = {
  figures: [interval, toLeader, gained],
  inOrder: [interval, toLeader, last, best, gained, stops],
  byWorth: [last, best, gained, stops, toLeader, interval],
};
const TIMED = {
  figures: [best, toLeader],
  inOrder: [best, toLeader, soFar, ...sectors, last, laps],
  byWorth: [...sectors, soFar, toLeader, best, last, laps],
};

/** Each car's gap to the one with that code. */
export const gapsTo = code =>
  column('toReference', 60, row => (row.race ? raceGapText : deltaText)(row.toReferenceMs), {
    head: t => t('forecast.toCar', {name: code}),
  });

/** The figures that can stand beside a car's code, the usual one first. */
export const figuresFor = race => (race ? RACE : TIMED).figures;

/** The columns worth most that fit in `room` points after the `figure`, and the room `left`. */
export const columnsFor = (race, figure, room) => {
  const {inOrder, byWorth} = race ? RACE : TIMED;
  let left = room;
  const fitting = [];
  for (const each of byWorth) {
    if (each === figure || each.width > left) continue;
    fitting.push(each);
    left -= each.width;
  }
  return {columns: inOrder.filter(each => fitting.includes(each)), left};
};
