/* A tower row in words. `t` is i18next's. */
import {formatDelta} from '../../../../core/times';
import {spoken} from '../phrases';
import {deltaText, NO_VALUE, timeText} from '../timeText';

/** Race gaps come from mini-sector crossings, which are good to a tenth. */
export const raceGapText = ms => (ms == null ? NO_VALUE : formatDelta(ms, 1));

const lapsOrGap = (row, laps, ms, t) => {
  if (row.leads) return t('tower.leader');
  if (row.out) return NO_VALUE;
  return laps > 0 ? t('tower.lapsDown', {count: laps}) : raceGapText(ms);
};

export const intervalText = (row, t) => lapsOrGap(row, row.lapsToAhead, row.gapToAheadMs, t);

export const toLeaderText = (row, t) => {
  if (row.race) return lapsOrGap(row, row.lapsDown, row.gapToLeaderMs, t);
  return row.position === 1 ? timeText(row.bestLapMs) : deltaText(row.gapToLeaderMs);
};

export const gainedText = ({gained}, t) =>
  gained ? t(gained > 0 ? 'result.gained' : 'result.lost', {count: Math.abs(gained)}) : null;

/** Stops in a race, and laps otherwise. */
export const tallyText = (row, t) =>
  row.race ? t('tower.stops', {count: row.stops}) : t('result.laps', {count: row.laps});

export const tyreText = ({compound, tyreAge}, t) => {
  const name = compound && t(`pits.${compound}`);
  return name && tyreAge !== null ? t('tower.tyre', {compound: name, count: tyreAge}) : name;
};

export const headingText = ({headingFor}, t) =>
  headingFor ? t('fastLaps.heading', {position: headingFor}) : t('tower.onFastLap');

/** All that a row shows, for a screen reader. `figure` and `columns` are from columns.js. */
export const rowLabel = (row, {figure, columns}, t) => {
  const valueOf = ({text, saidAnyway}) => {
    const value = !saidAnyway && text(row, t);
    return value !== NO_VALUE && value;
  };
  return spoken(
    t('home.position', {position: row.position}),
    row.name,
    valueOf(figure),
    row.status && t(`tower.${row.status}`),
    row.belowCut && t('tower.belowCut'),
    row.fastLap != null && headingText(row, t),
    tyreText(row, t),
    tallyText(row, t),
    gainedText(row, t),
    row.fastest && t('tower.fastestLap'),
    ...columns.map(column => valueOf(column) && `${column.head(t)} ${valueOf(column)}`),
  );
};
