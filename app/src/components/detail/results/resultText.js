import {SECOND_MS} from '../../../constants/time';
import {i18n} from '../../../i18n';
import {deltaText, timeText} from '../../../utils/timeText';

export const lapsText = count => i18n.t('result.laps', {count});

/** "Disqualified" for DSQ, and so on; null for a car that finished. */
export const statusName = ({status}) => (status === 'Finished' ? null : i18n.t(`result.${status}`));

/** The backend's reasons are free English text. The common ones have translations. */
export const reasonText = ({reason}) => {
  if (!reason) return null;
  const key = `reason.${reason.toLowerCase().replace(/[\s.:]/g, '')}`;
  return i18n.exists(key) ? i18n.t(key) : reason;
};

/** A car's time penalty, and its place before all penalties if they changed it. */
export const penaltyTexts = ({timePenaltyMs, position, positionWithoutPenalties: before}) =>
  [
    timePenaltyMs && i18n.t('stewards.time', {seconds: timePenaltyMs / SECOND_MS}),
    before && before !== position && i18n.t('result.beforePenalties', {position: before}),
  ].filter(Boolean);

/** The winner's time, another car's gap or laps down, or the status of one that did not finish. */
export const raceFigure = ({status, lapsDown, gapMs, time}) => {
  if (status !== 'Finished') return status;
  if (lapsDown > 0) return `+${lapsText(lapsDown)}`;
  return gapMs === null ? timeText(time) : deltaText(gapMs);
};

/** Outside races: the gap to the fastest, or the status of a car that has none. */
export const lapGapText = ({status, gapMs}) => {
  if (status !== 'Finished') return status;
  return gapMs === null ? null : deltaText(gapMs);
};
