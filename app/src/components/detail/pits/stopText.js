import {formatDuration} from '../../../../../core/times';
import {i18n} from '../../../i18n';

/** The feed gives a standstill to the tenth. */
export const tenthsText = ms => formatDuration(ms, 1);

export const stationaryText = ({stationaryMs}) =>
  stationaryMs ? i18n.t('followed.stationary', {seconds: tenthsText(stationaryMs)}) : null;
