import {formatDuration} from '../../../../core/times';
import {i18n} from '../../i18n';
import {segmentName} from '../../utils/classification';
import {timeText} from '../../utils/timeText';

export const sectorNames = () => [1, 2, 3].map(sector => i18n.t('sectors.short', {sector}));

export const lapName = ({lap}) => i18n.t('laps.numbered', {lap});

/** A lap's time. One that was worked out is marked, and given only to the tenth. */
export const lapTimeText = lap =>
  lap?.timeEstimated ? `≈${formatDuration(lap.timeMs, 1)}` : timeText(lap?.timeMs);

/** What there is to say of a lap in a session of that `type`, besides its times. */
export const lapRemarks = ({position, qSegment, deleted, pitOut, pitIn}, type) =>
  [
    position && i18n.t('home.position', {position}),
    qSegment && segmentName(qSegment, type),
    deleted && i18n.t('laps.deleted'),
    pitOut && i18n.t('laps.pitOut'),
    pitIn && i18n.t('laps.pitIn'),
  ].filter(Boolean);
