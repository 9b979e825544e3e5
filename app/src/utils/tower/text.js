/* A tower row in words. `t` is i18next's. */
import {formatDelta} from '../../../../core/times';
import {spoken} from '../phrases';
import {deltaText, NO_VALUE, timeText} from '../timeText';

/** The two figures that the tower can show beside a car, the usual one first. */
export const figuresFor = race => (race ? ['interval', 'toLeader'] : ['best', 'toLeader']);

/** Race gaps come from mini-sector crossings, which are good to a tenth. */
export const raceGapText = ms => (ms == null ? NO_VALUE : formatDelta(ms, 1));

export const figureText = (row, figure, t) => {
  if (figure === 'best') return timeText(row.bestLapMs);
  if (!row.race) return row.position === 1 ? timeText(row.bestLapMs) : deltaText(row.gapToLeaderMs);
  if (row.leads) return t('tower.leader');
  if (row.out) return NO_VALUE;
  const [laps, ms] =
    figure === 'interval' ? [row.lapsToAhead, row.gapToAheadMs] : [row.lapsDown, row.gapToLeaderMs];
  return laps > 0 ? t('tower.lapsDown', {count: laps}) : raceGapText(ms);
};

/** Stops in a race, and laps otherwise. */
export const tallyText = (row, t) =>
  row.race ? t('tower.stops', {count: row.stops}) : t('result.laps', {count: row.laps});

export const tyreText = ({compound, tyreAge}, t) => {
  const name = compound && t(`pits.${compound}`);
  return name && tyreAge !== null ? t('tower.tyre', {compound: name, count: tyreAge}) : name;
};

/** All that a row shows, for a screen reader. */
export const rowLabel = (row, {figure, wide}, t) => {
  const shown = figureText(row, figure, t);
  const lapTime = (name, ms) => wide && ms && `${name} ${timeText(ms)}`;
  return spoken(
    t('home.position', {position: row.position}),
    row.name,
    shown !== NO_VALUE && shown,
    row.status && t(`tower.${row.status}`),
    row.belowCut && t('tower.belowCut'),
    row.fastLap !== null && t('tower.onFastLap'),
    tyreText(row, t),
    tallyText(row, t),
    row.gained > 0 && t('result.gained', {count: row.gained}),
    row.gained < 0 && t('result.lost', {count: -row.gained}),
    row.fastest && t('tower.fastestLap'),
    lapTime(t('tower.last'), row.lastLapMs),
    lapTime(t('tower.best'), row.race && row.bestLapMs),
  );
};
