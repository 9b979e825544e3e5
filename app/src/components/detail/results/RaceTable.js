import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {colours} from '../../../theme';
import {placesGained} from '../../../utils/classification';
import {carText} from '../../../utils/entrants';
import {timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {Figures, FiguresHeads} from '../../Figures';
import {useSessionScope} from '../SessionScope';
import {lapsText, penaltyTexts, raceFigure, reasonText, statusName} from './resultText';

export const RaceTable = ({results}) => {
  const {t} = useTranslation();
  return (
    <>
      <FiguresHeads
        name={t('detail.driver')}
        figure={t('result.time')}
        count={t('result.points')}
      />
      {useFirstRows(results).map(result => (
        <RaceRow key={result.driverId} result={result} />
      ))}
    </>
  );
};

const RaceRow = memo(({result}) => {
  const {t} = useTranslation();
  const entrant = useSessionScope().entrantOf(result.driverId);
  const {position, points, laps, fastestLap, bestLapMs} = result;
  const [figure, status, reason] = [raceFigure(result), statusName(result), reasonText(result)];
  const penalties = penaltyTexts(result);
  const distance = status && laps > 0 && lapsText(laps);
  const fastest = fastestLap && t('result.fastestLap', {time: timeText(bestLapMs)});

  return (
    <EntrantRow
      entrant={entrant}
      position={position}
      change={placesGained(result)}
      facts={[
        status ?? figure,
        reason,
        ...penalties,
        distance,
        points && t('home.points', {count: points}),
        fastest,
      ]}
    >
      <EntrantName entrant={entrant} detail={carText(entrant)}>
        {reason && (
          <AppText variant="meta" colour="warning">
            {reason}
          </AppText>
        )}
        {penalties.map(text => (
          <AppText key={text} variant="meta" colour={result.timePenaltyMs ? 'warning' : 'muted'}>
            {text}
          </AppText>
        ))}
        {fastest && (
          <AppText variant="meta" colour={colours.sectors.purple} tabular>
            {fastest}
          </AppText>
        )}
      </EntrantName>
      <Figures figure={figure} note={distance} count={points || null} />
    </EntrantRow>
  );
});
