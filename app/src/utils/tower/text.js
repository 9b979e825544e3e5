/* A tower row in words. `t` is i18next's. */
import {formatDelta} from '../../../../core/times';
import {penaltyText, stageText} from '../moments/text';
import {spoken} from '../phrases';
import {deltaText, NO_VALUE, timeText} from '../timeText';

/** Race gaps and a fast lap's gap so far come from mini-sector crossings, which are good to a tenth. */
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

/** A row's unserved penalty, its place with all of them applied, and any open incident. */
export const stewardsTexts = ({penalty, penaltyMs, appliedPosition, stage}, t) =>
  [
    penalty && penaltyText({penalty, penaltyMs}, t),
    appliedPosition && t('stewards.applied', {position: appliedPosition}),
    stage && stageText(stage, t),
  ].filter(Boolean);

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
    ...stewardsTexts(row, t),
    row.closing && t('forecast.closing'),
    row.belowCut && t('tower.belowCut'),
    row.fastLap != null && headingText(row, t),
    tyreText(row, t),
    tallyText(row, t),
    gainedText(row, t),
    row.fastest && t('tower.fastestLap'),
    ...columns.map(column => valueOf(column) && `${column.head(t)} ${valueOf(column)}`),
  );
};
