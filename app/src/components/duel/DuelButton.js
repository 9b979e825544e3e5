import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {canDuel} from '../../../../core/duel';
import {useLaps} from '../../hooks/useLaps';
import {PillButton} from '../PillButton';

/** The way to a session's duel, once it has laps to compare. */
export const DuelButton = ({session}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: laps = []} = useLaps(session);
  const open = () => navigation.navigate('Duel', {sessionId: session.id});
  return canDuel(laps) && <PillButton compact label={t('duel.open')} onPress={open} />;
};
