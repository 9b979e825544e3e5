import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {deltaText, timeText} from '../../../utils/timeText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {Figures, FiguresHeads} from '../../Figures';
import {lapName} from '../lapText';
import {useSessionScope} from '../SessionScope';
import {stationaryText, tenthsText} from './stopText';

/** The pit stops that have that `field`, `durationMs` or `stationaryMs`, quickest first. */
export const StopRanking = ({stops, field}) => {
  const {t} = useTranslation();
  const ranked = stops.filter(stop => stop[field]).sort((a, b) => a[field] - b[field]);
  return (
    <>
      <FiguresHeads name={t('detail.driver')} figure={t('result.time')} count={t('laps.lap')} />
      {useFirstRows(ranked).map((stop, index) => (
        <StopRow key={index} stop={stop} rank={index + 1} field={field} bestMs={ranked[0][field]} />
      ))}
    </>
  );
};

const StopRow = memo(({stop, rank, field, bestMs}) => {
  const {t} = useTranslation();
  const entrant = useSessionScope().entrantOf(stop.driverId);
  const inLane = timeText(stop.durationMs);
  const [figure, note, other] =
    field === 'durationMs'
      ? [inLane, rank > 1 && deltaText(stop.durationMs - bestMs), stationaryText(stop)]
      : [tenthsText(stop.stationaryMs), null, `${t('pits.lane')} ${inLane}`];
  return (
    <EntrantRow entrant={entrant} position={rank} facts={[figure, other, lapName(stop)]}>
      <EntrantName entrant={entrant} detail={other || entrant.teamName} />
      <Figures figure={figure} note={note} count={stop.lap} />
    </EntrantRow>
  );
});
