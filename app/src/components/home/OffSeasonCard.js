import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {AppText} from '../AppText';
import {HeroCard} from './HeroCard';

/** The hero when the calendar holds nothing to count down to. */
export const OffSeasonCard = ({lastEvent}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard
      event={lastEvent}
      caption={t('home.offSeason')}
      title={t('home.nothingScheduled')}
      action={t('home.browseSessions')}
      onPress={() => navigation.navigate('SessionsTab')}
    >
      <AppText colour="muted">{t('home.nothingScheduledHint')}</AppText>
    </HeroCard>
  );
};
