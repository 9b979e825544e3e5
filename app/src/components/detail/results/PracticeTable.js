import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {carText} from '../../../utils/entrants';
import {timeText} from '../../../utils/timeText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {Figures, FiguresHeads} from '../../Figures';
import {useSessionScope} from '../SessionScope';
import {lapGapText, lapsText, statusName} from './resultText';

export const PracticeTable = ({results}) => {
  const {t} = useTranslation();
  return (
    <>
      <FiguresHeads
        name={t('detail.driver')}
        figure={t('result.bestLap')}
        count={t('detail.laps')}
      />
      {useFirstRows(results).map(result => (
        <PracticeRow key={result.driverId} result={result} />
      ))}
    </>
  );
};

const PracticeRow = memo(({result}) => {
  const entrant = useSessionScope().entrantOf(result.driverId);
  const {position, time, laps} = result;
  const gap = lapGapText(result);
  return (
    <EntrantRow
      entrant={entrant}
      position={position}
      facts={[time && timeText(time), statusName(result) ?? gap, lapsText(laps)]}
    >
      <EntrantName entrant={entrant} detail={carText(entrant)} />
      <Figures figure={timeText(time)} note={gap} count={laps} />
    </EntrantRow>
  );
});
