import {useTranslation} from 'react-i18next';
import {LapsView} from '../components/detail/LapsView';
import {SessionPage} from '../components/detail/SessionPage';
import {Duel} from '../components/duel/Duel';

export const DuelScreen = ({route}) => {
  const {t} = useTranslation();
  return (
    <SessionPage sessionId={route.params.sessionId} title={t('duel.title')}>
      <LapsView>{laps => <Duel laps={laps} />}</LapsView>
    </SessionPage>
  );
};
