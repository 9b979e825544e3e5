import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {deltaText, timeText} from '../../../utils/timeText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {Figures, FiguresHeads} from '../../Figures';
import {lapName} from '../lapText';
import {useSessionScope} from '../SessionScope';

/** Every pit stop, quickest first. */
export const StopRanking = ({stops}) => {
  const {t} = useTranslation();
  const ranked = [...stops].sort((a, b) => a.durationMs - b.durationMs);
  return (
    <>
      <FiguresHeads name={t('detail.driver')} figure={t('result.time')} count={t('laps.lap')} />
      {useFirstRows(ranked).map((stop, index) => (
        <StopRow
          key={index}
          stop={stop}
          rank={index + 1}
          gapMs={stop.durationMs - ranked[0].durationMs}
        />
      ))}
    </>
  );
};

const StopRow = memo(({stop, rank, gapMs}) => {
  const entrant = useSessionScope().entrantOf(stop.driverId);
  const time = timeText(stop.durationMs);
  return (
    <EntrantRow entrant={entrant} position={rank} facts={[time, lapName(stop)]}>
      <EntrantName entrant={entrant} detail={entrant.teamName} />
      <Figures figure={time} note={rank > 1 && deltaText(gapMs)} count={stop.lap} />
    </EntrantRow>
  );
});
