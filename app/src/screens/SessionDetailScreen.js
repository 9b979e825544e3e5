import {useTranslation} from 'react-i18next';
import {isQualifying} from '../../../core/sessions';
import {DetailTabs} from '../components/detail/DetailTabs';
import {SessionPage} from '../components/detail/SessionPage';
import {PillButton} from '../components/PillButton';

export const SessionDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const openDuel = () => navigation.navigate('Duel', {sessionId});
  const action = ({type}) =>
    isQualifying(type) && <PillButton compact label={t('duel.open')} onPress={openDuel} />;

  return (
    <SessionPage sessionId={sessionId} action={action}>
      <DetailTabs />
    </SessionPage>
  );
};
